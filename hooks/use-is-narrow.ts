import { useWindowDimensions } from "react-native";

const MAX_NARROW_WIDTH = 360;

/** Whether a line holds little text, because the window is small or the font is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_NARROW_WIDTH;
}
