"""Counts the SQL statements that the API runs."""

from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(app):
    """Yield a list that receives the text of each statement run inside the block."""
    engine = app.state.session_factory.kw["bind"]
    statements = []

    def append_statement(connection, cursor, statement, parameters, context, executemany):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)


def count_statements(app, action):
    with record_statements(app) as statements:
        action()
    return len(statements)
