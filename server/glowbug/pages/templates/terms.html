{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>Glowbug teaches manual software testing. By creating an account you agree to these terms.</p>

<h2>Your account</h2>
<p>
  An account is for one person. Keep your password to yourself. The first course and the first two
  lessons of every other course are free.
</p>

<h2>Subscriptions</h2>
<ul>
  <li>
    Plus and Pro are monthly or yearly subscriptions, billed by your app store at the price shown
    before you confirm.
  </li>
  <li>
    A subscription renews automatically until you cancel it in your store account. Cancel at least
    24 hours before the renewal date. You keep your plan until the paid period ends.
  </li>
  <li>A free trial becomes a paid subscription unless you cancel it in the same way.</li>
  <li>A subscription serves one Glowbug account, on all of its devices.</li>
  <li>The store handles refunds. A refund ends the plan.</li>
  <li>When a plan ends, its lessons lock again. Your progress stays.</li>
</ul>

<h2>Fair use</h2>
<p>
  The lessons are for your own learning: don’t republish or resell them. Practise only on systems
  that you have permission to test.
</p>

<h2>What we can’t promise</h2>
<p>
  Courses change as we improve them, and the service may sometimes be unavailable. Finishing a
  course doesn’t guarantee a job. Nothing here limits your rights under consumer law.
</p>
{% endblock %}
