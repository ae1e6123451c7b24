from collections import Counter
from random import Random

from glowbug.content.schemas.catalog import Module
from glowbug.content.schemas.lessons import Question
from glowbug.exams.selection import Candidate, draw_questions
from tests.support.content import build_question

MODULE = Module(id="module", title="Module", lessons=[])


def build_candidates(lesson_count, kind="test", count_per_lesson=5):
    return [
        Candidate(
            Question(**build_question(f"lesson-{lesson_index}.{kind}-{index}")),
            content_version="1",
            lesson_id=f"lesson-{lesson_index}",
            module=MODULE,
            is_exam_only=kind == "exam",
        )
        for lesson_index in range(lesson_count)
        for index in range(count_per_lesson)
    ]


def get_item_ids(candidates):
    return {candidate.question.id for candidate in candidates}


def test_questions_are_spread_evenly_over_lessons():
    candidates = build_candidates(8) + build_candidates(1, "exam", count_per_lesson=45)

    questions = draw_questions(candidates, set(), Random(1))

    assert list(Counter(question.lesson_id for question in questions).values()) == [5] * 8


def test_long_course_gives_one_question_from_each_of_40_lessons():
    questions = draw_questions(build_candidates(46), set(), Random(1))

    assert len({question.lesson_id for question in questions}) == len(questions) == 40


def test_exam_only_questions_come_first():
    exam_only = build_candidates(8, "exam")

    questions = draw_questions(build_candidates(8) + exam_only, set(), Random(1))

    assert {question.item_id for question in questions} == get_item_ids(exam_only)


def test_unseen_test_questions_come_before_seen_exam_only_ones():
    unseen, seen = build_candidates(8), build_candidates(8, "exam")

    questions = draw_questions(unseen + seen, get_item_ids(seen), Random(1))

    assert {question.item_id for question in questions} == get_item_ids(unseen)


def test_correct_option_takes_every_position():
    questions = draw_questions(build_candidates(8), set(), Random(1))

    assert {question.correct_option_id for question in questions} == {"1", "2", "3"}
