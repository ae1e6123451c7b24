export type Option = { id: string; text: string; correct: boolean; explanation: string };
export type Pair = { id: string; left: string; right: string; explanation: string };
export type OrderItem = { id: string; text: string; explanation: string };
export type Mistake = { answers: string[]; explanation: string };
export type Gap = { id: string; accepted: string[]; mistakes: Mistake[]; explanation: string };

type BaseTask = { prompt: string; evidence?: string | null; hints: string[]; explanation: string };

export type Task = BaseTask &
  (
    | { type: "single"; options: Option[] }
    | { type: "multi"; options: Option[] }
    | { type: "match"; pairs: Pair[] }
    | { type: "order"; items: OrderItem[] }
    | { type: "gap"; text: string; isCode: boolean; gaps: Gap[] }
    | { type: "typed"; isCode: boolean; accepted: string[]; mistakes: Mistake[] }
  );

/** Option, pair or item IDs, or typed inputs. The task's schema defines what each index means. */
export type Answer = string[];
