"""Describes an upkeep's changes in the user's words."""

from collections.abc import Iterable, Mapping, Sequence

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Muscle
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.template import TemplateDay
from loadstar.training.engine.upkeep.additions import MAJOR_MUSCLES
from loadstar.training.engine.upkeep.report import UpkeepChange, UpkeepChangeKind
from loadstar.training.engine.volume import MAX_WEEKLY_SETS, MIN_WEEKLY_SETS

# Working sets, keyed by template day name and then by exercise id.
SetCountsByDay = Mapping[str, Mapping[str, int]]
_Resize = tuple[str, int, int]


def describe_rotation(old_id: str, new_id: str, days: Iterable[TemplateDay]) -> UpkeepChange:
    old, new = load_catalogue()[old_id], load_catalogue()[new_id]
    day_names = (day.name for day in days if day.get_slot(old_id))
    return UpkeepChange(
        kind=UpkeepChangeKind.ROTATED,
        title=new.name,
        details=(f"Replaces {old.name} in {format_list(day_names)}",),
        reason=f"New block, fresh variation: the same movement for your {new.primary_muscle}.",
        set_count_change=0,
        muscle=new.primary_muscle,
        exercise_id=new_id,
    )


def describe_volume_changes(
    before: SetCountsByDay, after: SetCountsByDay, logged: Mapping[Muscle, float]
) -> list[UpkeepChange]:
    """One net change for each muscle, additions first."""
    details: dict[Muscle, list[str]] = {muscle: [] for muscle in Muscle}
    net_counts = dict.fromkeys(Muscle, 0)
    first_ids: dict[Muscle, str] = {}
    for day_name, old_counts in before.items():
        for exercise_id, old, new in _list_resizes(old_counts, after[day_name]):
            muscle = load_catalogue()[exercise_id].primary_muscle
            details[muscle].append(_describe_resize((exercise_id, old, new), day_name))
            net_counts[muscle] += new - old
            first_ids.setdefault(muscle, exercise_id)

    gained = [muscle for muscle, count in net_counts.items() if count > 0]
    lost = [muscle for muscle, count in net_counts.items() if count < 0]
    return [
        UpkeepChange(
            kind=UpkeepChangeKind.SETS_ADDED if muscle in gained else UpkeepChangeKind.SETS_REMOVED,
            title=muscle.capitalize(),
            details=tuple(details[muscle]),
            reason=_explain_addition(logged.get(muscle, 0))
            if muscle in gained
            else _explain_removal(muscle, logged.get(muscle, 0), gained),
            set_count_change=net_counts[muscle],
            muscle=muscle,
            exercise_id=first_ids[muscle],
        )
        for muscle in (*gained, *lost)
    ]


def describe_volume_limits(
    *,
    without_time: Sequence[Muscle],
    without_exercise: Sequence[Muscle],
    above_range: Sequence[Muscle],
) -> list[str]:
    """Notes on the muscles that stay outside the weekly range, by cause."""
    notes = []
    if without_time:
        notes.append(
            "Your usual sessions are as full as your time and recovery allow, so there was no room "
            f"for more sets for your {format_list(without_time)}."
        )
    if without_exercise:
        notes.append(
            f"There’s no useful way to add sets for your {format_list(without_exercise)} for now."
        )
    if above_range:
        notes.append(
            f"Your {format_list(above_range)} had more than {MAX_WEEKLY_SETS} sets. "
            "Ask me for fewer if you’re slow to recover."
        )
    return notes


def describe_trim(
    day_name: str,
    untrimmed_counts: Mapping[str, int],
    remaining_counts: Mapping[str, int],
    reported_count: int,
    minutes: int,
) -> UpkeepChange:
    """Leaves out the first `reported_count` trimmed sets, which come from the end of the day."""
    known_counts = dict(untrimmed_counts)
    for exercise_id in reversed(known_counts):
        count = min(
            reported_count, known_counts[exercise_id] - remaining_counts.get(exercise_id, 0)
        )
        known_counts[exercise_id] -= count
        reported_count -= count
    resizes = _list_resizes(known_counts, remaining_counts)
    return UpkeepChange(
        kind=UpkeepChangeKind.TRIMMED,
        title=day_name,
        details=tuple(_describe_resize(resize, day_name) for resize in resizes),
        reason=f"Keeps the session within your {minutes} minutes. The sets return when they fit.",
        set_count_change=sum(new - old for _, old, new in resizes),
        muscle=None,
        exercise_id=None,
    )


def _list_resizes(before: Mapping[str, int], after: Mapping[str, int]) -> list[_Resize]:
    """(exercise id, old set count, new set count) for each exercise that differs."""
    counts = ((item, before.get(item, 0), after.get(item, 0)) for item in {**before, **after})
    return [(exercise_id, old, new) for exercise_id, old, new in counts if old != new]


def _describe_resize(resize: _Resize, day_name: str) -> str:
    exercise_id, old_count, new_count = resize
    name = load_catalogue()[exercise_id].name
    if old_count == 0:
        return f"{name} joins {day_name}: {_format_sets(new_count)}"
    if new_count == 0:
        return f"{name} leaves {day_name}"
    return f"{name} in {day_name}: {old_count} → {_format_sets(new_count)}"


def _explain_addition(logged_count: float) -> str:
    goal = f"{MIN_WEEKLY_SETS} to {MAX_WEEKLY_SETS}"
    if logged_count == 0:
        return f"A step towards the {goal} sets a week that build muscle best."
    return f"{_format_sets(logged_count)} last week, and muscle grows best on {goal}."


def _explain_removal(muscle: Muscle, logged_count: float, gained: list[Muscle]) -> str:
    reason = f"Makes room for your {format_list(gained) if gained else 'other exercises'}."
    if logged_count > MIN_WEEKLY_SETS:
        return f"{_format_sets(logged_count)} last week left some to spare. {reason}"
    if muscle in MAJOR_MUSCLES:
        return f"Your sets take longer now. {reason}"
    return f"When time is short, the big muscles come first. {reason}"


def _format_sets(count: float) -> str:
    return "1 set" if count == 1 else f"{count:g} sets"
