import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/layout";

/** The factor by which body text is enlarged, for a width that is computed from its length. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
