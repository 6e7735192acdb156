"""The duration estimate, and trimming a session to its time limit."""

import math
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace

from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.targets import Target
from loadstar.training.engine.template import MIN_SET_COUNT
from loadstar.training.engine.warmups import Warmup

SECONDS_PER_REP = 4
# Covers the last set's recovery and setting up the next exercise.
TRANSITION_SECONDS = 60
WARMUP_REST_SECONDS = 30
SHORT_SESSION_MINUTES = 30
LONG_SESSION_MINUTES = 70


@dataclass(frozen=True)
class Prescription:
    """What one exercise asks for in one session."""

    exercise: Exercise
    target: Target
    warmups: tuple[Warmup, ...]
    set_count: int
    rest_seconds: int


@dataclass(frozen=True)
class RestPeriods:
    barbell_seconds: int
    compound_seconds: int
    accessory_seconds: int


def get_rest_periods(session_minutes: int) -> RestPeriods:
    if session_minutes <= SHORT_SESSION_MINUTES:
        return RestPeriods(barbell_seconds=90, compound_seconds=60, accessory_seconds=45)
    if session_minutes < LONG_SESSION_MINUTES:
        return RestPeriods(barbell_seconds=120, compound_seconds=90, accessory_seconds=60)
    return RestPeriods(barbell_seconds=180, compound_seconds=120, accessory_seconds=75)


def get_rest_seconds(exercise: Exercise, session_minutes: int) -> int:
    periods = get_rest_periods(session_minutes)
    if not exercise.is_compound:
        return periods.accessory_seconds
    if exercise.load_type == LoadType.BARBELL:
        return periods.barbell_seconds
    return periods.compound_seconds


def count_sets(prescriptions: Iterable[Prescription]) -> int:
    return sum(item.set_count for item in prescriptions)


def estimate_seconds(prescriptions: Iterable[Prescription]) -> int:
    total_seconds = 0
    for item in prescriptions:
        side_count = 2 if item.exercise.is_unilateral else 1
        is_hold = item.exercise.load_type == LoadType.HOLD
        seconds_per_rep = side_count * (1 if is_hold else SECONDS_PER_REP)
        rep_count = item.set_count * item.target.reps + sum(each.reps for each in item.warmups)
        total_seconds += (
            TRANSITION_SECONDS
            + rep_count * seconds_per_rep
            + len(item.warmups) * WARMUP_REST_SECONDS
            + (item.set_count - 1) * item.rest_seconds
        )
    return total_seconds


def estimate_minutes(prescriptions: Iterable[Prescription]) -> int:
    return math.ceil(estimate_seconds(prescriptions) / 60)


def trim_to_time_limit(
    prescriptions: Sequence[Prescription], session_minutes: int, *, keeps_compounds: bool = False
) -> list[Prescription]:
    trimmed = list(prescriptions)
    while estimate_minutes(trimmed) > session_minutes:
        if count_sets(trimmed) == 1 and not trimmed[0].warmups:
            break
        index, reduced = next(_list_reductions(trimmed, keeps_compounds=keeps_compounds))
        if reduced.set_count == 0:
            del trimmed[index]
        else:
            trimmed[index] = reduced
    return _avoid_single_set(trimmed, prescriptions, session_minutes)


def _avoid_single_set(
    trimmed: list[Prescription], untrimmed: Sequence[Prescription], session_minutes: int
) -> list[Prescription]:
    """An accessory trimmed to one set takes a second from an earlier accessory, or is removed."""
    if len(trimmed) < 2:
        return trimmed
    *others, last = trimmed
    if last.exercise.is_compound or last.set_count > 1 or last in untrimmed:
        return trimmed
    for index, donor in reversed(list(enumerate(others))):
        if not donor.exercise.is_compound and donor.set_count > MIN_SET_COUNT:
            balanced = [*others, replace(last, set_count=MIN_SET_COUNT)]
            balanced[index] = replace(donor, set_count=donor.set_count - 1)
            if estimate_minutes(balanced) <= session_minutes:
                return balanced
    return others


def _list_reductions(
    prescriptions: list[Prescription], *, keeps_compounds: bool
) -> Iterator[tuple[int, Prescription]]:
    """Every single reduction as (index, reduced prescription), the least costly first."""
    last_to_first = list(enumerate(prescriptions))[::-1]
    for index, item in last_to_first:
        if not item.exercise.is_compound:
            yield index, replace(item, set_count=item.set_count - 1)
    for index, item in last_to_first[:-1]:
        if item.warmups:
            yield index, replace(item, warmups=item.warmups[1:])
    for min_set_count in (MIN_SET_COUNT, 1) if keeps_compounds else (MIN_SET_COUNT,):
        yield from (
            (index, replace(item, set_count=item.set_count - 1))
            for index, item in last_to_first
            if item.set_count > min_set_count
        )
    for index, item in last_to_first[:-1]:
        yield index, replace(item, set_count=0)
    # One exercise remains, and is too long by itself.
    _, first = last_to_first[-1]
    if first.set_count > 1:
        yield 0, replace(first, set_count=first.set_count - 1)
    yield 0, replace(first, warmups=first.warmups[1:])
