"""Requests and responses of the certificate endpoints, and the `certificate` record."""

from datetime import date
from typing import Literal

from pydantic import Field

from glowbug.accounts.schemas import DisplayName
from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.sync.record_type import BaseRecord


class IssueCertificateRequest(Schema):
    course_id: ContentId
    name_on_cert: DisplayName


class CertificateDetails(Schema):
    code: str = Field(description="Two groups of five characters, joined by a dash.")
    status: Literal["valid", "revoked", "holderRemoved"]
    name_on_cert: str | None = Field(description="Null once the holder's account is deleted.")
    course_title: str
    topics: list[str] = Field(description="The topic of each lesson.")
    pass_mark: int
    score_pct: int
    issued_on: date


class CertificateRecord(BaseRecord):
    """The key is the course ID."""

    type: Literal["certificate"] = "certificate"
    data: CertificateDetails


class CertificateDocument(Schema):
    html: str = Field(description="A self-contained page, for printing to a file.")
