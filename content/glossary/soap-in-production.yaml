- id: xsd
  term: XSD
  definition: "An XML Schema document: the rules for which elements, types and values a message may have."
  lesson: soap-xsd
  clue: The file of rules that XML is validated against
- id: facet
  term: facet
  definition: One restriction on a value in an XSD, such as a minimum, a pattern or a list of choices.
  lesson: soap-xsd
  clue: One restriction on a value in an XSD
- id: nillable
  term: nillable
  definition: Allowed by an XSD to be present with no value, marked with xsi:nil="true".
  lesson: soap-xsd
  clue: Allowed to be present but marked as having no value
- id: header-block
  term: header block
  definition: One element directly inside a SOAP Header, carrying extra information such as credentials.
  lesson: soap-security
- id: ws-security
  term: WS-Security
  definition: A standard for putting credentials, signatures and encrypted parts in a SOAP message.
  lesson: soap-security
- id: mustunderstand
  term: mustUnderstand
  definition: An attribute that tells the receiver to process a header block or refuse the whole message.
  lesson: soap-security
- id: doctype
  term: DOCTYPE
  definition: A declaration that can define shortcuts and refer to outside files in XML. SOAP messages must not have one.
  lesson: soap-security
  clue: A declaration in XML that SOAP forbids
- id: media-type
  term: media type
  definition: The label in a Content-Type header that names a body's format, such as text/xml.
  lesson: soap-versions
- id: interoperability
  term: interoperability
  definition: The ability of systems built by different teams and tools to work together.
  lesson: soap-versions
- id: xpath
  term: XPath
  definition: A language for selecting parts of an XML document and calculating with them.
  lesson: soap-xpath
  clue: A language for pointing at parts of XML
- id: predicate
  term: predicate
  definition: A condition in square brackets that narrows what an XPath step selects.
  lesson: soap-xpath
  clue: An XPath condition in square brackets
- id: xml-node
  term: XML node
  definition: One piece of an XML document, such as an element, an attribute or a text.
  lesson: soap-xpath
