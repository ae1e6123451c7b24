import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";

interface ScoreCardProps {
  scorePct: number;
  title: string;
  /** States the score in words, because the ring is hidden from screen readers. */
  detail: string;
  children?: ReactNode;
}

export function ScoreCard({ scorePct, title, detail, children }: ScoreCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <ProgressRing fraction={scorePct / 100} size={68}>
          <Text maxFontSizeMultiplier={1} className="font-extrabold text-[20px]">
            {scorePct}
          </Text>
        </ProgressRing>
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{detail}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
