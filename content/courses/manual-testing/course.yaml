id: manual-testing
title: Manual testing from zero
description: Join the night shift at Moonbasket, an online shop, and learn a tester's job one problem at a time. You need no technical background.
order: 1
icon: bug
color: indigo
free_all: true
pass_mark: 70
