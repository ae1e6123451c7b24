import type { ReactNode } from "react";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/hooks/use-is-narrow";

interface HeroCardProps {
  overline?: string;
  title: string;
  detail: string;
  /** Shown under the text, at the card's full width. */
  children?: ReactNode;
}

/** The gradient card with the mascot that leads a screen. */
export function HeroCard({ overline, title, detail, children }: HeroCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <GradientCard className="gap-3">
      <View className="flex-row gap-1">
        <View className="flex-1 gap-1.5">
          {overline ? (
            <Text variant="overline" className="text-accent">
              {overline}
            </Text>
          ) : null}
          <Text variant="heading" className="text-white">
            {title}
          </Text>
          <Text variant="caption" className="text-hero-muted">
            {detail}
          </Text>
        </View>
        <View className="-my-2 -mr-3">
          <Mascot size={isNarrow ? 68 : 104} />
        </View>
      </View>
      {children}
    </GradientCard>
  );
}
