id: ai-test-data
title: Just paste the customer list
topic: Test data and privacy
minutes: 10
brief:
  time: 01:50
  sender: support
  message: Customers with unusual names get broken delivery labels. I have a spreadsheet of 200 of them, with addresses and phone numbers. Shall I paste it into the free assistant on my phone, and ask for more like these? Then you'd have plenty to test with.
steps:
  - id: ai-test-data.leaves
    kind: text
    title: A prompt leaves the building
    body: |
      When you use an online assistant, your [prompt](term:prompt) goes to another company. Depending on the plan and settings, it may be stored, read by reviewers or used for training. Deleting the chat may not delete every copy.

      Use only tools that your team has approved, **for that kind of data**. Moonbasket's rule is typical:

      | Data | Approved assistant |
      | --- | --- |
      | Rules and invented data | Allowed |
      | Real customers' details | Never |
      | Passwords and keys | Never |

      Files and screenshots count too. If something private does get out, tell your team at once. A leaked key must be replaced.
  - id: ai-test-data.personal
    kind: text
    title: Removing the name is not enough
    body: |
      [Personal data](term:personal-data) is any information about a person who can be identified, directly or by combining facts. Privacy laws in many countries protect it.

      This invented record has no name:

      | Field | Value |
      | --- | --- |
      | Customer | C-17 |
      | Town | A village of 300 |
      | Note | Leave at the lighthouse |

      Anyone from that village knows who it is. And `C-17` is a [pseudonym](term:pseudonym), a substitute that the shop can link back to the person. The record is still personal data.

      Free text, such as notes and complaints, hides the most surprises.
  - id: ai-test-data.synthetic
    kind: text
    title: Describe the shape
    body: |
      A test rarely needs a real person. It needs a **property** of their data, such as a long street name. [Synthetic data](term:synthetic-data) is invented to have those properties.

      > Invent three addresses: one with no house number, one with a 60-character street, and one with a zip code that starts with 0.

      That prompt contains nobody's details.

      Invented details can belong to someone by chance. Use email addresses at `example.com`, which is reserved for examples. Take card numbers from your payment provider's test list. And make sure that the test shop cannot send real messages.
  - id: ai-test-data.validate
    kind: text
    title: Check what you were given
    body: |
      Models are unreliable at counting characters and at keeping many rows consistent. An illustration:

      | Model's label | Value | Really |
      | --- | --- | --- |
      | 8 characters | `moonbeam` | 8 |
      | 7 characters | `lantern` | 7 |
      | 9 characters | `starlights` | ==10== |

      Wrong data makes a test check something else, without telling you. Use a spreadsheet or a script to check lengths, sums and repeats.

      For thousands of rows, ask for a small program that makes them, and review that. Save the data that you used, since the same prompt may never give it again.
  - id: ai-test-data.variety
    kind: text
    title: Ask for the awkward ones
    body: |
      Ask for “ten names”, and you will often get ten short, common English ones. Real customers vary more, so name the kinds that you need.

      | Kind | Invented example |
      | --- | --- |
      | A hyphen | Mary-Jo Lind |
      | One name only | Sari |
      | Another script | 王小明 |

      These are **valid** names, and the shop should handle them.

      Give each row **one** difficulty, and write down which. When a row with three difficulties fails, you do not know which one caused it.
  - id: ai-test-data.safe-to-send
    kind: task
    task:
      type: multi
      prompt: Under Moonbasket's rule, which two can go into the approved assistant?
      evidence: Rules and invented data are allowed. Real customers' details, passwords and keys are not.
      options:
        - id: label-name
          text: “A label's name line holds 30 characters.”
          correct: true
          explanation: It is a rule, and describes no person.
        - id: invent-names
          text: “Invent names that contain an apostrophe.”
          correct: true
          explanation: It describes a property, without anyone's details.
        - id: priya-spreadsheet
          text: Priya's spreadsheet with the name column deleted
          explanation: Addresses and phone numbers still identify people.
        - id: photo-one
          text: A photo of one customer's broken label
          explanation: A picture of an address is still an address.
        - id: label-printer
          text: The label printer's key, so that it can try printing
          explanation: A key gives access to whoever holds it.
      hints:
        - Ask whether each one could lead to a real person, or open a real system.
        - "The form does not matter: text, file or picture."
        - Keep what describes the problem and nobody in particular.
      explanation: Send rules and properties. Keep people's details and secrets inside the shop.
  - id: ai-test-data.pseudonyms
    kind: task
    task:
      type: single
      prompt: Priya offers to replace each name with its customer number and keep the rest. Why is that still a problem?
      options:
        - id: each-row
          text: Each row can still be linked to a person
          correct: true
          explanation: The number, the address and the phone all lead back to them.
        - id: model-cannot
          text: A model cannot read numbers as well as names
          explanation: The problem is privacy, whatever the model can read.
        - id: fine-once
          text: It is fine, once she deletes the chat afterward
          explanation: The data has already been sent by then.
        - id: fine-if
          text: It is fine, if the prompt says “keep this private”
          explanation: A prompt does not control what the provider stores.
      hints:
        - Look at what stays in the row.
        - What could you do with an address and a phone number?
        - A substitute for a name does not hide the other facts.
      explanation: Data with pseudonyms is still personal data.
  - id: ai-test-data.design-rows
    kind: task
    task:
      type: match
      prompt: You describe the problem instead, and get these invented names as an illustration. Match each with what it tests.
      pairs:
        - id: ada-o
          left: Ada O'Dell
          right: Punctuation
          explanation: An apostrophe has a special meaning in some code.
        - id: zo-marsh
          left: Zoë Marsh
          right: An accented letter
          explanation: The ë is outside the basic English alphabet.
        - id: bima
          left: Bima
          right: No family name
          explanation: Code often expects at least two words.
        - id: ann-lee
          left: Ann Lee
          right: An ordinary name, to compare with
          explanation: If this fails too, the problem is not about unusual names.
      hints:
        - Look at each name, character by character.
        - Count the words too.
        - One name has no difficulty, on purpose.
      explanation: One property per row, plus an ordinary row, lets a failure point to its cause.
  - id: ai-test-data.check-length
    kind: task
    task:
      type: typed
      prompt: In this illustration, the model claims that the name has exactly 30 characters. How many does it have, counting spaces?
      evidence: |
        ```text
        Alexandra Catherine Montgomery Li
        ```
      accepted: ["33", "thirty-three", "thirty three", "33 characters"]
      mistakes:
        - answers: ["30", "thirty"]
          explanation: That counts only the letters. Spaces take room on a label too.
        - answers: ["32", "34"]
          explanation: Close. The words have 9, 9, 10 and 2 letters.
      hints:
        - Count each word separately.
        - The first two words have nine letters each.
        - Add one for each space between the four words.
      explanation: There are 30 letters and 3 spaces. This row would have tested a name over the limit, instead of one exactly at it.
  - id: ai-test-data.find-cause
    kind: task
    task:
      type: single
      prompt: You correct the data and print test labels. What do the results point to?
      evidence: |
        | Name | Label |
        | --- | --- |
        | Ann Lee | Right |
        | Ada O'Dell | Right |
        | Zoë Marsh | ==Broken== |
        | Zoe Marsh | Right |
        | José O'Dell | ==Broken== |
        | 30 plain characters | Right |
      options:
        - id: letters-accents
          text: Letters with accents
          correct: true
          explanation: Both broken names have one, and removing it repairs the label.
        - id: names-apostrophes
          text: Names with apostrophes
          explanation: Ada O'Dell prints correctly.
        - id: names-near
          text: Names near the length limit
          explanation: The longest name prints correctly.
        - id: names-invented
          text: Names that are invented
          explanation: All six are invented, and four work.
      hints:
        - What do the broken rows share?
        - Check that no working row has it too.
        - Two rows differ by a single character.
      explanation: A few designed rows found the cause, with no customer's details.
