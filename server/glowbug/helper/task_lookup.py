"""Finds the task that a conversation is about, and checks that the account may ask about it."""

import re
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.plans import Plan
from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.core.errors import NotFoundError
from glowbug.exams.records import load_exam
from glowbug.helper.library import Library, LibraryTask
from glowbug.helper.task_conversion import convert_question

EXAM_TASK_ID = re.compile(
    r"exam\.(?P<exam_id>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(?P<question_id>\d+)"
)


async def load_task(
    session: AsyncSession, library: Library, user: AuthenticatedUser, task_id: str
) -> LibraryTask:
    if task := library.tasks_by_id.get(task_id):
        user.require_plan(library.plans_by_lesson_id[task.lesson_id])
        return task
    if task := library.drill_tasks_by_id.get(task_id):
        user.require_plan(Plan.PLUS)
        return task
    if match := EXAM_TASK_ID.fullmatch(task_id):
        user.require_plan(Plan.PLUS)
        exam_id = UUID(match["exam_id"])
        return await _load_exam_task(session, library, user.id, exam_id, match["question_id"])
    raise NotFoundError(f"No task, test question or drill item has the ID {task_id!r}.")


async def _load_exam_task(
    session: AsyncSession, library: Library, user_id: UUID, exam_id: UUID, question_id: str
) -> LibraryTask:
    """Use the exam's copy of the question, whose option IDs are those of the learner's answer."""
    exam = await load_exam(session, user_id, exam_id)
    if exam.status == "running":
        raise NotFoundError(f"Exam {exam_id} is running, so its questions have no helper.")
    question = next((item for item in exam.parse_questions() if item.id == question_id), None)
    if question is None or question.lesson_id not in library.course_ids_by_lesson_id:
        raise NotFoundError(f"Exam {exam_id} has no question {question_id} of a published lesson.")
    return LibraryTask(
        convert_question(question),
        question.lesson_id,
        library.course_ids_by_lesson_id[question.lesson_id],
        has_authored_hints=False,
    )
