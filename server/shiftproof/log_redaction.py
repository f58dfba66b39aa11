"""Keeps query strings, which hold the socket's token and OIDC codes, out of Uvicorn's logs."""

import logging
import re

QUERY_PATTERN = re.compile(r"\?\S+")


def redact_query(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            QUERY_PATTERN.sub("?[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def install_query_redaction() -> None:
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_query)
    # Authlib logs PKCE verifiers at the debug level.
    logging.getLogger("authlib").setLevel(logging.INFO)
