import { useTranslation } from "react-i18next";
import { Text as NativeText, Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOpenLesson } from "@/hooks/use-open-lesson";
import { usePlan } from "@/hooks/use-plan";
import type { LessonSummary } from "@/lib/content/types";
import { isPlanSufficient } from "@/lib/plans/plan";
import type { SearchResult } from "@/lib/search/search-index";
import type { TextSegment } from "@/lib/search/snippet";
import { joinDetails } from "@/lib/text/join-details";

function renderSegments(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} className="bg-accent/30 font-semibold text-foreground">
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

export function SearchResultRow({
  result,
  lesson,
}: {
  result: SearchResult;
  lesson: LessonSummary;
}) {
  const { t } = useTranslation(["search", "course"]);
  const openLesson = useOpenLesson();
  const isLocked = !isPlanSufficient(usePlan(), lesson.requiredPlan);
  const { stepId, title, snippet } = result;
  const location = stepId
    ? joinDetails(
        t("course:stepNumber", { number: lesson.stepIds.indexOf(stepId) + 1 }),
        lesson.topic,
      )
    : t("lessonNumber", { number: lesson.order });
  const plainText = [title, snippet].map((segments) => segments.map(({ text }) => text).join(""));
  return (
    <Pressable
      role="button"
      aria-label={[...plainText, location, isLocked && t("course:status.locked")]
        .filter(Boolean)
        .join(", ")}
      onPress={() => openLesson(lesson, stepId ?? undefined)}
      className="flex-row items-center gap-3 px-3.5 py-3 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption" className="font-semibold text-[12px] text-link">
          {location}
        </Text>
        <Text variant="label">{title.length > 0 ? renderSegments(title) : t("task")}</Text>
        <Text numberOfLines={3} className="text-[14px] leading-[20px] text-muted">
          {renderSegments(snippet)}
        </Text>
      </View>
      <Icon name={isLocked ? "lock-closed" : "chevron-forward"} size={18} color="muted" />
    </Pressable>
  );
}
