import pytest

from loadstar.profiles.models import CoachPersona
from tests.training.helpers import count_working_sets, create_life_mode


@pytest.fixture
def glp1_lifter(lifter):
    lifter.phone.change_plan({"kind": "change_glp1_mode", "is_enabled": True})
    return lifter


def test_acceptance_check_10_slow_cut_is_behind_pace(create_lifter):
    # At this weight the deficit is not clamped, so the target is -0.75%.
    lifter = create_lifter(bodyweight_kg=60, height_cm=165)
    lifter.start("cut", weight_kg=60)
    lifter.finish_week(60)

    lifter.finish_week(59.94)

    summary = lifter.get_summary()
    assert (summary["rate_percent"], summary["target_rate_percent"]) == (-0.1, -0.75)
    assert summary["pace"] == "behind"


def test_first_week_has_no_verdict(lifter):
    lifter.start("cut")

    lifter.finish_week(80)

    assert [report["pace"] for report in lifter.list_reports()] == ["too_early"]


def test_first_week_does_not_move_the_target(lifter):
    lifter.finish_week(80, intake_kcal=3200)
    lifter.start("cut")

    lifter.finish_week(80, intake_kcal=3200)

    assert lifter.list_reports()[0]["kcal_change"] == 0


def test_check_runs_once_a_week(lifter, run_jobs):
    lifter.start("cut")
    lifter.finish_week(80)

    run_jobs()

    assert len(lifter.list_reports()) == len(lifter.list_coach_texts()) == 1


@pytest.mark.parametrize("persona", CoachPersona)
def test_coach_reports_the_pace(lifter, persona):
    lifter.phone.client.patch("/profile", json={"coach_persona": persona})
    lifter.start("cut")
    lifter.finish_week(80)

    lifter.finish_week(79.6)

    assert "moved −0.5%, against a target of −0.57%" in "".join(lifter.list_coach_texts())


def test_user_without_a_phase_gets_no_report(lifter):
    for _ in range(2):
        lifter.finish_week(80, intake_kcal=3200)

    assert lifter.list_coach_texts() == []


def test_target_moves_by_150_kcal_and_is_reported(lifter):
    lifter.start("cut")

    for _ in range(2):
        lifter.finish_week(80, intake_kcal=3200)

    assert lifter.get_targets()["kcal"] == 2180
    assert "added 150 kcal: 2,180 a day" in "".join(lifter.list_coach_texts())


@pytest.mark.parametrize(("goal", "weight_kg"), [("cut", 76), ("bulk", 84)])
def test_target_does_not_speed_up_a_phase_that_is_ahead(lifter, goal, weight_kg):
    lifter.start(goal)
    lifter.finish_week(80)

    lifter.finish_week(weight_kg)

    report = lifter.list_reports()[0]
    assert (report["pace"], report["kcal_change"]) == ("ahead", 0)


def test_upkeep_keeps_the_emphasis_out_of_the_usual_plan(lifter):
    usual_set_count = count_working_sets(*lifter.phone.list_sessions()[:3])
    lifter.start("cut")
    lifter.finish_week(80)
    assert count_working_sets(*lifter.phone.list_sessions()[:3]) < usual_set_count

    lifter.end()

    assert count_working_sets(*lifter.phone.list_sessions()[:3]) == usual_set_count


def test_illness_pauses_the_badge_at_once(lifter):
    lifter.start("cut")

    lifter.phone.change_plan(create_life_mode("illness"))

    assert lifter.get_summary()["pace"] == "paused"


def test_badge_stays_paused_from_an_illness_to_the_next_check(lifter, clock):
    lifter.start("cut")
    lifter.finish_week(80)
    lifter.finish_week(79.6)
    clock.advance(days=1)
    illness = create_life_mode("illness", start_date="2027-01-25", end_date="2027-01-27")
    lifter.phone.change_plan(illness)

    clock.advance(days=3)

    assert lifter.get_summary()["pace"] == "paused"


def test_one_fast_week_in_glp1_mode_gets_advice(glp1_lifter):
    glp1_lifter.start("cut")

    for weight_kg in (80, 79):
        glp1_lifter.finish_week(weight_kg)

    assert glp1_lifter.get_summary()["advice"]["title"] == "Faster than planned"


def test_illness_pauses_the_advice_on_one_fast_week(glp1_lifter, clock):
    glp1_lifter.start("cut")
    for weight_kg in (80, 79):
        glp1_lifter.finish_week(weight_kg)
    clock.advance(days=1)

    illness = create_life_mode("illness", start_date="2027-01-25", end_date="2027-01-30")
    glp1_lifter.phone.change_plan(illness)

    assert glp1_lifter.get_summary()["advice"] is None


