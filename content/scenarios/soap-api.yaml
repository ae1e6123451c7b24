id: soap-api
title: The partner who follows the contract
order: 15
difficulty: hard
topic: SOAP
protocol: soap
mission:
  time: "04:20"
  sender: test-lead
  message: A hotel chain will order from us through SOAP. Their program was generated from our WSDL, and it forgives nothing. Our own contract is the oracle tonight. Where do we break it?
requirements:
  - id: soap-api.fault-status
    title: Faults and HTTP
    text: In SOAP 1.1, every fault in an operation is sent with HTTP **500**. A fault is never sent with 200.
  - id: soap-api.fault-code
    title: Whose fault
    text: A mistake in the request, such as an unknown ID, has the fault code `Client` (`Sender` in 1.2). `Server` is only for the shop's own failures.
  - id: soap-api.versions
    title: Versions
    text: Every response, including a fault, uses the SOAP version of its request.
  - id: soap-api.request-schema
    title: Checking requests
    text: A request that breaks the XSD gets a fault and saves nothing. `Quantity` is 1 to 10, and `Reference` is two capital letters, a hyphen and four digits.
    boundaries:
      - { value: AB-1234, expected: Accepted }
      - { value: AB-123, expected: Fault }
  - id: soap-api.headers
    title: Mandatory headers
    text: A header that the shop does not know, marked `mustUnderstand="1"`, gets a `MustUnderstand` fault.
  - id: soap-api.namespace
    title: The namespace
    text: The result of every operation is in the namespace `urn:moonbasket:shop`.
  - id: soap-api.units
    title: Counting units
    text: An order's `UnitCount` is the sum of the `Quantity` of all its lines.
  - id: soap-api.response-schema
    title: Valid responses
    text: Every value in a response has the type that the XSD gives it.
