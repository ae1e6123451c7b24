import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { LessonHeader } from "@/components/lesson/lesson-header";
import { SaveFailure } from "@/components/lesson/save-failure";
import { TaskPane } from "@/components/lesson/task-pane";
import { TheoryPane } from "@/components/lesson/theory-pane";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useBackButton } from "@/hooks/use-back-button";
import { useIsWide } from "@/hooks/use-is-wide";
import { useLessonSession, type LessonSessionOptions } from "@/hooks/use-lesson-session";

export function LessonPlayer(props: LessonSessionOptions) {
  const { t } = useTranslation("lesson");
  const session = useLessonSession(props);
  const isWide = useIsWide();
  const [isTheoryRequested, setIsTheoryRequested] = useState(false);
  const isOnTask = session.steps[session.stepIndex]?.kind === "task";
  const isTheoryOverTask = isOnTask && !isWide && isTheoryRequested;
  const isTheoryVisible = isWide || !isOnTask || isTheoryOverTask;
  const isTaskVisible = isWide || !isTheoryVisible;

  function toggleTheory(): void {
    Keyboard.dismiss();
    setIsTheoryRequested(!isTheoryRequested);
  }

  useBackButton(useIsFocused() && isTheoryOverTask, toggleTheory);

  // Both columns stay mounted at every width, so that a fold or a rotation keeps their state.
  return (
    <Screen>
      <LessonHeader position={session.position} total={session.total}>
        {isOnTask && !isWide && (
          <IconButton
            icon={isTheoryOverTask ? "book" : "book-outline"}
            color="link"
            label={t(isTheoryOverTask ? "hideTheory" : "showTheory")}
            onPress={toggleTheory}
          />
        )}
      </LessonHeader>
      {session.hasSaveFailed && <SaveFailure onRetry={session.retrySave} />}
      {isWide && <View className="h-px bg-border" />}
      <View className="flex-1 flex-row">
        <View className="flex-1" style={{ display: isTheoryVisible ? "flex" : "none" }}>
          <TheoryPane lesson={props.lesson} session={session} isSkipOffered={!isWide} />
          {isTheoryOverTask && (
            <ActionBar>
              <Button label={t("backToTask")} onPress={toggleTheory} />
            </ActionBar>
          )}
        </View>
        {isWide && <View className="w-px bg-border" />}
        <View className="flex-1" style={{ display: isTaskVisible ? "flex" : "none" }}>
          {(isWide || isOnTask) && <TaskPane lesson={props.lesson} session={session} />}
        </View>
      </View>
    </Screen>
  );
}
