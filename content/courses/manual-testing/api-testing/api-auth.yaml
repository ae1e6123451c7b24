id: api-auth
title: Somebody else's receipt
topic: Authentication, authorization and security basics
minutes: 10
brief:
  time: 02:05
  sender: test-lead
  message: The app's receipts are ready on staging, and Tomas has checked that you must be signed in to get one. A receipt has a name and a home address on it. I've made you two test customers, Ana and Ben. Why do you think I made two?
steps:
  - id: api-auth.token
    kind: text
    title: Who are you?
    body: |
      [Authentication](term:authentication) is proving who you are. You sign in once, and the server gives you a [token](term:token), a long secret text. Your client sends it in a [header](term:header) with every request.

      ```text
      Authorization: Bearer <your token>
      ```

      [Bearer](term:bearer) means “whoever carries this”. Anyone who has the token can act as you, so remove it from screenshots and reports.

      Without one, the answer is 401.

      ```http run no-token
      GET /v1/me
      ```

      ```http
      HTTP/1.1 401 Unauthorized

      {"code": "missing_token"}
      ```

      Also try a token with one character changed, and one that has expired. Each should get a 401.
  - id: api-auth.allowed
    kind: image
    title: What may you do?
    body: |
      [Authorization](term:authorization) is deciding what you may do, once the server knows you. Here the token is good, but the order is someone else's.

      | Code | The server says |
      | --- | --- |
      | 401 | I don't know who you are |
      | 403 | I know you, and you may not |

      The name of 401, “Unauthorized”, is misleading. It is about authentication.

      Some APIs answer 404 in place of 403, to hide that the thing exists. Either way, the body must hold none of its data.
    image:
      file: api-auth/bearer.webp
      alt: An API client sends a hidden bearer token and asks for order 5001. The status 403 Forbidden is marked, and the body says that the order belongs to another customer.
  - id: api-auth.roles
    kind: text
    title: Try every kind of caller
    body: |
      A [role](term:role) is a named set of things that a user may do, such as “customer” or “support”. List the callers, and write what each should get.

      | Caller | Read Ana's order | Refund it |
      | --- | --- | --- |
      | No token | 401 | 401 |
      | Ana | 200 | 403 |
      | Ben | 403 | 403 |
      | Support | 200 | 200 |

      Each cell is a test. Ben's row is the one that teams forget, because he has the same role as Ana.

      Hiding a button protects nothing. Anyone can change the number in a path and send the request from an API client.
  - id: api-auth.basics
    kind: text
    title: Three more checks, and one rule
    body: |
      | Check | Good result |
      | --- | --- |
      | The URL | Starts with `https`, and holds no secret |
      | The body | Has only what this caller may see |
      | Text such as `O'Neil <b>` | Is saved and shown as typed |

      [HTTPS](term:https) encrypts messages on their way. URLs still get saved in histories and server records, so passwords and tokens stay out of them.

      [Injection](term:injection) happens when a program treats someone's text as commands. If `<b>` turns a page bold, worse things could run there too.

      The rule: test [security](term:security) only where you have permission, with test accounts. If you see a real person's data, stop and tell your lead privately.
  - id: api-auth.codes
    kind: task
    task:
      type: gap
      prompt: Moonbasket refuses each of these requests. Which status code should each get?
      text: "Ana's token has expired, and she asks for her own order: {{expired}}. Ana's token is good, and she asks to change a product's price: {{price}}."
      gaps:
        - id: expired
          accepted: ["401", 401 Unauthorized]
          explanation: An expired token no longer proves who she is.
          mistakes:
            - answers: ["403"]
              explanation: She is allowed to read it. The server just cannot tell that it is her.
        - id: price
          accepted: ["403", 403 Forbidden]
          explanation: The server knows her, and customers may not change prices.
          mistakes:
            - answers: ["401"]
              explanation: Her token is good, and signing in again would not help.
      hints:
        - For each, does the server know who is asking?
        - Would signing in again solve it?
        - One is about authentication, and one is about authorization.
      explanation: If signing in again would help, it is a 401.
  - id: api-auth.name-risk
    kind: task
    task:
      type: match
      prompt: Maren shows you four old findings. What failed in each?
      pairs:
        - id: authentication
          left: A made-up token was accepted
          right: Authentication
          explanation: The server believed a false proof of identity.
        - id: authorization
          left: A packer's own token could issue refunds
          right: Authorization
          explanation: The server knew the packer, and allowed too much.
        - id: protection-from
          left: A review containing `<h1>` appeared in huge letters
          right: Protection from injection
          explanation: The customer's text was treated as HTML.
        - id: encryption
          left: The password was sent to an `http://` address
          right: Encryption
          explanation: Without HTTPS, others on the network can read it.
      hints:
        - Which finding is about the journey to the server?
        - In which one did text act as a command?
        - The last two differ in whether the caller was really known.
      explanation: Naming the kind of failure tells a developer which protection is missing.
  - id: api-auth.two-accounts
    kind: task
    task:
      type: order
      prompt: Test whether one customer can read another's receipt. You should see the request work before you change it. Put the steps in order.
      items:
        - id: place-order
          text: Place an order as Ana
          explanation: You need a receipt that belongs to a test account.
        - id: get-receipt
          text: Get its receipt with Ana's token
          explanation: This proves that the path is right, so a later refusal means something.
        - id: replace-token
          text: Replace the token with Ben's
          explanation: Change one thing only.
        - id: send-again
          text: Send it again, and expect a refusal
          explanation: Ben is signed in, but the receipt is not his.
      hints:
        - The receipt has to exist first.
        - A mistyped path would be refused for everyone.
        - Only the caller should differ between the two tries.
      explanation: The same request with two tokens tests ownership and nothing else.
  - id: api-auth.read-results
    kind: task
    task:
      type: single
      prompt: These are your results for Ana's receipt. What is wrong?
      evidence: |
        | Token | Status | Body |
        | --- | --- | --- |
        | None | 401 | An error |
        | Made up | 401 | An error |
        | Ana's | 200 | Ana's receipt |
        | Ben's | 200 | Ana's receipt |
      options:
        - id: server-does
          text: The server does not check whose receipt it is
          correct: true
          explanation: Authentication works, and authorization is missing.
        - id: server-accepts
          text: The server accepts any text at all as a valid token
          explanation: It refused the made-up one.
        - id: server-should
          text: The server should answer 401 to Ben's token
          explanation: Ben's token is good. He should be refused as someone who may not read it.
        - id: nothing-app
          text: Nothing, as the app shows Ben no link to it
          explanation: He needs no link. He can change the number.
      hints:
        - Write the expected status beside each row.
        - Which row differs?
        - Did the server fail to recognize him, or fail to stop him?
      explanation: Any signed-in customer can read any receipt, just by changing a number.
  - id: api-auth.next-steps
    kind: task
    task:
      type: multi
      prompt: The same code may already be live. Which two things do you do now?
      options:
        - id: tell-maren
          text: Tell Maren at once, in private
          correct: true
          explanation: It is urgent, and the details would help anyone who wanted to misuse it.
        - id: write-restricted
          text: Write a restricted report, with the tokens removed
          correct: true
          explanation: The steps are enough, and the tokens are secrets.
        - id: read-some
          text: Read some real customers' receipts, to be sure
          explanation: Your test accounts are proof enough, and you have no permission for that.
        - id: post-request
          text: Post the request in the company's public chat
          explanation: That would teach everyone how to do it before it is fixed.
      hints:
        - You already have your proof.
        - Who needs to know, and who does not?
        - Think about what your evidence contains.
      explanation: Report a security defect quickly and quietly, and touch no real data.
