from loadstar.exercises.catalogue import load_catalogue
from tests.training.helpers import create_swap, get_exercise, list_exercise_ids


def list_alternatives(phone, session, exercise_id):
    path = f"/sessions/{session['id']}/exercises/{exercise_id}/alternatives"
    return [item["exercise"] for item in phone.get(path)]


def test_alternatives_are_eligible_and_not_in_the_session(new_phone):
    new_phone.onboard(equipment=["barbell", "rack"], disliked_exercise_ids=["front_squat"])
    session = new_phone.get_next_session()

    ids = {item["exercise_id"] for item in list_alternatives(new_phone, session, "back_squat")}

    required = {code for item in ids for code in load_catalogue()[item].required_equipment}
    assert ids
    assert ids.isdisjoint({"front_squat", *list_exercise_ids(session)})
    assert required <= {"barbell", "rack"}


def test_closest_alternative_is_a_loaded_lift_of_the_same_movement(phone, first_session):
    closest_id = list_alternatives(phone, first_session, "bench_press")[0]["exercise_id"]

    closest = load_catalogue()[closest_id]
    assert (closest.movement_pattern, closest.has_external_load) == ("horizontal_push", True)


def test_alternative_shows_the_sets_that_approval_plans(phone, first_session):
    alternative = list_alternatives(phone, first_session, "back_squat")[0]
    replacement_id = alternative["exercise_id"]

    swap = create_swap("back_squat", replacement_id)
    phone.change_plan(swap, scope="session", session=first_session)

    assert get_exercise(phone.get_session(first_session), replacement_id) == alternative


def test_alternatives_for_an_unknown_exercise_are_refused(phone, first_session):
    response = phone.client.get(f"/sessions/{first_session['id']}/exercises/%00/alternatives")

    assert response.status_code == 422
