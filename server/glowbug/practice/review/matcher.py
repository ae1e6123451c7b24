"""Compares a report with one defect's signature.

The title, the actual result and the expected result each vote on whether the reporter saw the
defect's wrong behavior or the correct one. The votes tell "11 is accepted" from "11 is refused",
which share every keyword.
"""

import re
from collections.abc import Collection
from dataclasses import dataclass
from enum import Enum, auto
from itertools import takewhile

from glowbug.content.schemas.scenarios import DefectDescription, ModelReport, Signature
from glowbug.practice.review import vocabulary
from glowbug.practice.review.phrases import (
    compile_term,
    find_mentions,
    is_affirmed,
    is_mentioned,
)
from glowbug.practice.review.text import Clause, extract_content_words

CONTRAST_WORDS = frozenset({"instead", "rather"})
GRAMMATICAL_SUBJECT_LENGTH = 2
MIN_ACTUAL_OVERLAP = 0.3
MIN_IMPLIED_OVERLAP = 0.3
# Longer numbers are order IDs and card numbers.
AMOUNT = re.compile(r"\d{1,3}(\.\d+)?")


class Fit(Enum):
    """How far a report describes a defect."""

    UNRELATED = auto()
    NO_RESULT = auto()
    CORRECT_BEHAVIOR = auto()
    NO_CONDITION = auto()
    COMPLETE = auto()


@dataclass(frozen=True)
class ParsedReport:
    title: list[Clause]
    steps: list[Clause]
    expected: list[Clause]
    actual: list[Clause]

    @property
    def claims(self) -> list[Clause]:
        return [*self.title, *self.expected, *self.actual]

    @property
    def topic_clauses(self) -> list[Clause]:
        """Where the report names what it is about. An expected result does so only at its start."""
        expected_start = [clause[:GRAMMATICAL_SUBJECT_LENGTH] for clause in self.expected[:1]]
        return [*self.title, *self.actual, *expected_start]


@dataclass(frozen=True)
class Match:
    defect: DefectDescription
    fit: Fit
    relevance: float = 0
    """From 0 to 5: how much the report is about the defect's subject and condition."""

    vote_total: int = 0


def match_defect(report: ParsedReport, defect: DefectDescription) -> Match:
    signature = defect.signature
    is_on_topic = is_mentioned(signature.subject, report.topic_clauses)
    if not is_on_topic and not has_implied_subject(report, defect):
        return Match(defect, Fit.UNRELATED)

    has_subject_in_title = is_mentioned(signature.subject, report.title)
    has_condition_in_title = has_condition(report.title, signature)
    has_any_condition = has_condition([*report.title, *report.steps, *report.actual], signature)
    overlap = measure_overlap(defect.report.title, report.claims)
    relevance = has_subject_in_title + has_condition_in_title + has_any_condition + 2 * overlap

    title_vote, actual_vote, expected_vote = collect_votes(report, defect)
    vote_total = title_vote + actual_vote + expected_vote
    # A wish can also expect the correct behavior, so that vote alone needs an exact title.
    is_observed = 1 in (title_vote, actual_vote) or (
        has_subject_in_title and has_condition_in_title
    )
    if vote_total < 0 or describes_excluded_case(report, signature):
        fit = Fit.CORRECT_BEHAVIOR
    elif vote_total == 0 or not is_observed:
        fit = Fit.NO_RESULT
    else:
        fit = Fit.COMPLETE if has_any_condition else Fit.NO_CONDITION
    return Match(defect, fit, relevance, vote_total)


def has_implied_subject(report: ParsedReport, defect: DefectDescription) -> bool:
    """Steps pass through many features, so a subject named only there needs stronger evidence."""
    signature, model = defect.signature, defect.report
    clauses = [*report.steps, *report.claims]
    if not (is_mentioned(signature.subject, clauses) and has_condition(clauses, signature)):
        return False
    title_vote, actual_vote, expected_vote = collect_votes(report, defect)
    overlap = measure_overlap(f"{model.title} {model.actual}", clauses)
    return actual_vote == 1 and title_vote + expected_vote > 0 and overlap >= MIN_IMPLIED_OVERLAP


def is_stated_in_one_clause(report: ParsedReport, signature: Signature) -> bool:
    """Unlike a match, this also finds a defect that a report lists among others."""
    return any(
        is_mentioned(signature.subject, [clause])
        and has_condition([clause], signature)
        and classify_clause(clause, signature) == 1
        for clause in [*report.title, *report.actual]
    )


