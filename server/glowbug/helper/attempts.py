"""What the helper may say about an attempt: no more than Check has shown the learner."""

from dataclasses import dataclass

from glowbug.content.schemas.tasks import (
    Gap,
    GapTask,
    MatchTask,
    MultiTask,
    OrderTask,
    SingleTask,
    Task,
    TypedTask,
)
from glowbug.content.typed_answers import is_typed_answer_accepted


@dataclass(frozen=True)
class Diagnosis:
    summary: str
    wrong_inputs: list[str]
    """The wrong choices or typed values. Correct parts are left out: they are the answer key."""
    explanations: list[str]
    """The author's feedback on `wrong_inputs`."""


def diagnose_attempt(task: Task, answer: list[str]) -> Diagnosis:
    """Describe an incorrect `answer`. IDs that the task does not have are ignored."""
    match task:
        case SingleTask() | MultiTask():
            options = [item for item in task.options if item.id in answer and not item.correct]
            if not options:
                return Diagnosis(
                    "Nothing you chose is a mistake, but the set isn't complete.", [], []
                )
            return Diagnosis(
                "Here is the trouble with what you chose.",
                [option.text for option in options],
                [option.explanation for option in options],
            )
        # The explanation of an item or a pair says where it belongs, so it is not used.
        case OrderTask():
            summary = (
                "Some steps are out of place. For each, ask what must have happened before it."
            )
            return Diagnosis(summary, [], [])
        case MatchTask():
            summary = "Some pairs don't belong together. Compare the marked ones with each other."
            return Diagnosis(summary, [], [])
        case GapTask():
            return _diagnose_inputs(list(zip(task.gaps, answer, strict=False)))
        case TypedTask():
            return _diagnose_inputs([(task, text) for text in answer[:1]])


def _diagnose_inputs(inputs: list[tuple[Gap | TypedTask, str]]) -> Diagnosis:
    wrong_inputs = [
        (field, text)
        for field, text in inputs
        if not is_typed_answer_accepted(text, field.accepted)
    ]
    explanations = [
        mistake.explanation
        for field, text in wrong_inputs
        for mistake in field.mistakes
        if is_typed_answer_accepted(text, mistake.answers)
    ]
    summary = (
        "That's an easy slip to make."
        if explanations
        else "What you typed doesn't match. Reread what the task asks for, and in what form."
    )
    return Diagnosis(summary, [text for _, text in wrong_inputs], explanations)
