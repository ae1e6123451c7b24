- id: client-and-server.exam-same-server
  lesson: client-and-server
  prompt: Which URL has the same host as `https://maps.example/city?zoom=4`?
  options:
    - id: https-maps
      text: "`https://maps.example/help/print`"
      correct: true
      explanation: Only the path and query string differ.
    - id: https-test
      text: "`https://test.maps.example/city`"
      explanation: A word in front makes another host.
    - id: https-city
      text: "`https://city.example/maps?zoom=4`"
      explanation: The same words appear, but the host is `city.example`.
    - id: https-maps-example
      text: "`https://maps.example.net/city`"
      explanation: The host continues up to the slash.
- id: client-and-server.exam-no-record
  lesson: client-and-server
  prompt: A customer sees “name not resolved”. The developer finds no sign of her visit on the server. Why?
  options:
    - id: her-browser
      text: Her browser never learned where to send the request
      correct: true
      explanation: Looking up the name comes before any request.
    - id: server-keeps
      text: The server keeps no record of paths that do not exist
      explanation: A wrong path reaches the server and gets a response.
    - id: response-lost
      text: The response was lost on its way back to her
      explanation: There was no request, so there was no response.
    - id: only-pages
      text: Only the page's pictures failed to load
      explanation: Then she would have seen the rest of the page.
- id: devtools-elements.exam-attribute
  lesson: devtools-elements
  prompt: A profile shows the wrong person's photo. Which attribute of its `img` element do you read first?
  options:
    - id: src
      text: "`src`"
      correct: true
      explanation: It names the file that is shown.
    - id: href
      text: "`href`"
      explanation: That holds a link's destination.
    - id: class
      text: "`class`"
      explanation: That affects styling, and does not name the file.
    - id: id
      text: "`id`"
      explanation: That names the element, and not the photo.
- id: devtools-console.exam-caller
  lesson: devtools-console
  prompt: In this stack trace, which piece of code called `roundPrice`?
  evidence: |
    ```log
    RangeError: digits out of range
      at roundPrice (money.js:9)
      at showTotal (total.js:40)
      at openBasket (basket.js:12)
    ```
  options:
    - id: showtotal
      text: "`showTotal`"
      correct: true
      explanation: Each line was called by the one just below it.
    - id: openbasket
      text: "`openBasket`"
      explanation: It called `showTotal`, one step earlier.
    - id: rangeerror
      text: "`RangeError`"
      explanation: That is the kind of exception.
    - id: money-js
      text: "`money.js`"
      explanation: That is the file that holds `roundPrice`.
- id: devtools-network.exam-false-success
  lesson: devtools-network
  prompt: A page says “Saved!”, but its save request has status 500 and nothing was saved. What do you report?
  options:
    - id: both-servers
      text: Both the server's failure and the page's false message of success
      correct: true
      explanation: There are two problems, and fixing either leaves the other.
    - id: only-servers
      text: Only the server's failure, since it happened first
      explanation: The page would still mislead people at the next failure.
    - id: only-false
      text: Only the false message, since users cannot see a 500
      explanation: They still cannot save.
    - id: nothing-since
      text: Nothing, since the page's message is what counts
      explanation: The data was lost.
- id: devtools-network.exam-slow
  lesson: devtools-network
  prompt: Four requests start together and take 80, 120, 150 and 4,000 ms. The page needs all four. What would speed it up most?
  options:
    - id: halving-4
      text: Halving the 4,000 ms request
      correct: true
      explanation: The page waits for the last one, so this saves two seconds.
    - id: removing-three
      text: Removing the three short requests
      explanation: They finish while the long one is still running.
    - id: halving-each
      text: Halving each of the short requests
      explanation: The page would still wait four seconds.
    - id: running-them
      text: Running them one by one
      explanation: Then their times would add up.
- id: cookies-and-cache.exam-first-visit
  lesson: cookies-and-cache
  prompt: A welcome offer should appear only on a browser's first visit. How do you see it again?
  options:
    - id: close-all
      text: Close all incognito windows, then open a new one
      correct: true
      explanation: That gives you a browser with nothing remembered.
    - id: reload-page
      text: Reload the page with Disable cache selected
      explanation: Cookies and local storage remain.
    - id: close-tab
      text: Close the tab, then open the site in a new one
      explanation: That clears only session storage.
    - id: clear-console
      text: Clear the console, then the list in the Network panel
      explanation: Those are DevTools' records, and the site does not use them.
- id: screens-and-accessibility.exam-zoom-layout
  lesson: screens-and-accessibility
  prompt: A site shows its phone menu below 700 pixels. A user's window is 1,200 pixels wide, at 200% zoom. What should she see?
  options:
    - id: phone-menu
      text: The phone menu, as the viewport is 600 pixels
      correct: true
      explanation: Zooming to 200% halves the width that the page can use.
    - id: wide-menu
      text: The wide menu, as the viewport is 1,200 pixels
      explanation: That ignores the zoom.
    - id: wide-menu-viewport
      text: The wide menu, as the viewport is 2,400 pixels
      explanation: Zooming in leaves less room, and not more.
    - id: wide-menu-she
      text: The wide menu, as she is not on a phone
      explanation: A breakpoint depends on width, whatever the device.
- id: screens-and-accessibility.exam-outline
  lesson: screens-and-accessibility
  prompt: Tab and Enter work on every link of a page, but nothing on the screen changes as you press Tab. Who is most affected?
  options:
    - id: people-who
      text: People who can see, and use only a keyboard
      correct: true
      explanation: They cannot tell which link Enter will follow.
    - id: blind-people
      text: Blind people who use a screen reader
      explanation: The screen reader still announces each link.
    - id: people-who-use
      text: People who use a touch screen
      explanation: They tap a link directly.
    - id: people-who-use-mouse
      text: People who use a mouse with zoom
      explanation: They follow the pointer.
