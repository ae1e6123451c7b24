id: soap-namespaces
title: Expected Id, but found Id
topic: Namespaces
minutes: 11
brief:
  time: 00:20
  sender: developer
  message: The hotel tidied its XML and now every request fails. Our error says that Id is not expected, and that it expected Id. I wrote that service and I don't understand it either.
steps:
  - id: soap-namespaces.names
    kind: text
    title: A name has two halves
    body: |
      The shop has an `Id`, and so does the hotel. To keep them apart, an XML name belongs to a [namespace](term:namespace). It works like a family name.

      | Namespace | Local name |
      | --- | --- |
      | `urn:moonbasket:shop` | `Id` |
      | `urn:owlhotel:rooms` | `Id` |

      These are two different elements. Both halves have to match.

      Some namespaces look like web addresses, but they are only labels, and nothing is downloaded. They are compared character by character. An added `/`, or `https` for `http`, makes another namespace.
  - id: soap-namespaces.prefix
    kind: text
    title: A prefix is a nickname
    body: |
      `xmlns:x="…"` declares `x` as a [prefix](term:prefix) for a namespace. It applies to that element and everything inside it. The writer chooses the letters.

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Body>
        <x:GetProduct
          xmlns:x="urn:moonbasket:shop">
         <x:Id>109</x:Id>
        </x:GetProduct>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <m:Name>Chamomile tea</m:Name>
      ```

      You wrote `x`, and the shop answered with `m`. Both stand for the same namespace, so both are right. A program or test that insists on particular letters has a defect.
  - id: soap-namespaces.default
    kind: text
    title: No prefix at all
    body: |
      `xmlns="…"`, with no prefix, sets the [default namespace](term:default-namespace). It covers that element and the elements inside it that have no prefix.

      ```xml
      <Order xmlns="urn:moonbasket:shop">
        <Status>paid</Status>
      </Order>
      ```

      Both elements are in the shop's namespace. To find the namespace of any element:

      | The element has | Look outward for |
      | --- | --- |
      | The prefix `p` | The nearest `xmlns:p` |
      | No prefix | The nearest plain `xmlns` |
      | No prefix, and no default | Nothing: it has no namespace |

      Start with the element's own tag. An attribute without a prefix never has a namespace.
  - id: soap-namespaces.wrong
    kind: text
    title: Right letters, wrong family
    body: |
      This request says `store` where the contract says `shop`:

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Body>
        <GetProduct
          xmlns="urn:moonbasket:store">
         <Id>109</Id>
        </GetProduct>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <m:Code>schema_violation</m:Code>
      ```

      The XML is readable, but it does not fit the contract. In the WSDL's `types`, the schema's `targetNamespace` gives the right label. Its `elementFormDefault="qualified"` means that child elements must be in that namespace too.

      Not every program complains. Some skip elements that they do not recognize, so a wrong namespace can look like an empty result.
  - id: soap-namespaces.same
    kind: task
    task:
      type: multi
      prompt: Which two are the element `Id` in the namespace `urn:moonbasket:shop`?
      options:
        - id: q-id
          text: "`<q:Id xmlns:q=\"urn:moonbasket:shop\"/>`"
          correct: true
          explanation: Any prefix will do, if it stands for that namespace.
        - id: id-xmlns
          text: "`<Id xmlns=\"urn:moonbasket:shop\"/>`"
          correct: true
          explanation: The default namespace covers it.
        - id: m-id
          text: "`<m:Id xmlns:m=\"urn:moonbasket:shop/\"/>`"
          explanation: The added slash makes another namespace.
        - id: m-id-xmlns
          text: "`<m:ID xmlns:m=\"urn:moonbasket:shop\"/>`"
          explanation: The namespace is right, but ID is another local name.
      hints:
        - Ignore the letters of the prefix.
        - Compare the namespace to its last character.
        - Then compare the local name.
      explanation: The namespace and the local name identify an element. The prefix does not.
  - id: soap-namespaces.resolve
    kind: task
    task:
      type: match
      prompt: Match each element with its namespace.
      evidence: |
        ```xml
        <a:Stay xmlns:a="urn:hotel">
          <Note>Late arrival</Note>
          <Gift xmlns="urn:shop">
            <Name>Wool blanket</Name>
            <a:Room>12</a:Room>
          </Gift>
        </a:Stay>
        ```
      pairs:
        - id: note
          left: "`Note`"
          right: No namespace
          explanation: It has no prefix, and no default surrounds it.
        - id: name
          left: "`Name`"
          right: "`urn:shop`"
          explanation: It takes the default from Gift.
        - id: room
          left: "`Room`"
          right: "`urn:hotel`"
          explanation: Its prefix decides, whatever the default is.
      hints:
        - Start with the one that has a prefix.
        - A default reaches only inward.
        - A parent's prefix is not passed to its children.
      explanation: Children inherit a default namespace. They never inherit a prefix.
  - id: soap-namespaces.run-undeclared
    kind: task
    task:
      type: typed
      prompt: "This request uses a prefix that it never declares. Run it: what is the text of `m:Code`?"
      evidence: |
        ```xml setup
        <soap:Envelope xmlns:soap=
         "http://schemas.xmlsoap.org/soap/envelope/">
         <soap:Body>
          <m:GetProduct>
           <m:Id>104</m:Id>
          </m:GetProduct>
         </soap:Body>
        </soap:Envelope>
        ```
      accepted:
        - invalid_xml
        - invalid xml
      mistakes:
        - answers:
            - schema_violation
          explanation: The request does not get as far as the contract check.
        - answers:
            - soap:Client
            - Client
          explanation: That is the faultcode. Look inside detail.
      hints:
        - Send it exactly as it is.
        - The answer is a refusal.
        - Look inside its detail element.
      explanation: An undeclared prefix stands for nothing, so the shop cannot even read the names.
  - id: soap-namespaces.new-prefix
    kind: task
    task:
      type: single
      prompt: "After a release, responses say `ns2:Stock` instead of `m:Stock`, for the same namespace. A test that searches for the text `<m:Stock>` fails: what needs fixing?"
      options:
        - id: test-which
          text: The test, which depends on a prefix
          correct: true
          explanation: The response means exactly what it did before.
        - id: service-which
          text: The service, which renamed an element
          explanation: The namespace and local name are unchanged.
        - id: wsdl-which
          text: The WSDL, which must list the new prefix
          explanation: A contract does not fix a message's prefixes.
        - id: request-which
          text: The request, which must use ns2 as well
          explanation: Each message chooses its own.
      hints:
        - What are the two halves of a name?
        - Did either half change?
        - Decide who relies on something else.
      explanation: Tests should read XML with a tool that understands namespaces.
  - id: soap-namespaces.cause
    kind: task
    task:
      type: single
      prompt: This is the hotel's tidied request, inside an envelope with no default namespace. Which change fixes it?
      evidence: |
        ```xml
        <m:GetProduct
          xmlns:m="urn:moonbasket:shop">
         <Id>104</Id>
        </m:GetProduct>
        ```
      options:
        - id: write-child
          text: Write the child as `m:Id`
          correct: true
          explanation: That puts it in the shop's namespace.
        - id: change-prefix
          text: Change the prefix `m` to `shop`
          explanation: The child would still have no namespace.
        - id: write-parent
          text: Write the parent as plain `GetProduct`
          explanation: Then neither element would have a namespace.
        - id: write-child-as
          text: Write the child as `soap:Id`
          explanation: That is the envelope's namespace.
      hints:
        - Work out the namespace of each element.
        - Is there a default here?
        - Moonbasket wants both in the same one.
      explanation: The shop found an Id with no namespace, and expected its own. The error printed only the local names.
