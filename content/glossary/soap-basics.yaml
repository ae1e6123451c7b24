- id: xml
  term: XML
  definition: A text format that marks data with named, nested tags.
  lesson: soap-envelope
  clue: A text format made of nested tags
- id: soap
  term: SOAP
  definition: A protocol in which programs exchange XML messages inside a standard envelope.
  lesson: soap-envelope
  clue: A protocol that sends XML in envelopes
- id: envelope
  term: envelope
  definition: The outermost element of a SOAP message. It holds an optional Header and a required Body.
  lesson: soap-envelope
  clue: The outermost element of a SOAP message
- id: well-formed
  term: well-formed
  definition: Following XML's own writing rules, so that a program can read it at all.
  lesson: soap-envelope
- id: escaping
  term: escaping
  definition: Writing a special character in a safe form, such as &amp; for an ampersand in XML.
  lesson: soap-envelope
  clue: Writing a special character in a safe form
- id: wsdl
  term: WSDL
  definition: An XML document that describes a service's operations, messages and addresses.
  lesson: soap-wsdl
  clue: The XML file that describes a SOAP service
- id: operation
  term: operation
  definition: One action that a service offers, with a defined request and, usually, a response.
  lesson: soap-wsdl
  clue: One action that a service offers
- id: binding
  term: binding
  definition: The part of a WSDL that says how operations travel, such as by SOAP 1.1 over HTTP.
  lesson: soap-wsdl
  clue: The WSDL part that says how messages travel
- id: soapaction
  term: SOAPAction
  definition: The HTTP header that states the intent of a SOAP 1.1 request. Its value comes from the WSDL.
  lesson: soap-wsdl
- id: namespace
  term: namespace
  definition: A unique label, written as a URI, that says which vocabulary an XML name belongs to.
  lesson: soap-namespaces
  clue: It says which vocabulary an XML name is from
- id: prefix
  term: prefix
  definition: A short stand-in for a namespace, written before a colon, such as soap in soap:Body.
  lesson: soap-namespaces
  clue: The short part before the colon in an XML name
- id: default-namespace
  term: default namespace
  definition: The namespace, declared with xmlns alone, of an element and its descendants that have no prefix.
  lesson: soap-namespaces
- id: fault
  term: fault
  definition: SOAP's standard error message, sent in the Body in place of a result.
  lesson: soap-faults
  clue: SOAP's standard error message
- id: fault-code
  term: fault code
  definition: The part of a SOAP fault that gives the kind of problem, such as Client or Server.
  lesson: soap-faults
