"""A small valid content directory that a test edits before writing it.

The course `basics` is free and has the lessons `intro` and `reports`. The course `rest` has
`methods` and `statuses`, which are free, and `tokens`, which requires Plus.
"""

import yaml
from PIL import Image

from glowbug.content.checks import load_checked_tree
from glowbug.content.publishing import publish_release
from glowbug.content.release.build import build_release
from glowbug.content.source.errors import InvalidContentError
from tests.support.repository import CONTENT_DIRECTORY, load_yaml

# What a file of the repository can refer to in the test content.
TEST_REFERENCES = {"lesson": "intro", "sender": "support"}

LESSON_IDS_BY_COURSE = {"basics": ["intro", "reports"], "rest": ["methods", "statuses", "tokens"]}

CORRECT_ANSWERS = {
    "single": ["right"],
    "multi": ["right"],
    "order": ["first", "second", "third"],
    "gap": ["paid"],
    "typed": ["404"],
}
LISTING = {"title": "Title", "description": "About it", "order": 1, "icon": "bug", "color": "sky"}


def build_options():
    return [
        {"id": "right", "text": "A defect", "correct": "true", "explanation": "It is in the code."},
        {"id": "wrong", "text": "A failure", "explanation": "That is the symptom."},
        {"id": "other", "text": "An error", "explanation": "That is the slip."},
    ]


def build_task_step(lesson_id, task_type, **fields):
    task = {
        "type": task_type,
        "prompt": f"Solve {task_type} in {lesson_id}",
        "hints": ["Read it again.", "Look at the end.", "Compare both."],
        "explanation": "The reasoning.",
        **fields,
    }
    return {"id": f"{lesson_id}.{task_type}", "kind": "task", "task": task}


def build_text_step(step_id):
    return {"id": step_id, "kind": "text", "title": "Theory", "body": f"The body of {step_id}."}


def build_question(question_id):
    return {"id": question_id, "prompt": f"Answer {question_id}", "options": build_options()}


def build_lesson(lesson_id):
    items = [
        {"id": item_id, "text": f"{lesson_id}_{item_id}", "explanation": "In this position."}
        for item_id in CORRECT_ANSWERS["order"]
    ]
    gap = {"id": "state", "accepted": ["paid"], "explanation": "It follows placed."}
    return {
        "id": lesson_id,
        "title": f"Title of {lesson_id}",
        "topic": "Topic",
        "minutes": "9",
        "brief": {"time": "02:14", "sender": "support", "message": "Can you look?"},
        "steps": [
            *(build_text_step(f"{lesson_id}.theory-{number}") for number in (1, 2, 3)),
            build_task_step(lesson_id, "single", options=build_options()),
            build_task_step(lesson_id, "multi", options=build_options()),
            build_task_step(lesson_id, "order", items=items),
            build_task_step(lesson_id, "gap", text="{{state}}", gaps=[gap]),
            build_task_step(lesson_id, "typed", accepted=["404"]),
        ],
        "resolution": {"time": "02:31", "title": "Found", "body": "The cause."},
        "cards": [
            {"id": f"{lesson_id}.card-{number}", "front": "Front", "back": "Back"}
            for number in range(5)
        ],
        "questions": [build_question(f"{lesson_id}.question-{number}") for number in range(5)],
    }


def replace_references(node):
    if isinstance(node, list):
        return [replace_references(item) for item in node]
    if isinstance(node, dict):
        return {key: TEST_REFERENCES.get(key) or replace_references(node[key]) for key in node}
    return node


