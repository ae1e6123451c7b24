import { ChoiceInput } from "@/components/tasks/choice-input";
import { GapInput } from "@/components/tasks/gap-input";
import { MatchInput } from "@/components/tasks/match-input";
import { OrderInput } from "@/components/tasks/order-input";
import type { TaskInputProps } from "@/components/tasks/task-input-props";
import { TypedInput } from "@/components/tasks/typed-input";

/** The controlled input of any task type. It checks nothing itself. */
export function TaskInput({ task, ...props }: TaskInputProps) {
  switch (task.type) {
    case "single":
    case "multi":
      return <ChoiceInput task={task} {...props} />;
    case "match":
      return <MatchInput task={task} {...props} />;
    case "order":
      return <OrderInput task={task} {...props} />;
    case "gap":
      return <GapInput task={task} {...props} />;
    case "typed":
      return <TypedInput task={task} {...props} />;
  }
}
