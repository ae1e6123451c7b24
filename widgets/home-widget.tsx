// The library calls these components as plain functions, so they can use neither hooks nor classes.
import { FlexWidget, type HexColor } from "react-native-android-widget";

import { type ColorScheme, PALETTES } from "@/lib/theme/palette";
import { selectWidgetDay, type WidgetSnapshot } from "@/lib/widgets/snapshot";
import { LessonCard, SignedOutCard } from "@/widgets/lesson-card";
import { MetricTile } from "@/widgets/metric-tile";

const MEDIUM_MIN_WIDTH = 260;

interface HomeWidgetProps {
  snapshot: WidgetSnapshot | undefined;
  date: string;
  /** In density-independent pixels. */
  width: number;
  scheme: ColorScheme;
}

export function HomeWidget({ snapshot, date, width, scheme }: HomeWidgetProps) {
  const day = snapshot && selectWidgetDay(snapshot, date);
  if (!snapshot || !day) return <SignedOutCard />;

  const isMedium = width >= MEDIUM_MIN_WIDTH;
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: "match_parent",
        flexDirection: isMedium ? "row" : "column",
        flexGap: 6,
        padding: 8,
        borderRadius: 24,
        backgroundColor: PALETTES[scheme].background as HexColor,
      }}
    >
      <LessonCard lesson={snapshot.lesson} isMedium={isMedium} />
      <FlexWidget
        style={{
          flexGap: 6,
          ...(isMedium
            ? { flexDirection: "column", width: 96, height: "match_parent" }
            : { flexDirection: "row", width: "match_parent", height: 44 }),
        }}
      >
        <MetricTile kind="streak" metric={day.streak} isMedium={isMedium} scheme={scheme} />
        <MetricTile kind="cards" metric={day.cards} isMedium={isMedium} scheme={scheme} />
      </FlexWidget>
    </FlexWidget>
  );
}
