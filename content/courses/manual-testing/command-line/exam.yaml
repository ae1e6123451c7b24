- id: terminal-basics.exam-relative
  lesson: terminal-basics
  prompt: You are in `/srv/shop/logs`. Which file does `cat ../version.txt` print?
  options:
    - id: srv-shop
      text: "`/srv/shop/version.txt`"
      correct: true
      explanation: Two dots go up from `logs` to `shop`.
    - id: srv-shop-logs
      text: "`/srv/shop/logs/version.txt`"
      explanation: That would be plain `version.txt`.
    - id: srv-version
      text: "`/srv/version.txt`"
      explanation: That is two levels up.
    - id: version-txt
      text: "`/version.txt`"
      explanation: The path is relative, and goes up only once.
- id: grep-and-pipes.exam-overwrite
  lesson: grep-and-pipes
  prompt: "`found.txt` holds yesterday's notes. What does `grep ERROR app.log > found.txt` do to it?"
  options:
    - id: replaces-notes
      text: Replaces the notes with the error lines
      correct: true
      explanation: "`>` empties the file before writing."
    - id: adds-error
      text: Adds the error lines below the notes
      explanation: Adding is written `>>`.
    - id: searches-notes
      text: Searches the notes for errors as well
      explanation: The file after `>` receives output.
    - id: moves-errors
      text: Moves the errors there, out of the log
      explanation: grep never removes lines from the file that it reads.
- id: grep-and-pipes.exam-start
  lesson: grep-and-pipes
  prompt: Each line of a log starts with a time, such as `04:15:09`. Which pattern finds only lines from the hour 04?
  options:
    - id: "04"
      text: "`^04:`"
      correct: true
      explanation: "`^` ties the match to the start of the line."
    - id: 04-2
      text: "`04:`"
      explanation: It also matches `02:04:30`.
    - id: 04-3
      text: "`:04:`"
      explanation: That finds minute 04 of every hour.
    - id: 04-4
      text: "`04`"
      explanation: It matches those digits anywhere, even in an order number.
- id: curl-requests.exam-content-type
  lesson: curl-requests
  prompt: You send valid JSON with `curl -d` and a valid token, and get 415 Unsupported Media Type. What is the likely repair?
  options:
    - id: add-content
      text: Add a `Content-Type` header for JSON
      correct: true
      explanation: By default, `-d` labels the body as a web form.
    - id: add-x
      text: Add `-X POST` to choose the method
      explanation: "`-d` already makes it a POST."
    - id: add-v
      text: Add `-v` so that the server accepts it
      explanation: Verbose output changes nothing in the request.
    - id: add-f
      text: Add `-f` to force the request through
      explanation: "`-f` means “fail”, and changes how curl treats an error response."
- id: curl-requests.exam-reached
  lesson: curl-requests
  prompt: Which result proves that your curl request reached an HTTP server?
  options:
    - id: response-status
      text: A response with status 404
      correct: true
      explanation: Only a server can send a status code.
    - id: exit-code
      text: Exit code 6 from curl
      explanation: The host name was not found, so nothing was sent.
    - id: exit-code-7
      text: Exit code 7 from curl
      explanation: No connection was made.
    - id: no-output
      text: No output at all with `-s`
      explanation: "`-s` also hides connection errors."
