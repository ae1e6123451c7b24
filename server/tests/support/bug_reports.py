"""Model-labelled bug reports. The matcher was tuned on one file, and never on the other."""

from pathlib import Path

from glowbug.practice.review.reviewer import review_report
from glowbug.practice.schemas import ReportText
from tests.support.repository import load_repository_tree

TUNING_PATH = Path(__file__).parents[1] / "practice/tuning_reports.txt"
HELD_OUT_PATH = TUNING_PATH.with_name("held_out_reports.txt")
SCENARIOS = {file.value.id: file.value for file in load_repository_tree().scenarios}
SCENARIOS_BY_DEFECT = {defect.id: item for item in SCENARIOS.values() for defect in item.defects}


def parse_report(line):
    fields = zip(ReportText.model_fields, line.split(" | "), strict=True)
    return ReportText(**dict(fields))


def read_reports(path, headings):
    """Yield `(heading, report)` for each line under one of `headings` (defect or scenario IDs)."""
    heading = None
    for line in path.read_text(encoding="utf-8").splitlines():
        if line.startswith("["):
            heading = line.strip("[]")
        elif line and heading in headings:
            yield heading, parse_report(line)


def review_with_all_triggered(report, scenario):
    return review_report(report, scenario.defects, {defect.id for defect in scenario.defects})


def get_confirmed_id(report, scenario):
    verdict = review_with_all_triggered(report, scenario)
    return verdict.defect.id if verdict.outcome == "confirmed" else None
