"""Every record type. Listing one here adds it to push, pull and the OpenAPI document."""

from typing import TYPE_CHECKING, Annotated, Union

from pydantic import Discriminator
from typing_extensions import TypeAliasType

from glowbug.accounts.service import ACCOUNT_RECORD_TYPE
from glowbug.activity.records import ACTIVITY_DAY_RECORD_TYPE
from glowbug.certificates.service import CERTIFICATE_RECORD_TYPE
from glowbug.drills.records import DRILL_BEST_RECORD_TYPE
from glowbug.exams.records import EXAM_ANSWERS_RECORD_TYPE, EXAM_RECORD_TYPE
from glowbug.games.records import GAME_RESULT_RECORD_TYPE
from glowbug.notes.records import NOTE_RECORD_TYPE
from glowbug.problem_reports.records import PROBLEM_REPORT_RECORD_TYPE
from glowbug.progress.attempts import ATTEMPT_RECORD_TYPE, TASK_SUMMARY_RECORD_TYPE
from glowbug.progress.lesson_progress import LESSON_PROGRESS_RECORD_TYPE
from glowbug.review.card_states import CARD_STATE_RECORD_TYPE
from glowbug.review.results import REVIEW_RESULT_RECORD_TYPE
from glowbug.sync.record_type import BaseChange, BaseRecord

# A push applies its changes type by type, in this order.
RECORD_TYPES = (
    ACCOUNT_RECORD_TYPE,
    ACTIVITY_DAY_RECORD_TYPE,
    ATTEMPT_RECORD_TYPE,
    CERTIFICATE_RECORD_TYPE,
    TASK_SUMMARY_RECORD_TYPE,
    LESSON_PROGRESS_RECORD_TYPE,
    CARD_STATE_RECORD_TYPE,
    REVIEW_RESULT_RECORD_TYPE,
    EXAM_RECORD_TYPE,
    EXAM_ANSWERS_RECORD_TYPE,
    DRILL_BEST_RECORD_TYPE,
    GAME_RESULT_RECORD_TYPE,
    NOTE_RECORD_TYPE,
    PROBLEM_REPORT_RECORD_TYPE,
)

if TYPE_CHECKING:
    SyncRecord = BaseRecord
    SyncChange = BaseChange
else:
    record_classes = tuple(entry.record_class for entry in RECORD_TYPES if entry.record_class)
    change_classes = tuple(entry.change_class for entry in RECORD_TYPES if entry.change_class)
    SyncRecord = TypeAliasType(
        "SyncRecord",
        Annotated[Union[record_classes], Discriminator("type")],  # noqa: UP007
    )
    SyncChange = TypeAliasType(
        "SyncChange",
        Annotated[Union[change_classes], Discriminator("type")],  # noqa: UP007
    )
