import numpy as np
import pytest

from loadstar.vision import silhouette
from loadstar.vision.estimator import PoseProblem
from loadstar.vision.pose import Pose
from loadstar.vision.silhouette import measure_silhouette

CENTRE_X = 128
# The left landmark's distance from the centre, and its y. The right one mirrors it.
JOINTS = {
    "shoulders": (22, 65),
    "elbows": (45, 90),
    "wrists": (68, 115),
    "hips": (12, 128),
    "knees": (14, 172),
    "ankles": (16, 215),
}


def create_pose(*, breadth=36, image_top=0, image_bottom=256, **joints):
    """The mask is a column of `breadth` by 200 pixels."""
    landmarks = np.zeros((33, 2))
    landmarks[silhouette.NOSE] = (CENTRE_X, 42)
    for name, (offset, y) in (JOINTS | joints).items():
        indexes = getattr(silhouette, name.upper())
        landmarks[indexes] = [(CENTRE_X + offset, y), (CENTRE_X - offset, y)]
    mask = np.zeros((256, 256), dtype=bool)
    mask[28:228, CENTRE_X - breadth // 2 : CENTRE_X + breadth // 2] = True
    return Pose(landmarks, mask, image_top, image_bottom)


def test_ratio_is_the_waist_breadth_over_the_height():
    assert measure_silhouette(create_pose(breadth=36)).waist_breadth_ratio == 0.18


def test_arms_that_are_clear_of_the_torso_are_not_measured():
    pose = create_pose(breadth=36)
    pose.mask[90:120, 170:200] = True

    assert measure_silhouette(pose).waist_breadth_ratio == 0.18


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"image_bottom": 200}, PoseProblem.FEET_CUT_OFF),
        ({"image_top": 40}, PoseProblem.HEAD_CUT_OFF),
        ({"shoulders": (5, 65)}, PoseProblem.TURNED_AWAY),
        ({"shoulders": (-22, 65)}, PoseProblem.TURNED_AWAY),
        ({"knees": (30, 135)}, PoseProblem.NOT_STANDING),
        ({"breadth": 56, "elbows": (24, 98), "wrists": (24, 130)}, PoseProblem.ARMS_AT_SIDES),
        ({"breadth": 0}, PoseProblem.UNCLEAR_OUTLINE),
        ({"breadth": 10}, PoseProblem.UNCLEAR_OUTLINE),
    ],
)
def test_pose_that_cannot_be_measured_names_its_problem(changes, expected):
    assert measure_silhouette(create_pose(**changes)) == expected


def test_leaning_person_is_not_standing():
    pose = create_pose()
    pose.landmarks[silhouette.SHOULDERS, 0] += 25

    assert measure_silhouette(pose) == PoseProblem.NOT_STANDING
