"""Background jobs: `celery --app glowbug.worker worker --beat`."""

import asyncio
from datetime import timedelta

from celery import Celery, signals

from glowbug.career.coaching import jobs as coaching_jobs
from glowbug.core.job_queue import get_broker_url
from glowbug.core.logs import configure_logging
from glowbug.core.settings import WorkerSettings
from glowbug.email_codes.delivery import RETRY_DELAY, send_pending_codes
from glowbug.maintenance import (
    delete_expired_rows,
    expire_exams,
    revoke_apple_tokens,
    update_expired_plans,
)


def run_cleanup() -> None:
    asyncio.run(delete_expired_rows(settings))


def run_coaching() -> None:
    asyncio.run(coaching_jobs.run_due_jobs(settings))


def run_exam_expiry() -> None:
    asyncio.run(expire_exams(settings))


def run_plan_update() -> None:
    asyncio.run(update_expired_plans(settings))


def run_email_delivery() -> None:
    asyncio.run(send_pending_codes(settings))


def run_token_revocation() -> None:
    asyncio.run(revoke_apple_tokens(settings))


def configure_worker_logging(**_: object) -> None:
    configure_logging()


settings = WorkerSettings()
signals.setup_logging.connect(configure_worker_logging)

app = Celery("glowbug", broker=get_broker_url(settings))
app.conf.update(
    task_ignore_result=True,
    # The schedule holds only intervals, so it needs no state file.
    beat_scheduler="celery.beat:Scheduler",
)
app.add_periodic_task(timedelta(hours=1), app.task(run_cleanup).s())
app.add_periodic_task(timedelta(minutes=1), app.task(run_exam_expiry).s())
app.add_periodic_task(timedelta(minutes=1), app.task(run_plan_update).s())
app.add_periodic_task(coaching_jobs.RETRY_DELAY, app.task(run_coaching).s())
app.add_periodic_task(RETRY_DELAY, app.task(run_email_delivery).s())
app.add_periodic_task(timedelta(minutes=5), app.task(run_token_revocation).s())
