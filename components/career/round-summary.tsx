import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CoverageBadge, useCoverageLabel } from "@/components/career/coverage-badge";
import { LessonsToRevisit } from "@/components/career/lessons-to-revisit";
import { ScoreCard } from "@/components/career/score-card";
import { FailureNotice } from "@/components/errors/failure-notice";
import { DeleteButton } from "@/components/practice/delete-button";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { useDeleteRound } from "@/hooks/use-interview";
import { getScoreLevel } from "@/lib/career/score-level";
import type { InterviewRound } from "@/lib/career/types";

interface RoundSummaryProps {
  round: InterviewRound;
  onOpenTurn: (index: number) => void;
}

export function RoundSummary({ round, onOpenTurn }: RoundSummaryProps) {
  const { t } = useTranslation("career");
  const navigation = useNavigation();
  const deletion = useDeleteRound(round.id);
  const getCoverageLabel = useCoverageLabel();
  const scorePct = round.scorePct ?? 0;
  const closeRound = () => navigation.goBack();
  return (
    <Screen>
      <ScreenHeader
        title={round.topicTitle ?? t("interview.mixedRound")}
        dismissal="close"
        trailing={
          <DeleteButton
            subject="round"
            onDelete={() => deletion.mutate(undefined, { onSuccess: closeRound })}
          />
        }
      />
      <ScreenScroll>
        <ScoreCard
          scorePct={scorePct}
          title={t(`round.level.${getScoreLevel(scorePct)}`)}
          detail={t("round.score", { scorePct })}
        />
        <SectionHeader title={t("round.answers")} />
        <RowGroup>
          {round.turns.map(({ prompt, topicTitle, answer }, index) => (
            <Row
              key={prompt}
              title={prompt}
              subtitle={topicTitle}
              statusLabel={answer ? getCoverageLabel(answer.feedback) : undefined}
              trailing={answer && <CoverageBadge answer={answer} />}
              onPress={() => onOpenTurn(index)}
            />
          ))}
        </RowGroup>
        <LessonsToRevisit round={round} />
      </ScreenScroll>
      <ActionBar>
        <FailureNotice error={deletion.error} />
        <Button label={t("round.done")} onPress={closeRound} />
      </ActionBar>
    </Screen>
  );
}
