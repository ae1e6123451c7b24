"""Changes that a device makes during one run of a fixture lesson."""

from uuid import uuid4

from tests.support.content import CORRECT_ANSWERS
from tests.support.sync import build_change, pull_data


class LessonRun:
    def __init__(self, lesson_versions, lesson_id="intro"):
        self.id = str(uuid4())
        self.lesson_id = lesson_id
        self.version = lesson_versions[lesson_id]

    def build_attempt(self, task_name, *, correct=True, **overrides):
        data = {
            "lessonId": self.lesson_id,
            "taskId": f"{self.lesson_id}.{task_name}",
            "runId": self.id,
            "contentVersion": self.version,
            "answer": CORRECT_ANSWERS.get(task_name, []) if correct else ["wrong"],
            "localDate": "2025-03-01",
        }
        return build_change("attempt", str(uuid4()), data | overrides)

    def build_attempts(self, correct_count=5):
        """Return an attempt on each of the five tasks. The first `correct_count` are correct."""
        return [
            self.build_attempt(task_name, correct=index < correct_count)
            for index, task_name in enumerate(CORRECT_ANSWERS)
        ]

    def build_position(self, **overrides):
        data = {
            "runId": self.id,
            "contentVersion": self.version,
            "lastStepId": f"{self.lesson_id}.theory-1",
            "finishedOn": None,
            "updatedAt": "2025-03-01T10:00:00Z",
        }
        return build_change("lessonProgress", self.lesson_id, data | overrides)


async def pull_progress(client, lesson_id="intro"):
    return (await pull_data(client, "lessonProgress"))[lesson_id]


async def pull_score(client, lesson_id="intro"):
    """Return the lesson's score, or None while it is not completed."""
    progress = await pull_progress(client, lesson_id)
    return progress["scorePct"] if progress["completed"] else None


def list_error_codes(push_response):
    return [result["error"] and result["error"]["code"] for result in push_response["results"]]
