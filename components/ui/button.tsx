import { ActivityIndicator, Pressable } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { ColorName } from "@/lib/theme/palette";

const VARIANTS = {
  primary: { classes: "bg-primary", contentColor: "white" },
  secondary: { classes: "border border-border bg-background", contentColor: "link" },
  // Apple and Google allow no brand color on their sign-in buttons.
  neutral: { classes: "border border-muted bg-background", contentColor: "foreground" },
  plain: { classes: "bg-transparent", contentColor: "link" },
  destructive: { classes: "bg-error/12", contentColor: "error" },
  // These three are for gradient surfaces.
  accent: { classes: "bg-accent", contentColor: "hero" },
  inverse: { classes: "bg-white", contentColor: "hero" },
  translucent: { classes: "bg-white/12", contentColor: "white" },
} satisfies Record<string, { classes: string; contentColor: ColorName }>;

export interface ButtonProps {
  label: string;
  /** The full name of an abbreviated `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "compact";
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  disabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { classes, contentColor } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      className={mergeClasses(
        "flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-75",
        size === "regular" ? "min-h-[54px]" : "min-h-11",
        classes,
        disabled && "opacity-40",
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={contentColor} />}
      <Text
        variant="label"
        // Two buttons share a row, in a bar that does not scroll.
        maxFontSizeMultiplier={1.5}
        className={mergeClasses(
          "shrink text-center font-bold",
          size === "regular" && "text-[16px] leading-[22px]",
        )}
        style={{ color: colors[contentColor] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
