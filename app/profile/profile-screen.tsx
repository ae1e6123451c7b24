import { useTranslation } from "react-i18next";

import { CertificateList } from "@/components/certificates/certificate-list";
import { PlanCard } from "@/components/paywall/plan-card";
import { PortfolioRow } from "@/components/practice/portfolio-row";
import { ActivityCalendar } from "@/components/profile/activity-calendar";
import { AppearancePicker } from "@/components/profile/appearance-picker";
import { ProfileHeader } from "@/components/profile/profile-header";
import { SignOutRow } from "@/components/profile/sign-out-row";
import { RejectedChangesNotice } from "@/components/sync/rejected-changes-notice";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";

export function ProfileScreen() {
  const { t } = useTranslation("profile");
  return (
    <Screen>
      <ScreenScroll className="gap-3.5 pt-4">
        <ProfileHeader />
        <RejectedChangesNotice />
        <ActivityCalendar />
        <CertificateList />
        <RowGroup>
          <PortfolioRow />
        </RowGroup>
        <PlanCard />
        <SectionHeader title={t("appearance.title")} />
        <AppearancePicker />
        <SectionHeader title={t("account")} />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
