import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsLandscape } from "@/hooks/use-is-landscape";

/** Puts a game's controls under its grid, or beside it in a landscape window. */
export function BoardLayout({ grid, children }: { grid: ReactNode; children: ReactNode }) {
  if (!useIsLandscape())
    return (
      <>
        {grid}
        {children}
      </>
    );
  return (
    <View className="w-full max-w-[1100px] flex-1 flex-row self-center">
      <View className="flex-[6] justify-center pb-5 pl-4">{grid}</View>
      <View className="flex-[5] justify-end">{children}</View>
    </View>
  );
}
