id: curl-requests
title: Is the server down, or is it the app?
topic: curl
minutes: 11
brief:
  time: 04:40
  sender: product-manager
  message: The test app says “Server unavailable” when I add four Red-light headlamps. Should I tell everyone that the API is down? Tomas says you still have his terminal on the staging server, and can ask the API yourself.
steps:
  - id: curl-requests.address
    kind: text
    title: Which computer, and which program?
    body: |
      The [command](term:command) [curl](term:curl) sends an [HTTP](term:http) [request](term:request) and prints the [response](term:response). It works where there is no browser, and anyone can repeat it exactly. It needs an address.

      ```text
      localhost:8240/sandbox/v1
      ```

      [localhost](term:localhost) means “the computer that this command runs on”. The number after the colon is the [port](term:port), which picks one program on that computer.

      To save typing, Tomas has stored this address under the name `API`, and the header with your test token under `AUTH`. The [shell](term:shell) replaces `$API` and `$AUTH` with those values.
  - id: curl-requests.get
    kind: image
    title: Your first request
    body: |
      Given only an address, curl sends a GET and prints the response's [body](term:body). A [flag](term:flag), an option that starts with a dash, changes that.

      | Flag | Does |
      | --- | --- |
      | `-H` | Adds a request header |
      | `-i` | Also prints the status and headers |
      | `-s` | Hides progress and curl's own errors |

      Capitals matter here: `-h` asks for help. The [pipe](term:pipe) into `jq` only lays out the [JSON](term:json).

      This command sends the request below. Here is part of the answer.

      ```http run
      GET /v1/products/105
      ```

      ```json
      { "id": 105, "price_cents": 900 }
      ```
    image:
      file: curl-requests/get.webp
      alt: A terminal. The marked command is curl -s -H "$AUTH" $API/products/105, piped into jq. It prints the JSON of product 105, Beeswax candle, with price_cents 900 and stock 80.
  - id: curl-requests.post
    kind: text
    title: Send a body
    body: |
      `-d` adds a body, and turns the request into a POST. For another [method](term:method), use `-X`, as in `-X PATCH`.

      ```bash
      curl -i $API/basket/items \
       -H "$AUTH" \
       -H 'Content-Type: application/json' \
       -d '{"product_id":105,"quantity":2}'
      ```

      The `\` continues the command on the next line. Single quotes keep the JSON's double quotes intact.

      Without that `Content-Type` [header](term:header), curl labels the body as a web form, and our API refuses it with 415. With it, this is the exchange.

      ```http run
      POST /v1/basket/items

      {"product_id":105,"quantity":2}
      ```

      ```http
      HTTP/1.1 201 Created
      ```
  - id: curl-requests.verbose
    kind: image
    title: See both sides
    body: |
      When an answer surprises you, add `-v` for [verbose](term:verbose) output.

      | Starts with | Is |
      | --- | --- |
      | `*` | curl's own note |
      | `>` | What was sent |
      | `<` | What came back |

      The marked line is a 401. Look at what was sent: there is no `Authorization` header. The command was wrong, and the server was right.

      In the browser's Network panel, **Copy as cURL** turns any request into a command. It includes your tokens and cookies, and so does verbose output. Remove them before you share either.
    image:
      file: curl-requests/verbose.webp
      alt: The start of the output of curl -v $API/basket. Two star lines show the connection to port 8240. Lines with a greater-than sign show the request, which has no Authorization header. The marked response line is HTTP/1.1 401 Unauthorized.
  - id: curl-requests.no-answer
    kind: text
    title: A refusal is still an answer
    body: |
      Every command ends with an [exit code](term:exit-code). Zero means success. `echo $?` prints the last one.

      ```text
      $ curl localhost:8241
      curl: (7) Failed to connect to localhost
      port 8241 after 0 ms: Couldn't connect
      to server
      ```

      | Exit code | Meaning |
      | --- | --- |
      | 0 | A response arrived |
      | 6 | Host name not found |
      | 7 | Could not connect |
      | 28 | Timed out |

      This is **not** the [status code](term:status-code). A 404 or a 500 still gives exit code 0, because curl got its answer. Add `-f` if those should count as failures.
  - id: curl-requests.choose-flags
    kind: task
    task:
      type: match
      prompt: You plan your command. Match each need with its flag.
      pairs:
        - id: send-token
          left: Send your token
          right: "`-H`"
          explanation: The token travels in a request header.
        - id: send-product
          left: Send the product and quantity
          right: "`-d`"
          explanation: They are the request's body.
        - id: add-only
          left: Add only the response's status and headers
          right: "`-i`"
          explanation: It prints them above the body.
        - id: check-which
          left: Check which headers curl really sent
          right: "`-v`"
          explanation: Verbose output shows the request as well.
      hints:
        - Two flags change what is sent, and two change what is printed.
        - A token and a quantity travel in different parts of a request.
        - Only one flag shows both sides.
      explanation: "`-H` and `-d` build the request. `-i` and `-v` show you more of the exchange."
  - id: curl-requests.wrong-port
    kind: task
    task:
      type: single
      prompt: The API listens on port 8240, and your first try ends like this. What does it tell you?
      evidence: |
        ```text
        curl: (7) Failed to connect to localhost
        port 8249 after 0 ms: Couldn't connect
        to server
        ```
      options:
        - id: asked-wrong
          text: You asked at the wrong port, so the API is still untested
          correct: true
          explanation: The request never reached the API.
        - id: api-down
          text: The API is down, just as the test app's message says
          explanation: You tried 8249. That says nothing about 8240.
        - id: api-received
          text: The API received your request and answered with status 7
          explanation: 7 is curl's exit code. There was no HTTP response.
        - id: api-refused
          text: The API refused you, because your token was missing
          explanation: That would be a response with status 401.
      hints:
        - Is this message from curl, or from a server?
        - Read every number in it.
        - Compare the address with the one that you meant.
      explanation: Check your own command before you report that a server is down.
  - id: curl-requests.complete-command
    kind: task
    task:
      type: gap
      is_code: true
      prompt: Complete the command that tries to add four of product 107, sent as JSON.
      text: |-
        curl -i $API/basket/items \
         -H "$AUTH" \
         -H '{{header}}: application/json' \
         {{flag}} '{"product_id":107,"quantity":4}'
      gaps:
        - id: header
          accepted: ["Content-Type"]
          explanation: This header tells the server the format of your body.
          mistakes:
            - answers: ["Accept"]
              explanation: That asks for a format in the response. It does not describe your body.
            - answers: ["Content Type", "ContentType", "Content_Type"]
              explanation: Join the two words with a hyphen.
        - id: flag
          accepted: ["-d", "--data", "--data-raw", "--data-binary", "--json"]
          explanation: It sends the body, and makes the request a POST.
          mistakes:
            - answers: ["-H"]
              explanation: That would send the JSON as a header.
            - answers: ["-X"]
              explanation: That sets the method, and sends no body.
            - answers: ["-D"]
              explanation: A capital letter makes it a different flag, which saves the response headers.
            - answers: ["d"]
              explanation: A flag starts with a dash.
      hints:
        - The server must be told what kind of body this is.
        - Without that header, the answer is 415.
        - The flag is the first letter of “data”.
      explanation: A JSON request needs both the body and the header that labels it.
  - id: curl-requests.exit-code
    kind: task
    task:
      type: typed
      prompt: Your command, which has no `-f`, makes this exchange. What does `echo $?` print next?
      evidence: |
        ```http run
        POST /v1/basket/items

        {"product_id":107,"quantity":4}
        ```

        ```http
        HTTP/1.1 409 Conflict

        {"code": "insufficient_stock"}
        ```
      accepted: ["0", "zero"]
      mistakes:
        - answers: ["409"]
          explanation: That is the server's status code. `echo $?` prints curl's exit code.
        - answers: ["1", "22"]
          explanation: Without `-f`, curl does not treat a refusal as its own failure.
        - answers: ["7"]
          explanation: That means no connection, but a response arrived.
      hints:
        - The exit code describes curl's work.
        - Did curl connect, and get a whole response?
        - Which code does any successful command give?
      explanation: curl delivered the request and received an answer. Only the status code says that it was refused.
  - id: curl-requests.conclude
    kind: task
    task:
      type: multi
      prompt: Four headlamps got a 409, so you also try three, which is all the stock. Which two things do you tell Dele?
      evidence: |
        ```http run
        POST /v1/basket/items

        {"product_id":107,"quantity":3}
        ```

        ```http
        HTTP/1.1 201 Created

        {"quantity": 3, "total_cents": 6450}
        ```
      options:
        - id: api-up
          text: The API is up, and is right to refuse four
          correct: true
          explanation: It answers both requests, and keeps the quantity within the stock.
        - id: app-message
          text: The app's message does not match the API's answer
          correct: true
          explanation: A customer should hear that only three are left.
        - id: api-down
          text: The API is down for orders of more than three
          explanation: A 409 is a deliberate answer from a working server.
        - id: api-should
          text: The API should return 201 for four headlamps too
          explanation: That would sell a headlamp that the shop does not have.
      hints:
        - You received two responses. Could a stopped server send them?
        - Compare each quantity with the stock.
        - Then compare the API's reason with what the app displayed.
      explanation: Calling the API directly separates the server's behavior from the app's.
resolution:
  time: 05:02
  title: The server was fine
  body: The app showed “Server unavailable” for every refusal, even a clear one about stock. Your report includes the curl command, without the token. You can now question an API from any terminal, and tell a refusal from no answer.
cards:
  - id: curl-requests.card-default
    front: Which method does curl use when you give only an address?
    back: GET.
  - id: curl-requests.card-include
    front: Which curl flag prints the response's status and headers above its body?
    back: "`-i`"
  - id: curl-requests.card-data
    front: What does curl's `-d` do?
    back: It sends a body, and makes the request a POST unless you choose another method.
  - id: curl-requests.card-localhost
    front: Which computer is localhost?
    back: The one that the command or program runs on.
  - id: curl-requests.card-exit
    front: What is curl's exit code after a 500 response, without `-f`?
    back: 0, because a response arrived.
questions:
  - id: curl-requests.question-localhost
    prompt: A developer sends you `curl localhost:3000`, which works on her laptop. On yours it cannot connect. Why?
    options:
      - id: laptop-calls
        text: On your laptop, it calls your laptop
        correct: true
        explanation: Her server is not running there. Ask for an address that you can reach.
      - id: her-server
        text: Her server accepts one caller at a time
        explanation: Your request never reached her computer.
      - id: command-needs
        text: The command needs her password too
        explanation: A missing password would get a response, such as 401.
      - id: command-needs-flag
        text: The command needs the flag `-i`
        explanation: That changes what is printed, and not where curl connects.
  - id: curl-requests.question-method
    prompt: A curl command has `-d` and no `-X`. Which method does it send?
    options:
      - id: post
        text: POST
        correct: true
        explanation: "`-d` changes the default to POST."
      - id: get
        text: GET
        explanation: That is the default only without a body.
      - id: patch
        text: PATCH
        explanation: That needs `-X PATCH`.
      - id: put
        text: PUT
        explanation: That needs `-X PUT`.
  - id: curl-requests.question-share
    prompt: You used “Copy as cURL” while signed in. What must you do before pasting it into a ticket?
    options:
      - id: replace-tokens
        text: Replace the tokens and cookies
        correct: true
        explanation: Anyone who reads them could act as you.
      - id: remove-body
        text: Remove the body of the request
        explanation: The developer needs it to reproduce the bug.
      - id: change-address
        text: Change the address to localhost
        explanation: It would then call a different server.
      - id: add-hide
        text: Add `-s` to hide the secrets
        explanation: That quiets curl's messages. The secrets stay in the command.
  - id: curl-requests.question-direction
    prompt: "In the output of `curl -v`, you see `> Accept: */*`. What is that line?"
    options:
      - id: header-curl
        text: A header that curl sent to the server
        correct: true
        explanation: "`>` marks the request."
      - id: header-server
        text: A header that the server sent back
        explanation: Those start with `<`.
      - id: note-connection
        text: A note that the connection was accepted
        explanation: curl's notes start with `*`.
      - id: first-line
        text: The first line of the response's body
        explanation: The body has no such sign before it.
  - id: curl-requests.question-script
    prompt: A script calls the shop “healthy” whenever plain curl exits with 0. What will it miss?
    options:
      - id: server-answers
        text: A server that answers every request with 500
        correct: true
        explanation: Without `-f`, any response counts as success.
      - id: server-refuses
        text: A server that refuses every connection
        explanation: That gives exit code 7.
      - id: host-name
        text: A host name that can no longer be found
        explanation: That gives exit code 6.
      - id: connection-attempt
        text: A connection attempt that runs out of time
        explanation: That gives exit code 28.
