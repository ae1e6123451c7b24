{% extends "base.html" %}
{% set error_messages = {
  "invalid_request": "Enter an email like name@example.com.",
  "invalid_code": "That code didn’t work. Check it, or start again to get a new one.",
  "rate_limited": "Too many tries. Wait an hour and try again.",
  "email_unavailable": "We can’t send email at the moment. You can still delete your account in the app.",
} %}
{% block title %}{{ "Account deleted" if step == "deleted" else "Delete your account" }}{% endblock %}
{% block head %}
<style>
  form {
    display: grid;
    gap: 0.6rem;
    margin: 1.5rem 0;
  }
  label {
    font-weight: 600;
  }
  input,
  button {
    min-width: 0;
    padding: 0.85rem;
    border: 1.5px solid var(--border);
    border-radius: 14px;
    background: none;
    color: inherit;
    font: inherit;
  }
  button {
    border: none;
    background: #4f46e5;
    color: #ffffff;
    font-weight: 700;
    cursor: pointer;
  }
  button.destructive {
    background: #c81e1e;
  }
  main .notice {
    margin: 1rem 0 0;
    padding: 0.85rem;
    border-radius: 14px;
    background: #f59e0b24;
  }
  main .notice[role="alert"] {
    margin: 0;
    background: #f8717124;
  }
</style>
{% endblock %}
{% block content %}
{% set error_notice %}
{% if error_code %}<p class="notice" role="alert">{{ error_messages[error_code] }}</p>{% endif %}
{% endset %}
{% if step == "email" %}
<p>
  This removes your Glowbug account for good, with your progress, notes, practice work and
  messages. Certificates will show “holder removed”.
</p>
<p>You can also do it in the app, under Profile, then Settings and account.</p>
<form method="post" action="/delete-account">
  <label for="email">Your account’s email</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required />
  {{ error_notice }}
  <button>Email me a code</button>
</form>
{% elif step == "code" %}
<p>
  If <strong>{{ email }}</strong> has an account, a code is on its way. It works for 15 minutes.
</p>
<form method="post" action="/delete-account/confirmation">
  <input type="hidden" name="code_id" value="{{ code_id }}" />
  <input type="hidden" name="email" value="{{ email }}" />
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
  {{ error_notice }}
  <button class="destructive">Delete my account for good</button>
</form>
<p><a href="/delete-account">Start again</a></p>
{% else %}
<p>
  Your account and its data are gone from our server. Each device that is signed in erases its copy
  the next time it connects.
</p>
{% endif %}
<p class="notice">
  <strong>Deleting an account doesn’t cancel a subscription.</strong> The store keeps billing you
  until you cancel in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>
{% endblock %}
