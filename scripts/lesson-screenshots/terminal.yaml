# Rows count from 1. `directory` is relative to the home directory.
- file: reading-logs/mail-log.webp
  directory: shop/logs
  commands: [cat mail.log]
  row_count: 9
  marked_rows: [4, 4]
- file: request-ids/one-request.webp
  directory: shop/logs
  commands: [cat request-b41c.log]
  row_count: 8
  marked_rows: [5, 5]
- file: terminal-basics/first-commands.webp
  directory: .
  commands: [pwd, ls, cat notes.txt]
  row_count: 7
  marked_rows: [1, 2]
- file: terminal-basics/moving.webp
  directory: .
  commands: [cd shop, ls -F, cd config, pwd, cd .., pwd]
  row_count: 10
  marked_rows: [7, 9]
- file: grep-and-pipes/grep.webp
  directory: shop/logs
  commands: [grep ERROR orders.log, grep error orders.log, grep 6503 orders.log]
  row_count: 8
  marked_rows: [4, 4]
- file: grep-and-pipes/pipe.webp
  directory: shop/logs
  commands:
    - grep paid orders.log | grep card
    - grep paid orders.log | grep card | wc -l
  row_count: 7
  marked_rows: [5, 6]
- file: commits-and-diffs/log.webp
  directory: shop/code
  commands: [git log --oneline --no-decorate]
  row_count: 7
  marked_rows: [5, 5]
- file: commits-and-diffs/diff.webp
  directory: shop/code
  commands: [git show --oneline c2e4952]
  row_count: 12
  marked_rows: [8, 9]
- file: curl-requests/get.webp
  directory: .
  commands: ['curl -s -H "$AUTH" $API/products/105 | jq']
  row_count: 12
  marked_rows: [1, 1]
- file: curl-requests/verbose.webp
  directory: .
  commands: [curl -v $API/basket]
  row_count: 10
  marked_rows: [10, 10]
- file: grpc-proto/describe.webp
  directory: .
  commands: ["grpcurl -plaintext $GRPC describe \\\nmoonbasket.v1.StockAnswer"]
  row_count: 8
  marked_rows: [5, 7]
- file: grpc-unary/get-product.webp
  directory: .
  commands:
    [
      "grpcurl -plaintext -H \"$AUTH\" \\\n-d '{\"id\": 105}' \\\n$GRPC moonbasket.v1.Shop/GetProduct",
    ]
  row_count: 12
  marked_rows: [2, 2]
- file: grpc-status-codes/not-found.webp
  directory: .
  commands:
    [
      "grpcurl -plaintext -H \"$AUTH\" \\\n-d '{\"id\": 999}' \\\n$GRPC moonbasket.v1.Shop/GetProduct",
    ]
  row_count: 6
  marked_rows: [5, 5]
- file: grpc-defaults/emit-defaults.webp
  directory: .
  commands:
    [
      "grpcurl -plaintext -H \"$AUTH\" \\\n-emit-defaults -d '{\"id\": 108}' \\\n$GRPC moonbasket.v1.Shop/GetProduct",
    ]
  row_count: 12
  marked_rows: [8, 8]
- file: grpc-metadata/no-token.webp
  directory: .
  commands:
    [
      "grpcurl -plaintext \\\n$GRPC moonbasket.v1.Shop/GetProfile",
      "grpcurl -plaintext -H \"$AUTH\" \\\n$GRPC moonbasket.v1.Shop/GetProfile",
    ]
  row_count: 11
  marked_rows: [4, 4]
- file: grpc-deadlines/max-time.webp
  directory: .
  commands:
    ["grpcurl -plaintext -H \"$AUTH\" \\\n-max-time 0.4 \\\n$GRPC moonbasket.v1.Shop/QuoteDelivery"]
  row_count: 6
  marked_rows: [5, 5]
- file: grpc-streams/list.webp
  directory: .
  commands:
    [
      "grpcurl -plaintext -H \"$AUTH\" \\\n-d '{\"search\": \"lantern\"}' \\\n$GRPC moonbasket.v1.Shop/ListProducts \\\n| jq -c '{id, name}'",
    ]
  row_count: 7
  marked_rows: [5, 7]
- file: grpc-compatibility/describe.webp
  directory: .
  commands: ["grpcurl -plaintext $GRPC describe \\\nmoonbasket.v1.Product"]
  row_count: 14
  marked_rows: [7, 7]
- file: websocket-subscriptions/wscat.webp
  directory: .
  commands: ['wscat -c $WS -H "$AUTH"', '{"type":"subscribe","channel":"stock"}']
  row_count: 7
  marked_rows: [5, 6]
- file: websocket-auth/refused.webp
  directory: .
  commands:
    - 'wscat -c $WS -H "Authorization: Bearer x"'
    - wscat -c $WS
    - '{"type":"ping"}'
  row_count: 8
  marked_rows: [6, 7]
- file: websocket-reconnecting/replay.webp
  directory: .
  commands:
    - >-
      curl -s $API/orders -H "$AUTH" --json '{"items":[{"product_id":104,"quantity":1}]}'; clear
    - wscat -c $WS -H "$AUTH"
    - '{"type":"subscribe","channel":"orders","after":0}'
  row_count: 10
  marked_rows: [8, 9]
- file: soap-wsdl/operations.webp
  directory: .
  commands:
    - curl -s "$SOAP?wsdl" > shop.wsdl
    - grep -o 'soapAction=.*"' shop.wsdl |
    - sort -u
  row_count: 10
  marked_rows: [7, 7]
- file: soap-xsd/validate.webp
  directory: .
  commands:
    - >-
      curl -s "$SOAP?wsdl" | xmllint --xpath '//*[local-name()="schema"]' - > shop.xsd
    - >-
      printf '<GetProduct xmlns="urn:moonbasket:shop">\n  <Id>lantern</Id>\n</GetProduct>\n'
      > get.xml; clear
    - cat get.xml
    - xmllint --noout --schema shop.xsd get.xml
  row_count: 11
  marked_rows: [6, 9]
- file: soap-xpath/xmllint.webp
  directory: .
  commands:
    - >-
      curl -s $SOAP -H "$AUTH" -H 'Content-Type: text/xml' -H 'SOAPAction: ""' -d
      '<Envelope xmlns="http://schemas.xmlsoap.org/soap/envelope/"><Body><GetOrder
      xmlns="urn:moonbasket:shop"><Id>5908</Id></GetOrder></Body></Envelope>' > order.xml; clear
    - xmllint --shell order.xml
    - xpath count(//Line)
    - setns m=urn:moonbasket:shop
    - xpath count(//m:Line)
    - xpath string(//m:Status)
  row_count: 9
  marked_rows: [5, 6]
- file: soap-versions/sender.webp
  directory: .
  commands:
    - >-
      curl -si $SOAP -H "$AUTH" -H 'Content-Type: application/soap+xml' -d
      '<Envelope xmlns="http://www.w3.org/2003/05/soap-envelope"><Body><GetProduct
      xmlns="urn:moonbasket:shop"><Id>999</Id></GetProduct></Body></Envelope>' > response.txt; clear
    - head -1 response.txt
    - grep -A6 '<soap:Fault' response.txt
  row_count: 12
  marked_rows: [5, 7]
