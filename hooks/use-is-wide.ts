import { useWindowDimensions } from "react-native";

import { TWO_COLUMN_MIN_WIDTH } from "@/constants/layout";

/** Whether the window has room for two columns, as on a tablet. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
}
