"""Field types and the base class shared by the content schemas."""

from typing import Annotated, Literal

from pydantic import ConfigDict, StringConstraints

from glowbug.core.schemas import Schema

ID_PATTERN = r"^[a-z0-9]+([.-][a-z0-9]+)*$"
CLOCK_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
CUES_PATTERN = r"^[a-z0-9]+((, | |/)[a-z0-9]+)*$"
IMAGE_FILE_PATTERN = r"^[a-z0-9-]+/[a-z0-9-]+\.webp$"

ContentId = Annotated[str, StringConstraints(pattern=ID_PATTERN, max_length=100)]
PlainText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
Markdown = PlainText
ClockTime = Annotated[str, StringConstraints(pattern=CLOCK_TIME_PATTERN)]
CourseColor = Literal["indigo", "sky", "pink", "teal", "amber", "violet", "emerald", "rose"]


class ContentSchema(Schema):
    """Rejects unknown keys, so that a misspelled key in a content file is an error."""

    model_config = ConfigDict(extra="forbid")
