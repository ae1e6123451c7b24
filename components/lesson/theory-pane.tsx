import { useDeferredValue, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent } from "react-native";

import { BriefCard } from "@/components/lesson/brief-card";
import { TheoryActions } from "@/components/lesson/theory-actions";
import { TheoryStepView } from "@/components/lesson/theory-step-view";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { LessonSession } from "@/hooks/use-lesson-session";
import { usePagedScroll } from "@/hooks/use-paged-scroll";
import type { Lesson } from "@/lib/content/types";
import { isTheoryStep, type TheoryStep } from "@/lib/lesson/steps";

interface TheoryPaneProps {
  lesson: Lesson;
  session: LessonSession;
  isSkipOffered: boolean;
}

/** The brief and the theory steps opened so far, above their actions. */
export function TheoryPane({ lesson, session, isSkipOffered }: TheoryPaneProps) {
  const { t } = useTranslation("lesson");
  const { stepIndex, isScored } = session;
  const steps = session.steps.slice(0, stepIndex + 1).filter(isTheoryStep);
  const focusedStep = steps.find((step) => step.id === session.focusedStepId);
  // A resumed or finished lesson has all of its steps open, and only the first one is in view.
  const isFirstRender = useDeferredValue(false, true);
  const renderedSteps = isFirstRender && !focusedStep ? steps.slice(0, 1) : steps;
  const hasUnopenedTheory = steps.length < session.steps.filter(isTheoryStep).length;
  const isOnTheory = session.steps[stepIndex]?.kind !== "task";
  const { scrollRef, ...scroll } = usePagedScroll();
  const scrolledStepRef = useRef<TheoryStep>(undefined);
  useAnnouncement(focusedStep?.title);

  function handleStepLayout(step: TheoryStep, event: LayoutChangeEvent): void {
    const { y, height } = event.nativeEvent.layout;
    if (step === steps.at(-1)) scroll.setTextEnd(y + height);
    if (step !== focusedStep || step === scrolledStepRef.current) return;
    scrolledStepRef.current = step;
    scroll.scrollToOffset(y + 1);
  }

  return (
    <>
      <ScreenScroll ref={scrollRef} {...scroll.scrollProps} className="gap-5 pt-4">
        <View className="gap-1.5">
          <Text variant="overline">
            {t("meta", { topic: lesson.topic, minutes: lesson.minutes })}
          </Text>
          <Text variant="title">{lesson.title}</Text>
        </View>
        {!isScored && isOnTheory && (
          <Notice
            tone="success"
            title={t("finished.title", { scorePct: session.bestScorePct })}
            message={t(session.canRetake ? "finished.retakeNow" : "finished.retakeLater")}
          />
        )}
        <BriefCard brief={lesson.brief} />
        {renderedSteps.map((step, index) => (
          <View
            key={step.id}
            className={index === 0 ? "gap-3" : "gap-3 border-t border-border pt-5"}
            onLayout={(event) => handleStepLayout(step, event)}
          >
            <TheoryStepView lessonId={lesson.id} step={step} />
          </View>
        ))}
        {isSkipOffered && hasUnopenedTheory && (
          <Button
            variant="plain"
            size="compact"
            icon="play-forward"
            label={t("skipToTasks")}
            onPress={session.skipToTasks}
          />
        )}
      </ScreenScroll>
      {isOnTheory && (
        <TheoryActions
          session={session}
          onReadOn={scroll.hasTextBelow ? scroll.scrollByPage : undefined}
        />
      )}
    </>
  );
}
