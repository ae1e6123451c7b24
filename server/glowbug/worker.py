"""Background jobs: `celery --app glowbug.worker worker --beat`."""

import asyncio
from datetime import timedelta

from celery import Celery, signals
from sqlalchemy import make_url

from glowbug.core.logs import configure_logging
from glowbug.core.settings import WorkerSettings
from glowbug.maintenance import delete_expired_rows, expire_exams, update_expired_plans


def get_broker_url(settings: WorkerSettings) -> str:
    """Return the configured broker, or else the application's database."""
    database_url = make_url(settings.database_url).set(drivername="sqla+postgresql+psycopg")
    return settings.broker_url or database_url.render_as_string(hide_password=False)


def run_cleanup() -> None:
    asyncio.run(delete_expired_rows(settings))


def run_exam_expiry() -> None:
    asyncio.run(expire_exams(settings))


def run_plan_update() -> None:
    asyncio.run(update_expired_plans(settings))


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
