id: equivalence-classes
title: Six baskets passed. Is that enough?
topic: Equivalence classes
minutes: 9
scenario: account-forms
brief:
  time: "22:10"
  sender: product-manager
  message: Big news! The Long Night Sale is coming, our busiest night of the year, and larger baskets will earn a free gift. I tried six baskets myself, and all six were perfect. Maren still won't call it tested. Surely she doesn't want every possible total?
steps:
  - id: equivalence-classes.too-many
    kind: text
    title: You cannot try everything
    body: |
      Anything that you give a program is an [input](term:input), such as a number typed into a box. A box like that is called a [field](term:field).

      The value of the goods is an input to the price of delivery. From one cent to $500, there are 50,000 possible amounts. At one test a minute, you would need almost 35 days without sleep.

      But look at what a customer who is not a member pays for standard delivery.

      | Goods | Delivery |
      | --- | --- |
      | $18 | $5 |
      | $20 | $5 |
      | $32 | $5 |
      | $119 | Free |

      The second and third tests taught you very little. The shop has no reason to treat $20 differently from $18.
  - id: equivalence-classes.groups
    kind: text
    title: One value speaks for its group
    body: |
      A group of inputs that the product should treat in the same way is an [equivalence class](term:equivalence-class), also called a [partition](term:partition).

      | Class | Expected | You try |
      | --- | --- | --- |
      | Under $75 | $5 delivery | $32 |
      | $75 or more | Free delivery | $119 |

      To find the classes, read the [requirement](term:requirement) and draw a line wherever the [expected result](term:expected-result) changes. Every possible value must land in exactly one class.

      Then test at least one ordinary value from **each** class. If it fails, its neighbors probably fail too. If it passes, they probably pass.

      Two tests in different classes tell you more than twenty tests in the same one.
  - id: equivalence-classes.invalid
    kind: text
    title: The classes nobody wrote down
    body: |
      “A customer may buy 1 to 10 of a product.” That describes the [valid](term:valid) class, the values that the shop should accept. It also implies [invalid](term:invalid) classes, which the shop should refuse.

      | Quantity | Class | You try |
      | --- | --- | --- |
      | 1 to 10 | Valid | 4 |
      | Below 1 | Invalid | -3 |
      | Above 10 | Invalid | 15 |
      | A fraction | Invalid | 2.5 |
      | Not a number | Invalid | two |
      | Empty | Invalid | (nothing) |

      These are separate classes because a separate check must catch each of them. A developer can remember “too many” and forget “too few”.

      Classes need not be numbers. Members and other customers are two classes as well.
  - id: equivalence-classes.one-invalid
    kind: text
    title: One invalid value at a time
    body: |
      A product review needs 1 to 5 stars and a comment of 10 to 500 characters.

      | Stars | Comment | Result |
      | --- | --- | --- |
      | None | Nice | Refused |
      | None | Warm and bright | Refused |
      | 4 | Nice | ==Accepted== |

      The first test seems to check both fields. But the missing stars were enough to refuse the review, and that hid a [defect](term:defect) in the comment's check.

      So give each test **one** invalid value, and keep the others valid. Valid values can share a test.

      Remember that your classes are an assumption. If two values from one class behave differently, split the class and find out why.
  - id: equivalence-classes.sort-passwords
    kind: task
    task:
      type: multi
      prompt: You have tested a password of 12 characters. Which two lengths would each test a class that you have not tried?
      evidence: A password must have **8 to 64** characters.
      options:
        - id: five
          text: 5 characters
          correct: true
          explanation: This is in the invalid class of passwords that are too short.
        - id: seventy
          text: 70 characters
          correct: true
          explanation: This is in the invalid class of passwords that are too long.
        - id: ten
          text: 10 characters
          explanation: It is shorter than yours, but the rule treats 10 and 12 alike.
        - id: fifty
          text: 50 characters
          explanation: It feels very long, but it is valid, just like 12. The rule makes the classes, not the feeling.
      hints:
        - Draw a line wherever the shop's answer should change.
        - The rule names one class and implies two more.
        - Keep the lengths that the shop should refuse.
      explanation: There are three classes of length. Your first test covered the valid one, which leaves too short and too long.
  - id: equivalence-classes.zip-code
    kind: task
    task:
      type: match
      prompt: The ZIP code field in an address takes exactly five digits. Which class does each input stand for?
      pairs:
        - id: leading-zero
          left: "`02134`"
          right: Valid
          explanation: Zero is a digit like any other, so this has exactly five.
        - id: short
          left: "`9720`"
          right: Too short
          explanation: All its characters are digits, but there are only four.
        - id: long
          left: "`606140`"
          right: Too long
          explanation: All its characters are digits, but there are six.
        - id: letter
          left: "`30k01`"
          right: Not all digits
          explanation: Its length is right, so only the letter can be the reason for a refusal.
      hints:
        - The rule has two parts, a length and a kind of character.
        - Count the characters in each input.
        - Two inputs have the right length. Look at what they are made of.
      explanation: Each invalid input breaks just one part of the rule, so each refusal tells you that one check works.
  - id: equivalence-classes.hidden-check
    kind: task
    task:
      type: single
      prompt: You want to know whether the sign-up form refuses a short password. Which test tells you?
      evidence: The form needs an email address that is not yet registered, and a password of 8 to 64 characters. Every refusal says only, “Check your details”.
      options:
        - id: one-invalid
          text: A new email address and 5 characters
          correct: true
          explanation: Only the password is invalid, so a refusal must come from the password check.
        - id: registered
          text: A registered email address and 5 characters
          explanation: The address alone would cause a refusal, even if the password check were missing.
        - id: empty
          text: No email address and 5 characters
          explanation: An empty field is an invalid input too. It could hide a missing password check.
        - id: all-valid
          text: A new email address and 15 characters
          explanation: Accepting a valid password does not show that a short one is refused.
      hints:
        - Imagine that the password check is missing. Which result would change?
        - Count the invalid values in each test.
        - The refusal must have only one possible reason.
      explanation: With one invalid value in a test, you know which check refused it.
  - id: equivalence-classes.count-tested
    kind: task
    task:
      type: typed
      prompt: Here are the sale's gifts and Dele's six baskets. How many equivalence classes has he tested?
      evidence: |
        | Goods | Free gift |
        | --- | --- |
        | Under $40 | None |
        | $40 to $99.99 | A candle |
        | $100 to $249.99 | A mug |
        | $250 or more | A lantern |

        Dele tried **$45, $58, $90, $119, $149** and **$189**.
      accepted: ["2", "two", "2 classes", "two classes", "2 of 4", "2 out of 4", "2/4"]
      mistakes:
        - answers: ["6", "six"]
          explanation: That counts his tests. Several of them stand for the same class.
        - answers: ["4", "four"]
          explanation: That is how many classes exist. Check which of them his baskets fall into.
        - answers: ["3", "three"]
          explanation: Place each amount again. His smallest basket already earns a gift, and his largest is below $250.
      hints:
        - Each row of the table is one class.
        - Write the expected gift beside each of his baskets.
        - Count the different gifts in your list.
      explanation: Three baskets earn a candle and three earn a mug. Six tests reached only two of the four classes.
  - id: equivalence-classes.finish-gifts
    kind: task
    task:
      type: single
      prompt: Maren gives you time for two more baskets. Which pair completes the classes?
      evidence: |
        | Goods | Free gift | Tested |
        | --- | --- | --- |
        | Under $40 | None | No |
        | $40 to $99.99 | A candle | Yes |
        | $100 to $249.99 | A mug | Yes |
        | $250 or more | A lantern | No |
      options:
        - id: both-ends
          text: $18 and $298
          correct: true
          explanation: One should earn nothing and one should earn a lantern. Those are the two missing classes.
        - id: both-large
          text: $298 and $567
          explanation: Both earn a lantern. “No gift” is a result too, and the shop might give one to everybody.
        - id: wider
          text: $42 and $238
          explanation: They are smaller and larger than Dele's, but they still earn a candle and a mug.
        - id: both-small
          text: $9 and $32
          explanation: Both earn nothing, so the most expensive gift stays untested.
      hints:
        - Find the row for each amount.
        - A pair wastes a test if both amounts share a row.
        - Getting nothing is also an expected result that needs a test.
      explanation: One value from each untested class completes the set. Four well-chosen baskets would have done more than Dele's six.
