id: test-design
title: Test design
description: Techniques, edges and a test case
order: 1
icon: grid
color: indigo
sections:
  - title: Choose a technique
    body: |
      | You have | Use |
      | --- | --- |
      | Groups treated alike | Equivalence classes |
      | A range or a limit | Boundary values |
      | Rules that combine | Decision table |
      | A status that changes | State transitions |
      | Too many setups | Pairwise |
      | No clear rules yet | Exploratory testing |
  - title: Read the edge
    body: |
      | The rule says | Valid | Invalid |
      | --- | --- | --- |
      | At least 8 | 8 | 7 |
      | More than 8 | 9 | 8 |
      | At most 10 | 10 | 11 |
      | Fewer than 10 | 9 | 10 |
      | From $75.00 | $75.00 | $74.99 |

      Put only one invalid value in each test, so that you know which one was refused.
  - title: Try in any field
    body: |
      - Nothing, only spaces, and spaces around a good value
      - The longest allowed value, and one character more
      - Zero, a negative number and a fraction
      - The same form sent twice
    snippets:
      - label: A name that breaks careless code
        language: text
        code: Zoë O'Brien-Núñez 李
      - label: Text that must stay text
        language: text
        code: <b>bold</b> & "quotes" 100% \n
  - title: Write it down
    snippets:
      - label: Test case
        language: text
        code: |
          Title: <what is checked, and when>
          Preconditions:
          Test data:
          Steps:
          1.
          2.
          Expected result:
      - label: Exploratory charter
        language: text
        code: |
          Area:
          Risk to look for:
          Data and tools:
          Timebox: 45 minutes
          Notes, bugs and questions:
