id: grpc
title: gRPC
description: Protos, status codes and deadlines
order: 14
icon: flash
color: emerald
sections:
  - title: Read a .proto
    body: The number after `=` identifies the field on the wire. It is not a value. `stream` before a request or a reply means many messages in one call.
    snippets:
      - label: A message
        language: protobuf
        code: |
          message GiftBox {
            reserved 2;
            int32 id = 1;
            optional string note = 3;
            repeated int32 product_ids = 4;
          }
  - title: Call it with grpcurl
    body: Set `HOST` to the server's name and port. Use `-plaintext` only for a test server without TLS.
    snippets:
      - label: List the services
        language: bash
        code: grpcurl -plaintext "$HOST" list
      - label: A call with a token and a deadline
        language: bash
        code: |
          grpcurl -plaintext -max-time 2 \
            -H "authorization: Bearer $TOKEN" \
            -d '{"id": 104}' "$HOST" \
            moonbasket.v1.Shop/GetProduct
  - title: Status codes
    body: |
      | Code | Means |
      | --- | --- |
      | 0 OK | It worked |
      | 3 INVALID_ARGUMENT | Bad input |
      | 4 DEADLINE_EXCEEDED | Time ran out |
      | 5 NOT_FOUND | No such item |
      | 7 PERMISSION_DENIED | Not allowed |
      | 9 FAILED_PRECONDITION | Wrong state |
      | 12 UNIMPLEMENTED | No such method |
      | 13 INTERNAL | Server fault |
      | 14 UNAVAILABLE | Try later |
      | 16 UNAUTHENTICATED | Not signed in |
  - title: Traps
    body: |
      - A missing number, text or boolean reads as `0`, `""` or `false`. Without `optional`, you cannot tell that from a value that was sent.
      - After DEADLINE_EXCEEDED, the server may still have done the work.
      - A stream can send good messages and then fail. Check its final status.
      - Adding a field is safe. Changing or reusing a field's number is not.
