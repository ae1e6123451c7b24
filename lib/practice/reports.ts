import { SEVERITIES, type BugReport, type Severity } from "@/lib/practice/types";

export function isConfirmed(report: BugReport): boolean {
  return report.review.outcome === "confirmed";
}

export function isAwaitingRetest(report: BugReport): boolean {
  return report.fixStatus === "fixed" || report.fixStatus === "fixed_again";
}

export function countConfirmed(reports: BugReport[], scenarioId: string): number {
  return reports.filter((report) => report.scenarioId === scenarioId && isConfirmed(report)).length;
}

export function compareSeverity(
  chosen: Severity,
  model: Severity,
): "good" | "too_low" | "too_high" {
  if (chosen === model) return "good";
  return SEVERITIES.indexOf(chosen) < SEVERITIES.indexOf(model) ? "too_low" : "too_high";
}
