import {
  FlexWidget,
  type HexColor,
  ImageWidget,
  type RgbaColor,
  TextWidget,
} from "react-native-android-widget";

import { i18n } from "@/lib/i18n";
import { applyOpacity } from "@/lib/theme/palette";
import type { WidgetLesson } from "@/lib/widgets/snapshot";
import { fixedColors, gradients } from "@/theme.config";

const WHITE = fixedColors.white as HexColor;
const ACCENT = fixedColors.accent as HexColor;
const GRADIENT = { from: gradients.card[0], to: gradients.card[2], orientation: "TL_BR" } as const;

function Mascot() {
  return (
    <ImageWidget image={require("@/assets/widget-mascot.png")} imageWidth={60} imageHeight={60} />
  );
}

function ProgressBar({ fraction }: { fraction: number }) {
  const percent = Math.round(fraction * 100);
  const barStyle = { height: 5, borderRadius: 3 };
  return (
    <FlexWidget
      style={{
        ...barStyle,
        width: "match_parent",
        flexDirection: "row",
        backgroundColor: applyOpacity(WHITE, 0.2) as RgbaColor,
      }}
    >
      <FlexWidget style={{ ...barStyle, width: 0, flex: percent, backgroundColor: ACCENT }} />
      <FlexWidget style={{ ...barStyle, width: 0, flex: 100 - percent }} />
    </FlexWidget>
  );
}

export function LessonCard({ lesson, isMedium }: { lesson: WidgetLesson; isMedium: boolean }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: lesson.url }}
      accessibilityLabel={`${lesson.overline}, ${lesson.title}`}
      style={{
        flex: 1,
        width: isMedium ? 0 : "match_parent",
        height: isMedium ? "match_parent" : 0,
        padding: isMedium ? 14 : 10,
        borderRadius: 16,
        backgroundGradient: GRADIENT,
      }}
    >
      <FlexWidget style={{ flex: 1, height: 0, width: "match_parent", flexDirection: "row" }}>
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <TextWidget
            text={lesson.overline.toUpperCase()}
            maxLines={1}
            truncate="END"
            style={{ fontSize: 11, fontWeight: "700", color: ACCENT, marginBottom: 3 }}
          />
          <TextWidget
            text={lesson.title}
            maxLines={isMedium ? 4 : 3}
            truncate="END"
            style={{ fontSize: isMedium ? 16 : 13, fontWeight: "700", color: WHITE }}
          />
        </FlexWidget>
        {isMedium && <Mascot />}
      </FlexWidget>
      {lesson.fraction !== null && <ProgressBar fraction={lesson.fraction} />}
    </FlexWidget>
  );
}

export function SignedOutCard() {
  const text = i18n.t("widgets:signedOut");
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={text}
      style={{
        width: "match_parent",
        height: "match_parent",
        alignItems: "center",
        justifyContent: "center",
        padding: 12,
        borderRadius: 24,
        backgroundGradient: GRADIENT,
      }}
    >
      <Mascot />
      <TextWidget
        text={text}
        style={{ fontSize: 14, fontWeight: "700", textAlign: "center", color: WHITE }}
      />
    </FlexWidget>
  );
}
