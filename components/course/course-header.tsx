import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DownloadIndicator } from "@/components/course/download-indicator";
import { Icon, type IconName } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import type { Course } from "@/lib/content/types";
import type { ProgressSummary } from "@/lib/courses/course-progress";
import { joinDetails } from "@/lib/text/join-details";

export function CourseHeader({ course, summary }: { course: Course; summary: ProgressSummary }) {
  const { t } = useTranslation("course");
  const { completedCount, lessonCount, scorePct } = summary;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <ProgressRing size={68} fraction={completedCount / lessonCount}>
          <Icon name={course.icon as IconName} size={28} color="link" />
        </ProgressRing>
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{course.title}</Text>
          <Text variant="caption">
            {joinDetails(
              t("completedOfLessons", { completedCount, lessonCount }),
              scorePct !== null && t("score", { scorePct }),
            )}
          </Text>
          <DownloadIndicator courseId={course.id} />
        </View>
      </View>
      {completedCount === 0 && (
        <Text variant="detail" className="text-muted">
          {course.description}
        </Text>
      )}
    </View>
  );
}
