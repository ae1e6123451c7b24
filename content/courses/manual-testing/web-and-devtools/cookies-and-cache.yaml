id: cookies-and-cache
title: Fixed for everyone but Rosa
topic: Cookies, storage and cache
minutes: 10
scenario: hidden-errors
brief:
  time: 03:20
  sender: warehouse
  message: Tomas says he fixed the sale banner. It should say Friday. The packing desk's computer still says Thursday. My phone says Friday. Same address on both. One of them is lying.
steps:
  - id: cookies-and-cache.cookies
    kind: image
    title: How a site remembers you
    body: |
      A [cookie](term:cookie) is a small named value that a site leaves in your browser. The browser sends it back with later requests to that site, until it expires.

      Find cookies in the **Application** panel of [DevTools](term:devtools). This one remembers that we closed a notice. Delete it and reload, and the notice returns.

      When you sign in, many sites start a [session](term:session) and put its secret ID in a cookie. That is how the server knows you on the next page. Delete that cookie to test what happens when a session ends in the middle of a form. Never show its value in a report.
    image:
      file: cookies-and-cache/cookie.webp
      alt: The Application panel with Cookies selected. The marked row is a cookie named practice_notice with the value dismissed.
  - id: cookies-and-cache.storage
    kind: text
    title: Three more places to keep things
    body: |
      A page can also save values in [local storage](term:local-storage) or session storage. Both are in the Application panel, and the browser does not send either to the server by itself.

      | Kept in | Survives closing the tab | On your other devices |
      | --- | --- | --- |
      | Session storage | No | No |
      | Local storage | Yes | No |
      | Your account, on the server | Yes | Yes |

      Both kinds of storage survive a reload.

      This gives you three quick tests for anything that a site remembers: reload, open a fresh tab, and sign in on another device. Then compare with the [requirement](term:requirement). Should a basket follow its owner?
  - id: cookies-and-cache.cache
    kind: image
    title: Copies that save time
    body: |
      The browser keeps copies of pictures, styles and scripts in its [cache](term:cache). The server usually says how long each copy may be reused, and the browser finds it again by its URL. A copy that is out of date is [stale](term:stale).

      | Network shows | The browser |
      | --- | --- |
      | 200 and a size | Downloaded the file |
      | 304 | Asked, and was told that its copy is good |
      | “disk cache” or “memory cache” | Used its copy without asking |

      **Disable cache** forces fresh downloads, but only while DevTools is open. Customers do not have it on, so test without it too.
    image:
      file: cookies-and-cache/disable.webp
      alt: The Network panel with the Disable cache checkbox selected and marked. The files in the list below it all have status 200.
  - id: cookies-and-cache.incognito
    kind: text
    title: Be a new visitor for a minute
    body: |
      An [incognito](term:incognito) window, also called a private window, starts without your cookies, storage or cache. It forgets its own when you close all such windows.

      Use it to compare, before you delete anything.

      | Normal window | Incognito | Suspect |
      | --- | --- | --- |
      | Fails | Works | Saved data, or an extension |
      | Fails | Fails | Something else |

      Sign in to the same account in both, so that only the browser's data differs.

      “Clear your cache” is a [workaround](term:workaround), and it destroys your evidence. If old data broke the page for you, it will break the page for returning customers too.
  - id: cookies-and-cache.where-kept
    kind: task
    task:
      type: match
      prompt: You experiment with four things that a site remembers. Where is each most likely kept?
      pairs:
        - id: session-storage
          left: A draft survives a reload, but is missing in a fresh tab
          right: Session storage
          explanation: It belongs to one tab.
        - id: local-storage
          left: Dark mode survives a restart, and is in no request
          right: Local storage
          explanation: It lasts, and the browser does not send it.
        - id: server
          left: A wish list appears on your other phone too
          right: The server
          explanation: Two devices share no browser data.
        - id: cookie
          left: A language choice goes out with every request, automatically
          right: A cookie
          explanation: The browser attaches cookies by itself.
      hints:
        - Which one could reach another device?
        - Which one travels without the page's help?
        - Of the last two, one lives only as long as its tab.
      explanation: How long a value lasts and where it appears tell you where it lives.
  - id: cookies-and-cache.session-end
    kind: task
    task:
      type: order
      prompt: Test what happens when a session ends just before a customer saves a new address. Put the steps in order.
      items:
        - id: sign-test
          text: Sign in with a test account
          explanation: There is no session to end until you sign in.
        - id: open-address
          text: Open the address form and fill it in
          explanation: The form needs a session to open.
        - id: delete-sessions
          text: Delete the session's cookie
          explanation: This makes the server stop recognizing you at the chosen moment.
        - id: press-save
          text: Press Save and watch the result
          explanation: The request now leaves without the cookie.
      hints:
        - You need a session before you can lose it.
        - Could you open the form as a stranger?
        - The loss must come just before the last action.
      explanation: A good site asks you to sign in again, and keeps what you typed.
  - id: cookies-and-cache.first-move
    kind: task
    task:
      type: single
      prompt: You are at the packing desk, looking at “Thursday”. Which first step tests for saved data and keeps the evidence?
      options:
        - id: open-same
          text: Open the same URL in an incognito window
          correct: true
          explanation: You get a clean comparison, and the normal window stays as it is.
        - id: clear-all
          text: Clear all of the browser's data and reload
          explanation: If that works, you have lost what you needed to examine.
        - id: open-same-url
          text: Open the same URL in a second normal tab
          explanation: It shares the same cookies and cache.
        - id: change-banners
          text: Change the banner's text in Elements
          explanation: That changes your copy and tells you nothing about the cause.
      hints:
        - You want to compare with and without saved data.
        - Which steps cannot be undone?
        - Ordinary tabs share what the browser has saved.
      explanation: Compare first. Delete only after you have recorded what was there.
  - id: cookies-and-cache.stale-file
    kind: task
    task:
      type: typed
      prompt: Incognito says Friday. In the normal window, Network shows this. Which file did the browser use without asking the server?
      evidence: |
        | Name | Status | Size |
        | --- | --- | --- |
        | `sale.html` | 200 | 4.1 kB |
        | `sale.css` | 304 | 0.2 kB |
        | `banner.png` | 200 | (disk cache) |
        | `logo.svg` | 304 | 0.2 kB |
      is_code: true
      accepted: [banner.png, banner]
      mistakes:
        - answers: [sale.css, logo.svg]
          explanation: A 304 comes from the server, so the browser did ask.
        - answers: [sale.html]
          explanation: This one has a real size, so it was downloaded.
      hints:
        - A status of 200 can be remembered from an earlier visit.
        - A 304 is an answer from the server.
        - Read the last column.
      explanation: The picture came from the desk's own disk. The server had no chance to send the new one.
  - id: cookies-and-cache.who-sees
    kind: task
    task:
      type: multi
      prompt: The old banner may be reused for 7 days, and Tomas replaced it today at the same URL. Which two people can still see Thursday?
      options:
        - id: customer-who
          text: A customer who saw it yesterday, in the same browser
          correct: true
          explanation: Her copy is one day old, so it is reused without asking.
        - id: customer-who-saw
          text: A customer who saw it five days ago, in the same browser
          correct: true
          explanation: That copy has two days left.
        - id: customer-who-saw-yesterday
          text: A customer who saw it yesterday, and is now on a new phone
          explanation: The new phone has no copy.
        - id: tester-who
          text: A tester who has DevTools open, with Disable cache on
          explanation: That browser downloads every file again.
      hints:
        - A cache belongs to a browser, and not to a person.
        - Who has a copy that is less than a week old?
        - Whose browser is allowed to use it?
      explanation: Recent visitors keep the wrong day. This is a defect for customers, and not only a problem at one desk.
