"""The typed result of interpreting a message."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum

from loadstar.exercises.types import BodyRegion, Equipment, Muscle
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.units import WeightUnit


class Intent(StrEnum):
    REMOVE_EXERCISE = "remove_exercise"
    SWAP_EXERCISE = "swap_exercise"
    ADD_EXERCISE = "add_exercise"
    CHANGE_PRESCRIPTION = "change_prescription"
    CHANGE_VOLUME = "change_volume"
    SHORTEN_SESSION = "shorten_session"
    MOVE_SESSION = "move_session"
    SKIP_SESSION = "skip_session"
    CHANGE_SCHEDULE = "change_schedule"
    CHANGE_EQUIPMENT = "change_equipment"
    REQUEST_DELOAD = "request_deload"
    START_LIFE_MODE = "start_life_mode"
    END_LIFE_MODE = "end_life_mode"
    CHANGE_PHASE = "change_phase"
    REPORT_INJURY = "report_injury"
    REPORT_RECOVERY = "report_recovery"
    STATE_PREFERENCE = "state_preference"
    STATE_CONSTRAINT = "state_constraint"
    DELETE_MEMORY = "delete_memory"
    LIST_MEMORY = "list_memory"
    ASK_REASON = "ask_reason"
    ASK_HISTORY = "ask_history"
    ASK_PLAN = "ask_plan"
    ASK_NUTRITION = "ask_nutrition"
    ASK_PROGRESS = "ask_progress"
    ASK_TECHNIQUE = "ask_technique"
    ASK_CONCEPT = "ask_concept"
    LOG_MEAL = "log_meal"
    LOG_WEIGHT = "log_weight"
    REPORT_MISSED_SESSION = "report_missed_session"
    REPORT_EMERGENCY = "report_emergency"
    SMALL_TALK = "small_talk"
    OUT_OF_SCOPE = "out_of_scope"
    LOG_CARDIO = "log_cardio"
    LOG_SETS = "log_sets"


class Direction(StrEnum):
    INCREASE = "increase"
    DECREASE = "decrease"


class Goal(StrEnum):
    CUT = "cut"
    BULK = "bulk"
    MAINTAIN = "maintain"


class Scope(StrEnum):
    TODAY_ONLY = "today_only"
    FROM_NOW_ON = "from_now_on"


class EquipmentChange(StrEnum):
    GAINED = "gained"
    LOST = "lost"
    # The named equipment is all that is available.
    ONLY = "only"


class Sentiment(StrEnum):
    LIKE = "like"
    DISLIKE = "dislike"


@dataclass(frozen=True)
class ExerciseMention:
    text: str
    # Catalogue ids, best match first and never empty. "curls" matches every curl.
    candidate_ids: tuple[str, ...]


@dataclass(frozen=True)
class DateRange:
    start_date: dt.date
    # Inclusive.
    end_date: dt.date


@dataclass(frozen=True)
class Slots:
    """The values that a request states. An unstated slot is None, empty or False."""

    exercise: ExerciseMention | None = None
    replacement: ExerciseMention | None = None
    # Further exercises in a list, such as the dips in "drop lunges and dips".
    other_exercises: tuple[ExerciseMention, ...] = ()
    muscle: Muscle | None = None
    # Every muscle named, starting with `muscle`. "arms" is biceps and triceps.
    muscles: tuple[Muscle, ...] = ()
    body_region: BodyRegion | None = None
    direction: Direction | None = None
    sentiment: Sentiment | None = None
    scope: Scope | None = None
    mode: LifeModeKind | None = None
    goal: Goal | None = None

    set_count: int | None = None
    rep_count: int | None = None
    # As typed, in `weight_unit` or else in the user's unit.
    weight: float | None = None
    weight_unit: WeightUnit | None = None
    # A difference ("add 5 kg", "one more set") is positive, and `direction` gives its sign.
    is_set_count_difference: bool = False
    is_rep_count_difference: bool = False
    is_weight_difference: bool = False
    duration_minutes: int | None = None
    days_per_week: int | None = None
    # The last number that has no unit, such as the 4 in "make it 4".
    number: float | None = None

    # For a move, the new date.
    session_date: dt.date | None = None
    # For a move, the date that the session leaves.
    source_date: dt.date | None = None
    start_date: dt.date | None = None
    end_date: dt.date | None = None
    # A period such as "in November" or "next week".
    date_range: DateRange | None = None
    # Monday is 0.
    weekdays: tuple[int, ...] = ()

    # Every named item, whether available or not.
    equipment: tuple[Equipment, ...] = ()
    # The subset of `equipment` that is unavailable.
    missing_equipment: tuple[Equipment, ...] = ()
    # ONLY with no `equipment` means bodyweight only.
    equipment_change: EquipmentChange | None = None


@dataclass(frozen=True)
class Command:
    intent: Intent
    slots: Slots
    # The part of the message that holds this request, as typed.
    text: str
    confidence: float


@dataclass(frozen=True)
class Interpretation:
    # The requests that reach the confidence threshold, in message order.
    commands: tuple[Command, ...]
    # The likeliest readings of the other requests, best first.
    guesses: tuple[Command, ...] = ()
