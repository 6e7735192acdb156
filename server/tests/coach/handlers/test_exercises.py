import pytest

from loadstar.coach.interpretation.types import Direction, Intent, Scope
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Muscle
from loadstar.training.engine.units import KG_PER_LB
from tests.coach.helpers import list_changes
from tests.training.helpers import create_swap, list_exercise_ids, list_sets, list_weights


def test_removal_for_today_stores_no_dislike(chat):
    chat.approve(chat.request(Intent.REMOVE_EXERCISE, "plank", scope=Scope.TODAY_ONLY))

    assert "plank" not in list_exercise_ids(chat.phone.get_next_session())
    assert chat.list_notes() == []


def test_listed_exercises_share_one_removal(chat):
    reply = chat.request(Intent.REMOVE_EXERCISE, "plank", "deadlift")

    assert {("plank", None), ("deadlift", None)} <= set(list_changes(reply))


def test_unplanned_exercise_offers_similar_planned_one(chat):
    reply = chat.request(Intent.REMOVE_EXERCISE, "front_squat")

    assert (reply["proposal"], reply["quick_replies"][0]) == (None, "Back squat")


def test_swap_chip_proposes_named_alternative(chat):
    card = chat.request(Intent.SWAP_EXERCISE, "back_squat")
    label = card["quick_replies"][0]

    replacement_id = dict(list_changes(chat.tap(card, label)))["back_squat"]

    assert load_catalogue()[replacement_id].name == label


def test_swap_names_missing_equipment(create_chat):
    chat = create_chat(equipment=["dumbbells"])

    reply = chat.request(Intent.SWAP_EXERCISE, "goblet_squat", replacement_id="leg_press")

    assert "Leg press needs machines" in reply["body"]
    assert reply["proposal"] is None


def test_swap_during_session_applies_to_that_session(chat, first_session):
    chat.phone.sync(chat.phone.create_start(first_session))

    assert chat.request(Intent.SWAP_EXERCISE, "back_squat")["proposal"]["scope"] == "session"


def test_approved_addition_joins_plan(chat):
    chat.approve(chat.request(Intent.ADD_EXERCISE, "hammer_curl"))

    assert "hammer_curl" in list_exercise_ids(*chat.phone.list_sessions())


def test_addition_that_time_limit_trims_is_explained(create_chat):
    chat = create_chat(session_minutes=20)
    chat.approve(chat.request(Intent.SHORTEN_SESSION, duration_minutes=10))

    reply = chat.request(Intent.ADD_EXERCISE, "plank", scope=Scope.TODAY_ONLY)

    assert reply["proposal"] is None
    assert "10 minutes" in reply["body"]


def test_adding_planned_exercise_offers_extra_set(chat):
    reply = chat.request(Intent.ADD_EXERCISE, "bench_press")

    assert (reply["proposal"], reply["quick_replies"][0]) == (None, "Add a set")


def test_weight_difference_is_in_users_unit(create_chat):
    chat = create_chat(weight_unit="lb")
    expected_kg = chat.phone.get_next_weight() + 10 * KG_PER_LB

    reply = chat.request(
        Intent.CHANGE_PRESCRIPTION, "back_squat", weight=10, is_weight_difference=True
    )
    chat.approve(reply)

    assert chat.phone.get_next_weight() == pytest.approx(expected_kg)
    assert f"{round(expected_kg / KG_PER_LB)} lb" in reply["body"]


def test_weight_far_above_best_is_questioned(chat):
    chat.phone.perform_squats({"kg": 100, "reps": 5, "rir": 2})

    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", weight=140)

    assert reply["proposal"] is None
    assert "100 kg" in reply["body"]


def test_confirmed_weight_is_proposed(chat):
    chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", weight=140)

    change = chat.send("yes")["proposal"]["comparison"]["changes"][0]

    assert list_weights(change["after"])[0] == 140


def test_direction_alone_moves_weight_one_step(chat):
    expected_kg = chat.phone.get_next_weight() + 2.5

    chat.approve(
        chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", direction=Direction.INCREASE)
    )

    assert chat.phone.get_next_weight() == expected_kg


