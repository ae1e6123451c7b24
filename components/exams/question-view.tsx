import type { ReactNode } from "react";

import { TaskInput } from "@/components/tasks/task-input";
import { TaskPrompt } from "@/components/tasks/task-prompt";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import type { Marks } from "@/lib/tasks/marks";
import type { Task } from "@/lib/tasks/types";

interface QuestionViewProps {
  examId: string;
  questionId: string;
  task: Task;
  chosenOptionId: string | null;
  /** Given after submission, when the options can no longer be chosen. */
  marks?: Marks;
  accessory: ReactNode;
  /** Shown under the options. */
  children?: ReactNode;
  onChoose?: (optionId: string | undefined) => void;
}

/** One exam question. Its options keep their letters from the exam to its review. */
export function QuestionView({
  examId,
  questionId,
  task,
  chosenOptionId,
  marks,
  accessory,
  children,
  onChoose,
}: QuestionViewProps) {
  return (
    // The key scrolls each question to its top.
    <ScreenScroll key={questionId} className="gap-3.5 pt-4">
      <TaskPrompt task={task} accessory={accessory} />
      <TaskInput
        task={task}
        seed={`${examId}/${questionId}`}
        answer={chosenOptionId ? [chosenOptionId] : []}
        marks={marks ?? new Map()}
        isReadOnly={marks !== undefined}
        onChange={([optionId]) => onChoose?.(optionId)}
        onSubmit={() => {}}
      />
      {children}
    </ScreenScroll>
  );
}
