from tests.training.helpers import count_working_sets, create_life_mode
from tests.upkeep.helpers import list_messages, perform_next_session, set_time


def list_bodies(phone):
    return [message["body"] for message in list_messages(phone, "proactive")]


def test_end_of_travel_names_what_came_back(phone, clock, run_jobs):
    phone.change_plan(create_life_mode("travel", equipment=["dumbbells"]))
    set_time(clock, "2027-01-18T08:00")

    run_jobs()

    (body,) = list_bodies(phone)
    assert f"{count_working_sets(*phone.list_sessions()[:3])} working sets" in body
    assert "ack squat" in body


def test_end_of_life_mode_is_announced_once(phone, clock, run_jobs):
    phone.change_plan(create_life_mode())

    for day in (17, 18, 19, 20):
        set_time(clock, f"2027-01-{day}T08:00")
        run_jobs()

    assert len(list_bodies(phone)) == 1


def test_end_of_illness_mentions_lighter_session(phone, clock, run_jobs):
    phone.change_plan(create_life_mode("illness", is_full_rest=True))
    set_time(clock, "2027-01-18T08:00")

    run_jobs()

    assert "10% lighter" in list_bodies(phone)[0]


def test_extended_life_mode_is_not_announced_as_ended(phone, clock, run_jobs):
    phone.change_plan(create_life_mode())
    set_time(clock, "2027-01-14T07:00")
    phone.change_plan(create_life_mode(end_date="2027-01-25"))
    clock.advance(hours=1)

    run_jobs()

    assert list_bodies(phone) == []


def test_first_session_after_months_is_welcomed_once(phone, clock):
    perform_next_session(phone)
    clock.advance(days=70)
    start = phone.create_start(phone.get_next_session())

    phone.sync(start)
    phone.sync(phone.create_finish(start))

    (body,) = list_bodies(phone)
    assert "10%" in body


def test_short_break_gets_no_comment(phone, clock):
    perform_next_session(phone)
    clock.advance(days=21)

    phone.sync(phone.create_start(phone.get_next_session()))

    assert list_bodies(phone) == []
