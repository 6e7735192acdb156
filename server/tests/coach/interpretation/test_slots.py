import datetime as dt

import pytest

from loadstar.coach.interpretation.slots import extract_all_slots, extract_slots
from loadstar.coach.interpretation.types import Intent

TODAY = dt.date(2027, 1, 13)


def get_best_id(mention):
    return mention.candidate_ids[0]


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("drop the squats", "back_squat"),
        ("drop the sqauts", "back_squat"),
        ("no more RDLs", "romanian_deadlift"),
        ("bin the bulgarians", "bulgarian_split_squat"),
        ("lose the incline db press", "incline_dumbbell_press"),
        ("remove incline dumbbell curls", "incline_curl"),
        ("remove leg curls", "seated_leg_curl"),
    ],
)
def test_exercise_resolves_to_catalogue_id(text, expected_id):
    assert get_best_id(extract_slots(Intent.REMOVE_EXERCISE, text, TODAY).exercise) == expected_id


def test_family_name_lists_every_variant():
    mention = extract_slots(Intent.REMOVE_EXERCISE, "no lunges", TODAY).exercise

    assert {"dumbbell_lunge", "barbell_lunge", "reverse_lunge"} <= set(mention.candidate_ids)


def test_listed_exercises_are_all_returned():
    slots = extract_slots(Intent.REMOVE_EXERCISE, "drop dips and planks", TODAY)

    assert [mention.text for mention in (slots.exercise, *slots.other_exercises)] == [
        "dips",
        "planks",
    ]


@pytest.mark.parametrize("text", ["three weeks in a row", "can you raise it", "good morning"])
def test_ordinary_word_is_not_an_exercise(text):
    assert extract_all_slots(text, TODAY).exercise is None


@pytest.mark.parametrize(
    "text",
    [
        "swap squats for leg press",
        "replace squats with leg press",
        "leg press instead of squats",
        "instead of squats can I do leg press",
        "I'd rather do leg press than squats",
        "sub in leg press for squats",
        "squats out, leg press in",
        "could leg press take the place of my usual squats",
        "can I sub leg press for squats",
        "substitute squats with leg press",
        "do leg press where we normally do squats",
    ],
)
def test_swap_distinguishes_exercise_from_replacement(text):
    slots = extract_slots(Intent.SWAP_EXERCISE, text, TODAY)

    assert (slots.exercise.text, slots.replacement.text) == ("squats", "leg press")


def test_equipment_names_the_replacement():
    slots = extract_slots(Intent.SWAP_EXERCISE, "swap bench for dumbbells", TODAY)

    assert get_best_id(slots.replacement) == "dumbbell_bench_press"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("make squats 5x3", (5, 3, None)),
        ("four sets of 12 on curls", (4, 12, None)),
        ("4 sets of curls instead of 3", (4, None, None)),
        ("bench 3x8 at 82.5kg", (3, 8, 82.5)),
        ("take squats from 100 to 90", (None, None, 90)),
        ("bring the reps on rows up to 15", (None, 15, None)),
        ("deadlift 140 for 5", (None, 5, 140)),
        ("let me use the 12s on curls", (None, None, 12)),
        ("make lateral raises 4 kg for 12 reps", (None, 12, 4)),
        ("80 kg on squats is a grind, can we try 70", (None, None, 70)),
        ("sets of 15 on leg press are awful, can we do 10", (None, 10, None)),
    ],
)
def test_prescription_numbers_are_assigned(text, expected):
    slots = extract_slots(Intent.CHANGE_PRESCRIPTION, text, TODAY)

    assert (slots.set_count, slots.rep_count, slots.weight) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("add 5 kg to my squat", True),
        ("take 10 lbs off bench", True),
        ("drop my squat by 5", True),
        ("put 5 kg on my squat", True),
        ("put 100 kg on my squat", False),
        ("drop my squat to 80 kg", False),
    ],
)
def test_weight_difference_is_detected(text, expected):
    assert extract_slots(Intent.CHANGE_PRESCRIPTION, text, TODAY).is_weight_difference is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("weighed in at 81.4kg", (81.4, "kg")),
        ("down 2 lbs, 178 lbs today", (178, "lb")),
        ("scale says 81,5", (81.5, None)),
        ("finally under 200! 199.4", (199.4, None)),
        ("12 stone 4", (172, "lb")),
    ],
)
def test_body_weight_keeps_typed_unit(text, expected):
    slots = extract_slots(Intent.LOG_WEIGHT, text, TODAY)

    assert (slots.weight, slots.weight_unit) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("only got 25 mins", 25),
        ("half an hour tops", 30),
        ("forty five minutes", 45),
        ("30 minutes instead of an hour", 30),
        ("out the door in 20", 20),
        ("an hour and a quarter", 75),
        ("running 15 minutes late", None),
    ],
)
def test_duration_is_read_in_minutes(text, expected):
    assert extract_slots(Intent.SHORTEN_SESSION, text, TODAY).duration_minutes == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("twice a week", 2), ("go from 3 days to 4", 4), ("5 days is too many, make it three", 3)],
)
def test_days_per_week_is_the_new_value(text, expected):
    assert extract_slots(Intent.CHANGE_SCHEDULE, text, TODAY).days_per_week == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("more back work", ("back", "increase")),
        ("cut back on triceps", ("triceps", "decrease")),
        ("not enough hammies", ("hamstrings", "increase")),
        ("way too much ab work", ("core", "decrease")),
        ("my calves look like toothpicks", ("calves", "increase")),
        ("change my chest volume", ("chest", None)),
    ],
)
def test_volume_request_has_muscle_and_direction(text, expected):
    slots = extract_slots(Intent.CHANGE_VOLUME, text, TODAY)

    assert (slots.muscle, slots.direction) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("my sholder hurts", "shoulder"),
        ("did my back in", "lower_back"),
        ("pain by my shoulder blade", "upper_back"),
        ("shoulder press hurt my wrist", "wrist"),
        ("not my knee, my hip", "hip"),
        ("it's not my knee, just the back", "lower_back"),
    ],
)
def test_body_region_is_read(text, expected):
    assert extract_slots(Intent.REPORT_INJURY, text, TODAY).body_region == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("just bought a kettlebell", "gained"),
        ("the cable machine is broken", "lost"),
        ("I don't have a squat rack anymore", "lost"),
        ("only dumbbells here", "only"),
        ("no equipment at all", "only"),
    ],
)
def test_equipment_change_is_read(text, expected):
    assert extract_slots(Intent.CHANGE_EQUIPMENT, text, TODAY).equipment_change == expected


