from uuid import uuid4

import pytest

from tests.support.progress import list_error_codes
from tests.support.sync import build_change, pull_data, push_changes

NOTE_ID = str(uuid4())


class NoteDraft:
    """One device's consecutive edits of the note, all based on `base_version`."""

    def __init__(self, client, base_version=1):
        self.client = client
        self.id = str(uuid4())
        self.base_version = base_version

    async def push(self, text, hour, **overrides):
        data = {
            "lessonId": "intro",
            "stepId": "intro.theory-1",
            "text": text,
            "deleted": False,
            "updatedAt": f"2025-03-01T{hour:02}:00:00Z",
            "draftId": self.id,
            "baseVersion": self.base_version,
        }
        return await push_changes(self.client, [build_change("note", NOTE_ID, data | overrides)])


@pytest.fixture(autouse=True)
async def _create_note(client):
    await NoteDraft(client, base_version=0).push("original", hour=8)


@pytest.fixture
def phone(client):
    return NoteDraft(client)


@pytest.fixture
def tablet(client):
    return NoteDraft(client)


async def pull_texts(client):
    """Return the note's text, followed by the sorted texts of its copies."""
    notes = await pull_data(client, "note")
    return [notes.pop(NOTE_ID)["text"], *sorted(note["text"] for note in notes.values())]


async def test_edit_from_a_slow_clock_survives(client, phone):
    await phone.push("edited", hour=7)

    assert await pull_texts(client) == ["edited"]


async def test_edit_replaces_a_note_dated_2050(client, phone):
    await phone.push("future", hour=0, updatedAt="2050-01-01T00:00:00Z")

    await NoteDraft(client, base_version=2).push("edited", hour=9)

    assert await pull_texts(client) == ["edited"]


@pytest.mark.parametrize(
    ("tablet_hour", "expected"), [(11, ["tablet", "phone"]), (9, ["phone", "tablet"])]
)
async def test_later_concurrent_edit_wins_and_the_other_is_copied(
    client, phone, tablet, tablet_hour, expected
):
    await phone.push("phone", hour=10)

    await tablet.push("tablet", hour=tablet_hour)

    assert await pull_texts(client) == expected


async def test_equal_concurrent_edits_make_no_copy(client, phone, tablet):
    await phone.push("same", hour=10)

    await tablet.push("same", hour=11)

    assert await pull_texts(client) == ["same"]


async def test_edits_of_one_draft_make_no_copy(client, phone):
    await phone.push("first", hour=10)

    await phone.push("second", hour=11)

    assert await pull_texts(client) == ["second"]


async def test_delayed_edit_of_one_draft_is_ignored(client, phone):
    await phone.push("second", hour=11)

    await phone.push("first", hour=10)

    assert await pull_texts(client) == ["second"]


async def test_draft_that_continues_after_losing_leaves_one_copy(client, phone, tablet):
    await tablet.push("tablet", hour=10)
    await phone.push("pho", hour=9)

    await phone.push("phone", hour=11)

    assert await pull_texts(client) == ["phone", "tablet"]


async def test_second_conflict_keeps_the_first_copy(client, phone, tablet):
    await tablet.push("tablet", hour=9)
    await phone.push("pho", hour=10)
    await NoteDraft(client, base_version=3).push("laptop", hour=11)

    await phone.push("phone", hour=12)

    assert await pull_texts(client) == ["phone", "laptop", "tablet"]


async def test_edit_outlives_a_concurrent_delete_that_arrives_later(client, phone, tablet):
    await phone.push("edited", hour=10)

    await tablet.push("", hour=11, deleted=True)

    assert await pull_texts(client) == ["edited"]


async def test_edit_outlives_a_concurrent_delete_that_arrived_earlier(client, phone, tablet):
    await tablet.push("", hour=11, deleted=True)

    await phone.push("edited", hour=10)

    assert await pull_texts(client) == ["edited"]


async def test_delete_erases_the_text(client, phone):
    await phone.push("original", hour=10, deleted=True)

    assert await pull_texts(client) == [""]


@pytest.mark.parametrize(("length", "expected"), [(2000, None), (2001, "invalid_change")])
async def test_limit_is_2000_code_points(phone, length, expected):
    response = await phone.push("🐞" * length, hour=10)

    assert list_error_codes(response) == [expected]


async def test_other_account_does_not_receive_the_note(plus_client):
    assert await pull_data(plus_client, "note") == {}
