import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { AnswerField } from "@/components/tasks/answer-field";
import { PART_STYLES } from "@/components/tasks/part-styles";
import type { TaskInputProps } from "@/components/tasks/task-input-props";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFontScale } from "@/hooks/use-font-scale";
import { replaceElement } from "@/lib/tasks/draft-answer";
import { splitGapText, type GapTextSegment } from "@/lib/tasks/gap-text";
import { mergeClasses } from "@/lib/theme/merge-classes";

// A field grows with its input, not with its solution, whose length would be a clue.
const MIN_FIELD_LENGTH = 7;
const MONOSPACE_CHARACTER_WIDTH = 9;
const FIELD_PADDING_AND_ICON_WIDTH = 42;

export function GapInput({
  task,
  answer,
  marks,
  isReadOnly,
  onChange,
  onSubmit,
}: TaskInputProps<"gap">) {
  const { t } = useTranslation("tasks");
  const fontScale = useFontScale();
  const fieldsRef = useRef<(TextInput | null)[]>([]);

  function renderField(gapId: string): ReactNode {
    const index = task.gaps.findIndex((gap) => gap.id === gapId);
    const nextIndex = task.gaps.findIndex((gap, other) => other > index && !marks.has(gap.id));
    const isLast = nextIndex < 0;
    const value = answer[index] ?? "";
    const textWidth = Math.max(value.length, MIN_FIELD_LENGTH) * MONOSPACE_CHARACTER_WIDTH;
    return (
      <AnswerField
        key={gapId}
        ref={(field) => {
          fieldsRef.current[index] = field;
        }}
        label={t("gap.label", { position: index + 1, total: task.gaps.length })}
        placeholder={t("gap.name", { position: index + 1 })}
        mark={marks.get(gapId)}
        value={value}
        readOnly={isReadOnly}
        inlineWidth={textWidth * fontScale + FIELD_PADDING_AND_ICON_WIDTH}
        returnKeyType={isLast ? "done" : "next"}
        submitBehavior={isLast ? "blurAndSubmit" : "submit"}
        onChangeText={(text) => onChange(replaceElement(answer, index, text))}
        onSubmitEditing={isLast ? onSubmit : () => fieldsRef.current[nextIndex]?.focus()}
      />
    );
  }

  function renderSegment(segment: GapTextSegment, index: number): ReactNode {
    if (segment.kind === "gap") return renderField(segment.gapId);
    return (
      <Text
        key={index}
        className={mergeClasses(
          "max-w-full leading-[28px]",
          task.isCode && "font-mono text-[14px]",
        )}
      >
        {segment.text}
      </Text>
    );
  }

  return (
    <View className="gap-3">
      <Card className="p-3.5">
        {splitGapText(task.text).map((line, lineIndex) => (
          <View key={lineIndex} className="min-h-4 flex-row flex-wrap items-center">
            {line.map((word, wordIndex) => (
              <View key={wordIndex} className="max-w-full flex-row flex-wrap items-center">
                {word.map(renderSegment)}
              </View>
            ))}
          </View>
        ))}
      </Card>
      {task.gaps.map((gap, index) => {
        const mark = marks.get(gap.id);
        if (!mark?.explanation) return null;
        return (
          <InlineMarkdown
            key={gap.id}
            className={mergeClasses(
              "text-[14px] leading-[20px]",
              PART_STYLES[mark.status].explanationClass,
            )}
          >
            {`**${t("gap.name", { position: index + 1 })}.** ${mark.explanation}`}
          </InlineMarkdown>
        );
      })}
    </View>
  );
}
