import { reportStorage } from "./inspector.js";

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
