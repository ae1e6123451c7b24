id: mobile-interruptions
title: The order that went into a tunnel
topic: Interruptions, permissions, poor networks and proxies
minutes: 10
brief:
  time: 00:50
  sender: support
  message: "From one of the first people to try the app: “I pressed Pay on the train, and then came the tunnel. It said PAYMENT FAILED, so I bought the blanket somewhere else. Today your blanket arrived.” She now has two blankets, and is not happy with either."
steps:
  - id: mobile-interruptions.interruptions
    kind: text
    title: A phone has other things to do
    body: |
      An [interruption](term:interruption) takes the user away in the middle of a task. The app goes into the **background**, where the system may close it to free memory.

      | Interrupt with | Then check |
      | --- | --- |
      | A call or an alarm | It continues where it was |
      | Another app, or the lock button | Typed text is kept |
      | Closing the app completely | Saved work is still there |

      Timing is everything. Interrupt while something is half done: a form, an upload or a payment.

      An app can also be entered from the side. A [deep link](term:deep-link), in an email or a notification, opens one particular screen. Try it with the app open, closed and signed out.
  - id: mobile-interruptions.permissions
    kind: text
    title: The user may say no
    body: |
      An app needs a [permission](term:permission) to use the camera, the location or notifications. Developers nearly always tap Allow, so test the other answers.

      | The user | A good app |
      | --- | --- |
      | Allows it | Uses the feature |
      | Refuses | Explains, and offers another way |
      | Allows it only once | Asks again later |
      | Removes it in Settings | Notices, and does not break |

      After a refusal, the system may stop showing the question. The app should then point to Settings.

      It should also ask at a moment that makes sense, such as when you tap Scan. Open your own phone's Settings, remove an app's camera permission, and see how it copes.
  - id: mobile-interruptions.networks
    kind: image
    title: Make the network worse
    body: |
      Office Wi-Fi hides defects. To [throttle](term:throttle) a connection is to slow it on purpose. For web pages, use the marked menu in DevTools. Here is one action at full speed, on 3G and [offline](term:offline).

      On a phone, use airplane mode, and also switch from Wi-Fi to mobile data in the middle of a task.

      Slow is often worse than offline, because the app waits and people tap again. The hardest case is a connection that breaks **after** the request has left. The server does the work, and the app never hears about it.
    image:
      file: mobile-interruptions/offline.webp
      alt: The Network panel with the marked throttling menu set to Offline. Of three requests, the first took milliseconds, the second took about two seconds and the third failed.
  - id: mobile-interruptions.proxy
    kind: text
    title: A Network panel for apps
    body: |
      A native app has no DevTools. A [proxy](term:proxy), such as Charles or mitmproxy, is a program that sits between the phone and the server and shows each request.

      ```text
      app  <->  proxy  <->  server
      ```

      It can also delay, change or drop a message, so you can cause the same bad luck every time.

      You set the phone's Wi-Fi to use the proxy on your computer. To read [HTTPS](term:https), the phone must also trust the proxy's **certificate**, its proof of identity. Many apps allow that only in a test build.

      Use a test phone and test accounts, since the proxy can see passwords. Remove the certificate afterward.
  - id: mobile-interruptions.choose-tool
    kind: task
    task:
      type: match
      prompt: How do you create each situation on purpose?
      pairs:
        - id: airplane-mode
          left: No connection at all
          right: Airplane mode, with Wi-Fi off
          explanation: Nothing can leave the phone.
        - id: throttling
          left: Pictures that take ten seconds
          right: Throttling
          explanation: Everything arrives, slowly.
        - id: proxy-changes
          left: A 500 from a healthy server
          right: A proxy that changes the response
          explanation: The app receives what you choose.
        - id: apps-page
          left: A camera that was allowed yesterday, and is not today
          right: The app's page in Settings
          explanation: Permissions can be removed at any time.
      hints:
        - One of these is not about the network.
        - Which one needs a message to be edited?
        - Slow and absent are different conditions.
      explanation: You do not have to wait for bad luck. You can arrange it.
  - id: mobile-interruptions.refused
    kind: task
    task:
      type: multi
      prompt: You refuse the camera when the app offers to scan a gift card. Which two results are defects?
      options:
        - id: scan-screen
          text: The scan screen stays black, with no message or way back
          correct: true
          explanation: The customer is stuck, and is not told why.
        - id: shop-cannot
          text: The shop cannot be opened until you allow the camera
          correct: true
          explanation: Shopping does not need a camera.
        - id: app-offers
          text: The app offers a box for typing the card's number
          explanation: That is another way to finish the task.
        - id: tapping-scan
          text: Tapping Scan again explains how to allow it in Settings
          explanation: The system may not ask again, so this is helpful.
      hints:
        - Refusing is a normal choice.
        - Which features really need the camera?
        - Look for results that leave the customer unable to go on.
      explanation: A refused permission should cost only the feature that needs it.
  - id: mobile-interruptions.deep-link
    kind: task
    task:
      type: single
      prompt: You are signed out, and tap “Track order 6240” in an email. The app asks you to sign in, and you do so as the order's owner. What should it show?
      options:
        - id: order-6240
          text: Order 6240
          correct: true
          explanation: The app should remember where the link was going.
        - id: home-screen
          text: The home screen
          explanation: Then the link did nothing but open the app.
        - id: list-all
          text: A list of all your orders
          explanation: The link named one order, and you would have to find it again.
        - id: email-again
          text: The email again
          explanation: You would have to tap the link a second time.
      hints:
        - Why did you tap the link?
        - Signing in was only an interruption.
        - A good app continues where it was.
      explanation: A deep link should survive the sign-in that interrupts it.
  - id: mobile-interruptions.tunnel
    kind: task
    task:
      type: order
      prompt: Use a proxy to build the tunnel, for a test order. Put the steps in order.
      items:
        - id: set-proxy
          text: Set the proxy to drop the payment's response
          explanation: The rule must be ready before the request is made.
        - id: tap-pay
          text: Tap Pay in the app
          explanation: The request passes through and reaches the server.
        - id: wait-until
          text: Wait until the app gives up, and note its message
          explanation: This is what the customer saw.
        - id: compare-message
          text: Compare that message with the order on the server
          explanation: This shows whether the app told the truth.
      hints:
        - A response comes back too fast to catch by hand.
        - The app's message appears only after the tap.
        - You need the message before you can compare it.
      explanation: The request gets through and the answer does not, exactly as on the train.
  - id: mobile-interruptions.diagnose
    kind: task
    task:
      type: single
      prompt: These are your results. What is the defect?
      evidence: |
        | What is lost | The app says | The server has |
        | --- | --- | --- |
        | Nothing | Thank you | Paid |
        | The request | Payment failed | Not paid |
        | The response | Payment failed | Paid |
      options:
        - id: app-treats
          text: The app treats no answer as a failed payment
          correct: true
          explanation: It cannot know that, and should ask the server when it can.
        - id: server-takes
          text: The server takes payments that it never received
          explanation: When the request was lost, nothing was paid.
        - id: server-should
          text: The server should undo a payment if its answer is lost
          explanation: It cannot reliably know that its answer was lost.
        - id: app-should
          text: The app should say “Thank you” whenever it hears nothing
          explanation: That would be untrue when the request is lost.
      hints:
        - In which row do the app and the server disagree?
        - Can the app tell the last two rows apart?
        - What does it really know at that moment?
      explanation: Silence means “unknown”. The app must check the order before it says either yes or no.
  - id: mobile-interruptions.expected
    kind: task
    task:
      type: gap
      prompt: Show Tomas why it matters. How many times does this customer pay in each case?
      evidence: She sees “Payment failed”, waits for the tunnel to end, and orders the blanket again. This time, nothing is lost.
      text: "Payments, if her first request was lost: {{request}}. Payments, if only its response was lost: {{response}}."
      gaps:
        - id: request
          accepted: ["1", one, once, 1 time, 1 payment]
          explanation: The server never heard of the first order, so only the second is paid.
          mistakes:
            - answers: ["2", two, twice]
              explanation: The first request never reached the server, so it took no money.
            - answers: ["0", zero, none]
              explanation: Count her second order too. It went through.
        - id: response
          accepted: ["2", two, twice, 2 times, 2 payments]
          explanation: The server took the first payment before its answer was lost, and then took the second.
          mistakes:
            - answers: ["1", one, once]
              explanation: That is what the app believes. The server had already taken the first payment.
      hints:
        - Count what the server did, and not what the app said.
        - In which case did the server hear about her first order?
        - Losing an answer does not undo the work.
      explanation: The app shows the same message in both cases, so the customer cannot know whether it is safe to order again.
