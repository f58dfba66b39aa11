"""Engine and session construction, named locks, and the errors that mean an outage."""

import orjson
import psycopg
from sqlalchemy import create_engine, exc, func, select
from sqlalchemy.orm import Session, sessionmaker

POOL_SIZE = 10
MAX_CONNECTION_COUNT = 20
POOL_TIMEOUT_SECONDS = 10

# With these libpq options, a host that drops packets fails a call before a device's 20 s timeout.
CONNECTION_TIMEOUTS = {
    "connect_timeout": 5,
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "keepalives_count": 3,
    "tcp_user_timeout": 10_000,
}

# The errors for which `is_outage` can be true.
OPERATIONAL_ERRORS = (exc.OperationalError, exc.TimeoutError, psycopg.OperationalError)
# Connection exception, insufficient resources and operator intervention.
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57")


def is_outage(error: BaseException) -> bool:
    """Return whether `error` comes from the database's state and not from the statement."""
    cause = error.orig if isinstance(error, exc.OperationalError) else error
    if isinstance(cause, psycopg.OperationalError):
        return cause.sqlstate is None or cause.sqlstate.startswith(OUTAGE_SQLSTATE_CLASSES)
    return isinstance(cause, exc.TimeoutError)


def create_session_factory(database_url: str) -> sessionmaker[Session]:
    engine = create_engine(
        database_url,
        pool_size=POOL_SIZE,
        max_overflow=MAX_CONNECTION_COUNT - POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Bound parameters contain password hashes and user text, which must not reach the log.
        hide_parameters=True,
        # jsonb returns 1e20 as an integer. orjson cannot write such an int, and reads a float.
        json_deserializer=orjson.loads,
        # JIT compilation of a pull's statement takes longer than running it.
        connect_args={"options": "-c timezone=UTC -c jit=off", **CONNECTION_TIMEOUTS},
    )
    # A push applies its whole batch in memory and flushes once, so autoflush is off.
    return sessionmaker(engine, autoflush=False, expire_on_commit=False)


def acquire_transaction_lock(session: Session, lock_name: str) -> None:
    """Wait for the advisory lock `lock_name`, and hold it until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))
