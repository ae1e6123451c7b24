import { callApi } from "../api.js";
import { createImage, createNote, loadPageSettings } from "../components/layout.js";
import { createStatusBadge } from "../components/totals.js";
import { createElement } from "../dom.js";
import { formatDate, formatMoney } from "../format.js";

const MAX_THUMBNAIL_COUNT = 4;

export async function loadOrdersPage() {
  const [{ page, text }, orders] = await Promise.all([
    loadPageSettings("orders"),
    callApi("GET", "/orders"),
  ]);
  page.append(
    createElement("h1", {}, text.heading),
    createElement(
      "ul",
      { class: "order-list" },
      orders.map((order) => createOrderCard(order, text.locale)),
    ),
  );
  return page;
}

function createOrderCard(order, locale) {
  const thumbnails = order.items
    .slice(0, MAX_THUMBNAIL_COUNT)
    .map((item) => createImage(item.image, "thumbnail"));
  return createElement(
    "li",
    {},
    createElement(
      "a",
      { class: "card", href: `#/orders/${order.id}` },
      createElement(
        "div",
        { class: "row" },
        createElement(
          "div",
          {},
          createElement("h2", {}, `Order ${order.id}`),
          createNote(`Placed ${formatDate(order.createdAt, locale)}`),
        ),
        createStatusBadge(order.status),
      ),
      createElement(
        "div",
        { class: "row" },
        createElement("div", { class: "thumbnails" }, thumbnails),
        createElement("b", {}, formatMoney(order.totalCents)),
      ),
    ),
  );
}
