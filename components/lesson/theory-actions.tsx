import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import type { LessonSession } from "@/hooks/use-lesson-session";

export function TheoryActions({ session }: { session: LessonSession }) {
  const { t } = useTranslation("lesson");
  const { steps, stepIndex, isScored, canRetake } = session;

  if (isScored) {
    const isBeforeTasks = steps[stepIndex + 1]?.kind === "task";
    return (
      <ActionBar>
        <Button label={t(isBeforeTasks ? "startTasks" : "continue")} onPress={session.advance} />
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
