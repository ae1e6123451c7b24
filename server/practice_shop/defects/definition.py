"""What a seeded defect is, and what a shop records about it."""

from dataclasses import dataclass
from enum import StrEnum


class DefectState(StrEnum):
    """Declared in the order in which a defect passes through them."""

    PRESENT = "present"
    PARTLY_FIXED = "partly_fixed"
    FIXED = "fixed"

    def list_earlier_states(self) -> list["DefectState"]:
        states = list(DefectState)
        return states[: states.index(self)]


class Outcome(StrEnum):
    FAILED = "failed"
    """The shop behaved wrongly because of the defect."""

    PASSED = "passed"
    """After a fix, the shop behaved correctly on an input that used to fail."""


@dataclass(frozen=True)
class Defect:
    id: str
    faulty_policy: type
    """A policy subclass that overrides the method that the defect is in."""

    partly_fixed_policy: type | None = None
    """The same method after an incomplete first fix, if the defect has one."""

    def get_policy_class(self, state: DefectState) -> type | None:
        """Return the subclass in effect in `state`, or None for the correct policy."""
        return {
            DefectState.PRESENT: self.faulty_policy,
            DefectState.PARTLY_FIXED: self.partly_fixed_policy,
            DefectState.FIXED: None,
        }[state]

    def get_former_policy_classes(self, state: DefectState) -> list[type]:
        """Return the subclasses that the fixes up to `state` have replaced."""
        return list(filter(None, map(self.get_policy_class, state.list_earlier_states())))

    @property
    def method_names(self) -> list[str]:
        return [name for name in vars(self.faulty_policy) if not name.startswith("_")]


@dataclass(frozen=True)
class Observation:
    defect_id: str
    defect_state: DefectState
    outcome: Outcome
