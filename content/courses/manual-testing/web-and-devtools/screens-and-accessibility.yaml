id: screens-and-accessibility
title: The customer who could not pay
topic: Screen sizes, browsers and accessibility
minutes: 10
scenario: small-screens
brief:
  time: 04:35
  sender: support
  message: Mr. Okafor has ordered tea from us every month for years. He says, “My hands shake, so I use the keyboard, and I make everything large. With your new sale window I can't get to the Pay button at all.” I want to call him back with good news.
steps:
  - id: screens-and-accessibility.viewport
    kind: image
    title: One page, many widths
    body: |
      The [viewport](term:viewport) is the area in which a page is drawn. A [responsive](term:responsive) page rearranges itself to fit. A width at which its layout changes is a [breakpoint](term:breakpoint). That is a [boundary](term:boundary), so test on both sides.

      In [DevTools](term:devtools), the phone-and-laptop icon turns on **device mode**, where you can type any width. Go down to 320 pixels. Zooming in narrows the viewport too: at 200%, the page has half as many pixels to use.

      Device mode is still Chrome. Safari and Firefox draw pages with different code, so also try the browsers that your customers use most.
    image:
      file: screens-and-accessibility/device-mode.webp
      alt: Chromium's device mode shows the Moonbasket catalog in a narrow viewport. The width and height boxes in the toolbar are marked.
  - id: screens-and-accessibility.keyboard
    kind: text
    title: Put the mouse away
    body: |
      [Accessibility](term:accessibility) means that people with disabilities can use the product. The usual standard is called WCAG, and many countries' laws refer to it.

      The quickest check needs only a keyboard. The [focus](term:focus) is the place where your key presses go.

      | Key | Should |
      | --- | --- |
      | Tab | Move to the next control |
      | Shift+Tab | Move back |
      | Enter | Follow a link or press a button |
      | Space | Press a button or select a checkbox |
      | Esc | Close a pop-up window |

      Can you reach every control, in a sensible order? Can you always see where the focus is? When a pop-up opens, does the focus move into it, and can you get out again?
  - id: screens-and-accessibility.contrast
    kind: image
    title: Measure, do not guess
    body: |
      [Contrast](term:contrast) compares the brightness of text and its background, from 1 (the same) to 21 (black on white). Choose the arrow icon in DevTools and point at some text to measure it.

      | Text | WCAG level AA needs |
      | --- | --- |
      | Ordinary | At least 4.5 |
      | Large: from 24 pixels, or about 19 if bold | At least 3 |

      Do not round up. A value of 4.49 fails.

      Color must also never be the only signal. A border that turns red tells nothing to someone who cannot see red, so an error needs words too.
    image:
      file: screens-and-accessibility/contrast.webp
      alt: The element picker's tooltip over the heading Camp lantern. Its Accessibility section shows the contrast of 12.86, which is marked, then the name and the role.
  - id: screens-and-accessibility.reader
    kind: text
    title: A page that is heard
    body: |
      A [screen reader](term:screen-reader) speaks a page aloud for people who cannot see it. Your phone has one: VoiceOver on an iPhone, or TalkBack on Android.

      For each control, it says a **name** and a **role**, which is the kind of control. The tooltip in the last step shows both.

      | It says | The listener |
      | --- | --- |
      | “Search, button” | Knows what it does |
      | ==“Button”== | Has to guess |

      A control that shows only an icon needs a name in the code. A meaningful picture needs a description in its `alt` [attribute](term:attribute).

      Automatic checkers, such as Lighthouse in DevTools, find some of these problems. They cannot judge whether a page makes sense.
  - id: screens-and-accessibility.widths
    kind: task
    task:
      type: multi
      prompt: The sale page has one column below 600 pixels, and two columns from 600. Which two widths test that breakpoint?
      options:
        - id: value-599-pixels
          text: 599 pixels
          correct: true
          explanation: This is the widest viewport with one column.
        - id: value-600-pixels
          text: 600 pixels
          correct: true
          explanation: This is the first with two columns, where they have the least room.
        - id: value-601-pixels
          text: 601 pixels
          explanation: It would not show a layout that changes one pixel late.
        - id: value-390-pixels
          text: 390 pixels
          explanation: This is a useful phone width, but far from the change.
      hints:
        - Treat the width like any number with a rule.
        - Which layout does the breakpoint itself get?
        - Take the last width of one layout and the first of the other.
      explanation: A breakpoint is a boundary, and layouts often break right beside it.
  - id: screens-and-accessibility.contrast-check
    kind: task
    task:
      type: single
      prompt: You measure four texts in the sale window, none of them bold. Which one fails level AA?
      evidence: |
        | Text | Size in pixels | Contrast |
        | --- | --- | --- |
        | Heading | 32 | 3.4 |
        | Countdown | 16 | 4.5 |
        | Delivery note | 14 | 4.1 |
        | Terms | 12 | 7.0 |
      options:
        - id: delivery-note
          text: The delivery note
          correct: true
          explanation: Ordinary text needs 4.5, and it has 4.1.
        - id: heading
          text: The heading
          explanation: It has the lowest value, but large text needs only 3.
        - id: countdown-timer
          text: The countdown timer
          explanation: Exactly 4.5 is enough.
        - id: terms
          text: The terms
          explanation: They are small, but their contrast is well above 4.5.
      hints:
        - There are two limits.
        - Decide first which texts count as large.
        - Compare each of the others with the higher limit.
      explanation: The size decides which limit applies, so the lowest number is not always the failure.
  - id: screens-and-accessibility.zoom
    kind: task
    task:
      type: typed
      prompt: Mr. Okafor's browser is 1,280 pixels wide, and he zooms to 400%. What width in device mode gives you his layout?
      accepted: ["320", 320 pixels, 320px, 320 px]
      mistakes:
        - answers: ["5120", 5120 pixels]
          explanation: Zooming in makes everything larger, so less fits.
        - answers: ["640", 640 pixels]
          explanation: That is his viewport at 200%.
      hints:
        - Does more or less of the page fit when you zoom in?
        - At 400%, everything is four times as wide.
        - Divide the browser's width by that factor.
      explanation: 1,280 divided by 4 is 320. He gets the phone layout on a desktop computer.
  - id: screens-and-accessibility.findings
    kind: task
    task:
      type: match
      prompt: At that width you find four problems in the sale window. Which check revealed each?
      pairs:
        - id: listening-screen
          left: The close icon is announced only as “button”
          right: Listening with a screen reader
          explanation: The control has a role but no name.
        - id: moving-tab
          left: Nothing shows which control is active
          right: Moving with the Tab key
          explanation: A keyboard user needs to see the focus.
        - id: viewing-page
          left: Sold-out offers differ only by being red
          right: Viewing the page without color
          explanation: The meaning is lost when the color is.
        - id: narrowing-viewport
          left: The heading runs off the right edge
          right: Narrowing the viewport
          explanation: The layout does not fit the width.
      hints:
        - Think about who would be affected by each one.
        - One problem can only be heard.
        - Another matters only to someone without a mouse.
      explanation: Each check finds problems that the others miss.
  - id: screens-and-accessibility.blocker
    kind: task
    task:
      type: single
      prompt: You repeat his steps without a mouse. Which finding explains why he cannot pay?
      evidence: |
        | Key | The focus goes to |
        | --- | --- |
        | Tab | Card number |
        | Tab | Expiry date |
        | Tab | Close icon |
        | Tab | Card number |

        The Pay button is fully visible, and works when you click it.
      options:
        - id: focus-skips
          text: The focus skips the Pay button
          correct: true
          explanation: Tab visits three controls and starts again, so he can never press it.
        - id: focus-stays
          text: The focus stays inside the window
          explanation: That is right for an open pop-up, as long as you can close it.
        - id: pay-button
          text: The Pay button does not fit at his zoom
          explanation: It is fully visible.
        - id: close-icon
          text: The close icon has no name
          explanation: That is a real defect, but it does not stop him from paying.
      hints:
        - He can see the screen, but uses no mouse.
        - List the controls that he needs.
        - Compare your list with the table.
      explanation: A control that works only with a mouse blocks everyone who cannot use one.
