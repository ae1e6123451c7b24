id: web
title: Websites and DevTools
order: 4
kind: technical
icon: globe
questions:
  - id: web.url
    lesson: client-and-server
    prompt: What happens when you type an address into a browser and press Enter?
    points:
      - text: The name is looked up to find the server
        cues: dns/ip, look/find/finds server, domain translated/resolved/converted
      - text: The browser sends an HTTP request
        cues: send/sends/makes request, http/get request, asks/contacts server
      - text: The server answers with a status and content
        cues: response/status, server responds/answers/returns/replies/back, sends back/html/page
      - text: The browser draws the page and loads its other files
        cues: render/renders/draws/css/javascript, show/builds page, puts/loads page screen, html
    follow_up: At which of those steps could a blank page come from?
    strong_answer: The browser first uses DNS to turn the name into the address of a server. It opens a secure connection and sends an HTTP request for the page. The server does its work, perhaps reading a database, and returns a response with a status code and the HTML. The browser then fetches the styles, scripts and images, and renders the page. Knowing those steps helps me to say where something failed.

  - id: web.front-or-back
    lesson: devtools-network
    prompt: The page shows a wrong price. How do you tell whether the front end or the back end is at fault?
    points:
      - text: Open the Network panel and find the request
        cues: network/devtools, inspect request/response, postman, call api
      - text: If the response already has the wrong value, suspect the back end
        cues: response/server/api/returns wrong backend/server/already, response/api/json wrong, wrong already/there, database wrong
      - text: If the response is right, or the request was wrong, suspect the front end
        cues: response/server/api/data/json right/correct/fine/good/ok, request wrong, correct/right but page/screen/shows/display
    follow_up: What would you attach to the report?
    strong_answer: I open the Network panel in DevTools, reload, and find the request that returns the price. If the response already has the wrong number, the problem is on the server side, and I might check the database next. If the response is correct and the page shows something else, it is the front end. I also check what was sent, because the server may be answering a bad request correctly.

  - id: web.devtools
    lesson: devtools-console
    prompt: What do you use the browser’s developer tools for?
    points:
      - text: Network, to see requests, responses and timing
        cues: network request/response/status/calls/api/slow, network tab/panel, api calls
        lesson: devtools-network
      - text: Console, to see JavaScript errors
        cues: console error/javascript/red/messages, console logs/tab/check
      - text: Elements, to inspect the page and its styles
        cues: elements/inspect/inspector html/css/style/layout/page, inspect element, html/css
        lesson: devtools-elements
      - text: Storage or device mode, for cookies and screen sizes
        cues: cookies/storage/responsive/emulate/throttle, mobile/screen/device view/size/mode, application tab, simulate/pretend phone/slow/mobile
        lesson: cookies-and-cache
    follow_up: A button does nothing when you click it. Which panel do you open first?
    strong_answer: I use the Network panel most, to see each request with its status and response, and to slow the connection down. The Console shows JavaScript errors, which often explain a button that does nothing. In Elements I inspect the HTML and styles when a layout is off. I also clear cookies and storage to act as a new visitor, and use device mode for a first look at small screens.

  - id: web.cookies-cache
    lesson: cookies-and-cache
    prompt: What are cookies and the cache, and why do they matter to a tester?
    points:
      - text: Cookies hold small data about a visitor, such as the session
        cues: cookie session/login/preferences/remember/user/identify, cookie basket/cart/settings/track/who
      - text: The cache keeps copies of files so that pages load faster
        cues: cache faster/speed/quicker/copies/files/images/download, cache saves/stores/keeps/saved
      - text: Stale data can hide or fake a bug, so you clear it or use a private window
        cues: clear/incognito/private/stale, old/outdated version/data/file/script, old copy/one/page/stuff, hard refresh
    follow_up: The bug disappears when you clear the cache. Is it still a bug?
    strong_answer: Cookies are small pieces of data that identify a visitor, for example to keep a session signed in. The cache keeps copies of files like scripts and images so that pages load faster. They matter because I might be looking at an old version and report a bug that is already fixed. So I compare with a private window. I also test with old data left in place, since returning customers have it.

  - id: web.cross-browser
    lesson: screens-and-accessibility
    prompt: How do you decide which browsers and screen sizes to test?
    points:
      - text: Use analytics and the list of supported browsers
        cues: analytics/statistics/stats/supported/requirement, user use/using/most, market share, popular/visitors/traffic
      - text: Cover different engines and both phone and desktop widths
        cues: engine/safari/firefox/webkit, mobile/phone desktop/tablet, breakpoint, chrome edge/opera, small large/big screen
      - text: Test fully on the main ones and run key flows on the rest
        cues: important flow/path/journey/feature, smoke/prioritize/prioritise, full/fully/deep/deeply main/top/popular, quick check/look rest/others, focus top/popular/those
    follow_up: What can device mode in DevTools not tell you?
    strong_answer: I start from our analytics and the list that we promise to support. From those I pick at least one browser for each engine, so Chrome, Safari and Firefox, and a small phone, a tablet and a desktop width. I test fully on the top one or two, and on the rest I run the key flows and look at the layout. I use a real phone for at least one pass.

  - id: web.accessibility
    lesson: screens-and-accessibility
    prompt: How would you check that a page is accessible?
    points:
      - text: Use it with the keyboard alone and watch the focus
        cues: keyboard/tab/focus, not mouse
      - text: Listen with a screen reader for labels and alt text
        cues: screen reader, voiceover/nvda/talkback/alt/labels, read aloud/loud, blind
      - text: Check color contrast and zoom
        cues: contrast/zoom, color/colour blind/only/alone, larger/bigger text/font, stands out, text readable/background/legible, colors/colours
    follow_up: An automatic checker gives the page full marks. Are you done?
    strong_answer: I put the mouse away and go through the page with the keyboard, checking that I can reach everything and always see the focus. Then I turn on a screen reader and listen for whether fields have labels, images have useful descriptions and errors are announced. I check the contrast, and zoom to two hundred percent. An automatic tool is a good start, but it finds only part of the problems.

  - id: web.form
    lesson: equivalence-classes
    prompt: How would you test a registration form?
    points:
      - text: Submit valid data and confirm that the account really exists
        cues: valid/correct/proper/normal data/details/input/information, happy path, account created/exists, fill everything/all correctly/properly/right, valid register/signup
      - text: Check each field’s rules, such as required, format and length
        cues: required/mandatory/empty/blank/length/format/boundary/boundaries, too long/short, special characters, without at sign
        lesson: boundary-values
      - text: Try a duplicate email or a double submit
        cues: duplicate/twice/double, already exists/registered/used/taken, same/existing email, register/signup again same
        lesson: exploratory-testing
      - text: Check that messages are clear and the server validates too
        cues: message/messages, server/api/backend validates/validation/check, error clear/helpful/shows/appear
        lesson: api-requests
    follow_up: Which real names tend to break forms?
    strong_answer: I register with valid details first, and confirm that the account exists by signing in. Then I take each field in turn, leaving it empty, breaking its format and trying the length limits, as well as real names with accents and apostrophes. I try an email that is already registered, and pressing the button twice. Each message should say what to fix and keep what I typed. Finally I check that the server validates too.

  - id: web.slow-page
    lesson: devtools-network
    prompt: A customer says that a page is slow. How do you investigate?
    points:
      - text: Find out which page, when, and on what device and connection
        cues: ask/find which/what/when device/browser/connection/page/details, their device/browser/connection/internet, ask user/them, everyone/everybody or just
        lesson: reproducing-bugs
      - text: Measure it in the Network panel and find what takes the time
        cues: network tab/panel, devtools/waterfall, request long/longest/slow/slowest, lighthouse/throttle, what taking/takes long/longest
      - text: Report numbers compared with a target or an earlier result
        cues: seconds/milliseconds/numbers/baseline/measure/timings, how long takes/took, compare/compared before/normal/other
        lesson: metrics-and-alerts
    follow_up: It is fast for you every time. What next?
    strong_answer: I ask which page, when it happened, and on what device and connection. Then I load it with the Network panel open, with the cache off and the speed throttled, and look for what takes the time. It may be one slow request or a huge image. I repeat it a few times and report numbers, such as the search request takes six seconds and took one in the last release.

  - id: web.client-validation
    lesson: devtools-elements
    prompt: The page stops you from entering a quantity above ten. Is that enough?
    points:
      - text: No, since checks in the browser can be bypassed
        cues: bypass/bypassed/circumvent, get/go/work around, edit/change/remove html/attribute/limit, only frontend/browser/client/ui, just frontend/browser/client, skip/hack/tamper
      - text: Send the larger value straight to the server
        cues: api/postman/curl, send request/directly/straight
        lesson: api-requests
      - text: The server must refuse it and store nothing
        cues: server/backend reject/refuse/validate/validation/check/block/enforce, 400/422, backend/server too/well/also, backend/server should/must/needs
    follow_up: The server accepts 11. How would you rate the severity?
    strong_answer: No, because a check in the browser is only a convenience, and anyone can bypass it. I can remove the limit from the field in DevTools, or send the request straight to the API with a quantity of eleven. The server has to refuse it with a clear error, and I confirm that the basket did not change. I would also try adding six twice, which gets past many such limits.
