id: hidden-errors
title: What the page doesn't say
order: 9
difficulty: hard
topic: DevTools
mission:
  time: "04:15"
  sender: developer
  message: The error graph has been climbing since midnight, and "it doesn't work" gives me nothing to go on. Keep the inspector open, or DevTools on a computer, and use the whole shop. For each failure, send me the request, its status and response, or the console message.
requirements:
  - id: hidden-errors.reviews
    title: Posting a review
    text: A review with a rating and 10 to 500 characters of any text, punctuation included, is saved with status `201`.
    boundaries:
      - { value: "9", expected: Status 422 }
      - { value: "10", expected: Status 201 }
      - { value: "500", expected: Status 201 }
      - { value: "501", expected: Status 422 }
  - id: hidden-errors.coupons
    title: Unknown coupons
    text: A coupon code that doesn't exist gets status `422`, and the basket shows a message.
  - id: hidden-errors.images
    title: Pictures
    text: Every product's picture loads. No request for a picture gets status `404`.
  - id: hidden-errors.payments
    title: Payment errors
    text: A declined card gets status `402`, and a bank that doesn't answer gets `503`. The customer sees a plain explanation, never technical details.
  - id: hidden-errors.pages
    title: Pages
    text: The catalog, product, basket, checkout, orders and account pages all open with no error in the console.
  - id: hidden-errors.account
    title: Saving details
    text: "**Save details** stores the name, email and 10-digit phone number. The response holds the new values, and they are still there on the next visit."
  - id: hidden-errors.privacy
    title: Stored data
    text: A password is never kept in cookies or in the browser's storage.
defects:
  - id: review-apostrophe-fails
    requirement: hidden-errors.reviews
    kind: error-handling
    hints:
      - Write a review the way that people really talk, and watch the request's status.
      - Try a review with a word like "it's", then the same review without it.
    severity: high
    severity_reason: Ordinary sentences crash the request, and a server that trips on a quote may be open to SQL injection.
    report:
      title: Posting a review that contains an apostrophe fails with status 500
      steps:
        - Open Camp lantern and choose 5 stars.
        - Type "It's very bright" and tap Post review.
        - Open the request in the inspector.
      expected: The review is posted with status 201.
      actual: The page says "Something went wrong." POST /shop/api/products/104/reviews answers 500. "It is very bright" works.
    signature:
      subject: review
      condition: apostrophe, quote, contraction, it'[s], i'[m], symbol, punctuation
      wrong: 500, refused, crash, break, went wrong
      correct: 201, accepted
      unless: 422, 501, short
  - id: unknown-coupon-silent
    requirement: hidden-errors.coupons
    kind: error-handling
    hints:
      - When a button seems to do nothing, check whether it sent a request and what came back.
      - Apply a coupon code that you made up.
    severity: medium
    severity_reason: A customer who mistypes a code isn't told, and may order at full price believing that it worked.
    report:
      title: An unknown coupon gets status 200 and no error message
      steps:
        - Add Camp lantern and open the basket.
        - Enter NIGHT99 and tap Apply.
        - Open the request in the inspector.
      expected: The status is 422, and a message says that the coupon is unknown.
      actual: Nothing changes on the page. POST /shop/api/basket/coupon answers 200 with a null coupon.
    signature:
      subject: coupon, code
      condition: unknown, invalid, fake, nonexistent, wrong, made up, random, night99, abc*, not exist, not existent, not real, bad coupon, not existing, xyz, bogus
      wrong: 200, silent*, nothing, ignore, not feedback, not happen
      correct: 422, message, error
  - id: star-wheel-image-missing
    requirement: hidden-errors.images
    kind: content
    hints:
      - The first page of the catalog isn't the whole catalog.
      - Open Stargazing and look for a failed request. Read its address to the very end.
    severity: low
    severity_reason: One product has no picture, but its name and description are there and it can be bought.
    report:
      title: The Star wheel picture doesn't load, because its address gets a 404
      steps:
        - Choose the Stargazing category.
        - Look at Star wheel and open the inspector.
      expected: The picture loads like the others.
      actual: The picture is broken. /shop/images/products/124.sgv fails with 404, while the other pictures end in .svg.
    signature:
      subject: picture
      condition: wheel, 124*, sgv, 404
      wrong: 404, sgv, broken, blank, missing, refused, not show, not display, not picture
      correct: load, 200
  - id: bank-timeout-shows-exception
    requirement: hidden-errors.payments
    kind: error-handling
    hints:
      - Make things fail on purpose, and read each message as a customer would.
      - One of the test cards belongs to a bank that never answers.
    severity: medium
    severity_reason: The customer can't tell whether they were charged, and the shop reveals its internals, but a retry with another card works.
    report:
      title: A bank timeout shows a raw exception and answers 500
      steps:
        - Place an order for Camp lantern.
        - Choose the card ending 0119 and tap Pay.
      expected: The status is 503, with a plain message that the bank didn't answer and nothing was charged.
      actual: The status is 500, and the page shows a SocketTimeoutException from BankClient.java:212.
    signature:
      subject: java, stack trace, *exception, bank, timeout, 0119, payment, card
      condition: 0119, timeout, time out, *exception, not answer, not respond
      wrong: 500, *exception, stack, stacktrace, trace, technical, java, raw
      correct: 503, plain, friendly
  - id: orders-page-script-error
    requirement: hidden-errors.pages
    kind: error-handling
    hints:
      - A page can fail although all its requests succeed. Another tab of the inspector tells you why.
      - Open your order history and read the console.
    severity: high
    severity_reason: No customer can see their past orders, so they can't track, cancel or return them.
    report:
      title: The orders page fails with a RangeError in the console
      steps:
        - Tap the Orders icon.
        - Open the console in the inspector.
      expected: The list of orders appears, with no console error.
      actual: The page says "Something went wrong". GET /shop/api/orders answers 200, but the console shows a RangeError about an invalid language tag.
    signature:
      subject: orders page, page orders, orders history, orders list, list of orders, orders tab, orders icon, my orders, your orders, open orders, rangeerror
      wrong: rangeerror, error, crash, broken, fail, went wrong, not load, not open, not show, not accepted
      correct: list appear, list show, show list, see list
      unless: 402, 404, 409, 422, 503, card, pay, cancel, return
  - id: phone-not-saved
    requirement: hidden-errors.account
    kind: state
    hints:
      - A success message and status 200 don't prove that anything was stored.
      - Fill in all your details, save, and compare the request's body with the response.
    severity: medium
    severity_reason: The customer's input is lost while the shop claims success, but the field is optional and orders still work.
    report:
      title: The phone number isn't stored, although the shop says that it is saved
      steps:
        - Open Account, type 5035550142 in Phone and tap Save details.
        - Open PUT /shop/api/account in the inspector.
        - Go to the home page, then open Account again.
      expected: The response and the Phone field hold 5035550142.
      actual: The request has the number and gets 200, but phone is null in the response and the field is empty again.
    signature:
      subject: phone
      wrong: null, empty, blank, missing, clear, reset, nothing, not there, not phone
      correct: accepted, keep, kept, persist, remain, still there
      unless: 422, letter, 9 digit, 11 digit, short, optional, leave empty, dash
