"""The `gameResult` record type: one finished game per type and date."""

from collections.abc import Sequence
from datetime import date
from typing import Literal, Self

from pydantic import Field, model_validator

from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.sync.context import PushContext
from glowbug.sync.errors import FutureDateError
from glowbug.sync.record_type import BaseChange, BaseRecord, RecordType

MAX_WORD_COUNT = 9


class WordResult(Schema):
    term_id: ContentId
    is_scored: bool = Field(description="False after a revealed letter or a wrong quiz answer.")


class GameResult(Schema):
    """The score is the number of `words` with `isScored`."""

    date: date
    game_type: Literal["crossword", "wordSearch", "anagrams", "quiz"]
    words: list[WordResult] = Field(min_length=1, max_length=MAX_WORD_COUNT)


class GameResultRecord(BaseRecord):
    """The key is `<date>.<gameType>`."""

    type: Literal["gameResult"] = "gameResult"
    data: GameResult


class GameResultChange(BaseChange):
    type: Literal["gameResult"]
    data: GameResult

    @model_validator(mode="after")
    def validate_key(self) -> Self:
        expected_key = f"{self.data.date}.{self.data.game_type}"
        if self.key != expected_key:
            raise ValueError(f"key must be {expected_key!r}, got {self.key!r}")
        return self


async def apply_game_results(context: PushContext, changes: Sequence[GameResultChange]) -> None:
    """The first result stands, because a replay on another device knows the solution."""
    latest_date = context.latest_allowed_date
    for change in changes:
        if change.data.date > latest_date:
            message = f"date must be {latest_date} or earlier, got {change.data.date}"
            context.reject_change(change, FutureDateError(message))
        elif context.get_record(GameResultRecord, change.key) is None:
            context.put_record(GameResultRecord(key=change.key, data=change.data))


GAME_RESULT_RECORD_TYPE = RecordType(
    record_class=GameResultRecord, change_class=GameResultChange, apply_changes=apply_game_results
)
