"""The ways in which a session can differ from the usual plan."""

from collections.abc import Iterable
from enum import StrEnum


class LifeModeKind(StrEnum):
    TRAVEL = "travel"
    ILLNESS = "illness"
    BUSY = "busy"


class EmphasisKind(StrEnum):
    KEEP_STRENGTH = "keep_strength"
    BUILD_MUSCLE = "build_muscle"


class Adjustment(StrEnum):
    TRAVEL = "travel"
    ILLNESS = "illness"
    BUSY = "busy"
    RETURN_FROM_ILLNESS = "return_from_illness"
    DELOAD = "deload"
    LOW_ENERGY = "low_energy"
    SHORTENED = "shortened"
    LIMITED_EQUIPMENT = "limited_equipment"


# A miss in such a session never counts towards a stall.
LIFE_MODE_ADJUSTMENTS = frozenset(Adjustment(kind) for kind in LifeModeKind)
# These follow from the date of a session.
PERIOD_ADJUSTMENTS = LIFE_MODE_ADJUSTMENTS | {Adjustment.DELOAD}
# Such a session is 10% lighter, and never moves a target.
LIGHTENING_ADJUSTMENTS = frozenset(
    {Adjustment.RETURN_FROM_ILLNESS, Adjustment.DELOAD, Adjustment.LOW_ENERGY}
)
# The share of the usual working sets that remains. Of several, the lowest applies.
SET_FRACTIONS = {
    **dict.fromkeys(LIFE_MODE_ADJUSTMENTS, 0.6),
    Adjustment.DELOAD: 0.6,
    Adjustment.LOW_ENERGY: 0.75,
}


def is_scaled(adjustments: Iterable[Adjustment]) -> bool:
    """Whether a life mode, a deload or low energy reduces the set counts."""
    return any(adjustment in SET_FRACTIONS for adjustment in adjustments)


def is_lightened(adjustments: Iterable[Adjustment]) -> bool:
    return not LIGHTENING_ADJUSTMENTS.isdisjoint(adjustments)
