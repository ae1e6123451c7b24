import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { CoachingCard } from "@/components/career/coaching-card";
import { FeatureHero } from "@/components/career/feature-hero";
import { ResumeFindingsView } from "@/components/career/resume-findings";
import { SampleHeading } from "@/components/career/sample-heading";
import { FailureNotice } from "@/components/errors/failure-notice";
import { PendingScreen } from "@/components/errors/status-screen";
import { DeleteButton } from "@/components/practice/delete-button";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useCareerAccess } from "@/hooks/use-career";
import { useDeleteResumeReview, useResumeOverview } from "@/hooks/use-resume-review";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ResumeReviewScreen({ navigation }: ScreenProps<"ResumeReview">) {
  const { t } = useTranslation("career");
  const { isLocked, openPaywall } = useCareerAccess("resume");
  const query = useResumeOverview();
  const deletion = useDeleteResumeReview();

  if (!query.data) {
    return <PendingScreen title={t("resume.title")} query={query} />;
  }
  const { preview, review } = query.data;
  return (
    <Screen>
      <ScreenHeader
        title={t("resume.title")}
        trailing={review && <DeleteButton subject="review" onDelete={() => deletion.mutate()} />}
      />
      {review ? (
        <ScreenScroll key={review.id}>
          <ResumeFindingsView findings={review.findings}>
            {review.coaching && <CoachingCard coaching={review.coaching} />}
          </ResumeFindingsView>
          <Text variant="caption" className="text-center">
            {t(review.coaching?.status === "pending" ? "resume.erasing" : "resume.erased", {
              date: dayjs(review.createdAt).format("MMM D, YYYY"),
            })}
          </Text>
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          <FeatureHero feature="resume" overline={t("resume.overline")} />
          <SampleHeading feature="resume" />
          <ResumeFindingsView findings={preview} />
        </ScreenScroll>
      )}
      <ActionBar>
        <FailureNotice error={deletion.error} />
        {isLocked ? (
          <Button icon="lock-open" label={t("unlock")} onPress={openPaywall} />
        ) : (
          <Button
            label={t(review ? "resume.again" : "resume.start")}
            onPress={() => navigation.navigate("ResumeForm")}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
