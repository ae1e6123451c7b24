import { useTranslation } from "react-i18next";

import { CatalogGate } from "@/components/course/catalog-gate";
import { ContinueCard } from "@/components/home/continue-card";
import { CourseRow } from "@/components/home/course-row";
import { HomeHeader } from "@/components/home/home-header";
import { MetricTiles } from "@/components/home/metric-tiles";
import { CorruptRecordsNotice } from "@/components/sync/corrupt-records-notice";
import { RejectedChangesNotice } from "@/components/sync/rejected-changes-notice";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { useIsOnline } from "@/hooks/use-is-online";

export function HomeScreen() {
  const { t } = useTranslation("home");
  const isOnline = useIsOnline();
  return (
    <Screen>
      <ScreenScroll className="gap-3.5 pt-4">
        <HomeHeader />
        <CorruptRecordsNotice />
        <RejectedChangesNotice />
        <CatalogGate>
          {(catalog) => (
            <>
              {!isOnline && <Notice icon="cloud-offline" message={t("offline")} />}
              <ContinueCard catalog={catalog} />
              <MetricTiles />
              <SectionHeader title={t("courses")} />
              <RowGroup>
                {catalog.courses.map((course) => (
                  <CourseRow key={course.id} course={course} />
                ))}
              </RowGroup>
            </>
          )}
        </CatalogGate>
      </ScreenScroll>
    </Screen>
  );
}
