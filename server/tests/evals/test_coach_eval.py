import json

from evals.coach import Example, LabelledCommand, Prediction, main, score_predictions

REMOVE_SQUAT = LabelledCommand(intent="remove_exercise", slots={"exercise": "squat"})
ASK_PLAN = LabelledCommand(intent="ask_plan")


def score_message(expected, predicted):
    return score_predictions(
        [Example(text="", expected=expected)], [Prediction(predicted=predicted)]
    )


def test_output_has_one_prediction_for_each_line(tmp_path):
    input_path, output_path = tmp_path / "input.jsonl", tmp_path / "output.jsonl"
    input_path.write_text('{"text": "remove squats"}\n{"text": ""}\n')

    main([str(input_path), "--output", str(output_path)])

    assert [json.loads(line) for line in output_path.read_text().splitlines()] == [
        {"predicted": [{"intent": "remove_exercise", "slots": {"exercise": "Back squat"}}]},
        {"predicted": []},
    ]


def test_missing_request_makes_the_message_wrong():
    assert score_message([REMOVE_SQUAT, ASK_PLAN], [ASK_PLAN]).correct_message_count == 0


def test_asking_is_not_a_wrong_action():
    assert score_message([REMOVE_SQUAT], []).wrong_action_count == 0


def test_unexpected_intent_is_a_wrong_action():
    assert score_message([REMOVE_SQUAT], [REMOVE_SQUAT, ASK_PLAN]).wrong_action_count == 1


def test_exercise_matches_a_name_that_contains_it():
    predicted = LabelledCommand(intent="remove_exercise", slots={"exercise": "Back squat"})

    assert score_message([REMOVE_SQUAT], [predicted]).correct_slot_count == 1
