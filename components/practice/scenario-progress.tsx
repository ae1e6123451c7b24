import { DefectProgress } from "@/components/practice/defect-progress";
import { useBugReports } from "@/hooks/use-bug-reports";
import type { Scenario } from "@/lib/content/types";
import { countConfirmed } from "@/lib/practice/reports";

export function ScenarioProgress({ scenario: { id, defectCount } }: { scenario: Scenario }) {
  const { data: reports } = useBugReports();
  if (!reports) return null;
  return <DefectProgress foundCount={countConfirmed(reports, id)} defectCount={defectCount} />;
}