resolution:
  time: 00:51
  title: Two different Ids
  body: The tidying had removed a prefix that looked unnecessary. The hotel puts it back, and Tomas makes a ticket for a clearer error. You can now find any element's full name, and tell a harmless prefix change from a defect.
cards:
  - id: soap-namespaces.card-identity
    front: Which two things identify an XML element?
    back: Its namespace and its local name.
  - id: soap-namespaces.card-prefix
    front: Do the letters of a prefix matter?
    back: No. Only the namespace that it stands for.
  - id: soap-namespaces.card-default
    front: What does xmlns="…" apply to?
    back: That element and those inside it, where they have no prefix.
  - id: soap-namespaces.card-inherit
    front: Does a child inherit its parent's prefix?
    back: No. It can use the prefix, but has to write it. A default namespace applies by itself.
  - id: soap-namespaces.card-address
    front: Must a namespace that looks like a web address open in a browser?
    back: No. It is only a label.
questions:
  - id: soap-namespaces.question-https
    prompt: Someone changes a namespace from `http://…` to `https://…` for security. What is the effect?
    options:
      - id: elements-now
        text: The elements now have different full names
        correct: true
        explanation: The label no longer matches the contract.
      - id: elements-are
        text: The elements are now encrypted
        explanation: A label encrypts nothing.
      - id: service-downloads
        text: The service downloads them safely
        explanation: Nothing is downloaded.
      - id: none-as
        text: None, as the two are equivalent
        explanation: They are compared exactly.
  - id: soap-namespaces.question-envelope-prefix
    prompt: One client writes `soap:Envelope`, and another `env:Envelope`, with the same namespace. Which should be accepted?
    options:
      - id: both
        text: Both
        correct: true
        explanation: They name the same element.
      - id: only-soap
        text: Only `soap`
        explanation: That prefix is just a habit.
      - id: only-env
        text: Only `env`
        explanation: No prefix is reserved for it.
      - id: neither
        text: Neither
        explanation: Both are correct.
  - id: soap-namespaces.question-empty
    prompt: A client shows no products, though you can see them in the response. What do you compare with the contract?
    options:
      - id: namespace-product
        text: The namespace that the product elements are in
        correct: true
        explanation: The client may be skipping names that it does not know.
      - id: indentation-product
        text: The indentation of the product elements
        explanation: That does not change names.
      - id: letters-envelopes
        text: The letters of the envelope's prefix
        explanation: The contract does not fix them.
      - id: length-response
        text: The length of the response
        explanation: Contracts do not give one.
  - id: soap-namespaces.question-nearest
    prompt: An outer element declares `xmlns="urn:a"`, and its child declares `xmlns="urn:b"`. Where is an unprefixed element inside that child?
    options:
      - id: in-urn
        text: In `urn:b`
        correct: true
        explanation: The nearest declaration applies.
      - id: in-urn-2
        text: In `urn:a`
        explanation: The child replaced that default.
      - id: in-both
        text: In both
        explanation: An element has at most one namespace.
      - id: in-neither
        text: In neither
        explanation: A default is in effect.
  - id: soap-namespaces.question-pasted
    prompt: You paste `<m:Id>7</m:Id>` into a new file, and a tool rejects it. What was left behind?
    options:
      - id: declaration-m
        text: The declaration of `m`
        correct: true
        explanation: It was on a surrounding element.
      - id: closing-tag
        text: The closing tag of `Id`
        explanation: It is there.
      - id: quotes-around
        text: The quotes around 7
        explanation: Text needs none.
      - id: soapaction-header
        text: The SOAPAction header
        explanation: That is not part of XML.
