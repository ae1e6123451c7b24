"""A uniform view of everything that a learner answers: tasks, test and exam questions."""

from collections.abc import Iterator
from dataclasses import dataclass

from glowbug.content.schemas.lessons import Question
from glowbug.content.schemas.sources import TaskStepSource, enumerate_active
from glowbug.content.schemas.tasks import Task
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.files import Location, SourceFile
from glowbug.content.source.tree import CourseDirectory


@dataclass(frozen=True)
class Exercise:
    id: str
    value: Task | Question
    file: SourceFile[object]
    location: Location

    def create_violation(self, relative_location: Location, cause: str) -> ContentViolation:
        return self.file.create_violation((*self.location, *relative_location), cause)


def list_exercises(course: CourseDirectory) -> Iterator[Exercise]:
    """Yield the exercises of `course` that are not retired."""
    for lesson in course.active_lessons:
        for index, step in enumerate_active(lesson.value.steps):
            if isinstance(step, TaskStepSource):
                yield Exercise(step.id, step.task, lesson, ("steps", index, "task"))
        for index, question in enumerate_active(lesson.value.questions):
            yield Exercise(question.id, question, lesson, ("questions", index))
    for exam in course.exams:
        for index, exam_question in enumerate_active(exam.value):
            yield Exercise(exam_question.id, exam_question, exam, (index,))
