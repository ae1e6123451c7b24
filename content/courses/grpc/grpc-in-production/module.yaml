id: grpc-in-production
title: gRPC in production
order: 2
lessons:
  - grpc-metadata
  - grpc-deadlines
  - grpc-streams
  - grpc-compatibility
