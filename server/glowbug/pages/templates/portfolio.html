{% macro field(label, text) %}
{% if text %}
<dt>{{ label }}</dt>
<dd dir="auto">{{ text }}</dd>
{% endif %}
{% endmacro %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ display_name }} · Testing portfolio</title>
    <style>
      @page {
        margin: 16mm;
      }
      body {
        max-width: 44rem;
        margin: 0 auto;
        padding: 1rem;
        color: #0f0f14;
        font:
          10.5pt/1.5 Inter,
          system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      header {
        border-bottom: 3px solid #4f46e5;
      }
      h1 {
        margin: 0;
        font-size: 24pt;
      }
      h2 {
        margin: 1.75rem 0 0.75rem;
        break-after: avoid;
      }
      h3 {
        margin: 0.15rem 0 0.6rem;
        font-size: 12pt;
      }
      article {
        margin-bottom: 0.75rem;
        padding: 0.9rem 1rem;
        border: 1px solid #e5e7eb;
        border-radius: 12px;
        break-inside: avoid;
      }
      .overline {
        margin: 0;
        color: #4f46e5;
        font-size: 8pt;
        font-weight: 700;
        letter-spacing: 0.06em;
        text-transform: uppercase;
      }
      dl {
        display: grid;
        grid-template-columns: 7rem 1fr;
        gap: 0.35rem 0.75rem;
        margin: 0;
      }
      dt,
      .summary {
        color: #5f6673;
      }
      dd {
        margin: 0;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <header>
      <p class="overline">Testing portfolio</p>
      <h1 dir="auto">{{ display_name }}</h1>
      <p class="summary">
        Practice work on Moonbasket, the training shop of the Glowbug course. Each bug below was
        reproduced in the shop and matched to one of its seeded defects.
      </p>
    </header>
    {% if reports %}
    <h2>Bug reports ({{ reports | length }})</h2>
    {% for report in reports | reverse %}
    <article>
      <p class="overline">
        BUG-{{ loop.index }} · {{ report.severity }} severity ·
        {{ "Fix verified" if report.fix_status == "verified" else "Confirmed" }}
      </p>
      <h3 dir="auto">{{ report.title }}</h3>
      <dl>
        {{ field("Environment", report.environment) }} {{ field("Steps", report.steps) }}
        {{ field("Expected", report.expected) }} {{ field("Actual", report.actual) }}
      </dl>
    </article>
    {% endfor %} {% endif %} {% if test_cases %}
    <h2>Test cases ({{ test_cases | length }})</h2>
    {% for test_case in test_cases %}
    <article>
      <p class="overline">TC-{{ loop.index }} · {{ test_case.status | replace("_", " ") }}</p>
      <h3 dir="auto">{{ test_case.title }}</h3>
      <dl>
        {{ field("Preconditions", test_case.preconditions) }} {{ field("Steps", test_case.steps) }}
        {{ field("Expected", test_case.expected) }}
      </dl>
    </article>
    {% endfor %} {% endif %}
  </body>
</html>
