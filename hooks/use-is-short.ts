import { useWindowDimensions } from "react-native";

const MIN_TALL_HEIGHT = 700;

/** Whether the window holds few lines, because it is short or the font is large. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_HEIGHT;
}
