- id: mobile-first-checks.exam-device-mode
  lesson: mobile-first-checks
  prompt: A teammate offers to test the native Android app in Chrome's device mode. What is the problem?
  options:
    - id: device-mode
      text: Device mode shows only web pages
      correct: true
      explanation: A native app needs a phone or an emulator.
    - id: device-mode-only
      text: Device mode has only iPhone sizes
      explanation: It can be any size.
    - id: device-mode-cannot
      text: Device mode cannot be turned sideways
      explanation: It has a rotate button.
    - id: device-mode-slower
      text: Device mode is slower than any phone
      explanation: It is usually faster.
- id: mobile-first-checks.exam-one-phone
  lesson: mobile-first-checks
  prompt: A layout breaks on one old phone, whose owner uses the largest text size. What is the best next try?
  options:
    - id: same-phone
      text: The same phone, with the normal text size
      correct: true
      explanation: One change shows whether the setting is the trigger.
    - id: new-phone
      text: A new phone, with the normal text size
      explanation: Two things change, so a pass would not say which mattered.
    - id: same-phone-same
      text: The same phone, with the same settings
      explanation: That only repeats the failure.
    - id: website-laptop
      text: The website, on a laptop
      explanation: That is another product.
- id: mobile-interruptions.exam-upload
  lesson: mobile-interruptions
  prompt: Which test is most likely to find a defect in a video upload?
  options:
    - id: switch-from
      text: Switch from Wi-Fi to mobile data halfway through
      correct: true
      explanation: The connection changes while the work is half done.
    - id: switch-from-wi
      text: Switch from Wi-Fi to mobile data before starting
      explanation: The upload then has one steady connection.
    - id: lock-phone
      text: Lock the phone after it has finished
      explanation: Nothing is left to interrupt.
    - id: upload-short
      text: Upload a short video twice on office Wi-Fi
      explanation: That is the easiest case, repeated.
- id: mobile-builds.exam-rates
  lesson: mobile-builds
  prompt: Version A crashed for 200 of 40,000 users. Version B crashed for 50 of 1,000. Which is more stable?
  options:
    - id: value-0-5
      text: A, at 0.5% against 5%
      correct: true
      explanation: Each count is divided by that version's own users.
    - id: b-50
      text: B, at 50 crashes against 200
      explanation: B has far fewer users.
    - id: b-0
      text: B, at 0.5% against 5%
      explanation: The two rates are the wrong way around.
    - id: neither-both
      text: Neither, as both are at 5%
      explanation: 200 of 40,000 is one in two hundred.
- id: mobile-builds.exam-evidence
  lesson: mobile-builds
  prompt: An app crashes at launch on your test phone after an update. What do you do before you try reinstalling?
  options:
    - id: save-crash
      text: Save the crash log, and note both build numbers
      correct: true
      explanation: Reinstalling may remove the data that triggers it.
    - id: clear-apps
      text: Clear the app's data, to start from a clean state
      explanation: That destroys the same evidence.
    - id: update-phones
      text: Update the phone's system to the newest version
      explanation: That changes the setup before you have recorded it.
    - id: wait-see
      text: Wait to see whether customers report it too
      explanation: By then it cannot be taken back.
