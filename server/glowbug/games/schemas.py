from datetime import date

from pydantic import Field

from glowbug.core.schemas import Schema


class GameTerm(Schema):
    id: str
    term: str = Field(description="One word of 3 to 9 letters.")
    clue: str
    definition: str
    lesson: str


class GamePool(Schema):
    effective_on: date = Field(description="The first local date whose puzzles use these terms.")
    terms: list[GameTerm]
