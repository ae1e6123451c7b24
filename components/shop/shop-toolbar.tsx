import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/theme/merge-classes";

const PANEL_ICONS = {
  requirements: "list",
  inspector: "code-slash",
  testCase: "clipboard-outline",
} as const;

export type ShopPanel = keyof typeof PANEL_ICONS;

interface ShopToolbarProps {
  scenarioId: string;
  panels: ShopPanel[];
  openPanel: ShopPanel | null;
  onOpenPanel: (panel: ShopPanel | null) => void;
}

export function ShopToolbar({ scenarioId, panels, openPanel, onOpenPanel }: ShopToolbarProps) {
  const { t } = useTranslation(["shop", "practice"]);
  const navigation = useNavigation();
  return (
    <ActionBar className="border-t border-border pt-2">
      <View className="flex-row items-center gap-1">
        {panels.map((panel) => {
          const isOpen = panel === openPanel;
          return (
            <Pressable
              key={panel}
              role="button"
              aria-expanded={isOpen}
              onPress={() => onOpenPanel(isOpen ? null : panel)}
              className={mergeClasses(
                "min-h-12 min-w-14 items-center justify-center rounded-control px-1.5 active:opacity-60",
                isOpen && "bg-primary/12",
              )}
            >
              <Icon name={PANEL_ICONS[panel]} size={22} color={isOpen ? "link" : "muted"} />
              <Text
                maxFontSizeMultiplier={1.2}
                className={mergeClasses(
                  "font-semibold text-[11px] leading-[14px]",
                  isOpen ? "text-link" : "text-muted",
                )}
              >
                {t(`panels.${panel}`)}
              </Text>
            </Pressable>
          );
        })}
        <Button
          size="compact"
          className="ml-2 min-h-12 flex-1 px-2"
          label={t("practice:reportForm.open")}
          onPress={() => navigation.navigate("BugReportForm", { scenarioId })}
        />
      </View>
    </ActionBar>
  );
}
