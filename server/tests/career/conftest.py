from pathlib import Path

import pytest
import yaml

from glowbug.accounts.plans import Plan

CAREER_DIRECTORY = Path(__file__).parents[3] / "content/career"


def load_with_test_lessons(name):
    """Load a career file, with every lesson link pointing at the test content's first lesson."""

    def replace_lessons(node):
        if isinstance(node, list):
            return list(map(replace_lessons, node))
        if isinstance(node, dict):
            return {k: "intro" if k == "lesson" else replace_lessons(v) for k, v in node.items()}
        return node

    return replace_lessons(yaml.load((CAREER_DIRECTORY / name).read_text(), yaml.CSafeLoader))


class StubJobQueue:
    def __init__(self):
        self.task_names = []

    def start_job(self, task_name):
        self.task_names.append(task_name)


@pytest.fixture
def career_content(content):
    for name in ("resume.yaml", "interview/fundamentals.yaml", "interview/behavioral.yaml"):
        content.files[f"career/{name}"] = load_with_test_lessons(name)
    return content


@pytest.fixture
def job_queue(app):
    app.state.job_queue = StubJobQueue()
    return app.state.job_queue


@pytest.fixture
async def pro_user(create_user):
    return await create_user(plan=Plan.PRO)


@pytest.fixture
async def pro_client(career_content, publish_content, job_queue, create_user_client, pro_user):
    await publish_content()
    return await create_user_client(pro_user)
