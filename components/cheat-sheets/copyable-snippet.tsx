import { setStringAsync } from "expo-clipboard";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CodeBlock } from "@/components/markdown/code-block";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Snippet } from "@/lib/content/types";
import { playHaptic } from "@/lib/haptics";

const CONFIRMATION_DURATION_MS = 2_000;

export function CopyableSnippet({ snippet: { label, language, code } }: { snippet: Snippet }) {
  const { t } = useTranslation("cheatSheets");
  const [outcome, setOutcome] = useState<"copied" | "copyFailed">();
  useAnnouncement(outcome && t(outcome));

  useEffect(() => {
    if (!outcome) return;
    const timer = setTimeout(() => setOutcome(undefined), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code);
    playHaptic(isCopied ? "success" : "error");
    setOutcome(isCopied ? "copied" : "copyFailed");
  }

  return (
    <View className="-mt-1.5">
      <View className="-mr-2 flex-row items-center">
        <Text variant="label" className="flex-1 pr-2 text-[14px]">
          {label}
        </Text>
        {outcome && <Text variant="caption">{t(outcome)}</Text>}
        <IconButton
          icon={outcome === "copied" ? "checkmark" : "copy-outline"}
          color={outcome === "copied" ? "success" : "link"}
          label={t("copy", { label })}
          onPress={() => void copyCode()}
        />
      </View>
      <CodeBlock code={code} language={language} />
    </View>
  );
}
