id: mobile-apps
title: Mobile apps
description: Devices, interruptions and crashes
order: 7
icon: phone-portrait
color: pink
sections:
  - title: Choose devices
    body: |
      Start from what your customers use. Then cover:

      - The oldest and the newest supported system version
      - The smallest screen, and a tablet
      - One slow phone with little memory
      - The largest text size, and dark mode
  - title: Interrupt it
    body: |
      Do each in the middle of a form, and again during a payment.

      | Do this | Expect |
      | --- | --- |
      | Take a call | The same screen afterward |
      | Rotate the phone | Typed text stays |
      | Airplane mode | A clear message and a retry |
      | Wi-Fi to mobile data | No second order |
      | Close the app by force | Saved work returns |
      | Deny a permission | The rest still works |
  - title: Install and update
    body: |
      - Install fresh, and also **over** the version in the store.
      - After an update, the sign-in and the basket are still there.
      - The old version still works with the new server.
      - A deep link opens the right screen, signed in or not.
  - title: Report a crash
    body: On an iPhone, crash logs are in Settings, Privacy & Security, Analytics & Improvements, Analytics Data. On Android, turn on USB debugging and connect a computer.
    snippets:
      - label: Save Android's crash log
        language: bash
        code: adb logcat -b crash -d > crash.txt
      - label: Details for the report
        language: text
        code: |
          App version and build:
          Fresh install or update:
          Device and system version:
          Network:
          Permissions:
          Time of the crash:
