import { Text as NativeText, ScrollView, View } from "react-native";

import { Text } from "@/components/ui/text";
import { highlightCode, type CodeCategory } from "@/lib/markdown/highlight";
import { PALETTES } from "@/lib/theme/palette";

// A code block is dark in both schemes.
const CATEGORY_COLORS: Record<CodeCategory, string> = {
  comment: PALETTES.dark.muted,
  keyword: PALETTES.dark.link,
  string: PALETTES.dark.success,
  literal: PALETTES.dark.warning,
  failure: PALETTES.dark.error,
};

interface CodeProps {
  code: string;
  language: string;
}

/** The colored spans of `code`, for a `Text` on the code background. */
export function HighlightedCode({ code, language }: CodeProps) {
  return highlightCode(code, language).map(({ text, category }, index) => (
    <NativeText key={index} style={category && { color: CATEGORY_COLORS[category] }}>
      {text}
    </NativeText>
  ));
}

export function CodeBlock({ code, language }: CodeProps) {
  return (
    <View className="overflow-hidden rounded-control border border-border bg-code">
      <ScrollView horizontal persistentScrollbar indicatorStyle="white">
        <Text selectable variant="code" className="p-3.5 text-white">
          <HighlightedCode code={code} language={language} />
        </Text>
      </ScrollView>
    </View>
  );
}
