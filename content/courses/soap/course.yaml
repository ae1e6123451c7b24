id: soap
title: SOAP
description: Test the XML services that banks, airlines and warehouses run on. Read a contract, write an envelope, and tell a correct refusal from a real defect.
order: 7
icon: mail
color: emerald
free_all: false
pass_mark: 70