def test_missing_equipment_is_a_subset_of_named_equipment():
    slots = extract_slots(Intent.CHANGE_EQUIPMENT, "no barbell, just dumbbells", TODAY)

    assert (slots.equipment, slots.missing_equipment) == (("barbell", "dumbbells"), ("barbell",))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("done bulking, time to lean out", "cut"),
        ("switch from a cut to a bulk", "bulk"),
        ("stop cutting", None),
        ("I don't want to gain or lose", "maintain"),
        ("tired of being scrawny", "bulk"),
    ],
)
def test_goal_is_not_the_phase_being_left(text, expected):
    assert extract_slots(Intent.CHANGE_PHASE, text, TODAY).goal == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I love dips", "like"),
        ("not a fan of dips", "dislike"),
        ("can't stand dips", "dislike"),
        ("I don't hate dips", None),
    ],
)
def test_sentiment_respects_negation(text, expected):
    assert extract_slots(Intent.STATE_PREFERENCE, text, TODAY).sentiment == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("no dips today", "today_only"), ("no dips from now on", "from_now_on"), ("no dips", None)],
)
def test_scope_is_set_only_when_stated(text, expected):
    assert extract_slots(Intent.REMOVE_EXERCISE, text, TODAY).scope == expected


def test_weekdays_are_numbered_from_monday():
    slots = extract_slots(Intent.STATE_CONSTRAINT, "never on Fridays or weekends", TODAY)

    assert slots.weekdays == (4, 5, 6)


def test_bare_number_in_answer_has_no_unit():
    slots = extract_all_slots("make it 4", TODAY)

    assert (slots.number, slots.weight, slots.set_count, slots.days_per_week) == (
        4,
        None,
        None,
        None,
    )


def test_day_in_answer_fills_both_dates():
    slots = extract_all_slots("saturday", TODAY)

    assert slots.session_date == slots.end_date == dt.date(2027, 1, 16)


def test_pronoun_one_is_not_a_quantity():
    slots = extract_slots(Intent.CHANGE_PRESCRIPTION, "push ups, is there an easier one", TODAY)

    assert slots.rep_count is None


def test_bench_as_equipment_is_not_the_exercise():
    slots = extract_slots(Intent.ASK_TECHNIQUE, "I don't have a bench, how do I do rows", TODAY)

    assert slots.exercise.text == "rows"


def test_failed_reps_ask_for_less_and_name_no_weight():
    text = "I only get 6 on the press before my arms give up, am I weak"

    slots = extract_slots(Intent.CHANGE_PRESCRIPTION, text, TODAY)

    assert (slots.direction, slots.weight, slots.rep_count) == ("decrease", None, None)


def test_logged_set_keeps_its_numbers():
    slots = extract_slots(Intent.LOG_SETS, "I did 100 for 5 on squats, felt good", TODAY)

    assert (slots.weight, slots.rep_count) == (100, 5)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("chained to my desk for a month", "busy"), ("in Lisbon for work", "travel")],
)
def test_work_means_busy_unless_another_mode_fits(text, expected):
    assert extract_slots(Intent.START_LIFE_MODE, text, TODAY).mode == expected


def test_rescheduled_day_is_the_source():
    slots = extract_slots(Intent.MOVE_SESSION, "rescheduling tonight", TODAY)

    assert (slots.source_date, slots.session_date) == (TODAY, None)


def test_next_week_after_for_is_a_length():
    slots = extract_slots(Intent.START_LIFE_MODE, "busy for the next week", TODAY)

    assert slots.end_date == TODAY + dt.timedelta(days=7)
