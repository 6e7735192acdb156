import pytest
from sqlalchemy import event

from loadstar.coach.proactive import sessions
from tests.coach.proactive.helpers import create_result, list_prompts, perform_weekly_squats


@pytest.fixture
def session(phone, clock):
    """The next session with squats, after a first result of 100 kg × 5."""
    phone.perform_squats(create_result(100))
    clock.advance(days=2)
    return phone.get_next_session_with("back_squat")


def test_first_result_raises_no_prompt(phone, session):
    assert list_prompts(phone) == []


def test_prompt_states_set_and_estimates(phone, session):
    phone.perform_squats(create_result(102.5))

    (prompt,) = list_prompts(phone)
    assert all(fact in prompt["body"] for fact in ("102.5 kg × 5", "116.7 kg", "119.6 kg"))


@pytest.mark.parametrize("result", [create_result(100), create_result(60, reps=30)])
def test_result_that_is_no_record_raises_no_prompt(phone, session, result):
    phone.perform_squats(result)

    assert list_prompts(phone) == []


def test_unfinished_session_raises_no_prompt(phone, session):
    phone.sync(phone.create_set(session, **create_result(105)))

    assert list_prompts(phone) == []


def test_records_of_one_session_share_message(phone, clock):
    for kg in (60, 65):
        clock.advance(days=2)
        session = phone.get_next_session_with("back_squat")
        start = phone.create_start(session)
        lifts = ("back_squat", "bench_press")
        sets = [phone.create_set(session, lift, **create_result(kg)) for lift in lifts]
        phone.sync(start, *sets, phone.create_finish(start))

    (prompt,) = list_prompts(phone)
    assert prompt["body"].count("65 kg × 5") == 2


def test_resent_finish_raises_no_second_prompt(phone, session, clock):
    items = phone.create_workout(session, create_result(105))
    phone.sync(*items)
    clock.advance(days=1)

    phone.sync(*items)

    assert len(list_prompts(phone)) == 1


def test_set_that_arrives_after_finish_raises_prompt(phone, session):
    start, logged_set, finish = phone.create_workout(session, create_result(105))
    phone.sync(start, finish)

    phone.sync(logged_set)

    assert len(list_prompts(phone)) == 1


def test_old_session_raises_no_prompt(phone, session, clock):
    items = phone.create_workout(session, create_result(105))
    clock.advance(days=4)

    phone.sync(*items)

    assert list_prompts(phone) == []


def test_third_prompt_of_day_is_not_sent(phone, session):
    for kg in (105, 110, 115):
        phone.perform_squats(create_result(kg))

    assert len(list_prompts(phone)) == 2


def test_record_is_sent_after_other_prompt_of_day(phone, clock):
    miss = create_result(100, reps=3)
    perform_weekly_squats(phone, clock, create_result(100), miss, miss)

    phone.perform_squats(create_result(105))

    assert len(list_prompts(phone)) == 2


def test_failing_prompt_does_not_lose_log(phone, session, monkeypatch):
    monkeypatch.setattr(sessions, "send_record_prompt", lambda *_: 1 / 0)

    phone.perform_squats(create_result(105))

    assert phone.get_session(session)["status"] == "done"


def test_sync_of_single_set_reads_no_coach_table(phone, session, shared_app):
    item = phone.create_set(session, **create_result(105))
    engine = shared_app.state.database.engine
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    phone.sync(item)
    event.remove(engine, "before_cursor_execute", record_statement)

    assert [text for text in statements if "coach_threads" in text or "sent_prompts" in text] == []


def test_small_dumbbell_record_states_only_the_set(new_phone, clock):
    new_phone.onboard(equipment=["dumbbells"])
    for reps in (8, 9):
        clock.advance(days=2)
        session = new_phone.get_next_session_with("dumbbell_floor_press")
        start = new_phone.create_start(session)
        result = new_phone.create_set(session, "dumbbell_floor_press", kg=4, reps=reps, rir=1)
        new_phone.sync(start, result, new_phone.create_finish(start))

    assert list_prompts(new_phone)[0]["body"] == (
        "Dumbbell floor press at 4 kg each × 9 is your best yet. Small steps like that add up."
    )
