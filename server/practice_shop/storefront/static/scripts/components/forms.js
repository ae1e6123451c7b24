/** Form controls. The server does all validation, and its errors appear beside their fields. */

import { ApiError } from "../api.js";
import { createElement } from "../dom.js";

/** Creates a form whose `onSubmit` receives the field values and the button that was pressed. */
export function createForm(onSubmit, ...children) {
  const form = createElement(
    "form",
    { class: "form", novalidate: true, onsubmit: handleSubmit },
    ...children,
    createElement("p", { class: "error", role: "alert", "data-error-for": "" }),
  );

  async function handleSubmit(event) {
    event.preventDefault();
    if (form.hasAttribute("aria-busy")) return;
    clearErrors(form);
    form.setAttribute("aria-busy", "true");
    try {
      await onSubmit(Object.fromEntries(new FormData(form)), event.submitter);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      showError(form, error);
    } finally {
      form.removeAttribute("aria-busy");
    }
  }

  return form;
}

export function createField({ label, name, value = "", hint, tagName = "input", ...attributes }) {
  const control = createElement(tagName, {
    id: name,
    name,
    autocomplete: "off",
    "aria-describedby": `${name}-hint ${name}-error`,
    ...attributes,
  });
  control.value = value;
  return createElement(
    "div",
    { class: "field" },
    createElement("label", { for: name }, label),
    control,
    createElement("p", { id: `${name}-hint`, class: "note" }, hint),
    createElement("p", {
      id: `${name}-error`,
      class: "error",
      role: "alert",
      "data-error-for": name,
    }),
  );
}

/** Creates a field whose hint counts its characters, which makes a length limit easy to test. */
export function createCountingField({ hint, ...options }) {
  const field = createField({ ...options, hint });
  field.addEventListener("input", ({ target }) => {
    field.querySelector(".note").textContent = `${hint} Typed: ${[...target.value].length}.`;
  });
  return field;
}

export function createButton(label, attributes = {}) {
  return createElement("button", { class: "button", ...attributes }, label);
}

export function createChoice({ title, detail, ...attributes }) {
  return createElement(
    "label",
    { class: "choice" },
    createElement("input", {
      type: "radio",
      id: `${attributes.name}-${attributes.value}`,
      ...attributes,
    }),
    createElement("span", {}, createElement("b", {}, title), createElement("small", {}, detail)),
  );
}

export function createCheckbox(label, attributes) {
  return createElement(
    "label",
    { class: "checkbox" },
    createElement("input", { type: "checkbox", ...attributes }),
    label,
  );
}

/** Creates a quantity input with minus and plus buttons. All three call `onChange`. */
export function createStepper({ id, label, quantity, onChange = () => {} }) {
  const input = createElement("input", {
    id,
    name: "quantity",
    value: quantity,
    inputmode: "numeric",
    autocomplete: "off",
    "aria-label": label,
    onchange: () => onChange(input),
  });
  const createStepButton = (step, symbol, verb) =>
    createElement(
      "button",
      {
        id: `${id}-${verb.toLowerCase()}`,
        type: "button",
        "aria-label": `${verb} ${label.toLowerCase()}`,
        onclick: () => {
          input.value = Math.max(1, (Number.parseInt(input.value, 10) || 0) + step);
          onChange(input);
        },
      },
      symbol,
    );
  return createElement(
    "div",
    { class: "stepper" },
    createStepButton(-1, "−", "Decrease"),
    input,
    createStepButton(1, "+", "Increase"),
  );
}

/** Returns a number for an integer and any other text unchanged, for the server to refuse. */
export function parseInteger(text) {
  return /^\s*-?\d{1,15}\s*$/.test(text) ? Number(text) : text;
}

function clearErrors(form) {
  for (const element of form.querySelectorAll(".error")) element.replaceChildren();
  for (const control of form.elements) control.removeAttribute("aria-invalid");
}

function showError(form, error) {
  const fieldError = form.querySelector(`[data-error-for="${error.field}"]`);
  const errorElement = fieldError ?? form.querySelector('[data-error-for=""]');
  errorElement.textContent = error.message;
  if (fieldError) {
    form.elements[error.field].setAttribute("aria-invalid", "true");
    form.elements[error.field].focus();
  }
  errorElement.scrollIntoView({ block: "nearest" });
}
