import { createElement } from "../dom.js";
import { capitalizeText, formatMoney } from "../format.js";

export function createRow(label, value, className = "") {
  return createElement(
    "div",
    { class: `row ${className}` },
    createElement("dt", {}, label),
    createElement("dd", {}, value),
  );
}

/** Lists the totals of a basket or an order. */
export function createTotals(totals) {
  const delivery = totals.deliveryCents === 0 ? "Free" : formatMoney(totals.deliveryCents);
  return createElement(
    "dl",
    { class: "rows" },
    createRow("Subtotal", formatMoney(totals.subtotalCents)),
    totals.discountCents > 0 &&
      createRow("Coupon", `−${formatMoney(totals.discountCents)}`, "row-discount"),
    createRow(`${capitalizeText(totals.deliveryMethod)} delivery`, delivery),
    createRow("Total", formatMoney(totals.totalCents), "row-total"),
  );
}

export function createStatusBadge(status) {
  return createElement("span", { class: `badge badge-${status}` }, capitalizeText(status));
}
