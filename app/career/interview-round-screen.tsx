import { useIsFocused } from "@react-navigation/native";
import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import { AnswerForm } from "@/components/career/answer-form";
import { RoundSummary } from "@/components/career/round-summary";
import { TurnFeedback } from "@/components/career/turn-feedback";
import { PendingQuery } from "@/components/errors/query-gate";
import { PendingScreen } from "@/components/errors/status-screen";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useBackButton } from "@/hooks/use-back-button";
import { useStoredDraft } from "@/hooks/use-form-draft";
import { useInterviewRound } from "@/hooks/use-interview";
import type { AnswerValues } from "@/lib/career/form-schemas";
import type { InterviewRound } from "@/lib/career/types";
import type { ScreenProps } from "@/lib/navigation/routes";

/** Returns -1 for a finished round. */
function findUnansweredIndex(round: InterviewRound): number {
  return round.turns.findIndex(({ answer }) => answer === null);
}

function DraftAnswerForm(props: Omit<ComponentProps<typeof AnswerForm>, "draft">) {
  const query = useStoredDraft<AnswerValues>(
    `interview/${props.roundId}/${props.index}`,
    props.roundId,
  );
  if (query.data) return <AnswerForm {...props} draft={query.data} />;
  return (
    <Screen>
      {props.header}
      <ScreenScroll>
        <PendingQuery query={query} />
      </ScreenScroll>
    </Screen>
  );
}

function RoundPlayer({ round }: { round: InterviewRound }) {
  const { t } = useTranslation("career");
  const [index, setIndex] = useState(() => findUnansweredIndex(round));
  const turn = round.turns[index];
  const nextIndex = findUnansweredIndex(round);
  const isFinished = nextIndex === -1;
  const showNext = () => setIndex(nextIndex);
  useBackButton(useIsFocused() && isFinished && turn !== undefined, showNext);
  useAnnouncement(
    turn?.answer ? t("round.score", { scorePct: turn.answer.feedback.scorePct }) : undefined,
  );
  if (!turn) return <RoundSummary round={round} onOpenTurn={setIndex} />;

  const position = { number: index + 1, questionCount: round.questionCount };
  const header = (
    <ScreenHeader
      dismissal="close"
      onDismiss={isFinished ? showNext : undefined}
      trailing={
        <Text
          aria-hidden
          variant="caption"
          maxFontSizeMultiplier={1.5}
          className="pr-2 font-semibold"
        >
          {position.number} / {position.questionCount}
        </Text>
      }
    >
      <ProgressBar
        fraction={round.answerCount / round.questionCount}
        label={t("round.position", position)}
      />
    </ScreenHeader>
  );
  if (!turn.answer) {
    return (
      <DraftAnswerForm key={index} header={header} roundId={round.id} index={index} turn={turn} />
    );
  }
  return (
    <Screen>
      {header}
      <ScreenScroll key={index}>
        <TurnFeedback turn={turn} />
      </ScreenScroll>
      <ActionBar>
        <Button label={t(isFinished ? "round.results" : "round.next")} onPress={showNext} />
      </ActionBar>
    </Screen>
  );
}

export function InterviewRoundScreen({ route }: ScreenProps<"InterviewRound">) {
  const query = useInterviewRound(route.params.roundId);
  if (query.data) return <RoundPlayer round={query.data} />;
  return <PendingScreen query={query} />;
}
