id: account-forms
title: Forms that trust anyone
order: 2
difficulty: easy
topic: Equivalence classes
mission:
  time: "22:40"
  sender: support
  message: Some customers can't save their own name, and others have saved details that we can't use. Please test the forms in the account and at checkout. You can't type everything, so sort the possible inputs into groups and try one from each.
requirements:
  - id: account-forms.name
    title: Name
    text: A name has 1 to 50 characters. It may hold letters of any alphabet, spaces, hyphens, apostrophes and periods. Digits and other symbols are refused.
    boundaries:
      - { value: "0", expected: Refused }
      - { value: "1", expected: Saved }
      - { value: "50", expected: Saved }
      - { value: "51", expected: Refused }
  - id: account-forms.email
    title: Email
    text: An email address has a name, one `@` and a domain with a dot, like `sam@mail.example`. Anything else is refused with a message.
  - id: account-forms.phone
    title: Phone
    text: The phone number is optional. If given, it has exactly 10 digits, with or without spaces, dashes or parentheses. Letters are refused.
    boundaries:
      - { value: "9", expected: Refused }
      - { value: "10", expected: Saved }
      - { value: "11", expected: Refused }
  - id: account-forms.password
    title: Password
    text: A password has 8 to 64 characters of any kind, including letters, digits, symbols and spaces.
    boundaries:
      - { value: "7", expected: Refused }
      - { value: "8", expected: Accepted }
      - { value: "64", expected: Accepted }
      - { value: "65", expected: Refused }
  - id: account-forms.confirmation
    title: Repeating the password
    text: The password changes only when both password fields hold the same text.
  - id: account-forms.zip-code
    title: ZIP code
    text: At checkout, any five digits from 00000 to 99999 are a valid ZIP code. Anything else is refused.
    boundaries:
      - { value: "4", expected: Refused }
      - { value: "5", expected: Accepted }
      - { value: "6", expected: Refused }
  - id: account-forms.address
    title: Address
    text: At checkout, the street and city are required and the apartment is optional.
