import { callApi } from "../api.js";
import { createButton, createField, createForm } from "../components/forms.js";
import {
  createBackLink,
  createCard,
  createColumns,
  createEmptyBasketMessage,
  createNote,
  loadPageSettings,
} from "../components/layout.js";
import { createRow, createTotals } from "../components/totals.js";
import { createElement } from "../dom.js";
import { formatMoney } from "../format.js";
import { readStoredValue, sessionStore, writeStoredValue } from "../storage.js";

const DRAFT_KEY = "checkoutAddress";
const ADDRESS_FIELDS = [
  { name: "name", label: "Full name" },
  { name: "street", label: "Street" },
  { name: "apartment", label: "Apartment (optional)" },
  { name: "city", label: "City" },
  { name: "zipCode", label: "ZIP code", inputmode: "numeric" },
];

export async function loadCheckoutPage() {
  const [basket, account] = await Promise.all([
    callApi("GET", "/basket"),
    callApi("GET", "/account"),
  ]);
  if (basket.lines.length === 0) return createEmptyBasketMessage();
  const { page, text } = await loadPageSettings("checkout");
  const summaryCard = createSummaryCard(basket);
  summaryCard.classList.add("summary-card");
  const addressCard = createCard("Deliver to", createAddressForm(account));
  addressCard.classList.add("address-card");
  page.append(
    createBackLink("#/basket", "Basket"),
    createElement("h1", {}, text.heading),
    createColumns(summaryCard, addressCard),
  );
  return page;
}

function createSummaryCard(basket) {
  return createCard(
    "Your order",
    createElement(
      "dl",
      { class: "rows" },
      basket.lines.map((line) =>
        createRow(`${line.quantity} × ${line.name}`, formatMoney(line.totalCents)),
      ),
    ),
    createTotals(basket),
  );
}

function createAddressForm(account) {
  const address = readStoredValue(sessionStore, DRAFT_KEY) ?? account;
  const form = createForm(
    placeOrder,
    ADDRESS_FIELDS.map((field) => createField({ ...field, value: address[field.name] })),
    createButton("Place order", { class: "button button-accent" }),
    createNote("You pay on the next page."),
  );
  form.addEventListener("input", () => {
    writeStoredValue(sessionStore, DRAFT_KEY, Object.fromEntries(new FormData(form)));
  });
  return form;
}

async function placeOrder(address) {
  const order = await callApi("POST", "/orders", address);
  console.info(`Order ${order.id} placed`);
  writeStoredValue(sessionStore, DRAFT_KEY, null);
  location.replace(`#/orders/${order.id}`);
}
