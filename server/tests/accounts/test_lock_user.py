import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from loadstar.accounts.service import lock_user
from loadstar.accounts.tokens import authenticate_token, issue_token


@pytest.fixture
def concurrent_db(database):
    with database.session_factory() as session:
        session.execute(text("SET LOCAL lock_timeout = '100ms'"))
        yield session


def test_lock_blocks_second_lock_on_same_user(db, concurrent_db, user):
    lock_user(db, user.id)

    with pytest.raises(OperationalError, match="lock timeout"):
        lock_user(concurrent_db, user.id)


def test_lock_allows_foreign_key_inserts(db, concurrent_db, user, settings, clock):
    lock_user(db, user.id)

    token = issue_token(concurrent_db, settings, user, clock.now())

    assert authenticate_token(concurrent_db, settings, token, clock.now()).id == user.id
