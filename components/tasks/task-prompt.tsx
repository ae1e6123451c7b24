import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { Markdown } from "@/components/markdown/markdown";
import { Text } from "@/components/ui/text";
import type { Task } from "@/lib/tasks/types";

/** A longer prompt takes the smaller heading, to leave room for the input. */
const MAX_LARGE_PROMPT_LENGTH = 70;

interface TaskPromptProps {
  task: Task;
  /** Icon buttons, shown after the task's type. */
  accessory?: ReactNode;
}

/** Memoized, because every tap on an option renders the task again. */
export const TaskPrompt = memo(function TaskPrompt({ task, accessory }: TaskPromptProps) {
  const { t } = useTranslation("tasks");
  const isLong = task.prompt.length > MAX_LARGE_PROMPT_LENGTH;
  return (
    <View className="gap-3.5">
      <View className="gap-2">
        <View className="flex-row items-center">
          <Text variant="overline" className="flex-1">
            {t(`type.${task.type}`)}
          </Text>
          {accessory && <View className="-my-2.5 -mr-2.5 flex-row">{accessory}</View>}
        </View>
        <InlineMarkdown
          variant="heading"
          className={isLong ? "text-[18px] leading-[24px]" : undefined}
        >
          {task.prompt}
        </InlineMarkdown>
      </View>
      {task.evidence ? <Markdown>{task.evidence}</Markdown> : null}
      {(task.type === "order" || task.type === "match") && (
        <Text variant="caption">{t(`${task.type}.instruction`)}</Text>
      )}
    </View>
  );
});
