import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TONE_STYLES } from "@/components/ui/tones";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { TaskPhase } from "@/hooks/use-task-attempt";
import { stripMarkdown } from "@/lib/markdown/parsers";
import { getSolution } from "@/lib/tasks/check-answer";
import { filterMarks, type Marks } from "@/lib/tasks/marks";
import type { Task } from "@/lib/tasks/types";
import { mergeClasses } from "@/lib/theme/merge-classes";

const TONE_BY_PHASE = { correct: "success", incorrect: "error", solution: "info" } as const;

/** Past this share of the window, the message scrolls, so that the marked input stays visible. */
const MAX_MESSAGE_HEIGHT_RATIO = 0.24;

function describeErrors(t: TFunction<"tasks">, task: Task, marks: Marks): string {
  const count = filterMarks(marks, "incorrect").size;
  if (task.type === "single" || task.type === "typed") return t("result.incorrect");
  if (task.type === "order" && count === 2) return t("result.swapped");
  if (task.type === "multi" && count === 0) {
    return t("result.missing", { count: getSolution(task).length - marks.size });
  }
  return t(`result.${task.type}`, { count });
}

interface FeedbackPanelProps {
  task: Task;
  phase: Exclude<TaskPhase, "answering">;
  marks: Marks;
  titleAction?: ButtonProps;
  /** The actions. */
  children: ReactNode;
}

export function FeedbackPanel({ task, phase, marks, titleAction, children }: FeedbackPanelProps) {
  const { t } = useTranslation("tasks");
  const { height } = useWindowDimensions();
  const tone = TONE_STYLES[TONE_BY_PHASE[phase]];
  const title = phase === "incorrect" ? describeErrors(t, task, marks) : t(`result.${phase}`);
  // A wrong order is explained at once. For the other types, that would give the answer away.
  const isExplained = phase !== "incorrect" || task.type === "order";
  const message = isExplained ? task.explanation : t("result.hint", { hint: task.hints[0] });
  useAnnouncement(`${title}. ${stripMarkdown(message)}`);
  return (
    <ActionBar className={mergeClasses("rounded-t-hero pt-4", tone.backgroundClass)}>
      <View role="alert" className="gap-1.5 pb-1">
        <View className="flex-row items-center gap-2">
          <Icon name={tone.icon} size={22} color={tone.color} />
          <Text
            variant="subheading"
            maxFontSizeMultiplier={1.5}
            className={mergeClasses("flex-1", tone.textClass)}
          >
            {title}
          </Text>
          {titleAction && (
            <Button
              variant="plain"
              size="compact"
              className="-my-2.5 -mr-2 max-w-[45%] px-2"
              {...titleAction}
            />
          )}
        </View>
        <ScrollView persistentScrollbar style={{ maxHeight: height * MAX_MESSAGE_HEIGHT_RATIO }}>
          <InlineMarkdown variant="detail">{message}</InlineMarkdown>
        </ScrollView>
      </View>
      {children}
    </ActionBar>
  );
}
