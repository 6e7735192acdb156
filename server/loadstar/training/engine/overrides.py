"""Records layered over the template. None changes the template or another override.

Date ranges include `start_date` and exclude `end_date`, which is the first normal day.
"""

import datetime as dt
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Literal, TypeVar
from uuid import UUID

from loadstar.exercises.types import BodyRegion, Equipment
from loadstar.training.engine.adjustments import Adjustment, EmphasisKind, LifeModeKind
from loadstar.training.engine.operations import ExerciseOperation
from loadstar.training.engine.template import TemplateDay


@dataclass(frozen=True)
class Restriction:
    """Exercises that it rules out are substituted automatically."""

    # None leaves the user's own equipment.
    equipment: frozenset[Equipment] | None = None
    body_regions: frozenset[BodyRegion] = frozenset()
    # Never chosen as substitutes. A copy, so that later memory changes no planned set.
    excluded_exercise_ids: frozenset[str] = frozenset()


@dataclass(frozen=True)
class SessionEdit:
    session_id: UUID
    operation: ExerciseOperation
    # Whether the session had started when the edit was approved.
    is_mid_session: bool = False
    kind: Literal["session_edit"] = "session_edit"


@dataclass(frozen=True)
class SessionLimit:
    session_id: UUID
    max_minutes: int | None = None
    is_low_energy: bool = False
    restriction: Restriction | None = None
    # The injuries when `max_minutes` was set. A copy, so that later memory changes no planned set.
    injured_regions: frozenset[BodyRegion] = frozenset()
    kind: Literal["session_limit"] = "session_limit"


@dataclass(frozen=True)
class DateChange:
    """Moves the session numbered `sequence` to `new_date`, or skips it if that is None."""

    sequence: int
    # None if the session trades places with others, which leaves no date free.
    freed_date: dt.date | None
    new_date: dt.date | None
    kind: Literal["date_change"] = "date_change"


@dataclass(frozen=True)
class RequestedTarget:
    """For one session, or with no `session_id` until the exercise is next performed."""

    exercise_id: str
    kg: float
    reps: int
    session_id: UUID | None
    # The exercise's latest session that was not lightened, at the time of the request.
    last_performed_session_id: UUID | None
    # The working sets of the session in progress that were logged before the request.
    earlier_set_count: int = 0
    # Set if `kg` was carried over from the exercise that this one replaced.
    predecessor_id: str | None = None
    kind: Literal["requested_target"] = "requested_target"


@dataclass(frozen=True)
class Deload:
    start_date: dt.date
    end_date: dt.date
    kind: Literal["deload"] = "deload"


@dataclass(frozen=True)
class LifeMode:
    mode: LifeModeKind
    start_date: dt.date
    end_date: dt.date
    is_full_rest: bool
    restriction: Restriction | None
    # Set if another life mode delayed `start_date`: the date that it can move back to.
    original_start_date: dt.date | None = None
    kind: Literal["life_mode"] = "life_mode"


@dataclass(frozen=True)
class Emphasis:
    """A phase's training emphasis."""

    emphasis: EmphasisKind
    start_date: dt.date
    # `date.max` while the phase runs.
    end_date: dt.date = dt.date.max
    # The template's days on `start_date`. If empty, the present ones are used.
    initial_days: tuple[TemplateDay, ...] = ()
    kind: Literal["emphasis"] = "emphasis"


@dataclass(frozen=True)
class InjuryCover:
    """Substitutes for the exercises that load `body_region`, until the user approves the return."""

    body_region: BodyRegion
    restriction: Restriction
    kind: Literal["injury_cover"] = "injury_cover"


@dataclass(frozen=True)
class InjuryReturn:
    """Exercises that load `body_region` restart 10% lower, unless performed since `date`."""

    body_region: BodyRegion
    date: dt.date
    kind: Literal["injury_return"] = "injury_return"


Override = (
    SessionEdit
    | SessionLimit
    | DateChange
    | RequestedTarget
    | Deload
    | LifeMode
    | Emphasis
    | InjuryCover
    | InjuryReturn
)
T = TypeVar("T", bound=Override)

# Dated overrides outlive their dates, because the weeks after them depend on them.
RETENTION = dt.timedelta(days=60)


def select_overrides(overrides: Iterable[Override], override_type: type[T]) -> list[T]:
    return [override for override in overrides if isinstance(override, override_type)]


def get_life_mode_on(overrides: Iterable[Override], date: dt.date) -> LifeMode | None:
    life_modes = select_overrides(overrides, LifeMode)
    return next((item for item in life_modes if item.start_date <= date < item.end_date), None)


def list_unfinished_life_modes(overrides: Iterable[Override], today: dt.date) -> list[LifeMode]:
    """The life modes that are running or yet to start, in date order. They never overlap."""
    life_modes = (item for item in select_overrides(overrides, LifeMode) if today < item.end_date)
    return sorted(life_modes, key=lambda item: item.start_date)


def get_unfinished_life_mode(
    overrides: Iterable[Override], today: dt.date, start_date: dt.date | None = None
) -> LifeMode | None:
    """The one that starts on `start_date`, or with None the earliest."""
    life_modes = list_unfinished_life_modes(overrides, today)
    return next((item for item in life_modes if start_date in (None, item.start_date)), None)


def get_emphasis_on(overrides: Iterable[Override], date: dt.date) -> Emphasis | None:
    emphases = select_overrides(overrides, Emphasis)
    return next((item for item in emphases if item.start_date <= date < item.end_date), None)


def list_period_adjustments(overrides: Sequence[Override], date: dt.date) -> list[Adjustment]:
    """The life mode and the deload that cover `date`."""
    life_mode = get_life_mode_on(overrides, date)
    adjustments = [Adjustment(life_mode.mode)] if life_mode else []
    if any(item.start_date <= date < item.end_date for item in select_overrides(overrides, Deload)):
        adjustments.append(Adjustment.DELOAD)
    return adjustments


def has_passed(override: Override, today: dt.date) -> bool:
    """Whether `override` has dates, and every day that it covers is before `today`."""
    match override:
        case DateChange():
            return all(date < today for date in (override.freed_date, override.new_date) if date)
        case Deload() | LifeMode() | Emphasis():
            return override.end_date <= today
        case _:
            return False


def prune_overrides(
    overrides: Iterable[Override], today: dt.date, open_session_ids: set[UUID]
) -> tuple[Override, ...]:
    """Drop the overrides that can no longer affect a plan."""

    def is_expired(override: Override) -> bool:
        match override:
            case SessionEdit() | SessionLimit() | RequestedTarget():
                return override.session_id not in {None, *open_session_ids}
            case DateChange() | Deload() | LifeMode() | Emphasis():
                return has_passed(override, today - RETENTION)
            case InjuryReturn():
                return override.date + RETENTION < today
            case InjuryCover():
                return False

    return tuple(override for override in overrides if not is_expired(override))
