import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";

export function PortfolioRow() {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  return (
    <Row
      title={t("portfolio.title")}
      subtitle={t("portfolio.subtitle")}
      leading={<IconTile icon="briefcase" color="violet" />}
      onPress={() => navigation.navigate("Portfolio")}
    />
  );
}
