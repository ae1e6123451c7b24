import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CatalogGate } from "@/components/course/catalog-gate";
import { Countdown } from "@/components/exams/countdown";
import { ExamHistory } from "@/components/exams/exam-history";
import { StartSheet } from "@/components/exams/start-sheet";
import { PlusGate } from "@/components/paywall/plus-gate";
import { HeroCard } from "@/components/ui/hero-card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { useAccountScope } from "@/hooks/data-provider";
import { type ListedExam, useExams } from "@/hooks/use-exams";
import { usePolledValue } from "@/hooks/use-polled-value";
import type { Course } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";

export function ExamsScreen({ navigation }: ScreenProps<"Exams">) {
  const { t } = useTranslation("exams");
  const { getRemainingSeconds } = useAccountScope().exams;
  const exams = useExams();
  const [selectedCourse, setSelectedCourse] = useState<Course>();

  const isInProgress = (exam: ListedExam) =>
    exam.status === "running" && getRemainingSeconds(exam) > 0;
  // Renders again when an exam runs out of time, which moves it to the history.
  usePolledValue(() => exams.filter(isInProgress).length);

  function openExam(examId: string): void {
    setSelectedCourse(undefined);
    navigation.navigate("Exam", { examId });
  }

  function renderCourseRow(course: Course) {
    const courseExams = exams.filter((exam) => exam.courseId === course.id);
    const runningExam = courseExams.find(isInProgress);
    const scores = courseExams.flatMap((exam) => exam.scorePct ?? []);
    const bestLabel =
      scores.length > 0 ? t("best", { scorePct: Math.max(...scores) }) : t("notTaken");
    return (
      <Row
        key={course.id}
        title={course.title}
        subtitle={runningExam ? t("continue") : bestLabel}
        isHighlighted={runningExam !== undefined}
        leading={<IconTile icon={course.icon as IconName} color={course.color} />}
        trailing={runningExam && <Countdown exam={runningExam} />}
        onPress={() => (runningExam ? openExam(runningExam.id) : setSelectedCourse(course))}
      />
    );
  }

  return (
    <PlusGate title={t("title")}>
      <Screen>
        <ScreenHeader title={t("title")} />
        <ScreenScroll>
          <CatalogGate>
            {({ courses }) => (
              <>
                <HeroCard title={t("intro.title")} detail={t("intro.message")} />
                <SectionHeader title={t("chooseCourse")} />
                <RowGroup>{courses.map(renderCourseRow)}</RowGroup>
                <ExamHistory
                  exams={exams.filter((exam) => !isInProgress(exam))}
                  onSelect={openExam}
                />
              </>
            )}
          </CatalogGate>
        </ScreenScroll>
        {selectedCourse && (
          <StartSheet
            course={selectedCourse}
            onStarted={openExam}
            onClose={() => setSelectedCourse(undefined)}
          />
        )}
      </Screen>
    </PlusGate>
  );
}
