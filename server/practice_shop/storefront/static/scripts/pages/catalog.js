import { callApi } from "../api.js";
import { createButton, createCheckbox, createForm } from "../components/forms.js";
import {
  createCatalogLink,
  createImage,
  createMessage,
  createNote,
  loadPageSettings,
} from "../components/layout.js";
import { createRatingSummary } from "../components/rating.js";
import { createElement } from "../dom.js";
import { formatCount, formatMoney } from "../format.js";

const SORT_LABELS = {
  featured: "Featured",
  price_asc: "Price: low to high",
  price_desc: "Price: high to low",
  name: "Name: A to Z",
};

export async function loadCatalogPage({ query }) {
  const [{ page, text }, categories, result] = await Promise.all([
    loadPageSettings("catalog"),
    callApi("GET", "/categories"),
    callApi("GET", `/products${formatQuery(query)}`),
  ]);
  page.append(
    createElement(
      "section",
      { class: "hero" },
      createElement("h1", {}, text.heading),
      createElement("p", {}, text.banner),
    ),
    createSearchForm(query),
    createCategoryLinks(query, categories),
    createToolbar(query),
    ...createResults(query, result),
  );
  return page;
}

function formatQuery(query) {
  return query.toString() ? `?${query}` : "";
}

/** Returns the catalog's address with `changes` applied. Any change returns to the first page. */
function buildCatalogHash(query, changes) {
  const entries = Object.entries({ ...Object.fromEntries(query), page: null, ...changes });
  return `#/${formatQuery(new URLSearchParams(entries.filter(([, value]) => value)))}`;
}

function changeQuery(query, changes) {
  location.hash = buildCatalogHash(query, changes);
}

function createSearchForm(query) {
  return createForm(
    ({ search }) => changeQuery(query, { search }),
    createElement(
      "div",
      { class: "inline-form", role: "search" },
      createElement("input", {
        type: "search",
        name: "search",
        value: query.get("search"),
        maxlength: 50,
        placeholder: "Lantern, tea…",
        autocomplete: "off",
        autocapitalize: "none",
        "aria-label": "Search products",
      }),
      createButton("Search"),
    ),
  );
}

function createCategoryLinks(query, categories) {
  return createElement(
    "nav",
    { class: "chips", "aria-label": "Categories" },
    [{ id: "", name: "All" }, ...categories].map(({ id, name }) =>
      createElement(
        "a",
        {
          href: buildCatalogHash(query, { category: id }),
          "aria-current": String(id) === (query.get("category") ?? "") && "true",
        },
        name,
      ),
    ),
  );
}

function createToolbar(query) {
  return createElement(
    "div",
    { class: "row toolbar" },
    createCheckbox("In stock only", {
      checked: query.has("inStock"),
      onchange: ({ target }) => changeQuery(query, { inStock: target.checked }),
    }),
    createElement(
      "select",
      {
        "aria-label": "Sort by",
        onchange: ({ target }) => changeQuery(query, { sort: target.value }),
      },
      Object.entries(SORT_LABELS).map(([value, label]) =>
        createElement("option", { value, selected: value === query.get("sort") }, label),
      ),
    ),
  );
}

function createResults(query, result) {
  if (result.products.length === 0) {
    return [
      createMessage(
        "No products found",
        "Try another word or category.",
        createCatalogLink(),
        "h2",
      ),
    ];
  }
  return [
    createNote(formatCount(result.totalCount, "product")),
    createElement("ul", { class: "product-grid" }, result.products.map(createProductCard)),
    createPager(query, result),
  ];
}

function createProductCard(product) {
  const stockLabel = { sold_out: "Sold out", low_stock: `Only ${product.stock} left` }[
    product.availability
  ];
  return createElement(
    "li",
    {},
    createElement(
      "a",
      { class: "product-card", href: `#/products/${product.id}` },
      createImage(product.image, "product-image"),
      createElement("h2", {}, product.name),
      createElement("b", {}, formatMoney(product.priceCents)),
      createRatingSummary(product),
      stockLabel &&
        createElement("span", { class: `badge badge-${product.availability}` }, stockLabel),
    ),
  );
}

function createPager(query, { page, pageCount }) {
  const createPageButton = (label, targetPage) =>
    createButton(label, {
      class: "button button-outline",
      disabled: targetPage < 1 || targetPage > pageCount,
      onclick: () => changeQuery(query, { page: targetPage }),
    });
  return createElement(
    "nav",
    { class: "row pager", "aria-label": "Pages", hidden: pageCount === 1 },
    createPageButton("Back", page - 1),
    createElement("span", {}, `Page ${page} of ${pageCount}`),
    createPageButton("Next", page + 1),
  );
}
