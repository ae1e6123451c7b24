import { useWindowDimensions, View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";

/** Past this font scale, labels would wrap into rows that take the grid's space. */
const MAX_LABELLED_FONT_SCALE = 1.3;

/** A row of a game's aids, such as reveal and shuffle. */
export function ToolBar({ tools }: { tools: (ButtonProps & { icon: IconName })[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap justify-evenly">
      {tools.map((tool, index) =>
        fontScale > MAX_LABELLED_FONT_SCALE ? (
          <IconButton
            key={index}
            color="link"
            {...tool}
            label={tool.accessibilityLabel ?? tool.label}
          />
        ) : (
          <Button key={index} variant="plain" size="compact" className="gap-1.5 px-2" {...tool} />
        ),
      )}
    </View>
  );
}
