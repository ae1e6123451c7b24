import { useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";

import { getPartState, PART_STYLES } from "@/components/tasks/part-styles";
import { Icon } from "@/components/ui/icon";
import { useTheme } from "@/hooks/use-theme";
import type { Mark } from "@/lib/tasks/marks";
import { mergeClasses } from "@/lib/theme/merge-classes";

const MAX_INPUT_LENGTH = 200;

interface AnswerFieldProps extends TextInputProps {
  label: string;
  mark: Mark | undefined;
  /** The width of a field inside a line of text. Without it, the field fills its row. */
  inlineWidth?: number;
  ref?: Ref<TextInput>;
}

/** A text input that delivers exactly the characters typed. */
export function AnswerField({
  label,
  mark,
  inlineWidth,
  readOnly,
  className,
  ...props
}: AnswerFieldProps) {
  const { t } = useTranslation("tasks");
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isCorrect = mark?.status === "correct";
  return (
    <View
      className={mergeClasses(
        "max-w-full flex-row items-center rounded-control border-selectable",
        inlineWidth ? "m-0.5 rounded-[10px] px-2" : "px-3.5",
        PART_STYLES[getPartState(mark, isFocused)].frameClass,
        !mark && !isFocused && "border-muted/50 bg-background",
      )}
      style={{ width: inlineWidth }}
    >
      <TextInput
        aria-label={mark ? `${label}, ${t(`mark.${mark.status}`)}` : label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        // The ASCII keyboard is the only way to turn off iOS smart quotes and dashes.
        keyboardType="ascii-capable"
        disableFullscreenUI
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        readOnly={readOnly || mark !== undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={mergeClasses(
          "min-w-0 flex-1 p-0 font-mono text-foreground outline-none",
          inlineWidth ? "min-h-[41px] text-[15px]" : "min-h-[52px] text-[16px]",
          className,
        )}
        {...props}
      />
      {mark && (
        <Icon
          name={isCorrect ? "checkmark-circle" : "close-circle"}
          size={inlineWidth ? 18 : 22}
          color={isCorrect ? "success" : "error"}
        />
      )}
    </View>
  );
}
