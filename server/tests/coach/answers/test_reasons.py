import datetime as dt

import pytest

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.reasons.decisions import DecisionInputs, Load, TargetChange
from loadstar.coach.interpretation.types import DateRange, Direction, Intent, Scope
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion, Muscle
from loadstar.memory.models import MemoryItem, MemoryKind
from loadstar.training.engine.reasons import Trend
from loadstar.training.engine.targets import TargetRule
from tests.imports.helpers import create_file, create_row, import_file
from tests.training.helpers import create_life_mode, create_swap


@pytest.fixture
def ask_why(ask):
    def get_text(text="why did my squat go down?", exercise_id="back_squat"):
        return ask(Intent.ASK_REASON, text, exercise_id).text

    return get_text


@pytest.fixture
def stall(log_squats):
    """Misses at 102.5 kg on 18 and 25 January."""
    log_squats(100, 5, 5, 5)
    log_squats(102.5, 5, 5, 3)
    log_squats(102.5, 5, 4, 4)


def test_decrease_has_its_date_and_both_targets(stall, ask_why):
    assert "on Monday 25 January, from 102.5 kg × 5 to 92.5 kg × 5" in ask_why()


def test_stall_lists_the_sets_of_both_sessions(stall, ask_why):
    assert (
        "102.5 kg × 5, 5, 3 on Monday 18 January and 102.5 kg × 5, 4, 4 on Monday 25 January"
    ) in ask_why()


def test_decrease_is_found_behind_a_later_increase(stall, log_squats, ask_why):
    log_squats(92.5, 5, 5, 5)

    assert "from 102.5 kg × 5 to 92.5 kg × 5" in ask_why()


def test_older_change_is_followed_by_the_current_target(stall, log_squats, ask_why):
    log_squats(92.5, 5, 5, 5)

    assert ask_why().endswith("It’s now 95 kg × 5.")


def test_decision_superseded_within_its_session_is_not_a_decrease(log_squats, ask_why):
    log_squats(100, 5, 5, 5)
    log_squats(102.5, 5, 5, 3)

    assert ask_why().startswith("I can’t see a drop in your back squat target")


def test_decision_from_deleted_sets_is_not_a_decrease(phone, log_squats, ask_why):
    log_squats(100, 5, 5, 5)
    (item,) = log_squats(50, 5)
    phone.sync(phone.create_edit(item, is_deleted=True))

    assert "52.5 kg" not in ask_why()


def test_decrease_after_a_break_names_the_break(phone, clock, log_squats, ask_why):
    log_squats(100, 5, 5, 5)
    clock.advance(days=28)
    phone.get("/plan")

    assert "After 28 days or more" in ask_why()


def test_increase_names_the_reps_to_spare(log_squats, ask_why):
    log_squats(100, 5, 5, 5)

    assert "with 2 reps to spare" in ask_why("why did my squat go up?")


def test_negated_increase_explains_the_current_target(log_squats, ask_why):
    log_squats(100, 5, 5, 5)
    log_squats(102.5, 5, 5, 3)

    assert ask_why("why didn't my squat go up?").startswith("I kept your back squat at 102.5 kg")


def test_question_without_an_exercise_finds_the_latest_decrease(stall, ask_why):
    assert "back squat went down" in ask_why("why did the weight drop?", None)


def test_swap_is_explained_by_its_approval(phone, first_session, ask_why):
    phone.change_plan(create_swap(), session=first_session)

    assert ask_why("why did you swap my squat?") == (
        "You approved a swap today. Leg press replaced back squat."
    )


def test_undone_swap_is_not_cited(phone, first_session, ask_why):
    proposal = phone.propose(create_swap(), session=first_session)
    phone.approve(proposal)
    phone.client.post(f"/proposals/{proposal['id']}/undo").raise_for_status()

    assert "You approved" not in ask_why("why did you swap my squat?")


def test_deload_explains_a_lighter_target(phone, ask_why):
    phone.change_plan({"kind": "start_deload"})

    assert "part of a lighter week, as you approved today" in ask_why()


def test_shortened_session_explains_fewer_sets(phone, first_session, ask_why):
    operation = {"kind": "shorten_session", "minutes": 20}
    phone.change_plan(operation, scope="session", session=first_session)

    assert "is shortened" in ask_why("why are there fewer sets?", None)


def test_pause_names_the_injured_region(phone, db, user, clock, ask_why):
    db.add(
        MemoryItem(
            user_id=user.id,
            kind=MemoryKind.INJURY,
            text="Knee",
            created_at=clock.now(),
            body_region=BodyRegion.KNEE,
        )
    )
    db.commit()

    assert "to protect your knee" in ask_why("why is my squat paused?")


def test_unplanned_exercise_has_no_record(phone, ask_why):
    assert "no recent change to it on record" in ask_why("why no power clean?", "power_clean")


def test_weight_requested_for_one_session_is_explained_by_its_approval(
    phone, first_session, ask_why
):
    operation = {"kind": "modify_exercise", "exercise_id": "back_squat", "kg": 40}
    phone.change_plan(operation, scope="session", session=first_session)

    assert ask_why().startswith(
        "You approved a change to sets, reps or weight today, for one session only."
    )


