"""A target, with the rule and the inputs that produced it."""

from dataclasses import dataclass
from enum import StrEnum

from loadstar.training.engine.history import PerformedSet


class TargetRule(StrEnum):
    FIRST_ESTIMATE = "first_estimate"
    CALIBRATION = "calibration"
    WEIGHT_PROGRESSION = "weight_progression"
    REP_PROGRESSION = "rep_progression"
    PROGRESSION_LIMIT = "progression_limit"
    REPEAT_AT_ZERO_RIR = "repeat_at_zero_rir"
    REPEAT_AFTER_MISS = "repeat_after_miss"
    BACK_OFF = "back_off"
    STALL = "stall"
    REPEAT_AFTER_BREAK = "repeat_after_break"
    REDUCTION_AFTER_BREAK = "reduction_after_break"
    REDUCTION_AFTER_INJURY = "reduction_after_injury"
    LIGHTENED = "lightened"
    REP_RANGE_CHANGE = "rep_range_change"
    USER_REQUEST = "user_request"


@dataclass(frozen=True)
class RelatedEstimate:
    """The weight that the results of `exercise_id` suggest for an exercise never performed."""

    exercise_id: str
    kg: float


@dataclass(frozen=True)
class Target:
    """For a hold, `reps` is seconds. For an assisted exercise, `kg` is the assistance."""

    kg: float
    reps: int
    rule: TargetRule
    # The logged set that the rule was applied to; None for a first estimate.
    source_set: PerformedSet | None = None
    # Advice that accompanies a first estimate. It never changes `kg`.
    related_estimate: RelatedEstimate | None = None
    # These two are copied from a RequestedTarget.
    earlier_set_count: int = 0
    predecessor_id: str | None = None
