id: state-transitions
title: Cancelled, refunded and on the truck
topic: State transitions
minutes: 10
scenario: order-states
brief:
  time: "03:05"
  sender: warehouse
  message: Order 6112. One telescope. My screen says cancelled and refunded. My shelf says it left on the truck at midnight. I watched it go. Somebody is getting a free look at Saturn.
steps:
  - id: state-transitions.states
    kind: text
    title: The same tap, a different answer
    body: |
      Some things remember what has happened to them. An order is always in exactly one [state](term:state), such as paid or shipped. An [event](term:event), such as a tap or the passing of time, can move it to another. That move is a [transition](term:transition).

      A [state diagram](term:state-diagram) draws states joined by arrows, with an event on each arrow. Here is one for a gift card.

      ```text
      New
       | activate
       v
      Active --freeze---> Frozen
       |     <-unfreeze--
       | spend all
       v
      Empty
      ```

      It has four states and four transitions. No arrow leaves Empty, so that is a **final** state.
  - id: state-transitions.walk
    kind: text
    title: Follow every arrow
    body: |
      To test a transition, reach its starting state, cause the event, and check the new state. One [test case](term:test-case) can follow several arrows.

      | From | Event | Expected |
      | --- | --- | --- |
      | New | Activate | Active |
      | Active | Freeze | Frozen |
      | Frozen | Unfreeze | Active |
      | Active | Spend all | Empty |

      Visiting every state is weaker than following every arrow. You could visit all four with two cards, and never learn that unfreezing is broken.

      Check what else should happen on the way. Activating should also send an email, and unfreezing should leave the card's money untouched. A label can change while the real work is left undone.
  - id: state-transitions.missing-arrows
    kind: text
    title: Try the arrows that are not there
    body: |
      A diagram shows what is allowed. To see what is not, take one event and try it in **every** state.

      | State | Spend all | Transition |
      | --- | --- | --- |
      | New | Refused | Invalid |
      | Active | Becomes Empty | Valid |
      | Frozen | Refused | Invalid |
      | Empty | Refused | Invalid |

      For an [invalid](term:invalid) transition, expect a clear refusal and no change of state.

      The shop often hides the button, but that is not proof. Open the page while the button is there. Change the state from another window. Then tap the button on the old page. Customers do this by accident every day.
  - id: state-transitions.guards
    kind: text
    title: Arrows with a condition
    body: |
      Some transitions happen only if a [condition](term:condition) is true. That condition is a [guard](term:guard), and diagrams show it in square brackets.

      ```text
      Frozen
       | unfreeze [PIN is right]
       v
      Active
      ```

      A guard needs at least two tests from the same state.

      | PIN | Expected state |
      | --- | --- |
      | Right | Active |
      | Wrong | Still Frozen |

      When the guard holds a number, such as “within 14 days”, test both sides of its [boundary](term:boundary).
  - id: state-transitions.name-parts
    kind: task
    task:
      type: match
      prompt: “A delivered order becomes returned when the customer sends it back, if no more than 30 days have passed.” Name each part.
      pairs:
        - id: state
          left: Delivered
          right: State
          explanation: The order rests here until something happens to it.
        - id: event
          left: The customer sends it back
          right: Event
          explanation: This happens at one moment and asks for a change.
        - id: guard
          left: No more than 30 days have passed
          right: Guard
          explanation: It causes nothing by itself. It decides whether the change is allowed.
        - id: transition
          left: From delivered to returned
          right: Transition
          explanation: This is the whole move, the arrow in a diagram.
      hints:
        - Picture the sentence as two boxes and an arrow.
        - Which part is a box, and which is the arrow itself?
        - Of the other two, one happens, and one is only true or false.
      explanation: An event causes a transition from one state to another, if its guard is true.
  - id: state-transitions.one-walk
    kind: task
    task:
      type: order
      prompt: A product review starts as a Draft. Order the events so that one test follows every arrow exactly once.
      evidence: |
        | From | Event | To |
        | --- | --- | --- |
        | Waiting | Approve | Public |
        | Draft | Submit | Waiting |
        | Public | Delete | Deleted |
        | Rejected | Correct | Waiting |
        | Waiting | Reject | Rejected |
      items:
        - id: submit
          text: Submit
          explanation: It is the only event that leaves Draft.
        - id: reject
          text: Reject
          explanation: Take this arrow first. After approval, the review never returns to Waiting.
        - id: correct
          text: Correct
          explanation: It is the only way out of Rejected, and leads back to Waiting.
        - id: approve
          text: Approve
          explanation: On the second visit to Waiting, take the arrow that is left.
        - id: delete
          text: Delete
          explanation: It needs a Public review, and leads to a final state.
      hints:
        - After each event, note which state the review is in.
        - Two arrows leave Waiting, so you must be there twice.
        - Only one of those two arrows lets you come back.
      explanation: Draft, Waiting, Rejected, Waiting, Public, Deleted. One test follows all five transitions.
  - id: state-transitions.count-transitions
    kind: task
    task:
      type: typed
      prompt: Now draw the life of an order. How many valid transitions does it have?
      evidence: |
        An order goes from **placed** to **paid** to **packed** to **shipped** to **delivered**.

        It can be **cancelled** while it is placed, paid or packed. A delivered order can be **returned**.
      accepted: ["8", "eight", "8 transitions", "eight transitions", "8 arrows"]
      mistakes:
        - answers: ["7", "seven"]
          explanation: That is the number of states. Count the arrows between them.
        - answers: ["6", "six"]
          explanation: You may have counted cancelling once. It is a separate arrow from each state that allows it.
        - answers: ["9", "nine"]
          explanation: Check the main route. Five states in a line are joined by four arrows.
      hints:
        - Draw a box for each state, and count arrows rather than boxes.
        - Start with the main route, from the first state to delivery.
        - Add one arrow for each state that allows cancelling, and one for the return.
      explanation: Four arrows on the main route, three to cancelled and one to returned make eight.
  - id: state-transitions.invalid-cancel
    kind: task
    task:
      type: multi
      prompt: You will try the Cancel event in each of these states. In which should the shop refuse it?
      evidence: An order goes placed, paid, packed, shipped, delivered. It can be cancelled until it is shipped. Cancelled is a final state, and reaching it refunds any money paid.
      options:
        - id: paid
          text: Paid
          explanation: Having paid does not prevent cancelling. The customer gets a refund.
        - id: packed
          text: Packed
          explanation: The box is closed but has not left, so this is the last state that allows it.
        - id: shipped
          text: Shipped
          correct: true
          explanation: The goods have left, so a refund would give them away.
        - id: delivered
          text: Delivered
          correct: true
          explanation: This comes after shipping. The customer must use a return instead.
        - id: cancelled
          text: Cancelled
          correct: true
          explanation: This is a final state. A second cancellation could pay a second refund.
      hints:
        - Find the states that have no Cancel arrow leaving them.
        - The rule names the point at which cancelling stops. What comes after it?
        - Think also about the same event happening twice.
      explanation: Invalid transitions include events that come too late, and events that are repeated.
  - id: state-transitions.old-page
    kind: task
    task:
      type: single
      prompt: Tomas says, “Impossible. A shipped order has no Cancel button.” Which test could show how order 6112 was cancelled after it left?
      options:
        - id: old-page
          text: Open a packed order, ship it from another window, then tap Cancel in the old one
          correct: true
          explanation: The old page still has its button, so the event reaches an order that is already shipped.
        - id: look
          text: Ship a packed order, open its page, then look for a Cancel button
          explanation: This confirms that the button is hidden. The event is never tried.
        - id: valid
          text: Open a packed order, tap Cancel, then check that the refund is paid
          explanation: That is a valid transition, and the goods never leave.
        - id: reload
          text: Open a packed order, ship it from another window, then reload the page
          explanation: Reloading removes the button, so you lose the chance to send the event.
      hints:
        - You need the Cancel event to arrive while the order is shipped.
        - A page shows the state as it was when the page was opened.
        - Keep the button on your screen while the state changes behind it.
      explanation: Hiding a button does not forbid a transition. The shop must check the state when the event arrives.
