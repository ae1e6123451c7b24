import type { components } from "@/lib/api/schema.generated";

type Schemas = components["schemas"];

export type Task = Schemas["TaskStep"]["task"];
export type Pair = Schemas["Pair"];
export type OrderItem = Schemas["OrderItem"];
export type Mistake = Schemas["Mistake"];

/** Option, pair or item IDs, or typed inputs. The task's schema defines what each index means. */
export type Answer = string[];
