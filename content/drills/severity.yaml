id: severity
title: Severity
description: Judge how much harm a bug does
order: 3
icon: warning
color: rose
lesson: severity-and-priority
prompt: How severe is this bug?
hint: Ask what is lost, by how many people, and whether there is a way around. Ignore how soon it should be fixed.
choices:
  - { id: critical, text: Critical, meaning: "Critical: many cannot buy, large sums go wrong, or private data is exposed." }
  - { id: high, text: High, meaning: "High: ordinary orders lose money, or a main feature fails with no way around." }
  - { id: medium, text: Medium, meaning: "Medium: there is a way around, or the loss is small and rare." }
  - { id: low, text: Low, meaning: "Low: it looks wrong or annoys, and nothing is lost." }
items:
  - evidence: The Pay button does nothing, in every browser.
    answer: critical
    explanation: Nobody can buy.
  - evidence: Changing the order number in a page's URL shows another customer's name and street.
    answer: critical
    explanation: Private data is exposed, however few people have noticed.
  - evidence: Every card is charged 100 times the order's total.
    answer: critical
    explanation: Large sums go wrong on every order.
  - evidence: The phone app crashes at launch on every Android phone. Half of all orders come from it.
    answer: critical
    explanation: A large share of customers cannot even reach the products.
  - evidence: Any password signs in to any account.
    answer: critical
    explanation: Every account's private data is open, even though sign-in seems to work.
  - evidence: Editing a request sets any product's price to one cent, and the order ships.
    answer: critical
    explanation: It takes some skill, but the possible loss has no limit.
  - evidence: A public link downloads every customer's email address. The fix is one line.
    answer: critical
    explanation: The size of the fix says nothing about the harm.
  - evidence: Members are charged $5.00 for delivery on every order. It should be free.
    answer: high
    explanation: Ordinary orders lose money, but the sums are not large and buying still works.
  - evidence: No customer can cancel an order, and support cannot do it for them.
    answer: high
    explanation: A main feature fails with no way around. People can still buy.
  - evidence: "`NIGHT10` takes off $1 instead of $10, for everyone who uses it."
    answer: high
    explanation: Each ordinary coupon order is $9 wrong.
  - evidence: Express delivery is billed at $5.00 instead of $12.00 on every express order.
    answer: high
    explanation: Money that the shop loses counts as much as money that customers lose.
  - evidence: Returns cannot be started, in the shop or through support.
    answer: high
    explanation: A main feature fails, and customers have no other route.
  - evidence: The yearly tax report cannot be produced in any way. It is due in 11 months.
    answer: high
    explanation: The distant date lowers the priority, not the severity.
  - evidence: A once-per-customer $10 coupon works on every order, and regular customers reuse it.
    answer: high
    explanation: The shop loses $10 on ordinary orders, again and again.
  - evidence: The basket's + button does nothing. Typing the quantity works.
    answer: medium
    explanation: A function fails, but there is an easy way around.
  - evidence: About one order in a thousand is rounded one cent too high.
    answer: medium
    explanation: Money is lost, so it is not low. The loss is small and rare.
  - evidence: The invoice link in the email is broken. The same invoice opens from the account page.
    answer: medium
    explanation: The customer can still get the invoice by another route.
  - evidence: Pressing Enter does not start a search. Clicking the Search button does.
    answer: medium
    explanation: One way of using the feature fails, and another works.
  - evidence: A saved address is not filled in at checkout. Typing it again works.
    answer: medium
    explanation: The feature fails, but every customer can still finish the order.
  - evidence: The Remove button in the basket gives an error. Setting the quantity to 0 removes the item.
    answer: medium
    explanation: An error message looks alarming, but a way around exists.
  - evidence: The home page says “Moonbucket” in large letters, an hour before the sale.
    answer: low
    explanation: Nothing is lost or blocked. Its priority is high, and that is a separate question.
  - evidence: An icon on the help page sits three pixels too low.
    answer: low
    explanation: It only looks wrong.
  - evidence: The basket says “1 items”.
    answer: low
    explanation: The grammar is wrong, but the count and the price are right.
  - evidence: The footer shows last year's date. The company's owner is angry about it.
    answer: low
    explanation: Who complains can change the priority. The harm stays the same.
  - evidence: The Pay button is the wrong shade of blue. It is easy to read, and it works.
    answer: low
    explanation: An important page does not make a cosmetic bug severe.
  - evidence: Product photos flicker once while the page loads.
    answer: low
    explanation: Everyone sees it, but it only annoys.
