id: grpc-basics
title: Messages and calls
order: 1
lessons:
  - grpc-proto
  - grpc-unary
  - grpc-status-codes
  - grpc-defaults
