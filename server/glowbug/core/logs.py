"""JSON logs that carry a request ID and no personal text."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def format_exception_chain(exception: BaseException) -> str:
    """Format types and stack frames only: an exception's message can quote a learner's input."""
    sections = []
    current: traceback.TracebackException | None
    current = traceback.TracebackException.from_exception(exception)
    while current is not None:
        sections.append("".join(current.stack.format()) + current.exc_type.__qualname__)
        current = current.__cause__ or current.__context__
    return "\nCaused by:\n".join(sections)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "requestId": current_request_id.get(),
            "message": record.getMessage(),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = format_exception_chain(record.exc_info[1])
        return json.dumps(entry)


def redact_task_exception(record: logging.LogRecord) -> bool:
    """Celery puts the repr of a failed task's exception into the log message."""
    if isinstance(record.args, dict) and "exc" in record.args:
        record.args = record.args | {"exc": "[redacted]"}
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("glowbug").setLevel(logging.INFO)
    logging.getLogger("celery.app.trace").addFilter(redact_task_exception)
    # Uvicorn's INFO lines hold client addresses and query strings.
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = True
        logger.setLevel(logging.WARNING)