def test_number_for_hold_is_seconds(chat):
    chat.approve(chat.request(Intent.CHANGE_PRESCRIPTION, "plank", weight=20))

    assert list_sets(chat.phone.get_next_exercise("plank"))[0]["target_duration_seconds"] == 20


@pytest.mark.parametrize("slots", [{"set_count": 11}, {"rep_count": 0}, {"weight": 501}])
def test_value_out_of_range_is_refused_with_bounds(chat, slots):
    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", **slots)

    assert reply["proposal"] is None
    assert "I can plan" in reply["body"]


def test_current_prescription_gives_no_card(chat):
    assert chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", rep_count=5)["proposal"] is None


@pytest.mark.parametrize(
    ("direction", "expected"), [(Direction.INCREASE, 2), (Direction.DECREASE, -2)]
)
def test_volume_changes_by_two_sets(create_chat, direction, expected):
    chat = create_chat(session_minutes=90)

    reply = chat.request(Intent.CHANGE_VOLUME, muscle=Muscle.CHEST, direction=direction)

    before, after = (reply["proposal"]["comparison"][side] for side in ("before", "after"))
    assert after["working_set_count"] - before["working_set_count"] == expected


def test_swap_spares_named_body_region(chat):
    reply = chat.request(Intent.SWAP_EXERCISE, "deadlift", text="something easier on my back")

    replacement = load_catalogue()[dict(list_changes(reply))["deadlift"]]
    assert "lower_back" not in replacement.body_regions


def test_easier_swap_is_an_easier_variant(create_chat):
    chat = create_chat(equipment=[])

    reply = chat.request(Intent.SWAP_EXERCISE, "push_up", text="is there an easier one")

    assert dict(list_changes(reply))["push_up"] in ("incline_push_up", "knee_push_up")


def test_addition_joins_the_named_session(create_chat):
    chat = create_chat(weekdays=[0, 1, 2, 3, 4], session_minutes=90)

    reply = chat.request(Intent.ADD_EXERCISE, "reverse_crunch", text="reverse crunch on pull day")

    assert "every Pull session" in reply["body"]


def test_weight_difference_without_an_exercise_can_mean_bodyweight(chat):
    question = chat.request(
        Intent.CHANGE_PRESCRIPTION,
        weight=10,
        is_weight_difference=True,
        direction=Direction.DECREASE,
    )

    reply = chat.tap(question, "I mean my bodyweight")

    assert [link["kind"] for link in reply["links"]] == ["phase_setup"]


def test_whole_session_gets_one_step_on_each_exercise(chat, first_session):
    question = chat.request(Intent.CHANGE_PRESCRIPTION, direction=Direction.INCREASE)

    reply = chat.tap(question, "The whole session")

    assert [before for before, _ in list_changes(reply)] == list_exercise_ids(first_session)


@pytest.fixture
def split_chat(create_chat):
    """A five-day split with the barbell row added to Legs."""
    chat = create_chat(weekdays=[0, 1, 2, 3, 4], session_minutes=90)
    legs = next(item for item in chat.phone.list_sessions() if item["name"] == "Legs")
    addition = {"kind": "add_exercise", "exercise_id": "barbell_row", "set_count": 2}
    chat.phone.change_plan(addition, session=legs, scope="template")
    return chat


def request_removal_from_legs(chat, **slots):
    text = "barbell row off leg day"
    return chat.request(Intent.REMOVE_EXERCISE, "barbell_row", text=text, **slots)


def test_removal_from_a_named_session_keeps_the_others(split_chat):
    reply = request_removal_from_legs(split_chat)

    assert reply["proposal"]["comparison"]["changes"][0]["session_names"] == ["Legs"]


def test_removal_from_a_named_session_lasts(split_chat):
    split_chat.approve(request_removal_from_legs(split_chat))

    legs = [item for item in split_chat.phone.list_sessions() if item["name"] == "Legs"]
    assert len(legs) > 1
    assert not any("barbell_row" in list_exercise_ids(session) for session in legs)


def test_removal_from_a_named_session_stores_no_dislike(split_chat):
    split_chat.approve(request_removal_from_legs(split_chat))

    assert split_chat.list_notes() == []


