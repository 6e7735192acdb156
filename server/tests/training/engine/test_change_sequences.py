"""Applies random sequences of changes, injuries, sessions and days to one plan."""

import datetime as dt
import itertools
from dataclasses import replace

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule
from pydantic import TypeAdapter

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion
from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import LIFE_MODE_ADJUSTMENTS, is_lightened
from loadstar.training.engine.choices import AppliedChange, capture_choices, undo_change
from loadstar.training.engine.comparison import Comparison, compare_plans
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.history import ExerciseHistory, Performance, PerformedSet
from loadstar.training.engine.operations import Diff, DiffScope
from loadstar.training.engine.overrides import LifeMode, select_overrides
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.staleness import calculate_fingerprint
from loadstar.training.engine.state import StartedSession
from loadstar.training.engine.titles import write_title
from tests.training.engine.strategies import (
    EQUIPMENT,
    SETTINGS_OPERATIONS,
    STEP_KG,
    draw_new_state,
    is_loadable,
    seeded,
)

ADAPTERS = {cls: TypeAdapter(cls) for cls in (AppliedChange, Comparison, Diff)}
EXERCISE_IDS = st.sampled_from(sorted(load_catalogue()))
SET_COUNTS = st.integers(1, 10)


def create_dates(today):
    offsets = st.integers(-1, 10).map(lambda days: today + dt.timedelta(days=days))
    return offsets | st.sampled_from([dt.date.min, today + dt.timedelta(days=60), dt.date.max])


def create_exercise_operations(present_ids):
    return st.one_of(
        st.builds(ops.AddExercise, exercise_id=EXERCISE_IDS, set_count=SET_COUNTS),
        st.builds(ops.RemoveExercise, exercise_id=present_ids),
        st.builds(ops.ReplaceExercise, exercise_id=present_ids, replacement_id=EXERCISE_IDS),
        st.builds(
            ops.ModifyExercise,
            exercise_id=present_ids,
            set_count=st.none() | SET_COUNTS,
            reps=st.none() | st.integers(1, 30) | st.just(300),
            kg=st.none() | st.floats(0, 500),
        ),
    )


def create_session_operations(today):
    return st.one_of(
        st.builds(ops.ShortenSession, minutes=st.sampled_from([10, 20, 45])),
        st.builds(ops.LightenSession),
        st.builds(ops.LimitEquipment, equipment=EQUIPMENT.map(sorted)),
        st.builds(ops.MoveSession, date=create_dates(today)),
        st.builds(ops.SkipSession),
    )


def create_plan_operations(present_ids):
    return st.one_of(
        SETTINGS_OPERATIONS,
        st.builds(ops.ChangeGlp1Mode),
        st.builds(ops.ChangeLoadStep, exercise_id=present_ids, step_kg=st.none() | STEP_KG),
        st.builds(ops.ExcludeExercises, exercise_ids=st.lists(present_ids, min_size=1, max_size=3)),
        st.builds(ops.StartDeload),
        st.builds(ops.EndLifeMode),
        st.builds(ops.RefreshSubstitutes),
    )


def assert_round_trip(value):
    adapter = ADAPTERS[type(value)]
    assert adapter.validate_python(adapter.dump_python(value, mode="json")) == value


def list_planned_sets(state):
    sessions = resolve_plan(state).sessions
    return [(item.date, [planned.sets for planned in item.exercises]) for item in sessions]


