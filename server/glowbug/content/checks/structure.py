"""File names, IDs, ordering and references between files."""

from collections.abc import Iterator, Sequence

from glowbug.content.checks.duplicates import Occurrence, check_unique
from glowbug.content.checks.references import check_file_name, check_sender
from glowbug.content.schemas.cheat_sheets import CheatSheet
from glowbug.content.schemas.drills import Drill
from glowbug.content.schemas.sources import (
    CardSource,
    CourseSource,
    LessonSource,
    ModuleSource,
    QuestionSource,
    StepSource,
    enumerate_active,
)
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.files import Location, SourceFile
from glowbug.content.source.tree import CourseDirectory, ModuleDirectory, SourceTree

YAML_PATTERNS = (
    "cast.yaml",
    "career/interview/*.yaml",
    "career/resume.yaml",
    "glossary/*.yaml",
    "courses/*/course.yaml",
    "courses/*/*/*.yaml",
    "drills/*.yaml",
    "cheat-sheets/*.yaml",
    "sandboxes/*.yaml",
    "scenarios/*.yaml",
)


def check_structure(tree: SourceTree) -> Iterator[ContentViolation]:
    yield from _check_file_paths(tree)
    yield from _check_cast(tree)
    yield from check_unique("ID", list_item_ids(tree))
    yield from _check_directories("course", [course.file for course in tree.courses])
    modules = [module for course in tree.courses for module in course.modules]
    yield from check_unique(
        "module ID", [(module.file, ("id",), module.file.value.id) for module in modules]
    )
    for course in tree.courses:
        yield from _check_directories("module", [module.file for module in course.modules])
        yield from _check_exam_lessons(tree, course)
    for module in modules:
        yield from _check_lesson_list(module)
        for lesson in module.lessons:
            yield from _check_lesson_ids(lesson)


def list_item_ids(tree: SourceTree) -> Iterator[Occurrence]:
    """Yield the ID of every item that a learner's data can refer to, retired ones included."""
    for course in tree.courses:
        for lesson in course.lessons:
            yield lesson, ("id",), lesson.value.id
            for location, item_id in _list_child_ids(lesson.value):
                yield lesson, location, item_id
        for exam in course.exams:
            for index, question in enumerate(exam.value):
                yield exam, (index, "id"), question.id
    for drill in tree.drills:
        yield drill, ("id",), f"drill.{drill.value.id}"
    for sandbox in tree.sandboxes:
        for index, challenge in enumerate(sandbox.value.challenges):
            yield sandbox, ("challenges", index, "id"), challenge.id
    for scenario in tree.scenarios:
        yield scenario, ("id",), scenario.value.id
        for index, requirement in enumerate(scenario.value.requirements):
            yield scenario, ("requirements", index, "id"), requirement.id
        for index, defect in enumerate(scenario.value.defects):
            yield scenario, ("defects", index, "id"), defect.id


def check_listed_files(
    label: str, files: Sequence[SourceFile[Drill | CheatSheet]]
) -> Iterator[ContentViolation]:
    """Check the `id` and `order` of files that the app shows as one list."""
    yield from check_unique(
        f"{label} order", [(file, ("order",), str(file.value.order)) for file in files]
    )
    for file in files:
        yield from check_file_name(file, file.value.id)


def _list_child_ids(lesson: LessonSource) -> Iterator[tuple[Location, str]]:
    children: dict[str, list[StepSource] | list[CardSource] | list[QuestionSource]] = {
        "steps": lesson.steps,
        "cards": lesson.cards,
        "questions": lesson.questions,
    }
    for key, items in children.items():
        for index in range(len(items)):
            yield (key, index, "id"), items[index].id


def _check_file_paths(tree: SourceTree) -> Iterator[ContentViolation]:
    loaded_paths = {path for pattern in YAML_PATTERNS for path in tree.directory.glob(pattern)}
    for path in tree.directory.rglob("[!.]*"):
        if path.suffix.lower() in (".yaml", ".yml") and path not in loaded_paths:
            cause = f"unexpected file; the path must match one of {', '.join(YAML_PATTERNS)}"
            yield ContentViolation(path, 1, cause)
    if not tree.active_lessons and not tree.invalid_paths:
        yield ContentViolation(tree.directory / "courses", 1, "the directory holds no lesson")


def _check_cast(tree: SourceTree) -> Iterator[ContentViolation]:
    if tree.cast is None:
        return
    members = tree.cast.value
    yield from check_unique(
        "cast ID", [(tree.cast, (index, "id"), member.id) for index, member in enumerate(members)]
    )
    for lesson in tree.active_lessons:
        yield from check_sender(tree, lesson, ("brief", "sender"), lesson.value.brief.sender)


def _check_directories(
    label: str, siblings: list[SourceFile[CourseSource | ModuleSource]]
) -> Iterator[ContentViolation]:
    yield from check_unique(
        f"{label} order", [(file, ("order",), str(file.value.order)) for file in siblings]
    )
    for file in siblings:
        if file.value.id != file.path.parent.name:
            cause = f"id '{file.value.id}' must equal the directory name '{file.path.parent.name}'"
            yield file.create_violation(("id",), cause)


def _check_lesson_list(module: ModuleDirectory) -> Iterator[ContentViolation]:
    file, lesson_ids = module.file, module.file.value.lessons
    occurrences = [(file, ("lessons", index), value) for index, value in enumerate(lesson_ids)]
    yield from check_unique("lesson", occurrences)
    for _, location, lesson_id in occurrences:
        if not file.path.with_name(f"{lesson_id}.yaml").exists():
            yield file.create_violation(location, f"lesson file {lesson_id}.yaml does not exist")
    for lesson in module.active_lessons:
        if lesson.path.stem not in lesson_ids:
            cause = f"lesson '{lesson.path.stem}' is not listed in module.yaml"
            yield lesson.create_violation(("id",), cause)


def _check_lesson_ids(lesson: SourceFile[LessonSource]) -> Iterator[ContentViolation]:
    lesson_id = lesson.value.id
    if violations := list(check_file_name(lesson, lesson_id)):
        yield from violations
        return
    for location, item_id in _list_child_ids(lesson.value):
        if not item_id.startswith(f"{lesson_id}."):
            cause = f"id '{item_id}' must start with '{lesson_id}.'"
            yield lesson.create_violation(location, cause)


def _check_exam_lessons(tree: SourceTree, course: CourseDirectory) -> Iterator[ContentViolation]:
    lesson_ids = {lesson.path.stem for lesson in course.active_lessons}
    for exam in course.exams:
        for index, question in enumerate_active(exam.value):
            if not question.id.startswith(f"{question.lesson}."):
                cause = f"id '{question.id}' must start with '{question.lesson}.'"
                yield exam.create_violation((index, "id"), cause)
            if question.lesson not in lesson_ids and not tree.is_lesson_unloaded(question.lesson):
                cause = f"lesson '{question.lesson}' is not an active lesson of this course"
                yield exam.create_violation((index, "lesson"), cause)
