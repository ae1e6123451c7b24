import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DownloadIndicator } from "@/components/course/download-indicator";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useCourseDownloadStatus } from "@/hooks/use-course-download-status";
import { useAllLessonProgress } from "@/hooks/use-progress";
import type { Course } from "@/lib/content/types";
import { listLessons, summarizeProgress } from "@/lib/courses/course-progress";
import { joinDetails } from "@/lib/text/join-details";

function CompletionRing({ fraction }: { fraction: number }) {
  const { t } = useTranslation("course");
  return (
    <ProgressRing fraction={fraction} size={42}>
      {fraction === 1 ? (
        <Icon name="checkmark" size={18} color="success" />
      ) : (
        <Text maxFontSizeMultiplier={1.1} className="font-bold text-[11px] leading-[14px]">
          {t("percent", { value: Math.floor(fraction * 100) })}
        </Text>
      )}
    </ProgressRing>
  );
}

export function CourseRow({ course }: { course: Course }) {
  const { t } = useTranslation("course");
  const navigation = useNavigation();
  const { completedCount, lessonCount } = summarizeProgress(
    listLessons(course),
    useAllLessonProgress(),
  );
  const { status, downloadedCount, openCount } = useCourseDownloadStatus(course.id);
  const hasLockedLessons = openCount < lessonCount;
  return (
    <Row
      title={course.title}
      subtitle={joinDetails(
        completedCount > 0
          ? t("completedOfLessons", { completedCount, lessonCount })
          : t("lessonCount", { count: lessonCount }),
        course.freeAll && t("free"),
        hasLockedLessons && t("firstFree", { count: openCount }),
      )}
      statusLabel={joinDetails(
        hasLockedLessons && t("status.partlyLocked"),
        t(`download.${status}`, { downloadedCount, openCount }),
      )}
      leading={<IconTile icon={course.icon as IconName} color={course.color} />}
      footer={<DownloadIndicator courseId={course.id} />}
      trailing={
        hasLockedLessons ? (
          <Icon name="lock-closed" size={18} color="muted" />
        ) : (
          <CompletionRing fraction={completedCount / lessonCount} />
        )
      }
      onPress={() => navigation.navigate("Course", { courseId: course.id })}
    />
  );
}
