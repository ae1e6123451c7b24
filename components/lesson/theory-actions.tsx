import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import type { LessonSession } from "@/hooks/use-lesson-session";

interface TheoryActionsProps {
  session: LessonSession;
  /** Given while the current step ends below the viewport, so that no tap skips unread text. */
  onReadOn?: () => void;
}

export function TheoryActions({ session, onReadOn }: TheoryActionsProps) {
  const { t } = useTranslation("lesson");
  const { steps, stepIndex, isScored, canRetake } = session;

  if (isScored) {
    const isBeforeTasks = steps[stepIndex + 1]?.kind === "task";
    return (
      <ActionBar>
        {onReadOn ? (
          <Button icon="arrow-down" label={t("readOn")} onPress={onReadOn} />
        ) : (
          <Button label={t(isBeforeTasks ? "startTasks" : "continue")} onPress={session.advance} />
        )}
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {canRetake && <Button label={t("finished.retake")} onPress={session.startRetake} />}
      <Button
        variant={canRetake ? "secondary" : "primary"}
        label={t("finished.practice")}
        onPress={session.skipToTasks}
      />
    </ActionBar>
  );
}
