"""Run `python -m shiftproof.rotate_epoch` after restoring a backup, before starting the API.

Devices then resend the recent work that the backup missed, and pull afresh.
"""

from sqlalchemy import func, update

from shiftproof.database import create_session_factory
from shiftproof.jobs.deletions import postpone_redaction
from shiftproof.models.streams import Stream
from shiftproof.settings import DatabaseSettings


def rotate_epochs(database_url: str) -> int:
    """Give every stream a new epoch, and return the number of streams."""
    session_factory = create_session_factory(database_url)
    with session_factory() as session:
        postpone_redaction(session)
    with session_factory.begin() as session:
        statement = update(Stream).values(epoch=func.gen_random_uuid())
        return session.connection().execute(statement).rowcount


if __name__ == "__main__":
    stream_count = rotate_epochs(DatabaseSettings().database_url)
    print(f"Changed the epoch of {stream_count} streams.")
