id: client-and-server
title: The link that led nowhere
topic: Client, server and HTTP
minutes: 9
scenario: hidden-errors
brief:
  time: "22:20"
  sender: product-manager
  message: The next sale email goes to forty thousand people at midnight! Small thing, though. I clicked its big button, and I got a gray page with a sad face. Is the whole shop down? Should I wake Tomas?
steps:
  - id: client-and-server.two-programs
    kind: text
    title: A website is a conversation
    body: |
      The shop is not on your laptop. What you have is a [browser](term:browser), such as Chrome, Safari or Firefox. It is a [client](term:client): a program that asks for things.

      The products and orders are kept by a [server](term:server), a program on a distant computer that waits to be asked.

      The client sends a [request](term:request), and the server sends back a [response](term:response). Both follow a set of rules called [HTTP](term:http).

      | Who | Says, in effect |
      | --- | --- |
      | Browser | Give me product 104 |
      | Server | Here it is: Camp lantern, $24.99 |
      | Browser | Give me product 999 |
      | Server | I have no such product |

      A refusal is still a response. It proves that something is there to answer.
  - id: client-and-server.url
    kind: text
    title: The parts of an address
    body: |
      A [URL](term:url) tells the browser whom to ask, and for what.

      ```text
      https://moonbasket.example/tea?page=2
      ```

      | Part | Here | Says |
      | --- | --- | --- |
      | Scheme | `https` | How to talk |
      | Host | `moonbasket.example` | Which server |
      | Path | `/tea` | What to get |
      | Query string | `page=2` | Extra details |

      The `s` in `https` means that nobody along the way can read the conversation. The host ends at the first single `/`. The query string starts after `?`, and `&` separates its details.

      Put the whole URL in every [bug report](term:bug-report). Its host shows which [environment](term:environment) you tested, and the rest often takes a developer straight to the page.
  - id: client-and-server.dns
    kind: image
    title: First, find the server
    body: |
      Computers reach each other by number. [DNS](term:dns) is the internet's directory, which turns a host's name into that number.

      Here, one letter of the name is missing. DNS has no such name, so no request ever reached the shop. The browser drew this page itself.

      | You see | It stopped at |
      | --- | --- |
      | Name not resolved | Finding the server |
      | Connection refused | Connecting to it |
      | The shop's own “Page not found” | The shop, which answered |

      Customers call all three “the site is down”. Copy the exact words on the screen, since each points to a different cause.
    image:
      file: client-and-server/unknown-name.webp
      alt: Chromium's error page says that this site can't be reached, because the address of moonbaskt.example could not be found. The error code at the bottom is marked.
  - id: client-and-server.many-requests
    kind: image
    title: One page, many requests
    body: |
      The first response is only the page's outline. It names other things that the page needs, such as pictures and styles, and the browser asks for each one separately.

      This is the browser's own list for one product page. You will learn to read it in a few lessons. For now, look at the marked total.

      Any one of these requests can fail while the others succeed. That is how a page can have its text but no pictures, or look like a plain document with no colors.
    image:
      file: client-and-server/requests.webp
      alt: Chromium's list of the requests for one product page. It starts with the page, followed by style files and scripts. The total number of requests is marked.
  - id: client-and-server.journey
    kind: task
    task:
      type: order
      prompt: A customer opens the shop for the first time. Put these events in order.
      items:
        - id: dns-turns
          text: DNS turns the host's name into a number
          explanation: The browser cannot contact a server until it knows where it is.
        - id: browser-sends
          text: The browser sends a request for the page
          explanation: The client speaks first, once it has found the server.
        - id: server-responds
          text: The server responds with the page's outline
          explanation: A server answers only after it is asked.
        - id: browser-asks
          text: The browser asks for the pictures
          explanation: It learns which pictures it needs from the outline.
      hints:
        - What must the browser know before it can send anything?
        - Which side starts a conversation?
        - How does the browser learn which pictures the page has?
      explanation: Find the server, ask, receive, and then ask for whatever the answer mentions.
  - id: client-and-server.read-url
    kind: task
    task:
      type: gap
      prompt: A teammate pastes this URL. Name two of its parts.
      evidence: |
        ```text
        https://help.moonbasket.example/returns?lang=es
        ```
      text: The host is {{host}} and the path is {{path}}.
      gaps:
        - id: host
          accepted: [help.moonbasket.example]
          explanation: The host is everything between `://` and the next slash.
          mistakes:
            - answers: [moonbasket.example]
              explanation: The word before the first dot belongs to the host too. It may be a different server.
        - id: path
          accepted: [/returns, returns]
          explanation: The path runs from that slash to the question mark.
          mistakes:
            - answers: ["/returns?lang=es", "returns?lang=es"]
              explanation: What follows the question mark is the query string.
      hints:
        - Skip the scheme and its two slashes.
        - The next slash ends one part and starts another.
        - The question mark ends the path.
      explanation: The browser asks the server `help.moonbasket.example` for `/returns`, and adds the detail `lang=es`.
  - id: client-and-server.symptoms
    kind: task
    task:
      type: match
      prompt: Four customers say that the site is down. What happened to each?
      pairs:
        - id: dns-gave
          left: The browser says “name not resolved”
          right: DNS gave no number
          explanation: The browser never learned where the server is.
        - id: found-but
          left: The browser says “connection refused”
          right: It was found, but accepted no connection
          explanation: The name worked. Nothing at that number accepted the connection.
        - id: shop-nothing
          left: A page with the shop's logo says “Page not found”
          right: The shop has nothing at that address
          explanation: Only the shop could have sent its own logo.
        - id: one-later
          left: The page is there, with one empty picture frame
          right: One later request failed
          explanation: The outline arrived, and each picture is requested separately.
      hints:
        - Which screens came from the shop, and which from the browser?
        - “Resolve” means to look up a name.
        - A partly drawn page needed at least one good response.
      explanation: How much you can see tells you how far the conversation got.
  - id: client-and-server.dele-button
    kind: task
    task:
      type: single
      prompt: Dele's button gives “name not resolved”. What do your three tries show?
      evidence: |
        1. `sale.moonbasket.example/deals` gives “name not resolved”.
        2. `moonbasket.example/deals` opens the sale page.
        3. `moonbasket.example/tea` opens the tea page.

        The button uses the first address.
      options:
        - id: dns-does
          text: DNS does not know the button's host
          correct: true
          explanation: The same path works on the usual host, so only the name is wrong.
        - id: shops-server
          text: The shop's server has stopped responding
          explanation: It has just sent you two pages.
        - id: sale-page
          text: The sale page has not been published yet
          explanation: The second try shows the sale page.
        - id: buttons-path
          text: The button's path has a typing mistake
          explanation: The same path works in the second try. A wrong path would also get an answer from the shop.
      hints:
        - Compare the first two tries.
        - Which part of the URL differs?
        - At which stage does “name not resolved” happen?
      explanation: One change, the host, turns the failure into a pass. The shop is up, and Tomas can sleep.
  - id: client-and-server.other-links
    kind: task
    task:
      type: multi
      prompt: You check the email's other links. Customers can reach only the host `moonbasket.example`. Which two must Dele change?
      options:
        - id: staging-moonbasket
          text: "`staging.moonbasket.example/tea`"
          correct: true
          explanation: This host is the team's test environment.
        - id: moonbasket-example
          text: "`moonbasket.example.shop/tea`"
          correct: true
          explanation: The host runs up to the slash, so this is a different name.
        - id: moonbasket-example-sale
          text: "`moonbasket.example/sale/tea`"
          explanation: Here “sale” is in the path. The host is right.
        - id: moonbasket-example-tea
          text: "`moonbasket.example/tea?from=email`"
          explanation: A query string adds details and does not change the host.
      hints:
        - Only one part of each URL matters here.
        - Cover everything from the first slash onward.
        - What remains must match exactly, with nothing before or after it.
      explanation: A host that only contains the right name is still another host.