resolution:
  time: 05:10
  title: Tea is on its way
  body: Pay was a plain box styled to look like a button, so Tab passed it by. Tomas makes it a real button, and Priya makes her call. You can now check a page for narrow screens, keyboards, contrast and screen readers.
cards:
  - id: screens-and-accessibility.card-breakpoint
    front: Which widths do you test around a breakpoint?
    back: The last width of one layout and the first width of the next.
  - id: screens-and-accessibility.card-device-mode
    front: Does choosing an iPhone in Chrome's device mode test Safari?
    back: No. The page is still drawn by Chrome.
  - id: screens-and-accessibility.card-contrast
    front: What contrast does ordinary text need for WCAG level AA?
    back: At least 4.5 to 1.
  - id: screens-and-accessibility.card-keyboard
    front: What is the quickest accessibility check?
    back: Do the task with only the keyboard, watching the focus.
  - id: screens-and-accessibility.card-reader
    front: Which two things does a screen reader say about every control?
    back: Its name and its role, such as “Search, button”.
questions:
  - id: screens-and-accessibility.question-safari
    prompt: A date picker fails in Safari on an iPhone, but works in Chrome's device mode at the same size. What next?
    options:
      - id: try-safari
        text: Try it in Safari on a real iPhone
        correct: true
        explanation: The browser is the difference that device mode cannot copy.
      - id: close-report
        text: Close the report as not reproducible
        explanation: You have not used the customer's browser.
      - id: try-narrower
        text: Try a narrower width in device mode
        explanation: You have already matched the size.
      - id: try-chrome
        text: Try it in a Chrome incognito window
        explanation: That is still Chrome.
  - id: screens-and-accessibility.question-color
    prompt: A calendar shows free days in green and full days in red, with no other difference. What is the best fix?
    options:
      - id: add-word
        text: Add a word or a symbol to each of the days that are full
        correct: true
        explanation: The meaning then survives without color.
      - id: make-red
        text: Make the red and the green much brighter
        explanation: Color would still be the only signal.
      - id: explain-two
        text: Explain the two colors under the calendar
        explanation: That does not help someone who cannot tell them apart.
      - id: use-red
        text: Use red for free days and green for full ones
        explanation: The problem stays the same.
  - id: screens-and-accessibility.question-score
    prompt: An automatic accessibility checker finds no problems. What do you know?
    options:
      - id: page-passed
        text: The page passed the checks that it can make
        correct: true
        explanation: Order, meaning and real use still need a person.
      - id: page-meets
        text: The page meets every part of the WCAG standard
        explanation: Many parts cannot be checked automatically.
      - id: page-can
        text: The page can be used with only a keyboard
        explanation: You have to try that yourself.
      - id: pictures-descriptions
        text: The pictures' descriptions are accurate
        explanation: It can see that a description exists, but not that it is true.
  - id: screens-and-accessibility.question-icon
    prompt: A button shows only a trash can, and removes a saved card. Which name serves a screen reader best?
    options:
      - id: remove-saved
        text: Remove saved card
        correct: true
        explanation: It says what the button does.
      - id: small-gray
        text: Small gray trash can
        explanation: That describes the drawing, and not the action.
      - id: button
        text: Button
        explanation: The role is already spoken.
      - id: click-here
        text: Click here to continue
        explanation: That hides the fact that something will be removed.
  - id: screens-and-accessibility.question-popup
    prompt: A pop-up opens and covers the page. Tab keeps moving through the links behind it. What is wrong?
    options:
      - id: focus-did
        text: The focus did not move into the pop-up
        correct: true
        explanation: A keyboard user is left working on controls that are covered.
      - id: pop-ups
        text: The pop-up's contrast is below the limit
        explanation: Contrast does not affect Tab.
      - id: page-missing
        text: The page is missing a breakpoint for its width
        explanation: Breakpoints change the layout by width.
      - id: nothing-long
        text: Nothing, as long as a mouse can close the pop-up
        explanation: Not everyone can use a mouse.
