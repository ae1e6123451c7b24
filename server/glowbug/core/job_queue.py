"""The API's side of the Celery broker."""

import logging

from celery import Celery
from sqlalchemy import make_url

from glowbug.core.settings import WorkerSettings

logger = logging.getLogger(__name__)


def get_broker_url(settings: WorkerSettings) -> str:
    """Return the configured broker, or else the application's database."""
    database_url = make_url(settings.database_url).set(drivername="sqla+postgresql+psycopg")
    return settings.broker_url or database_url.render_as_string(hide_password=False)


class JobQueue:
    def __init__(self, settings: WorkerSettings) -> None:
        self._celery = Celery(broker=get_broker_url(settings), set_as_current=False)

    def start_job(self, task_name: str) -> None:
        """Run a periodic task ahead of its schedule, which also covers a broker outage. Blocks."""
        try:
            self._celery.send_task(task_name, retry=False, ignore_result=True)
        except Exception:
            logger.exception("Enqueuing %s failed", task_name)
