import { postToHost } from "./inspector.js";

/** Holds entries as own properties, like Storage, until the page is unloaded. */
class MemoryStorage {
  getItem(key) {
    return this[key] ?? null;
  }

  setItem(key, value) {
    this[key] = value;
  }

  removeItem(key) {
    delete this[key];
  }

  clear() {
    for (const key of Object.keys(this)) delete this[key];
  }
}

function openStorage(name) {
  try {
    return window[name];
  } catch {
    // The getter throws in a cross-site frame when the browser blocks third-party cookies.
    return new MemoryStorage();
  }
}

export const localStore = openStorage("localStorage");
export const sessionStore = openStorage("sessionStorage");

export function readStoredValue(storage, key) {
  try {
    return JSON.parse(storage.getItem(key));
  } catch (error) {
    // A learner can edit the value in DevTools.
    console.warn(`Ignored the stored value of ${key}:`, error);
    return null;
  }
}

/** Stores `value` as JSON, or removes `key` when `value` is null. */
export function writeStoredValue(storage, key, value) {
  if (value === null) storage.removeItem(key);
  else storage.setItem(key, JSON.stringify(value));
  reportStorage();
}

export function reportStorage() {
  const cookies = document.cookie.split("; ").filter(Boolean);
  postToHost("storage", {
    localStorage: { ...localStore },
    sessionStorage: { ...sessionStore },
    cookies: Object.fromEntries(cookies.map((cookie) => cookie.split(/=(.*)/, 2))),
  });
}
