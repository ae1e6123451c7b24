import { parseJson } from "@/lib/storage/parse-json";

/** Indents `text` if it is JSON. */
export function formatJson(text: string): string {
  const value = parseJson(text);
  return value === undefined ? text : JSON.stringify(value, null, 2);
}