resolution:
  time: 02:40
  title: That is why there were two
  body: The receipt code asked “Is this person signed in?” and never “Is this theirs?” It had not reached customers. Tomas adds the check, and Ben gets his 403. You can now test who gets in, and what they may do.
cards:
  - id: api-auth.card-difference
    front: How do authentication and authorization differ?
    back: Authentication proves who you are. Authorization decides what you may do.
  - id: api-auth.card-codes
    front: What do 401 and 403 each mean?
    back: 401 means that the server does not know who you are. 403 means that you may not do this.
  - id: api-auth.card-bearer
    front: Why must a bearer token stay out of reports?
    back: Anyone who has it can act as its owner.
  - id: api-auth.card-two-accounts
    front: How do you test that users cannot read each other's data?
    back: Ask for one test account's data with another test account's token.
  - id: api-auth.card-injection
    front: What is injection?
    back: A program treats someone's text as commands.
questions:
  - id: api-auth.question-hidden-button
    prompt: Only managers see the Delete button. How do you check that other users cannot delete?
    options:
      - id: send-delete
        text: Send the delete request with an ordinary user's token
        correct: true
        explanation: Only the server's check protects the data.
      - id: confirm-ordinary
        text: Confirm that an ordinary user has no such button
        explanation: A request can be sent without a button.
      - id: send-delete-request
        text: Send the delete request with a manager's token
        explanation: That tests only the allowed case.
      - id: send-delete-request-no
        text: Send the delete request with no token at all
        explanation: That tests authentication, and not the role.
  - id: api-auth.question-extra-field
    prompt: A public list of reviews shows only first names on the page. Its JSON also holds each writer's email address. Is that a defect?
    options:
      - id: yes-anyone
        text: Yes, anyone can read the response
        correct: true
        explanation: The Network panel shows it all.
      - id: no-page
        text: No, the page does not display them
        explanation: The data has still been given out.
      - id: no-provided
        text: No, provided that it is sent over HTTPS
        explanation: HTTPS hides it on the way, but not from the caller.
      - id: yes-but
        text: Yes, but only because it slows the page
        explanation: The harm is to the writers' privacy.
  - id: api-auth.question-https
    prompt: What does HTTPS protect against?
    options:
      - id: someone-network
        text: Someone on the network reading the messages
        correct: true
        explanation: They are encrypted between the client and the server.
      - id: user-asking
        text: A user asking for another user's data
        explanation: That needs authorization.
      - id: token-being
        text: A token being copied from a screenshot
        explanation: HTTPS covers only the journey.
      - id: server-treating
        text: A server treating text as commands
        explanation: Harmful text is delivered just as safely.
  - id: api-auth.question-permission
    prompt: You notice an order number in the URL of a shop where you are a customer. May you try other numbers, for practice?
    options:
      - id: no-no
        text: No, the shop has not given you permission
        correct: true
        explanation: Those are real people's orders, and trying may be illegal.
      - id: yes-if
        text: Yes, if you only read and change nothing
        explanation: Reading private data is already harm.
      - id: yes-if-report
        text: No, unless you report what you find afterward
        explanation: Permission has to come first. A report afterward does not replace it.
      - id: yes-because
        text: Yes, because you are signed in as a customer
        explanation: That covers your own orders only.
  - id: api-auth.question-apostrophe
    prompt: A search for `chef's knife` gives a 500 that shows your text inside one of the server's own commands. Why is that more than an ordinary failure?
    options:
      - id: text-may
        text: The text may be running as part of a command
        correct: true
        explanation: That is a sign of injection.
      - id: token-must
        text: The token must have been stolen
        explanation: Nothing here involves the token.
      - id: connection-cannot
        text: The connection cannot be using HTTPS
        explanation: Encryption does not affect how the server reads text.
      - id: apostrophes-not
        text: Apostrophes are not allowed in JSON
        explanation: They are ordinary characters in a string.
