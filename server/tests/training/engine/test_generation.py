from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Equipment, Experience, LoadType
from loadstar.training.engine.generation import generate_template
from loadstar.training.engine.operations import ChangeSchedule
from tests.training.engine.changes import change_template, update_profile
from tests.training.factories import create_profile, create_state

FIVE_DAYS = (0, 1, 2, 4, 5)


def list_ids(template):
    return [slot.exercise_id for day in template.days for slot in day.slots]


def list_compound_ids(template):
    return [item for item in list_ids(template) if load_catalogue()[item].is_compound]


def generate_for_novice(**fields):
    return generate_template(create_profile(experience=Experience.NEW, **fields))


def test_novice_repeats_a_dumbbell_squat():
    template = generate_for_novice(equipment=frozenset({Equipment.DUMBBELLS}))

    assert list_ids(template).count("goblet_squat") == 2


def test_novice_with_a_bench_repeats_one_press():
    template = generate_for_novice(equipment=frozenset({Equipment.DUMBBELLS, Equipment.BENCH}))

    assert list_ids(template).count("dumbbell_bench_press") == 2


def test_heavy_novice_starts_with_at_most_14_sets_a_session():
    template = generate_for_novice(height_cm=163, bodyweight_kg=104, equipment=frozenset())

    assert max(day.set_count for day in template.days) == 14


def test_older_novice_starts_without_a_barbell():
    load_types = {
        load_catalogue()[item].load_type for item in list_ids(generate_for_novice(age=68))
    }

    assert LoadType.BARBELL not in load_types


def test_older_novice_gets_no_unsupported_lunge():
    assert "split_squat" not in list_ids(generate_for_novice(age=68, equipment=frozenset()))


def test_advanced_user_gets_no_basic_plank():
    template = generate_template(create_profile(experience=Experience.ADVANCED))

    assert "plank" not in list_ids(template)


def test_variation_differs_from_an_exercise_that_is_chosen_after_it():
    template = generate_template(create_profile(weekdays=FIVE_DAYS))

    assert list_ids(template).count("overhead_press") == 1


def test_familiar_bodyweight_exercise_is_a_variation_of_a_weighted_one():
    familiar_ids = frozenset({"lat_pulldown", "pull_up"})

    template = generate_template(
        create_profile(weekdays=FIVE_DAYS), familiar_exercise_ids=familiar_ids
    )

    assert familiar_ids <= set(list_ids(template))


def test_other_weekdays_keep_the_template():
    state = update_profile(create_state(), bodyweight_kg=45)

    changed = change_template(state, ChangeSchedule("change_schedule", {1, 3, 5}, 60))

    assert changed.template == state.template


def test_shorter_sessions_keep_every_compound_in_glp1_mode():
    state = create_state(create_profile(is_glp1_mode=True))

    changed = change_template(state, ChangeSchedule("change_schedule", {0, 2, 4}, 30))

    assert list_compound_ids(changed.template) == list_compound_ids(state.template)
