id: websocket
title: WebSocket
description: Test screens that update by themselves. Listen to a live connection, break it on purpose, and find the messages that come twice, late or never.
order: 6
icon: pulse
color: amber
free_all: false
pass_mark: 70
