import { View } from "react-native";

import { PART_STYLES, type PartState } from "@/components/tasks/part-styles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface PartMarkerProps {
  state: PartState;
  /** A letter or a position. A check mark or a cross replaces it once the part is marked. */
  symbol: string;
  isSquare?: boolean;
}

export function PartMarker({ state, symbol, isSquare = false }: PartMarkerProps) {
  return (
    <View
      aria-hidden
      className={mergeClasses(
        "h-7 w-7 items-center justify-center",
        isSquare ? "rounded-lg" : "rounded-full",
        PART_STYLES[state].markerClass,
      )}
    >
      {state === "correct" || state === "incorrect" ? (
        <Icon name={state === "correct" ? "checkmark" : "close"} size={18} color="background" />
      ) : (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.3}
          className={mergeClasses("font-bold", state === "selected" && "text-white")}
        >
          {symbol}
        </Text>
      )}
    </View>
  );
}
