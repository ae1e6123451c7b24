id: grpc
title: gRPC
description: Test the calls that programs make to each other, with no screen in between. Learn to read a proto file, and to check statuses, deadlines and streams.
order: 5
icon: flash
color: violet
free_all: false
pass_mark: 70
