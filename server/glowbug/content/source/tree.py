"""Loads a content directory, continuing past invalid files so that one run reports them all."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

from glowbug.content.schemas.career import InterviewTopic, ResumeRubricSource
from glowbug.content.schemas.cheat_sheets import CheatSheet
from glowbug.content.schemas.drills import Drill
from glowbug.content.schemas.lessons import GlossaryTerm
from glowbug.content.schemas.sandboxes import SandboxSource
from glowbug.content.schemas.scenarios import ScenarioSource
from glowbug.content.schemas.sources import (
    CastMember,
    CourseSource,
    ExamQuestionSource,
    ImageStepSource,
    LessonSource,
    ModuleSource,
    enumerate_active,
)
from glowbug.content.source.errors import ContentViolation, InvalidContentError
from glowbug.content.source.files import SourceFile, load_file
from glowbug.content.source.images import ImageFile, InvalidImageError, load_image

ValueT = TypeVar("ValueT")

CAST_ADAPTER = TypeAdapter(list[CastMember])
GLOSSARY_ADAPTER = TypeAdapter(list[GlossaryTerm])
COURSE_ADAPTER = TypeAdapter(CourseSource)
MODULE_ADAPTER = TypeAdapter(ModuleSource)
LESSON_ADAPTER = TypeAdapter(LessonSource)
EXAM_ADAPTER = TypeAdapter(list[ExamQuestionSource])
DRILL_ADAPTER = TypeAdapter(Drill)
CHEAT_SHEET_ADAPTER = TypeAdapter(CheatSheet)
SANDBOX_ADAPTER = TypeAdapter(SandboxSource)
INTERVIEW_TOPIC_ADAPTER = TypeAdapter(InterviewTopic)
RESUME_RUBRIC_ADAPTER = TypeAdapter(ResumeRubricSource)
SCENARIO_ADAPTER = TypeAdapter(ScenarioSource)


@dataclass
class ModuleDirectory:
    file: SourceFile[ModuleSource]
    # In the order of module.yaml, followed by any that it does not list.
    lessons: list[SourceFile[LessonSource]]
    exam: SourceFile[list[ExamQuestionSource]] | None

    @property
    def active_lessons(self) -> list[SourceFile[LessonSource]]:
        return [lesson for lesson in self.lessons if not lesson.value.retired]


@dataclass
class CourseDirectory:
    file: SourceFile[CourseSource]
    modules: list[ModuleDirectory]

    @property
    def lessons(self) -> list[SourceFile[LessonSource]]:
        return [lesson for module in self.modules for lesson in module.lessons]

    @property
    def active_lessons(self) -> list[SourceFile[LessonSource]]:
        return [lesson for module in self.modules for lesson in module.active_lessons]

    @property
    def exams(self) -> list[SourceFile[list[ExamQuestionSource]]]:
        return [module.exam for module in self.modules if module.exam]


@dataclass
class SourceTree:
    """The files of a content directory that passed their schema. Courses are in order."""

    directory: Path
    cast: SourceFile[list[CastMember]] | None = None
    glossaries: list[SourceFile[list[GlossaryTerm]]] = field(default_factory=list)
    courses: list[CourseDirectory] = field(default_factory=list)
    drills: list[SourceFile[Drill]] = field(default_factory=list)
    cheat_sheets: list[SourceFile[CheatSheet]] = field(default_factory=list)
    sandboxes: list[SourceFile[SandboxSource]] = field(default_factory=list)
    scenarios: list[SourceFile[ScenarioSource]] = field(default_factory=list)
    interview_topics: list[SourceFile[InterviewTopic]] = field(default_factory=list)
    resume_rubric: SourceFile[ResumeRubricSource] | None = None
    # Keyed by the path relative to images/.
    images: dict[str, ImageFile] = field(default_factory=dict)
    # Checks skip references into these files, which would only repeat their violations.
    invalid_paths: set[Path] = field(default_factory=set)
    violations: list[ContentViolation] = field(default_factory=list)

    @property
    def active_lessons(self) -> list[SourceFile[LessonSource]]:
        return [lesson for course in self.courses for lesson in course.active_lessons]

    @property
    def terms(self) -> list[GlossaryTerm]:
        return [term for glossary in self.glossaries for term in glossary.value]

    def is_lesson_unloaded(self, lesson_id: str) -> bool:
        """Tell whether an invalid file may be why `lesson_id` is not among the lessons."""
        return any(path.stem in (lesson_id, "module", "course") for path in self.invalid_paths)


def load_tree(directory: Path) -> SourceTree:
    tree = SourceTree(directory)
    tree.cast = _try_load_file(tree, directory / "cast.yaml", CAST_ADAPTER)
    tree.glossaries = _load_files(tree, "glossary", GLOSSARY_ADAPTER)
    for path in _list_subdirectories(directory / "courses"):
        if course := _load_course(tree, path):
            tree.courses.append(course)
    tree.courses.sort(key=lambda course: course.file.value.order)
    tree.drills = _load_files(tree, "drills", DRILL_ADAPTER)
    tree.cheat_sheets = _load_files(tree, "cheat-sheets", CHEAT_SHEET_ADAPTER)
    tree.sandboxes = _load_files(tree, "sandboxes", SANDBOX_ADAPTER)
    tree.scenarios = _load_files(tree, "scenarios", SCENARIO_ADAPTER)
    tree.interview_topics = _load_files(tree, "career/interview", INTERVIEW_TOPIC_ADAPTER)
    rubric_path = directory / "career/resume.yaml"
    if rubric_path.exists():
        tree.resume_rubric = _try_load_file(tree, rubric_path, RESUME_RUBRIC_ADAPTER)
    for lesson in tree.active_lessons:
        _load_images(tree, lesson)
    return tree


def _load_files(
    tree: SourceTree, subdirectory: str, adapter: TypeAdapter[ValueT]
) -> list[SourceFile[ValueT]]:
    paths = sorted((tree.directory / subdirectory).glob("[!.]*.yaml"))
    return [file for path in paths if (file := _try_load_file(tree, path, adapter))]


def _load_course(tree: SourceTree, directory: Path) -> CourseDirectory | None:
    file = _try_load_file(tree, directory / "course.yaml", COURSE_ADAPTER)
    modules = [
        module for path in _list_subdirectories(directory) if (module := _load_module(tree, path))
    ]
    modules.sort(key=lambda module: module.file.value.order)
    return CourseDirectory(file, modules) if file else None


def _load_module(tree: SourceTree, directory: Path) -> ModuleDirectory | None:
    module_path, exam_path = directory / "module.yaml", directory / "exam.yaml"
    file = _try_load_file(tree, module_path, MODULE_ADAPTER)
    exam = _try_load_file(tree, exam_path, EXAM_ADAPTER) if exam_path.exists() else None
    lessons = [
        lesson
        for path in sorted(set(directory.glob("[!.]*.yaml")) - {module_path, exam_path})
        if (lesson := _try_load_file(tree, path, LESSON_ADAPTER))
    ]
    if file is None:
        return None
    indexes = {lesson_id: index for index, lesson_id in enumerate(file.value.lessons)}
    lessons.sort(key=lambda lesson: indexes.get(lesson.path.stem, len(indexes)))
    return ModuleDirectory(file, lessons, exam)


def _load_images(tree: SourceTree, lesson: SourceFile[LessonSource]) -> None:
    for index, step in enumerate_active(lesson.value.steps):
        if isinstance(step, ImageStepSource):
            name = step.image.file
            try:
                tree.images[name] = load_image(tree.directory / "images" / name)
            except InvalidImageError as error:
                location = ("steps", index, "image", "file")
                tree.violations.append(lesson.create_violation(location, str(error)))


def _try_load_file(
    tree: SourceTree, path: Path, adapter: TypeAdapter[ValueT]
) -> SourceFile[ValueT] | None:
    try:
        return load_file(path, adapter)
    except InvalidContentError as error:
        tree.invalid_paths.add(path)
        tree.violations += error.violations
        return None


def _list_subdirectories(directory: Path) -> list[Path]:
    return sorted(directory.glob("[!.]*/"))
