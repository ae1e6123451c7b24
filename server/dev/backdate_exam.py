"""Moves an exam's start into the past: `python -m dev.backdate_exam <exam-id> <minutes>`."""

import asyncio
import sys
from datetime import timedelta
from uuid import UUID

from glowbug.accounts.service import lock_user
from glowbug.core.database import open_session
from glowbug.core.settings import DatabaseSettings
from glowbug.exams.models import ExamSession
from glowbug.exams.records import build_exam_record
from glowbug.sync.records import write_records


async def backdate_exam(exam_id: UUID, interval: timedelta) -> None:
    async with open_session(DatabaseSettings()) as session:
        exam = await session.get_one(ExamSession, exam_id)
        await lock_user(session, exam.user_id)
        exam.started_at -= interval
        exam.deadline -= interval
        await write_records(session, exam.user_id, [build_exam_record(exam)])


if __name__ == "__main__":
    asyncio.run(backdate_exam(UUID(sys.argv[1]), timedelta(minutes=int(sys.argv[2]))))
