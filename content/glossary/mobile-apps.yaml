- id: platform
  term: platform
  definition: The system that an app runs on, such as Android or iOS.
  lesson: mobile-first-checks
  clue: Android or iOS, for example
- id: native
  term: native
  definition: Said of an app that is installed on a phone and built from the platform's own controls.
  lesson: mobile-first-checks
  clue: Built from the phone's own controls
- id: hybrid
  term: hybrid
  definition: Said of an installed app that shows web pages inside it.
  lesson: mobile-first-checks
  clue: Part app and part web page
- id: emulator
  term: emulator
  definition: A program that imitates a whole device, such as an Android phone, on a computer.
  lesson: mobile-first-checks
  clue: A pretend Android phone
- id: simulator
  term: simulator
  definition: A program that imitates how a device behaves, without imitating its hardware. Apple's pretend iPhone is one.
  lesson: mobile-first-checks
  clue: A pretend iPhone
- id: gesture
  term: gesture
  definition: A movement of the fingers on a screen, such as a tap, a swipe or a pinch.
  lesson: mobile-first-checks
  clue: A swipe, a pinch or a long press
- id: fragmentation
  term: fragmentation
  definition: The great variety of makers, screens and system versions among the phones that an app must work on.
  lesson: mobile-first-checks
- id: interruption
  term: interruption
  definition: Anything that takes a user away from an app in the middle of a task, such as a call.
  lesson: mobile-interruptions
- id: permission
  term: permission
  definition: A user's consent for an app to use something private, such as the camera or the location.
  lesson: mobile-interruptions
- id: offline
  term: offline
  definition: Without a network connection.
  lesson: mobile-interruptions
  clue: With no connection at all
- id: throttle
  term: throttle
  definition: To slow a connection on purpose, to see how a product behaves on a poor network.
  lesson: mobile-interruptions
  clue: To slow a connection on purpose
- id: proxy
  term: proxy
  definition: A program that sits between a client and a server, and can show or change the messages that pass.
  lesson: mobile-interruptions
  clue: It sits between the phone and the server
- id: deep-link
  term: deep link
  definition: A link that opens one particular screen inside an app.
  lesson: mobile-interruptions
- id: apk
  term: APK
  definition: The file from which an Android app is installed.
  lesson: mobile-builds
  clue: An Android app, as a file
- id: beta
  term: beta
  definition: A version that volunteers use before it is released to everyone.
  lesson: mobile-builds
  clue: An early version for volunteers
- id: crash
  term: crash
  definition: A failure in which a program closes without being asked to.
  lesson: mobile-builds
  clue: The app suddenly closes
- id: upgrade
  term: upgrade
  definition: Installing a newer version over an older one, keeping its data.
  lesson: mobile-builds
  clue: A new version installed over the old
- id: rollout
  term: rollout
  definition: Giving a new version to users, often to a small share first and then to more.
  lesson: mobile-builds
  clue: A release that reaches users in stages
- id: logcat
  term: logcat
  definition: The tool that shows an Android device's log, including the stack traces of crashes.
  lesson: mobile-builds
  clue: Android's log viewer
