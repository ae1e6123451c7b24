"""The tasks, theory steps and glossary of one release, indexed for the helper."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from glowbug.accounts.plans import Plan
from glowbug.content.schemas.documents import ImageStep, Lesson
from glowbug.content.schemas.drills import Drill
from glowbug.content.schemas.lessons import GlossaryTerm, TextStep
from glowbug.content.schemas.tasks import Task
from glowbug.core.words import get_stem
from glowbug.helper.search_index import SearchIndex
from glowbug.helper.spelling import SpellingCorrector
from glowbug.helper.task_conversion import convert_drill_item, convert_question
from glowbug.helper.words import list_bigrams, list_content_stems, list_words

TITLE_WEIGHT = 2
# Blank lines outside a code block.
BLOCK = re.compile(r"```.*?```|\S.*?(?=\n\n|\Z)", re.S)


@dataclass(frozen=True)
class LibraryTask:
    task: Task
    lesson_id: str
    course_id: str
    has_authored_hints: bool


@dataclass(frozen=True)
class TheoryStep:
    id: str
    lesson_id: str
    course_id: str
    title: str
    body: str

    def list_passages(self) -> list[str]:
        """Return the paragraphs, each with the table, list or code that follows it."""
        passages: list[str] = []
        for block in BLOCK.findall(self.body):
            if passages and re.match(r"\||```|[->] |\d\. ", block):
                passages[-1] += f"\n\n{block}"
            else:
                passages.append(block)
        return passages


@dataclass(frozen=True)
class Library:
    tasks_by_id: dict[str, LibraryTask]
    drill_tasks_by_id: dict[str, LibraryTask]
    course_ids_by_lesson_id: dict[str, str]
    plans_by_lesson_id: dict[str, Plan]
    steps: list[TheoryStep]
    step_index: SearchIndex
    step_phrase_index: SearchIndex
    terms: list[GlossaryTerm]
    term_keys: list[str]
    term_index: SearchIndex
    steps_by_term_id: dict[str, TheoryStep]
    corrector: SpellingCorrector


def build_library(
    lessons: Sequence[tuple[Lesson, Plan]], terms: list[GlossaryTerm], drills: list[Drill]
) -> Library:
    steps: list[TheoryStep] = []
    step_texts: list[str] = []
    steps_by_term_id: dict[str, TheoryStep] = {}
    tasks_by_id: dict[str, LibraryTask] = {}
    for lesson, _ in lessons:
        lesson_steps = [
            TheoryStep(step.id, lesson.id, lesson.course_id, step.title, step.body)
            for step in lesson.steps
            if isinstance(step, TextStep | ImageStep)
        ]
        lesson_terms = [term for term in terms if term.lesson == lesson.id]
        steps_by_term_id |= {term.id: _find_term_step(lesson_steps, term) for term in lesson_terms}
        steps += lesson_steps
        step_texts += _build_step_texts(lesson, lesson_steps, lesson_terms)
        tasks_by_id |= _build_tasks(lesson)

    term_texts = [f"{term.term} {term.definition} {term.clue or ''}" for term in terms]
    task_texts = [f"{item.task.prompt} {item.task.evidence or ''}" for item in tasks_by_id.values()]
    course_ids_by_lesson_id = {lesson.id: lesson.course_id for lesson, _ in lessons}
    return Library(
        tasks_by_id=tasks_by_id,
        drill_tasks_by_id=_build_drill_tasks(drills, course_ids_by_lesson_id),
        course_ids_by_lesson_id=course_ids_by_lesson_id,
        plans_by_lesson_id={lesson.id: plan for lesson, plan in lessons},
        steps=steps,
        step_index=SearchIndex([list_content_stems(text) for text in step_texts]),
        step_phrase_index=SearchIndex([list_bigrams(list_words(text)) for text in step_texts]),
        terms=terms,
        term_keys=[build_term_key(list_words(term.term)) for term in terms],
        term_index=SearchIndex([list_content_stems(text) for text in term_texts]),
        steps_by_term_id=steps_by_term_id,
        corrector=SpellingCorrector(list_words(" ".join(step_texts + term_texts + task_texts))),
    )


def build_term_key(words: list[str]) -> str:
    """Equal for "work around", "workaround" and "workarounds"."""
    return get_stem("".join(words))


def _find_term_step(steps: list[TheoryStep], term: GlossaryTerm) -> TheoryStep:
    return next((step for step in steps if f"(term:{term.id})" in step.body), steps[0])


def _build_step_texts(
    lesson: Lesson, steps: list[TheoryStep], terms: list[GlossaryTerm]
) -> list[str]:
    """Add to each step the cards, explanations and definitions that restate it in other words."""
    texts = [f"{lesson.topic} {f'{step.title} ' * TITLE_WEIGHT} {step.body}" for step in steps]
    index = SearchIndex([list_content_stems(text) for text in texts])
    restatements = [f"{card.front} {card.back}" for card in lesson.cards] + [
        f"{question.prompt} {option.text} {option.explanation}"
        for question in lesson.questions
        for option in question.options
        if option.correct
    ]
    for text in restatements:
        for match in index.search([(stem,) for stem in list_content_stems(text)])[:1]:
            texts[match.index] += f" {text}"
    for term in terms:
        texts[steps.index(_find_term_step(steps, term))] += f" {term.definition} {term.clue or ''}"
    return texts


def _build_tasks(lesson: Lesson) -> dict[str, LibraryTask]:
    return {
        task_id: LibraryTask(task, lesson.id, lesson.course_id, has_authored_hints=True)
        for task_id, task in lesson.tasks_by_id.items()
    } | {
        question.id: LibraryTask(
            convert_question(question), lesson.id, lesson.course_id, has_authored_hints=False
        )
        for question in lesson.questions
    }


def _build_drill_tasks(
    drills: list[Drill], course_ids_by_lesson_id: dict[str, str]
) -> dict[str, LibraryTask]:
    return {
        f"drill.{drill.id}.{position}": LibraryTask(
            convert_drill_item(drill, item),
            drill.lesson,
            course_ids_by_lesson_id[drill.lesson],
            has_authored_hints=False,
        )
        for drill in drills
        for position, item in enumerate(drill.items, start=1)
    }