defects:
  - id: email-format-unchecked
    requirement: account-forms.email
    kind: validation
    hints:
      - An email address has three required parts. Each missing part is its own group of invalid input.
      - Save an address with no @ in it.
    severity: high
    severity_reason: One typo cuts the customer off from receipts and password resets, and nothing warns them.
    report:
      title: Account saves an email address with no @ sign
      steps:
        - Open Account.
        - Replace the email with robin.example.
        - Tap Save details.
      expected: The address is refused with a message beside the Email field.
      actual: The shop says "Your details are saved." and keeps robin.example as the email.
    after_incomplete_fix: An address without @ is refused, but one with no domain or no name, such as robin@, is still saved.
    signature:
      subject: email
      condition: not @, not at, not sign, not symbol, not domain, not dot, invalid, malformed, wrong email, wrong format, not validation, any text, not email, not correct, not real, not proper, anything, any word, incomplete, remove at, remove @, broken address, never receive
      wrong: accepted, not validation, not check
      correct: refused
      unless: plus, uppercase, capital, subdomain, not exist
  - id: name-rejects-punctuation
    requirement: account-forms.name
    kind: validation
    hints:
      - Valid input has groups too. Think of the surnames of people you know.
      - Not every real name is made of letters and spaces alone. Try an Irish one.
    severity: high
    severity_reason: Customers with such names can't save their details or check out without misspelling their own name.
    report:
      title: Names with an apostrophe or a hyphen are refused
      steps:
        - Open Account.
        - Replace the full name with Pat O'Brien.
        - Tap Save details.
      expected: The name is saved.
      actual: The shop refuses it with "Enter a name of up to 50 letters." Ana Smith-Jones is refused too.
    after_incomplete_fix: Apostrophes are accepted, but a name with a hyphen, such as Ana Smith-Jones, is still refused.
    signature:
      subject: name, surname
      condition: apostrophe, hyphen, hyphenated, dash, punctuation, o'*, d'*, jones, irish, barrelled, double name, double surname, anna maria, mary jane, jean, anne marie
      wrong: refused, is invalid, enter name
      correct: accepted
      unless: digit, number, underscore, emoji, 51, @
  - id: phone-accepts-letters
    requirement: account-forms.phone
    kind: validation
    hints:
      - Too short and too long aren't the only ways for a phone number to be wrong.
      - Type words where the digits should go.
    severity: low
    severity_reason: The field is optional and orders still go through. The cost is a useless number in the customer's record.
    report:
      title: Phone field accepts and saves letters
      steps:
        - Open Account.
        - Type "call me" in Phone.
        - Tap Save details.
      expected: The number is refused with a message that asks for 10 digits.
      actual: The details are saved with "call me" as the phone number.
    signature:
      subject: phone
      condition: letter, text, word, alphabetic, abc*, call me, not numeric, not digit, alphabet, qwerty, hello, not number
      wrong: accepted, not validation, not check
      correct: refused, only digits
      unless: dash, bracket, parentheses, empty
  - id: password-rejects-spaces
    requirement: account-forms.password
    kind: validation
    hints:
      - The requirement lists four kinds of character. Try a password with each.
      - Some people use a short sentence as their password.
    severity: medium
    severity_reason: Valid, strong passwords are refused with no reason given, but the customer can choose another.
    report:
      title: A valid password is refused when it contains a space
      steps:
        - Open Account.
        - Type "full moon rising" in both password fields.
        - Tap Change password.
      expected: The password is changed, because it has 16 characters and spaces are allowed.
      actual: The shop says "This password isn't allowed." Without the spaces it is accepted.
    signature:
      subject: password
      condition: space, passphrase, sentence
      wrong: refused, is invalid, turned away, turned down
      correct: accepted, change
      unless: too short, 5, 6, 7, not match, space remove
  - id: password-confirmation-ignored
    requirement: account-forms.confirmation
    kind: validation
    hints:
      - Two fields can each be valid and still be wrong together.
      - Make a typo on purpose when you repeat the password.
    severity: high
    severity_reason: A customer who mistypes gets a password that they don't know, and is locked out of their account.
    report:
      title: Password is changed although the repeated password is different
      steps:
        - Open Account.
        - Type moonlight in New password.
        - Type sunlight in Repeat new password.
        - Tap Change password.
      expected: The shop refuses and says that the passwords don't match.
      actual: The shop says "Your password is changed."
    signature:
      subject: password
      condition: different, mismatch, typo, not match, not same, not equal, not identical, not compare, repeat ignore, confirm ignore, ignore repeat, ignore confirm, confirm not, repeat not, confirmation not, confirm check, other password, other text, something else, second box, repeat box, second field
      wrong: accepted, change, update, ignore, not check, not compare, not validate
      correct: refused
      unless: old password, current password
  - id: zip-code-rejects-leading-zero
    requirement: account-forms.zip-code
    kind: validation
    hints:
      - A ZIP code looks like a number, but it is really text. Which ones would change if stored as a number?
      - Check out with a Boston address. Its ZIP codes begin with 0.
    severity: critical
    severity_reason: Everyone in a whole region of the country is unable to order, and there is no way around it.
    report:
      title: Checkout refuses ZIP codes that start with 0
      steps:
        - Add Camp lantern to the basket and go to checkout.
        - Replace the ZIP code with 02116.
        - Tap Place order.
      expected: The order is placed.
      actual: The shop says "Enter a ZIP code of 5 digits." and no order is placed. 97205 works.
    signature:
      subject: zip, zipcode, postal, postcode, post code, index, 0????
      condition: 0????, leading 0, start 0, begin 0, first 0, 0 start, 0 beginning, 0 first
      wrong: refused, is invalid, enter zip, not order, not place
      correct: accepted, order placed
      unless: plus 4, 4 digit, 6 digit, 9 digit, letter, dash, hyphen
