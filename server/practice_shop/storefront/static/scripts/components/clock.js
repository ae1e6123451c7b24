import { callApi } from "../api.js";
import { createElement } from "../dom.js";
import { formatCount, formatDate } from "../format.js";
import { createButton, createForm } from "./forms.js";
import { createCard } from "./layout.js";

const DAY_STEPS = [1, 7, 29];

export async function loadClockCard() {
  const { today } = await callApi("GET", "/clock");
  const dateElement = createElement("b", { role: "status" }, formatDate(today));

  async function advanceClock(_, button) {
    const clock = await callApi("POST", "/clock/advance", { days: Number(button.value) });
    dateElement.textContent = formatDate(clock.today);
  }

  const card = createCard(
    "Move the date",
    createElement("p", {}, "Today in the shop: ", dateElement),
    createForm(
      advanceClock,
      createElement(
        "div",
        { class: "button-grid" },
        DAY_STEPS.map((days) =>
          createButton(`+${formatCount(days, "day")}`, {
            class: "button button-outline",
            value: days,
          }),
        ),
      ),
    ),
  );
  card.classList.add("tool-card");
  return card;
}
