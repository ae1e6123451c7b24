"""Runs the built-in tutor and the guard on content/, without a database."""

from functools import cache
from pathlib import Path

from glowbug.accounts.plans import Plan
from glowbug.content.checks import load_checked_tree
from glowbug.content.release.documents import build_lessons
from glowbug.content.schemas.documents import Lesson
from glowbug.helper.context import Reply, TaskContext
from glowbug.helper.guard import guard_reply
from glowbug.helper.library import Library, build_library
from glowbug.helper.questions import parse_question
from glowbug.helper.retrieval import Retriever
from glowbug.helper.tutor import write_tutor_reply

CONTENT_DIRECTORY = Path(__file__).parents[3] / "content"


@cache
def load_library() -> Library:
    tree = load_checked_tree(CONTENT_DIRECTORY)
    lessons = [(item, plan) for item, plan in build_lessons(tree) if isinstance(item, Lesson)]
    return build_library(lessons, list(tree.terms))


def ask_tutor(
    task_id: str, text: str, *, attempt: list[str] | None = None, plan: Plan = Plan.PRO
) -> Reply:
    """Return the reply to the first message on a task or a test question."""
    library = load_library()
    context = TaskContext(Retriever(library, library.tasks_by_id[task_id], plan), attempt)
    return write_tutor_reply(context, parse_question(text, library.corrector))


def guard_task_reply(task_id: str, text: str) -> str:
    """Return what the learner would see if a model replied with `text`."""
    task = load_library().tasks_by_id[task_id].task
    return guard_reply(task, text, task.hints[0])
