import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { OverflowRow } from "@/components/ui/overflow-row";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/theme/merge-classes";

const GENERAL_KEYS = ["hint", "simpler", "example"] as const;

interface SuggestionsProps {
  hasMistake: boolean;
  disabled: boolean;
  onSelect: (text: string) => void;
}

export function Suggestions({ hasMistake, disabled, onSelect }: SuggestionsProps) {
  const { t } = useTranslation("helper");
  const keys = hasMistake ? (["mistake", ...GENERAL_KEYS] as const) : GENERAL_KEYS;
  return (
    <OverflowRow className="gap-2">
      {keys.map((key) => (
        <Pressable
          key={key}
          role="button"
          disabled={disabled}
          onPress={() => onSelect(t(`suggestions.${key}`))}
          className={mergeClasses(
            "min-h-11 justify-center rounded-full border border-border px-3.5 active:opacity-60",
            disabled && "opacity-40",
          )}
        >
          <Text variant="label" maxFontSizeMultiplier={1.5} className="text-[14px]">
            {t(`suggestions.${key}`)}
          </Text>
        </Pressable>
      ))}
    </OverflowRow>
  );
}
