import { ApiError, callApi, setToken } from "./api.js";
import { setBasketCount, showPracticeNotice } from "./components/site.js";
import { createMessage } from "./components/layout.js";
import { createElement } from "./dom.js";
import { postToHost, startInspector } from "./inspector.js";
import { loadAccountPage } from "./pages/account.js";
import { loadBasketPage } from "./pages/basket.js";
import { loadCatalogPage } from "./pages/catalog.js";
import { loadCheckoutPage } from "./pages/checkout.js";
import { loadOrderPage } from "./pages/order.js";
import { loadOrdersPage } from "./pages/orders.js";
import { loadProductPage } from "./pages/product.js";
import { loadToolsPage } from "./pages/tools.js";
import { reportStorage } from "./storage.js";

const TOKEN_PREFIX = "#token=";
const ROUTES = [
  [/^\/?$/, loadCatalogPage],
  [/^\/products\/(\d+)$/, loadProductPage],
  [/^\/basket$/, loadBasketPage],
  [/^\/checkout$/, loadCheckoutPage],
  [/^\/orders$/, loadOrdersPage],
  [/^\/orders\/(\d+)$/, loadOrderPage],
  [/^\/account$/, loadAccountPage],
  [/^\/tools$/, loadToolsPage],
];

const main = document.getElementById("main");
let latestNavigationId = 0;

async function showCurrentPage() {
  if (location.hash.startsWith(TOKEN_PREFIX)) {
    setToken(location.hash.slice(TOKEN_PREFIX.length));
    history.replaceState(null, "", "#/");
  }
  const navigationId = ++latestNavigationId;
  const [path, search] = location.hash.slice(1).split("?");
  main.setAttribute("aria-busy", "true");
  const page = await loadPage(path, new URLSearchParams(search)).catch(createErrorPage);
  if (navigationId !== latestNavigationId) return;

  main.replaceChildren(page);
  main.removeAttribute("aria-busy");
  main.focus({ preventScroll: true });
  page.querySelector("[aria-current]")?.scrollIntoView({ block: "nearest", inline: "center" });
  window.scrollTo(0, 0);
  document.title = `${page.querySelector("h1").textContent} | Moonbasket`;
  postToHost("navigation", { path: location.hash.slice(1), title: document.title });
  reportStorage();
}

async function loadPage(path, query) {
  const route = ROUTES.find(([pattern]) => pattern.test(path));
  if (!route) return createMessage("Page not found", "There is nothing at this address.");
  const [pattern, loadRoute] = route;
  const [page] = await Promise.all([
    loadRoute({ id: path.match(pattern)[1], query }),
    callApi("GET", "/basket/count").then(({ itemCount }) => setBasketCount(itemCount)),
  ]);
  return page;
}

function createErrorPage(error) {
  const retryButton = createElement(
    "button",
    { class: "button", type: "button", onclick: showCurrentPage },
    "Try again",
  );
  if (!(error instanceof ApiError)) {
    console.error(error);
    return createMessage("Something went wrong", "We couldn't show this page.", retryButton);
  }
  if (error.status === 401) return createMessage("The shop is locked", error.message, null);
  if (error.status === 0) return createMessage("Needs connection", error.message, retryButton);
  if (error.status >= 500) {
    return createMessage("Something went wrong", "The shop isn't answering.", retryButton);
  }
  return createMessage("We can't show that", error.message);
}

startInspector();
showPracticeNotice();
window.addEventListener("hashchange", showCurrentPage);
await showCurrentPage();