class ContentDirectory:
    def __init__(self, path):
        self.path = path
        self.files = {
            "cast.yaml": [{"id": "support", "name": "Priya", "role": "Support", "icon": "headset"}],
            "glossary/basics-module.yaml": [],
            "courses/rest/rest-module/exam.yaml": [
                {**build_question("tokens.exam-expiry"), "lesson": "tokens"}
            ],
        }
        for order, (course_id, lesson_ids) in enumerate(LESSON_IDS_BY_COURSE.items(), start=1):
            self.add_course(course_id, order, lesson_ids)
        self.add_term("defect", lesson_id="intro")

    def add_course(self, course_id, order, lesson_ids):
        module_id = f"{course_id}-module"
        self.files[f"courses/{course_id}/course.yaml"] = {
            "id": course_id,
            "title": course_id.title(),
            "description": "A course.",
            "order": order,
            "icon": "bug",
            "color": "sky",
            "free_all": order == 1,
            "pass_mark": 70,
        }
        directory = f"courses/{course_id}/{module_id}"
        module = {"id": module_id, "title": "Module", "order": 1, "lessons": list(lesson_ids)}
        self.files[f"{directory}/module.yaml"] = module
        for lesson_id in lesson_ids:
            self.files[f"{directory}/{lesson_id}.yaml"] = build_lesson(lesson_id)

    def add_term(self, term_id, lesson_id, **fields):
        term = {"id": term_id, "term": term_id, "definition": "A flaw.", "lesson": lesson_id}
        self.files["glossary/basics-module.yaml"].append({**term, **fields})

    def add_drill(self, drill_id, lesson_id):
        drill = self.files[f"drills/{drill_id}.yaml"] = {
            **LISTING,
            "id": drill_id,
            "lesson": lesson_id,
            "prompt": "Which code?",
            "hint": "Whose fault is it?",
            "choices": [
                {"id": "200", "text": "200", "meaning": "That reports a success."},
                {"id": "404", "text": "404", "meaning": "That reports a missing resource."},
            ],
            "items": [
                {"evidence": f"Case {number}", "answer": "404", "explanation": "It is missing."}
                for number in range(25)
            ],
        }
        return drill

    def add_image_step(self, lesson_id):
        """Insert an image step at index 3, and return the path of its 40 x 30 image."""
        name = f"{lesson_id}/network.webp"
        image_path = self.path / "images" / name
        image_path.parent.mkdir(parents=True)
        Image.new("RGB", (40, 30)).save(image_path)
        image = {"file": name, "alt": "The Network panel."}
        step = {**build_text_step(f"{lesson_id}.network"), "kind": "image", "image": image}
        self.get_lesson(lesson_id)["steps"].insert(3, step)
        return image_path

    def add_repository_files(self, *names):
        for name in names:
            self.files[name] = replace_references(load_yaml(CONTENT_DIRECTORY / name))

    def get_lesson_name(self, lesson_id):
        return next(name for name in self.files if name.endswith(f"/{lesson_id}.yaml"))

    def get_lesson(self, lesson_id):
        return self.files[self.get_lesson_name(lesson_id)]

    def get_step(self, step_id):
        steps = self.get_lesson(step_id.split(".")[0])["steps"]
        return next(step for step in steps if step["id"] == step_id)

    def get_task(self, task_id):
        return self.get_step(task_id)["task"]

    def write(self):
        for name, value in self.files.items():
            path = self.path / name
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_text(yaml.dump(value, Dumper=yaml.CSafeDumper, sort_keys=False))
        return self.path

    async def publish(self, database, **options):
        """Return the versions by lesson ID."""
        release = build_release(load_checked_tree(self.write()))
        async with database.begin_session() as session:
            await publish_release(session, release, **options)
        return {item.id: item.version for item, _ in release.documents if item.kind == "lesson"}


def list_causes(content):
    """Return the cause of each violation, with paths relative to the content directory."""
    try:
        load_checked_tree(content.write())
    except InvalidContentError as error:
        return [violation.cause.replace(f"{content.path}/", "") for violation in error.violations]
    return []


async def get_catalog(client):
    response = await client.get("/v1/content/catalog")
    assert response.status_code == 200, response.text
    return response.json()


async def request_lesson(client, lesson_id):
    return await client.get(f"/v1/content/documents/lesson/{lesson_id}")


async def get_lesson(client, lesson_id):
    response = await request_lesson(client, lesson_id)
    assert response.status_code == 200, response.text
    return response.json()
