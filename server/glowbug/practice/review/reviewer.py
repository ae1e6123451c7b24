"""Decides the outcome of a bug report."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from glowbug.content.schemas.scenarios import DefectDescription
from glowbug.practice.review import vocabulary
from glowbug.practice.review.keyword_lists import is_keyword_list
from glowbug.practice.review.matcher import (
    Fit,
    Match,
    ParsedReport,
    is_stated_in_one_clause,
    match_defect,
)
from glowbug.practice.review.phrases import is_affirmed
from glowbug.practice.review.text import (
    SpellingCorrector,
    extract_words,
    parse_clauses,
)
from glowbug.practice.schemas import Outcome, Reason, ReportText

MAX_SUBJECT_COUNT = 2
# An untriggered defect is chosen over a triggered one only if its score is higher by this much.
TRIGGERED_BONUS = 1.5

GENERAL_WORDS = frozenset().union(
    vocabulary.FUNCTION_WORDS,
    vocabulary.CLAUSE_CONJUNCTIONS,
    vocabulary.OBLIGATION_WORDS,
    vocabulary.ACTION_PREFIXES,
    vocabulary.NEGATIONS,
    vocabulary.TRANSPARENT_VERBS,
    vocabulary.EXISTENCE_VERBS,
    vocabulary.VAGUE_WORDS,
    vocabulary.SYNONYMS,
    *map(str.split, vocabulary.SYNONYMS.values()),
)

UNMATCHED_VERDICTS: dict[Fit, tuple[Outcome, Reason]] = {
    Fit.UNRELATED: ("not_reproduced", "no_match"),
    Fit.NO_RESULT: ("needs_more_detail", "no_result"),
    Fit.CORRECT_BEHAVIOR: ("not_reproduced", "as_required"),
    Fit.NO_CONDITION: ("needs_more_detail", "no_condition"),
}


@dataclass(frozen=True)
class Verdict:
    outcome: Outcome
    reason: Reason | None = None
    defect: DefectDescription | None = None
    """Set when `outcome` is confirmed or duplicate."""


def review_report(
    report: ReportText,
    defects: Sequence[DefectDescription],
    triggered_ids: Collection[str],
    confirmed_ids: Collection[str] = (),
) -> Verdict:
    """Review `report` against one scenario's `defects`."""
    if is_keyword_list(report):
        return Verdict("needs_more_detail", "keyword_list")
    if extract_words(report.expected) == extract_words(report.actual):
        return Verdict("needs_more_detail", "same_results")
    parsed_report = parse_report(report, defects)
    if is_affirmed(vocabulary.WISH_PHRASES, [*parsed_report.title, *parsed_report.expected[:1]]):
        return Verdict("not_reproduced", "wish")

    matches = [match_defect(parsed_report, defect) for defect in defects]
    complete_matches = [match for match in matches if match.fit is Fit.COMPLETE]
    if not complete_matches:
        return Verdict(*UNMATCHED_VERDICTS[max(matches, key=lambda match: match.relevance).fit])
    subjects = {
        match.defect.signature.subject
        for match in matches
        if match.fit is Fit.COMPLETE
        or is_stated_in_one_clause(parsed_report, match.defect.signature)
    }
    if len(subjects) > MAX_SUBJECT_COUNT:
        return Verdict("needs_more_detail", "several_defects")

    def calculate_score(match: Match) -> float:
        bonus = TRIGGERED_BONUS if match.defect.id in triggered_ids else 0
        return match.relevance + match.vote_total + bonus

    defect = max(complete_matches, key=calculate_score).defect
    if defect.id in confirmed_ids:
        return Verdict("duplicate", defect=defect)
    if defect.id not in triggered_ids:
        return Verdict("not_reproduced", "not_triggered")
    return Verdict("confirmed", defect=defect)


def parse_report(report: ReportText, defects: Sequence[DefectDescription]) -> ParsedReport:
    scenario_text = " ".join(defect.model_dump_json() for defect in defects)
    corrector = SpellingCorrector(GENERAL_WORDS.union(extract_words(scenario_text)))
    fields = (report.title, report.steps, report.expected, report.actual)
    return ParsedReport(*(parse_clauses(text, corrector) for text in fields))