resolution:
  time: "03:41"
  title: A page left open since dinner
  body: The customer had opened her order while it was packed, and tapped Cancel hours later. The shop hid the button on shipped orders, but never checked the state when the tap arrived. Tomas adds the check. Priya calls the customer, who decides to keep the telescope and pay for it. You can now test the moves that a product allows, and the ones that it must refuse.
cards:
  - id: state-transitions.card-transition
    front: What is a transition?
    back: A move from one state to another, caused by an event.
  - id: state-transitions.card-guard
    front: What is a guard on a transition?
    back: A condition that must be true for the move to happen.
  - id: state-transitions.card-invalid
    front: What do you expect when you try an invalid transition?
    back: A clear refusal, with no change of state.
  - id: state-transitions.card-stronger
    front: Which is stronger, visiting every state or following every transition?
    back: Following every transition. A state may have several ways in, and only one may be broken.
  - id: state-transitions.card-old-page
    front: How can you try an event whose button is hidden in the current state?
    back: Open the page earlier, change the state elsewhere, then use the old page.
questions:
  - id: state-transitions.question-lock
    prompt: An account locks after three wrong passwords in a row. A right password resets the count. What is its state after wrong, wrong, right, wrong?
    options:
      - id: one
        text: Open, with one wrong try counted
        correct: true
        explanation: The right password reset the count, and one wrong try followed.
      - id: locked
        text: Locked, with three wrong tries counted
        explanation: There were three in all, but they were not in a row.
      - id: none
        text: Open, with no wrong tries counted
        explanation: The count was reset, but the last try came after that.
      - id: two
        text: Open, with two wrong tries counted
        explanation: The right password resets the whole count. It does not just remove one try.
  - id: state-transitions.question-choose-technique
    prompt: Which product behavior is best tested with a state diagram?
    options:
      - id: subscription
        text: A subscription that can be paused, resumed and ended
        correct: true
        explanation: What each action does depends on what has happened before.
      - id: price
        text: A price that depends on age, day and membership
        explanation: Those conditions are all known at once, which suits a decision table.
      - id: length
        text: A message that may hold up to 160 characters
        explanation: That is a limit, which suits boundary values.
      - id: files
        text: An upload that takes three kinds of picture file
        explanation: Those are groups of inputs, which suit equivalence classes.
  - id: state-transitions.question-side-effect
    prompt: You cancel a paid order, and its label changes to “Cancelled”. What else belongs in the test of this transition?
    options:
      - id: effects
        text: The money and the stock go back
        correct: true
        explanation: A transition includes the work that goes with it, and not only the label.
      - id: nothing
        text: Nothing, as the new state is shown
        explanation: The label could be right while the customer never gets a refund.
      - id: other-state
        text: A delivered order can be returned
        explanation: That is a different transition, with its own test.
      - id: new-order
        text: A new order starts out as “Placed”
        explanation: That checks the first state of another order, and says nothing about cancelling.
  - id: state-transitions.question-guard
    prompt: An auction moves from Open to Sold when its time ends, if it has at least one bid. Which two tests check the guard?
    options:
      - id: both
        text: Time ends with one bid, and ends with no bids
        correct: true
        explanation: The event is the same, and the guard is true once and false once.
      - id: both-true
        text: Time ends with one bid, and with ten bids
        explanation: The guard is true in both, so a missing guard would go unnoticed.
      - id: no-event
        text: Time is left with one bid, and with no bids
        explanation: The event has not happened, so the guard is never asked.
      - id: mixed
        text: Time ends with one bid, and is left with none
        explanation: The auction without bids never meets the event.
  - id: state-transitions.question-all-states
    prompt: A door can be Open, Closed or Locked. Your test starts at Open, closes the door and locks it. What have you covered?
    options:
      - id: states-only
        text: Every state, but not every transition
        correct: true
        explanation: You never unlocked the door or opened it.
      - id: everything
        text: Every state and every valid transition
        explanation: The arrows that lead back are separate transitions.
      - id: transitions-only
        text: Every transition, but not every state
        explanation: You were in all three states, and followed only two arrows.
      - id: invalid
        text: Every state and one invalid transition
        explanation: Both moves were allowed. Opening the locked door would be an invalid one.
