id: devtools-elements
title: The button that could not be pressed
topic: Elements
minutes: 10
scenario: small-screens
brief:
  time: "23:40"
  sender: support
  message: “I can SEE the Add to basket button. I press it and nothing happens.” Six people tonight, all on the new sale page. Each says that they closed the countdown banner first, because it was in the way. Tomas says that it works for him.
steps:
  - id: devtools-elements.html
    kind: text
    title: What a page is made of
    body: |
      A page is written in [HTML](term:html). Each heading, picture or button is an [element](term:element).

      ```html
      <a class="brand" href="#/">
        Moonbasket
      </a>
      ```

      This element is a link. It starts at the tag `<a>` and ends at `</a>`. An [attribute](term:attribute) is a setting inside the opening tag, written as a name and a value.

      | Attribute | Holds |
      | --- | --- |
      | `href` | Where a link goes |
      | `src` | A picture's file |
      | `id` | A name for one element |
      | `class` | Names that elements can share |
      | `disabled` | No value; switches a control off |

      The [browser](term:browser) turns HTML into a live tree of elements inside elements, called the [DOM](term:dom).
  - id: devtools-elements.inspect
    kind: image
    title: Point at it and look inside
    body: |
      Desktop browsers come with [DevTools](term:devtools), a set of panels for looking inside a page. In Chrome, right-click anything and choose **Inspect**. The **Elements** panel opens with that element selected.

      In an old [build](term:build), the page of product 104 showed a teapot. The marked element says why: its `src` asks for `112.svg`, another product's picture.

      You can double-click any text here and change it, to see how a very long name would fit. It is safe. You are editing only your browser's copy, and reloading the page brings back the original.
    image:
      file: devtools-elements/image.webp
      alt: The Elements panel with an img element marked. Its src ends in 112.svg, and its alt text is Camp lantern.
  - id: devtools-elements.styles
    kind: image
    title: Why it looks that way
    body: |
      [CSS](term:css) gives elements their color, size and position. The **Styles** pane lists the CSS for the selected element. A crossed-out line has lost to another one, or is invalid. Clear a line's checkbox to see the page without it.

      Each block starts with a [selector](term:selector), which says which elements it applies to.

      | Selector | Finds |
      | --- | --- |
      | `button` | Every button element |
      | `.price` | All with the class `price` |
      | `#total` | The one with the ID `total` |

      Press Ctrl+F in Elements, or Cmd+F on a Mac, to search by selector. In a report, a selector names an element more exactly than “the yellow button”.
    image:
      file: devtools-elements/styles.webp
      alt: The Styles pane for the Add to basket button. The rule for the class button-accent is marked. Below it, two lines of the rule for the class button are crossed out.
  - id: devtools-elements.hidden
    kind: text
    title: Three ways to disappear
    body: |
      An element can be in the DOM without being on the screen.

      | CSS | Keeps its space | Takes clicks |
      | --- | --- | --- |
      | `display: none` | No | No |
      | `visibility: hidden` | Yes | No |
      | `opacity: 0` | Yes | Yes |

      `opacity` says how solid something is. At 0 it is like clean glass.

      Elements can also lie on top of each other, and a click goes to the top one. So does **Inspect**, which makes it a quick way to learn what you are really clicking.

      When something is missing, search the DOM for it. “It is there but hidden” and “it is not there” send a developer to different code.
  - id: devtools-elements.wrong-link
    kind: task
    task:
      type: single
      prompt: A link says “Blankets” but opens the tea page. Which part of it is wrong?
      evidence: |
        ```html
        <a id="blankets" class="menu"
           href="/tea">Blankets</a>
        ```
      options:
        - id: href-attribute
          text: The `href` attribute
          correct: true
          explanation: It decides where the link goes, and it names the tea page.
        - id: class-attribute
          text: The `class` attribute
          explanation: A class lets CSS find the element. It does not choose a page.
        - id: id-attribute
          text: The `id` attribute
          explanation: The ID names the element, and has no effect on where it leads.
        - id: closing-tag
          text: The closing `</a>` tag
          explanation: It correctly ends the link.
      hints:
        - The visible words and the destination are stored separately.
        - Read the value of each attribute.
        - Where does the unwanted page appear?
      explanation: A link's text can say anything. The browser follows only its address.
  - id: devtools-elements.selector
    kind: task
    task:
      type: typed
      prompt: Write a selector that finds this element by its ID.
      evidence: |
        ```html
        <span id="saving" class="note">
          You save $10.00
        </span>
        ```
      is_code: true
      accepted: ["#saving", span#saving, '[id="saving"]', "[id=saving]", "[id='saving']"]
      mistakes:
        - answers: [.saving]
          explanation: A dot looks for a class with that name.
        - answers: [saving]
          explanation: A bare word looks for a tag with that name.
        - answers: [.note, "#note"]
          explanation: "`note` is the class, which other elements may share."
      hints:
        - First find the value of the right attribute.
        - One sign goes in front of it.
        - A dot is for classes. IDs use the other sign.
      explanation: A hash sign followed by the ID finds that one element.
  - id: devtools-elements.what-you-see
    kind: task
    task:
      type: match
      prompt: You inspect four troublesome controls. Match each finding to what the customer experiences.
      pairs:
        - id: gone-leaves
          left: "`display: none`"
          right: It is gone, and leaves no gap
          explanation: The page is laid out as if the element did not exist.
        - id: there-gap
          left: "`visibility: hidden`"
          right: There is a gap, and clicking it does nothing
          explanation: The space is kept, but the element takes no clicks.
        - id: clicking-empty
          left: "`opacity: 0`"
          right: Clicking an empty spot does something
          explanation: The element is transparent and still works.
        - id: can-seen
          left: "`disabled`"
          right: It can be seen, but does not react
          explanation: This attribute switches a control off without hiding it.
      hints:
        - One of the four does not hide anything.
        - Which one gives up its space?
        - Of the last two, which is like glass?
      explanation: Hidden, transparent and switched off are different states, and Elements shows which one you have.
  - id: devtools-elements.inspect-button
    kind: task
    task:
      type: single
      prompt: You close the banner, right-click the dead button and choose Inspect. DevTools selects this instead of a button. What does that tell you?
      evidence: |
        ```html
        <div id="countdown"
             style="opacity: 0">
          The sale starts soon!
        </div>
        ```
      options:
        - id: closed-banner
          text: The closed banner is still lying on top of the button
          correct: true
          explanation: Inspect picks the top element, and a transparent one still takes clicks.
        - id: button-been
          text: The button has been removed from the DOM
          explanation: You can see the button, so it is in the DOM.
        - id: button-been-switched
          text: The button has been switched off
          explanation: That would show as `disabled` on the button itself.
        - id: server-refused
          text: The server has refused to add the product
          explanation: The click has not even reached the button.
      hints:
        - Which element does Inspect choose when two overlap?
        - Read the element's style.
        - Does that way of hiding stop clicks?
      explanation: Closing the banner only made it transparent. It still catches every click meant for the button.
  - id: devtools-elements.prove
    kind: task
    task:
      type: order
      prompt: Prove it with one experiment, and leave the page as you found it. Put the steps in order.
      items:
        - id: close-banner
          text: Close the banner, and see the button fail
          explanation: Start from a failing try, or a later pass means nothing.
        - id: give-banner
          text: "Give the banner `display: none` in Styles"
          explanation: Change one thing only.
        - id: press-button
          text: Press the button again, and see it work
          explanation: This shows the effect of your change.
        - id: reload-discard
          text: Reload to discard your edit
          explanation: Reloading any earlier would undo the experiment.
      hints:
        - An experiment needs a before and an after.
        - The change goes between the two presses.
        - What does reloading do to your edits?
      explanation: It fails with the banner there and works without it. Your edit fixed nothing for customers, so you still write the report.
resolution:
  time: 00:10
  title: A banner made of glass
  body: The banner faded out but never left. On Tomas's large screen, it did not reach the button. Your report names `#countdown`, and he fixes it in minutes. You can now inspect anything on a page and test a guess safely.
cards:
  - id: devtools-elements.card-open
    front: How do you see the HTML of something on a page?
    back: Right-click it and choose Inspect.
  - id: devtools-elements.card-languages
    front: What do HTML and CSS each decide?
    back: HTML says what is on the page. CSS says how it looks.
  - id: devtools-elements.card-selectors
    front: What do the selectors `.total` and `#total` find?
    back: Elements with the class `total`, and the element with the ID `total`.
  - id: devtools-elements.card-edits
    front: Who sees an edit that you make in Elements?
    back: Only you, until you reload.
  - id: devtools-elements.card-crossed
    front: What does a crossed-out line in Styles usually mean?
    back: Another line of CSS has won, so this one has no effect.
questions:
  - id: devtools-elements.question-edit
    prompt: In Elements, you change a price's text from $40.00 to $1.00. Is the changed text a defect?
    options:
      - id: no-only
        text: No, only your own copy has changed
        correct: true
        explanation: Anyone can edit their copy of any page. What matters is what the server charges.
      - id: yes-other
        text: Yes, other customers now see $1.00
        explanation: The edit never leaves your browser.
      - id: yes-pages
        text: Yes, pages should block such editing
        explanation: No page can stop you from editing your own copy.
      - id: no-but
        text: No, but the price must be reset on the server
        explanation: Nothing on the server has changed.
  - id: devtools-elements.question-class
    prompt: Which selector finds `<p class="alert" id="stock">`?
    options:
      - id: alert
        text: "`.alert`"
        correct: true
        explanation: A dot finds a class.
      - id: alert-2
        text: "`#alert`"
        explanation: That looks for the ID `alert`.
      - id: stock
        text: "`.stock`"
        explanation: "`stock` is the ID, and a dot looks for a class."
      - id: alert-3
        text: "`alert`"
        explanation: A bare word looks for a tag.
  - id: devtools-elements.question-crossed
    prompt: "In Styles, `color: red` is crossed out and `color: gray` is not. What color is the text?"
    options:
      - id: gray
        text: Gray
        correct: true
        explanation: The line that is not crossed out is in effect.
      - id: red
        text: Red
        explanation: That line has lost to the other.
      - id: mix-both
        text: A mix of both
        explanation: One value wins. They are not blended.
      - id: browsers-default
        text: The browser's default
        explanation: One of the two lines still applies.
  - id: devtools-elements.question-missing
    prompt: "An error message should appear but does not. You find it in the DOM with `display: none`. What do you report?"
    options:
      - id: message-page
        text: The message is on the page, but is hidden
        correct: true
        explanation: That is exactly what you saw, and it narrows the search.
      - id: message-never
        text: The message was never added to the page
        explanation: You found it in the DOM.
      - id: message-backgrounds
        text: The message has the background's color
        explanation: Its CSS shows another cause.
      - id: nothing-since
        text: Nothing, since the message does exist
        explanation: Customers cannot read the DOM.
  - id: devtools-elements.question-long-name
    prompt: What is a quick way to see whether a 60-letter name would fit in a page's heading?
    options:
      - id: type-such
        text: Type such a name into the heading in Elements
        correct: true
        explanation: The browser lays out your text at once, and nothing is saved.
      - id: rename-real
        text: Rename a real product on the live site
        explanation: Customers would see your test.
      - id: zoom-until
        text: Zoom in until the name looks that long
        explanation: Zoom enlarges everything and adds no letters.
      - id: change-headings
        text: Change the heading's `id`
        explanation: An ID is not displayed.
