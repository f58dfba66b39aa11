"""Keeps the secrets in the URLs of the socket and the OIDC callback out of Uvicorn's logs."""

import logging
import re

TOKEN_PATTERN = re.compile(r"([?&](?:token|code|state|session_state)=)[^&\s]+")


def redact_token(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_PATTERN.sub(r"\1[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def install_token_redaction() -> None:
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_token)
    # Authlib logs PKCE verifiers at the debug level.
    logging.getLogger("authlib").setLevel(logging.INFO)
