import { z } from "zod/mini";

// Unlike `z.looseObject`, this copies nothing, which matters for thousands of records at launch.
const dataSchema = z.custom<Record<string, unknown>>(
  (value) => typeof value === "object" && value !== null && !Array.isArray(value),
);

const rejectionSchema = z.object({ code: z.string(), message: z.string() });

const pendingChangeSchema = z.object({
  changeId: z.string(),
  /** The order of this device's edits. The server needs it to tell which attempt came first. */
  sequence: z.number(),
  data: dataSchema,
  rejection: z.nullable(rejectionSchema),
});

/** One storage value: the server's copy of a record, and this device's unacknowledged edit. */
export const storedRecordSchema = z.object({
  type: z.string(),
  key: z.string(),
  server: z.nullable(z.object({ version: z.number(), data: dataSchema })),
  pending: z.nullable(pendingChangeSchema),
});

export type Rejection = z.infer<typeof rejectionSchema>;
export type StoredRecord = z.infer<typeof storedRecordSchema>;

/** A pending edit with the identity of its record. */
export type Change = Pick<StoredRecord, "type" | "key"> & z.infer<typeof pendingChangeSchema>;
