import pytest

from tests.support.content import ContentDirectory


@pytest.fixture
def content(tmp_path):
    return ContentDirectory(tmp_path)
