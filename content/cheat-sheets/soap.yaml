id: soap
title: SOAP
description: Envelopes, WSDL, faults and XPath
order: 16
icon: mail
color: violet
sections:
  - title: The envelope
    body: "`Header` is optional and comes before `Body`. A prefix such as `soap` is only a nickname. The namespace behind it must match exactly."
    snippets:
      - label: A SOAP 1.1 request
        language: xml
        code: |
          <soap:Envelope
            xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
            <soap:Body>
              <GetProduct
                xmlns="urn:moonbasket:shop">
                <Id>104</Id>
              </GetProduct>
            </soap:Body>
          </soap:Envelope>
  - title: 1.1 against 1.2
    body: |
      | Part | 1.1 | 1.2 |
      | --- | --- | --- |
      | Action | `SOAPAction` header | In the content type |
      | Caller's fault | Client, 500 | Sender, 400 |
      | Server's fault | Server, 500 | Receiver, 500 |
      | Fault text | `faultstring` | `Reason` |

      The content type is `text/xml` in 1.1, and `application/soap+xml` in 1.2.
    snippets:
      - label: The 1.2 envelope namespace
        language: text
        code: http://www.w3.org/2003/05/soap-envelope
  - title: Read the contract
    body: |
      | Look at | For |
      | --- | --- |
      | `service` | The address |
      | `portType` | The operations |
      | `binding` | The version and actions |
      | `types` | The XSD rules |
      | `minOccurs="0"` | May be left out |
      | `nillable` | May be sent as nil |
      | `sequence` | Order matters |

      Test each element missing, empty, repeated and out of order. In text, write `&` as `&amp;` and `<` as `&lt;`.
  - title: XPath checks
    body: "`//Name` finds nothing when the element has a namespace. Declare a prefix, or match the local name."
    snippets:
      - label: There is no fault
        language: text
        code: count(//*[local-name()='Fault']) = 0
      - label: The first name's text
        language: text
        code: string(//*[local-name()='Name'])
