"""A hint narrows the search without stating the answer."""

import re
from collections.abc import Iterator

from glowbug.content.checks.markdown import extract_plain_text
from glowbug.content.schemas.lessons import Question
from glowbug.content.schemas.tasks import GapTask, MultiTask, SingleTask, Task, TypedTask
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.exercises import list_exercises
from glowbug.content.source.tree import SourceTree

# Answers that ordinary prose contains by chance: "2", "10", "no", "and", "Yes".
SHORT_ANSWER_PATTERN = re.compile(r".{0,2}|[A-Za-z][a-z]{2}")


def check_hints(tree: SourceTree) -> Iterator[ContentViolation]:
    for course in tree.courses:
        for exercise in list_exercises(course):
            if isinstance(exercise.value, Question):
                continue
            for index, hint in enumerate(exercise.value.hints):
                if answer := _find_revealed_answer(exercise.value, extract_plain_text(hint)):
                    cause = f"the hint contains the answer '{answer}'"
                    yield exercise.create_violation(("hints", index), cause)


def _find_revealed_answer(task: Task, hint: str) -> str | None:
    prompt = extract_plain_text(task.prompt)
    for answer in _list_answers(task, hint):
        # Repeating the prompt's own words reveals nothing.
        if _contains_phrase(hint, answer) and not _contains_phrase(prompt, answer):
            return answer
    return None


def _list_answers(task: Task, hint: str) -> list[str]:
    """Return the texts that `hint` must not contain."""
    match task:
        case SingleTask() | MultiTask():
            texts = [(extract_plain_text(option.text), option.correct) for option in task.options]
            # A hint that also names a wrong option compares them and singles out neither.
            if any(_contains_phrase(hint, text) for text, correct in texts if not correct):
                return []
            return [text for text, correct in texts if correct]
        case GapTask():
            return [answer for gap in task.gaps for answer in gap.accepted]
        case TypedTask():
            return task.accepted
        case _:
            return []


def _contains_phrase(text: str, phrase: str) -> bool:
    phrase = phrase.rstrip(".")
    if SHORT_ANSWER_PATTERN.fullmatch(phrase):
        return False
    # A keyword such as WHERE or GET is also an ordinary word in lower case.
    flags = re.NOFLAG if phrase.isupper() else re.IGNORECASE
    # The lookarounds keep "200" from matching in "1,200" or "200.50".
    pattern = rf"(?<!\w)(?<!\d[.,]){re.escape(phrase)}(?!\w|[.,]\d)"
    return re.search(pattern, text, flags) is not None
