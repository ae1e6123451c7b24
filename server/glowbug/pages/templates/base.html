<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Glowbug</title>
    {% block head %}{% endblock %}
    <style>
      :root {
        color-scheme: light dark;
        --background: #ffffff;
        --border: #e5e7eb;
        --foreground: #0f0f14;
        --muted: #5f6673;
        --link: #4f46e5;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f0f14;
          --border: #2d2d3d;
          --foreground: #f0f0ff;
          --muted: #9ca3af;
          --link: #a5b4fc;
        }
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--foreground);
        font:
          1rem/1.56 Inter,
          system-ui,
          sans-serif;
        overflow-wrap: break-word;
      }
      header {
        background: linear-gradient(135deg, #1e1b4b, #3730a3, #6d28d9);
        color: #ffffff;
      }
      header div,
      main,
      footer {
        box-sizing: border-box;
        max-width: 40rem;
        margin: 0 auto;
        padding: 1.5rem 1rem;
      }
      header p {
        margin: 0.5rem 0 0.25rem;
        color: #fbbf24;
        font-size: 0.75rem;
        font-weight: 700;
        letter-spacing: 0.08em;
        text-transform: uppercase;
      }
      h1 {
        text-wrap: balance;
        margin: 0;
        font-size: 1.75rem;
        font-weight: 800;
        line-height: 1.2;
      }
      h2 {
        margin: 1.75rem 0 0.25rem;
        font-size: 1.25rem;
      }
      main p,
      ul {
        margin: 0.5rem 0;
      }
      ul {
        padding-left: 1.25rem;
      }
      li + li {
        margin-top: 0.4rem;
      }
      a {
        color: var(--link);
      }
      footer {
        border-top: 1px solid var(--border);
        color: var(--muted);
      }
      footer a {
        display: inline-block;
        padding: 0.6rem 1rem 0.6rem 0;
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        <p>Glowbug</p>
        <h1>{{ self.title() }}</h1>
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer><a href="/terms">Terms</a> <a href="/privacy">Privacy</a></footer>
  </body>
</html>
