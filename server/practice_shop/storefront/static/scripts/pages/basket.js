import { callApi } from "../api.js";
import {
  createButton,
  createChoice,
  createField,
  createForm,
  createStepper,
  parseInteger,
} from "../components/forms.js";
import {
  createCard,
  createColumns,
  createEmptyBasketMessage,
  createImage,
  createNote,
  loadPageSettings,
} from "../components/layout.js";
import { setBasketCount } from "../components/site.js";
import { createTotals } from "../components/totals.js";
import { createElement, replaceContent } from "../dom.js";
import { formatMoney } from "../format.js";

const DELIVERY_METHODS = [
  { value: "standard", title: "Standard", detail: "About 5 days" },
  { value: "express", title: "Express", detail: "About 2 days" },
];

export async function loadBasketPage() {
  const initialBasket = await callApi("GET", "/basket");
  if (initialBasket.lines.length === 0) return createEmptyBasketMessage();
  const { page, text } = await loadPageSettings("basket");

  async function updateBasket(method, path, body) {
    const basket = await callApi(method, `/basket${path}`, body);
    setBasketCount(basket.itemCount);
    renderBasket(basket);
  }

  function renderBasket(basket) {
    if (basket.lines.length === 0) {
      replaceContent(page, createEmptyBasketMessage());
      return;
    }
    const typedCode = page.querySelector("#code")?.value;
    replaceContent(
      page,
      createElement("h1", {}, text.heading),
      createColumns(
        createElement(
          "ul",
          { class: "card" },
          basket.lines.map((line) => createLine(line, updateBasket)),
        ),
        [
          createCard("Coupon", createCouponForm(basket, typedCode, updateBasket)),
          createCard("Delivery", createDeliveryForm(basket, updateBasket)),
          createCard(
            "Summary",
            createTotals(basket),
            createElement(
              "a",
              { class: "button button-accent", href: "#/checkout" },
              "Go to checkout",
            ),
          ),
        ],
      ),
    );
  }

  renderBasket(initialBasket);
  return page;
}

function createLine(line, updateBasket) {
  const path = `/items/${line.productId}`;

  async function setQuantity({ quantity }) {
    // After a refusal the input shows the quantity that the basket really holds.
    await updateBasket("PATCH", path, { quantity: parseInteger(quantity) }).finally(() =>
      quantityForm.reset(),
    );
  }

  const quantityForm = createForm(
    setQuantity,
    createStepper({
      id: `quantity-${line.productId}`,
      label: `Quantity of ${line.name}`,
      quantity: line.quantity,
      onChange: (input) => input.form.requestSubmit(),
    }),
  );
  const removeForm = createForm(
    () => updateBasket("DELETE", path),
    createButton("Remove", { class: "text-button", "aria-label": `Remove ${line.name}` }),
  );
  return createElement(
    "li",
    { class: "basket-line" },
    createElement(
      "a",
      { class: "line", href: `#/products/${line.productId}` },
      createImage(line.image, "thumbnail"),
      createElement(
        "div",
        {},
        createElement("b", {}, line.name),
        createNote(`${formatMoney(line.unitPriceCents)} each`),
      ),
      createElement("b", { class: "line-total" }, formatMoney(line.totalCents)),
    ),
    createElement("div", { class: "line-controls" }, quantityForm, removeForm),
  );
}

function createCouponForm({ coupon, discountCents }, typedCode, updateBasket) {
  if (!coupon) {
    return createForm(
      ({ code }) => updateBasket("POST", "/coupon", { code }),
      createElement(
        "div",
        { class: "inline-form" },
        createField({
          label: "Coupon code",
          name: "code",
          value: typedCode,
          autocapitalize: "characters",
          spellcheck: "false",
        }),
        createButton("Apply", { class: "button button-outline" }),
      ),
    );
  }
  const status =
    discountCents > 0
      ? `Takes ${formatMoney(discountCents)} off.`
      : `Needs a subtotal of ${formatMoney(coupon.minSubtotalCents)} or more.`;
  return createForm(
    () => updateBasket("DELETE", "/coupon"),
    createElement(
      "div",
      { class: "row" },
      createElement(
        "div",
        { role: "status" },
        createElement("b", {}, coupon.code),
        createNote(status),
      ),
      createButton("Remove", { class: "text-button", "aria-label": "Remove coupon" }),
    ),
  );
}

function createDeliveryForm({ deliveryMethod, isMember }, updateBasket) {
  const form = createForm(
    ({ method }) => updateBasket("PUT", "/delivery", { method }).finally(() => form.reset()),
    createElement(
      "div",
      { class: "choices", role: "radiogroup", "aria-label": "Delivery method" },
      DELIVERY_METHODS.map((method) =>
        createChoice({
          ...method,
          name: "method",
          checked: method.value === deliveryMethod,
          onchange: () => form.requestSubmit(),
        }),
      ),
    ),
    createNote(isMember ? "You are a member." : "You are not a member. Join from your account."),
  );
  return form;
}
