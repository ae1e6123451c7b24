"""Draws an exam's questions from a course."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.schemas.catalog import Course, Module
from glowbug.content.schemas.documents import ExamBank, Lesson
from glowbug.content.schemas.lessons import Question
from glowbug.content.service import read_document
from glowbug.exams.schemas import MAX_QUESTION_COUNT, MarkedQuestion


@dataclass(frozen=True)
class Candidate:
    question: Question
    content_version: str
    lesson_id: str
    module: Module
    is_exam_only: bool


async def read_candidates(session: AsyncSession, course: Course) -> list[Candidate]:
    """Return the course's exam-only questions and the test questions of its lessons."""
    bank = ExamBank.model_validate_json((await read_document(session, "examBank", course.id)).body)
    candidates = []
    for module in course.modules:
        for summary in module.lessons:
            document = await read_document(session, "lesson", summary.id)
            lesson = Lesson.model_validate_json(document.body)
            candidates += [
                Candidate(question, lesson.version, lesson.id, module, is_exam_only=False)
                for question in lesson.questions
            ]
            candidates += [
                Candidate(question, bank.version, lesson.id, module, is_exam_only=True)
                for question in bank.questions
                if question.lesson == lesson.id
            ]
    return candidates


def draw_questions(
    candidates: Sequence[Candidate], seen_item_ids: Collection[str], random: Random
) -> list[MarkedQuestion]:
    """Take one question from each lesson in turn: unseen ones first, exam-only first among equals.

    Fewer than MAX_QUESTION_COUNT candidates are all taken.
    """
    by_priority = sorted(
        random.sample(candidates, len(candidates)),
        key=lambda item: (item.question.id in seen_item_ids, not item.is_exam_only),
    )
    counts_by_lesson_id: Counter[str] = Counter()
    ranks_by_item_id = {}
    for candidate in by_priority:
        counts_by_lesson_id[candidate.lesson_id] += 1
        ranks_by_item_id[candidate.question.id] = counts_by_lesson_id[candidate.lesson_id]
    # The sort is stable, so priority decides among the questions of equal rank.
    by_rank = sorted(by_priority, key=lambda item: ranks_by_item_id[item.question.id])
    drawn = by_rank[:MAX_QUESTION_COUNT]
    random.shuffle(drawn)
    return [_mask_ids(item, position, random) for position, item in enumerate(drawn, start=1)]


def _mask_ids(candidate: Candidate, position: int, random: Random) -> MarkedQuestion:
    # Authored IDs and the authored option order both point to the correct option.
    question = candidate.question
    options = random.sample(question.options, len(question.options))
    return MarkedQuestion(
        id=str(position),
        prompt=question.prompt,
        evidence=question.evidence,
        options=[
            option.model_copy(update={"id": str(option_position)})
            for option_position, option in enumerate(options, start=1)
        ],
        item_id=question.id,
        content_version=candidate.content_version,
        lesson_id=candidate.lesson_id,
        module_id=candidate.module.id,
        module_title=candidate.module.title,
    )
