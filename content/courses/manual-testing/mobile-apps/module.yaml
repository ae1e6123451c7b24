id: mobile-apps
title: Mobile apps
order: 8
lessons:
  - mobile-first-checks
  - mobile-interruptions
  - mobile-builds
