"""Password hashing."""

import bcrypt

from shiftproof.schemas.accounts import MAX_PASSWORD_BYTES
from shiftproof.settings import Settings


def hash_password(settings: Settings, password: str) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(settings.bcrypt_rounds)).decode()


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        # Spend the same time as a real check, so that timing does not reveal which accounts exist.
        hash_password(settings, password)
        return False
    return bcrypt.checkpw(password.encode(), password_hash.encode())