resolution:
  time: 01:35
  title: Light at the end
  body: "The app now says “Checking your payment”, and asks the server when the signal returns. Priya refunds the blanket. You can test an app as people really use it: interrupted, refusing things and badly connected."
cards:
  - id: mobile-interruptions.card-when
    front: When is the best moment to interrupt an app?
    back: While something is half done, such as a form or a payment.
  - id: mobile-interruptions.card-permission
    front: Besides Allow, which permission cases do you test?
    back: Refused, allowed only once, and removed later in Settings.
  - id: mobile-interruptions.card-deep-link
    front: In which three states do you try a deep link?
    back: With the app open, closed and signed out.
  - id: mobile-interruptions.card-proxy
    front: What does a proxy let a tester do?
    back: See an app's requests, and delay, change or drop them.
  - id: mobile-interruptions.card-lost
    front: Why is a lost response worse than a lost request?
    back: The server has done the work, but the app does not know it.
questions:
  - id: mobile-interruptions.question-code
    prompt: An app sends a sign-in code by email. You switch to the mail app and back, and the app has returned to its first screen. How serious is that?
    options:
      - id: serious-task
        text: Serious, as the task itself makes people switch apps
        correct: true
        explanation: Many customers could never finish signing in.
      - id: minor-few
        text: Minor, as few people switch apps while signing in
        explanation: They have to, to read the code.
      - id: not-defect
        text: Not a defect, as the system may close any app
        explanation: It may, so the app has to be ready for it.
      - id: not-defect-code
        text: Not a defect, as the code did arrive
        explanation: There is nowhere left to type it.
  - id: mobile-interruptions.question-slow
    prompt: Which defect is throttling most likely to reveal?
    options:
      - id: button-can
        text: A button that can be tapped again while it waits
        correct: true
        explanation: At full speed, the wait is too short to notice.
      - id: total-calculated
        text: A total that is calculated wrongly
        explanation: That would be wrong at any speed.
      - id: label-cut
        text: A label that is cut off when the text size is largest
        explanation: That depends on a text setting.
      - id: missing-camera
        text: A missing camera permission
        explanation: That has nothing to do with the network.
  - id: mobile-interruptions.question-certificate
    prompt: A test phone uses your proxy. You can see which hosts the app calls, but cannot read its HTTPS requests. What is the likely reason?
    options:
      - id: app-does
        text: The app does not trust the proxy's certificate
        correct: true
        explanation: Without that trust, the proxy cannot open the messages.
      - id: phone-airplane
        text: The phone is in airplane mode
        explanation: Then you would see no calls.
      - id: app-lacks
        text: The app lacks the location permission
        explanation: That does not affect encryption.
      - id: connection-being
        text: The connection is being throttled
        explanation: Slow messages can still be read.
  - id: mobile-interruptions.question-offline
    prompt: You save a note with no connection. The app says “Saved”, and after a restart the note is gone. What is the defect?
    options:
      - id: claimed-save
        text: It claimed to save, and lost the note
        correct: true
        explanation: It should keep the note for later, or say that it cannot.
      - id: let-type
        text: It let you type a note without a connection
        explanation: Typing offline is useful.
      - id: did-not
        text: It did not switch the Wi-Fi on
        explanation: That is the user's choice.
      - id: none-saving
        text: None, as saving needs a connection
        explanation: Then it must not say “Saved”.
  - id: mobile-interruptions.question-removed
    prompt: An app worked with your location yesterday. Which test checks that it does not just assume it still may?
    options:
      - id: remove-permission
        text: Remove the permission, then use the map
        correct: true
        explanation: The app has to notice the change.
      - id: reinstall-tap
        text: Reinstall it, and tap Allow
        explanation: That is the allowed case again.
      - id: use-map
        text: Use the map on a slow and unsteady connection
        explanation: That tests the network.
      - id: turn-phone
        text: Turn the phone sideways on the map
        explanation: That tests rotation.
