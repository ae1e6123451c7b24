import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GRADE_TONES } from "@/components/cards/grade-buttons";
import { SessionSummary } from "@/components/review/session-summary";
import { Badge } from "@/components/ui/badge";
import { useActiveCards } from "@/hooks/use-cards";
import { useToday } from "@/hooks/use-today";
import { countDueCards, selectDueBatch } from "@/lib/cards/due-cards";
import { type Grade, GRADES } from "@/lib/cards/schedule";
import { addDays } from "@/lib/time/local-date";

export function CardSessionSummary({ grades }: { grades: (Grade | undefined)[] }) {
  const { t } = useTranslation("cards");
  const navigation = useNavigation();
  const cards = useActiveCards();
  const today = useToday();
  const nextBatch = selectDueBatch(cards, today);
  const hasMore = nextBatch.length > 0;
  const nextBatchAction = {
    label: t("summary.more", { count: nextBatch.length }),
    onPress: () => navigation.dispatch(StackActions.replace("CardSession", { cards: nextBatch })),
  };
  return (
    <SessionSummary
      title={t("summary.title", { count: grades.length })}
      message={
        hasMore
          ? t("summary.remaining", { count: countDueCards(cards, today) })
          : t("dueTomorrow", { count: countDueCards(cards, addDays(today, 1)) })
      }
      secondaryAction={hasMore ? nextBatchAction : undefined}
    >
      <View className="flex-row flex-wrap justify-center gap-2">
        {GRADES.filter((grade) => grades.includes(grade)).map((grade) => (
          <Badge
            key={grade}
            tone={GRADE_TONES[grade]}
            label={t("summary.gradeCount", {
              grade: t(`grade.${grade}`),
              cardCount: grades.filter((given) => given === grade).length,
            })}
          />
        ))}
      </View>
    </SessionSummary>
  );
}
