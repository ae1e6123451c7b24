import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PuzzleCountdown } from "@/components/games/puzzle-countdown";
import { ResultTerms } from "@/components/games/result-terms";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { GradientCard } from "@/components/ui/gradient-card";
import { Icon } from "@/components/ui/icon";
import { Mascot } from "@/components/ui/mascot";
import { Notice } from "@/components/ui/notice";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useNextGameType } from "@/hooks/use-games";
import { useServices } from "@/hooks/use-services";
import { useStreak } from "@/hooks/use-streak";
import { formatResultSquares, type GameResult, getScore } from "@/lib/games/results";

function getTitleKey(scoredFraction: number) {
  if (scoredFraction === 1) return "result.perfect";
  return scoredFraction >= 0.5 ? "result.finished" : "result.practice";
}

export function GameResultView({ result }: { result: GameResult }) {
  const { t } = useTranslation("games");
  const navigation = useNavigation();
  const { sharing } = useServices();
  const streak = useStreak();
  const nextType = useNextGameType();
  const { score, wordCount } = getScore(result);
  const title = t(getTitleKey(score / wordCount));
  const scoreText = t(result.gameType === "quiz" ? "result.correct" : "result.unaided", {
    score,
    wordCount,
  });
  const date = dayjs(result.date).format("MMMM D");
  const share = useMutation({
    mutationFn: () =>
      sharing.shareText(
        t("result.shareText", {
          game: t(`${result.gameType}.title`),
          date,
          squares: formatResultSquares(result),
          score: scoreText,
        }),
      ),
  });
  useAnnouncement(`${title} ${scoreText}`);

  return (
    <>
      <ScreenScroll>
        <GradientCard className="items-center gap-1.5">
          <Mascot size={96} />
          <Text variant="overline" className="text-accent">
            {date}
          </Text>
          <Text variant="title" className="text-center text-white">
            {title}
          </Text>
          <Text variant="detail" className="text-center text-white">
            {scoreText}
          </Text>
          <View className="my-2 flex-row items-center gap-1.5 rounded-full bg-white/12 px-3 py-1.5">
            <Icon name="flame" size={16} color="accent" />
            <Text variant="label" className="text-white">
              {t("result.streak", { count: streak })}
            </Text>
          </View>
          {!nextType && <PuzzleCountdown />}
        </GradientCard>
        <SectionHeader title={t("result.terms")} />
        <ResultTerms result={result} />
      </ScreenScroll>
      <ActionBar>
        {share.isError && <Notice tone="error" message={t("result.shareFailed")} />}
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            icon="share-outline"
            label={t("result.share")}
            onPress={() => share.mutate()}
          />
          <Button
            className="flex-1"
            label={t(nextType ? "result.nextGame" : "result.done")}
            onPress={() =>
              nextType
                ? navigation.dispatch(StackActions.replace("Game", { gameType: nextType }))
                : navigation.goBack()
            }
          />
        </View>
      </ActionBar>
    </>
  );
}
