id: soap-basics
title: Envelopes and contracts
order: 1
lessons:
  - soap-envelope
  - soap-wsdl
  - soap-namespaces
  - soap-faults
