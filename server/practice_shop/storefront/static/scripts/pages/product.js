import { callApi } from "../api.js";
import { createButton, createForm, createStepper, parseInteger } from "../components/forms.js";
import {
  createBackLink,
  createColumns,
  createImage,
  createNote,
  loadPageSettings,
} from "../components/layout.js";
import { createRatingSummary } from "../components/rating.js";
import { createReviewForm, createReviewList } from "../components/reviews.js";
import { setBasketCount, showToast } from "../components/site.js";
import { createElement, replaceContent } from "../dom.js";
import { formatMoney } from "../format.js";

export async function loadProductPage({ id }) {
  const { page, text } = await loadPageSettings("product");

  async function refreshPage() {
    const [product, reviews] = await Promise.all([
      callApi("GET", `/products/${id}`),
      callApi("GET", `/products/${id}/reviews`),
    ]);
    replaceContent(
      page,
      createBackLink("#/", "All products"),
      createColumns(createImage(product.image, "product-image"), [
        createElement("h1", {}, product.name),
        createElement(
          "div",
          { class: "row" },
          createElement("b", { class: "product-price" }, formatMoney(product.priceCents)),
          createRatingSummary(product),
        ),
        createElement("p", {}, product.description),
        createElement(
          "span",
          { class: `badge badge-${product.availability}` },
          describeStock(product),
        ),
        product.availability !== "sold_out" && createAddForm(product),
        createNote(text.returns),
      ]),
      createColumns(createReviewList(reviews, refreshPage), createReviewForm(id, refreshPage)),
    );
  }

  await refreshPage();
  return page;
}

function describeStock({ availability, stock }) {
  return { sold_out: "Sold out", low_stock: `Only ${stock} left`, in_stock: `${stock} in stock` }[
    availability
  ];
}

function createAddForm(product) {
  async function addToBasket(values) {
    const quantity = parseInteger(values.quantity);
    const { itemCount } = await callApi("POST", "/basket/items", {
      productId: product.id,
      quantity,
    });
    console.info(`Added to basket: product ${product.id}, quantity ${quantity}`);
    setBasketCount(itemCount);
    showToast(`Added ${quantity} × ${product.name} to your basket.`);
  }

  return createForm(
    addToBasket,
    createElement(
      "div",
      { class: "add-controls" },
      createStepper({ id: "quantity", label: "Quantity", quantity: 1 }),
      createButton("Add to basket", { class: "button button-accent" }),
    ),
  );
}
