import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useLessonLookup } from "@/hooks/use-lesson-lookup";
import { useOpenLesson } from "@/hooks/use-open-lesson";

/** Renders nothing for a lesson that the catalog no longer has. */
export function LessonLink({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation("career");
  const openLesson = useOpenLesson();
  const findLesson = useLessonLookup();
  const lesson = findLesson(lessonId);
  if (!lesson) return null;
  return (
    <Pressable
      role="link"
      aria-label={t("lessonLink", { topic: lesson.topic })}
      onPress={() => openLesson(lesson)}
      className="-mb-2.5 -mt-1.5 min-h-11 flex-row items-center gap-1.5 self-start py-2.5 active:opacity-60"
    >
      <Icon name="book-outline" size={15} color="link" />
      <Text variant="caption" className="shrink font-semibold text-link">
        {lesson.topic}
      </Text>
    </Pressable>
  );
}
