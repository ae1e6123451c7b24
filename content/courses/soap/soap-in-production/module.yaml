id: soap-in-production
title: Rules, security and checks
order: 2
lessons:
  - soap-xsd
  - soap-security
  - soap-versions
  - soap-xpath
