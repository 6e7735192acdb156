import pytest

from tests.coach.proactive.helpers import create_result, list_prompts, perform_weekly_squats
from tests.memory.helpers import report_injury
from tests.training.helpers import list_sets

SUCCESS = create_result(100)
MISS = create_result(100, reps=3, rir=0)
ZERO_RIR = create_result(100, rir=0)


def get_proposed_change(phone):
    return list_prompts(phone)[0]["proposal"]["comparison"]["changes"][0]


def get_squat_reps(phone):
    return list_sets(phone.get_next_exercise())[0]["target_reps"]


@pytest.fixture
def stall_prompt(phone, clock):
    perform_weekly_squats(phone, clock, SUCCESS, MISS, MISS)
    (prompt,) = list_prompts(phone)
    return prompt


def test_one_miss_raises_no_prompt(phone, clock):
    perform_weekly_squats(phone, clock, SUCCESS, MISS)

    assert list_prompts(phone) == []


def test_prompt_states_reduced_target(stall_prompt):
    assert "90 kg × 5" in stall_prompt["body"]


def test_rep_range_stays_until_approval(phone, stall_prompt):
    assert get_squat_reps(phone) == 5


def test_approval_changes_rep_range(phone, stall_prompt):
    phone.approve(stall_prompt["proposal"])

    assert get_squat_reps(phone) == 8


def test_stall_is_prompted_once(phone, stall_prompt, clock, run_jobs):
    clock.advance(days=1, hours=2)

    run_jobs()

    assert len(list_prompts(phone)) == 1


def test_lightened_session_does_not_repeat_a_stall_prompt(phone, stall_prompt, clock):
    squat_session = phone.get_next_session_with()
    phone.change_plan({"kind": "lighten_session"}, scope="session", session=squat_session)

    perform_weekly_squats(phone, clock, create_result(80))

    assert len(list_prompts(phone)) == 1


def test_second_stall_proposes_variant(phone, stall_prompt, clock):
    lighter_miss = create_result(90, reps=3, rir=0)

    perform_weekly_squats(phone, clock, lighter_miss, lighter_miss)

    assert get_proposed_change(phone)["kind"] == "replaced"


def test_two_sessions_at_zero_rir_raise_no_prompt(phone, clock):
    perform_weekly_squats(phone, clock, SUCCESS, ZERO_RIR, ZERO_RIR)

    assert list_prompts(phone) == []


def test_three_sessions_at_zero_rir_propose_rep_range(phone, clock):
    perform_weekly_squats(phone, clock, SUCCESS, *[ZERO_RIR] * 3)

    assert get_proposed_change(phone)["kind"] == "modified"


def test_continuing_plateau_is_not_prompted_every_session(phone, clock):
    perform_weekly_squats(phone, clock, SUCCESS, *[ZERO_RIR] * 5)

    assert len(list_prompts(phone)) == 1


def test_end_of_progression_proposes_harder_variant(new_phone):
    new_phone.onboard(equipment=[])
    session = new_phone.get_next_session()
    start = new_phone.create_start(session)
    logged_set = new_phone.create_set(session, "push_up", reps=20, rir=2)

    new_phone.sync(start, logged_set, new_phone.create_finish(start))

    assert get_proposed_change(new_phone)["before"]["exercise_id"] == "push_up"


def test_stall_beyond_daily_limit_is_sent_next_day(phone, clock, run_jobs):
    perform_weekly_squats(phone, clock, SUCCESS)
    report_injury(phone, "elbow")
    perform_weekly_squats(phone, clock, MISS)
    clock.advance(days=7)
    run_jobs()
    phone.perform_squats(MISS)
    assert [prompt for prompt in list_prompts(phone) if prompt["proposal"]] == []

    clock.advance(days=1, hours=2)
    run_jobs()

    assert list_prompts(phone)[0]["proposal"]["status"] == "pending"


def test_paused_lift_raises_no_prompt(phone, clock):
    perform_weekly_squats(phone, clock, SUCCESS, MISS)
    report_injury(phone, "knee")

    perform_weekly_squats(phone, clock, MISS)

    assert list_prompts(phone) == []


def test_misses_with_rising_reps_are_not_called_a_stall(phone, clock):
    perform_weekly_squats(phone, clock, SUCCESS, MISS, create_result(100, reps=4, rir=0))

    assert list_prompts(phone)[0]["body"].startswith("I set Back squat a little high")
