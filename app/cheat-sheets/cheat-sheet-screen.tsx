import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CopyableSnippet } from "@/components/cheat-sheets/copyable-snippet";
import { Markdown } from "@/components/markdown/markdown";
import { PlusGate } from "@/components/paywall/plus-gate";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import type { ScreenProps } from "@/lib/navigation/routes";

export function CheatSheetScreen({ route }: ScreenProps<"CheatSheet">) {
  const { t } = useTranslation("cheatSheets");
  const { sheet } = route.params;
  return (
    <PlusGate title={t("title")}>
      <Screen>
        <ScreenHeader title={t("sheetTitle")} />
        <ScreenScroll className="gap-6">
          <View className="flex-row items-center gap-3.5">
            <IconTile icon={sheet.icon as IconName} color={sheet.color} size={56} />
            <View className="flex-1 gap-0.5">
              <Text variant="heading">{sheet.title}</Text>
              <Text variant="caption">{sheet.description}</Text>
            </View>
          </View>
          {sheet.sections.map(({ title, body, snippets }) => (
            <View key={title} className="gap-3 border-t border-border pt-5">
              <Text variant="subheading">{title}</Text>
              {body ? <Markdown>{body}</Markdown> : null}
              {snippets.map((snippet) => (
                <CopyableSnippet key={snippet.label} snippet={snippet} />
              ))}
            </View>
          ))}
        </ScreenScroll>
      </Screen>
    </PlusGate>
  );
}
