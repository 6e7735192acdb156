import pytest
from sqlalchemy import select

from dev.seed import HISTORY_LOGIN, KEPT_MESSAGE_COUNT, TRAVEL_LOGIN, seed_test_logins
from dev.seed_photos import WAIST_RATIOS_BY_AGE
from loadstar.jobs.models import JobRun
from tests.media.helpers import download_photo


@pytest.fixture
def create_seeded_phone(db, settings, clock, create_phone, create_user):
    seed_test_logins(db, settings.media_directory, clock.now())
    db.commit()
    return lambda login: create_phone(create_user(login.email))


def test_travel_login_is_travelling_with_injury(create_seeded_phone):
    phone = create_seeded_phone(TRAVEL_LOGIN)

    assert [item["mode"] for item in phone.get("/plan")["life_modes"]] == ["travel"]
    assert [item["kind"] for item in phone.get("/memory")["items"]] == ["injury"]


def test_history_login_has_short_read_thread(create_seeded_phone):
    page = create_seeded_phone(HISTORY_LOGIN).get("/coach/messages")

    assert (len(page["messages"]), page["unread_count"]) == (KEPT_MESSAGE_COUNT, 0)


def test_history_login_has_distinct_progress_photos(create_seeded_phone):
    phone = create_seeded_phone(HISTORY_LOGIN)

    jpegs = {download_photo(phone.client, photo["id"]) for photo in phone.get("/progress-photos")}

    assert len(jpegs) == len(WAIST_RATIOS_BY_AGE)


def test_jobs_that_are_due_after_seeding_succeed(create_seeded_phone, db, run_jobs):
    run_jobs()

    assert db.scalars(select(JobRun.job_name).where(JobRun.failure_count > 0)).all() == []
