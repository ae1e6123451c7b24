import { View } from "react-native";

import { Text } from "@/components/ui/text";

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View className="-mb-1 mt-1 flex-row items-center justify-between gap-3">
      <Text variant="subheading" className="flex-1">
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}
