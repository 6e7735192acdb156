import datetime as dt

import pytest

from evals.faults.clients import create_http_client
from evals.faults.workload import create_workload


@pytest.fixture
def http():
    with create_http_client() as http:
        yield http


@pytest.fixture
def workload(db, settings):
    """A few days of writes. Server processes run on the system clock, so this does too."""
    now = dt.datetime.now(dt.UTC)
    return create_workload(db, settings, now, seed="test", write_count=120)
