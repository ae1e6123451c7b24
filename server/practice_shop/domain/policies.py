"""How the shop obtains its policies.

A policy is a stateless class whose public methods are pure functions: each one makes a single
decision, by returning a value or raising ShopError. Services hold the state and ask policies for
every decision. A policy method never calls another, so a subclass can replace exactly one.
"""

from typing import Protocol, TypeVar

PolicyT = TypeVar("PolicyT")


class PolicyFactory(Protocol):
    def __call__(self, policy_class: type[PolicyT]) -> PolicyT: ...


def create_correct_policy(policy_class: type[PolicyT]) -> PolicyT:
    return policy_class()
