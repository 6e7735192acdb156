import pytest

from loadstar.training.engine.history import estimate_one_rep_max
from tests.imports.helpers import create_file, create_row, import_file
from tests.weigh_ins.helpers import create_weigh_in


def get_volume(phone, muscle, week_index=0):
    muscles = phone.get("/progress")["volume_weeks"][week_index]["muscles"]
    return next(item for item in muscles if item["muscle"] == muscle)


def list_values(points):
    return [point["value"] for point in points]


def list_lift_values(phone):
    return [list_values(lift["points"]) for lift in phone.get("/progress")["trends"]["lifts"]]


def test_new_user_has_empty_trends(phone):
    assert phone.get("/progress")["trends"] == {"bodyweight": [], "lifts": [], "recovery": []}


def test_progress_requires_onboarding(new_phone):
    assert new_phone.client.get("/progress").json()["code"] == "not_onboarded"


def test_set_counts_fully_for_its_primary_muscle_and_half_for_a_secondary(phone, store_session):
    store_session({}, {}, {}, exercise_id="bench_press")

    assert get_volume(phone, "chest")["set_count"] == 3
    assert get_volume(phone, "triceps")["exercises"] == [
        {"exercise_id": "bench_press", "set_count": 3, "counted_set_count": 1.5}
    ]


def test_warmups_and_deleted_sets_do_not_count(phone, store_session):
    store_session({}, {"kind": "warmup"}, {"is_deleted": True})

    assert get_volume(phone, "quads")["set_count"] == 1


def test_failed_attempt_adds_no_volume(phone, store_session):
    store_session({}, {"reps": 0, "is_failed_attempt": True})

    assert get_volume(phone, "quads")["set_count"] == 1


@pytest.mark.parametrize(("adjustments", "expected"), [([], False), (["deload"], True)])
def test_deload_week_is_marked_as_scaled_down(phone, store_session, adjustments, expected):
    store_session({}, adjustments=adjustments)

    assert phone.get("/progress")["volume_weeks"][0]["is_scaled_down"] is expected


def test_sundays_sets_count_for_last_week(phone, store_session):
    store_session({}, days_ago=1)

    assert [get_volume(phone, "quads", index)["set_count"] for index in (0, 1)] == [0, 1]


def test_week_follows_the_users_time_zone(phone, user, db):
    user.time_zone = "Pacific/Honolulu"
    db.commit()

    assert phone.get("/progress")["volume_weeks"][0]["week_start"] == "2027-01-04"


def test_own_exercise_counts_for_recovery_but_for_no_muscle(phone, store_session):
    store_session({}, {}, exercise_id="own:Sled push")

    progress = phone.get("/progress")

    assert progress["recovery"]["score"] < 100
    assert not any(item["set_count"] for item in progress["volume_weeks"][0]["muscles"])


def test_muscle_lists_only_its_own_sets_of_the_week(phone, store_session):
    store_session(
        {"kg": 60}, {"kg": 62.5}, {"exercise_id": "back_squat"}, exercise_id="bench_press"
    )
    store_session({"kg": 50}, exercise_id="bench_press", days_ago=1)

    sessions = phone.get("/progress/muscles/triceps", date="2027-01-13")

    assert [[item["kg"] for item in session["sets"]] for session in sessions] == [[60, 62.5]]


def test_lift_point_is_the_weeks_best_e1rm(phone, store_session):
    store_session({"kg": 100, "reps": 5}, days_ago=7)
    store_session({"kg": 95, "reps": 8}, {"kg": 90, "reps": 8}, days_ago=5)

    assert list_lift_values(phone) == [[pytest.approx(estimate_one_rep_max(95, 8))]]


def test_set_above_12_reps_has_no_e1rm(phone, store_session):
    store_session({"kg": 60, "reps": 30}, {"kg": 30, "reps": 10})

    assert list_lift_values(phone) == [[pytest.approx(estimate_one_rep_max(30, 10))]]


@pytest.mark.parametrize(
    ("exercise_id", "weights", "expected"),
    [
        ("push_up", (0, 0), ("reps", [17, 20])),
        ("bench_press", (20, 20), ("reps", [17, 20])),
        ("bench_press", (20, 22.5), ("weight", [20, 22.5])),
    ],
)
def test_lift_without_an_e1rm_shows_its_best_sets(
    phone, store_session, exercise_id, weights, expected
):
    store_session({"kg": weights[0], "reps": 17}, exercise_id=exercise_id, days_ago=7)
    store_session({"kg": weights[1], "reps": 20}, exercise_id=exercise_id)

    [lift] = phone.get("/progress")["trends"]["lifts"]

    assert (lift["metric"], list_values(lift["points"])) == expected


