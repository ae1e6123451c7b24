id: web-and-devtools
title: Websites and DevTools
order: 4
lessons:
  - client-and-server
  - devtools-elements
  - devtools-console
  - devtools-network
  - cookies-and-cache
  - screens-and-accessibility
