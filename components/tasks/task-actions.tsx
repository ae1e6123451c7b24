import { useTranslation } from "react-i18next";
import { View } from "react-native";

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
  onCheck: () => void;
}

/** Hint and Check while answering, and afterwards the feedback with the ways to go on. */
export function TaskActions({ task, attempt, nextAction, onHint, onCheck }: TaskActionsProps) {
  const { t } = useTranslation("tasks");
  if (attempt.phase === "answering") {
    return (
      <ActionBar className="bg-background">
        <View className="flex-row gap-2.5">
          <Button variant="secondary" icon="bulb-outline" label={t("hint")} onPress={onHint} />
          <Button
            className="flex-1"
            label={t("check")}
            disabled={!isAnswerComplete(attempt.answer)}
            onPress={onCheck}
          />
        </View>
      </ActionBar>
    );
  }
  return (
    <FeedbackPanel task={task} phase={attempt.phase} marks={attempt.marks}>
      {attempt.phase === "incorrect" ? (
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            className="flex-1 px-2"
            label={t("seeSolution")}
            onPress={attempt.revealSolution}
          />
          <Button className="flex-1 px-2" label={t("tryAgain")} onPress={attempt.retryTask} />
        </View>
      ) : (
        <Button {...nextAction} />
      )}
    </FeedbackPanel>
  );
}
