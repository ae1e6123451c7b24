id: graphql
title: GraphQL
description: Ask an API for exactly the data that you want. Learn to read its schema, find the errors inside a 200 and test who may see each field.
order: 4
icon: git-network
color: pink
free_all: false
pass_mark: 70
