"""Keeps the socket's access token, which is in its URL, out of Uvicorn's logs."""

import logging
import re

TOKEN_PATTERN = re.compile(r"(?<=[?&]token=)[^&\s]+")


def redact_token(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def install_token_redaction() -> None:
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_token)
