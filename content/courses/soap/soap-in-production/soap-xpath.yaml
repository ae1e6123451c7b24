id: soap-xpath
title: The check that could not fail
topic: XPath checks
minutes: 12
scenario: soap-api
brief:
  time: 05:05
  sender: test-lead
  message: Our check says that no order has a line with a quantity above ten. It has passed every night for a year. Yesterday Rosa packed a line of twelve. When did anyone last see that check fail?
steps:
  - id: soap-xpath.paths
    kind: text
    title: An address inside XML
    body: |
      A response holds IDs and times that change, so comparing all of it is fragile. [XPath](term:xpath) selects just the pieces, or [nodes](term:xml-node), that you care about.

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Body>
        <GetOrder xmlns="urn:moonbasket:shop">
         <Id>5908</Id>
        </GetOrder>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <m:Order id="5908">
       <m:Line>
        <m:TotalCents>2800</m:TotalCents>
       </m:Line>
       <m:TotalCents>3300</m:TotalCents>
      </m:Order>
      ```

      `//` searches at any depth, `/` steps to a direct child, and `@` names an attribute.

      | XPath | Selects |
      | --- | --- |
      | `//m:Order/@id` | 5908 |
      | `//m:Order/m:TotalCents` | 3300 |
      | `//m:TotalCents` | 2800 and 3300 |
  - id: soap-xpath.predicates
    kind: text
    title: Choose, count and add
    body: |
      A [predicate](term:predicate) in square brackets keeps only some nodes. Positions start at **1**.

      | XPath | Gives |
      | --- | --- |
      | `//m:Line[1]` | An order's first line |
      | `//m:Product[@id=104]` | That product |
      | `//m:Product[m:Stock=0]` | Sold-out products |
      | `count(//m:Line)` | The number of lines |
      | `sum(//m:Quantity)` | All quantities, added |

      An [assertion](term:assertion) compares such a result with what you expect. It can also compare two parts of one response:

      ```text
      sum(//m:Quantity) = //m:UnitCount
      ```

      Choose a product by its ID, and not its position, unless the order of the list is what you are testing.
  - id: soap-xpath.xmllint
    kind: image
    title: Try it in a tool
    body: |
      `xmllint --shell` opens a saved response, and `xpath` tries an expression. It uses XPath 1.0, like many testing tools.

      In that version, a name without a prefix means “in **no** namespace”, even if the document has a default one. So first give the tool a prefix for the shop's namespace, here with `setns`.

      Notice that the wrong path gives no error. It just finds nothing.
    image:
      file: soap-xpath/xmllint.webp
      alt: The xmllint shell on an order. Counting Line without a prefix gives 0. After setns declares the prefix m, the marked count of m:Line gives 1.
  - id: soap-xpath.fail
    kind: text
    title: See every check fail once
    body: |
      A misspelled path selects nothing, and “nothing” can look like good news.

      | Check | With a misspelled path |
      | --- | --- |
      | The status is `paid` | Fails, so you notice |
      | ==There are no negative prices== | Passes forever |

      So pair every “there are none” with proof that you are looking in the right place, such as “there is at least one price”.

      Then save a response, edit a wrong value into it, and run the check. If it stays green, it is not checking that value.
  - id: soap-xpath.run-sum
    kind: task
    task:
      type: typed
      prompt: Run this request, and work out `sum(//m:Line/m:TotalCents)` from the response. What is the result?
      evidence: |
        ```xml setup
        <soap:Envelope xmlns:soap=
         "http://schemas.xmlsoap.org/soap/envelope/">
         <soap:Body>
          <GetOrder xmlns="urn:moonbasket:shop">
           <Id>5773</Id>
          </GetOrder>
         </soap:Body>
        </soap:Envelope>
        ```
      accepted:
        - "8625"
        - 8625 cents
      mistakes:
        - answers:
            - "17250"
          explanation: That adds the order's own total too. The path selects only totals inside a line.
        - answers:
            - "4"
          explanation: That counts the lines.
      hints:
        - Find every Line.
        - Take the TotalCents inside each one.
        - Add those four numbers.
      explanation: 1375 + 1650 + 3600 + 2000 is 8625. With no discount and free delivery, it equals the order's total.
  - id: soap-xpath.evaluate
    kind: task
    task:
      type: match
      prompt: Match each expression with its result for this XML.
      evidence: |
        ```xml
        <m:Order id="6300">
         <m:Line>
          <m:Quantity>4</m:Quantity>
         </m:Line>
         <m:Line>
          <m:Quantity>3</m:Quantity>
         </m:Line>
        </m:Order>
        ```
      pairs:
        - id: count-m
          left: "`count(//m:Line)`"
          right: "2"
          explanation: There are two Line elements.
        - id: sum-m
          left: "`sum(//m:Quantity)`"
          right: "7"
          explanation: It adds 4 and 3.
        - id: m-line
          left: "`//m:Line[1]/m:Quantity`"
          right: "4"
          explanation: Position 1 is the first line.
        - id: count-m-order
          left: "`count(//m:Order/m:Quantity)`"
          right: "0"
          explanation: Quantity is not a direct child of Order.
      hints:
        - Counting and adding differ.
        - Positions do not start at zero.
        - A single slash goes down just one level.
      explanation: Follow each path one step at a time.
  - id: soap-xpath.write
    kind: task
    task:
      type: gap
      prompt: Complete the path to the stock of product 112. Each `m:Product` has an attribute `id` and a child `m:Stock`.
      text: //m:Product[{{attribute}}=112]/{{child}}
      is_code: true
      gaps:
        - id: attribute
          accepted:
            - "@id"
            - attribute::id
          explanation: The sign marks an attribute.
          mistakes:
            - answers:
                - id
                - m:id
              explanation: Without the sign, XPath looks for a child element.
        - id: child
          accepted:
            - m:Stock
            - m:Stock/text()
          explanation: The child needs its prefix too.
          mistakes:
            - answers:
                - Stock
              explanation: With no prefix, it looks in no namespace.
      hints:
        - The brackets choose the product.
        - An attribute needs a sign before its name.
        - Every element step needs its namespace.
      explanation: This path finds the product wherever it stands in the list.
  - id: soap-xpath.reveal
    kind: task
    task:
      type: multi
      prompt: You suspect that a line's `TotalCents` is the price of one item, whatever the quantity. Which two orders would reveal that?
      options:
        - id: one-line
          text: One line, with quantity 3
          correct: true
          explanation: Its total would be a third of the right one.
        - id: two-lines
          text: Two lines, with quantities 1 and 2
          correct: true
          explanation: The second line's total would be half of the right one.
        - id: one-line-with
          text: One line, with quantity 1
          explanation: Both ways give the price of one item.
        - id: three-lines
          text: Three lines, each with quantity 1
          explanation: Both ways agree on every line.
      hints:
        - Work out the right answer for each.
        - Then work out the suspected one.
        - Keep the orders where they differ.
      explanation: A good assertion still needs data on which right and wrong disagree.
  - id: soap-xpath.cause
    kind: task
    task:
      type: single
      prompt: This XPath 1.0 check passes on yesterday's order. Why?
      evidence: |
        ```text
        count(//Line[Quantity > 10]) = 0
        ```

        ```xml
        <Order xmlns="urn:moonbasket:shop">
         <Line>
          <Quantity>12</Quantity>
         </Line>
        </Order>
        ```
      options:
        - id: its-names
          text: Its names have no namespace, so it finds no lines
          correct: true
          explanation: The document's elements are in the shop's namespace.
        - id: compares-as
          text: It compares as text, so that 12 comes out smaller than 10
          explanation: The comparison is numeric, and is never reached.
        - id: looks-only
          text: It looks only at the outermost element
          explanation: The double slash searches at any depth.
        - id: skips-first
          text: It skips the first line of each order
          explanation: There is no position in this predicate.
      hints:
        - What would a count of all lines give?
        - Work out the full name of Line in the document.
        - Compare it with the name in the path.
      explanation: It needs m:Line and m:Quantity, and a second check that at least one line exists.
