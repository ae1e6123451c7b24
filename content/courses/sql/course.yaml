id: sql
title: A working day of SQL
description: Work through one shift, ticket by ticket, with only the database to ask. Find lost orders, double charges and totals that disagree, and prove what you found.
order: 3
icon: server
color: teal
free_all: false
pass_mark: 70
