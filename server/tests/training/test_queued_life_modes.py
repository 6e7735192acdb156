"""Several life modes in one plan. Today is Monday 11 January."""

from tests.training.helpers import count_working_sets, create_life_mode


def create_period(mode, start_day, end_day, **fields):
    dates = {"start_date": f"2027-01-{start_day}", "end_date": f"2027-01-{end_day}"}
    return create_life_mode(mode, **dates, **fields)


def list_periods(phone):
    """(mode, start day, end day) for each unfinished life mode."""
    return [
        (item["mode"], int(item["start_date"][-2:]), int(item["end_date"][-2:]))
        for item in phone.get("/plan")["life_modes"]
    ]


def test_second_trip_is_queued_behind_a_running_one(phone):
    phone.change_plan(create_period("travel", 11, 15))

    phone.change_plan(create_period("travel", 20, 25))

    assert list_periods(phone) == [("travel", 11, 15), ("travel", 20, 25)]


def test_each_life_mode_scales_only_its_own_sessions(phone):
    phone.change_plan(create_period("busy", 18, 20))

    phone.change_plan(create_period("travel", 11, 13))

    adjustments = [session["adjustments"] for session in phone.list_sessions()[:5]]
    assert adjustments == [["travel"], [], [], ["busy"], []]


def test_trip_resumes_after_an_illness_within_it(phone):
    phone.change_plan(create_period("travel", 11, 25))

    phone.change_plan(create_period("illness", 13, 16))

    assert list_periods(phone) == [("travel", 11, 13), ("illness", 13, 16), ("travel", 16, 25)]


def test_trip_resumes_at_once_when_an_illness_within_it_ends_early(phone, clock):
    phone.change_plan(create_period("travel", 11, 25), create_period("illness", 13, 18))
    clock.advance(days=4)

    phone.change_plan({"kind": "end_life_mode"})

    assert list_periods(phone) == [("travel", 15, 25)]


def test_cancelling_a_life_mode_within_a_trip_restores_the_trip(phone):
    phone.change_plan(create_period("travel", 11, 25), create_period("busy", 13, 18))

    phone.change_plan({"kind": "end_life_mode", "start_date": "2027-01-13"})

    assert list_periods(phone) == [("travel", 11, 25)]


def test_trip_takes_the_days_that_a_shortened_illness_frees(phone):
    phone.change_plan(create_period("travel", 11, 25), create_period("illness", 11, 18))

    phone.change_plan(create_period("illness", 11, 14, replaced_start_date="2027-01-11"))

    assert list_periods(phone) == [("illness", 11, 14), ("travel", 14, 25)]


def test_delayed_trip_resumes_no_earlier_than_its_own_start(phone):
    phone.change_plan(create_period("travel", 15, 25), create_period("illness", 11, 18))

    phone.change_plan({"kind": "end_life_mode"})

    assert list_periods(phone) == [("travel", 15, 25)]


def test_trip_that_only_follows_an_illness_keeps_its_dates(phone):
    phone.change_plan(create_period("illness", 11, 18), create_period("travel", 18, 25))

    phone.change_plan({"kind": "end_life_mode"})

    assert list_periods(phone) == [("travel", 18, 25)]


def test_illness_within_a_trip_keeps_its_equipment(phone):
    phone.change_plan(create_period("travel", 11, 25, equipment=["bands"]))

    phone.change_plan(create_period("illness", 11, 18))

    assert phone.get("/plan")["life_modes"][0]["equipment"] == ["bands"]


def test_full_rest_that_becomes_light_training_has_the_trips_equipment(phone):
    phone.change_plan(create_period("travel", 11, 25, equipment=["bands"]))
    phone.change_plan(create_period("illness", 11, 18, is_full_rest=True))

    phone.change_plan(create_period("illness", 11, 18, replaced_start_date="2027-01-11"))

    assert phone.get("/plan")["life_modes"][0]["equipment"] == ["bands"]


def test_first_session_after_each_illness_is_lightened(phone):
    phone.change_plan(create_period("illness", 11, 13), create_period("illness", 18, 20))

    adjustments = [session["adjustments"] for session in phone.list_sessions()[:5]]

    returning = ["return_from_illness"]
    assert adjustments == [["illness"], returning, [], ["illness"], returning]


def test_earlier_end_date_of_the_same_mode_shortens_it(phone):
    phone.change_plan(create_period("travel", 11, 25))

    phone.change_plan(create_period("travel", 11, 15))

    assert list_periods(phone) == [("travel", 11, 15)]


def test_planned_life_mode_can_move_to_other_dates(phone):
    phone.change_plan(create_period("travel", 13, 15))

    phone.change_plan(create_period("travel", 20, 25, replaced_start_date="2027-01-13"))

    assert list_periods(phone) == [("travel", 20, 25)]


def test_ending_a_later_life_mode_keeps_the_running_one(phone):
    phone.change_plan(create_period("travel", 11, 15), create_period("busy", 20, 25))

    phone.change_plan({"kind": "end_life_mode", "start_date": "2027-01-20"})

    assert list_periods(phone) == [("travel", 11, 15)]


def test_undo_removes_only_the_queued_life_mode(phone):
    phone.change_plan(create_period("travel", 11, 15))
    proposal = phone.propose(create_period("busy", 20, 25))
    phone.approve(proposal)

    phone.client.post(f"/proposals/{proposal['id']}/undo").raise_for_status()

    assert list_periods(phone) == [("travel", 11, 15)]


def test_card_shows_a_queued_life_mode_beside_the_usual_week(phone):
    usual_set_count = count_working_sets(*phone.list_sessions()[:3])
    phone.change_plan(create_period("illness", 11, 15, is_full_rest=True))

    comparison = phone.propose(create_period("busy", 13, 25))["comparison"]

    set_counts = [comparison[side]["working_set_count"] for side in ("before", "after")]
    assert set_counts == [usual_set_count, round(usual_set_count * 0.6)]
