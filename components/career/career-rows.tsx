import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { PortfolioRow } from "@/components/practice/portfolio-row";
import { Badge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { useCareerAccess } from "@/hooks/use-career";
import type { CareerFeature } from "@/lib/career/types";

const FEATURES = {
  interview: { route: "Interview", icon: "mic", color: "pink" },
  resume: { route: "ResumeReview", icon: "document-text", color: "teal" },
} as const;

function CareerRow({ feature }: { feature: CareerFeature }) {
  const { t } = useTranslation("career");
  const navigation = useNavigation();
  const { isLocked } = useCareerAccess(feature);
  const { route, icon, color } = FEATURES[feature];
  return (
    <Row
      title={t(`${feature}.title`)}
      subtitle={t(`${feature}.subtitle`)}
      statusLabel={isLocked ? t("lockedStatus") : undefined}
      leading={<IconTile icon={icon} color={color} />}
      trailing={isLocked ? <Badge icon="lock-closed" label={t("pro")} /> : undefined}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function CareerRows() {
  const { t } = useTranslation("career");
  return (
    <>
      <SectionHeader title={t("section")} />
      <RowGroup>
        <CareerRow feature="interview" />
        <CareerRow feature="resume" />
        <PortfolioRow />
      </RowGroup>
    </>
  );
}
