id: soap
examples:
  - title: Read a product
    request: |
      <soap:Envelope
        xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
        <soap:Body>
          <GetProduct xmlns="urn:moonbasket:shop">
            <Id>104</Id>
          </GetProduct>
        </soap:Body>
      </soap:Envelope>
  - title: Search the products
    request: |
      <soap:Envelope
        xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
        <soap:Body>
          <SearchProducts xmlns="urn:moonbasket:shop">
            <Text>lantern</Text>
          </SearchProducts>
        </soap:Body>
      </soap:Envelope>
  - title: Place an order
    request: |
      <soap:Envelope
        xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
        <soap:Body>
          <PlaceOrder xmlns="urn:moonbasket:shop">
            <Item>
              <ProductId>104</ProductId>
              <Quantity>2</Quantity>
            </Item>
            <Reference>HT-1001</Reference>
          </PlaceOrder>
        </soap:Body>
      </soap:Envelope>
  - title: Read an order in SOAP 1.2
    request: |
      <soap:Envelope
        xmlns:soap="http://www.w3.org/2003/05/soap-envelope">
        <soap:Body>
          <GetOrder xmlns="urn:moonbasket:shop">
            <Id>5773</Id>
          </GetOrder>
        </soap:Body>
      </soap:Envelope>
  - title: Send the token in a header
    request: |
      <soap:Envelope
        xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
        <soap:Header>
          <Security xmlns="http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss-wssecurity-secext-1.0.xsd">
            <UsernameToken>
              <Username>robin</Username>
              <Password>$TOKEN</Password>
            </UsernameToken>
          </Security>
        </soap:Header>
        <soap:Body>
          <GetProduct xmlns="urn:moonbasket:shop">
            <Id>104</Id>
          </GetProduct>
        </soap:Body>
      </soap:Envelope>
challenges:
  - id: soap.read-order
    title: A first envelope
    prompt: Use `GetOrder` to read your order 5908.
    hint: Start from an example, and change the element inside the Body.
    goal: { operation: GetOrder, response: '[{"TotalCents": "3300"}]' }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <GetOrder xmlns="urn:moonbasket:shop">
              <Id>5908</Id>
            </GetOrder>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>5908</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
  - id: soap.express-order
    title: Read the contract
    prompt: Place an order with express delivery.
    hint: The schema lists the elements of `PlaceOrder` in the order that they must have.
    goal: { operation: PlaceOrder, response: '[{"DeliveryCents": "1200"}]' }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <PlaceOrder xmlns="urn:moonbasket:shop">
              <Item>
                <ProductId>104</ProductId>
                <Quantity>1</Quantity>
              </Item>
              <Delivery>express</Delivery>
            </PlaceOrder>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <PlaceOrder xmlns="urn:moonbasket:shop">
              <Delivery>express</Delivery>
              <Item>
                <ProductId>104</ProductId>
                <Quantity>1</Quantity>
              </Item>
            </PlaceOrder>
          </soap:Body>
        </soap:Envelope>
  - id: soap.nil-rating
    title: Present, but empty
    prompt: Use `GetProduct` to read a `Rating` that is marked `xsi:nil`.
    hint: An empty `SearchProducts` lists everything. Look for a product without reviews.
    goal: { operation: GetProduct, response: '[{"Rating": null}]' }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>135</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>104</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
  - id: soap.unreadable-xml
    title: A tag left open
    prompt: Get a fault with the code `invalid_xml`.
    hint: A wrong value is still well-formed XML. Break a tag.
    goal: { response: '[{"Code": "invalid_xml"}]' }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>104
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>lantern</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
  - id: soap.schema-violation
    title: Well-formed, but not valid
    prompt: Have `PlaceOrder` refused with `schema_violation`.
    hint: The XSD puts limits on `Quantity`.
    goal: { operation: PlaceOrder, response: '[{"Code": "schema_violation"}]' }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <PlaceOrder xmlns="urn:moonbasket:shop">
              <Item>
                <ProductId>104</ProductId>
                <Quantity>11</Quantity>
              </Item>
            </PlaceOrder>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <PlaceOrder xmlns="urn:moonbasket:shop">
              <Item>
                <ProductId>115</ProductId>
                <Quantity>2</Quantity>
              </Item>
            </PlaceOrder>
          </soap:Body>
        </soap:Envelope>
  - id: soap.version-mismatch
    title: The wrong envelope
    prompt: Get a `VersionMismatch` fault.
    hint: The Envelope's namespace must be exact, down to its last slash.
    goal: { status: VersionMismatch }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>104</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://www.w3.org/2003/05/soap-envelope">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>104</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
  - id: soap.sender-fault
    title: A newer kind of fault
    prompt: Get a fault whose code is `Sender`.
    hint: SOAP 1.1 calls it `Client`, so you need the other version.
    goal: { status: Sender }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://www.w3.org/2003/05/soap-envelope">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>999</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>999</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
  - id: soap.server-fault
    title: Not your mistake
    prompt: Get a fault that blames the shop's side, and not your request.
    hint: Place an order, then pay with the card whose bank never answers.
    goal: { operation: PayOrder, response: '[{"Code": "bank_unavailable"}]' }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <PlaceOrder xmlns="urn:moonbasket:shop">
              <Item>
                <ProductId>104</ProductId>
                <Quantity>1</Quantity>
              </Item>
            </PlaceOrder>
          </soap:Body>
        </soap:Envelope>
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <PayOrder xmlns="urn:moonbasket:shop">
              <Id>6001</Id>
              <Card>0119</Card>
            </PayOrder>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <PlaceOrder xmlns="urn:moonbasket:shop">
              <Item>
                <ProductId>104</ProductId>
                <Quantity>1</Quantity>
              </Item>
            </PlaceOrder>
          </soap:Body>
        </soap:Envelope>
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <PayOrder xmlns="urn:moonbasket:shop">
              <Id>6001</Id>
              <Card>0002</Card>
            </PayOrder>
          </soap:Body>
        </soap:Envelope>
  - id: soap.must-understand
    title: Do not ignore this
    prompt: Get a `MustUnderstand` fault.
    hint: Invent a header, and give it the attribute `soap:mustUnderstand="1"`.
    goal: { status: MustUnderstand }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Header>
            <TestOnly xmlns="urn:hotel"
              soap:mustUnderstand="1"/>
          </soap:Header>
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>104</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Header>
            <TestOnly xmlns="urn:hotel"
              soap:mustUnderstand="0"/>
          </soap:Header>
          <soap:Body>
            <GetProduct xmlns="urn:moonbasket:shop">
              <Id>104</Id>
            </GetProduct>
          </soap:Body>
        </soap:Envelope>
  - id: soap.username-token
    title: A token in the envelope
    prompt: Read one of your orders with your token in a WS-Security header.
    hint: One of the examples has the header. Your token is the `Password`.
    goal: { operation: GetOrder, status: ok, features: [username_token] }
    solution:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Header>
            <Security xmlns="http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss-wssecurity-secext-1.0.xsd">
              <UsernameToken>
                <Username>robin</Username>
                <Password>$TOKEN</Password>
              </UsernameToken>
            </Security>
          </soap:Header>
          <soap:Body>
            <GetOrder xmlns="urn:moonbasket:shop">
              <Id>5908</Id>
            </GetOrder>
          </soap:Body>
        </soap:Envelope>
    counterexample:
      - |
        <soap:Envelope
          xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
          <soap:Body>
            <GetOrder xmlns="urn:moonbasket:shop">
              <Id>5908</Id>
            </GetOrder>
          </soap:Body>
        </soap:Envelope>
