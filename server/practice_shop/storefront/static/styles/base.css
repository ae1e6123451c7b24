:root {
  --ink: #14303a;
  --ink-muted: #54666b;
  --paper: #fbf6ea;
  --card: #fff;
  --rule: #e6dcc6;
  --control-border: #7d8a8c;
  --marigold: #f6b93b;
  --success: #1d6b47;
  --error: #b3261e;
  --serif: "Iowan Old Style", Charter, Georgia, "Noto Serif", serif;
  --content-width: 1040px;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding: 72px 0 24px;
  -webkit-text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--paper);
  color: var(--ink);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2 {
  font-family: var(--serif);
  line-height: 1.15;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.1875rem;
}

b {
  font-weight: 600;
}

a {
  color: inherit;
  text-decoration: none;
}

ul {
  padding: 0;
  list-style: none;
}

a:active,
button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 3px solid #2b8aa8;
  outline-offset: 1px;
}

main {
  flex: 1;
  width: 100%;
  max-width: var(--content-width);
  margin: 0 auto;
  padding: 16px 16px 32px;
}

main:focus-visible {
  outline: none;
}

[aria-busy] {
  opacity: 0.55;
  transition: opacity 0.2s 0.15s;
}

main:empty::before {
  content: "Opening the shop…";
  display: block;
  padding: 30vh 0;
  text-align: center;
}

.site-header {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--ink);
  color: var(--paper);
}

.site-header-content {
  display: flex;
  justify-content: space-between;
  max-width: var(--content-width);
  margin: 0 auto;
  padding: 6px 10px 6px 16px;
}

.site-header nav,
.site-header a {
  display: flex;
  align-items: center;
}

.brand {
  gap: 8px;
  font: bold min(20px, 5vw) var(--serif);
}

.brand img {
  width: 32px;
  height: 32px;
}

.site-header nav a {
  position: relative;
  gap: 6px;
  padding: 10px;
}

.site-header svg {
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.nav-label {
  display: none;
}

.basket-count {
  position: absolute;
  top: 1px;
  left: 23px;
  min-width: 19px;
  padding: 0 5px;
  border-radius: 10px;
  background: var(--marigold);
  color: var(--ink);
  font:
    bold 12px/19px system-ui,
    sans-serif;
  text-align: center;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px 24px;
  padding: 16px;
  background: var(--ink);
  color: var(--paper);
}

.practice-notice {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  width: 100%;
  font-size: 0.875rem;
}

.page,
.stack,
.card,
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--rule);
  border-radius: 10px;
  background: var(--card);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.note {
  color: var(--ink-muted);
  font-size: 0.875rem;
}

.note:empty {
  display: none;
}

.badge {
  justify-self: start;
  padding: 3px 10px;
  border-radius: 4px;
  background: #dcecf2;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.badge-in_stock,
.badge-delivered {
  background: #dcefdf;
  color: var(--success);
}

.badge-low_stock,
.badge-placed {
  background: #fde7b5;
}

.badge-sold_out,
.badge-cancelled,
.badge-returned {
  background: var(--ink);
  color: var(--paper);
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 48px 8px;
  text-align: center;
}

.message img {
  width: 104px;
  height: 104px;
}

.toast:not(:empty) {
  position: fixed;
  inset: 64px 16px auto;
  z-index: 2;
  max-width: 420px;
  margin: 0 auto;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--success);
  box-shadow: 0 6px 20px #14303a55;
  color: #fff;
  font-weight: 600;
  pointer-events: none;
}

@media (min-width: 720px) {
  main {
    padding-top: 24px;
  }

  h1 {
    font-size: 2.25rem;
  }

  .nav-label {
    display: inline;
  }

  .basket-count {
    position: static;
  }

  .page,
  .stack {
    gap: 16px;
  }

  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 24px;
  }
}
