"""Each defect in each of its states, with its scenario's other defects present."""

import pytest

from practice_shop.defects.definition import DefectState
from practice_shop.defects.registry import DEFECTS_BY_ID, STOREFRONT_SCENARIO_DEFECTS
from practice_shop.service import get_defect_activity, set_defect_state
from tests.practice_shop.defect_cases import DEFECT_CASES, REMAINING_CASES

SCENARIO_IDS = {
    defect.id: scenario_id
    for scenario_id, defects in STOREFRONT_SCENARIO_DEFECTS.items()
    for defect in defects
}


@pytest.fixture
def run_probe(create_shop, database):
    async def run(defect_id, state, probe, arguments):
        shop = await create_shop(SCENARIO_IDS[defect_id])
        async with database.begin_session() as session:
            await set_defect_state(session, shop.shop_id, defect_id, state)
        result = await probe(shop, *arguments)
        async with database.begin_session() as session:
            activity = await get_defect_activity(session, shop.shop_id, SCENARIO_IDS[defect_id])
        return result, activity[defect_id]

    return run


def test_every_defect_has_case():
    assert DEFECT_CASES.keys() == SCENARIO_IDS.keys()


def test_every_incomplete_fix_has_case():
    defect_ids = {key for key in SCENARIO_IDS if DEFECTS_BY_ID[key].partly_fixed_policy}

    assert REMAINING_CASES.keys() == defect_ids


@pytest.mark.parametrize("defect_id", DEFECT_CASES)
async def test_present_defect_fails_and_is_recorded(run_probe, defect_id):
    probe, arguments, faulty_result, _ = DEFECT_CASES[defect_id]

    result, activity = await run_probe(defect_id, DefectState.PRESENT, probe, arguments)

    assert result == faulty_result
    assert activity.first_triggered_at is not None


@pytest.mark.parametrize("defect_id", DEFECT_CASES)
async def test_fixed_defect_passes_and_is_recorded(run_probe, defect_id):
    probe, arguments, _, correct_result = DEFECT_CASES[defect_id]

    result, activity = await run_probe(defect_id, DefectState.FIXED, probe, arguments)

    assert result == correct_result
    assert activity.first_triggered_at is None
    assert activity.passed_after_fix_at is not None


@pytest.mark.parametrize("defect_id", REMAINING_CASES)
async def test_incomplete_fix_passes_reported_case(run_probe, defect_id):
    probe, arguments, _, correct_result = DEFECT_CASES[defect_id]

    result, _ = await run_probe(defect_id, DefectState.PARTLY_FIXED, probe, arguments)

    assert result == correct_result


@pytest.mark.parametrize("defect_id", REMAINING_CASES)
async def test_incomplete_fix_fails_nearby_case(run_probe, defect_id):
    probe, arguments, faulty_result, _ = REMAINING_CASES[defect_id]

    result, activity = await run_probe(defect_id, DefectState.PARTLY_FIXED, probe, arguments)

    assert result == faulty_result
    assert activity.failed_after_fix_at is not None


@pytest.mark.parametrize("defect_id", REMAINING_CASES)
async def test_complete_fix_passes_nearby_case_and_is_recorded(run_probe, defect_id):
    probe, arguments, _, correct_result = REMAINING_CASES[defect_id]

    result, activity = await run_probe(defect_id, DefectState.FIXED, probe, arguments)

    assert result == correct_result
    assert activity.passed_after_fix_at is not None