def test_lift_that_rarely_has_an_e1rm_shows_its_reps(phone, store_session):
    for days_ago, reps in ((14, 12), (7, 15), (0, 18)):
        store_session({"reps": reps}, days_ago=days_ago)

    assert list_lift_values(phone) == [[12, 15, 18]]


def test_deload_is_left_out_of_the_strength_trend(phone, store_session):
    store_session({"kg": 90}, adjustments=["deload"])

    assert list_lift_values(phone) == []


def test_main_lifts_are_compounds_in_template_order_with_weighted_ones_first(phone, store_session):
    for exercise_id in ("push_up", "bench_press", "lateral_raise", "back_squat"):
        store_session({}, exercise_id=exercise_id)

    lifts = phone.get("/progress")["trends"]["lifts"]

    assert [lift["exercise_id"] for lift in lifts] == ["back_squat", "bench_press", "push_up"]


def test_barbell_lift_outside_the_plan_comes_before_a_machine_lift(phone, store_session):
    for exercise_id in ("lat_pulldown", "lat_pulldown", "front_squat"):
        store_session({}, exercise_id=exercise_id)

    lifts = phone.get("/progress")["trends"]["lifts"]

    assert [lift["exercise_id"] for lift in lifts] == ["front_squat", "lat_pulldown"]


def test_bodyweight_lifts_come_first_in_a_plan_without_weights(new_phone, store_session):
    new_phone.onboard(equipment=[])
    store_session({"kg": 8}, exercise_id="dumbbell_row")
    store_session({"kg": 0}, exercise_id="push_up")

    lifts = new_phone.get("/progress")["trends"]["lifts"]

    assert [lift["exercise_id"] for lift in lifts] == ["push_up", "dumbbell_row"]


def test_main_lift_has_its_all_time_bests(phone):
    phone.perform_squats({"kg": 100, "reps": 3}, {"kg": 90, "reps": 10})

    assert phone.get("/progress")["lift_bests"] == [
        {"exercise_id": "back_squat", "kg": 100, "e1rm_kg": pytest.approx(120)}
    ]


def test_bests_remain_after_13_weeks_without_training(phone):
    import_file(phone, create_file(create_row(weight=90, reps=10, date="2026-03-02 18:00:15")))

    assert [bests["kg"] for bests in phone.get("/progress")["lift_bests"]] == [90]


def test_bodyweight_point_is_the_weeks_mean(phone):
    phone.sync(
        create_weigh_in(phone, date="2027-01-04", kg=80),
        create_weigh_in(phone, date="2027-01-10", kg=81),
        create_weigh_in(phone, date="2027-01-11", kg=79),
    )

    assert list_values(phone.get("/progress")["trends"]["bodyweight"]) == [80.5, 79]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"rir": 0}, 81),
        ({"reps": 0, "is_failed_attempt": True}, 81),
        ({"rir": None}, 87),
        ({"rir": 3}, 91),
    ],
)
def test_harder_sets_lower_recovery_more(phone, store_session, fields, expected):
    store_session(*[fields] * 10)

    assert phone.get("/progress")["recovery"]["score"] == expected


def test_tab_leaves_out_data_older_than_13_weeks(phone, store_session):
    store_session({}, days_ago=12 * 7 + 1)

    progress = phone.get("/progress")

    assert (progress["trends"]["lifts"], progress["has_earlier_data"]) == ([], True)


def test_all_trends_cover_the_whole_log(phone, store_session):
    store_session({}, days_ago=250 * 7)
    store_session({})

    [lift] = phone.get("/progress/trends")["lifts"]

    assert [point["week_start"] for point in lift["points"]] == ["2022-03-28", "2027-01-11"]


def test_another_users_sets_are_not_shown(create_phone, store_session):
    other_phone = create_phone()
    other_phone.onboard()
    store_session({})

    assert get_volume(other_phone, "quads")["set_count"] == 0
    assert other_phone.get("/progress/muscles/quads", date="2027-01-11") == []
    assert other_phone.get("/progress/records") == []


@pytest.mark.parametrize(
    ("path", "params"),
    [
        ("/progress/muscles/quads", {"date": "9999-12-31"}),
        ("/progress/muscles/wings", {"date": "2027-01-11"}),
        ("/progress/exercise", {"exercise_id": "a\x00b"}),
        ("/progress/exercise/sessions", {"exercise_id": ""}),
    ],
)
def test_invalid_parameter_is_refused(phone, path, params):
    assert phone.client.get(path, params=params).status_code == 422
