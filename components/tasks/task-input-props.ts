import type { Marks } from "@/lib/tasks/marks";
import type { Answer, Task } from "@/lib/tasks/types";

export interface TaskInputProps<Type extends Task["type"] = Task["type"]> {
  task: Extract<Task, { type: Type }>;
  /** The same seed always gives the same shuffle. */
  seed: string;
  answer: Answer;
  /** A marked part cannot be changed. */
  marks: Marks;
  isReadOnly: boolean;
  onChange: (answer: Answer) => void;
  /** Reports the offset of an option, pair or item from the top of the input. */
  onPartLayout?: (partId: string, offset: number) => void;
  /** Called by the return key of the last text input. */
  onSubmit: () => void;
}
