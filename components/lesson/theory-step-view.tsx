import { memo } from "react";
import { View } from "react-native";

import { LessonImage } from "@/components/lesson/lesson-image";
import { Markdown } from "@/components/markdown/markdown";
import { NoteButton } from "@/components/notes/note-button";
import { Text } from "@/components/ui/text";
import type { TheoryStep } from "@/lib/lesson/steps";

interface TheoryStepViewProps {
  lessonId: string;
  step: TheoryStep;
}

/** Memoized, because the theory stays mounted while the tasks are answered. */
export const TheoryStepView = memo(function TheoryStepView({
  lessonId,
  step,
}: TheoryStepViewProps) {
  return (
    <>
      <View className="flex-row items-start">
        <Text variant="heading" className="flex-1">
          {step.title}
        </Text>
        <View className="-my-2.5 -mr-2.5">
          <NoteButton lessonId={lessonId} stepId={step.id} stepTitle={step.title} />
        </View>
      </View>
      <Markdown isRunnable>{step.body}</Markdown>
      {step.kind === "image" && <LessonImage image={step.image} />}
    </>
  );
});
