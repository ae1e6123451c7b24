import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AskHelperButton } from "@/components/helper/ask-helper-button";
import { FeedbackPanel } from "@/components/tasks/feedback-panel";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import type { TaskAttempt } from "@/hooks/use-task-attempt";
import { isAnswerComplete } from "@/lib/tasks/draft-answer";
import type { Task } from "@/lib/tasks/types";

interface TaskActionsProps {
  task: Task;
  attempt: TaskAttempt;
  nextAction: ButtonProps;
  onHint: () => void;
  onAskHelper?: () => void;
  onCheck: () => void;
}

/** Hint, helper and Check while answering, and afterwards the feedback with the ways to go on. */
export function TaskActions({
  task,
  attempt,
  nextAction,
  onHint,
  onAskHelper,
  onCheck,
}: TaskActionsProps) {
  const { t } = useTranslation("tasks");
  if (attempt.phase === "answering") {
    return (
      <ActionBar className="bg-background">
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            icon="bulb-outline"
            className="px-3"
            label={t("hint")}
            onPress={onHint}
          />
          {onAskHelper && <AskHelperButton isAbbreviated onPress={onAskHelper} />}
          <Button
            className="grow"
            label={t("check")}
            disabled={!isAnswerComplete(attempt.answer)}
            onPress={onCheck}
          />
        </View>
      </ActionBar>
    );
  }
  const isIncorrect = attempt.phase === "incorrect";
  const mainAction = isIncorrect
    ? { label: t("tryAgain"), onPress: attempt.retryTask }
    : nextAction;
  return (
    <FeedbackPanel
      task={task}
      phase={attempt.phase}
      marks={attempt.marks}
      titleAction={
        isIncorrect ? { label: t("seeSolution"), onPress: attempt.revealSolution } : undefined
      }
    >
      <View className="flex-row gap-2.5">
        {onAskHelper && <AskHelperButton onPress={onAskHelper} />}
        <Button className="flex-1 px-2" {...mainAction} />
      </View>
    </FeedbackPanel>
  );
}
