import pytest

from loadstar.coach.dialogue.acts import DialogueAct, parse_dialogue_act, parse_option_index


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Yes please!", DialogueAct.AFFIRM),
        ("ok, let’s do it", DialogueAct.AFFIRM),
        ("👍", DialogueAct.AFFIRM),
        ("No thanks", DialogueAct.DENY),
        ("actually never mind", DialogueAct.CANCEL),
        ("no thanks, I’ll keep them", DialogueAct.CANCEL),
        ("But why?", DialogueAct.ASK_WHY),
        ("undo that", DialogueAct.UNDO),
        ("something else", DialogueAct.ASK_OTHER),
        ("what else is there?", DialogueAct.ASK_OTHER),
        ("not sure", DialogueAct.DEFER_TO_COACH),
        ("yes but my chest hurts", None),
        ("no jumping", None),
        ("why did my bench go down?", None),
    ],
)
def test_only_a_whole_message_is_a_dialogue_act(text, expected):
    assert parse_dialogue_act(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("The second one", 1), ("option 3", 2), ("last one please", -1), ("last week", None)],
)
def test_ordinal_gives_option_index(text, expected):
    assert parse_option_index(text) == expected
