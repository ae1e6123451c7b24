"""Checks answers and scores runs as lib/tasks/ does. Both run the cases in tests/vectors/."""

from glowbug.content.schemas.tasks import (
    GapTask,
    MatchTask,
    MultiTask,
    OrderTask,
    SingleTask,
    Task,
    TypedTask,
)
from glowbug.content.typed_answers import is_typed_answer_accepted


def check_answer(task: Task, answer: list[str]) -> bool:
    """Tell whether `answer` solves `task`. There is no partial credit."""
    match task:
        case SingleTask() | MultiTask():
            return sorted(answer) == sorted(option.id for option in task.options if option.correct)
        case MatchTask():
            return answer == [pair.id for pair in task.pairs]
        case OrderTask():
            return answer == [item.id for item in task.items]
        case GapTask():
            return len(answer) == len(task.gaps) and all(
                is_typed_answer_accepted(text, gap.accepted)
                for text, gap in zip(answer, task.gaps, strict=True)
            )
        case TypedTask():
            return len(answer) == 1 and is_typed_answer_accepted(answer[0], task.accepted)


def calculate_score_pct(correct_count: int, task_count: int) -> int:
    """Return the share of correct first attempts as a whole percentage, rounded half up."""
    # Integer arithmetic, because round() rounds half to even.
    return (correct_count * 200 + task_count) // (task_count * 2)
