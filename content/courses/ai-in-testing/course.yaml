id: ai-in-testing
title: AI in testing
description: Use a language model for test ideas, data and reports without being fooled by it. Then test a product that has one inside.
order: 8
icon: sparkles
color: rose
free_all: false
pass_mark: 70
