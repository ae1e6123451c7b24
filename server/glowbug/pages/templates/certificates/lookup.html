{% extends "certificates/layout.html" %}
{% block title %}Check a certificate{% endblock %}
{% block result %}
{% if status_code == 404 %}
<p class="status" role="alert">
  <strong>No certificate has this code.</strong> Check it for a slip. Codes never hold 0, 1, I, L or O.
</p>
{% elif status_code == 429 %}
<p class="status" role="alert">
  <strong>Too many checks from your network.</strong> Try again in 15 minutes.
</p>
{% endif %}
{% endblock %}
