import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { useExportData } from "@/hooks/use-account-settings";
import { useOpenUrl } from "@/hooks/use-open-url";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import { describeError } from "@/lib/api/describe-error";

const LEGAL_PAGES = [
  { page: "privacy", icon: "lock-closed" },
  { page: "terms", icon: "document-text" },
] as const;

export function DataSection() {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  const exportData = useExportData();
  return (
    <>
      <SectionHeader title={t("data")} />
      {exportData.error && <Notice tone="error" message={describeError(exportData.error)} />}
      <RowGroup>
        <Row
          title={t("export.title")}
          subtitle={t(exportData.isPending ? "export.pending" : "export.subtitle")}
          leading={<IconTile icon="download" color="sky" />}
          trailing={
            exportData.isPending ? (
              <ActivityIndicator color={colors.link} />
            ) : (
              <Icon name="share-outline" size={18} color="muted" />
            )
          }
          onPress={() => {
            if (!exportData.isPending) exportData.mutate();
          }}
        />
        {LEGAL_PAGES.map(({ page, icon }) => (
          <Row
            key={page}
            title={t(page)}
            leading={<IconTile icon={icon} color="teal" />}
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => openUrl(`${apiUrl}/${page}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
