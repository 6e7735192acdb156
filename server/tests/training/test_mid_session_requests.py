from tests.training.helpers import get_exercise, list_weights


def request_weight(phone, session, kg):
    operation = {"kind": "modify_exercise", "exercise_id": "back_squat", "kg": kg}
    phone.change_plan(operation, scope="session", session=session)


def log_set(phone, session, index=0, **fields):
    phone.sync(phone.create_set(phone.get_session(session), index=index, **fields))


def list_squat_weights(phone, session):
    return list_weights(get_exercise(phone.get_session(session)))


def test_weight_requested_after_the_first_set_replaces_the_calibration(phone, first_session):
    log_set(phone, first_session, reps=5)

    request_weight(phone, first_session, 47.5)

    assert list_squat_weights(phone, first_session) == [57.5, 47.5, 47.5, 47.5]


def test_weight_requested_before_the_first_set_is_calibrated(phone, first_session):
    request_weight(phone, first_session, 60)

    log_set(phone, first_session, reps=20)

    assert list_squat_weights(phone, first_session) == [60, 75, 75, 75]


def test_weight_requested_after_a_miss_replaces_the_back_off(phone):
    phone.perform_squats({"kg": 100, "rir": 2})
    session = phone.get_next_session_with()
    log_set(phone, session, reps=3)

    request_weight(phone, session, 102.5)

    assert list_squat_weights(phone, session) == [102.5] * 4


def test_miss_after_a_requested_weight_backs_off(phone):
    phone.perform_squats({"kg": 100, "rir": 2})
    session = phone.get_next_session_with()
    log_set(phone, session)
    request_weight(phone, session, 100)

    log_set(phone, session, index=1, reps=3)

    assert list_squat_weights(phone, session) == [102.5, 100, 90, 90]
