"""Converts questions and drill items to tasks, which the tutor and the guard work on."""

from glowbug.content.schemas.drills import Drill, DrillItem
from glowbug.content.schemas.lessons import Question
from glowbug.content.schemas.tasks import Option, SingleTask, Task, TypedTask

# Test questions have no authored hints.
QUESTION_HINTS = [
    "Say in your own words what the question asks, before you look at the options.",
    "Try each option against every detail in the question, and drop any that breaks one.",
    "Find the rule in the lesson that this question applies, and use it on these facts.",
]
# A drill authors only the first of a task's three hints.
DRILL_HINTS = [
    "Say in your own words what the question asks, and go through its details one at a time.",
    QUESTION_HINTS[-1],
]


def convert_question(question: Question) -> Task:
    return SingleTask(
        type="single",
        prompt=question.prompt,
        evidence=question.evidence,
        options=question.options,
        hints=QUESTION_HINTS,
        explanation=next(option.explanation for option in question.options if option.correct),
    )


def convert_drill_item(drill: Drill, item: DrillItem) -> Task:
    fields = {
        "prompt": item.prompt or drill.prompt,
        "evidence": "\n\n".join(filter(None, [item.evidence, drill.evidence])) or None,
        "hints": [drill.hint, *DRILL_HINTS],
        "explanation": item.explanation,
    }
    if not drill.choices:
        accepted = [item.answer, *item.alternatives]
        return TypedTask.model_validate({**fields, "type": "typed", "accepted": accepted})
    options = [
        Option(
            id=choice.id,
            text=choice.text,
            correct=choice.id == item.answer,
            explanation=choice.meaning,
        )
        for choice in drill.choices
        if not item.distractors or choice.id in (item.answer, *item.distractors)
    ]
    return SingleTask.model_validate({**fields, "type": "single", "options": options})
