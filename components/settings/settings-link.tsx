import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";

export function SettingsLink() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  return (
    <Row
      title={t("title")}
      subtitle={t("summary")}
      leading={<IconTile icon="settings" color="slate" />}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
