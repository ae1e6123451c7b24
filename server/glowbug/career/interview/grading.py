"""Grades an answer against a question's key points."""

from glowbug.career.cues import CueText, Match, split_spoken_sentences
from glowbug.career.interview.keyword_lists import find_listed_indexes
from glowbug.career.interview.schemas import AnswerFeedback, AnswerForm, PointResult, PointStatus
from glowbug.career.vocabulary import CORE_GRAMMAR_WORDS, GRAMMAR_WORDS
from glowbug.content.schemas.career import InterviewQuestion
from glowbug.progress.scoring import calculate_score_pct

MIN_WORD_COUNT = 15
# About 40% of the words of a spoken answer are grammar words, and few of a list's are.
MIN_GRAMMAR_WORD_SHARE = 0.25
MIN_DISTINCT_GRAMMAR_WORD_COUNT = 4


def grade_answer(question: InterviewQuestion, answer: str) -> AnswerFeedback:
    text = CueText.parse_speech(answer)
    form = _classify_form(text.words)
    matches_by_point = [list(text.find_matches(point.cues)) for point in question.points]
    listed_indexes = (
        find_listed_indexes(split_spoken_sentences(answer), matches_by_point)
        if form == "sentences"
        else set(range(len(text.words)))
    )
    points = [
        PointResult(
            text=point.text,
            status=_grade_point(matches, listed_indexes),
            lesson_id=point.lesson or question.lesson,
        )
        for point, matches in zip(question.points, matches_by_point, strict=True)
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


def _grade_point(matches: list[Match], listed_indexes: set[int]) -> PointStatus:
    if not matches:
        return "missed"
    return "covered" if any(map(listed_indexes.isdisjoint, matches)) else "named"
