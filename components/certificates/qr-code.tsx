import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

import { fixedColors } from "@/theme.config";

const SIZE = 104;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { data: rows, size: moduleCount } = encode(text, { border: 0 });
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("");
  return (
    <View accessible role="img" aria-label={label} className="rounded-control bg-white p-3">
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={fixedColors.hero} />
      </Svg>
    </View>
  );
}
