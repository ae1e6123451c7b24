{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<p>
  We store what Glowbug needs to teach you and to keep your devices in step. There are no ads and no
  analytics, and we don’t sell your data.
</p>

<h2>On our server</h2>
<ul>
  <li>
    <strong>Your account:</strong> name, email address, time zone, the date you joined, and a hash
    of your password, never the password itself. If you sign in with Google or Apple: their ID for you, and a token that lets us disconnect from Apple when you leave. A code that we email you is kept as a hash, for about an hour.
  </li>
  <li><strong>Your sign-ins:</strong> a random ID and an expiry date for each.</li>
  <li>
    <strong>Your learning:</strong> your answers to tasks, your place and score in each lesson, and
    the dates you studied.
  </li>
  <li>
    <strong>Your practice shop:</strong> what you do and type in the made-up shop. Use made-up
    details there.
  </li>
  <li>
    <strong>Your API sandbox:</strong> what your requests change in your practice shop, and when you
    completed each challenge. We keep no history of the requests themselves.
  </li>
  <li>
    <strong>Your notes and reviews:</strong> the notes you write, when each flashcard is due, and
    the dates you last answered each question. Deleting a note erases its text.
  </li>
  <li>
    <strong>Your mock exams and drills:</strong> when you took each exam, your answers and score,
    and your best round of each drill.
  </li>
  <li>
    <strong>Your daily games:</strong> which ones you finished, and which words you solved without
    help. A half-played game stays on your device.
  </li>
  <li>
    <strong>Problems you report</strong> in a task or question. Our editors see your comment, but
    not your name.
  </li>
  <li>
    <strong>Your practice work:</strong> your bug reports, with the device details that you leave in
    them, your test cases, and the hints you asked for.
  </li>
  <li>
    <strong>Your certificates:</strong> the name you chose, the course, the score and the date.
    Anyone with a certificate’s code can see these. Deleting your account removes the name.
  </li>
  <li>
    <strong>Your helper chats:</strong> your questions, the replies, and how many you sent today. If
    you report a reply, our editors see it and your question, but not your name.
  </li>
  <li>
    <strong>Your practice interviews:</strong> the text of your answers and their feedback, for your
    last 100 rounds. You can delete a finished round.
  </li>
  <li>
    <strong>Your latest resume review:</strong> the comments and the lines they quote, until you
    delete it. The resume and the job ad are not stored, except for the few minutes that AI comments
    take if you allow them. If you report AI comments, our editors see them, but not your name.
  </li>
  <li>
    <strong>Your choice about AI replies.</strong> Only if you allow them do your questions, answers
    and resume go to an AI model, which we run ourselves. You can turn them off wherever they appear.
  </li>
  <li>
    <strong>Your voice:</strong> a recording is deleted as soon as we have turned it into text, and
    that text within two hours, unless you send it.
  </li>
  <li>
    <strong>Your plan:</strong> the product, its expiry date, whether it is a trial or renews, and
    the store’s ID for the subscription. The store takes the payment; we never see your card.
  </li>
  <li>
    <strong>Abuse protection:</strong> short-lived request counters, filed under a hash of your
    network address.
  </li>
</ul>
<p>
  Our logs record the kind of request, its result and its duration. They hold no names, addresses or
  answers.
</p>

<h2>On your device</h2>
<p>
  The app keeps your account details, downloaded lessons and progress, so that it works offline.
  Your sign-in is kept in the device’s secure storage. Your reminder time, and what the home screen
  widgets show, stay on the device. Signing out clears the widgets and stops the reminder.
</p>

<h2>Crash reports</h2>
<p>When the app fails, it sends Sentry the kind of error, where in our code it happened, and the app’s and the system’s version. A report holds no account details, lesson text, notes or messages.</p>

<h2>Export and deletion</h2>
<p>In the app, open Profile, then Settings and account, to export your data or delete your account. You can also <a href="/delete-account">delete it on the web</a>. Deletion is immediate, and each signed-in device erases its copy when it next connects.</p>

<h2>For how long</h2>
<p>Your learning and plan history stay as long as your account does, also after a plan ends.</p>
{% endblock %}
