import { z } from "zod/mini";

import type { Catalog, ContentDocument } from "@/lib/content/types";
import { createPartialSchema } from "@/lib/storage/partial-schema";

export const catalogSchema = createPartialSchema<Catalog>({
  version: z.string(),
  courses: z.array(z.unknown()),
  documents: z.array(z.unknown()),
});

export const documentSchema = createPartialSchema<ContentDocument>({
  kind: z.string(),
  version: z.string(),
});

export const downloadsSchema = z.record(
  z.string(),
  z.object({ version: z.string(), imagePaths: z.array(z.string()) }),
);

/** The documents that are stored with all of their images, by document key. */
export type Downloads = z.infer<typeof downloadsSchema>;
