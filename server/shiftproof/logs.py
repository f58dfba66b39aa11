"""One JSON object per line on standard error, for the API, the worker and beat."""

import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

import orjson

# The id of the HTTP request, the socket or the job run that is being served.
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# Other libraries log only from the warning level: below it they log each poll, URL and glyph.
INFO_LOGGER_NAMES = ("shiftproof", "uvicorn", "celery.apps")


def list_error_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error`, and then its causes."""
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return errors


def describe_errors(last_error: BaseException | None) -> list[dict[str, Any]]:
    """Describe `last_error` and its causes without their messages, which can quote a secret."""
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "sqlstate": getattr(error, "sqlstate", None),
            "stack": [
                f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ],
        }
        for error in list_error_chain(last_error)
    ]


class JsonFormatter(logging.Formatter):
    """A record adds its own keys with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        line = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname.lower(),
            "logger": record.name,
            "message": record.getMessage(),
            "requestId": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            line["errors"] = describe_errors(record.exc_info[1])
        return orjson.dumps(line).decode()


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    handler.setLevel(level.upper())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for logger_name in INFO_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(level.upper())


def redirect_uvicorn_logs() -> None:
    """Send Uvicorn's records to the root handler. `RequestLogMiddleware` is the access log."""
    for logger_name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logger = logging.getLogger(logger_name)
        logger.handlers.clear()
        logger.propagate = logger_name != "uvicorn.access"
