import { z } from "zod/mini";

/**
 * Accepts a stored `Value` whose fields in `shape` are valid, and returns it unchanged. This tells
 * a corrupt value from an intact one without declaring a generated or generic type again.
 */
export function createPartialSchema<Value>(shape: z.core.$ZodShape): z.ZodMiniType<Value> {
  const schema = z.object(shape);
  return z.custom<Value>((value) => schema.safeParse(value).success);
}
