import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CodeBlock } from "@/components/markdown/code-block";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useCopyText } from "@/hooks/use-copy-text";
import type { Snippet } from "@/lib/content/types";

export function CopyableSnippet({ snippet: { label, language, code } }: { snippet: Snippet }) {
  const { t } = useTranslation("cheatSheets");
  const { isCopied, copyText } = useCopyText();
  return (
    <View className="-mt-1.5">
      <View className="-mr-2 flex-row items-center">
        <Text variant="label" className="flex-1 py-1.5 pr-2 text-[14px]">
          {label}
        </Text>
        {isCopied && <Text variant="caption">{t("copied")}</Text>}
        <IconButton
          icon={isCopied ? "checkmark" : "copy-outline"}
          color={isCopied ? "success" : "link"}
          label={t("copy", { label })}
          onPress={() => copyText(code)}
        />
      </View>
      <CodeBlock code={code} language={language} />
    </View>
  );
}