defects:
  - id: soap-stock-fault-is-200
    requirement: soap-api.fault-status
    kind: error-handling
    hints:
      - Cause different faults, and look outside the envelope each time.
      - Order something that is sold out.
    severity: high
    severity_reason: A partner that checks the HTTP status records a refused order as placed.
    report:
      title: The fault for too little stock is sent with HTTP 200
      steps:
        - Send PlaceOrder in SOAP 1.1 for one Mushroom bedside lamp (108), which is sold out.
        - Read the HTTP status.
      expected: The fault comes with HTTP 500.
      actual: The fault comes with HTTP 200.
    signature:
      subject: fault
      condition: stock
      wrong: 200
      correct: 500
  - id: soap-not-found-blames-server
    requirement: soap-api.fault-code
    kind: error-handling
    hints:
      - A fault says who has to fix the problem. Is it right?
      - Ask for a product that does not exist and read the fault code.
    severity: medium
    severity_reason: The partner retries a wrong ID and reports an outage, instead of correcting it.
    report:
      title: An unknown product ID gets a Server fault instead of a Client fault
      steps:
        - Send GetProduct in SOAP 1.1 with Id 999.
        - Read faultcode.
      expected: faultcode is soap:Client.
      actual: faultcode is soap:Server.
    after_incomplete_fix: An unknown product gets a Client fault, but GetOrder for an unknown order still gets a Server fault.
    signature:
      subject: fault, faultcode
      condition: unknown, not exist, nonexistent, missing, not found, 999
      wrong: server, receiver
      correct: client, sender
  - id: soap-fault-in-wrong-version
    requirement: soap-api.versions
    kind: contract
    hints:
      - Try both success and failure in both versions.
      - Make a SOAP 1.2 request fail, and read the envelope's namespace.
    severity: high
    severity_reason: A SOAP 1.2 client can't read any fault, so it never learns why it was refused.
    report:
      title: A SOAP 1.2 request gets its fault in a SOAP 1.1 envelope
      steps:
        - Send GetOrder in SOAP 1.2 with Id 5001, which is another customer's.
        - Read the response's Content-Type and envelope.
      expected: The fault is application/soap+xml, with Code and Reason.
      actual: The fault is text/xml in the 1.1 namespace, with faultcode and faultstring.
    signature:
      subject: fault
      condition: 1.2
      wrong: 1.1, text xml, faultstring, wrong version
      correct: plus xml, reason, 1.2 envelope, 1.2 fault
  - id: soap-reference-pattern-unchecked
    requirement: soap-api.request-schema
    kind: validation
    hints:
      - Each restriction in the XSD is a test. Break them one at a time.
      - The optional elements of PlaceOrder have rules too.
    severity: medium
    severity_reason: The order is right, but the partner can't match it to their records.
    report:
      title: PlaceOrder accepts a Reference that breaks the XSD's pattern
      steps:
        - Write PlaceOrder for one Camp lantern (104), with the Reference hello.
        - Send it.
      expected: The response is a schema_violation fault, and no order is placed.
      actual: Order 6001 is placed, with the Reference hello.
    signature:
      subject: reference
      condition: pattern, format, invalid, wrong, xsd, schema, hello
      wrong: accepted, is placed, not check, not validate
      correct: schema_violation, fault, refused
  - id: soap-must-understand-ignored
    requirement: soap-api.headers
    kind: contract
    hints:
      - The Body is not the only part of an envelope.
      - Invent a header and tell the shop that it must understand it.
    severity: high
    severity_reason: A partner's mandatory instruction, such as "test order only", is ignored without warning.
    report:
      title: An unknown header with mustUnderstand is ignored
      steps:
        - Write GetProduct with Id 104.
        - Add a header named TestOnly in your own namespace, with soap:mustUnderstand set to 1, and send it.
      expected: The response is a MustUnderstand fault.
      actual: The product is returned as if the header were not there.
    signature:
      subject: mustunderstand, must understand
      wrong: ignore, accepted, 200, is returned
      correct: fault, refused
      unless: mustunderstand 0
  - id: soap-search-namespace-wrong
    requirement: soap-api.namespace
    kind: contract
    hints:
      - The same prefix can stand for different namespaces.
      - Compare xmlns:m in the responses of different operations.
    severity: high
    severity_reason: The response looks right to a person, but a generated client finds no products in it.
    report:
      title: SearchProductsResponse is in the wrong namespace
      steps:
        - Send SearchProducts with the Text lantern.
        - Read xmlns:m on the response element.
      expected: The namespace is urn:moonbasket:shop.
      actual: The namespace is urn:moonbasket:store.
    signature:
      subject: namespace, xmlns
      wrong: store, wrong
      correct: moonbasket shop
  - id: soap-unit-count-counts-lines
    requirement: soap-api.units
    kind: calculation
    hints:
      - A quantity of 1 hides many counting mistakes.
      - Order several of one product and add up the lines yourself.
    severity: medium
    severity_reason: The partner expects too few items in the parcel, although the price is right.
    report:
      title: UnitCount counts an order's lines instead of its units
      steps:
        - Send PlaceOrder for 2 Camp lanterns (104).
        - Read UnitCount.
      expected: UnitCount is 2.
      actual: UnitCount is 1.
    signature:
      subject: unitcount, unit count
      wrong: lines, is 1, different, distinct, wrong
      correct: is 2, count units, number of units, sum
  - id: soap-date-breaks-schema
    requirement: soap-api.response-schema
    kind: contract
    hints:
      - The XSD applies to responses as much as to requests.
      - Compare the order that PlaceOrder returns with the same order from GetOrder.
    severity: high
    severity_reason: A strict client rejects the whole response, so the partner can't look up any order.
    report:
      title: GetOrder returns CreatedAt in a format that is not xs:dateTime
      steps:
        - Send GetOrder with Id 5908.
        - Read CreatedAt.
      expected: CreatedAt is 2026-09-16T01:30:00Z.
      actual: CreatedAt is 09/16/2026 01:30.
    signature:
      subject: createdat, date
      wrong: 09 16, not datetime, not xs, not iso, slash, wrong, invalid
      correct: iso, 2026 09, datetime
