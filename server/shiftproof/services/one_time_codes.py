"""Codes that are sent by mail and typed by hand."""

import hmac
import re
import secrets

from shiftproof.settings import Settings

# Omits the characters that are mistaken for each other: 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_COUNT = 2
GROUP_LENGTH = 5


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(GROUP_COUNT)
    )


def hash_secret(settings: Settings, secret: str) -> str:
    """The digest is keyed, because a short value can be searched for in a database dump."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"secret:{secret}".encode(), "sha256").hex()


def hash_code(settings: Settings, code: str) -> str:
    """Return a digest that ignores case, whitespace and hyphens."""
    return hash_secret(settings, re.sub(r"[\s-]", "", code).upper())
