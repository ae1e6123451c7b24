{% extends "certificates/layout.html" %}
{% set status_title, status_detail = {
  "valid": ("Valid", "Glowbug issued this certificate."),
  "revoked": ("Revoked", "Glowbug has withdrawn this certificate."),
  "holderRemoved": ("Holder removed", "The holder deleted their account, so we no longer know whose certificate this was."),
}[certificate.status] %}
{% block title %}Certificate {{ certificate.code }}{% endblock %}
{% block previews %}
<meta property="og:type" content="website" />
<meta property="og:site_name" content="Glowbug" />
<meta property="og:url" content="{{ page_url }}" />
<meta property="og:image" content="{{ icon_url }}" />
<meta property="og:title" content="{{ certificate.name_on_cert or 'Certificate' }}: {{ certificate.course_title }}" />
<meta property="og:description" content="{{ status_title }}. Issued on {{ issue_date }} with a score of {{ certificate.score_pct }}%." />
<meta name="twitter:card" content="summary" />
{% endblock %}
{% block result %}
<p class="status {{ certificate.status }}"><strong>{{ status_title }}.</strong> {{ status_detail }}</p>
{% include "certificates/card.html" %}

<h2>How the score is earned</h2>
<p>
  Each lesson ends with tasks. Its score is the share answered correctly at the first try, and the
  course score is the mean of all {{ certificate.topics | length }} lessons. The pass mark is
  {{ certificate.pass_mark }}%. A lesson can be retaken on a later day, and the best score stands.
</p>
<p>The course is self-paced and not proctored. The holder typed the name, and we did not check their identity.</p>

<h2>What the course covers</h2>
<ul class="topics">
  {% for topic in certificate.topics %}
  <li>{{ topic }}</li>
  {% endfor %}
</ul>

<h2>Check another certificate</h2>
{% endblock %}
