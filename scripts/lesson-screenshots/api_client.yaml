# Image name: the request that api_client.py saves in the client and sends to a fresh shop.
#   sections: the client's sections that stay open
#   marks: texts whose lines are outlined
#   send_count: defaults to 1
#   width: above the default, the address bar has room and is included
api-requests/get:
  request: GET /v1/products/104
  sections: [Body]
  marks: [200 OK]
  width: 600
api-requests/post:
  request: POST /v1/basket/items
  body: { product_id: 109, quantity: 2 }
  sections: [Request Body, Body]
  marks: ['"total_cents"']
api-methods/conflict:
  request: POST /v1/basket/items
  body: { product_id: 107, quantity: 4 }
  sections: [Request Body, Body]
  marks: [409 Conflict]
api-auth/bearer:
  request: GET /v1/orders/5001
  sections: [Authentication, Body]
  marks: [403 Forbidden]
rest-resources/client:
  request: GET /v1/products/112
  sections: [Body]
  marks: [Cast-iron teapot]
rest-status-codes/not-found:
  request: GET /v1/orders/9999
  sections: [Body]
  marks: [404 Not Found]
rest-validation/wrong-type:
  request: POST /v1/basket/items
  body: { product_id: 104, quantity: "2" }
  sections: [Request Body, Body]
  marks: [Must be an integer]
rest-pagination/past-the-end:
  request: GET /v1/products
  query: { page: "5", page_size: "12" }
  sections: [Query Parameters, Body]
  marks: ['"page_count"']
rest-access/no-token:
  request: GET /v1/me
  has_token: false
  sections: [Authentication, Body]
  marks: [401 Unauthorized]
rest-idempotency/replayed:
  request: POST /v1/orders
  headers: { Idempotency-Key: night-1 }
  body: { items: [{ product_id: 104, quantity: 1 }] }
  send_count: 2
  sections: [Headers, Response Headers]
  marks: [idempotent-replayed]
rest-caching/rate-limit:
  request: PUT /v1/basket/coupon
  body: { code: GUESS }
  send_count: 6
  sections: [Response Headers]
  marks: [429 Too Many Requests, retry-after]
rest-contracts/deprecated:
  request: GET /v1/cart
  sections: [Response Headers]
  marks: [deprecation, sunset]
soap-envelope/client:
  request: POST /soap
  media_type: text/xml
  headers: { SOAPAction: '"urn:GetProduct"' }
  body: |-
    <soap:Envelope xmlns:soap=
     "http://schemas.xmlsoap.org/soap/envelope/">
     <soap:Body>
      <GetProduct xmlns="urn:moonbasket:shop">
       <Id>112</Id>
      </GetProduct>
     </soap:Body>
    </soap:Envelope>
  sections: [Request Body, Body]
  marks: [Cast-iron teapot]
soap-faults/not-found:
  request: POST /soap
  media_type: text/xml
  headers: { SOAPAction: '"urn:GetProduct"' }
  body: |-
    <soap:Envelope xmlns:soap=
     "http://schemas.xmlsoap.org/soap/envelope/">
     <soap:Body>
      <GetProduct xmlns="urn:moonbasket:shop">
       <Id>999</Id>
      </GetProduct>
     </soap:Body>
    </soap:Envelope>
  sections: [Body]
  marks: [500 Internal, "soap:Client"]
