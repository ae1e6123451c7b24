id: devtools-network
title: Whose bug is it?
topic: Network
minutes: 10
scenario: hidden-errors
brief:
  time: 02:30
  sender: test-lead
  message: On the sale page, people choose three candles and get one. The page's team says that the server loses the number. The server's team says that it never gets it. The ticket has changed hands four times. What would settle it?
steps:
  - id: devtools-network.list
    kind: image
    title: Watch the conversation
    body: |
      The [frontend](term:frontend) runs in the browser. The [backend](term:backend) runs on the server, applies the rules and keeps the data. The **Network** panel in [DevTools](term:devtools) shows what passes between them.

      Open it **before** you act, because it records only while DevTools is open. Each row is one [request](term:request). The **Fetch/XHR** button leaves only those in which the page's code sends or asks for data.

      Here we added one headlamp to the basket, and then tried to add five more. The second row is red.

      If a click that should save something adds no row, even under **All**, the page probably never asked the server.
    image:
      file: devtools-network/list.webp
      alt: The Network panel lists two requests named items. The first has status 201. The second is red, has status 409 and is marked.
  - id: devtools-network.status
    kind: image
    title: Three digits say how it ended
    body: |
      Select a row to open it. Every [response](term:response) has a [status code](term:status-code), and the first digit gives its family.

      | Code | Means | Example |
      | --- | --- | --- |
      | 2xx | Success | 200 OK |
      | 3xx | Look elsewhere | 302 Found |
      | 4xx | Request refused | 404 Not Found |
      | 5xx | The server failed | 500 Internal Server Error |

      A [redirect](term:redirect), such as 302, sends the browser to another URL. Loading a new page empties the list, unless you select **Keep log**, which older versions call Preserve log.

      Further down is each [header](term:header), a named fact about the message, such as its date or its format.
    image:
      file: devtools-network/headers.webp
      alt: The Headers tab of the failed request shows its URL, the method POST, and the marked status code 409 Conflict.
  - id: devtools-network.body
    kind: image
    title: Read what was said
    body: |
      The data in a message is its [body](term:body). The **Payload** tab shows what the page sent, and **Response** shows what came back. **Preview** shows that answer more neatly.

      This refusal is correct, because the shop has only three headlamps. A red row is not always a [defect](term:defect), and a 200 can carry a wrong answer.

      Follow a value along its journey, and find where it first goes wrong.

      | First wrong in | Look at the |
      | --- | --- |
      | What was sent | Frontend |
      | What came back | Backend |
      | What is shown | Frontend |
    image:
      file: devtools-network/response.webp
      alt: The Preview tab of the failed request. The marked message says that only 3 headlamps are in stock.
  - id: devtools-network.time
    kind: text
    title: Slow pages, and saving the evidence
    body: |
      The [waterfall](term:waterfall) draws each request as a bar on a timeline. If you do not see it, right-click a column's heading and add it. Requests can overlap, so their times do not simply add up. Look for the long bar that others wait for.

      | Request | Starts at | Takes |
      | --- | --- | --- |
      | Page | 0 ms | 200 ms |
      | ==Prices== | 200 ms | 3,000 ms |
      | Logo | 200 ms | 100 ms |

      A second is 1,000 ms. This page is ready after 3.2 seconds.

      The download arrow saves the whole list as a [HAR](term:har) file, for your report. It can hold passwords and addresses, so record it with a test account.
  - id: devtools-network.families
    kind: task
    task:
      type: match
      prompt: You see these four status codes on the sale pages. What does each one tell you?
      pairs:
        - id: worked
          left: "204"
          right: It worked
          explanation: Codes that start with 2 report success.
        - id: another-address
          left: "301"
          right: It is at another address
          explanation: This is a redirect, and the browser follows it.
        - id: request-refused
          left: "403"
          right: The request was refused
          explanation: Codes that start with 4 refuse the request as it was sent.
        - id: server-could
          left: "503"
          right: The server could not do its job
          explanation: Codes that start with 5 report trouble on the server's side.
      hints:
        - You do not need to know these exact codes.
        - Read only the first digit.
        - Two families are bad news. One is about the request, and the other is about the server.
      explanation: The first digit lets you read a code that you have never met.
  - id: devtools-network.ready-time
    kind: task
    task:
      type: typed
      prompt: The sale page is ready when all its requests have finished. After how many milliseconds is that?
      evidence: |
        | Request | Starts at | Takes |
        | --- | --- | --- |
        | Page | 0 ms | 300 ms |
        | Banner | 300 ms | 900 ms |
        | Offers | 300 ms | 500 ms |
        | Stock | 800 ms | 700 ms |
      accepted: ["1500", "1 500", 1500 ms, 1500ms, "1,500 ms", 1500 milliseconds]
      mistakes:
        - answers: ["2400", 2400 ms]
          explanation: That adds all four, but some of them run at the same time.
        - answers: ["1200", 1200 ms, "900"]
          explanation: The banner takes the longest, but another request ends later.
      hints:
        - Some of these overlap.
        - Work out when each request ends.
        - Add each row's start to its length, and take the largest.
      explanation: The four end at 300, 1,200, 800 and 1,500 ms. Stock is last, because it starts late.
  - id: devtools-network.wrong-price
    kind: task
    task:
      type: single
      prompt: A card on the sale page shows a teapot at $4.20, and the right price is $42.00. Where does the value first go wrong?
      evidence: |
        The page asked for the right product, and the response had status 200. Prices travel in cents.

        | In the response | Value |
        | --- | --- |
        | Name | Cast-iron teapot |
        | Price in cents | 4200 |
      options:
        - id: frontend-shows
          text: In the frontend, as it shows the price
          correct: true
          explanation: The server sent 4,200 cents, which is $42.00.
        - id: backend-looks
          text: In the backend, as it looks up the price
          explanation: The response holds the right amount.
        - id: request-names
          text: In the request, as it names the product
          explanation: The right product came back.
        - id: nowhere-status
          text: Nowhere, as the status is 200
          explanation: The status says nothing about what the page then draws.
      hints:
        - Turn the cents into dollars.
        - Was the value right when it arrived?
        - What happens to it after that?
      explanation: It was right in the response and wrong on the screen, so the page changed it.
  - id: devtools-network.candles
    kind: task
    task:
      type: single
      prompt: Now you choose 3 candles and press Add. What settles the argument?
      evidence: |
        | Where | Quantity |
        | --- | --- |
        | The box on the page | 3 |
        | Payload tab | 1 |
        | Response tab, status 201 | 1 |
        | The basket on the page | 1 |
      options:
        - id: page-sent
          text: The page sent 1, so look at the frontend
          correct: true
          explanation: The number was already wrong when it left the browser.
        - id: server-returned
          text: The server returned 1, so look at the backend
          explanation: It returned exactly what it was asked for.
        - id: status-201
          text: The status is 201, so neither has a defect
          explanation: The server succeeded at the wrong request. The customer still wanted three.
        - id: number-lost
          text: The number was lost on the internet
          explanation: Payload shows the request as the browser made it.
      hints:
        - Read the table from the top.
        - Find the first row with a wrong value.
        - Who writes what that tab shows?
      explanation: The first wrong value is in the request. Everything after it follows correctly.
  - id: devtools-network.attach
    kind: task
    task:
      type: multi
      prompt: Which two additions will stop the ticket from changing hands again?
      options:
        - id: requests-url
          text: The request's URL and body, beside the quantity chosen
          correct: true
          explanation: Together they show the page sending the wrong number.
        - id: har-file
          text: A HAR file of the try, made with a test account
          correct: true
          explanation: Both teams can open it and see the same exchange.
        - id: har-file-from
          text: A HAR file from a real customer's whole visit
          explanation: It would spread her private details, and your own try shows the same thing.
        - id: screenshot-basket
          text: A screenshot of the basket holding one candle
          explanation: Both teams already agree on that symptom.
      hints:
        - What do the teams disagree about?
        - The evidence must show what was sent.
        - Think about what else a recording can contain.
      explanation: Show the exchange itself, without anyone's private data.
