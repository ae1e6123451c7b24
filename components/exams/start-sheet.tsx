import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAccountScope } from "@/hooks/data-provider";
import { isConnectionError } from "@/lib/api/api-error";
import { describeError } from "@/lib/api/describe-error";
import type { Course } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";

const FULL_QUESTION_COUNT = 40;

interface StartSheetProps {
  course: Course;
  onStarted: (examId: string) => void;
  onClose: () => void;
}

export function StartSheet({ course, onStarted, onClose }: StartSheetProps) {
  const { t } = useTranslation(["exams", "common"]);
  const { exams } = useAccountScope();
  const start = useMutation({ mutationFn: exams.start });
  // The catalog does not count exam-only questions, so this is a lower bound.
  const questionCount = listLessons(course).flatMap((lesson) => lesson.questionIds).length;
  const rules: [IconName, string][] = [
    ["list", t(questionCount >= FULL_QUESTION_COUNT ? "start.fullSize" : "start.reducedSize")],
    ["timer-outline", t("start.clock")],
    ["flag-outline", t("start.navigation")],
    ["ribbon-outline", t("start.passMark", { passMark: course.passMark })],
  ];
  return (
    <Sheet title={course.title} onClose={onClose}>
      <View className="gap-3.5">
        {rules.map(([icon, text]) => (
          <View key={icon} className="flex-row gap-3">
            <Icon name={icon} color="link" />
            <Text variant="detail" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
        {start.error && (
          <Notice
            tone="error"
            title={isConnectionError(start.error) ? t("common:needsConnection") : t("start.failed")}
            message={describeError(start.error)}
          />
        )}
        <Button
          className="mt-1"
          label={t("start.confirm")}
          isLoading={start.isPending}
          onPress={() => start.mutate(course.id, { onSuccess: onStarted })}
        />
      </View>
    </Sheet>
  );
}
