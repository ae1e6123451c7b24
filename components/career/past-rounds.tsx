import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { getScoreLevel } from "@/lib/career/score-level";
import type { InterviewOverview } from "@/lib/career/types";

const COLLAPSED_ROUND_COUNT = 3;
const TONES = { strong: "success", fair: "warning", weak: "warning" } as const;

interface PastRoundsProps {
  rounds: InterviewOverview["rounds"];
  onOpen: (roundId: string) => void;
}

export function PastRounds({ rounds, onOpen }: PastRoundsProps) {
  const { t } = useTranslation("career");
  const [isExpanded, setIsExpanded] = useState(false);
  if (rounds.length === 0) return null;
  const shownRounds = isExpanded ? rounds : rounds.slice(0, COLLAPSED_ROUND_COUNT);
  return (
    <>
      <SectionHeader title={t("interview.pastRounds")} />
      <RowGroup>
        {shownRounds.map(({ id, topicTitle, createdAt, scorePct, answerCount, questionCount }) => {
          const status =
            scorePct === null
              ? t("interview.unfinished", { answerCount, questionCount })
              : `${scorePct}%`;
          const tone = scorePct === null ? "info" : TONES[getScoreLevel(scorePct)];
          return (
            <Row
              key={id}
              title={topicTitle ?? t("interview.mixedRound")}
              subtitle={dayjs(createdAt).format("MMM D, YYYY")}
              statusLabel={status}
              trailing={<Badge tone={tone} label={status} />}
              onPress={() => onOpen(id)}
            />
          );
        })}
      </RowGroup>
      {shownRounds.length < rounds.length && (
        <Button
          variant="plain"
          size="compact"
          label={t("interview.showAll", { roundCount: rounds.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
