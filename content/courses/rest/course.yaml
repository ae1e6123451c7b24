id: rest
title: REST
description: Look behind the screen at the messages that an app and its server exchange. Learn to read them, test them and tell which side is wrong.
order: 2
icon: swap-horizontal
color: sky
free_all: false
pass_mark: 70
