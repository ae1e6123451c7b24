import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface RowProps {
  title: string;
  /** Cuts a title that the learner typed, which can have any length. */
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Read after the subtitle by screen readers: what `leading`, `footer` and `trailing` show. */
  statusLabel?: string;
  leading?: ReactNode;
  /** Shown under the subtitle. */
  footer?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isHighlighted?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
}

export function Row({
  title,
  maxTitleLineCount,
  subtitle,
  statusLabel,
  leading,
  footer,
  trailing = <Icon name="chevron-forward" size={18} color="muted" />,
  isHighlighted,
  isExpanded,
  onPress,
}: RowProps) {
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, statusLabel].filter(Boolean).join(", ")}
      aria-expanded={isExpanded}
      onPress={onPress}
      className={mergeClasses(
        "min-h-16 flex-row items-center gap-3 px-3.5 py-3 active:opacity-60",
        isHighlighted && "bg-primary/10",
      )}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {footer}
      </View>
      {trailing}
    </Pressable>
  );
}