resolution:
  time: 02:55
  title: Settled by one row
  body: The sale page was copied from a “quick add” button that always sends a quantity of 1. The page's team takes the ticket and keeps it. You can now follow a value from the screen to the server and back.
cards:
  - id: devtools-network.card-open-first
    front: When should you open the Network panel?
    back: Before the action, because it records only while DevTools is open.
  - id: devtools-network.card-families
    front: How does a 4xx status differ from a 5xx?
    back: A 4xx refuses the request. A 5xx says that the server failed.
  - id: devtools-network.card-tabs
    front: Which Network tabs show the bodies that were sent and received?
    back: Payload shows what was sent. Response shows what came back.
  - id: devtools-network.card-preserve
    front: What does Keep log, or Preserve log, do in the Network panel?
    back: It keeps the list of requests when a new page loads.
  - id: devtools-network.card-har
    front: Why must you be careful when sharing a HAR file?
    back: It can hold passwords and personal data from the recorded requests.
questions:
  - id: devtools-network.question-vanishes
    prompt: After you press Sign in, a new page loads and the sign-in request vanishes from Network. What helps?
    options:
      - id: select-keep
        text: Select Keep log and repeat
        correct: true
        explanation: The list then survives the change of page.
      - id: select-fetch
        text: Select Fetch/XHR and repeat
        explanation: That filters the list, which is still emptied.
      - id: open-devtools
        text: Open DevTools after signing in
        explanation: Then the request is never recorded.
      - id: search-elements
        text: Search for it in Elements
        explanation: That panel shows the page, and no requests.
  - id: devtools-network.question-no-row
    prompt: Save should contact the server at once. You press it, and the unfiltered Network panel records nothing. Where do you look next?
    options:
      - id: console-exception
        text: In the Console, for an exception
        correct: true
        explanation: The page's code may have stopped before it sent anything.
      - id: response-tab
        text: In the Response tab, for a message
        explanation: With no request, there is no response.
      - id: server-500
        text: On the server, for a 500
        explanation: The server was never asked.
      - id: waterfall-long
        text: In the waterfall, for a long bar
        explanation: Even a slow request gets a row when it starts.
  - id: devtools-network.question-backend
    prompt: A page sends the right two dates. The response says 4 nights instead of 3, and the page shows 4. Who should look first?
    options:
      - id: backend-team
        text: The backend team
        correct: true
        explanation: The request was right, and the response was wrong.
      - id: frontend-team
        text: The frontend team
        explanation: The page sent the right data and showed what it received.
      - id: pages-designer
        text: The page's designer
        explanation: The number is wrong, and its appearance is fine.
      - id: whoever-manages
        text: Whoever manages the DNS
        explanation: The server was found and answered.
  - id: devtools-network.question-red
    prompt: You enter a wrong password on purpose. The row turns red with a 4xx, and the page says “Wrong password”. What is this?
    options:
      - id: correct-refusal
        text: A correct refusal
        correct: true
        explanation: The request should be refused, and the page explains why.
      - id: defect-backend
        text: A defect in the backend
        explanation: A server failure would be a 5xx.
      - id: defect-frontend
        text: A defect in the frontend
        explanation: The page sent what you typed and showed the answer.
      - id: redirect-failed
        text: A redirect that has failed
        explanation: Redirects are in the 3xx family.
  - id: devtools-network.question-header
    prompt: Where does a response say what format its data is in?
    options:
      - id: header
        text: In a header
        correct: true
        explanation: Headers carry facts about the message.
      - id: status-code
        text: In the status code
        explanation: That says only how the request ended.
      - id: waterfall
        text: In the waterfall
        explanation: That shows timing.
      - id: urls-host
        text: In the URL's host
        explanation: That names the server.
