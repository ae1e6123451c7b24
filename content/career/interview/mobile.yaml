id: mobile
title: Mobile apps
order: 8
kind: technical
icon: phone-portrait
questions:
  - id: mobile.versus-web
    lesson: mobile-first-checks
    prompt: How is testing a mobile app different from testing a website?
    points:
      - text: There are many devices, screen sizes and system versions
        cues: different/many/lots device/screen/sizes/versions, fragmentation, android ios, all/loads/hundreds device
      - text: Interruptions and changing networks are normal
        cues: interruption/call/offline/network/signal/wifi/background, data connection, 4g/5g/notifications
        lesson: mobile-interruptions
      - text: Touch, permissions, rotation and battery matter
        cues: gesture/swipe/touch/permission/rotate/rotation/battery/gps/camera/orientation, tap/pinch/landscape/portrait/thumb/fingers
      - text: Apps are installed and updated through stores
        cues: install/installation/update/upgrade/store
        lesson: mobile-builds
    follow_up: Why is a bug in a released app more costly than one on a website?
    strong_answer: There are many devices, with different screens and versions of Android and iOS. A phone is also interrupted all the time, by calls, by switching apps and by losing the network. I have to test gestures, rotation, permissions and the keyboard covering fields. And an app is installed and updated through a store, so I test upgrades, and old versions stay in use long after we fix something.

  - id: mobile.devices
    lesson: mobile-first-checks
    prompt: You can have only four phones for testing. How do you choose them?
    points:
      - text: Start from what your customers use
        cues: analytics/statistics/stats/popular, user use/have/most, market share, user own/actually, most common/used
      - text: Cover both platforms, with old and new system versions
        cues: android ios/iphone/apple, old/oldest/older new/newest/latest/version, samsung iphone, both platforms
      - text: Include a small screen and a slow, cheap model
        cues: small/cheap/budget/slow/weak, low end, screen size, big/large little/tiny, underpowered/lowend
    follow_up: How would you cover the phones that you do not have?
    strong_answer: I look at the analytics to see what our customers really use. I would take the most popular iPhone and the most popular Android, both on a recent system. The third would run the oldest version that we support, and the fourth would be a cheap model with a small screen and little memory, because that is where layout and speed problems show first.

  - id: mobile.emulator
    lesson: mobile-first-checks
    prompt: When is an emulator enough, and when do you need a real device?
    points:
      - text: Emulators are quick and cheap for layouts and many versions
        cues: layout/cheap/free/early/quick/sizes/versions, first/initial look, screen size, development
      - text: Real devices show hardware, speed, battery and network behavior
        cues: camera/battery/gps/sensor/hardware/performance/bluetooth/fingerprint, real/actual speed/feel/touch/network/calls
      - text: Check on a real device before the release
        cues: before release/ship/shipping/launch/live, final check/pass/testing, go/goes live, always real, end real
    follow_up: A bug appears only on the emulator. Do you report it?
    strong_answer: An emulator is good early on, because it is quick and lets me check layouts on many screen sizes and system versions. It borrows the power and network of my computer, though. For the camera, the fingerprint reader, battery use, real performance and how it feels under a thumb, I need a real phone. I always run the main flows on real devices before a release.

  - id: mobile.interruptions
    lesson: mobile-interruptions
    prompt: What could interrupt a payment in a mobile app, and what would you check?
    points:
      - text: Calls, notifications, locking the screen and switching apps
        cues: call/notification/lock/background/alarm, switch/switching apps, ring/rings/text/message/minimize, battery dies/low
      - text: A lost or changing network
        cues: network/connection/signal/wifi/offline/airplane/internet
      - text: The app recovers with a clear status and no double charge
        cues: twice/double/duplicate, resume/resumes/recover/recovers, not lost/lose, charged/paid/pay once/2/again, come/comes back, went through
    follow_up: The connection drops just after you tap Pay. What should the screen say?
    strong_answer: A call can come in, the screen can lock, or the customer can switch to their bank app and the system can close ours. The network can also drop or move from Wi-Fi to mobile data. I trigger each of those just before and just after tapping Pay. The app should recover and say clearly whether the payment went through, the basket should survive, and nobody should be charged twice.

  - id: mobile.update
    lesson: mobile-builds
    prompt: How do you test an app update?
    points:
      - text: Install it over an older version that has real data
        cues: over/top/from old/older/previous/existing, old/older/previous version, old 1 first, then upgrade/update
      - text: Check that data, settings and the session survive
        cues: data/settings/login/basket still/kept/survive/lost/preserved/there/remain/stay, still there/login, not lose/lost/wiped
      - text: Compare with a clean install and run the main flows
        cues: clean/fresh install, smoke/regression, important flow/feature, from scratch, new user/install, still works
    follow_up: The app crashes on its first launch after the update. What do you attach?
    strong_answer: I install the previous version from the store and use it like a customer, so I sign in, fill a basket and change some settings. Then I install the new build over it and check that my data is still there and that I am still signed in. I repeat that from an older version too, since people skip updates. Then I run a smoke test, and compare with a clean install.
