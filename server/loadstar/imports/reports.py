"""Describes a file before its import, and the best sets afterwards."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence

from loadstar.exercises.catalogue import load_catalogue
from loadstar.imports.matching import create_name_key
from loadstar.imports.schemas import (
    BestSet,
    ImportedName,
    ImportPreviewResponse,
    RejectedRowResponse,
    UnitExample,
)
from loadstar.imports.suggestions import suggest_exercise_ids
from loadstar.imports.types import MatchedSet, ParsedFile, ParsedSet
from loadstar.training.engine.history import MAX_RECORD_REPS, estimate_one_rep_max
from loadstar.training.engine.plan import SetKind
from loadstar.training.engine.units import WeightUnit, convert_to_kg
from loadstar.training.logs.models import DumbbellWeight

MAX_LISTED_ROW_COUNT = 1000
MAX_BEST_SET_COUNT = 3


def build_preview(
    file: ParsedFile,
    unit: WeightUnit,
    ids_by_name_key: Mapping[str, str],
    new_sets: Sequence[MatchedSet],
    duplicates: Sequence[MatchedSet],
    *,
    dumbbell_weight: DumbbellWeight | None,
) -> ImportPreviewResponse:
    dates = [item.parsed.workout.start_time.date() for item in new_sets or duplicates]
    return ImportPreviewResponse(
        source=file.source,
        unit_example=_find_unit_example(file.sets, unit),
        dumbbell_weight=dumbbell_weight,
        workout_count=len({item.parsed.workout for item in new_sets}),
        set_count=len(new_sets),
        duplicate_count=len(duplicates),
        first_date=min(dates),
        last_date=max(dates),
        rejected_count=len(file.rejected_rows),
        rejected_rows=[
            RejectedRowResponse.model_validate(row)
            for row in file.rejected_rows[:MAX_LISTED_ROW_COUNT]
        ],
        distance_row_count=file.distance_row_count,
        empty_row_count=file.empty_row_count,
        names=_list_names(ids_by_name_key, new_sets, duplicates),
    )


def list_best_sets(sets: Sequence[MatchedSet]) -> list[BestSet]:
    """The set with the highest e1RM of each of the heaviest lifts, main lifts first."""
    catalogue = load_catalogue()
    sets_by_id = defaultdict(list)
    for item in sets:
        exercise, parsed = catalogue.get(item.exercise_id), item.parsed
        is_counted = parsed.kind == SetKind.WORKING and 0 < parsed.reps <= MAX_RECORD_REPS
        if exercise and exercise.has_external_load and is_counted and parsed.kg:
            sets_by_id[exercise.id].append(parsed)

    best_sets = []
    for exercise_id, exercise_sets in sets_by_id.items():
        best = max(exercise_sets, key=lambda item: estimate_one_rep_max(item.kg, item.reps))
        date = best.workout.start_time.date()
        best_sets.append(BestSet(exercise_id=exercise_id, kg=best.kg, reps=best.reps, date=date))
    return sorted(best_sets, key=_get_best_set_rank)[:MAX_BEST_SET_COUNT]


def _get_best_set_rank(best_set: BestSet) -> tuple[bool, bool, float]:
    """Compounds, then the first choice of each movement pattern, then by e1RM."""
    exercise = load_catalogue()[best_set.exercise_id]
    one_rep_max = estimate_one_rep_max(best_set.kg, best_set.reps)
    return not exercise.is_compound, exercise.priority > 1, -one_rep_max


def _find_unit_example(sets: Sequence[ParsedSet], unit: WeightUnit) -> UnitExample | None:
    """The latest top set of the commonest exercise, which the user is likeliest to recognise."""
    candidates = [item for item in sets if item.is_unit_assumed]
    if not candidates:
        return None
    [(name, _)] = Counter(item.exercise_name for item in candidates).most_common(1)
    example = max(
        (item for item in candidates if item.exercise_name == name),
        key=lambda item: (item.workout.start_time, item.kg),
    )
    weight = round(example.kg / convert_to_kg(1, unit), 2)
    return UnitExample(exercise_name=name, weight=weight, reps=example.reps)


def _list_names(
    ids_by_name_key: Mapping[str, str],
    new_sets: Sequence[MatchedSet],
    duplicates: Sequence[MatchedSet],
) -> list[ImportedName]:
    fixed_keys = {create_name_key(item.parsed.exercise_name) for item in duplicates}
    sets_by_key = defaultdict(list)
    for item in new_sets:
        if item.parsed.exercise_id is None:
            sets_by_key[create_name_key(item.parsed.exercise_name)].append(item.parsed)
    names = []
    for key, sets in sets_by_key.items():
        is_timed = sum(not item.reps for item in sets) > len(sets) / 2
        max_kg = max(item.kg for item in sets)
        names.append(
            ImportedName(
                name=sets[0].exercise_name,
                set_count=len(sets),
                is_timed=is_timed,
                max_kg=max_kg,
                exercise_id=ids_by_name_key.get(key),
                suggested_exercise_ids=suggest_exercise_ids(
                    key, is_timed=is_timed, has_weight=max_kg > 0
                ),
                is_fixed=key in fixed_keys,
            )
        )
    return sorted(names, key=lambda name: -name.set_count)
