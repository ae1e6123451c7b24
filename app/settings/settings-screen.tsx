import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { AppearancePicker } from "@/components/settings/appearance-picker";
import { DataSection } from "@/components/settings/data-section";
import { EmailCard } from "@/components/settings/email-card";
import { SignOutRow } from "@/components/settings/sign-out-row";
import { IconTile } from "@/components/ui/icon-tile";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import type { ScreenProps } from "@/lib/navigation/routes";

export function SettingsScreen({ navigation, route }: ScreenProps<"Settings">) {
  const { t } = useTranslation(["settings", "accounts"]);
  const { displayName, hasPassword } = useAccount();
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScreenScroll className="gap-3.5">
        {route.params?.isPasswordChanged && (
          <Notice tone="success" message={t("password.changed")} />
        )}
        <EmailCard />
        <RowGroup>
          <Row
            title={t("accounts:fields.name")}
            subtitle={displayName}
            leading={<IconTile icon="person" color="indigo" />}
            onPress={() => navigation.navigate("EditName")}
          />
          {hasPassword && (
            <Row
              title={t("password.title")}
              leading={<IconTile icon="key" color="violet" />}
              onPress={() => navigation.navigate("ChangePassword")}
            />
          )}
        </RowGroup>
        <SectionHeader title={t("appearance.title")} />
        <AppearancePicker />
        <DataSection />
        <RowGroup>
          <SignOutRow />
          <Row
            title={t("deletion.title")}
            leading={<IconTile icon="trash" color="rose" />}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
        {version && (
          <Text variant="caption" className="text-center">
            {t("version", { version })}
          </Text>
        )}
      </ScreenScroll>
    </Screen>
  );
}
