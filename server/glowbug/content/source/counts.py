"""The item counts that `glowbug content check` prints."""

from glowbug.content.schemas.sources import TaskStepSource, filter_active
from glowbug.content.source.tree import SourceTree


def count_items(tree: SourceTree) -> dict[str, int]:
    """Count the items of each kind that are not retired."""
    lessons = [lesson.value for lesson in tree.active_lessons]
    steps = [step for lesson in lessons for step in filter_active(lesson.steps)]
    exams = [exam.value for course in tree.courses for exam in course.exams]
    return {
        "course_count": sum(bool(course.active_lessons) for course in tree.courses),
        "lesson_count": len(lessons),
        "task_count": sum(isinstance(step, TaskStepSource) for step in steps),
        "question_count": sum(len(filter_active(lesson.questions)) for lesson in lessons),
        "exam_question_count": sum(len(filter_active(exam)) for exam in exams),
        "card_count": sum(len(filter_active(lesson.cards)) for lesson in lessons),
        "interview_question_count": sum(
            len(topic.value.questions) for topic in tree.interview_topics
        ),
        "image_count": len(tree.images),
        "glossary_term_count": len(tree.terms),
    }
