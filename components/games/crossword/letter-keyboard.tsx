import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsShort } from "@/hooks/use-is-short";
import { playHaptic } from "@/lib/haptics";
import { mergeClasses } from "@/lib/theme/merge-classes";

const KEY_ROWS = ["QWERTYUIOP", "ASDFGHJKL", "ZXCVBNM"];

interface KeyProps {
  label: string;
  widthClass: string;
  children: ReactNode;
  onPress: () => void;
}

/** The gap between keys is padding, so that no touch falls between two of them. */
function Key({ label, widthClass, children, onPress }: KeyProps) {
  const isShort = useIsShort();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        playHaptic("select");
        onPress();
      }}
      className={mergeClasses("p-0.5 active:opacity-40", isShort ? "h-11" : "h-[54px]", widthClass)}
    >
      <View className="flex-1 items-center justify-center rounded-lg border border-border bg-surface">
        {children}
      </View>
    </Pressable>
  );
}

interface LetterKeyboardProps {
  onType: (letter: string) => void;
  onDelete: () => void;
}

/** Replaces the system keyboard, which would cover the grid and offer suggestions. */
export const LetterKeyboard = memo(function LetterKeyboard({
  onType,
  onDelete,
}: LetterKeyboardProps) {
  const { t } = useTranslation("games");
  return (
    // The negative margins give the keys the screen's width, and the grid the bar's spare height.
    <View className="-mx-3.5 -mb-3 -mt-1.5">
      {KEY_ROWS.map((row) => (
        <View key={row} className="flex-row justify-center">
          {[...row].map((letter) => (
            <Key key={letter} label={letter} widthClass="w-[10%]" onPress={() => onType(letter)}>
              <Text maxFontSizeMultiplier={1.3} className="font-semibold text-[18px]">
                {letter}
              </Text>
            </Key>
          ))}
          {row === KEY_ROWS.at(-1) && (
            <Key label={t("crossword.delete")} widthClass="w-[15%]" onPress={onDelete}>
              <Icon name="backspace-outline" size={22} />
            </Key>
          )}
        </View>
      ))}
    </View>
  );
});
