import { View } from "react-native";

import { CodeBlock } from "@/components/markdown/code-block";
import { Text } from "@/components/ui/text";

export function LabelledCode(props: { label: string; code: string; language: string }) {
  return (
    <View className="gap-1">
      <Text variant="overline">{props.label}</Text>
      <CodeBlock code={props.code} language={props.language} />
    </View>
  );
}
