import { CertificateList } from "@/components/certificates/certificate-list";
import { PlanCard } from "@/components/paywall/plan-card";
import { PortfolioRow } from "@/components/practice/portfolio-row";
import { ActivityCalendar } from "@/components/profile/activity-calendar";
import { ProfileHeader } from "@/components/profile/profile-header";
import { ProgressTotals } from "@/components/profile/progress-totals";
import { ReminderRow } from "@/components/reminders/reminder-row";
import { SettingsLink } from "@/components/settings/settings-link";
import { RejectedChangesNotice } from "@/components/sync/rejected-changes-notice";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";

export function ProfileScreen() {
  return (
    <Screen>
      <ScreenScroll className="gap-3.5 pt-4">
        <ProfileHeader />
        <RejectedChangesNotice />
        <ProgressTotals />
        <ActivityCalendar />
        <CertificateList />
        <RowGroup>
          <PortfolioRow />
          <ReminderRow />
          <SettingsLink />
        </RowGroup>
        <PlanCard />
      </ScreenScroll>
    </Screen>
  );
}
