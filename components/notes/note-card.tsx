import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LessonLink } from "@/components/review/lesson-link";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useLessonSummary } from "@/hooks/use-lesson-summary";
import type { Note } from "@/lib/notes/notes";
import { joinDetails } from "@/lib/text/join-details";

interface NoteCardProps {
  note: Note;
  /** `label` names the note's step. */
  onEdit: (label: string) => void;
  onDelete: () => void;
}

export function NoteCard({ note, onEdit, onDelete }: NoteCardProps) {
  const { t } = useTranslation(["notes", "course"]);
  const lesson = useLessonSummary(note.lessonId);
  // A content update can retire the step.
  const stepIndex = lesson?.stepIds.indexOf(note.stepId) ?? -1;
  const label = joinDetails(
    lesson?.topic ?? t("retiredLesson"),
    stepIndex >= 0 && t("course:stepNumber", { number: stepIndex + 1 }),
  );
  return (
    <Card className="mb-2.5 py-1">
      {lesson ? (
        <LessonLink lesson={lesson} stepId={note.stepId} label={label} />
      ) : (
        <Text variant="caption" className="py-3 font-semibold">
          {label}
        </Text>
      )}
      <Text selectable variant="detail" numberOfLines={8}>
        {note.text}
      </Text>
      <View className="-mr-2.5 flex-row items-center">
        <Text variant="caption" className="flex-1">
          {dayjs(note.updatedAt).format("MMM D, YYYY")}
        </Text>
        <IconButton
          icon="create-outline"
          color="muted"
          label={t("edit")}
          onPress={() => onEdit(label)}
        />
        <IconButton icon="trash-outline" color="muted" label={t("delete")} onPress={onDelete} />
      </View>
    </Card>
  );
}