resolution:
  time: 05:44
  title: Red, at last
  body: The check had never seen a single line. You add the prefixes, and it fails on yesterday's order, so Tomas can fix the limit. “Good,” says Maren. You can now test a SOAP service from its contract to its last value.
cards:
  - id: soap-xpath.card-slash
    front: How do / and // differ in XPath?
    back: / steps to a direct child. // searches at any depth.
  - id: soap-xpath.card-attribute
    front: How does XPath name an attribute?
    back: With @, as in @id.
  - id: soap-xpath.card-first
    front: Which position is first in XPath?
    back: "1."
  - id: soap-xpath.card-namespace
    front: What does an element name without a prefix match in XPath 1.0?
    back: Only elements in no namespace.
  - id: soap-xpath.card-fail
    front: How do you know that a check can fail?
    back: Run it on a response with a wrong value.
questions:
  - id: soap-xpath.question-position
    prompt: A check on `//m:Product[2]` breaks whenever a product is added. What is a better way to choose?
    options:
      - id: by-products
        text: By the product's `id` attribute
        correct: true
        explanation: It stays the same when the list changes.
      - id: by-position
        text: By position 3 instead
        explanation: The next addition breaks that.
      - id: by-last
        text: By the last position
        explanation: That moves too.
      - id: by-its
        text: By its line number in the response's text
        explanation: Formatting changes that.
  - id: soap-xpath.question-prefix
    prompt: Your tool maps `m` to the shop's namespace. The response uses `ns1` for it. Does `//m:Name` find the names?
    options:
      - id: yes-namespaces
        text: Yes, the namespaces are equal
        correct: true
        explanation: The prefixes need not be.
      - id: yes-xpath
        text: Yes, XPath ignores namespaces
        explanation: It compares them.
      - id: no-prefixes
        text: No, the prefixes must be equal
        explanation: Each is only a stand-in.
      - id: no-prefix
        text: No, a prefix cannot hold a digit
        explanation: It can, after its first character.
  - id: soap-xpath.question-fault
    prompt: The check “no product has stock below zero” passes on a fault response. What should you add?
    options:
      - id: check-some
        text: A check that some products are present
        correct: true
        explanation: Otherwise there is nothing to be wrong.
      - id: check-no
        text: A check that no price is below zero
        explanation: That passes on a fault too.
      - id: check-envelope
        text: A check that an Envelope exists
        explanation: A fault has one.
      - id: second-run
        text: A second run of the same check
        explanation: It gives the same result.
  - id: soap-xpath.question-whole
    prompt: Why does comparing a whole new-order response with a saved copy keep failing?
    options:
      - id: its-id
        text: Its ID and time differ on every run
        correct: true
        explanation: Select the values that should stay the same.
      - id: xml-cannot
        text: XML cannot be compared as text
        explanation: It can, but it is fragile.
      - id: soap-encrypts
        text: SOAP encrypts every response
        explanation: It does not.
      - id: saved-copies
        text: Saved copies lose their namespaces
        explanation: They keep them.
  - id: soap-xpath.question-predicate
    prompt: What does `//m:Product[m:Stock < 5]/m:Name` select?
    options:
      - id: names-products
        text: The names of products with under 5 in stock
        correct: true
        explanation: The predicate filters, and the last step takes the name.
      - id: stock-products
        text: The stock of products whose names are short
        explanation: The last step selects names.
      - id: names-first
        text: The names of the first four products
        explanation: The 5 is compared with stock.
      - id: number-products
        text: The number of products that are low in stock
        explanation: That needs count.
