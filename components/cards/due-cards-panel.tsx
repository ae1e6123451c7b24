import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ForecastChart } from "@/components/cards/forecast-chart";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useActiveCards } from "@/hooks/use-cards";
import { useToday } from "@/hooks/use-today";
import {
  type ActiveCard,
  countDueCards,
  estimateMinutes,
  forecastWeek,
  MAX_BATCH_SIZE,
  selectDueBatch,
} from "@/lib/cards/due-cards";
import { addDays } from "@/lib/time/local-date";

function describeWorkload(t: TFunction<"cards">, cards: ActiveCard[], today: string) {
  if (cards.length === 0) return { title: t("panel.emptyTitle"), detail: t("panel.emptyDetail") };
  const dueCount = countDueCards(cards, today);
  if (dueCount === 0) {
    const count = countDueCards(cards, addDays(today, 1));
    return { title: t("panel.doneTitle"), detail: t("dueTomorrow", { count }) };
  }
  const detail =
    dueCount > MAX_BATCH_SIZE
      ? t("panel.batch", { cardCount: MAX_BATCH_SIZE, minutes: estimateMinutes(MAX_BATCH_SIZE) })
      : t("panel.duration", { count: estimateMinutes(dueCount) });
  return { title: t("panel.dueTitle", { count: dueCount }), detail };
}

export function DueCardsPanel() {
  const { t } = useTranslation("cards");
  const navigation = useNavigation();
  const cards = useActiveCards();
  const today = useToday();
  const batch = selectDueBatch(cards, today);
  const { title, detail } = describeWorkload(t, cards, today);
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-end gap-3">
        <View className="flex-1 gap-1">
          <Text variant="overline">{t("title")}</Text>
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{detail}</Text>
        </View>
        {cards.length > 0 && <ForecastChart days={forecastWeek(cards, today)} />}
      </View>
      {batch.length > 0 ? (
        <Button
          label={t("panel.start")}
          onPress={() => navigation.navigate("CardSession", { cards: batch })}
        />
      ) : (
        <Button
          variant="secondary"
          label={t("panel.browse")}
          onPress={() => navigation.navigate("Decks")}
        />
      )}
    </Card>
  );
}
