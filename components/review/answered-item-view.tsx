import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { LessonLink } from "@/components/review/lesson-link";
import { QuestionView } from "@/components/review/question-view";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useLessonSummary } from "@/hooks/use-lesson-summary";
import { type AnsweredItem, getAnswerStatus } from "@/lib/review/answered-item";
import { markEveryOption } from "@/lib/tasks/marks";

const STATUS_TONES = { correct: "success", incorrect: "error", unanswered: "warning" } as const;

/** A question with the learner's answer, the correct one and the reasons. */
export function AnsweredItemView({ item }: { item: AnsweredItem }) {
  const { t } = useTranslation("review");
  const lesson = useLessonSummary(item.lessonId);
  const { task, seed, answer } = item;
  const status = getAnswerStatus(item);
  return (
    <QuestionView
      task={task}
      seed={seed}
      answer={answer}
      marks={markEveryOption(task, answer)}
      accessory={
        <View className="p-2.5">
          <Badge tone={STATUS_TONES[status]} label={t(`grid.${status}`)} />
        </View>
      }
    >
      {task.explanation !== "" && (
        <Card className="gap-1">
          <Text variant="label">
            {task.type === "typed"
              ? t("answers.solution", { answer: task.accepted[0] })
              : t("answers.explanation")}
          </Text>
          <InlineMarkdown variant="detail">{task.explanation}</InlineMarkdown>
        </Card>
      )}
      {lesson && (
        <LessonLink lesson={lesson} label={t("answers.lesson", { topic: lesson.topic })} />
      )}
    </QuestionView>
  );
}