resolution:
  time: 02:25
  title: Six names were enough
  body: The label printer was reading accented letters in the wrong format. Tomas changes one setting, and Priya's spreadsheet never leaves the shop. You can now get useful test data from a model without giving it anyone's details.
cards:
  - id: ai-test-data.card-personal
    front: What is personal data?
    back: Any information about a person who can be identified, directly or by combining facts.
  - id: ai-test-data.card-pseudonym
    front: Does replacing names with customer numbers make data anonymous?
    back: No. It can still be linked to the people.
  - id: ai-test-data.card-synthetic
    front: What is synthetic data?
    back: Invented data with the properties that a test needs.
  - id: ai-test-data.card-email
    front: Which domain suits invented email addresses?
    back: A reserved one, such as `example.com`.
  - id: ai-test-data.card-validate
    front: How do you check lengths and sums in generated data?
    back: With a spreadsheet or a script, and not by trusting the model's labels.
questions:
  - id: ai-test-data.question-leaked-key
    prompt: You notice that a prompt you sent contained a real access key. What do you do?
    options:
      - id: tell-team
        text: Tell the team, so that the key is replaced
        correct: true
        explanation: A replaced key is useless to anyone who has a copy.
      - id: delete-chat
        text: Delete the chat, and continue with your work
        explanation: Copies may remain, and the key still works.
      - id: tell-model
        text: Tell the model to forget the key
        explanation: That deletes nothing that the provider stored.
      - id: watch-misuse
        text: Watch for misuse before worrying anyone
        explanation: By then, the harm is done.
  - id: ai-test-data.question-email
    prompt: Which generated email address is safest to put in test data?
    options:
      - id: mia-stone
        text: "`mia.stone@example.com`"
        correct: true
        explanation: The domain is reserved, so it is nobody's mailbox.
      - id: mia-stone-test
        text: "`mia.stone.test@gmail.com`"
        explanation: Someone may own it, even with “test” in the name.
      - id: mia-stone-test-com
        text: "`mia.stone@test.com`"
        explanation: That is an ordinary domain with an owner.
      - id: mia-notarealshop
        text: "`mia@notarealshop.com`"
        explanation: Anyone can register a name that sounds unreal.
  - id: ai-test-data.question-many-rows
    prompt: You need 50,000 orders with unique numbers and correct totals. What is the best use of a model?
    options:
      - id: draft-generator
        text: Have it draft a generator that you review
        correct: true
        explanation: A program keeps sums and numbers consistent, and can be run again.
      - id: write-out
        text: Have it write out all of the rows in one answer
        explanation: Long output gets cut off, and collects mistakes.
      - id: give-real
        text: Give it the real orders to disguise
        explanation: That sends the real orders first.
      - id: write-50
        text: Have it write 50 rows, and copy them
        explanation: The numbers would no longer be unique.
  - id: ai-test-data.question-same-names
    prompt: All 100 generated names are two short English words, and all pass. What do you know?
    options:
      - id: one-kind
        text: That one kind of name works
        correct: true
        explanation: A hundred similar rows test one property.
      - id: field-works
        text: That the field works for real customers
        explanation: Real names vary far more.
      - id: long-names
        text: That long names will work as well
        explanation: None was tried.
      - id: data-no
        text: That the data has no need of review
        explanation: Its sameness is what a review should notice.
  - id: ai-test-data.question-identify
    prompt: Which line is personal data, even without a name?
    options:
      - id: only-dentist
        text: The only dentist in Elm Falls bought sleep aids
        correct: true
        explanation: The description fits exactly one person.
      - id: about-400
        text: About 400 customers bought tea during the last month
        explanation: A large total singles out nobody.
      - id: lantern-costs
        text: The lantern costs $24.99 and is in stock
        explanation: That describes a product.
      - id: delivery-note
        text: A delivery note holds up to 200 characters
        explanation: That is a rule.
