"""Field types and the base class shared by the content schemas."""

from typing import Annotated, Literal

from pydantic import ConfigDict, StringConstraints

from glowbug.core.schemas import Schema

ContentId = Annotated[
    str, StringConstraints(pattern=r"^[a-z0-9]+([.-][a-z0-9]+)*$", max_length=100)
]
PlainText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
Markdown = PlainText
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01]\d|2[0-3]):[0-5]\d$")]
CourseColor = Literal["indigo", "sky", "pink", "teal", "amber", "violet", "emerald", "rose"]


class ContentSchema(Schema):
    """Rejects unknown keys, so that a misspelled key in a content file is an error."""

    model_config = ConfigDict(extra="forbid")
