import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { LessonLink } from "@/components/review/lesson-link";
import { Badge } from "@/components/ui/badge";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useAccountScope } from "@/hooks/data-provider";
import { useCatalog } from "@/hooks/use-catalog";
import { listLessons } from "@/lib/courses/course-progress";
import type { GameResult } from "@/lib/games/results";

/** The terms of a finished game. A term that has since left the pool is omitted. */
export function ResultTerms({ result }: { result: GameResult }) {
  const { t } = useTranslation("games");
  const pools = useStore(useAccountScope().games.state, (state) => state.pools);
  const catalogResult = useCatalog();
  const terms = pools?.flatMap((pool) => pool.terms) ?? [];
  const lessons =
    catalogResult.status === "ready" ? catalogResult.catalog.courses.flatMap(listLessons) : [];
  const unscoredLabel = t(result.gameType === "quiz" ? "result.missed" : "result.revealed");
  return (
    <RowGroup>
      {result.words.map(({ termId, isScored }) => {
        const term = terms.find(({ id }) => id === termId);
        if (!term) return null;
        const lesson = lessons.find(({ id }) => id === term.lesson);
        return (
          <View key={termId} className="px-3.5 pt-3">
            <View className="min-h-6 flex-row items-center justify-between gap-2">
              <Text variant="label" className="shrink">
                {term.term}
              </Text>
              {!isScored && <Badge tone="warning" label={unscoredLabel} />}
            </View>
            <InlineMarkdown variant="caption">{term.definition}</InlineMarkdown>
            {lesson ? (
              <LessonLink lesson={lesson} label={t("result.lesson", { topic: lesson.topic })} />
            ) : (
              <View className="h-3" />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}
