id: command-line
title: Command line
order: 9
lessons:
  - terminal-basics
  - grep-and-pipes
  - curl-requests
