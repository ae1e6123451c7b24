import pytest

from tests.support.progress import LessonRun


@pytest.fixture
def run(lesson_versions):
    return LessonRun(lesson_versions)
