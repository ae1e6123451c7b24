import type { ReactNode } from "react";

import { TaskInput } from "@/components/tasks/task-input";
import { TaskPrompt } from "@/components/tasks/task-prompt";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import type { Marks } from "@/lib/tasks/marks";
import type { Answer, Task } from "@/lib/tasks/types";

interface QuestionViewProps {
  task: Task;
  /** Unique to the question. It orders the options. */
  seed: string;
  answer: Answer;
  /** Given in a review, where the answer can no longer be changed. */
  marks?: Marks;
  accessory: ReactNode;
  /** Shown under the input. */
  children?: ReactNode;
  onChange?: (answer: Answer) => void;
}

/** One question of an exam or of a review. It has no Check button. */
export function QuestionView({
  task,
  seed,
  answer,
  marks,
  accessory,
  children,
  onChange,
}: QuestionViewProps) {
  return (
    // The key scrolls each question to its top.
    <ScreenScroll key={seed} className="gap-3.5 pt-4">
      <TaskPrompt task={task} accessory={accessory} />
      <TaskInput
        task={task}
        seed={seed}
        answer={answer}
        marks={marks ?? new Map()}
        isReadOnly={marks !== undefined}
        onChange={(nextAnswer) => onChange?.(nextAnswer)}
        onSubmit={() => {}}
      />
      {children}
    </ScreenScroll>
  );
}
