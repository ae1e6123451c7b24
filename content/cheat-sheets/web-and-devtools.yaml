id: web-and-devtools
title: Websites and DevTools
description: Panels, shortcuts and quick checks
order: 3
icon: construct
color: emerald
sections:
  - title: Which panel
    body: |
      | Question | Panel |
      | --- | --- |
      | Why does it look like that? | Elements |
      | Did a script fail? | Console |
      | What was sent and received? | Network |
      | What is stored here? | Application |
      | How is it on a small screen? | Device mode |
  - title: Chrome shortcuts
    body: |
      | To | Windows | Mac |
      | --- | --- | --- |
      | Open DevTools | F12 | Cmd Opt I |
      | Pick an element | Ctrl Shift C | Cmd Shift C |
      | Device mode, with DevTools open | Ctrl Shift M | Cmd Shift M |
      | Hard reload | Ctrl Shift R | Cmd Shift R |
  - title: In the Network panel
    body: |
      Open it **before** you act. Turn on **Keep log**, called Preserve log in older versions, to keep requests across pages.

      | You see | Look next at |
      | --- | --- |
      | No request | The Console |
      | 4xx | What the page sent |
      | 5xx | The server's logs |
      | 200 with wrong data | The backend |
      | 200 with right data | The frontend |
    snippets:
      - label: Filter for one status
        language: text
        code: status-code:500
      - label: Filter for one method
        language: text
        code: method:POST
  - title: In the Console
    snippets:
      - label: List images with no alt text
        language: js
        code: |
          document.querySelectorAll(
            "img:not([alt])"
          )
      - label: Does the page scroll sideways?
        language: js
        code: |
          document.documentElement.scrollWidth >
            document.documentElement.clientWidth
  - title: Five-minute accessibility check
    body: |
      - Reach and use everything with Tab, Enter and Space.
      - The focus is always visible.
      - Every field has a label.
      - Ordinary text has a contrast of 4.5 to 1 or more.
      - Nothing is lost at 200% zoom or 320 pixels wide.
