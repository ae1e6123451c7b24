import pytest
from pydantic import TypeAdapter

from glowbug.content.schemas.sources import StepSource
from glowbug.content.source.errors import InvalidContentError
from glowbug.content.source.files import load_file

STEP_TEXT = """\
id: intro.status
kind: task
task:
  type: typed
  prompt: Café or tea? # a comment
  accepted: [no, 404, 1.10, null, 02:14]
  hints: [a, b, c]
  explanation: |
    One line.
    Another line.
"""


@pytest.fixture
def load_step(tmp_path):
    def load(text, encoding="utf-8"):
        path = tmp_path / "step.yaml"
        path.write_bytes(text.encode(encoding))
        return load_file(path, TypeAdapter(StepSource)).value

    return load


def test_reads_every_scalar_as_text(load_step):
    assert load_step(STEP_TEXT).task.accepted == ["no", "404", "1.10", "null", "02:14"]


def test_ignores_byte_order_mark(load_step):
    assert load_step(STEP_TEXT, "utf-8-sig") == load_step(STEP_TEXT)


def test_ignores_crlf_line_endings(load_step):
    assert load_step(STEP_TEXT.replace("\n", "\r\n")) == load_step(STEP_TEXT)


def test_rejects_other_encoding(load_step):
    with pytest.raises(InvalidContentError, match=r"step\.yaml:5: the file is not UTF-8"):
        load_step(STEP_TEXT, "cp1252")


def test_rejects_empty_file(load_step):
    with pytest.raises(InvalidContentError, match=r"step\.yaml:1: the file is empty"):
        load_step("")


@pytest.mark.parametrize(
    ("replacement", "expected"),
    [
        ("hints: [a, b, c]\n  hints: [d, e, f]", ":8: duplicate key 'hints', first used on line 7"),
        ("hints: [a, b, c]\n  isCode: true", ":8: task.isCode: unknown key"),
        ("hints: [a, b, c]\n  evidence: Order #1042", ":8: ' #' starts a comment"),
        ("hints: [a, b, c]\n  evidence: Rule: none", ":8: invalid YAML"),
        ("hints: [a, b, c]\n  evidence: !important rule", ":8: a leading '!' is YAML syntax"),
        ("hints: [a, b, c]\n  evidence: &page=2", ":8: invalid YAML"),
        ("hints: [a, b, c]\n  evidence: [a]", ":8: task.evidence: expected text"),
        ("hints: [a, b, c]\n  evidence:", ":8: task.evidence: the text is empty"),
        ("hints: [a, b, c]\n  evidence: a\x00", ":8: control characters are not allowed"),
        ("hints: [a, b, c]\n\tevidence: a", ":8: replace tabs"),
        ("hints: [a, 3,25]", ":7: ',' splits the number"),
    ],
)
def test_violation_names_line_and_cause(load_step, replacement, expected):
    with pytest.raises(InvalidContentError) as raised:
        load_step(STEP_TEXT.replace("hints: [a, b, c]", replacement))

    assert f"step.yaml{expected}" in str(raised.value)


def test_reports_every_schema_violation(load_step):
    with pytest.raises(InvalidContentError) as raised:
        load_step(STEP_TEXT.replace("intro.status", "Intro").replace("[a, b, c]", "a"))

    assert [violation.line for violation in raised.value.violations] == [1, 7]
