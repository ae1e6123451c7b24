id: small-screens
title: A shop for every hand and eye
order: 7
difficulty: medium
topic: Screen sizes and accessibility
mission:
  time: "02:45"
  sender: support
  message: The redesign looked lovely on the designer's big monitor. Now a customer with poor eyesight and another with a small phone have both given up on us. Visit every page with your phone upright, and check that anyone could read it and use it.
requirements:
  - id: small-screens.full-text
    title: Complete text
    text: Product names are shown in full. A long name continues on the next line.
  - id: small-screens.width
    title: Fitting the screen
    text: Every page fits a screen from 320 points wide with no sideways scrolling. Only the row of categories scrolls sideways.
    boundaries:
      - { value: "320", expected: The page fits }
  - id: small-screens.contrast
    title: Contrast
    text: All text stands out clearly from its background, with a contrast of at least 4.5 to 1.
  - id: small-screens.targets
    title: Tap targets
    text: Every button is at least 44 points wide and high, about the size of a fingertip.
  - id: small-screens.labels
    title: Labels
    text: Every field in the account and at checkout has a visible label that says what to type.
  - id: small-screens.image-text
    title: Picture descriptions
    text: A product picture's description (its `alt` text) is the product's name. Screen readers say it aloud, and you can see it in the product's response in the inspector.
  - id: small-screens.errors
    title: Error messages
    text: A refused field is explained in words beside it, not by color alone.
defects:
  - id: product-names-clipped
    requirement: small-screens.full-text
    kind: layout
    hints:
      - Read the catalog as if you didn't know what the shop sells.
      - Compare a product's name on its card with the name on its own page.
    severity: medium
    severity_reason: Most names in the catalog can't be read, though the pictures help and each product's page has the full name.
    report:
      title: Product names are cut off in the catalog
      steps:
        - Open the home page.
        - Read the name on the first product card.
      expected: The card shows "Paper moon lantern" in full.
      actual: The name is cut off in its second word. Most other cards are the same.
    signature:
      subject: name, title
      wrong: cut, truncate, clip, crop, chop, ellipsis, incomplete, half, partly, partial, only part, not fit, not visible, abrupt*, hidden, shortened, stop middle, end middle, unreadable
      correct: full, fully, wrap, next line, second line, 2 lines, whole, complete, completely
      unless: category, categories
  - id: checkout-overflows
    requirement: small-screens.width
    kind: layout
    hints:
      - Some pages appear only once there is something in the basket.
      - On the page where you enter your address, try swiping sideways.
    severity: high
    severity_reason: On every phone the total is off the screen at the moment of ordering, which makes customers give up.
    report:
      title: Checkout is wider than a phone screen and hides the prices
      steps:
        - Hold the phone upright.
        - Add Camp lantern to the basket and tap Go to checkout.
      expected: The order summary and the address form fit the screen.
      actual: Both run past the right edge. The total appears only after scrolling sideways.
    after_incomplete_fix: The address form fits, but the order summary above it still runs off the screen.
    signature:
      subject: checkout, check out, address form, order summary, enter address, last step
      wrong: wide, wider, overflow, sideways, horizontal*, off screen, out of screen, outside, right edge, scroll right, swipe right, cut, bigger screen, big screen, off side, off edge, beyond, past edge, scroll side, scroll left, move right, stick out, big then screen
      correct: fit
      unless: category, categories, vertical*, scroll down
  - id: price-low-contrast
    requirement: small-screens.contrast
    kind: accessibility
    hints:
      - Turn your screen's brightness down and see which text disappears first.
      - Open any product. How much does it cost?
    severity: medium
    severity_reason: Many people can't read the price where they decide to buy, though the catalog and the basket still show it.
    report:
      title: The price on the product page is too pale to read
      steps:
        - Open Camp lantern.
        - Look at the price under its name.
      expected: The price is dark on the light background, with a contrast of at least 4.5 to 1.
      actual: The price is pale beige on cream and almost invisible.
    signature:
      subject: price
      wrong: pale, faint, faded, beige, blend, invisible, unreadable, barely, low contrast, contrast low, poor contrast, bad contrast, hard read, hard see, difficult read, difficult see, too light, very light, not read, not see, not contrast, not visible, not enough, same color, same colour, light on, light text, washed, hardly, contrast bad, contrast poor, not contrast, grey, gray
      correct: dark, readable, clearly, 4.5
      unless: checkout
  - id: stepper-too-small
    requirement: small-screens.targets
    kind: accessibility
    hints:
      - Use the shop with your thumb, in a hurry.
      - Change a quantity on a product's page, then in the basket. Compare the buttons.
    severity: medium
    severity_reason: Changing a quantity is hard for everyone and impossible for some, but they can remove the product and add it again.
    report:
      title: The plus and minus buttons in the basket are too small to tap
      steps:
        - Add Camp lantern to the basket and open the basket.
        - Try to tap the plus button with a thumb.
      expected: The quantity buttons are at least 44 points square, as on the product page.
      actual: They are less than half that size, and taps easily land on the wrong control.
    signature:
      subject: plus, minus, stepper, quantity
      condition: basket, button, finger, thumb, tap
      wrong: small, smaller, tiny, little, hard tap, hard press, hard hit, difficult, less 44, under 44, below 44, smaller 44
      correct: 44, big, bigger, large, larger
  - id: account-labels-hidden
    requirement: small-screens.labels
    kind: accessibility
    hints:
      - For each empty field, ask how a new customer would know what goes in it.
      - Compare the form at checkout with the forms in your account.
    severity: medium
    severity_reason: Customers must guess what each field is for and screen readers get no help, but shopping isn't blocked.
    report:
      title: The fields on the account page have no labels
      steps:
        - Open Account.
        - Look at the fields under Your details and Change password.
      expected: Each field has a label, such as Phone or New password.
      actual: No field has a label, so the three empty ones can't be told apart.
    signature:
      subject: label, caption, field, input, unlabeled, unlabelled, box
      condition: account, profile, password
      wrong: not label, not input, not field, not caption, not name, not title, label missing, missing label, unlabeled, unlabelled, not text, not hint, not description, empty boxes, not tell, not know
      correct: have label, has label, visible label, label above, label each, be label, with label
      unless: placeholder, checkout
  - id: image-description-is-filename
    requirement: small-screens.image-text
    kind: accessibility
    hints:
      - Some customers hear the page instead of seeing it. What are they told about the pictures?
      - Turn on VoiceOver or TalkBack and touch a picture, or find "alt" in a product's response in the inspector.
    severity: low
    severity_reason: Screen reader users hear noise on every picture, but the product's name is read right after it.
    report:
      title: Product pictures have a file name as their alt text
      steps:
        - Open Camp lantern.
        - Touch the picture with a screen reader on, or open GET /shop/api/products/104 in the inspector.
      expected: The picture's description is "Camp lantern".
      actual: The description is "IMG_0104_final.png". Every product has one like it.
    signature:
      subject: alt, description, screen reader, voiceover, talkback
      wrong: filename, file, file name, name of file, img_*, png
      correct: product name, name of product
