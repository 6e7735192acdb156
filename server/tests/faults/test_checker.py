import datetime as dt
from collections import Counter

import pytest
from sqlalchemy import delete, select

from evals.faults.checker import check_records
from loadstar.accounts.models import User
from loadstar.sync.service import sync_items
from loadstar.training.logs.models import LoggedSet
from loadstar.weigh_ins.models import WeighIn


@pytest.fixture
def check_workload(db, workload):
    """Applies the workload in order, and returns a function that checks it."""
    user = db.get_one(User, workload.user_id)
    sync_items(db, user, workload.device_id, workload.items, dt.datetime.now(dt.UTC))
    return lambda: check_records(db, user.id, [[item] for item in workload.items])


def test_applied_writes_pass(check_workload):
    result = check_workload()

    assert (result.lost_ids, result.duplicated_ids) == ([], [])


def test_missing_row_is_lost(db, check_workload):
    set_id = db.scalar(select(LoggedSet.id))
    db.execute(delete(LoggedSet).filter_by(id=set_id))

    assert check_workload().lost_ids == [set_id]


def test_wrong_final_value_is_lost(db, check_workload):
    weigh_in = db.scalar(select(WeighIn))
    weigh_in.kg += 0.1

    assert check_workload().lost_ids == [weigh_in.id]


def test_unapplied_write_behind_a_later_one_is_lost(db, workload, check_workload):
    write_counts = Counter(item.id for item in workload.items if item.entity == "logged_set")
    [(edited_id, _)] = write_counts.most_common(1)
    db.get_one(LoggedSet, edited_id).revision = 1

    assert check_workload().lost_ids == [edited_id]


def test_write_applied_twice_is_duplicated(db, check_workload):
    weigh_in = db.scalar(select(WeighIn))
    weigh_in.revision += 1

    assert check_workload().duplicated_ids == [weigh_in.id]


def test_row_that_no_write_names_is_duplicated(db, workload, check_workload):
    [weigh_in_id] = db.scalars(select(WeighIn.id).limit(1))
    other_items = [item for item in workload.items if item.id != weigh_in_id]

    assert check_records(db, workload.user_id, [other_items]).duplicated_ids == [weigh_in_id]
