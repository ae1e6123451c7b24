import { useState } from "react";

import { checkAnswer, getSolution } from "@/lib/tasks/check-answer";
import { createEmptyAnswer, createRetryAnswer } from "@/lib/tasks/draft-answer";
import { filterMarks, markAnswer, markSolution, type Marks } from "@/lib/tasks/marks";
import type { Answer, Task } from "@/lib/tasks/types";

export type TaskPhase = "answering" | "correct" | "incorrect" | "solution";

interface TaskState {
  phase: TaskPhase;
  answer: Answer;
  /** While answering, holds the parts that an earlier try got right. */
  marks: Marks;
}

export interface TaskAttempt extends TaskState {
  setAnswer: (answer: Answer) => void;
  /** Returns whether the answer is correct. */
  submitAnswer: () => boolean;
  retryTask: () => void;
  revealSolution: () => void;
}

/** The state of one task, from an empty answer to a correct one or the solution. */
export function useTaskAttempt(task: Task): TaskAttempt {
  const [state, setState] = useState<TaskState>(() => ({
    phase: "answering",
    answer: createEmptyAnswer(task),
    marks: new Map(),
  }));
  const { answer, marks } = state;
  return {
    ...state,
    setAnswer: (nextAnswer) => setState({ ...state, answer: nextAnswer }),
    submitAnswer: () => {
      const isCorrect = checkAnswer(task, answer);
      const phase = isCorrect ? "correct" : "incorrect";
      setState({ phase, answer, marks: markAnswer(task, answer) });
      return isCorrect;
    },
    retryTask: () =>
      setState({
        phase: "answering",
        answer: createRetryAnswer(task, answer),
        marks: filterMarks(marks, "correct"),
      }),
    revealSolution: () =>
      setState({ phase: "solution", answer: getSolution(task), marks: markSolution(task) }),
  };
}
