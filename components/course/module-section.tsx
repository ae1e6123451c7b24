import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LessonRow } from "@/components/course/lesson-row";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { useAllLessonProgress } from "@/hooks/use-progress";
import type { Module } from "@/lib/content/types";
import { summarizeProgress } from "@/lib/courses/course-progress";
import { joinDetails } from "@/lib/text/join-details";

/** A module's lessons. A finished module collapses to one row, so that the current one is in view. */
export function ModuleSection({ module, number }: { module: Module; number: number }) {
  const { t } = useTranslation("course");
  const [isExpanded, setIsExpanded] = useState(false);
  const { completedCount, lessonCount, scorePct } = summarizeProgress(
    module.lessons,
    useAllLessonProgress(),
  );
  const title = t("moduleTitle", { number, title: module.title });
  const lessonRows = module.lessons.map((lesson) => <LessonRow key={lesson.id} lesson={lesson} />);

  if (completedCount < lessonCount) {
    return (
      <>
        <SectionHeader title={title} detail={t("completedOf", { completedCount, lessonCount })} />
        <RowGroup>{lessonRows}</RowGroup>
      </>
    );
  }

  return (
    <RowGroup>
      <Row
        title={title}
        subtitle={joinDetails(
          t("lessonCount", { count: lessonCount }),
          t("percent", { value: scorePct }),
        )}
        statusLabel={t("status.completed")}
        isExpanded={isExpanded}
        leading={
          <ProgressRing fraction={1}>
            <Icon name="checkmark-done" size={18} color="success" />
          </ProgressRing>
        }
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && lessonRows}
    </RowGroup>
  );
}
