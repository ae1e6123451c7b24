id: rest-resources
title: The basket that emptied itself
topic: Resources and methods
minutes: 9
brief:
  time: "23:10"
  sender: support
  message: "Four customers tonight with the same story. One wrote: “I opened my basket, looked at it, and my lantern was gone. I touched nothing!” I believe her. Can you see what the app is doing?"
steps:
  - id: rest-resources.conversation
    kind: text
    title: Behind the screen, a conversation
    body: |
      You test Moonbasket, an online shop. Its baskets are not kept on customers' phones. They live on a [server](term:server), a program on the shop's computers.

      The app is a [client](term:client). It sends a [request](term:request), and the server sends back a [response](term:response).

      | Who | Says |
      | --- | --- |
      | Client | Show me product 104 |
      | Server | Camp lantern, $24.99 |

      The requests that a server accepts, with the answers it promises, make up its [API](term:api). Think of a menu, which lists what you may order and what you will get.

      The screen shows only the result. The requests show how it came about.
  - id: rest-resources.addresses
    kind: text
    title: Every thing has an address
    body: |
      Moonbasket's API follows a style called [REST](term:rest). Each thing in the shop is a [resource](term:resource) with its own address.

      Every address starts with `https://api.moonbasket.example`. The part after that is the **path**.

      | Path | Resource |
      | --- | --- |
      | `/v1/products` | All products |
      | `/v1/products/104` | One product |
      | `/v1/basket/items` | Your basket's items |

      Read a path from left to right. `v1` is the API's version. `products` is a **collection**, a list of things of one kind. `104` is an **ID**, the number that picks one of them.

      In the basket, an item uses its product's ID.
  - id: rest-resources.methods
    kind: text
    title: The method says what to do
    body: |
      Requests follow [HTTP](term:http), the web's rules for messages. The path names a thing, and the [method](term:method) in front of it names the action.

      ```http run
      GET /v1/products/104
      ```

      The answer, shortened:

      ```json
      {"id": 104, "name": "Camp lantern"}
      ```

      | Method | Action |
      | --- | --- |
      | `GET` | Read it |
      | `POST` | Submit data, often to add something |
      | `PUT` | Replace all of it |
      | `PATCH` | Change part of it |
      | `DELETE` | Remove it |

      To add something, you `POST` to its collection. To change or remove one thing, you use that thing's own path.

      Take care with `PUT`. It sends a complete new version, so details that you leave out may be lost.
  - id: rest-resources.api-client
    kind: image
    title: Send a request yourself
    body: |
      Testers do not have to wait for an app to send a request. They write it in an **API client**. This one is Scalar, and Postman and Bruno are much alike.

      The top half is the request, here `GET /v1/products/112`. The bottom half is the response. `200 OK` means that it worked, and the marked line names the product.

      Only the ID differs from the last request, and a different product comes back. Once you know the pattern of an API's paths, you can ask for things that no screen links to.
    image:
      file: rest-resources/client.webp
      alt: An API client has sent GET /v1/products/112. The response is 200 OK, and the line with the name Cast-iron teapot is marked.
  - id: rest-resources.safe
    kind: text
    title: GET promises only to look
    body: |
      HTTP calls `GET` a **safe** method, because it asks for no change. Programs rely on that. An app may follow links with `GET` before you tap them, so that the next screen opens faster.

      You can test the promise. Read a resource, send the request you doubt, and read again.

      | Step | Request | Result |
      | --- | --- | --- |
      | Before | Read basket | 2 items |
      | Action | Read product 104 | Lantern |
      | After | Read basket | 2 items |

      The basket is the same, as it should be. This **before, action, after** check works for every method. It shows what the server really did.
  - id: rest-resources.match-methods
    kind: task
    task:
      type: match
      prompt: A customer is busy with product reviews. Which method fits each action?
      pairs:
        - id: read
          left: Look at other people's reviews
          right: GET
          explanation: Looking asks for no change, so it needs the safe method.
        - id: add
          left: Submit a new review
          right: POST
          explanation: The review does not exist yet, so there is nothing to replace or change. It is added to a collection.
        - id: change-part
          left: Send new stars only, keeping the text
          right: PATCH
          explanation: Only one part is sent. A full replacement with only the stars could lose the text.
        - id: replace
          left: Swap the whole review for a new version
          right: PUT
          explanation: A complete version takes the place of the old one. It is not a second review, and not a partial change.
        - id: remove
          left: Take the review down
          right: DELETE
          explanation: The customer wants the resource gone, not changed.
      hints:
        - Start with the action that changes nothing and the one that leaves nothing.
        - Of the other three, which one makes a thing that did not exist?
        - The last two both edit. Compare how much of the review each one sends.
      explanation: The same five methods work on every kind of resource, so you can often read a REST request that you have never seen.
  - id: rest-resources.write-path
    kind: task
    task:
      type: typed
      prompt: Type the path of order 5127, starting with a slash.
      evidence: "The collection of orders is at `https://api.moonbasket.example/v1/orders`."
      is_code: true
      accepted: ["/v1/orders/5127", "v1/orders/5127", "/v1/orders/5127/", "GET /v1/orders/5127"]
      mistakes:
        - answers: ["/v1/orders", "/v1/orders/"]
          explanation: That is the whole collection. Nothing in it picks one order.
        - answers: ["/v1/order/5127"]
          explanation: The collection keeps its plural name, even when you ask for one order.
        - answers: ["/orders/5127", "orders/5127"]
          explanation: The version is part of the path too.
        - answers: ["https://api.moonbasket.example/v1/orders/5127"]
          explanation: That is the right resource, written as a full address. The path is only the part after the server's name.
      hints:
        - The path begins where the server's name ends.
        - Compare the path of all products with the path of one product.
        - You need three parts, each after a slash. They are the version, the collection and the ID.
      explanation: The ID goes after the collection's path, and picks one order from it.
  - id: rest-resources.change-quantity
    kind: task
    task:
      type: single
      prompt: The basket already holds one of product 104. Which request changes only that item's quantity?
      options:
        - id: patch-item
          text: "`PATCH /v1/basket/items/104`"
          correct: true
          explanation: The path picks the item in the basket, and the method changes part of it.
        - id: patch-product
          text: "`PATCH /v1/products/104`"
          explanation: The method fits, but this path is the shop's product. It would try to change the lantern for every customer.
        - id: patch-collection
          text: "`PATCH /v1/basket/items`"
          explanation: Without an ID, the path names the whole collection and not the one item.
        - id: post-action
          text: "`POST /v1/basket/items/104/edit`"
          explanation: This puts the action into the path. In this API the path names the thing, and the method names the action.
      hints:
        - Decide on the resource first and the action second.
        - Is the quantity a fact about the shop's product, or about this customer's basket?
        - The path should name exactly one thing and hold no verb.
      explanation: A request needs both the right method and the right resource. The same ID can appear in several collections.
  - id: rest-resources.order-check
    kind: task
    task:
      type: order
      prompt: Your basket is empty. Put these steps in order to prove that removing an item works.
      items:
        - id: add
          text: "`POST` a lantern to the basket"
          explanation: An empty basket has nothing to remove, so prepare your data first.
        - id: before
          text: "`GET` the basket and see the lantern"
          explanation: Without this look, an empty basket at the end might only mean that adding never worked.
        - id: remove
          text: "`DELETE` the lantern from the basket"
          explanation: The action under test goes between the two looks.
        - id: after
          text: "`GET` the basket and see no lantern"
          explanation: Only a look after the action shows what the action did.
      hints:
        - What must be true before removing can do anything?
        - An empty basket proves something only if you saw it full first.
        - Prepare the data, then use the before, action, after check.
      explanation: Add, look, remove, look. The two looks differ by one request, so that request caused the difference.
  - id: rest-resources.find-request
    kind: task
    task:
      type: single
      prompt: You open your basket and touch nothing. The app sends these requests, and the lantern disappears. What is wrong?
      evidence: |
        ```text
        1 GET /v1/basket/items
          Response: one lantern
        2 GET /v1/products/104
          Response: Camp lantern
        3 GET /v1/basket/items
          Response: one lantern
        4 GET /v1/basket/items/104/remove
          Response: done
        5 GET /v1/basket/items
          Response: no items
        ```
      options:
        - id: unsafe-get
          text: Request 4 changes the basket with a safe method
          correct: true
          explanation: The lantern is there before request 4 and gone after it. The server let a GET remove it.
        - id: product-read
          text: Request 2 takes the lantern out by reading it
          explanation: Request 3 still shows the lantern, so request 2 did no harm.
        - id: repeated-read
          text: Request 3 is not allowed to repeat an earlier GET
          explanation: A client may read as often as it likes. Repeating a safe request is harmless.
        - id: last-read
          text: Request 5 should have used POST to read the basket
          explanation: GET is right for reading. Request 5 only shows the damage, which was done before it.
      hints:
        - Find the last moment when the lantern was still there.
        - Compare what each method promises with what its path says.
        - Look between the two basket reads that disagree.
      explanation: The app followed the Remove link early, as it may with any GET. The server broke the promise by making a change.
  - id: rest-resources.write-repair
    kind: task
    task:
      type: gap
      prompt: Tomas, the developer on call, asks what the Remove button should send instead. Complete the request for the Camp lantern.
      evidence: "Today the button sends `GET /v1/basket/items/104/remove`."
      text: "{{method}} /v1/basket/items/{{item}}"
      is_code: true
      gaps:
        - id: method
          accepted: [DELETE]
          mistakes:
            - answers: [GET]
              explanation: That is the present problem. A safe method must not be used to ask for a change.
            - answers: [REMOVE]
              explanation: That is the right idea, but it is not one of the standard HTTP methods.
            - answers: [POST, PUT, PATCH]
              explanation: This method submits or changes data. HTTP has one made for taking a resource away.
          explanation: DELETE says that the resource should go. Apps do not send it early to save time.
        - id: item
          accepted: ["104"]
          mistakes:
            - answers: [104/remove, remove, 104/delete]
              explanation: The method already names the action. The path should name only the thing.
            - answers: [lantern, camp lantern]
              explanation: This API picks an item by its number, not by its name.
          explanation: The lantern's ID picks that one item from the basket.
      hints:
        - The action belongs in the first word of the request.
        - Which of the five methods leaves no resource behind?
        - End the path with the number that identifies the lantern, and nothing after it.
      explanation: With the action in the method, a request that only looks can never be mistaken for one that removes.
