import { useTranslation } from "react-i18next";

import { FeatureHero } from "@/components/career/feature-hero";
import { ModelChoice } from "@/components/career/model-choice";
import { PastRounds } from "@/components/career/past-rounds";
import { SampleHeading } from "@/components/career/sample-heading";
import { TurnFeedback } from "@/components/career/turn-feedback";
import { FailureNotice } from "@/components/errors/failure-notice";
import { PendingScreen } from "@/components/errors/status-screen";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { useCareerAccess } from "@/hooks/use-career";
import { useInterviewOverview, useStartRound } from "@/hooks/use-interview";
import type { ScreenProps } from "@/lib/navigation/routes";

export function InterviewScreen({ navigation }: ScreenProps<"Interview">) {
  const { t } = useTranslation("career");
  const { isLocked, openPaywall } = useCareerAccess("interview");
  const query = useInterviewOverview();
  const start = useStartRound();

  if (!query.data) {
    return <PendingScreen title={t("interview.title")} query={query} />;
  }
  const { topics, preview, rounds } = query.data;
  const questionCount = topics.reduce((sum, topic) => sum + topic.questionCount, 0);
  const openRound = (roundId: string) => navigation.navigate("InterviewRound", { roundId });

  function startRound(topicId: string | null): void {
    if (!start.isPending) start.mutate(topicId, { onSuccess: ({ id }) => openRound(id) });
  }

  return (
    <Screen>
      <ScreenHeader title={t("interview.title")} />
      <ScreenScroll>
        <FeatureHero
          feature="interview"
          overline={t("interview.questionCount", { count: questionCount })}
        />
        {isLocked ? (
          <>
            <SampleHeading feature="interview" />
            <TurnFeedback turn={preview} />
            <PastRounds rounds={rounds} onOpen={openPaywall} />
          </>
        ) : (
          <>
            <ModelChoice />
            <PastRounds rounds={rounds} onOpen={openRound} />
            <SectionHeader title={t("interview.topics")} />
            <RowGroup>
              {topics.map((topic) => (
                <Row
                  key={topic.id}
                  title={topic.title}
                  subtitle={t("interview.questionCount", { count: topic.questionCount })}
                  leading={<IconTile icon={topic.icon as IconName} color="indigo" size={40} />}
                  isHighlighted={start.isPending && start.variables === topic.id}
                  onPress={() => startRound(topic.id)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScreenScroll>
      <ActionBar>
        <FailureNotice error={start.error} />
        {isLocked ? (
          <Button icon="lock-open" label={t("unlock")} onPress={openPaywall} />
        ) : (
          <Button
            icon="mic"
            label={t("interview.start")}
            isLoading={start.isPending}
            onPress={() => startRound(null)}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
