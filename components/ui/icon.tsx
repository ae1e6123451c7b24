import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/lib/theme/palette";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
