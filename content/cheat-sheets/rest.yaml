id: rest
title: REST
description: Pages, retries, caching and contracts
order: 11
icon: git-compare
color: sky
sections:
  - title: Lists
    body: Walk every page, and check that no item is missing or repeated. Try page 0, a page past the end and a size above the limit. A filter with no match gives 200 and an empty list.
    snippets:
      - label: The second page of five
        language: http
        code: |
          GET /v1/products?page=2&page_size=5
          Authorization: Bearer $TOKEN
  - title: Access
    body: |
      | Caller | Expect |
      | --- | --- |
      | No token, or an expired one | 401 |
      | The wrong role | 403 |
      | Another customer's ID | 403 or 404 |

      Repeat this for every method. Also send fields that the caller must not set, such as a price.
  - title: Retries
    body: A timeout does not mean that nothing happened. Send the request twice with the same `Idempotency-Key`, and expect one order.
    snippets:
      - label: An order that is safe to retry
        language: http
        code: |
          POST /v1/orders
          Authorization: Bearer $TOKEN
          Content-Type: application/json
          Idempotency-Key: night-order-1

          {"items": [
            {"product_id": 104, "quantity": 1}
          ]}
  - title: Headers worth checking
    body: |
      | Header | Use |
      | --- | --- |
      | `Location` | Where the new resource is |
      | `ETag` | The resource's version |
      | `If-None-Match` | 304 if it has not changed |
      | `If-Match` | 412 if it has changed |
      | `Cache-Control` | `no-store` forbids saving it |
      | `Retry-After` | How long to wait after a 429 |
  - title: Will it break old apps?
    body: |
      | Change | Breaks |
      | --- | --- |
      | Add an optional field | No |
      | Remove or rename a field | Yes |
      | Change a type or a unit | Yes |
      | Require a new input | Yes |
      | Add a status value | It can |
