import { callApi } from "../api.js";
import { createElement } from "../dom.js";

/** Returns an empty page element with the server's style values applied, and the page's texts. */
export async function loadPageSettings(pageName) {
  const { text, style } = await callApi("GET", `/pages/${pageName}`);
  const page = createElement("div", { class: `page ${pageName}-page` });
  for (const [name, value] of Object.entries(style)) page.style.setProperty(`--${name}`, value);
  return { page, text };
}

export function createCard(heading, ...children) {
  return createElement("section", { class: "card" }, createElement("h2", {}, heading), ...children);
}

/** Lays out two lists of elements side by side on a wide screen, and stacked on a phone. */
export function createColumns(primaryChildren, secondaryChildren) {
  return createElement(
    "div",
    { class: "columns" },
    createElement("div", { class: "stack" }, primaryChildren),
    createElement("div", { class: "stack" }, secondaryChildren),
  );
}

export function createNote(...children) {
  return createElement("p", { class: "note" }, ...children);
}

export function createBackLink(href, label) {
  return createElement("a", { class: "text-button back-link", href }, label);
}

export function createImage(image, className) {
  return createElement("img", { class: className, src: image.url, alt: image.alt });
}

export function createMessage(heading, text, action = createCatalogLink(), headingTag = "h1") {
  return createElement(
    "div",
    { class: "message" },
    createElement("img", { src: "images/logo.svg", alt: "" }),
    createElement(headingTag, {}, heading),
    createNote(text),
    action,
  );
}

export function createCatalogLink() {
  return createElement("a", { class: "button", href: "#/" }, "See all products");
}

export function createEmptyBasketMessage() {
  return createMessage("Your basket is empty", "Find something to light up your night.");
}
