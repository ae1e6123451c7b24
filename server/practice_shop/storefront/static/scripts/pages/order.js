import { callApi } from "../api.js";
import { loadClockCard } from "../components/clock.js";
import { createButton, createChoice, createForm } from "../components/forms.js";
import {
  createBackLink,
  createCard,
  createColumns,
  createImage,
  createNote,
} from "../components/layout.js";
import { showToast } from "../components/site.js";
import { createRow, createStatusBadge, createTotals } from "../components/totals.js";
import { createElement, replaceContent } from "../dom.js";
import { capitalizeText, formatDate, formatMoney } from "../format.js";

const APPROVED_CARD = "4242";
const TEST_CARDS = [
  { value: APPROVED_CARD, detail: "The bank approves it" },
  { value: "0002", detail: "The bank declines it" },
  { value: "0119", detail: "The bank doesn't answer" },
];
const ACTIONS = ["pay", "pack", "ship", "deliver", "cancel", "return"];
const PAYMENT_LABELS = { captured: "Charged to", declined: "Declined on", refunded: "Refunded to" };

export async function loadOrderPage({ id }) {
  const [initialOrder, clockCard] = await Promise.all([
    callApi("GET", `/orders/${id}`),
    loadClockCard(),
  ]);
  const page = createElement("div", { class: "page" });

  async function updateOrder(path, body) {
    const order = await callApi("POST", `/orders/${id}/${path}`, body);
    showToast(`Order ${order.id} is ${order.status}.`);
    renderOrder(order);
  }

  function renderOrder(order) {
    replaceContent(
      page,
      createBackLink("#/orders", "Your orders"),
      createElement(
        "div",
        { class: "row" },
        createElement("h1", {}, `Order ${order.id}`),
        createStatusBadge(order.status),
      ),
      createColumns(
        [
          order.status === "placed" && createPaymentForm(order, updateOrder),
          createCard("Items", order.items.map(createItem), createTotals(order)),
          createDeliveryCard(order),
        ],
        [createPaymentList(order), createActionCard(order, updateOrder), clockCard],
      ),
    );
  }

  renderOrder(initialOrder);
  return page;
}

function createPaymentForm(order, updateOrder) {
  return createCard(
    "Pay with a test card",
    createForm(
      ({ card }) => updateOrder("payments", { card }),
      createElement(
        "div",
        { class: "choices", role: "radiogroup", "aria-label": "Card" },
        TEST_CARDS.map((card) =>
          createChoice({
            ...card,
            name: "card",
            title: `Card ending ${card.value}`,
            checked: card.value === APPROVED_CARD,
          }),
        ),
      ),
      createButton(`Pay ${formatMoney(order.totalCents)}`, { class: "button button-accent" }),
    ),
  );
}

function createItem(item) {
  return createElement(
    "a",
    { class: "line", href: `#/products/${item.productId}` },
    createImage(item.image, "thumbnail"),
    createElement(
      "div",
      {},
      createElement("b", {}, item.name),
      createNote(`${item.quantity} × ${formatMoney(item.unitPriceCents)}`),
    ),
  );
}

function createDeliveryCard({ address, shipment, createdAt }) {
  const addressLines = [
    address.name,
    address.street,
    address.apartment && `Apartment ${address.apartment}`,
    `${address.city} ${address.zipCode}`,
  ];
  return createCard(
    "Delivery",
    createElement("address", {}, addressLines.filter(Boolean).join("\n")),
    createElement(
      "dl",
      { class: "rows" },
      createRow("Placed", formatDate(createdAt)),
      shipment && createRow("Shipped", formatDate(shipment.shippedAt)),
      shipment?.deliveredAt && createRow("Delivered", formatDate(shipment.deliveredAt)),
      shipment && createRow(shipment.carrier, shipment.trackingNumber),
    ),
  );
}

function createPaymentList({ payments }) {
  const rows = payments.map(({ status, cardLast4, amountCents }) =>
    createRow(`${PAYMENT_LABELS[status]} card ${cardLast4}`, formatMoney(amountCents)),
  );
  return createCard(
    "Payments",
    rows.length > 0
      ? createElement("dl", { class: "rows" }, rows)
      : createNote("Nothing has been charged."),
  );
}

/** Offers every action in every state, so that a learner can try the invalid transitions too. */
function createActionCard(order, updateOrder) {
  function applyAction(_, { value: action }) {
    return action === "pay"
      ? updateOrder("payments", { card: APPROVED_CARD })
      : updateOrder("actions", { action });
  }

  const card = createCard(
    "Move this order",
    createElement("p", {}, "Status now: ", createElement("b", {}, capitalizeText(order.status))),
    createForm(
      applyAction,
      createElement(
        "div",
        { class: "button-grid" },
        ACTIONS.map((action) =>
          createButton(capitalizeText(action), {
            id: `action-${action}`,
            class: "button button-outline",
            value: action,
          }),
        ),
      ),
    ),
    createNote(
      "Act as the customer, the warehouse or the courier. The shop decides what is allowed.",
    ),
  );
  card.classList.add("tool-card");
  return card;
}
