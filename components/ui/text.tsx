import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/layout";
import { mergeClasses } from "@/lib/theme/merge-classes";

const VARIANT_CLASSES = {
  display: "font-extrabold text-[30px] leading-[36px] tracking-[-0.6px]",
  title: "font-extrabold text-[26px] leading-[32px] tracking-[-0.5px]",
  heading: "font-bold text-[20px] leading-[26px] tracking-[-0.3px]",
  subheading: "font-bold text-[17px] leading-[22px] tracking-[-0.2px]",
  label: "font-semibold text-[15px] leading-[20px]",
  body: "font-regular text-[16px] leading-[25px]",
  detail: "font-regular text-[15px] leading-[22px]",
  caption: "font-regular text-[13px] leading-[18px] text-muted",
  overline: "font-bold text-[11px] uppercase leading-[16px] tracking-[0.8px] text-link",
  code: "font-mono text-[13px] leading-[20px]",
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

/** Headings grow less than body text, so that a word fits a line, and stay at least as large. */
const MAX_SCALE_BY_HEADING: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.7,
  subheading: 1.8,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
}

export function Text({ variant = "body", className, ...props }: TextProps) {
  const isHeading = variant in MAX_SCALE_BY_HEADING;
  return (
    <NativeText
      role={isHeading ? "heading" : undefined}
      maxFontSizeMultiplier={MAX_SCALE_BY_HEADING[variant] ?? MAX_FONT_SCALE}
      className={mergeClasses("text-foreground", VARIANT_CLASSES[variant], className)}
      {...props}
    />
  );
}
