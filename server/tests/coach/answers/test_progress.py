from loadstar.coach.interpretation.types import Intent


def test_trend_compares_the_first_and_last_top_sets(log_squats, ask):
    log_squats(90, 5, 4)
    log_squats(105, 5, 4)

    reply = ask(Intent.ASK_PROGRESS, exercise_id="back_squat")

    assert "90 kg × 5 on Monday 11 January to 105 kg × 5 on Monday 18 January" in reply.text


def test_lower_results_are_not_called_progress(log_squats, ask):
    log_squats(100, 5)
    log_squats(90, 5)

    assert "getting stronger" not in ask(Intent.ASK_PROGRESS).text


def test_lightened_session_is_left_out_of_the_trend(phone, log_squats, ask):
    log_squats(100, 5)
    log_squats(105, 5)
    phone.change_plan({"kind": "start_deload"})
    log_squats(80, 5)

    assert "to 105 kg × 5" in ask(Intent.ASK_PROGRESS).text


def test_one_session_gives_no_trend(log_squats, ask):
    log_squats(100, 5)

    assert ask(Intent.ASK_PROGRESS).text.startswith("I need two sessions")


def test_bodyweight_question_without_weigh_ins_asks_for_one(phone, ask):
    reply = ask(Intent.ASK_PROGRESS, "am I losing weight?")

    assert reply.text.startswith("I have no weigh-in")


def test_calibration_set_is_left_out_of_the_trend(log_squats, ask):
    log_squats(60, 15, 5)
    log_squats(70, 5)

    assert "from 60 kg × 5 on" in ask(Intent.ASK_PROGRESS, exercise_id="back_squat").text


def test_question_about_muscle_loss_is_answered_from_the_lifts(log_squats, ask):
    log_squats(100, 5)
    log_squats(105, 5)

    assert "Back squat: 100 kg × 5" in ask(Intent.ASK_PROGRESS, "am I losing muscle?").text


def test_unchanged_scale_is_explained(phone, ask):
    assert ask(Intent.ASK_PROGRESS, "the scales haven't moved").text.startswith("Water can hide")


def test_question_about_when_results_show_gets_the_usual_timeline(phone, ask):
    assert "2 to 4 weeks" in ask(Intent.ASK_PROGRESS, "when will I start seeing results").text
