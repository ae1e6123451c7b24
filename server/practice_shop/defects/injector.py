"""Builds policies with defects, and observes when a defect changes a result.

Policy methods are pure, so each call can run both the correct and the faulty version. A defect is
triggered exactly when their results differ, and needs no detection code of its own.
"""

from collections import defaultdict
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import partial

from practice_shop.defects.definition import Defect, DefectState, Observation, Outcome
from practice_shop.domain.errors import ErrorKind, ShopError
from practice_shop.domain.policies import PolicyT


@dataclass(frozen=True)
class Refusal:
    """A raised ShopError as a comparable value."""

    kind: ErrorKind
    code: str
    message: str
    field: str | None


def evaluate_method(
    method_name: str, args: tuple[object, ...], kwargs: dict[str, object], policy_class: type
) -> object:
    try:
        return getattr(policy_class(), method_name)(*args, **kwargs)
    except ShopError as error:
        return Refusal(error.kind, error.code, error.message, error.field)


class DefectInjector:
    def __init__(self, defect_states: Mapping[Defect, DefectState]) -> None:
        self.defect_states = defect_states
        self.observations: set[Observation] = set()

    def create_policy(self, policy_class: type[PolicyT]) -> PolicyT:
        defects_by_method: dict[str, list[Defect]] = defaultdict(list)
        for defect in self.defect_states:
            if issubclass(defect.faulty_policy, policy_class):
                for method_name in defect.method_names:
                    defects_by_method[method_name].append(defect)

        policy = policy_class()
        for method_name, defects in defects_by_method.items():
            setattr(policy, method_name, self._wrap_method(policy_class, method_name, defects))
        return policy

    def _wrap_method(
        self, policy_class: type, method_name: str, defects: list[Defect]
    ) -> Callable[..., object]:
        def call_method(*args: object, **kwargs: object) -> object:
            evaluate = partial(evaluate_method, method_name, args, kwargs)
            result = self._select_result(evaluate, evaluate(policy_class), defects)
            if isinstance(result, Refusal):
                raise ShopError(result.kind, result.code, result.message, result.field)
            return result

        return call_method

    def _select_result(
        self, evaluate: Callable[[type], object], expected: object, defects: list[Defect]
    ) -> object:
        """Return the result of the first defect that differs from `expected`, else `expected`."""
        for defect in defects:
            policy_class = defect.get_policy_class(self.defect_states[defect])
            if policy_class and (actual := evaluate(policy_class)) != expected:
                self._record_outcome(defect, Outcome.FAILED)
                return actual
        for defect in defects:
            former_classes = defect.get_former_policy_classes(self.defect_states[defect])
            if any(evaluate(policy_class) != expected for policy_class in former_classes):
                self._record_outcome(defect, Outcome.PASSED)
        return expected

    def _record_outcome(self, defect: Defect, outcome: Outcome) -> None:
        self.observations.add(Observation(defect.id, self.defect_states[defect], outcome))
