import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";

/** A row of a game's aids, such as reveal and shuffle. */
export function ToolBar({ tools }: { tools: ButtonProps[] }) {
  return (
    <View className="flex-row flex-wrap justify-evenly">
      {tools.map((tool) => (
        <Button
          key={tool.label}
          variant="plain"
          size="compact"
          className="gap-1.5 px-2"
          {...tool}
        />
      ))}
    </View>
  );
}
