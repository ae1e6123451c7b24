import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { useLessonLookup } from "@/hooks/use-lesson-lookup";
import { useOpenLesson } from "@/hooks/use-open-lesson";
import type { InterviewRound } from "@/lib/career/types";

const MAX_LESSON_COUNT = 4;

/** The lessons that teach the points which the round's answers did not cover. */
export function LessonsToRevisit({ round }: { round: InterviewRound }) {
  const { t } = useTranslation("career");
  const openLesson = useOpenLesson();
  const findLesson = useLessonLookup();
  const points = round.turns.flatMap(({ answer }) => answer?.feedback.points ?? []);
  const missedPoints = points.filter(({ status }) => status !== "covered");
  const lessonIds = [...new Set(missedPoints.map(({ lessonId }) => lessonId))];
  const lessons = lessonIds.flatMap((id) => findLesson(id) ?? []).slice(0, MAX_LESSON_COUNT);
  if (lessons.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("round.revisit")} />
      <RowGroup>
        {lessons.map((lesson) => (
          <Row
            key={lesson.id}
            title={lesson.topic}
            leading={<IconTile icon="book" color="indigo" size={40} />}
            onPress={() => openLesson(lesson)}
          />
        ))}
      </RowGroup>
    </>
  );
}
