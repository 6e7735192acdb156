"""Checks that a pose can be measured, and measures its waist."""

import math
import statistics

import numpy as np

from loadstar.vision.estimator import PoseProblem, Silhouette
from loadstar.vision.pose import Points, Pose

# Indexes of landmarks. Each pair is the person's left, then their right.
NOSE = 0
SHOULDERS = [11, 12]
ELBOWS = [13, 14]
WRISTS = [15, 16]
HIPS = [23, 24]
KNEES = [25, 26]
ANKLES = [27, 28]

# These lengths are fractions of the torso's, from the shoulders to the hips.
MIN_NOSE_MARGIN = 0.2
MIN_ANKLE_MARGIN = 0.05
MIN_SHOULDER_BREADTH = 0.45
# Low enough for short legs, and for a phone that points down.
MIN_THIGH_HEIGHT = 0.35
# Down from the shoulders: the arms must be clear of the torso, and the waist is measured.
ARM_CLEARANCE_RANGE = (0.45, 0.8)
WAIST_RANGE = (0.6, 0.8)

MAX_LEAN_DEGREES = 12
ARM_POINT_COUNT = 20
# A result outside this range comes from a wrong mask, not from an adult's waist.
WAIST_BREADTH_RATIO_RANGE = (0.11, 0.32)


def measure_silhouette(pose: Pose) -> Silhouette | PoseProblem:
    if problem := _find_stance_problem(pose):
        return problem

    spans = _find_torso_spans(pose, ARM_CLEARANCE_RANGE)
    if any(round(x) in spans.get(round(y), ()) for x, y in _list_arm_points(pose)):
        return PoseProblem.ARMS_AT_SIDES
    breadths = [len(span) for span in _find_torso_spans(pose, WAIST_RANGE).values()]
    if not all(breadths):
        return PoseProblem.UNCLEAR_OUTLINE

    body_rows = np.flatnonzero(pose.mask.any(axis=1))
    ratio = statistics.fmean(breadths) / int(body_rows[-1] - body_rows[0] + 1)
    min_ratio, max_ratio = WAIST_BREADTH_RATIO_RANGE
    return Silhouette(ratio) if min_ratio <= ratio <= max_ratio else PoseProblem.UNCLEAR_OUTLINE


def _find_stance_problem(pose: Pose) -> PoseProblem | None:
    landmarks = pose.landmarks
    shoulders, hips = _get_midpoint(pose, SHOULDERS), _get_midpoint(pose, HIPS)
    torso_length = math.dist(shoulders, hips)
    if landmarks[ANKLES, 1].max() > pose.image_bottom - MIN_ANKLE_MARGIN * torso_length:
        return PoseProblem.FEET_CUT_OFF
    if landmarks[NOSE, 1] < pose.image_top + MIN_NOSE_MARGIN * torso_length:
        return PoseProblem.HEAD_CUT_OFF

    torso_x, torso_y = hips - shoulders
    if abs(math.degrees(math.atan2(torso_x, torso_y))) > MAX_LEAN_DEGREES:
        return PoseProblem.NOT_STANDING
    # From the front, the left shoulder is on the image's right. From behind this is negative.
    left_x, right_x = landmarks[SHOULDERS, 0]
    if left_x - right_x < MIN_SHOULDER_BREADTH * torso_length:
        return PoseProblem.TURNED_AWAY
    if landmarks[KNEES, 1].min() - hips[1] < MIN_THIGH_HEIGHT * torso_length:
        return PoseProblem.NOT_STANDING
    return None


def _get_midpoint(pose: Pose, indexes: list[int]) -> Points:
    midpoint: Points = pose.landmarks[indexes].mean(axis=0)
    return midpoint


def _find_torso_spans(pose: Pose, fractions: tuple[float, float]) -> dict[int, range]:
    """Return the torso's columns by row, between two `fractions` of the way down to the hips."""
    shoulders, hips = _get_midpoint(pose, SHOULDERS), _get_midpoint(pose, HIPS)
    first_row, last_row = np.interp(fractions, (0, 1), (shoulders[1], hips[1])).round().astype(int)
    column = round((shoulders[0] + hips[0]) / 2)
    return {row: _find_span(pose, row, column) for row in range(first_row, last_row + 1)}


def _find_span(pose: Pose, row: int, column: int) -> range:
    """Return the unbroken columns of the mask around `column`. Empty if it is outside the mask."""
    height, width = pose.mask.shape
    if not (0 <= row < height and 0 <= column < width and pose.mask[row, column]):
        return range(0)
    gaps = np.flatnonzero(~pose.mask[row])
    return range(gaps[gaps < column].max(initial=-1) + 1, gaps[gaps > column].min(initial=width))


def _list_arm_points(pose: Pose) -> Points:
    """Return points along both upper arms and both forearms."""
    starts, ends = pose.landmarks[SHOULDERS + ELBOWS], pose.landmarks[ELBOWS + WRISTS]
    return np.linspace(starts, ends, ARM_POINT_COUNT).reshape(-1, 2)