resolution:
  time: "22:38"
  title: The best customers got nothing
  body: The $18 basket rightly earns nothing. But the $298 basket earns nothing too. The lantern was added to the offer late, and Tomas had built the earlier list. He adds it, and all four classes pass. You can now replace thousands of possible inputs with a few, and explain why you chose them.
cards:
  - id: equivalence-classes.card-class
    front: What is an equivalence class?
    back: A group of inputs that the product should treat in the same way.
  - id: equivalence-classes.card-how-many
    front: How many values do you test from each equivalence class?
    back: At least one. Reach every class before you repeat any.
  - id: equivalence-classes.card-range
    front: A field takes whole numbers from 1 to 10. Which classes of whole numbers does that make?
    back: Three. Below 1, from 1 to 10, and above 10.
  - id: equivalence-classes.card-one-invalid
    front: Why put only one invalid value in a test?
    back: The first refusal can hide a missing check on the second value.
  - id: equivalence-classes.card-split
    front: Two values from one class behave differently. What do you do?
    back: Split the class, and find out whether a defect or an unwritten rule is the reason.
questions:
  - id: equivalence-classes.question-comment
    prompt: A comment must have 10 to 500 characters. Which set of lengths tests each class once?
    options:
      - id: each
        text: 4, 120 and 650
        correct: true
        explanation: One is too short, one is valid and one is too long.
      - id: all-valid
        text: 20, 250 and 480
        explanation: They are far apart, but all three are valid.
      - id: no-valid
        text: 2, 6 and 900
        explanation: Two are too short, and nothing shows that a good comment is accepted.
      - id: no-short
        text: 50, 600 and 900
        explanation: Two are too long, and the class below 10 is untested.
  - id: equivalence-classes.question-tickets
    prompt: A museum is free under age 6, costs $8 from 6 to 17, $15 from 18 to 64, and $10 from 65. How many valid classes of age are there?
    options:
      - id: four
        text: Four
        correct: true
        explanation: There are four ranges, and each has its own price.
      - id: three
        text: Three
        explanation: This leaves out the free visitors. They are accepted too, with their own expected result.
      - id: one
        text: One
        explanation: All these ages are accepted, but they are not treated alike.
      - id: six
        text: Six
        explanation: This adds invalid classes, such as a negative age. The question asks for the valid ones.
  - id: equivalence-classes.question-pass-means
    prompt: Quantities from 1 to 10 are valid, and your test with 4 passes. What may you conclude?
    options:
      - id: probably
        text: The other quantities from 1 to 10 probably work too
        correct: true
        explanation: One value stands for its class, but only as a reasonable assumption.
      - id: proved
        text: All ten valid quantities are proved to work
        explanation: The code may treat some value differently in a way that you do not know.
      - id: invalid
        text: Quantities above 10 are probably refused too
        explanation: A value says nothing about other classes.
      - id: nothing
        text: Nothing, until all ten have been tried
        explanation: The result is useful evidence about the class, even though it is not proof.
  - id: equivalence-classes.question-photos
    prompt: A page accepts JPG and PNG pictures and should refuse other files. Three JPG files have passed, and so has a PNG. Which file adds most?
    options:
      - id: pdf
        text: A PDF document
        correct: true
        explanation: It is the first test of the invalid class.
      - id: second-png
        text: A second PNG picture
        explanation: Classes do not need equal numbers of tests. This one has been reached already.
      - id: renamed
        text: A JPG with another name
        explanation: The rule is about the kind of file, and this is the same kind again.
      - id: dark
        text: A darker JPG picture
        explanation: Nothing in the rule depends on what the picture shows.
  - id: equivalence-classes.question-overlap
    prompt: A colleague's classes for parcel weight are “up to 2 pounds”, “2 to 10 pounds” and “over 10 pounds”. What needs correcting?
    options:
      - id: overlap
        text: A parcel of exactly 2 pounds falls into two classes
        correct: true
        explanation: Each value must belong to one class, or it has two expected results.
      - id: gap
        text: A parcel of exactly 10 pounds falls into no class
        explanation: The second class includes 10, and the third starts above it.
      - id: sizes
        text: The classes are not all of the same size
        explanation: A class may hold one value or millions. Only the behavior matters.
      - id: open
        text: The last class has no highest value in it
        explanation: A class may have no upper end, if everything in it is treated alike.
