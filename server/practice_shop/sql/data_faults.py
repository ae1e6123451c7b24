"""Seeds defects in a copy of the data, and observes when a query returns their rows.

As with policies, a defect is judged by comparison: the script also runs on a copy without it.
"""

from collections import Counter
from collections.abc import Mapping, Sequence
from typing import ClassVar

from practice_shop.defects.definition import Defect, DefectState, Observation, Outcome
from practice_shop.sql.runner import Cell, Execution, execute_statements
from practice_shop.sql.script import Statement

DefectStates = Mapping[Defect, DefectState]


class DataFault:
    """Replaces the faulty policy in a `Defect`."""

    script: ClassVar[str]
    identifying_values: ClassVar[tuple[Cell, ...]]
    """A result row that holds one of these can be one of the faulty rows."""


def get_fault(defect: Defect, state: DefectState) -> type[DataFault] | None:
    return defect.get_policy_class(state)


def build_setup_script(defect_states: DefectStates) -> str:
    faults = (get_fault(defect, state) for defect, state in defect_states.items())
    return ";".join(fault.script for fault in faults if fault)


def count_identified_rows(execution: Execution, fault: type[DataFault]) -> Counter[object]:
    return Counter(
        tuple(row)
        for result in execution.unmodified_results
        for row in result.rows
        if any(value in row for value in fault.identifying_values)
    )


def is_fault_exposed(fault: type[DataFault], faulty: Execution, correct: Execution) -> bool:
    # A comparison that ended in a failure lacks rows for another reason than the fault.
    return faulty.failure == correct.failure and bool(
        count_identified_rows(faulty, fault) - count_identified_rows(correct, fault)
    )


async def observe_defects(
    statements: Sequence[Statement], execution: Execution, defect_states: DefectStates
) -> set[Observation]:
    """Return what `execution`, which ran on the copy for `defect_states`, showed of each defect."""
    if not any(result.columns for result in execution.unmodified_results):
        return set()

    def build_variant(defect: Defect, state: DefectState) -> str:
        return build_setup_script({**defect_states, defect: state})

    states_by_defect = {
        defect: list_states_to_compare(defect, state, execution)
        for defect, state in defect_states.items()
    }
    scripts = {
        build_variant(defect, state)
        for defect, states in states_by_defect.items()
        if states
        for state in (*states, DefectState.FIXED)
    }
    executions = {build_setup_script(defect_states): execution}
    if new_scripts := sorted(scripts - executions.keys()):
        new_executions = await execute_statements(statements, new_scripts)
        executions.update(zip(new_scripts, new_executions, strict=True))

    observations = set()
    for defect, states in states_by_defect.items():
        exposed_states = [
            state
            for state in states
            if (fault := get_fault(defect, state))
            and is_fault_exposed(
                fault,
                executions[build_variant(defect, state)],
                executions[build_variant(defect, DefectState.FIXED)],
            )
        ]
        if exposed_states:
            state = defect_states[defect]
            outcome = Outcome.FAILED if state in exposed_states else Outcome.PASSED
            observations.add(Observation(defect.id, state, outcome))
    return observations


def list_states_to_compare(
    defect: Defect, state: DefectState, execution: Execution
) -> list[DefectState]:
    """Return the states before `state`, and `state` itself if `execution` may show its rows."""
    states = state.list_earlier_states()
    fault = get_fault(defect, state)
    return [*states, state] if fault and count_identified_rows(execution, fault) else states
