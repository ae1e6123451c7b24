import { z } from "zod/mini";

const rejectionSchema = z.object({ code: z.string(), message: z.string() });

const pendingChangeSchema = z.object({
  changeId: z.string(),
  /** The order of this device's edits. The server needs it to tell which attempt came first. */
  sequence: z.number(),
  data: z.looseObject({}),
  rejection: z.nullable(rejectionSchema),
});

/** One storage value: the server's copy of a record, and this device's unacknowledged edit. */
export const storedRecordSchema = z.object({
  type: z.string(),
  key: z.string(),
  server: z.nullable(z.object({ version: z.number(), data: z.looseObject({}) })),
  pending: z.nullable(pendingChangeSchema),
});

export type Rejection = z.infer<typeof rejectionSchema>;
export type StoredRecord = z.infer<typeof storedRecordSchema>;

/** A pending edit with the identity of its record. */
export type Change = Pick<StoredRecord, "type" | "key"> & z.infer<typeof pendingChangeSchema>;
