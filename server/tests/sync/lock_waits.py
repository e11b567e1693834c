from time import monotonic

from sqlalchemy import text

TIMEOUT_SECONDS = 30
BLOCKED_SESSION_COUNT = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


def wait_for_blocked_sessions(engine, session_count):
    """Return once `session_count` sessions of `engine`'s database are waiting for a lock."""
    deadline = monotonic() + TIMEOUT_SECONDS
    # pg_stat_activity does not change within a transaction.
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while connection.scalar(BLOCKED_SESSION_COUNT) < session_count:
            assert monotonic() < deadline, f"Fewer than {session_count} sessions are blocked"
