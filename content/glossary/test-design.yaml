- id: input
  term: input
  definition: Anything that is given to a program, such as typed text, a chosen option or a file.
  lesson: equivalence-classes
  clue: What you give a program to work on
- id: field
  term: field
  definition: On a screen, a box that you fill in. In a piece of data, one named value, such as the price of a product.
  lesson: equivalence-classes
  clue: A box on a form, or one name with its value
- id: equivalence-class
  term: equivalence class
  definition: A group of inputs that the product should treat in the same way, so that one of them can stand for the rest.
  lesson: equivalence-classes
- id: partition
  term: partition
  definition: Another name for an equivalence class. Dividing inputs into such groups is called equivalence partitioning.
  lesson: equivalence-classes
  clue: A group of values treated alike, or a thin wall
- id: valid
  term: valid
  definition: Allowed by the rules, so that the product should accept it.
  lesson: equivalence-classes
  clue: Allowed by the rules
- id: invalid
  term: invalid
  definition: Not allowed by the rules, so that the product should refuse it.
  lesson: equivalence-classes
  clue: Describes a value that should be refused
- id: scenario
  term: scenario
  definition: A situation to test, described in a sentence. One scenario can lead to several test cases.
  lesson: test-cases
  clue: A situation to test, told in one sentence
- id: test-case
  term: test case
  definition: A written test with a title, preconditions, steps and an expected result, which anyone can repeat.
  lesson: test-cases
- id: precondition
  term: precondition
  definition: Something that must be true before the first step of a test, such as an empty basket.
  lesson: test-cases
- id: test-data
  term: test data
  definition: The accounts, products, files and values that a test uses.
  lesson: test-cases
- id: blocked
  term: blocked
  definition: The result of a test when another problem stops you from reaching the thing that it checks.
  lesson: test-cases
  clue: Neither passed nor failed, as something is in the way
- id: checklist
  term: checklist
  definition: A list of things to test that leaves the exact steps and data to the tester.
  lesson: test-cases
  clue: Things to tick off, with no steps given
- id: boundary
  term: boundary
  definition: The edge of an equivalence class, where one behavior ends and another begins.
  lesson: boundary-values
  clue: The edge where one class meets the next
- id: off-by-one
  term: off-by-one
  definition: Describes a defect in which a limit or a count is wrong by a single step.
  lesson: boundary-values
- id: boundary-value-analysis
  term: boundary value analysis
  definition: Choosing tests at the edges of equivalence classes, with values on both sides of each edge.
  lesson: boundary-values
- id: threshold
  term: threshold
  definition: An amount at which behavior changes, such as the total from which delivery is free.
  lesson: boundary-values
  clue: The amount at which a rule starts to apply
- id: inclusive
  term: inclusive
  definition: Describes a limit whose own value counts, as in “at least 10” or “at most 10”.
  lesson: boundary-values
  clue: Like the limit in “at least ten”
- id: exclusive
  term: exclusive
  definition: Describes a limit whose own value does not count, as in “more than 10” or “less than 10”.
  lesson: boundary-values
  clue: Like the limit in “more than ten”
- id: condition
  term: condition
  definition: A question whose answer affects what the product does, such as whether a customer is a member.
  lesson: decision-tables
  clue: The “if” part of a decision
- id: outcome
  term: outcome
  definition: What the product should do for one set of answers to the conditions. Also called an action.
  lesson: decision-tables
  clue: The “then” part of a decision
- id: decision-table
  term: decision table
  definition: A table that lists the ways to answer a set of conditions, with the outcome of each.
  lesson: decision-tables
- id: rule
  term: rule
  definition: In a decision table, one set of answers to the conditions, together with its outcome.
  lesson: decision-tables
  clue: One line of a decision table
- id: coverage
  term: coverage
  definition: The share of something, such as rules or requirements, that tests have reached.
  lesson: decision-tables
  clue: How much of it your tests have reached
- id: state
  term: state
  definition: The situation that something is in now, which decides what can happen to it next.
  lesson: state-transitions
  clue: Paid, packed or shipped, for an order
- id: event
  term: event
  definition: Something that happens and may change a state, such as a tap or the end of a time limit.
  lesson: state-transitions
  clue: Something that happens and may cause a change
- id: transition
  term: transition
  definition: A move from one state to another, caused by an event.
  lesson: state-transitions
- id: state-diagram
  term: state diagram
  definition: A drawing of states, joined by arrows that show the allowed transitions and their events.
  lesson: state-transitions
- id: guard
  term: guard
  definition: A condition that must be true for a transition to happen.
  lesson: state-transitions
  clue: A condition on an arrow, or a person at a gate
- id: parameter
  term: parameter
  definition: Something that can be given different values, such as the device in a test or a setting passed to a program.
  lesson: pairwise
  clue: A setting that can take several values
- id: combination
  term: combination
  definition: One value for each parameter, used together in a test.
  lesson: pairwise
- id: pairwise
  term: pairwise
  definition: A way of choosing tests so that, for any two parameters, every pair of their values is tried at least once.
  lesson: pairwise
  clue: Covering values two at a time
- id: matrix
  term: matrix
  definition: A grid of rows and columns. A test matrix shows which values each test uses.
  lesson: pairwise
  clue: A grid of tests and their values
- id: constraint
  term: constraint
  definition: A statement that limits which values are possible, such as two settings that cannot be used together.
  lesson: pairwise
- id: happy-path
  term: happy path
  definition: The route through a product on which the user does everything right and nothing goes wrong.
  lesson: exploratory-testing
- id: negative-testing
  term: negative testing
  definition: Trying invalid inputs and actions, to see whether the product handles them well.
  lesson: exploratory-testing
- id: exploratory-testing
  term: exploratory testing
  definition: Learning about a product, designing tests and running them at the same time, so that each result guides the next test.
  lesson: exploratory-testing
- id: charter
  term: charter
  definition: A short mission for exploratory testing. It says where to look, how, and what you hope to learn.
  lesson: exploratory-testing
  clue: An explorer's mission in one sentence
- id: timebox
  term: timebox
  definition: A fixed amount of time given to an activity. When it ends, you stop and decide what comes next.
  lesson: exploratory-testing
  clue: A fixed period, after which you stop
- id: heuristic
  term: heuristic
  definition: A short prompt or rough guide that often helps to find problems, but promises nothing.
  lesson: exploratory-testing
  clue: A rough guide that often works
- id: persona
  term: persona
  definition: An imagined user with particular goals and habits, whose behavior gives you test ideas.
  lesson: exploratory-testing
  clue: An imagined customer whose habits you borrow