resolution:
  time: 03:50
  title: A new name for a new picture
  body: Tomas had tested with Disable cache on. He gives the new banner a new file name, so no browser has a copy of it. The desk says Friday, with nothing cleared. You can now test as both a new and a returning visitor.
cards:
  - id: cookies-and-cache.card-cookie
    front: What does a browser do with a cookie that it does not do with local storage?
    back: It sends it to the site with requests, automatically.
  - id: cookies-and-cache.card-session-storage
    front: How long does session storage last?
    back: As long as its tab. It survives a reload.
  - id: cookies-and-cache.card-not-modified
    front: What does status 304 mean?
    back: The browser's saved copy is still good, so the file was not sent again.
  - id: cookies-and-cache.card-incognito
    front: A page fails normally and works in incognito. What do you suspect?
    back: Saved data, such as cookies, storage or the cache, or an extension.
  - id: cookies-and-cache.card-disable
    front: Why should you not always test with Disable cache on?
    back: Customers have a cache, so you would miss failures caused by stale files.
questions:
  - id: cookies-and-cache.question-signed-out
    prompt: You delete a site's cookies, reload, and are signed out. Why?
    options:
      - id: browser-no
        text: The browser no longer sends the ID that identifies your session
        correct: true
        explanation: Without it, the server cannot tell who you are.
      - id: account-deleted
        text: Your account was deleted along with the cookies
        explanation: The account is on the server, and you can sign in again.
      - id: pages-cached
        text: The page's cached files have become stale
        explanation: Cached files do not say who you are.
      - id: site-defect
        text: The site has a defect in its sign-in
        explanation: This is the expected result.
  - id: cookies-and-cache.question-two-users
    prompt: You need to be signed in to one site as two users at once. What works?
    options:
      - id: normal-window
        text: A normal window and an incognito window
        correct: true
        explanation: They have separate cookies.
      - id: two-tabs
        text: Two tabs in the same normal window
        explanation: Tabs share cookies, so the second sign-in replaces the first.
      - id: two-normal
        text: Two normal windows, placed side by side
        explanation: These share cookies too.
      - id: two-tabs-disable
        text: Two tabs, with Disable cache on in one
        explanation: That setting does not affect cookies.
  - id: cookies-and-cache.question-other-device
    prompt: A basket is kept only in local storage. What does its owner see on another computer?
    options:
      - id: empty-basket
        text: An empty basket
        correct: true
        explanation: Local storage stays in one browser.
      - id: same-basket
        text: The same basket, after signing in
        explanation: The server was never given it.
      - id: same-basket-after
        text: The same basket, after a reload
        explanation: Reloading does not copy storage between computers.
      - id: error-page
        text: An error page with status 304
        explanation: A 304 is about cached files, and is not an error.
  - id: cookies-and-cache.question-workaround
    prompt: After a release, a page is broken until you clear the cache. What do you do?
    options:
      - id: report-returning
        text: Report it, as returning users will meet it
        correct: true
        explanation: They have the same old files that you had.
      - id: pass-works
        text: Pass it, as it works with a clean cache
        explanation: Most customers do not have a clean cache.
      - id: keep-disable
        text: Keep Disable cache on, to avoid seeing it again
        explanation: That hides the failure only from you.
      - id: report-first
        text: Report that first-time visitors are blocked
        explanation: They have no old files, so it works for them.
  - id: cookies-and-cache.question-secret
    prompt: A screenshot for a report shows the value of a live session cookie. What is the risk?
    options:
      - id: reader-could
        text: A reader could use it to act as that user
        correct: true
        explanation: The server recognizes whoever sends that value.
      - id: reader-could-work
        text: A reader could work out the password from it
        explanation: A session's ID is normally random, and is dangerous without the password.
      - id: cookie-will
        text: The cookie will now expire sooner
        explanation: A picture does not change the cookie.
      - id: browsers-cache
        text: The browser's cache will become stale
        explanation: Cookies and the cache are separate.
