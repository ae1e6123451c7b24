import { z } from "zod/mini";

import { parseJson } from "@/lib/storage/parse-json";

const MAX_ENTRY_COUNT = 100;

const stringMap = z.record(z.string(), z.string());
const requestSchema = z.object({
  type: z.literal("request"),
  method: z.string(),
  url: z.string(),
  requestHeaders: stringMap,
  requestBody: z.nullable(z.string()),
  status: z.number(),
  responseHeaders: stringMap,
  responseBody: z.string(),
  durationMs: z.number(),
});
const imageSchema = z.object({
  type: z.literal("image"),
  url: z.string(),
  status: z.nullable(z.number()),
  durationMs: z.number(),
});
const consoleSchema = z.object({ type: z.literal("console"), level: z.string(), text: z.string() });
const storageSchema = z.object({
  type: z.literal("storage"),
  localStorage: stringMap,
  sessionStorage: stringMap,
  cookies: stringMap,
});
const messageSchema = z.discriminatedUnion("type", [
  requestSchema,
  imageSchema,
  consoleSchema,
  storageSchema,
]);

export type RequestEntry = z.infer<typeof requestSchema> & { id: number };

/** What the storefront has reported. Each list is newest first. */
export interface InspectorLog {
  nextId: number;
  request: RequestEntry[];
  image: (z.infer<typeof imageSchema> & { id: number })[];
  console: (z.infer<typeof consoleSchema> & { id: number })[];
  storage: Omit<z.infer<typeof storageSchema>, "type">;
}

export const EMPTY_LOG: InspectorLog = {
  nextId: 0,
  request: [],
  image: [],
  console: [],
  storage: { localStorage: {}, sessionStorage: {}, cookies: {} },
};

/** Returns `log` with a message from the storefront. Any other `text` leaves it unchanged. */
export function appendMessage(log: InspectorLog, text: string): InspectorLog {
  const { data: message } = messageSchema.safeParse(parseJson(text));
  if (!message) return log;
  if (message.type === "storage") return { ...log, storage: message };
  const entries = [{ ...message, id: log.nextId }, ...log[message.type]];
  return { ...log, nextId: log.nextId + 1, [message.type]: entries.slice(0, MAX_ENTRY_COUNT) };
}

export function formatEntries(entries: Record<string, string>): string {
  return Object.entries(entries)
    .map(([name, value]) => `${name}: ${value}`)
    .join("\n");
}
