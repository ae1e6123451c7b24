import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { playHaptic } from "@/lib/haptics";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control border border-border bg-surface p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => {
              playHaptic("select");
              onChange(option.value);
            }}
            className={mergeClasses(
              "min-h-10 shrink grow items-center justify-center rounded-[11px] px-2 py-1 active:opacity-70",
              isSelected && "bg-primary",
            )}
          >
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.5}
              className={mergeClasses("text-center font-semibold", isSelected && "text-white")}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
