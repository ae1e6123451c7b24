import {
  FlexWidget,
  type HexColor,
  type RgbaColor,
  SvgWidget,
  TextWidget,
} from "react-native-android-widget";

import { applyOpacity, type ColorScheme, PALETTES } from "@/lib/theme/palette";
import type { WidgetMetric } from "@/lib/widgets/snapshot";
import { tileColors } from "@/theme.config";

const ICONS = {
  streak: {
    color: tileColors.amber,
    path: "M11 1c1 5-7 8-7 14a8 8 0 0 0 16 0c0-6-4-11-9-14zm1 12c2 2 3 3.5 3 5a3 3 0 0 1-6 0c0-1.5 1-3 3-5z",
  },
  cards: {
    color: tileColors.indigo,
    path: "M7 2h10v2H7zM4 5.5h16v2H4zM4 9h16a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2v-9a2 2 0 0 1 2-2z",
  },
};

interface MetricTileProps {
  kind: keyof typeof ICONS;
  metric: WidgetMetric;
  isMedium: boolean;
  scheme: ColorScheme;
}

/** The small tile has a fixed height, so its text does not follow the system's font scale. */
export function MetricTile({ kind, metric, isMedium, scheme }: MetricTileProps) {
  const { color, path } = ICONS[kind];
  const colors = PALETTES[scheme];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: metric.url }}
      accessibilityLabel={metric.accessibilityLabel}
      style={{
        flex: 1,
        width: isMedium ? "match_parent" : 0,
        height: isMedium ? 0 : "match_parent",
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 16,
        backgroundColor: applyOpacity(color, 0.14) as RgbaColor,
      }}
    >
      <FlexWidget style={{ flexDirection: "row", alignItems: "center" }}>
        <SvgWidget
          svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${color}" fill-rule="evenodd" d="${path}"/></svg>`}
          style={{ width: 16, height: 16, marginRight: 4 }}
        />
        <TextWidget
          text={String(metric.count)}
          maxLines={1}
          allowFontScaling={isMedium}
          style={{
            fontSize: isMedium ? 22 : 16,
            fontWeight: "800",
            color: colors.foreground as HexColor,
          }}
        />
      </FlexWidget>
      <TextWidget
        text={metric.label}
        maxLines={1}
        allowFontScaling={isMedium}
        truncate="END"
        style={{ fontSize: 11, color: colors.muted as HexColor }}
      />
    </FlexWidget>
  );
}
