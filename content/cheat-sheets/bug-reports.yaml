id: bug-reports
title: Bug reports
description: A template, severity and statuses
order: 2
icon: bug
color: rose
sections:
  - title: The report
    body: A title says **what** goes wrong, **where** and **when**. For example, “Basket refuses NIGHT10 when the subtotal is exactly $50.00”.
    snippets:
      - label: Bug report
        language: text
        code: |
          Title:
          Build and environment:
          Device and browser:
          Preconditions:
          Steps to reproduce:
          1.
          2.
          Expected result:
          Actual result:
          Happens: <n> of <n> tries
          Severity:
          Evidence:
  - title: Before you send it
    body: |
      1. Reproduce it from a clean start.
      2. Change one thing at a time to find the trigger.
      3. Remove every step that is not needed.
      4. Search the tracker for a duplicate.
      5. Hide passwords, tokens and customers' details.
  - title: Severity
    body: |
      | Severity | Harm |
      | --- | --- |
      | Critical | Many cannot buy, large sums go wrong, or private data is exposed |
      | High | Ordinary orders lose money, or a main feature fails with no way around |
      | Medium | There is a way around, or the loss is small and rare |
      | Low | It looks wrong or annoys, and nothing is lost |

      **Severity** is the harm. **Priority** is how soon the team fixes it.
  - title: After the fix
    body: A ticket goes from New through Open, In progress and Fixed to Closed. Check that your build holds the fix, repeat the steps, and test nearby. Reopen the ticket if the same failure remains. A different failure gets a new ticket.
    snippets:
      - label: Retest comment
        language: text
        code: |
          Retested on build <n>, <environment>.
          Result: fixed / still fails
          Also checked:
          Evidence:
