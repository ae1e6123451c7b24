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
}

export function MetricTile({ icon, color, value, label }: MetricTileProps) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} className="flex-1 p-3 pr-1">
      <IconTile icon={icon} color={color} size={34} />
      <Text variant="label" maxFontSizeMultiplier={1.3} className="mt-2">
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Card>
  );
}
