id: devtools-panels
title: DevTools
description: Open the right panel first
order: 8
icon: construct
color: emerald
lesson: devtools-network
prompt: Where in DevTools do you look?
hint: Is the question about what is drawn, what a script did, what was sent, what is stored, or the screen's size?
choices:
  - { id: elements, text: Elements, meaning: Elements shows the page's HTML and the CSS that styles it. }
  - { id: console, text: Console, meaning: The Console shows script errors and messages. It also runs JavaScript. }
  - { id: network, text: Network, meaning: "Network shows each request, its response and its timing." }
  - { id: application, text: Application, meaning: Application shows and edits what the site has stored in the browser. }
  - { id: device, text: Device mode, meaning: Device mode imitates another screen's size and touch input. }
items:
  - evidence: You need the exact color and font size of the price.
    answer: elements
    explanation: Select the price, and read its computed styles.
  - evidence: You want to remove a field's `maxlength`, to see whether the server checks the length too.
    answer: elements
    explanation: An attribute can be edited in place. The change lasts until you reload.
  - evidence: Something invisible covers the Pay button, and you want to know what.
    answer: elements
    explanation: Inspecting that spot selects whatever is on top.
  - evidence: You must check that a product photo has `alt` text.
    answer: elements
    explanation: The text is an attribute of the `img` element.
  - evidence: You want to see a very long product name on its card, without changing any data.
    answer: elements
    explanation: Double-click the text and type. Only your copy of the page changes.
  - evidence: You want to hold a button in its hover state for a screenshot.
    answer: elements
    explanation: The Styles pane can force `:hover` on the selected element.
  - evidence: A click does nothing, and no request is sent. You suspect that a script crashed.
    answer: console
    explanation: An uncaught exception appears there in red.
  - evidence: The developer asks for the stack trace of a `TypeError`.
    answer: console
    explanation: Expand the error, and copy it as text.
  - evidence: You want to run one line of JavaScript that counts the product cards.
    answer: console
    explanation: It runs your code on the open page and prints the result.
  - evidence: You must check that no script prints the customer's email as a debug message.
    answer: console
    explanation: Turn on every level, including Verbose, and repeat the steps.
  - evidence: You want to know which file and line threw an exception.
    answer: console
    explanation: Each error links to its source on the right.
  - evidence: The total is wrong. Did the server send that number, or did the page work it out?
    answer: network
    explanation: Compare the response's body with the screen.
  - evidence: You suspect that a double click sends the order twice.
    answer: network
    explanation: Two POST rows would prove it.
  - evidence: The page takes eight seconds. You want to find the file that it waits for.
    answer: network
    explanation: Sort by time, or look for the longest bar in the waterfall.
  - evidence: The developer asks for a HAR file of the failed checkout.
    answer: network
    explanation: Export it from there, and check it for private data before you share it.
  - evidence: You need the `X-Request-Id` header of a failed call.
    answer: network
    explanation: Select the request, and read its response headers.
  - evidence: You want to repeat one of the page's API calls in a terminal.
    answer: network
    explanation: Right-click the request, and choose Copy as cURL.
  - evidence: You want to delete only the session cookie, and see what checkout does.
    answer: application
    explanation: Each cookie can be edited or deleted by itself.
  - evidence: The basket survives a reload. You want to browse what is kept in local storage.
    answer: application
    explanation: It lists every key and value, for each site.
  - evidence: You want to clear all of the site's data and return as a first-time visitor.
    answer: application
    explanation: Storage has a Clear site data button.
  - evidence: A cookie was set last week. You need its expiry date and its `HttpOnly` flag.
    answer: application
    explanation: The cookie table shows both. Scripts cannot read an `HttpOnly` cookie.
  - evidence: You must see the page at exactly 320 pixels wide.
    answer: device
    explanation: Choose Responsive, and type the width.
  - evidence: The menu is said to break when a phone is turned sideways.
    answer: device
    explanation: Pick a phone and rotate it. Confirm on a real phone afterward.
  - evidence: A tooltip opens on hover. You want to try it with imitated touch instead of a mouse.
    answer: device
    explanation: In a mobile view, clicks become taps and nothing hovers.
  - evidence: You want to drag the page's width until three columns become two.
    answer: device
    explanation: Drag the edge to find the breakpoint, then test one pixel on each side.
