/**
 * Creates an element. `on<event>` attributes become listeners, and null or false values and
 * children are skipped. A string child becomes a text node, so it is never parsed as markup.
 */
export function createElement(tagName, attributes = {}, ...children) {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) {
    if (name.startsWith("on")) element.addEventListener(name.slice(2), value);
    else if (isPresent(value)) element.setAttribute(name, value === true ? "" : value);
  }
  element.append(...children.flat().filter(isPresent));
  return element;
}

/** Replaces the children of `container` and keeps the focus on the control with the same ID. */
export function replaceContent(container, ...children) {
  const focusedId = document.activeElement?.id;
  container.replaceChildren(...children.flat().filter(isPresent));
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

function isPresent(value) {
  return value !== null && value !== undefined && value !== false;
}
