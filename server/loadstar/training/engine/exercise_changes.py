"""Lists how the exercises differ between two sets of sessions."""

from dataclasses import dataclass
from enum import StrEnum

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.operations import Diff, ReplaceExercise
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession


class ChangeKind(StrEnum):
    REPLACED = "replaced"
    ADDED = "added"
    REMOVED = "removed"
    MODIFIED = "modified"


@dataclass(frozen=True)
class ExerciseChange:
    kind: ChangeKind
    session_names: tuple[str, ...]
    before: PlannedExercise | None
    after: PlannedExercise | None


@dataclass(frozen=True)
class _Occurrence:
    session_name: str
    index: int
    exercise: PlannedExercise
    usual_exercise_id: str


def list_exercise_changes(
    sessions_before: list[ResolvedSession], sessions_after: list[ResolvedSession], diff: Diff
) -> tuple[ExerciseChange, ...]:
    removed, added = _list_occurrences(sessions_before), _list_occurrences(sessions_after)
    # A paused exercise is not performed, so it is no replacement and no addition.
    existing_keys = {(item.session_name, item.exercise.exercise_id) for item in removed}
    added = [
        item
        for item in added
        if not item.exercise.is_paused
        or (item.session_name, item.exercise.exercise_id) in existing_keys
    ]
    pairs: list[tuple[_Occurrence | None, _Occurrence | None]] = []
    for old, new in _match_occurrences(removed, added, diff):
        removed.remove(old)
        added.remove(new)
        if _describe_sets(old.exercise) != _describe_sets(new.exercise):
            pairs.append((old, new))
    pairs += [(None, new) for new in added]
    pairs += [(old, None) for old in removed]

    # The same change on several days is listed once.
    changes: dict[object, ExerciseChange] = {}
    for old_occurrence, new_occurrence in pairs:
        change = _build_change(old_occurrence, new_occurrence)
        key = (_describe_sets(change.before), _describe_sets(change.after))
        if existing := changes.get(key):
            names = existing.session_names + change.session_names
            change = ExerciseChange(existing.kind, names, existing.before, existing.after)
        changes[key] = change
    return tuple(sorted(changes.values(), key=lambda item: list(ChangeKind).index(item.kind)))


def _list_occurrences(sessions: list[ResolvedSession]) -> list[_Occurrence]:
    return [
        _Occurrence(session.name, index, exercise, session.usual_exercise_ids[exercise.exercise_id])
        for session in sessions
        for index, exercise in enumerate(session.exercises)
    ]


def _match_occurrences(
    before: list[_Occurrence], after: list[_Occurrence], diff: Diff
) -> list[tuple[_Occurrence, _Occurrence]]:
    """Pair each old occurrence with the new one that most plainly succeeds it."""
    catalogue = load_catalogue()
    replacement_ids = {
        operation.replacement_id
        for operation in diff.operations
        if isinstance(operation, ReplaceExercise)
    }
    candidates = []
    for old_index, old in enumerate(before):
        for new_index, new in enumerate(after):
            old_exercise = catalogue[old.exercise.exercise_id]
            new_exercise = catalogue[new.exercise.exercise_id]
            is_same_session = old.session_name == new.session_name
            are_compounds = old_exercise.is_compound and new_exercise.is_compound
            similarity = (
                is_same_session and old_exercise.id == new_exercise.id,
                is_same_session and old.usual_exercise_id == new.usual_exercise_id,
                old_exercise.id == new_exercise.id,
                is_same_session and old_exercise.movement_pattern == new_exercise.movement_pattern,
                is_same_session and old_exercise.primary_muscle == new_exercise.primary_muscle,
                is_same_session and new_exercise.id in replacement_ids,
                is_same_session and old.index == new.index and are_compounds,
            )
            if any(similarity):
                candidates.append((similarity, old_index, new_index))

    new_index_by_old_index: dict[int, int] = {}
    for _, old_index, new_index in sorted(candidates, key=lambda item: item[0], reverse=True):
        if new_index not in new_index_by_old_index.values():
            new_index_by_old_index.setdefault(old_index, new_index)
    return [(before[old], after[new]) for old, new in sorted(new_index_by_old_index.items())]


def _build_change(old: _Occurrence | None, new: _Occurrence | None) -> ExerciseChange:
    if old and new:
        is_same_exercise = old.exercise.exercise_id == new.exercise.exercise_id
        kind = ChangeKind.MODIFIED if is_same_exercise else ChangeKind.REPLACED
    else:
        kind = ChangeKind.ADDED if new else ChangeKind.REMOVED
    session_names = tuple(item.session_name for item in (new, old) if item)[:1]
    return ExerciseChange(
        kind, session_names, old.exercise if old else None, new.exercise if new else None
    )


def _describe_sets(exercise: PlannedExercise | None) -> object:
    """A hashable value that is equal for two occurrences that prescribe the same work."""
    if exercise is None:
        return None
    return exercise.exercise_id, tuple(
        (item.kind, item.target_kg, item.target_reps, item.target_duration_seconds)
        for item in exercise.sets
    )
