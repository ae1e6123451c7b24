"""Runs the built-in tutor on content/, without a database."""

from functools import cache

from glowbug.accounts.plans import Plan
from glowbug.content.release.documents import build_lessons
from glowbug.content.schemas.documents import Lesson
from glowbug.helper.context import Reply, TaskContext
from glowbug.helper.library import Library, build_library
from glowbug.helper.questions import parse_question
from glowbug.helper.retrieval import Retriever
from glowbug.helper.tutor import write_tutor_reply
from tests.support.repository import load_repository_tree


@cache
def load_library() -> Library:
    tree = load_repository_tree()
    lessons = [(item, plan) for item, plan in build_lessons(tree) if isinstance(item, Lesson)]
    return build_library(lessons, list(tree.terms), [file.value for file in tree.drills])


def ask_tutor(
    task_id: str, text: str, *, attempt: list[str] | None = None, plan: Plan = Plan.PRO
) -> Reply:
    """Return the reply to the first message on a task or a test question."""
    library = load_library()
    context = TaskContext(Retriever(library, library.tasks_by_id[task_id], plan), attempt)
    return write_tutor_reply(context, parse_question(text, library.corrector))
