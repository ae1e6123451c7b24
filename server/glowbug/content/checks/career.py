"""Lesson links of the career files, and the agreement of each question with its own cues."""

from collections.abc import Iterator

from glowbug.career.cues import CueText
from glowbug.career.interview.grading import grade_answer
from glowbug.content.checks.duplicates import Occurrence, check_unique
from glowbug.content.schemas.career import InterviewQuestion
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.files import Location
from glowbug.content.source.tree import SourceTree

# The pace of speech is about 150 words a minute, and a recording lasts up to 60 s.
MAX_STRONG_ANSWER_WORD_COUNT = 140


def check_career(tree: SourceTree) -> Iterator[ContentViolation]:
    topics = tree.interview_topics
    questions = [
        (file, ("questions", index), question)
        for file in topics
        for index, question in enumerate(file.value.questions)
    ]
    yield from check_unique("topic ID", [(file, ("id",), file.value.id) for file in topics])
    yield from check_unique(
        "question ID", [(file, location, question.id) for file, location, question in questions]
    )
    yield from check_unique(
        "prompt", [(file, location, question.prompt) for file, location, question in questions]
    )
    for file, location, question in questions:
        for inner_location, cause in _find_question_faults(question):
            yield file.create_violation((*location, *inner_location), cause)
    has_preview = any(question.preview_answer for _, _, question in questions)
    if topics and not tree.invalid_paths and not has_preview:
        yield topics[0].create_violation(("questions",), "no question has a preview_answer")

    lesson_ids = {lesson.value.id for lesson in tree.active_lessons}
    for linking_file, lesson_location, lesson_id in _list_lesson_links(tree):
        if lesson_id not in lesson_ids and not tree.is_lesson_unloaded(lesson_id):
            cause = f"lesson '{lesson_id}' is not an active lesson"
            yield linking_file.create_violation(lesson_location, cause)


def _find_question_faults(question: InterviewQuestion) -> Iterator[tuple[Location, str]]:
    if len(question.strong_answer.split()) > MAX_STRONG_ANSWER_WORD_COUNT:
        yield ("strong_answer",), f"strong_answer exceeds {MAX_STRONG_ANSWER_WORD_COUNT} words"
    prompt = CueText.parse_speech(question.prompt)
    results = grade_answer(question, question.strong_answer).points
    for index, (point, result) in enumerate(zip(question.points, results, strict=True)):
        if result.status != "covered":
            yield ("points", index), "strong_answer does not cover this point"
        if prompt.contains(point.cues):
            yield ("points", index), "repeating the prompt would cover this point"


def _list_lesson_links(tree: SourceTree) -> Iterator[Occurrence]:
    for file in tree.interview_topics:
        for index, question in enumerate(file.value.questions):
            yield file, ("questions", index, "lesson"), question.lesson
            for point_index, point in enumerate(question.points):
                if point.lesson:
                    yield file, ("questions", index, "points", point_index), point.lesson
    if rubric := tree.resume_rubric:
        yield rubric, ("lesson",), rubric.value.lesson
        for index, skill in enumerate(rubric.value.skills):
            if skill.lesson:
                yield rubric, ("skills", index), skill.lesson
