import { View } from "react-native";

import { Text } from "@/components/ui/text";

/** The learner's own words, as plain text. */
export function Quote({ text, numberOfLines }: { text: string; numberOfLines?: number }) {
  return (
    <View className="flex-row gap-2.5">
      <View className="w-[3px] rounded-full bg-primary/40" />
      <Text variant="detail" numberOfLines={numberOfLines} className="flex-1 text-muted">
        {text}
      </Text>
    </View>
  );
}
