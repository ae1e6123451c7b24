"""Grades an answer against a question's key points."""

from itertools import takewhile

from glowbug.career.cues import CueText
from glowbug.career.interview.schemas import AnswerFeedback, AnswerForm, PointResult, PointStatus
from glowbug.career.vocabulary import CORE_GRAMMAR_WORDS, GRAMMAR_WORDS
from glowbug.content.schemas.career import InterviewQuestion, KeyPoint
from glowbug.progress.scoring import calculate_score_pct

MIN_WORD_COUNT = 15
MAX_CONTENT_WORD_RUN = 9
# About 40% of the words of a spoken answer are grammar words, and few of a list's are.
MIN_GRAMMAR_WORD_SHARE = 0.25
MIN_DISTINCT_GRAMMAR_WORD_COUNT = 4
CONTEXT_RADIUS = 10
MIN_CONTEXT_GRAMMAR_WORD_COUNT = 2


def grade_answer(question: InterviewQuestion, answer: str) -> AnswerFeedback:
    text = CueText.parse_speech(answer)
    form = _classify_form(text.words)
    points = [
        PointResult(
            text=point.text,
            status=_grade_point(point, text, form),
            lesson_id=point.lesson or question.lesson,
        )
        for point in question.points
    ]
    covered_count = sum(point.status == "covered" for point in points)
    return AnswerFeedback(
        form=form,
        points=points,
        score_pct=calculate_score_pct(covered_count, len(points)),
        follow_up=question.follow_up,
        strong_answer=question.strong_answer,
    )


def _classify_form(words: list[str]) -> AnswerForm:
    if not words:
        return "skipped"
    if len(words) < MIN_WORD_COUNT:
        return "too_short"
    grammar_words = [word for word in words if word in GRAMMAR_WORDS]
    is_list = (
        len(grammar_words) / len(words) < MIN_GRAMMAR_WORD_SHARE
        or CORE_GRAMMAR_WORDS.isdisjoint(words)
        or len(set(grammar_words)) < MIN_DISTINCT_GRAMMAR_WORD_COUNT
    )
    return "keyword_list" if is_list else "sentences"


def _grade_point(point: KeyPoint, text: CueText, form: AnswerForm) -> PointStatus:
    indexes = list(text.find_matches(point.cues))
    if not indexes:
        return "missed"
    is_explained = form == "sentences" and any(_is_in_sentence(text.words, i) for i in indexes)
    return "covered" if is_explained else "named"


def _is_in_sentence(words: list[str], index: int) -> bool:
    """Tell a sentence from a list that is appended to one."""
    following_run = takewhile(lambda word: word not in GRAMMAR_WORDS, words[index:])
    preceding_run = takewhile(lambda word: word not in GRAMMAR_WORDS, reversed(words[:index]))
    if len([*following_run, *preceding_run]) > MAX_CONTENT_WORD_RUN:
        return False
    context = words[max(index - CONTEXT_RADIUS, 0) : index + CONTEXT_RADIUS + 1]
    return len(GRAMMAR_WORDS.intersection(context)) >= MIN_CONTEXT_GRAMMAR_WORD_COUNT
