import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerQuote } from "@/components/career/answer-quote";
import { CoachingCard } from "@/components/career/coaching-card";
import { CoverageBadge } from "@/components/career/coverage-badge";
import { FindingRow } from "@/components/career/finding-row";
import { SpeechButton } from "@/components/career/speech-button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useScreenSpeech } from "@/hooks/use-screen-speech";
import { type Speech } from "@/hooks/use-speech";
import type { GradedAnswer, InterviewTurn } from "@/lib/career/types";

function SpokenCard({ title, text, speech }: { title: string; text: string; speech: Speech }) {
  const { t } = useTranslation("career");
  return (
    <Card className="gap-2 pt-3">
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" className="flex-1">
          {title}
        </Text>
        <SpeechButton speech={speech} text={text} label={t("feedback.listen", { title })} />
      </View>
      <Text variant="detail">{text}</Text>
    </Card>
  );
}

type Point = GradedAnswer["feedback"]["points"][number];

/** Points often share a lesson, so only the first uncovered one links to it. */
function getLinkedLessonId(point: Point, points: Point[]): string | null {
  const first = points.find(
    (item) => item.status !== "covered" && item.lessonId === point.lessonId,
  );
  return point === first ? point.lessonId : null;
}

export function TurnFeedback({ turn }: { turn: InterviewTurn }) {
  const { t } = useTranslation("career");
  const speech = useScreenSpeech();
  if (!turn.answer) return null;
  const { text, feedback } = turn.answer;
  const hasMissedPoints = feedback.form === "sentences" && feedback.scorePct < 100;
  return (
    <>
      <View className="gap-1">
        <Text variant="overline">{turn.topicTitle}</Text>
        <Text variant="heading">{turn.prompt}</Text>
      </View>
      {text ? <AnswerQuote text={text} /> : null}
      {feedback.form !== "sentences" && <Notice message={t(`feedback.form.${feedback.form}`)} />}
      <View className="-mb-1 flex-row items-center justify-between gap-3">
        <Text variant="subheading" className="shrink">
          {t("feedback.points")}
        </Text>
        <CoverageBadge answer={turn.answer} />
      </View>
      <RowGroup>
        {feedback.points.map((point) => (
          <FindingRow
            key={point.text}
            tone={point.status === "covered" ? "success" : "warning"}
            title={point.text}
            statusLabel={t(`feedback.status.${point.status}`)}
            lessonId={getLinkedLessonId(point, feedback.points)}
          >
            {point.status === "named" && (
              <Text variant="caption">{t("feedback.status.named")}</Text>
            )}
          </FindingRow>
        ))}
      </RowGroup>
      {hasMissedPoints && (
        <Text variant="caption" className="-mt-1.5 px-1">
          {t("feedback.caveat")}
        </Text>
      )}
      {turn.coaching && <CoachingCard coaching={turn.coaching} />}
      <SpokenCard title={t("feedback.strongAnswer")} text={feedback.strongAnswer} speech={speech} />
      <SpokenCard title={t("feedback.followUp")} text={feedback.followUp} speech={speech} />
    </>
  );
}
