"""Engine and session construction."""

from sqlalchemy import create_engine
from sqlalchemy.orm import Session, sessionmaker


def create_session_factory(database_url: str) -> sessionmaker[Session]:
    engine = create_engine(
        database_url,
        pool_size=10,
        max_overflow=10,
        pool_pre_ping=True,
        # Bound parameters contain password hashes and user text, which must not reach the log.
        hide_parameters=True,
        # JIT compilation of a pull's statement takes longer than running it.
        connect_args={"options": "-c timezone=UTC -c jit=off"},
    )
    # A push applies its whole batch in memory and flushes once, so autoflush is off.
    return sessionmaker(engine, autoflush=False, expire_on_commit=False)