resolution:
  time: "23:38"
  title: The lanterns stay put
  body: Tonight's app update began loading links early, and one of them was an old Remove link that worked by GET. Tomas switches that link off and makes the button send DELETE. Priya can tell her customers that they really did touch nothing. You can now read a REST request, and check that it does only what its method says.
cards:
  - id: rest-resources.card-roles
    front: Which side sends a request, and which sends the response?
    back: The client sends the request. The server sends the response.
  - id: rest-resources.card-path-method
    front: In a REST request, what do the path and the method each name?
    back: The path names the resource. The method names the action.
  - id: rest-resources.card-put-patch
    front: How does PUT differ from PATCH?
    back: PUT replaces the whole resource. PATCH changes part of it.
  - id: rest-resources.card-safe
    front: What does it mean that GET is safe?
    back: It asks for no change on the server, so programs may send it freely.
  - id: rest-resources.card-check
    front: How do you check what a request really changed?
    back: Read the resource before and after the request, and compare.
questions:
  - id: rest-resources.question-nested-path
    prompt: "What would you expect `GET /v1/products/104/reviews` to return?"
    options:
      - id: product-reviews
        text: The reviews of product 104
        correct: true
        explanation: From left to right, the path picks one product and then its collection of reviews.
      - id: one-review
        text: The review whose ID is 104
        explanation: An ID belongs to the collection just before it, which here is products.
      - id: many-products
        text: 104 products with their reviews
        explanation: The number in the path identifies one thing. It is not a count.
      - id: new-review
        text: A new review for product 104
        explanation: GET only reads. Adding a review would take a POST.
  - id: rest-resources.question-lost-text
    prompt: An app sends PUT with only the new stars of a review. Afterward the review's text is gone. What is the likeliest reason?
    options:
      - id: replaced
        text: PUT replaced the whole review
        correct: true
        explanation: The new version had no text. PATCH is the method for sending one part.
      - id: second-review
        text: PUT always adds a second review
        explanation: PUT to a review's own path replaces that review. Adding to a collection is a job for POST.
      - id: read-only
        text: PUT may only read the review
        explanation: Reading is GET. PUT asks for a change.
      - id: missing-get
        text: PUT erases text unless a GET comes first
        explanation: A GET changes nothing, so it cannot protect the text. What matters is what the PUT contains.
  - id: rest-resources.question-new-order
    prompt: Which request asks the shop to create an order?
    options:
      - id: post-collection
        text: "`POST /v1/orders`"
        correct: true
        explanation: The new order is added to the collection, and the server gives it an ID.
      - id: get-new
        text: "`GET /v1/orders/new`"
        explanation: A word in the path does not change the method's meaning. GET must not create an order.
      - id: put-collection
        text: "`PUT /v1/orders`"
        explanation: This asks to replace the entire collection of orders.
      - id: patch-order
        text: "`PATCH /v1/orders/5127`"
        explanation: This asks to change part of an order that already has an ID.
  - id: rest-resources.question-client
    prompt: The warehouse's label printer asks Moonbasket's API for an order's address. What is the printer's role?
    options:
      - id: client
        text: Client, because it is the one that asks
        correct: true
        explanation: Any program that asks is a client. It needs no screen and no person.
      - id: server
        text: Server, because it belongs to the shop
        explanation: The role depends on who asks and who answers, not on who owns the machine.
      - id: resource
        text: Resource, because it is a physical thing
        explanation: The resource is the thing being asked about. Here that is the order.
      - id: api
        text: API, because it talks to another program
        explanation: The API is what the server offers. The printer uses it.
  - id: rest-resources.question-unsafe-get
    prompt: Which result shows that a GET is being misused?
    options:
      - id: cancels
        text: Opening the link to an order also cancels that order
        correct: true
        explanation: A request that promises only to look has changed the customer's order.
      - id: new-price
        text: A product shows a different price the next day
        explanation: Someone else may have changed the price. Safe does not mean that the answer stays the same.
      - id: recorded
        text: The server keeps a record of each request it gets
        explanation: The server may keep its own records. The client has still asked for no change.
      - id: empty
        text: A new customer's list of orders comes back empty
        explanation: An empty collection is a correct answer for someone who has ordered nothing.