def has_condition(clauses: list[Clause], signature: Signature) -> bool:
    return not signature.condition or is_affirmed(signature.condition, clauses)


def collect_votes(report: ParsedReport, defect: DefectDescription) -> tuple[int, int, int]:
    """Return the votes of title, actual and expected: 1 for the defect, -1 against, or 0."""
    signature = defect.signature
    observation_ends = CONTRAST_WORDS | vocabulary.OBLIGATION_WORDS
    return (
        classify_field(truncate_clauses(report.title, observation_ends), signature),
        classify_field(truncate_clauses(report.actual, observation_ends), signature)
        or compare_amounts(report, signature)
        or compare_with_model(report, defect.report),
        -classify_field(truncate_clauses(report.expected, CONTRAST_WORDS), signature),
    )


def compare_amounts(report: ParsedReport, signature: Signature) -> int:
    """Return 1 if the actual amount differs from the expected one in the signature's direction."""
    actual, expected = collect_amounts(report.actual), collect_amounts(report.expected)
    if not (signature.amount and actual and expected):
        return 0
    # A number in both fields is an input, such as a quantity.
    difference = max(actual - expected or actual) - max(expected - actual or expected)
    if difference == 0:
        return 0
    return 1 if (difference > 0) == (signature.amount == "higher") else -1


def compare_with_model(report: ParsedReport, model: ModelReport) -> int:
    """Return 1 if the actual result shares the model's wording, such as a quoted message."""
    overlap = measure_overlap(model.actual, report.actual)
    is_nearer_to_actual = overlap > measure_overlap(model.expected, report.actual)
    return int(is_nearer_to_actual and overlap >= MIN_ACTUAL_OVERLAP)


def collect_amounts(clauses: list[Clause]) -> set[float]:
    words = (token.word for clause in clauses for token in clause)
    return {float(word) for word in words if AMOUNT.fullmatch(word)}


def truncate_clauses(clauses: list[Clause], end_words: Collection[str]) -> list[Clause]:
    return [list(takewhile(lambda token: token.word not in end_words, item)) for item in clauses]


def classify_field(clauses: list[Clause], signature: Signature) -> int:
    """Return the class of the first clause that has one, taking clauses on the condition first."""
    ordered_clauses = sorted(
        clauses,
        key=lambda clause: (
            is_affirmed(signature.unless, [clause]),
            not is_affirmed(signature.condition, [clause]),
            not is_mentioned(signature.subject, [clause]),
        ),
    )
    for clause in ordered_clauses:
        [main_clause] = truncate_clauses([clause], vocabulary.SUBORDINATING_WORDS)
        if vote := classify_clause(main_clause, signature) or classify_clause(clause, signature):
            return vote
    return 0


def classify_clause(clause: Clause, signature: Signature) -> int:
    """Return 1 if `clause` states the wrong behavior, -1 for the correct one, and 0 for neither.

    A negated mention decides, as in "saving does not work". Otherwise the last one does, because
    the predicate follows the subject, as in "adding 3 is refused".
    """
    votes = {
        (item.is_negated, item.end_index, item.term_count): vote if item.is_affirmed else -vote
        for source, vote in ((signature.correct, -1), (signature.wrong, 1))
        for item in find_mentions(source, clause)
        if item.is_negated or not is_reporter_action(clause, item.start_index)
    }
    return votes[max(votes)] if votes else 0


def is_reporter_action(clause: Clause, index: int) -> bool:
    is_function_word = clause[index].word in vocabulary.FUNCTION_WORDS
    return (
        index > 0 and not is_function_word and clause[index - 1].word in vocabulary.ACTION_PREFIXES
    )


def describes_excluded_case(report: ParsedReport, signature: Signature) -> bool:
    """A report that leads with the condition may still name an excluded case for comparison."""
    if is_affirmed(signature.unless_steps, report.steps):
        return True
    for clause in report.title:
        if is_affirmed(signature.unless, [clause]):
            return True
        if is_affirmed(signature.condition, [clause]):
            return is_affirmed(signature.unless, report.steps) and not is_affirmed(
                signature.condition, report.steps
            )
    return is_affirmed(signature.unless, [*report.steps, *report.actual[:1]])


def measure_overlap(text: str, clauses: list[Clause]) -> float:
    """Return the share of the content words of `text` that `clauses` use."""
    words = set(extract_content_words(text))
    stems = {token.stem for clause in clauses for token in clause}
    shared_count = sum(not compile_term(word).stems.isdisjoint(stems) for word in words)
    return shared_count / max(len(words), 1)