def test_report_on_fast_loss_in_an_illness_does_not_withhold_a_verdict(glp1_lifter):
    glp1_lifter.start("cut")
    illness = create_life_mode("illness", start_date="2027-01-25", end_date="2027-01-30")
    glp1_lifter.phone.change_plan(illness)

    for weight_kg in (80, 79, 78):
        glp1_lifter.finish_week(weight_kg)

    (report,) = (text for text in glp1_lifter.list_coach_texts() if "Illness may explain" in text)
    assert report.startswith("Your weight has been falling fast.")


def test_illness_pauses_the_verdict_and_any_lower_target(lifter):
    lifter.start("cut")
    lifter.phone.change_plan(create_life_mode("illness"))

    for _ in range(2):
        lifter.finish_week(80, intake_kcal=1800)

    report = lifter.list_reports()[0]
    assert (report["pace"], report["kcal_change"]) == ("paused", 0)


def test_cut_ends_by_itself_below_bmi_18_5(lifter):
    lifter.start("cut", weight_kg=61)

    lifter.finish_week(59.5)

    assert lifter.get_summary() is None
    assert "a cut isn’t safe" in lifter.list_coach_texts()[0]


def test_end_is_advised_after_12_weeks(lifter, clock):
    lifter.start("cut")

    clock.advance(weeks=12)

    assert lifter.get_summary()["advice"]["title"] == "Time to end this cut"


def test_week_12_is_a_review_in_glp1_mode(glp1_lifter, clock):
    glp1_lifter.start("cut")

    clock.advance(weeks=12)

    assert glp1_lifter.get_summary()["advice"]["title"] == "Time to review your food targets"


@pytest.mark.parametrize("has_phase", [True, False])
def test_fast_loss_in_glp1_mode_prompts_food_and_the_prescriber(glp1_lifter, has_phase):
    if has_phase:
        glp1_lifter.start("cut")

    for weight_kg in (80, 79, 78):
        glp1_lifter.finish_week(weight_kg)

    assert sum("prescriber" in text for text in glp1_lifter.list_coach_texts()) == 1


def test_weight_lost_while_ill_does_not_raise_the_target(lifter):
    lifter.start("maintain")
    for _ in range(2):
        lifter.finish_week(80, intake_kcal=2530)
    illness = create_life_mode("illness", start_date="2027-01-25", end_date="2027-02-01")
    lifter.phone.change_plan(illness)

    lifter.finish_week(78.5, intake_kcal=700)
    lifter.finish_week(78.5, intake_kcal=2530)

    assert lifter.get_targets()["kcal"] == 2530


def test_target_moves_half_way_to_a_nearby_estimate(lifter):
    lifter.start("maintain")
    lifter.finish_week(80, intake_kcal=2680)

    lifter.finish_week(80, intake_kcal=2680)

    assert lifter.list_reports()[0]["kcal_change"] == 60


def test_target_does_not_fall_the_week_after_fast_loss_in_glp1_mode(glp1_lifter):
    glp1_lifter.start("cut")
    for weight_kg in (80, 79, 78):
        glp1_lifter.finish_week(weight_kg, intake_kcal=1300)

    glp1_lifter.finish_week(77.6, intake_kcal=1300)

    assert glp1_lifter.list_reports()[0]["kcal_change"] == 0


def test_one_weigh_in_below_bmi_18_5_does_not_end_a_cut(lifter, clock):
    lifter.start("cut", weight_kg=61)
    clock.advance(days=1)
    lifter.log_weights(59.5)

    lifter.finish_week()

    assert lifter.get_summary()["advice"] is None


def test_outlier_does_not_change_the_report(lifter, clock):
    lifter.start("cut")
    lifter.finish_week(80)
    clock.advance(days=6)
    lifter.log_weights(79.6, 79.6, 79.6, 49.6)

    lifter.finish_week()

    report = lifter.list_reports()[0]
    assert (report["rate_percent"], report["kcal_change"]) == (-0.5, 0)


def test_late_weigh_ins_revise_the_report(lifter, clock):
    lifter.start("cut")
    lifter.finish_week(80)
    lifter.finish_week()
    clock.advance(days=1)

    lifter.log_weights(79.6, 79.6, 79.6, None)

    report = lifter.list_reports()[0]
    assert (report["pace"], report["rate_percent"]) == ("on_pace", -0.5)


def test_late_weigh_in_keeps_a_report_paused(lifter):
    lifter.start("cut")
    lifter.phone.change_plan(create_life_mode("illness"))
    for _ in range(2):
        lifter.finish_week(80)

    lifter.log_weights(79.6)

    assert lifter.list_reports()[0]["pace"] == "paused"
