import { useTranslation } from "react-i18next";

import { FieldList } from "@/components/practice/field-list";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { formatNumberedSteps } from "@/lib/practice/steps";
import type { MatchedDefect } from "@/lib/practice/types";

interface ModelReportSheetProps {
  defect: MatchedDefect;
  onClose: () => void;
}

export function ModelReportSheet({ defect, onClose }: ModelReportSheetProps) {
  const { t } = useTranslation("practice");
  const { modelReport, severity, severityReason } = defect;
  return (
    <Sheet title={t("report.model")} onClose={onClose}>
      <FieldList fields={{ ...modelReport, steps: formatNumberedSteps(modelReport.steps) }} />
      <Notice
        icon="speedometer"
        title={t("report.modelSeverity", { severity: t(`severity.${severity}.name`) })}
        message={severityReason}
      />
    </Sheet>
  );
}
