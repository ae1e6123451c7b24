import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SessionSummary } from "@/components/review/session-summary";
import { Badge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { describeScore } from "@/lib/drills/describe-score";
import { type DrillScore, isNewBest } from "@/lib/drills/scores";
import type { AnsweredItem } from "@/lib/review/answered-item";

interface RoundSummaryProps {
  score: DrillScore;
  previousBest: DrillScore | undefined;
  items: AnsweredItem[];
  onRestart: () => void;
}

export function RoundSummary({ score, previousBest, items, onRestart }: RoundSummaryProps) {
  const { t } = useTranslation(["drills", "review"]);
  const navigation = useNavigation();
  const isBest = isNewBest(score, previousBest);
  const message = previousBest
    ? t(isBest ? "previousBest" : "currentBest", { score: describeScore(t, previousBest) })
    : t("firstRound");
  return (
    <SessionSummary
      title={describeScore(t, score)}
      message={message}
      secondaryAction={{ label: t("restart"), icon: "refresh", onPress: onRestart }}
    >
      {isBest && previousBest && <Badge tone="success" icon="trophy" label={t("newBest")} />}
      <View className="w-full">
        <RowGroup>
          <Row
            title={t("review:answers.open")}
            subtitle={t("reviewDetail")}
            leading={<IconTile icon="sparkles" color="indigo" />}
            onPress={() => navigation.navigate("AnswerReview", { items })}
          />
        </RowGroup>
      </View>
    </SessionSummary>
  );
}
