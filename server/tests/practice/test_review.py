from pathlib import Path

import pytest

from glowbug.content.source.tree import load_tree
from glowbug.practice.review.feedback import build_feedback
from glowbug.practice.review.reviewer import review_report
from glowbug.practice.schemas import ReportText

CONTENT_DIRECTORY = Path(__file__).parents[3] / "content"
TUNING_FILE = Path(__file__).with_name("tuning_reports.txt")
SCENARIOS = {file.value.id: file.value for file in load_tree(CONTENT_DIRECTORY).scenarios}
SCENARIOS_BY_DEFECT = {defect.id: item for item in SCENARIOS.values() for defect in item.defects}
DEFECTS = {defect.id: defect for item in SCENARIOS.values() for defect in item.defects}


def parse_report(line):
    fields = zip(ReportText.model_fields, line.split(" | "), strict=True)
    return ReportText(**dict(fields))


def read_tuning_reports(headings):
    heading = None
    for line in TUNING_FILE.read_text().splitlines():
        if line.startswith("["):
            heading = line.strip("[]")
        elif heading in headings:
            yield pytest.param(heading, parse_report(line), id=line.partition(" | ")[0])


def review_with_all_triggered(report, scenario):
    return review_report(report, scenario.defects, {defect.id for defect in scenario.defects})


def get_confirmed_id(report, scenario):
    verdict = review_with_all_triggered(report, scenario)
    return verdict.defect.id if verdict.outcome == "confirmed" else None


def build_model_report(defect_id):
    model = DEFECTS[defect_id].report
    return ReportText(**dict(model) | {"steps": "\n".join(model.steps)})


@pytest.mark.parametrize("defect_id", DEFECTS)
def test_model_report_confirms_its_defect(defect_id):
    report = build_model_report(defect_id)

    assert get_confirmed_id(report, SCENARIOS_BY_DEFECT[defect_id]) == defect_id


@pytest.mark.parametrize(("defect_id", "report"), list(read_tuning_reports(DEFECTS)))
def test_reworded_report_confirms_its_defect(defect_id, report):
    assert get_confirmed_id(report, SCENARIOS_BY_DEFECT[defect_id]) == defect_id


@pytest.mark.parametrize(("scenario_id", "report"), list(read_tuning_reports(SCENARIOS)))
def test_report_of_no_bug_confirms_nothing(scenario_id, report):
    assert get_confirmed_id(report, SCENARIOS[scenario_id]) is None


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        ("Coupon is refused | Apply NIGHT10 | It is applied | An error", "no_condition"),
        ("Coupon bug | Apply NIGHT10 at $50 | All is fine | It is odd", "no_result"),
        ("Can't add 11 items | Add 11 | They are added | An error", "as_required"),
        (
            "Edges | Try them | They work | The coupon is refused at $50, delivery is $5 at $75, "
            "and a password of 7 is accepted",
            "several_defects",
        ),
        ("The logo is ugly | Look at it | A nice one | An ugly one", "no_match"),
        ("Please add a wish list | Look | There is one | There is none", "wish"),
        ("Coupon refused at $50 | Apply it | An error | An error", "same_results"),
        (
            "coupon refused 50 minimum subtotal exact discount boundary error | a | b | c",
            "keyword_list",
        ),
    ],
)
def test_unmatched_report_names_what_is_missing(line, expected_reason):
    verdict = review_with_all_triggered(parse_report(line), SCENARIOS["shop-limits"])

    assert verdict.reason == expected_reason


@pytest.mark.parametrize(
    ("field", "text", "expected_note"),
    [
        ("title", "Coupon doesn't work", "vague"),
        ("title", "Coupon refused at $50!!!", "emotional"),
        ("title", "Coupon refused at exactly $50 " * 5, "too_long"),
        ("steps", "Apply the coupon", "too_few"),
        ("steps", "Add two lights, then apply NIGHT10", "unnumbered"),
        ("steps", "1. Add two lights\n2. Apply NIGHT10", "good"),
        ("expected", "It should work", "vague"),
        ("expected", "I get a discount", "no_amount"),
        ("actual", "The total stays $55.00", "exact"),
    ],
)
def test_field_feedback(field, text, expected_note):
    report = build_model_report("coupon-refused-at-minimum").model_copy(update={field: text})

    feedback = build_feedback(report, DEFECTS["coupon-refused-at-minimum"].report)

    assert getattr(feedback, field) == expected_note
