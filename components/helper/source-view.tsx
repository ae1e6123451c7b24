import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { LessonImage } from "@/components/lesson/lesson-image";
import { Markdown } from "@/components/markdown/markdown";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useBackButton } from "@/hooks/use-back-button";
import type { HelperSource } from "@/hooks/use-helper";
import { useLesson } from "@/hooks/use-lesson";
import { isTheoryStep } from "@/lib/lesson/steps";

/** The step that a reply draws on. It opens inside the sheet, so the task keeps its answer. */
export function SourceView({ source, onBack }: { source: HelperSource; onBack: () => void }) {
  const { t } = useTranslation("helper");
  const result = useLesson(source.lessonId);
  const lesson = result.status === "ready" ? result.lesson : undefined;
  const step = lesson?.steps.filter(isTheoryStep).find(({ id }) => id === source.stepId);
  useBackButton(true, onBack);
  return (
    <>
      <ScrollView className="flex-1" contentContainerClassName="gap-3 px-4 py-2">
        <View className="gap-1">
          {lesson && <Text variant="overline">{lesson.topic}</Text>}
          <Text variant="heading">{source.title}</Text>
        </View>
        {step && <Markdown>{step.body}</Markdown>}
        {step?.kind === "image" && <LessonImage image={step.image} />}
        {result.status === "loading" && <Skeleton heights={[75, 120]} />}
        {result.status !== "loading" && !step && <Notice message={t("sourceUnavailable")} />}
      </ScrollView>
      <ActionBar>
        <Button variant="secondary" icon="arrow-back" label={t("backToChat")} onPress={onBack} />
      </ActionBar>
    </>
  );
}
