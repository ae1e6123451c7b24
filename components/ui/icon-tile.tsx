import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { applyOpacity, type TileColor } from "@/lib/theme/palette";
import { tileColors } from "@/theme.config";

interface IconTileProps {
  icon: IconName;
  color: TileColor;
  size?: number;
}

export function IconTile({ icon, color, size = 44 }: IconTileProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: applyOpacity(tileColors[color], 0.14),
      }}
    >
      <Ionicons name={icon} size={size / 2} color={tileColors[color]} />
    </View>
  );
}
