import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { AnswerField } from "@/components/tasks/answer-field";
import type { TaskInputProps } from "@/components/tasks/task-input-props";
import { Text } from "@/components/ui/text";
import { TYPED_INPUT_ID } from "@/lib/tasks/marks";

export function TypedInput({
  task,
  answer,
  marks,
  isReadOnly,
  onChange,
  onSubmit,
}: TaskInputProps<"typed">) {
  const { t } = useTranslation("tasks");
  const mark = marks.get(TYPED_INPUT_ID);
  return (
    <View className="gap-2 pt-1">
      <Text aria-hidden variant="label">
        {t("typed.label")}
      </Text>
      <AnswerField
        label={t("typed.label")}
        mark={mark}
        value={answer[0]}
        readOnly={isReadOnly}
        returnKeyType="done"
        className={task.isCode ? undefined : "font-regular"}
        onChangeText={(text) => onChange([text])}
        onSubmitEditing={onSubmit}
      />
      {mark?.explanation ? (
        <InlineMarkdown className="text-[14px] leading-[20px] text-error">
          {mark.explanation}
        </InlineMarkdown>
      ) : null}
    </View>
  );
}
