import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View, type PressableProps } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { PART_STYLES, type PartState } from "@/components/tasks/part-styles";
import { playHaptic } from "@/lib/haptics";
import { stripMarkdown } from "@/lib/markdown/parsers";
import type { Mark } from "@/lib/tasks/marks";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface PartButtonProps extends PressableProps {
  /** Inline markdown. */
  text: string;
  state: PartState;
  marker: ReactNode;
  mark?: Mark;
  /** Read after the text by screen readers, such as the item's position. */
  valueLabel?: string;
  /** Shown between the text and the explanation. */
  children?: ReactNode;
  onPress: () => void;
}

/** A tappable option, pair or item, with its explanation once it is marked. */
export function PartButton({
  text,
  state,
  marker,
  mark,
  valueLabel,
  children,
  disabled,
  className,
  onPress,
  ...props
}: PartButtonProps) {
  const { t } = useTranslation("tasks");
  const { frameClass, explanationClass } = PART_STYLES[state];
  const labelParts = [
    stripMarkdown(text),
    valueLabel,
    mark && t(`mark.${mark.status}`),
    mark?.explanation && stripMarkdown(mark.explanation),
  ];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={disabled || mark !== undefined}
      onPress={() => {
        playHaptic("select");
        onPress();
      }}
      className={mergeClasses(
        "min-h-14 flex-row gap-3 rounded-control border-selectable p-3 active:opacity-70",
        frameClass,
        className,
      )}
      {...props}
    >
      {marker}
      <View className="flex-1 justify-center gap-1.5 py-0.5">
        <InlineMarkdown variant="detail">{text}</InlineMarkdown>
        {children}
        {mark?.explanation ? (
          <InlineMarkdown variant="caption" className={explanationClass}>
            {mark.explanation}
          </InlineMarkdown>
        ) : null}
      </View>
    </Pressable>
  );
}
