<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>{{ certificate.course_title }} · Glowbug certificate</title>
    <style>
      @page {
        margin: 36pt;
      }
      body {
        max-width: 540pt;
        margin: 0 auto;
        font:
          15pt/1.45 Inter,
          system-ui,
          sans-serif;
      }
      footer {
        margin-top: 14pt;
        color: #5f6673;
        font-size: 10pt;
        text-align: center;
        overflow-wrap: anywhere;
      }
      a {
        color: #4f46e5;
      }
      {% include "certificates/card.css" %}
      .certificate > div {
        padding-block: 5em 4em;
      }
    </style>
  </head>
  <body>
    {% include "certificates/card.html" %}
    <footer>
      A self-paced course, not proctored. Check this certificate at<br />
      <a href="{{ page_url }}">{{ page_url }}</a>
    </footer>
  </body>
</html>
