import datetime as dt
from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.history import ExerciseHistory, Performance
from loadstar.training.engine.operations import (
    Diff,
    DiffScope,
)
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.upkeep.weekly import apply_upkeep
from loadstar.training.engine.volume import count_sets_by_muscle
from tests.training.factories import (
    MONDAY,
    create_working_set,
)


def list_set_counts(state):
    return [(slot.exercise_id, slot.set_count) for day in state.template.days for slot in day.slots]


def list_ids(state):
    return [exercise_id for exercise_id, _ in list_set_counts(state)]


def count_sets(state):
    return count_sets_by_muscle(list_set_counts(state))


def run_upkeep(state, logged=None, week_number=1):
    """After week `week_number`, which was performed as planned unless `logged` is given."""
    logged = list_set_counts(state) if logged is None else logged
    week_start = MONDAY + dt.timedelta(weeks=week_number)
    sunday = week_start - dt.timedelta(days=1)
    histories = dict(state.histories)
    for exercise_id, _ in logged:
        reps = load_catalogue()[exercise_id].starting_reps[state.profile.experience]
        sets = (create_working_set(30, reps, rir=0),) * 2
        histories[exercise_id] = ExerciseHistory((Performance(state.program_id, sunday, sets),))
    state = replace(state, today=sunday, histories=histories)
    return apply_upkeep(state, logged, week_start=week_start, program_start=MONDAY)


def apply_operation(state, operation):
    exercise_id = getattr(operation, "exercise_id", None)
    session_ids = (item.id for item in schedule_sessions(state) if item.day.get_slot(exercise_id))
    return apply_diff(state, Diff(DiffScope.TEMPLATE, next(session_ids, None), (operation,)))


def get_changes(result, kind):
    changes = result.report.changes
    return {change.title: change.set_count_change for change in changes if change.kind == kind}
