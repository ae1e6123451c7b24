"""Every operation with one bad value. test_access.py shows that the unchanged request succeeds."""

from functools import partial

import pytest

from glowbug.accounts.plans import Plan
from glowbug.sync.registry import RECORD_TYPES
from tests.support.bad_input import replace_each_leaf
from tests.support.openapi import collect_keys
from tests.support.operation_cases import API, CASES, SYNC_CASES

# A paid variant repeats the inputs of a free one.
INPUT_CASES = [
    case
    for case in CASES
    if case.values.keys() - {"files"} and not (case.variant and case.plan is Plan.PLUS)
]


@pytest.mark.parametrize("operation", API.operations)
def test_cases_set_every_input(operation):
    keys = collect_keys([case.values for case in CASES if case.operation == operation])

    assert API.collect_input_names(operation) - keys == set()


def test_every_change_type_has_a_case():
    change_classes = [entry.change_class for entry in RECORD_TYPES if entry.change_class]
    type_names = {cls.model_json_schema()["properties"]["type"]["const"] for cls in change_classes}

    assert type_names - {case.variant for case in SYNC_CASES} == set()


@pytest.mark.parametrize("case", INPUT_CASES, ids=str)
async def test_bad_value_raises_no_exception(owner, find_failures, case):
    send = partial(API.send_request, owner.client, case.operation)

    assert await find_failures(send, replace_each_leaf(case.resolve_values(owner))) == []