class PlanMachine(RuleBasedStateMachine):
    @initialize(state=draw_new_state())
    def create_plan(self, state):
        self.state = state
        self.changes = []

    def apply(self, scope, session_id, operation):
        """Return whether `operation` was valid."""
        before, diff = self.state, Diff(scope, session_id, (operation,))
        calculate_fingerprint(before, diff)
        try:
            self.state = apply_diff(before, diff)
        except PlanError:
            return False
        change = AppliedChange(capture_choices(before), capture_choices(self.state))
        self.changes.append(change)
        assert write_title(diff, self.state)
        for value in (diff, change, compare_plans(before, self.state, diff)):
            assert_round_trip(value)
        assert list_planned_sets(undo_change(self.state, change)) == list_planned_sets(before)
        return True

    def draw_session(self, data):
        session = data.draw(st.sampled_from(schedule_sessions(self.state)[:3]))
        return session, st.sampled_from([slot.exercise_id for slot in session.day.slots])

    def find_session(self, session_id):
        return next(item for item in schedule_sessions(self.state) if item.id == session_id)

    def find_session_in_progress(self):
        return next((item for item in self.state.started_sessions if item.template_day), None)

    def set_injuries(self, regions):
        planned_sets = list_planned_sets(self.state)
        profile = replace(self.state.profile, injured_regions=regions)
        self.state = replace(self.state, profile=profile)
        assert list_planned_sets(self.state) == planned_sets

    @rule(data=st.data(), scope=st.sampled_from(DiffScope))
    def edit_exercise(self, data, scope):
        session, present_ids = self.draw_session(data)
        operation = data.draw(create_exercise_operations(present_ids))
        if self.apply(scope, session.id, operation) and isinstance(operation, ops.AddExercise):
            assert self.find_session(session.id).day.get_slot(operation.exercise_id)

    @rule(data=st.data())
    def change_session(self, data):
        session, _ = self.draw_session(data)
        operation = data.draw(create_session_operations(self.state.today))
        is_applied = self.apply(DiffScope.SESSION, session.id, operation)
        if is_applied and isinstance(operation, ops.MoveSession):
            assert self.find_session(session.id).date == operation.date

    @rule(data=st.data())
    def change_plan(self, data):
        _, present_ids = self.draw_session(data)
        operation = data.draw(create_plan_operations(present_ids))
        self.apply(DiffScope.TEMPLATE, None, operation)

    @rule(data=st.data())
    def start_life_mode(self, data):
        dates = create_dates(self.state.today)
        equipment = st.none() | EQUIPMENT.map(sorted)
        modes = st.builds(ops.StartLifeMode, start_date=dates, end_date=dates, equipment=equipment)
        self.apply(DiffScope.TEMPLATE, None, data.draw(modes))

    @rule(region=st.sampled_from(BodyRegion), is_approved=st.booleans())
    def toggle_injury(self, region, is_approved):
        self.set_injuries(self.state.profile.injured_regions ^ {region})
        if is_approved:
            self.apply(DiffScope.TEMPLATE, None, ops.CoverInjury("cover_injury", region))
            self.apply(DiffScope.TEMPLATE, None, ops.EndInjuryCover("end_injury_cover", region))

    @precondition(lambda self: self.changes)
    @rule(data=st.data())
    def undo(self, data):
        change = self.changes.pop(data.draw(st.integers(0, len(self.changes) - 1)))
        try:
            self.state = undo_change(self.state, change)
        except PlanError:
            return

    @precondition(lambda self: not self.find_session_in_progress())
    @rule(data=st.data())
    def start_session(self, data):
        sequence = self.draw_session(data)[0].sequence
        started = StartedSession(sequence, self.state.today, self.state.template.get_day(sequence))
        self.state = replace(self.state, started_sessions=(*self.state.started_sessions, started))

    @precondition(lambda self: self.find_session_in_progress())
    @rule(missed_reps=st.integers(0, 1), rir=st.none() | st.integers(0, 2))
    def finish_session(self, missed_reps, rir):
        session = resolve_plan(self.state).sessions[0]
        histories = dict(self.state.histories)
        for planned in session.exercises:
            last_set = planned.sets[-1]
            kg, reps = last_set.target_kg, last_set.target_duration_seconds or last_set.target_reps
            performance = Performance(
                session.id,
                session.date,
                (PerformedSet(0, kg, reps - missed_reps, rir, kg, reps),),
                is_lightened=is_lightened(session.adjustments),
                is_life_mode=not LIFE_MODE_ADJUSTMENTS.isdisjoint(session.adjustments),
            )
            recent = self.state.get_history(planned.exercise_id).recent
            histories[planned.exercise_id] = ExerciseHistory((performance, *recent))
        finished = tuple(replace(item, template_day=None) for item in self.state.started_sessions)
        self.state = replace(self.state, histories=histories, started_sessions=finished)

    @rule(days=st.sampled_from([1, 2, 7, 30]))
    def advance_date(self, days):
        self.state = replace(self.state, today=self.state.today + dt.timedelta(days=days))

    @invariant()
    def check_sessions(self):
        sessions = resolve_plan(self.state).sessions
        unstarted_dates = [session.date for session in sessions if not session.is_started]
        assert unstarted_dates == sorted(set(unstarted_dates))
        assert len({session.id for session in sessions}) == len(sessions)
        for session, scheduled in zip(sessions, schedule_sessions(self.state), strict=True):
            assert session.exercises
            assert len({item.exercise_id for item in session.exercises}) == len(session.exercises)
            is_within_limit = session.estimated_minutes <= scheduled.profile.session_minutes
            assert is_within_limit or scheduled.extra_exercise_ids
            for planned in session.exercises:
                exercise = load_catalogue()[planned.exercise_id]
                has_equipment = scheduled.profile.equipment.issuperset(exercise.required_equipment)
                assert has_equipment or session.is_started
                assert planned.working_set_count > 0
                for item in planned.sets:
                    assert is_loadable(item.target_kg, exercise, self.state.profile.load_settings)

    @invariant()
    def check_life_modes(self):
        life_modes = select_overrides(self.state.overrides, LifeMode)
        for first, second in itertools.combinations(life_modes, 2):
            assert first.end_date <= second.start_date or second.end_date <= first.start_date
        for session in schedule_sessions(self.state):
            is_covered = any(item.start_date <= session.date < item.end_date for item in life_modes)
            assert len(LIFE_MODE_ADJUSTMENTS.intersection(session.adjustments)) == is_covered


TestChangeSequences = PlanMachine.TestCase
TestChangeSequences.settings = settings(seeded, max_examples=10, stateful_step_count=20)
