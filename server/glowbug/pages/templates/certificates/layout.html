{% extends "base.html" %}
{% block head %}
<meta name="robots" content="noindex" />
{% block previews %}{% endblock %}
<style>
  {% include "certificates/card.css" %}
  main .status {
    margin: 0 0 1rem;
    padding: 0.9rem 1rem;
    border-radius: 14px;
    background: rgb(200 30 30 / 12%);
  }
  main .status.valid {
    background: rgb(16 185 129 / 16%);
  }
  main .status.holderRemoved {
    background: rgb(245 158 11 / 16%);
  }
  .topics {
    columns: 15rem;
  }
  .lookup {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
  }
  .lookup label {
    width: 100%;
  }
  .lookup input,
  .lookup button {
    box-sizing: border-box;
    min-height: 3rem;
    padding: 0 1rem;
    border: 1.5px solid var(--muted);
    border-radius: 14px;
    font: inherit;
  }
  .lookup input {
    flex: 1;
    width: 9rem;
    margin: 0;
  }
  .lookup button {
    width: auto;
    margin: 0;
    border: 0;
    background: #4f46e5;
    color: #ffffff;
    font-weight: 700;
  }
</style>
{% endblock %}
{% block content %}
{% block result %}{% endblock %}
<form class="lookup" action="/certificates" method="get">
  <label for="code">Enter the 10-character code printed on the certificate.</label>
  <input id="code" name="code" value="{{ code | default('') }}" required maxlength="40" autocomplete="off" autocapitalize="characters" spellcheck="false" />
  <button>Check</button>
</form>
{% endblock %}
