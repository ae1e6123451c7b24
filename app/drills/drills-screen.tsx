import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlusDocumentGate } from "@/components/review/plus-document-gate";
import { Badge } from "@/components/ui/badge";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useRecord } from "@/hooks/use-records";
import type { Drill } from "@/lib/content/types";
import { describeScore } from "@/lib/drills/describe-score";
import { ROUND_SIZE } from "@/lib/drills/round";
import type { ScreenProps } from "@/lib/navigation/routes";

function DrillRow({ drill, onPress }: { drill: Drill; onPress: () => void }) {
  const { t } = useTranslation("drills");
  const best = useRecord("drillBest", drill.id);
  const bestLabel = best && t("best", { score: describeScore(t, best) });
  const tone = best?.correctCount === ROUND_SIZE ? "success" : "info";
  return (
    <Row
      title={drill.title}
      subtitle={drill.description}
      statusLabel={bestLabel}
      leading={<IconTile icon={drill.icon as IconName} color={drill.color} />}
      footer={
        bestLabel && (
          <View className="mt-1 items-start">
            <Badge icon="trophy" tone={tone} label={bestLabel} />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

export function DrillsScreen({ navigation }: ScreenProps<"Drills">) {
  const { t } = useTranslation("drills");
  return (
    <PlusDocumentGate title={t("title")} kind="drillSet">
      {({ drills, version }) => (
        <Screen>
          <ScreenHeader title={t("title")} />
          <ScreenScroll>
            <Text variant="detail" className="text-muted">
              {t("intro", { roundSize: ROUND_SIZE })}
            </Text>
            <RowGroup>
              {drills.map((drill) => (
                <DrillRow
                  key={drill.id}
                  drill={drill}
                  onPress={() => navigation.navigate("Drill", { drill, contentVersion: version })}
                />
              ))}
            </RowGroup>
          </ScreenScroll>
        </Screen>
      )}
    </PlusDocumentGate>
  );
}
