"""Feedback on how each field of a report is written, whichever defect it describes."""

import re

from glowbug.content.schemas.scenarios import ModelReport
from glowbug.core.words import get_stem
from glowbug.practice.review import vocabulary
from glowbug.practice.review.text import (
    LIST_MARKER,
    SENTENCE_END,
    extract_content_words,
    extract_words,
    get_stems,
)
from glowbug.practice.schemas import Feedback, ReportText, ResultNote, StepsNote, TitleNote

MIN_TITLE_WORD_COUNT = 3
MAX_TITLE_LENGTH = 120
MIN_STEP_COUNT = 2
VAGUE_STEMS = get_stems(vocabulary.VAGUE_WORDS)
STEP_SEPARATOR = re.compile(rf"{SENTENCE_END.pattern}|,\s|>|\bthen\b")
AMOUNT = re.compile(r"\$\d")
DIGIT = re.compile(r"\d")


def build_feedback(report: ReportText, model_report: ModelReport | None) -> Feedback:
    """`model_report` is the matched defect's report, which shows whether a result is an amount."""
    return Feedback(
        title=assess_title(report.title),
        steps=assess_steps(report.steps),
        expected=assess_result(report.expected, model_report.expected if model_report else ""),
        actual=assess_result(report.actual, model_report.actual if model_report else ""),
    )


def count_specific_words(text: str) -> int:
    return sum(get_stem(word) not in VAGUE_STEMS for word in extract_content_words(text))


def assess_title(title: str) -> TitleNote:
    if "!!" in title or title.isupper() or vocabulary.EMOTIONAL_WORDS & {*extract_words(title)}:
        return "emotional"
    if count_specific_words(title) < MIN_TITLE_WORD_COUNT:
        return "vague"
    return "too_long" if len(title) > MAX_TITLE_LENGTH else "good"


def assess_steps(steps: str) -> StepsNote:
    actions = STEP_SEPARATOR.split(LIST_MARKER.sub("", steps))
    if sum(count_specific_words(action) > 0 for action in actions) < MIN_STEP_COUNT:
        return "too_few"
    return "good" if len(LIST_MARKER.findall(steps)) >= MIN_STEP_COUNT else "unnumbered"


def assess_result(text: str, model_text: str) -> ResultNote:
    if count_specific_words(text) == 0:
        return "vague"
    if DIGIT.search(text):
        return "exact"
    return "no_amount" if AMOUNT.search(model_text) else "good"