resolution:
  time: "22:45"
  title: The shop was never down
  body: Dele had planned a separate sale host, but nobody had added it to DNS. He corrects three links, and the email leaves on time. You can now read a URL and tell how far a request got.
cards:
  - id: client-and-server.card-roles
    front: What do a client and a server each do?
    back: The client sends a request. The server sends back a response.
  - id: client-and-server.card-url
    front: What are the four main parts of a URL?
    back: Scheme, host, path and query string.
  - id: client-and-server.card-dns
    front: What does DNS do?
    back: It turns a host's name into the number of a computer.
  - id: client-and-server.card-not-found
    front: What does a site's own “Page not found” page prove?
    back: The site was reached and answered. It has nothing at that address.
  - id: client-and-server.card-many
    front: Why can a page load without its pictures?
    back: Each picture is a separate request, which can fail alone.
questions:
  - id: client-and-server.question-client
    prompt: You check the weather in an app on your phone. Which is the client?
    options:
      - id: weather-app
        text: The weather app
        correct: true
        explanation: It is the program that asks.
      - id: person-holding
        text: The person holding the phone
        explanation: In HTTP, a client is a program.
      - id: weather-companys
        text: The weather company's computer
        explanation: That runs the server, which answers.
      - id: wi-fi
        text: The Wi-Fi connection
        explanation: It only carries the messages.
  - id: client-and-server.question-query
    prompt: In `https://books.example/search?author=lee&page=3`, what is the query string?
    options:
      - id: author-lee
        text: "`author=lee&page=3`"
        correct: true
        explanation: It is everything after the question mark, here two details.
      - id: search-author
        text: "`/search?author=lee`"
        explanation: That mixes the path with one of the details.
      - id: books-example
        text: "`books.example/search`"
        explanation: That is the host and the path.
      - id: page-3
        text: "`page=3`"
        explanation: That is only one of its two details.
  - id: client-and-server.question-plain
    prompt: A page shows all its text, but with no colors or layout. What most likely happened?
    options:
      - id: request-styles
        text: The request for its styles failed
        correct: true
        explanation: The outline arrived, and styles come in separate requests.
      - id: dns-could
        text: DNS could not find the page's host
        explanation: Then no text would have arrived either.
      - id: pages-path
        text: The page's path was typed wrongly
        explanation: You would not see the page's text.
      - id: server-refused
        text: The server refused every connection
        explanation: It accepted at least the one that brought the text.
  - id: client-and-server.question-report
    prompt: Why does a bug report give the full URL and not only the page's name?
    options:
      - id: shows-environment
        text: It shows the environment and the exact page that failed
        correct: true
        explanation: The same page can differ between hosts and with its query string.
      - id: shows-which
        text: It shows which browser the tester was using
        explanation: A URL is the same in every browser. Report the browser separately.
      - id: shows-time
        text: It shows the time at which the failure happened
        explanation: An ordinary URL holds no time.
      - id: shows-which-line
        text: It shows which line of the code has the defect
        explanation: It locates a page, and says nothing about lines of code.
  - id: client-and-server.question-direction
    prompt: A site shows its own page saying “Sorry, something broke on our side”. What do you know?
    options:
      - id: request-reached
        text: Your request reached a server and got a response
        correct: true
        explanation: The apology is a response, so finding and connecting both worked.
      - id: internet-connection
        text: Your internet connection is off
        explanation: The apology reached you through that connection.
      - id: sites-name
        text: The site's name is missing from DNS
        explanation: Then the browser would show its own error page.
      - id: browser-defect
        text: Your browser has a defect
        explanation: It displayed what it was sent.