def test_removal_from_a_named_session_can_apply_once(split_chat):
    reply = request_removal_from_legs(split_chat, scope=Scope.TODAY_ONLY)

    assert reply["proposal"]["scope"] == "session"


def test_dropped_family_can_be_ruled_out_whole(create_chat):
    chat = create_chat(equipment=["dumbbells"])

    chat.tap(chat.send("drop lunges"), "No lunges of any kind")

    assert chat.list_notes() == ["Would rather not do: lunges"]


def test_complaint_about_light_work_never_lowers_it(chat):
    reply = chat.request(
        Intent.CHANGE_PRESCRIPTION,
        "back_squat",
        text="too easy",
        direction=Direction.INCREASE,
        rep_count=2,
    )

    assert reply["proposal"] is None


def test_heavier_dumbbell_restarts_high_reps(create_chat):
    chat = create_chat(equipment=["dumbbells"])
    chat.approve(chat.request(Intent.CHANGE_PRESCRIPTION, "goblet_squat", rep_count=19))

    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "goblet_squat", direction=Direction.INCREASE)

    assert list_sets(reply["proposal"]["comparison"]["changes"][0]["after"])[0]["target_reps"] == 8


def test_log_notation_changes_no_target(chat):
    reply = chat.request(Intent.CHANGE_PRESCRIPTION, "back_squat", text="60x5x3 @8", weight=60)

    assert reply["proposal"] is None


def test_higher_frequency_adds_the_exercise_to_another_day(create_chat):
    chat = create_chat(session_minutes=90)

    reply = chat.request(Intent.ADD_EXERCISE, "deadlift", text="deadlift twice a week")

    assert (None, "deadlift") in list_changes(reply)


def test_disliked_addition_offers_to_forget_the_note(chat):
    chat.approve(chat.request(Intent.REMOVE_EXERCISE, "plank"))

    chat.tap(chat.request(Intent.ADD_EXERCISE, "plank"), "Forget that note")

    assert chat.list_notes() == []


def test_bringing_back_a_variant_swaps_it_in(chat):
    chat.phone.perform_squats({})
    chat.phone.change_plan(
        create_swap("back_squat", "front_squat"),
        session=chat.phone.get_next_session_with("back_squat"),
    )

    assert ("front_squat", "back_squat") in list_changes(chat.send("bring the squats back in"))


def test_exact_name_outranks_a_variant_in_the_running_session(chat):
    session = chat.phone.get_next_session_with("incline_dumbbell_press")
    chat.phone.sync(chat.phone.create_start(session))

    assert ("bench_press", "bench_press") in list_changes(chat.send("make bench heavier"))


def test_dropping_push_ups_does_not_drop_a_dumbbell_press(create_chat):
    chat = create_chat(equipment=["dumbbells"], experience="new", session_minutes=40)

    assert chat.send("drop the push ups")["proposal"] is None


@pytest.mark.parametrize("names", [("hack squat", "back squat"), ("back squat", "hack squat")])
def test_substitution_replaces_the_planned_lift(chat, names):
    reply = chat.send(f"sub {names[0]} for {names[1]}")

    assert ("back_squat", "hack_squat") in list_changes(reply)


def test_easier_swap_with_no_easier_exercise_offers_a_lower_target(create_chat):
    chat = create_chat(
        experience="new", bodyweight_kg=120, equipment=[], weekdays=[0, 3], session_minutes=30
    )

    reply = chat.request(Intent.SWAP_EXERCISE, "incline_push_up", text="I can't do push-ups")

    assert list_changes(chat.tap(reply, "Lower the target")) == [("incline_push_up",) * 2]


@pytest.mark.parametrize(
    ("text", "expected"), [("more rear delts", "rear_delt"), ("more side delts", "lateral_raise")]
)
def test_volume_for_part_of_the_shoulder_trains_that_part(chat, text, expected):
    reply = chat.request(
        Intent.CHANGE_VOLUME, muscle=Muscle.SHOULDERS, direction=Direction.INCREASE, text=text
    )

    assert expected in {
        load_catalogue()[id_].movement_pattern for _, id_ in list_changes(reply) if id_
    }
