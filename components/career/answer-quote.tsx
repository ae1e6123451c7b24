import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Quote } from "@/components/career/quote";
import { Button } from "@/components/ui/button";

const MAX_UNCOLLAPSED_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 4;

/** Collapses a long answer, which would push its feedback out of view. */
export function AnswerQuote({ text }: { text: string }) {
  const { t } = useTranslation("career");
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_UNCOLLAPSED_LENGTH);
  if (!isCollapsed) return <Quote text={text} />;
  return (
    <View>
      <Quote text={text} numberOfLines={COLLAPSED_LINE_COUNT} />
      <Button
        variant="plain"
        size="compact"
        className="-mb-2.5 self-start px-3.5"
        label={t("feedback.showAnswer")}
        onPress={() => setIsCollapsed(false)}
      />
    </View>
  );
}