def test_food_target_is_not_explained_with_a_lift(stall, ask_why):
    assert "kcal is an estimate" in ask_why("why did my calories drop?", None)


def test_starting_a_weekly_lift_is_not_a_break(phone, log_squats, ask_why):
    log_squats(100, 5, 5, 5)
    phone.sync(phone.create_start(phone.get_next_session()))

    assert ask_why().startswith("I can’t see a drop")


def test_repeated_outcome_names_the_latest_session(phone, clock, ask_why):
    for _ in range(3):
        phone.perform_squats(*[{"kg": 100, "target_kg": 100, "rir": 0}] * 2)
        for _ in range(2):
            phone.sync(*phone.create_workout(phone.get_next_session()))
        clock.advance(days=2)

    assert ask_why("why is my squat the same?").endswith("on Friday 15 January.")


@pytest.mark.parametrize("exercise_id", ["back_squat", None])
def test_back_off_set_is_explained_during_its_session(phone, log_squats, ask_why, exercise_id):
    log_squats(100, 5, 5, 5)
    session = phone.get_next_session()
    phone.sync(phone.create_start(session), phone.create_set(session, reps=3))

    assert "the rest are 92.5 kg × 5" in ask_why("why did the weight drop?", exercise_id)


def test_break_averted_by_an_early_start_is_not_cited(phone, log_squats, ask_why):
    log_squats(100, 5, 5, 5)
    move = {"kind": "move_session", "date": "2027-01-26"}
    phone.change_plan(move, scope="session", session=phone.get_next_session())
    phone.perform_squats({"kg": 102.5, "target_kg": 102.5, "rir": 2})

    assert "from 102.5 kg × 5 to 105 kg × 5" in ask_why("why did my squat go up?")


def test_target_from_an_import_names_the_import(phone, ask_why):
    import_file(phone, create_file(create_row()))

    assert ask_why("why did my squat go up?").endswith("from that imported workout.")


def test_increase_starts_from_the_weight_lifted(phone, ask_why):
    phone.perform_squats(*[{"kg": 100, "rir": 2}] * 3)

    assert "from 100 kg × 5 to 102.5 kg × 5" in ask_why("why is my squat going up?")


def test_averted_break_is_not_a_decrease(phone, log_squats, ask_why):
    log_squats(100, 5, 5, 5)
    move = {"kind": "move_session", "date": "2027-01-26"}
    phone.change_plan(move, scope="session", session=phone.get_next_session())
    phone.perform_squats({"kg": 102.5, "target_kg": 102.5, "rir": 2})

    assert ask_why().startswith("I can’t see a drop")


def test_date_in_a_comparison_does_not_select_the_decision(log_squats, ask):
    log_squats(100, 5, 5, 5)
    log_squats(102.5, 5, 5, 5)
    first_week = DateRange(dt.date(2027, 1, 11), dt.date(2027, 1, 17))
    text = "why is my squat only 105 when I did 100 two weeks ago"

    reply = ask(Intent.ASK_REASON, text, "back_squat", date_range=first_week)

    assert "from 102.5 kg × 5 to 105 kg × 5" in reply.text


def test_complaint_about_a_light_target_offers_a_harder_one(phone, ask):
    (choice,) = ask(Intent.ASK_REASON, "why is my squat so light?", "back_squat").quick_replies

    assert choice.request.slots.direction == Direction.INCREASE


def test_return_of_a_swapped_exercise_offers_a_lasting_swap(phone, first_session, ask):
    phone.change_plan(create_swap(), scope="session", session=first_session)

    (choice,) = ask(Intent.ASK_REASON, "why are squats back?", "back_squat").quick_replies

    assert choice.request.slots.scope == Scope.FROM_NOW_ON


def test_target_of_an_unplanned_variant_means_the_planned_one(new_phone, ask):
    new_phone.onboard(equipment=["dumbbells"])

    reply = ask(Intent.ASK_REASON, "why am I only benching 4kg?", "bench_press")

    assert reply.exercise_id == "dumbbell_floor_press"


def test_ended_life_mode_does_not_explain_an_exercise(phone, ask_why):
    phone.change_plan(create_life_mode("travel", equipment=[]))
    phone.change_plan({"kind": "end_life_mode"})

    assert "You approved" not in ask_why("why am I doing squats?")


def test_general_question_gets_an_article_and_no_change(phone, first_session, ask_why):
    phone.change_plan(create_swap(), session=first_session)

    assert ask_why("why so much rest?", None) == load_articles()["rest_between_sets"].answer


def test_rounding_to_another_unit_is_no_change():
    before, after = Load(97.5, 5), Load(97.52, 5)
    change = TargetChange(
        1, dt.date.min, TargetRule.WEIGHT_PROGRESSION, DecisionInputs(), before, after
    )

    assert change.get_trend(load_catalogue()["deadlift"]) == Trend.SAME


def test_supposedly_missing_muscle_gets_its_next_exercises(phone, ask):
    reply = ask(Intent.ASK_REASON, "why no chest work?", muscles=(Muscle.CHEST,))

    assert "• Bench press" in reply.text
