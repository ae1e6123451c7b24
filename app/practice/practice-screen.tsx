import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CareerRows } from "@/components/career/career-rows";
import { CatalogGate } from "@/components/course/catalog-gate";
import { ShopScenarios } from "@/components/practice/shop-scenarios";
import { SandboxRows } from "@/components/sandbox/sandbox-rows";
import { SandboxScenarios } from "@/components/sandbox/sandbox-scenarios";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-is-online";

export function PracticeScreen() {
  const { t } = useTranslation(["practice", "common"]);
  const isOnline = useIsOnline();
  return (
    <Screen>
      <ScreenScroll className="gap-3.5 pt-4">
        <View>
          <Text variant="caption">{t("subtitle")}</Text>
          <Text variant="title">{t("tab")}</Text>
        </View>
        {!isOnline && (
          <Notice icon="cloud-offline" title={t("common:needsConnection")} message={t("offline")} />
        )}
        <CatalogGate>
          {(catalog) => (
            <>
              <ShopScenarios catalog={catalog}>
                <SandboxRows />
              </ShopScenarios>
              <SandboxScenarios catalog={catalog} />
            </>
          )}
        </CatalogGate>
        <CareerRows />
      </ScreenScroll>
    </Screen>
  );
}
