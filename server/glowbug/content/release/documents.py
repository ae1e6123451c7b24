"""Builds each kind of document from a checked source tree."""

from collections.abc import Iterator

from glowbug.accounts.plans import Plan
from glowbug.content.release.versions import build_image_path
from glowbug.content.schemas.documents import (
    INTERVIEW_BANK_ID,
    RESUME_RUBRIC_ID,
    BaseDocument,
    Brief,
    CheatSheetSet,
    DrillSet,
    ExamBank,
    Glossary,
    ImageStep,
    InterviewBank,
    Lesson,
    ResumeRubric,
    Sandbox,
    Scenario,
    ScenarioSolution,
    Step,
    StepImage,
)
from glowbug.content.schemas.sandboxes import SQL_SANDBOX_ID, SandboxId
from glowbug.content.schemas.sources import (
    BriefSource,
    ImageStepSource,
    LessonSource,
    StepSource,
    filter_active,
)
from glowbug.content.source.tree import CourseDirectory, SourceTree

FREE_LESSON_COUNT = 2
GLOSSARY_ID = "glossary"
DRILL_SET_ID = "drills"
CHEAT_SHEET_SET_ID = "cheat-sheets"

# A builder yields documents, each with the plan that it requires.
BuiltDocuments = Iterator[tuple[BaseDocument, Plan]]


def get_required_plan(course: CourseDirectory, lesson_order: int) -> Plan:
    is_free = course.file.value.free_all or lesson_order <= FREE_LESSON_COUNT
    return Plan.FREE if is_free else Plan.PLUS


def build_lessons(tree: SourceTree) -> BuiltDocuments:
    for course in tree.courses:
        for order, file in enumerate(course.active_lessons, start=1):
            lesson = _build_lesson(tree, file.value, course.file.value.id, file.path.parent.name)
            yield lesson, get_required_plan(course, order)


def build_glossary(tree: SourceTree) -> BuiltDocuments:
    terms = sorted(tree.terms, key=lambda term: term.id)
    yield Glossary(id=GLOSSARY_ID, terms=terms), Plan.FREE


def build_exam_banks(tree: SourceTree) -> BuiltDocuments:
    for course in tree.courses:
        questions = [question for exam in course.exams for question in filter_active(exam.value)]
        yield ExamBank(id=course.file.value.id, questions=[*questions]), Plan.PLUS


def build_drill_set(tree: SourceTree) -> BuiltDocuments:
    drills = sorted((file.value for file in tree.drills), key=lambda drill: drill.order)
    yield DrillSet(id=DRILL_SET_ID, drills=drills), Plan.PLUS


def build_cheat_sheet_set(tree: SourceTree) -> BuiltDocuments:
    sheets = sorted((file.value for file in tree.cheat_sheets), key=lambda sheet: sheet.order)
    yield CheatSheetSet(id=CHEAT_SHEET_SET_ID, sheets=sheets), Plan.PLUS


def build_career_documents(tree: SourceTree) -> BuiltDocuments:
    topics = sorted((file.value for file in tree.interview_topics), key=lambda topic: topic.order)
    if topics:
        yield InterviewBank(id=INTERVIEW_BANK_ID, topics=topics), Plan.PRO
    if tree.resume_rubric:
        yield ResumeRubric(id=RESUME_RUBRIC_ID, rubric=tree.resume_rubric.value), Plan.PRO


def build_sandboxes(tree: SourceTree) -> BuiltDocuments:
    for source in (file.value for file in tree.sandboxes):
        sandbox = Sandbox(id=source.id, examples=source.examples, challenges=source.challenges)
        yield sandbox, _get_sandbox_plan(source.id)


def build_scenarios(tree: SourceTree) -> BuiltDocuments:
    for source in (file.value for file in tree.scenarios):
        scenario = Scenario(
            id=source.id,
            title=source.title,
            order=source.order,
            difficulty=source.difficulty,
            topic=source.topic,
            protocol=source.protocol,
            mission=_build_brief(tree, source.mission),
            requirements=[*source.requirements],
            defect_count=len(source.defects),
        )
        solution = ScenarioSolution(
            id=source.id,
            defects=source.defects,
            boundaries_by_requirement={item.id: item.boundaries for item in source.requirements},
        )
        required_plan = _get_sandbox_plan(source.protocol) if source.protocol else Plan.FREE
        yield scenario, required_plan
        yield solution, required_plan


DOCUMENT_BUILDERS = (
    build_lessons,
    build_glossary,
    build_exam_banks,
    build_career_documents,
    build_drill_set,
    build_cheat_sheet_set,
    build_sandboxes,
    build_scenarios,
)


def _get_sandbox_plan(sandbox_id: SandboxId) -> Plan:
    return Plan.FREE if sandbox_id == SQL_SANDBOX_ID else Plan.PLUS


def _build_brief(tree: SourceTree, source: BriefSource) -> Brief:
    assert tree.cast is not None
    sender = next(member for member in tree.cast.value if member.id == source.sender)
    return Brief(time=source.time, sender=sender, message=source.message)


def _build_lesson(tree: SourceTree, source: LessonSource, course_id: str, module_id: str) -> Lesson:
    # Pydantic serializes a field by its declared type, which leaves source-only keys out.
    return Lesson(
        id=source.id,
        course_id=course_id,
        module_id=module_id,
        title=source.title,
        topic=source.topic,
        minutes=source.minutes,
        brief=_build_brief(tree, source.brief),
        steps=[_build_step(tree, step) for step in filter_active(source.steps)],
        resolution=source.resolution,
        scenario_id=source.scenario,
        cards=[*filter_active(source.cards)],
        questions=[*filter_active(source.questions)],
    )


def _build_step(tree: SourceTree, step: StepSource) -> Step:
    if not isinstance(step, ImageStepSource):
        return step
    file = tree.images[step.image.file]
    image = StepImage(
        path=build_image_path(file.data), width=file.width, height=file.height, alt=step.image.alt
    )
    return ImageStep(id=step.id, kind=step.kind, title=step.title, body=step.body, image=image)
