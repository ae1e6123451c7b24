import { Pressable } from "react-native";

import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { TileColor } from "@/lib/theme/palette";

interface MetricTileProps {
  icon: IconName;
  color: TileColor;
  value: string;
  label: string;
  onPress?: () => void;
}

export function MetricTile({ icon, color, value, label, onPress }: MetricTileProps) {
  return (
    <Pressable
      role={onPress && "button"}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className={onPress ? "flex-1 active:opacity-60" : "flex-1"}
    >
      <Card className="grow p-3 pr-2">
        <IconTile icon={icon} color={color} size={34} />
        <Text variant="label" maxFontSizeMultiplier={1.3} className="mt-2">
          {value}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Card>
    </Pressable>
  );
}
