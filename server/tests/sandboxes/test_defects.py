"""Each protocol defect in each of its states, with its scenario's other defects present."""

import pytest

from practice_shop.defects.definition import DefectState
from practice_shop.defects.registry import SANDBOX_SCENARIO_DEFECTS
from practice_shop.service import get_defect_activity, set_defect_state
from tests.sandboxes.defect_cases import DEFECT_CASES, REMAINING_CASES
from tests.support.sandbox import LANGUAGES_BY_PROTOCOL, matches_result

DEFECTS = [defect for defects in SANDBOX_SCENARIO_DEFECTS.values() for defect in defects]


def classify_result(result, language, case):
    result_language = language if language in ("grpc", "websocket") else "http"
    expected_texts = {"faulty": case.faulty_result, "correct": case.correct_result}
    for label, text in expected_texts.items():
        if text and matches_result(result, result_language, text):
            return label
    assert result.status in ("200", "OK", "open"), result
    return next((label for label, text in expected_texts.items() if text is None), result)


@pytest.fixture
def run_case(create_sandbox, database):
    """Return an async function that gives "faulty" or "correct", and the defect's activity."""

    async def run(defect_id, state, case):
        protocol = defect_id.partition("-")[0]
        scenario_id, language = f"{protocol}-api", LANGUAGES_BY_PROTOCOL[protocol]
        sandbox = await create_sandbox(scenario_id)
        async with database.begin_session() as session:
            await set_defect_state(session, sandbox.shop_id, defect_id, state)
        results = [await sandbox.run_text(language, request) for request in case.requests]
        async with database.begin_session() as session:
            activity = await get_defect_activity(session, sandbox.shop_id, scenario_id)
        return classify_result(results[-1], language, case), activity[defect_id]

    return run


def test_every_defect_has_case():
    assert DEFECT_CASES.keys() == {defect.id for defect in DEFECTS}


def test_every_incomplete_fix_has_case():
    assert REMAINING_CASES.keys() == {defect.id for defect in DEFECTS if defect.partly_fixed_policy}


@pytest.mark.parametrize("defect_id", DEFECT_CASES)
async def test_present_defect_fails_and_is_recorded(run_case, defect_id):
    label, activity = await run_case(defect_id, DefectState.PRESENT, DEFECT_CASES[defect_id])

    assert label == "faulty"
    assert activity.first_triggered_at is not None


@pytest.mark.parametrize("defect_id", DEFECT_CASES)
async def test_fixed_defect_passes_and_is_recorded(run_case, defect_id):
    label, activity = await run_case(defect_id, DefectState.FIXED, DEFECT_CASES[defect_id])

    assert label == "correct"
    assert activity.first_triggered_at is None
    assert activity.passed_after_fix_at is not None


@pytest.mark.parametrize("defect_id", REMAINING_CASES)
async def test_incomplete_fix_passes_reported_case(run_case, defect_id):
    label, _ = await run_case(defect_id, DefectState.PARTLY_FIXED, DEFECT_CASES[defect_id])

    assert label == "correct"


@pytest.mark.parametrize("defect_id", REMAINING_CASES)
async def test_incomplete_fix_fails_nearby_case(run_case, defect_id):
    case = REMAINING_CASES[defect_id]

    label, activity = await run_case(defect_id, DefectState.PARTLY_FIXED, case)

    assert label == "faulty"
    assert activity.failed_after_fix_at is not None


@pytest.mark.parametrize("defect_id", REMAINING_CASES)
async def test_complete_fix_passes_nearby_case(run_case, defect_id):
    label, _ = await run_case(defect_id, DefectState.FIXED, REMAINING_CASES[defect_id])

    assert label == "correct"
