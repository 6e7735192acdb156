import pytest

from loadstar.coach.interpretation.types import Direction, Intent
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Muscle
from tests.coach.helpers import list_changes


@pytest.mark.parametrize(
    ("direction", "expected"), [(Direction.INCREASE, 2), (Direction.DECREASE, -2)]
)
def test_volume_changes_by_two_sets(create_chat, direction, expected):
    chat = create_chat(session_minutes=90)

    reply = chat.request(Intent.CHANGE_VOLUME, muscle=Muscle.CHEST, direction=direction)

    before, after = (reply["proposal"]["comparison"][side] for side in ("before", "after"))
    assert after["working_set_count"] - before["working_set_count"] == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("more rear delts", "rear_delt"), ("more side delts", "lateral_raise")]
)
def test_volume_for_part_of_the_shoulder_trains_that_part(chat, text, expected):
    reply = chat.request(
        Intent.CHANGE_VOLUME, muscle=Muscle.SHOULDERS, direction=Direction.INCREASE, text=text
    )

    assert expected in {
        load_catalogue()[id_].movement_pattern for _, id_ in list_changes(reply) if id_
    }
