id: test-techniques
title: Test design
description: Choose the technique for the job
order: 7
icon: grid
color: pink
lesson: exploratory-testing
prompt: Which technique fits best?
hint: Look at the shape of the problem. Is it groups, an edge, combined rules, a history, too many setups, or the unknown?
choices:
  - { id: classes, text: Equivalence classes, meaning: Equivalence classes take one value from each group that is treated alike. }
  - { id: boundaries, text: Boundary values, meaning: Boundary values test both sides of the point where a range ends. }
  - { id: table, text: Decision table, meaning: A decision table lists the outcome of every mix of a few conditions. }
  - { id: states, text: State transitions, meaning: State transitions test what may happen next after what has already happened. }
  - { id: pairwise, text: Pairwise, meaning: Pairwise covers every pair of values when there are too many setups to try. }
  - { id: exploratory, text: Exploratory testing, meaning: Exploratory testing learns the product and designs tests at the same time. }
items:
  - evidence: The shop delivers to 40 countries in three price zones. You have time for three orders.
    answer: classes
    distractors: [boundaries, pairwise, states]
    explanation: Countries in one zone are treated alike, and they do not form a range, so there is no edge.
  - evidence: A review accepts JPEG and PNG files, and refuses every other type.
    answer: classes
    distractors: [boundaries, states, pairwise]
    explanation: Try each accepted type and one refused type. File types do not form a range.
  - evidence: A colleague tested quantities 3, 4, 5 and 6. You want to show that one of them was enough.
    answer: classes
    distractors: [table, pairwise, exploratory]
    explanation: All four are in the middle of the same valid group.
  - evidence: A coupon code can be active, expired or unknown, and each kind has its own message.
    answer: classes
    distractors: [boundaries, pairwise, exploratory]
    explanation: One input falls into three groups, so one code from each covers it.
  - evidence: A ZIP code field might get digits, letters, symbols or nothing at all.
    answer: classes
    distractors: [table, states, pairwise]
    explanation: Each kind of input is a group, and one sample stands for it.
  - evidence: You suspect that the developer typed `>` where the rule needs `>=`.
    answer: boundaries
    distractors: [classes, table, pairwise]
    explanation: The two differ only at the limit. A value from the middle of a group misses it.
  - evidence: The longest delivery instruction has just changed from 100 to 120 characters.
    answer: boundaries
    distractors: [table, states, pairwise]
    explanation: Test 120 and 121, and check that 101 now works.
  - evidence: A sale ends at midnight. You must show that it stops neither early nor late.
    answer: boundaries
    distractors: [classes, pairwise, exploratory]
    explanation: Time is a range too. Try the last moment of the sale and the first one after it.
  - evidence: Baskets of $60 and $90 get the right delivery price. One of exactly $75 does not.
    answer: boundaries
    distractors: [classes, states, pairwise]
    explanation: Both groups work in the middle, and the bug sits where they meet.
  - evidence: The delivery price depends on membership, express or standard, and whether the total reaches $75.
    answer: table
    distractors: [states, pairwise, exploratory]
    explanation: Three yes-or-no conditions make only eight rules, so you can test them all.
  - evidence: A refund needs a receipt and an unopened box, unless the product is faulty.
    answer: table
    distractors: [boundaries, states, pairwise]
    explanation: Words such as “and” and “unless” show conditions that combine into one outcome.
  - evidence: Two discount rules may overlap. You want to find the mixes that the requirement forgot.
    answer: table
    distractors: [boundaries, classes, states]
    explanation: A mix with no known outcome shows up as an empty cell.
  - evidence: A customer may write a review only if she is signed in, bought the product, and is not blocked.
    answer: table
    distractors: [boundaries, pairwise, exploratory]
    explanation: Each condition must be able to refuse the review by itself.
  - evidence: An order is placed, paid, packed, shipped and delivered. It can be cancelled only at some of these points.
    answer: states
    distractors: [boundaries, classes, pairwise]
    explanation: Try the cancel event in each state, including those that must refuse it.
  - evidence: An account can be locked, unlocked by an email link, and then locked again.
    answer: states
    distractors: [classes, table, pairwise]
    explanation: The same password gives different results depending on what happened before.
  - evidence: A membership can be paused, resumed and ended. Resuming an ended one must be impossible.
    answer: states
    distractors: [boundaries, pairwise, classes]
    explanation: That is an invalid transition, which a state table makes easy to spot.
  - evidence: A password reset link must work once, and never again after it is used.
    answer: states
    distractors: [boundaries, pairwise, table]
    explanation: Using the link moves it to a state that it must not leave.
  - evidence: Checkout must work in 4 browsers, 3 languages, 3 screen sizes and 4 ways to pay. You have time for 20 runs.
    answer: pairwise
    distractors: [table, boundaries, states]
    explanation: There are 144 setups, but about 16 runs can cover every pair of values.
  - evidence: The app has ten independent on-or-off settings. Past bugs came from two settings clashing.
    answer: pairwise
    distractors: [table, states, boundaries]
    explanation: A full table would have 1,024 rules. Covering each pair takes fewer than ten runs.
  - evidence: A gift box comes in 5 sizes, 6 papers, 4 ribbons and 3 cards. Every mix should simply work.
    answer: pairwise
    distractors: [table, boundaries, states]
    explanation: No rule links the 360 mixes to different outcomes, so covering pairs is a fair sample.
  - evidence: You must choose a few test phones that mix maker, system version, screen size and language.
    answer: pairwise
    distractors: [boundaries, table, exploratory]
    explanation: Device bugs often need two factors together, such as a small screen and a long language.
  - evidence: A new wish list arrives with no requirements. You have 45 minutes to learn its risks.
    answer: exploratory
    distractors: [table, pairwise, boundaries]
    explanation: The other techniques need rules to work from. Write a charter and take notes.
  - evidence: Every written test passes, yet customers say that checkout “acts strangely”.
    answer: exploratory
    distractors: [classes, pairwise, boundaries]
    explanation: The problem lies where no test looks, so let each result suggest your next step.
  - evidence: You want to see what a hurried, distracted customer could run into anywhere in the shop.
    answer: exploratory
    distractors: [table, classes, pairwise]
    explanation: Playing a persona finds paths that nobody wrote down.
  - evidence: You just found two unrelated bugs in search. You have half an hour to follow your hunches there.
    answer: exploratory
    distractors: [pairwise, table, states]
    explanation: Bugs cluster, and a short timeboxed session follows the clues while they are fresh.
