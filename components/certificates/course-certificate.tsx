import { useTranslation } from "react-i18next";

import { CertificateLink } from "@/components/certificates/certificate-link";
import { CertificateNote } from "@/components/certificates/certificate-note";
import { LessonRow } from "@/components/course/lesson-row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { useCertificates } from "@/hooks/use-certificates";
import { useAllLessonProgress } from "@/hooks/use-progress";
import type { Course } from "@/lib/content/types";
import {
  getCourseOutcome,
  listLessonsToRetake,
  type ProgressSummary,
} from "@/lib/courses/course-progress";

/** The course's certificate, or what is still needed to earn it. */
export function CourseCertificate({
  course,
  summary,
}: {
  course: Course;
  summary: ProgressSummary;
}) {
  const { t } = useTranslation("certificates");
  const progressByLessonId = useAllLessonProgress();
  const isIssued = course.id in useCertificates();
  const outcome = getCourseOutcome(summary, course.passMark);

  if (isIssued || outcome === "passed")
    return <CertificateLink courseId={course.id} courseTitle={course.title} />;
  return (
    <>
      <CertificateNote
        message={t(`course.${outcome}`, { passMark: course.passMark, scorePct: summary.scorePct })}
      />
      {outcome === "belowPassMark" && (
        <>
          <SectionHeader title={t("course.retake")} />
          <RowGroup>
            {listLessonsToRetake(course, progressByLessonId).map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} needsRetake />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
