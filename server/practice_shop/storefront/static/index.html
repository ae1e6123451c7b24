<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <meta name="theme-color" content="#14303a" />
    <meta name="format-detection" content="telephone=no, address=no" />
    <title>Moonbasket</title>
    <link rel="icon" href="images/logo.svg" />
    <link rel="stylesheet" href="styles/base.css" />
    <link rel="stylesheet" href="styles/controls.css" />
    <link rel="stylesheet" href="styles/catalog.css" />
    <link rel="stylesheet" href="styles/orders.css" />
    <script type="module" src="scripts/main.js"></script>
  </head>
  <body>
    <header class="site-header">
      <div class="site-header-content">
        <a class="brand" href="#/"><img src="images/logo.svg" alt="" />Moonbasket</a>
        <nav aria-label="Main">
          <a href="#/orders" aria-label="Orders">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path d="m12 3 8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5 8-4.5M12 12v9" />
            </svg>
            <span class="nav-label">Orders</span>
          </a>
          <a href="#/account" aria-label="Account">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <circle cx="12" cy="8" r="4" />
              <path d="M4 21a8 7 0 0 1 16 0" />
            </svg>
            <span class="nav-label">Account</span>
          </a>
          <a id="basket-link" href="#/basket" aria-label="Basket">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path d="M3 10h18l-2 10H5zM7 10a5 6 0 0 1 10 0M10 14v2m4-2v2" />
            </svg>
            <span class="nav-label">Basket</span>
            <span id="basket-count" class="basket-count" hidden></span>
          </a>
        </nav>
      </div>
    </header>
    <main id="main" tabindex="-1"></main>
    <footer class="site-footer">
      <div id="practice-notice" class="practice-notice" hidden>
        <p>This is a practice shop. Nothing is sold and no card is charged.</p>
        <button id="dismiss-notice" class="button button-accent" type="button">Got it</button>
      </div>
      <a class="text-button" href="#/">All products</a>
      <a class="text-button" href="#/tools">Test tools</a>
    </footer>
    <div id="toast" class="toast" role="status"></div>
  </body>
</html>
