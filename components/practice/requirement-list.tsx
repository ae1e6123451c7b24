import { View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import type { Scenario } from "@/lib/content/types";

export function RequirementList({ requirements }: { requirements: Scenario["requirements"] }) {
  return (
    <RowGroup>
      {requirements.map(({ id, title, text }, index) => (
        <View key={id} className="flex-row gap-3 px-3.5 py-3">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-primary/12">
            <Text variant="caption" maxFontSizeMultiplier={1.2} className="font-bold text-link">
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 gap-0.5 pt-0.5">
            <Text variant="label">{title}</Text>
            <InlineMarkdown variant="detail">{text}</InlineMarkdown>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
