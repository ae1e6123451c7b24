import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/theme/merge-classes";

const APPEARANCES = {
  plain: { frameClass: "border-muted/50 bg-surface", textClass: "" },
  highlighted: { frameClass: "border-link/60 bg-primary/20", textClass: "" },
  filled: { frameClass: "border-primary bg-primary", textClass: "text-white" },
  solved: { frameClass: "border-success/20 bg-success/12", textClass: "text-success" },
  wrong: { frameClass: "border-error bg-error/10", textClass: "text-error line-through" },
  revealed: { frameClass: "border-warning/40 bg-warning/10", textClass: "text-warning" },
  vacant: { frameClass: "border-dashed border-muted/50 bg-transparent", textClass: "text-muted" },
};

export type TileAppearance = keyof typeof APPEARANCES;

interface LetterTileProps extends PressableProps {
  letter: string;
  label: string;
  size: number;
  appearance: TileAppearance;
  children?: ReactNode;
}

/** A square with one letter. The letter scales with `size` and not with the system's text size. */
export function LetterTile({
  letter,
  label,
  size,
  appearance,
  className,
  children,
  ...props
}: LetterTileProps) {
  const { frameClass, textClass } = APPEARANCES[appearance];
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        "items-center justify-center border-selectable active:opacity-70",
        frameClass,
        className,
      )}
      style={{ width: size, height: size, borderRadius: size * 0.2 }}
      {...props}
    >
      <Text
        allowFontScaling={false}
        className={mergeClasses("font-bold", textClass)}
        style={{ fontSize: size * 0.5, lineHeight: size * 0.7 }}
      >
        {letter}
      </Text>
      {children}
    </Pressable>
  );
}
