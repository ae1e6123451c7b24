import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { REPORT_STATUS_TILES } from "@/components/practice/status-tiles";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import type { BugReport } from "@/lib/practice/types";
import { joinDetails } from "@/lib/text/join-details";

interface ReportRowProps {
  report: BugReport;
  destination?: "BugReport" | "Retest";
}

export function ReportRow({ report, destination = "BugReport" }: ReportRowProps) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const status = report.fixStatus ?? report.review.outcome;
  return (
    <Row
      title={report.title}
      maxTitleLineCount={3}
      subtitle={joinDetails(t(`reportStatus.${status}`), t(`severity.${report.severity}.name`))}
      leading={<IconTile {...REPORT_STATUS_TILES[status]} />}
      onPress={() => navigation.navigate(destination, { reportId: report.id })}
    />
  );
}
