"""Builds the catalog's outline of the courses from a checked source tree."""

from glowbug.content.release.documents import get_required_plan
from glowbug.content.schemas.catalog import Course, LessonSummary, Module
from glowbug.content.schemas.sources import LessonSource, TaskStepSource, filter_active
from glowbug.content.source.tree import CourseDirectory, SourceTree


def build_courses(tree: SourceTree) -> list[Course]:
    """Outline the courses and modules that have an active lesson."""
    return [_build_course(course) for course in tree.courses if course.active_lessons]


def _build_course(course: CourseDirectory) -> Course:
    summaries = {
        lesson.value.id: _build_summary(course, lesson.value, order)
        for order, lesson in enumerate(course.active_lessons, start=1)
    }
    modules = [
        Module(
            id=module.file.value.id,
            title=module.file.value.title,
            lessons=[summaries[lesson.value.id] for lesson in module.active_lessons],
        )
        for module in course.modules
        if module.active_lessons
    ]
    return Course(**dict(course.file.value), modules=modules)


def _build_summary(course: CourseDirectory, lesson: LessonSource, order: int) -> LessonSummary:
    steps = filter_active(lesson.steps)
    return LessonSummary(
        id=lesson.id,
        title=lesson.title,
        topic=lesson.topic,
        minutes=lesson.minutes,
        order=order,
        required_plan=get_required_plan(course, order),
        step_ids=[step.id for step in steps],
        task_count=sum(isinstance(step, TaskStepSource) for step in steps),
        card_ids=[card.id for card in filter_active(lesson.cards)],
        question_ids=[question.id for question in filter_active(lesson.questions)],
    )
