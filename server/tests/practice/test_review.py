import pytest

from glowbug.practice.review.feedback import build_feedback
from glowbug.practice.schemas import ReportText
from tests.support.bug_reports import (
    SCENARIOS,
    SCENARIOS_BY_DEFECT,
    TUNING_PATH,
    get_confirmed_id,
    parse_report,
    read_reports,
    review_with_all_triggered,
)

DEFECTS = {defect.id: defect for item in SCENARIOS.values() for defect in item.defects}


def list_tuning_cases(headings):
    return [
        pytest.param(heading, report, id=report.title)
        for heading, report in read_reports(TUNING_PATH, headings)
    ]


def build_model_report(defect_id):
    model = DEFECTS[defect_id].report
    return ReportText(**dict(model) | {"steps": "\n".join(model.steps)})


@pytest.mark.parametrize("defect_id", DEFECTS)
def test_model_report_confirms_its_defect(defect_id):
    report = build_model_report(defect_id)

    assert get_confirmed_id(report, SCENARIOS_BY_DEFECT[defect_id]) == defect_id


@pytest.mark.parametrize(("defect_id", "report"), list_tuning_cases(DEFECTS))
def test_reworded_report_confirms_its_defect(defect_id, report):
    assert get_confirmed_id(report, SCENARIOS_BY_DEFECT[defect_id]) == defect_id


@pytest.mark.parametrize(("scenario_id", "report"), list_tuning_cases(SCENARIOS))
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
