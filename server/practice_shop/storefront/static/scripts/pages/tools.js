import { callApi } from "../api.js";
import { loadClockCard } from "../components/clock.js";
import { createButton, createForm } from "../components/forms.js";
import { createCard, createColumns, createNote } from "../components/layout.js";
import { showToast } from "../components/site.js";
import { createElement } from "../dom.js";
import { sessionStore } from "../storage.js";

export async function loadToolsPage() {
  const resetCard = createCard(
    "Start again",
    createElement(
      "p",
      {},
      "Puts the basket, orders, reviews, account, stock and date back as they were. Your bug reports are kept.",
    ),
    createForm(resetShop, createButton("Reset the shop", { class: "button button-outline" })),
  );
  resetCard.classList.add("tool-card");
  return createElement(
    "div",
    { class: "page" },
    createElement("h1", {}, "Test tools"),
    createNote("Customers never see these. They change only your own copy of the shop."),
    createColumns(await loadClockCard(), resetCard),
  );
}

async function resetShop() {
  await callApi("POST", "/reset");
  sessionStore.clear();
  showToast("The shop is reset.");
  location.hash = "#/";
}
