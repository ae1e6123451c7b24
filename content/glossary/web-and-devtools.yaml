- id: client
  term: client
  definition: A program that asks a server for something, such as a phone app or a web browser.
  lesson: client-and-server
  clue: The program that does the asking
- id: server
  term: server
  definition: A program that waits for requests and answers them. The word also means the computer it runs on.
  lesson: client-and-server
  clue: The program that waits and answers
- id: request
  term: request
  definition: A message from a client that asks a server to do one thing.
  lesson: client-and-server
  clue: The message that a client sends
- id: response
  term: response
  definition: The server's answer to one request.
  lesson: client-and-server
  clue: What the server sends back
- id: http
  term: HTTP
  definition: The web's rules for writing requests and responses.
  lesson: client-and-server
  clue: The web's rules for asking and answering
- id: browser
  term: browser
  definition: A program that fetches web pages and draws them, such as Chrome, Safari or Firefox.
  lesson: client-and-server
  clue: Chrome, Safari or Firefox
- id: url
  term: URL
  definition: A web address. It names a scheme, a host and a path, and may end with a query string.
  lesson: client-and-server
  clue: A web address
- id: dns
  term: DNS
  definition: Domain Name System. The directory that turns a host's name into the number of a computer.
  lesson: client-and-server
  clue: The internet's directory of names
- id: devtools
  term: DevTools
  definition: The panels built into a desktop browser for looking at a page's elements, errors, requests and stored data.
  lesson: devtools-elements
  clue: The browser's panels for looking inside a page
- id: html
  term: HTML
  definition: The language that says what is on a web page, such as headings, pictures and buttons.
  lesson: devtools-elements
  clue: The language of tags
- id: css
  term: CSS
  definition: The language that gives a page's elements their color, size and position.
  lesson: devtools-elements
  clue: It gives a page its colors and layout
- id: dom
  term: DOM
  definition: Document Object Model. The browser's live tree of a page's elements, which can change after the page loads.
  lesson: devtools-elements
  clue: The live tree of a page
- id: element
  term: element
  definition: One piece of a web page, such as a button, a link or a picture.
  lesson: devtools-elements
  clue: One piece of a page, between its tags
- id: attribute
  term: attribute
  definition: A setting in an element's opening tag, such as a link's href.
  lesson: devtools-elements
  clue: A setting inside a tag, such as href
- id: selector
  term: selector
  definition: A short pattern that finds elements, by tag, class or ID, for example.
  lesson: devtools-elements
  clue: A pattern that finds parts of a page
- id: console
  term: console
  definition: The DevTools panel that shows a page's notes, warnings and errors.
  lesson: devtools-console
  clue: The panel where a page's errors appear
- id: javascript
  term: JavaScript
  definition: The programming language that runs in a browser and makes a page react.
  lesson: devtools-console
- id: exception
  term: exception
  definition: A signal that code met something it could not do. Unless it is handled, the rest of the action is skipped.
  lesson: devtools-console
  clue: Code raises one when it cannot go on
- id: warning
  term: warning
  definition: A message that something is odd, although the program continued.
  lesson: devtools-console
  clue: A yellow message
- id: stack-trace
  term: stack trace
  definition: The list of the pieces of code that were running when an exception happened, with their files and lines.
  lesson: devtools-console
- id: frontend
  term: frontend
  definition: The part of a product that runs on the user's device and shows the screens.
  lesson: devtools-console
  clue: The part of a site that runs in the browser
- id: status-code
  term: status code
  definition: The three-digit number in an HTTP response that says how the request ended, such as 200 or 404.
  lesson: devtools-network
- id: header
  term: header
  definition: A line with a name and a value that gives extra information about a request or a response.
  lesson: devtools-network
  clue: Content-Type or Location, for example
- id: body
  term: body
  definition: The data that a request or response carries after its headers. Some messages have none.
  lesson: devtools-network
  clue: The data that a message carries
- id: redirect
  term: redirect
  definition: A response that sends the client to another URL.
  lesson: devtools-network
  clue: A response that says to ask elsewhere
- id: waterfall
  term: waterfall
  definition: A chart with a bar for each request, showing when it started and how long it took.
  lesson: devtools-network
  clue: A chart of requests over time
- id: backend
  term: backend
  definition: The part of a product that runs on servers, applies the rules and keeps the data.
  lesson: devtools-network
  clue: The part of a site that runs on the server
- id: har
  term: HAR
  definition: HTTP Archive. A file of recorded requests and responses, which can hold private data.
  lesson: devtools-network
  clue: A file of recorded network traffic
- id: cookie
  term: cookie
  definition: A small named value that a site leaves in a browser, and that the browser sends back with later requests.
  lesson: cookies-and-cache
  clue: A site leaves it, and the browser sends it back
- id: cache
  term: cache
  definition: A store of copies, kept so that the same thing need not be fetched again.
  lesson: cookies-and-cache
  clue: A store of copies that saves time
- id: session
  term: session
  definition: The period in which a server recognizes a visitor, such as from signing in to signing out.
  lesson: cookies-and-cache
  clue: It lasts from signing in to signing out
- id: local-storage
  term: local storage
  definition: A place in the browser where a site keeps values. They outlast the tab, and are not sent to the server automatically.
  lesson: cookies-and-cache
- id: incognito
  term: incognito
  definition: A private browser window that starts without your cookies, storage or cache.
  lesson: cookies-and-cache
  clue: A private window
- id: stale
  term: stale
  definition: Out of date. Said of a saved copy whose original has changed.
  lesson: cookies-and-cache
  clue: Out of date, like old bread
- id: viewport
  term: viewport
  definition: The area of a browser in which the page is drawn.
  lesson: screens-and-accessibility
  clue: The visible area of a page
- id: responsive
  term: responsive
  definition: Said of a page that rearranges itself to fit the width available.
  lesson: screens-and-accessibility
- id: breakpoint
  term: breakpoint
  definition: A viewport width at which a page's layout changes.
  lesson: screens-and-accessibility
- id: accessibility
  term: accessibility
  definition: How well people with disabilities can use a product.
  lesson: screens-and-accessibility
- id: contrast
  term: contrast
  definition: The difference in brightness between text and its background, as a ratio from 1 to 21.
  lesson: screens-and-accessibility
  clue: Pale gray on white has too little
- id: focus
  term: focus
  definition: The place on a page that receives key presses.
  lesson: screens-and-accessibility
  clue: The Tab key moves it
- id: screen-reader
  term: screen reader
  definition: A program that speaks what is on the screen, for people who cannot see it.
  lesson: screens-and-accessibility
