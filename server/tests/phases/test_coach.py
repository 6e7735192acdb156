import pytest

from loadstar.coach.interpretation.types import Goal, Intent
from loadstar.coach.wording.shaming import contains_shaming_term
from loadstar.phases import texts
from loadstar.phases.rules.endings import EndReason
from loadstar.phases.rules.goals import PhaseGoal
from tests.coach.helpers import Chat


@pytest.fixture
def chat(lifter):
    return Chat(lifter.phone)


def test_request_for_a_cut_shows_its_targets_and_starts_nothing(lifter, chat):
    lifter.log_weights(80, 80, 80)

    reply = chat.send("I want to start cutting")

    assert "2,030 kcal" in reply["body"]
    assert lifter.get_summary() is None


def test_request_says_how_many_weigh_ins_are_missing(lifter, chat):
    lifter.log_weights(80)

    assert "2 more weigh-ins" in chat.request(Intent.CHANGE_PHASE, goal=Goal.BULK)["body"]


def test_request_for_an_unavailable_goal_gives_the_limit(lifter, chat):
    lifter.log_weights(55, 55, 55)

    assert "a cut isn’t safe" in chat.request(Intent.CHANGE_PHASE, goal=Goal.CUT)["body"]


def test_request_to_end_waits_for_a_yes(lifter, chat):
    lifter.start("cut")

    chat.send("I'm done dieting")
    assert lifter.get_summary() is not None

    chat.send("yes")
    assert lifter.get_summary() is None


def test_progress_question_gets_the_pace_and_the_change(lifter, chat):
    lifter.start("cut")
    lifter.finish_week(80)
    lifter.finish_week(79.6)

    body = chat.send("how's my cut going")["body"]

    assert "on pace" in body
    assert "started at 80 kg on Monday 11 January, and you’re at 79.6 kg" in body


def test_weight_question_without_a_phase_gets_the_trend(lifter, chat):
    lifter.log_weights(*[80] * 7, *[79.2] * 7)

    reply = chat.request(Intent.ASK_PROGRESS, text="am I losing weight?")

    assert reply["body"].endswith("79.2 kg. Your weight is down 1.0% on the week before.")


def test_coach_explains_the_plan_change(lifter, chat):
    lifter.start("cut")

    reply = chat.request(Intent.ASK_REASON, text="why did my plan change?")

    assert reply["body"].startswith("You approved training to suit your phase today.")


def test_coach_explains_the_lower_set_count(lifter, chat):
    lifter.start("cut")

    reply = chat.request(Intent.ASK_REASON, text="why do I have fewer sets?")

    assert reply["body"].startswith("Your cut takes a set")


def test_no_text_about_a_phase_holds_a_shaming_term():
    reasons = set(EndReason) - {EndReason.USER_CHOICE}
    advice = [texts.write_end_advice(PhaseGoal.CUT, item, is_glp1_mode=False) for item in reasons]
    all_texts = [*texts.RATIONALE_TEXTS.values(), *(item.text for item in advice)]

    assert list(filter(contains_shaming_term, all_texts)) == []


def test_offer_links_to_the_requested_goal(lifter, chat):
    lifter.log_weights(80, 80, 80)

    reply = chat.request(Intent.CHANGE_PHASE, goal=Goal.BULK)

    assert [link["goal"] for link in reply["links"]] == ["bulk"]


@pytest.mark.parametrize("text", ["am I eating enough to bulk", "I don't want to end my bulk"])
def test_remark_about_the_running_phase_gets_its_progress(lifter, chat, text):
    lifter.start("bulk")

    assert "You started at 80 kg" in chat.request(Intent.CHANGE_PHASE, text=text)["body"]


@pytest.mark.parametrize("text", ["I've had enough", "take me off this diet"])
def test_indirect_request_to_end_is_offered(lifter, chat, text):
    lifter.start("cut")

    assert "End my cut" in chat.request(Intent.CHANGE_PHASE, text=text)["quick_replies"]


def test_taking_weight_off_is_a_request_for_a_phase(lifter, chat):
    lifter.log_weights(80, 80, 80)

    assert "kcal" in chat.send("I want to take some weight off")["body"]


@pytest.mark.parametrize("intent", [Intent.CHANGE_PHASE, Intent.ASK_PROGRESS])
def test_question_about_the_end_gets_the_week_and_the_rule(lifter, chat, clock, intent):
    lifter.start("cut")
    clock.advance(weeks=3)

    body = chat.request(intent, text="when does my cut end")["body"]

    assert body.startswith("You’re in week 4 of your cut.\n• When to end: After 12 weeks")


def test_progress_question_gets_the_amount_lost(lifter, chat):
    lifter.start("cut")
    lifter.finish_week(79.2)

    assert "down 0.8 kg" in chat.send("how much weight have I lost")["body"]


def test_question_about_a_past_weight_gets_the_weigh_ins(lifter, chat):
    lifter.log_weights(81, 80.4, 80.1, 79)

    body = chat.send("what did I weigh last week")["body"]

    assert body.startswith("Your weigh-ins last week averaged 80.5 kg.")


def test_recovery_question_gets_the_score(lifter, chat):
    lifter.phone.perform_squats({"rir": 2})

    assert chat.send("how's my recovery")["body"].startswith("Your recovery score today is 99")


def test_goal_weight_is_not_a_weigh_in(lifter, chat):
    lifter.log_weights(80, 80, 80)

    reply = chat.send("I want to get to 75kg")

    assert [link["goal"] for link in reply["links"]] == ["cut"]


def test_weight_from_a_past_month_is_not_dated_today(chat):
    assert chat.send("I weighed 83 last month")["body"].startswith("Which day was that?")
