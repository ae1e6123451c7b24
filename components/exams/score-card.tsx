import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Mascot } from "@/components/ui/mascot";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ListedExam } from "@/hooks/use-exams";
import { joinDetails } from "@/lib/text/join-details";

export function ScoreCard({ exam, scorePct }: { exam: ListedExam; scorePct: number }) {
  const { t } = useTranslation("exams");
  const score = t("percent", { value: scorePct });
  const verdict = t(scorePct >= exam.passMark ? "result.passed" : "result.failed");
  useAnnouncement(`${score}. ${verdict}`);
  return (
    <GradientCard className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="overline" className="text-accent">
            {exam.course?.title ?? t("title")}
          </Text>
          <Text variant="display" className="text-[44px] leading-[52px] text-white">
            {score}
          </Text>
          <Text variant="label" className="text-white">
            {verdict}
          </Text>
        </View>
        <Mascot size={88} />
      </View>
      <ProgressBar color="accent" fraction={scorePct / 100} label={score} />
      <Text variant="caption" className="text-hero-muted">
        {joinDetails(
          t("result.passMark", { passMark: exam.passMark }),
          t(exam.status === "expired" ? "result.expired" : "result.submitted"),
        )}
      </Text>
    </GradientCard>
  );
}
