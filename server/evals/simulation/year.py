"""Runs one simulated user day by day."""

import datetime as dt
import uuid
from collections import Counter
from collections.abc import Iterable
from dataclasses import replace
from random import Random
from typing import TextIO

from evals.simulation import checks
from evals.simulation.checks import Violation
from evals.simulation.life_events import LifeEvents
from evals.simulation.lifting import SessionPerformer
from evals.simulation.population import create_user
from evals.simulation.results import Results
from loadstar.coach.proactive.remedies import find_harder_variant
from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine import cardio
from loadstar.training.engine.cardio import CardioType, LiftingDay, PlannedCardio
from loadstar.training.engine.dates import ONE_DAY, get_week_start, list_training_dates
from loadstar.training.engine.diffs import apply_diff
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.generation import generate_template
from loadstar.training.engine.operations import Diff, DiffScope, MoveSession, SkipSession
from loadstar.training.engine.overrides import prune_overrides
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.prescribing import calculate_targets
from loadstar.training.engine.resolution import resolve_session
from loadstar.training.engine.schedule import ScheduledSession, schedule_sessions
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import TargetRule
from loadstar.training.engine.upkeep.report import UpkeepChangeKind
from loadstar.training.engine.upkeep.weekly import apply_upkeep

FIRST_MONDAY = dt.date(2027, 1, 4)
MOVE_PROBABILITY = 0.04
SKIP_PROBABILITY = 0.02
UNPLANNED_RUN_PROBABILITY = 0.02


def simulate_user(seed: int, week_count: int, index: int, trace: TextIO | None = None) -> Results:
    """The result depends only on the arguments. `trace` receives every event as a line."""
    simulation = _Simulation(Random(f"{seed}/{index}"), trace)
    while simulation.state.today < FIRST_MONDAY + dt.timedelta(weeks=week_count):
        simulation.run_day()
    return simulation.results


class _Simulation:
    def __init__(self, random: Random, trace: TextIO | None) -> None:
        self.results = Results(user_count=1)
        self._random = random
        self._trace_file = trace
        self._user = create_user(random)
        profile, today = self._user.profile, FIRST_MONDAY + random.randrange(7) * ONE_DAY
        program_id = uuid.UUID(int=random.getrandbits(128))
        self.state = PlanState(program_id, today, profile, generate_template(profile))
        self._start_date = list_training_dates(profile.weekdays, today, ())[0]
        self._events = LifeEvents(self.state, random, self._write_trace)
        self._performer = SessionPerformer(self._user, random, self.results)
        # None once something has changed the schedule.
        self._sessions: list[ScheduledSession] | None = None
        self._planned_cardio: list[PlannedCardio] | None = None
        self._offered_cardio_date: dt.date | None = None
        # These three cover the current week.
        self._lifting_days: list[LiftingDay] = []
        self._logged_cardio: list[tuple[dt.date, CardioType]] = []
        self._set_counts: Counter[str] = Counter()
        self._write_trace(str(self._user))

    def run_day(self) -> None:
        today = self.state.today
        self._change_plan(self._events.start_day(self.state))
        is_present = today >= self._events.absent_until
        session = self._resolve_todays_session() if is_present else None
        if session and self._random.random() < MOVE_PROBABILITY + SKIP_PROBABILITY:
            self._reschedule(session)
            session = self._resolve_todays_session()
        if is_present:
            self._perform_cardio(session)
        if session and self._random.random() >= self._user.miss_probability:
            self._perform_session(session)
        elif session or not is_present:
            self._sessions = self._planned_cardio = None
        if today.weekday() == 6:
            self._end_week()
        self.state = replace(self.state, today=today + ONE_DAY)

    def _change_plan(self, state: PlanState) -> None:
        if state is not self.state:
            self.state, self._sessions, self._planned_cardio = state, None, None

    def _get_sessions(self) -> list[ScheduledSession]:
        if self._sessions is None:
            self._sessions = schedule_sessions(self.state)
        return self._sessions

    def _resolve_todays_session(self) -> ResolvedSession | None:
        sessions = self._get_sessions()
        if not sessions or sessions[0].date != self.state.today:
            return None
        targets = calculate_targets(self.state, sessions[:1])
        session = resolve_session(self.state, sessions[0], targets)
        self._check_session(session)
        return session

    def _check_session(self, session: ResolvedSession) -> None:
        circumstances, restoration = self._events.circumstances, self._events.restoration
        self._record_violations(checks.check_session(session, self._user.profile, circumstances))
        if self._offered_cardio_date == session.date - ONE_DAY and checks.is_lower_body(session):
            self._record_violations([Violation.MISPLACED_CARDIO])
        if restoration and session.date >= restoration.end_date:
            usual_day = next(day for day in restoration.days if day.name == session.name)
            violations = checks.check_restoration(
                session,
                usual_day,
                has_rotated=restoration.has_rotated,
                is_injured=bool(circumstances.injured_regions),
            )
            self._record_violations(violations)

    def _reschedule(self, session: ResolvedSession) -> None:
        move = MoveSession("move_session", session.date + self._random.randint(1, 2) * ONE_DAY)
        weights = (MOVE_PROBABILITY, SKIP_PROBABILITY)
        is_move = self._random.choices((True, False), weights)[0]
        operation = move if is_move else SkipSession("skip_session")
        try:
            state = apply_diff(self.state, Diff(DiffScope.SESSION, session.id, (operation,)))
        except PlanError as error:
            self._write_trace(f"{operation.kind} refused: {error.message}")
            return
        self._write_trace(f"{operation.kind} {session.name}")
        self._change_plan(state if is_move else _close_sequence(state, session.sequence))

    def _perform_cardio(self, session: ResolvedSession | None) -> None:
        today = self.state.today
        planned = next((item for item in self._get_planned_cardio() if item.date == today), None)
        if planned:
            self._offered_cardio_date = today
            run_dates = [date for date, kind in self._logged_cardio if kind == CardioType.RUN]
            is_leg_day = session is not None and checks.is_lower_body(session)
            circumstances = self._events.circumstances
            self._record_violations(
                checks.check_cardio(planned, run_dates, circumstances, is_leg_day=is_leg_day)
            )
            self._write_trace(f"{planned.type} {planned.minutes} min")
            if self._random.random() < self._user.cardio_probability:
                self._logged_cardio.append((today, planned.type))
        elif self._random.random() < UNPLANNED_RUN_PROBABILITY:
            self._logged_cardio.append((today, CardioType.RUN))
            self._planned_cardio = None

    def _get_planned_cardio(self) -> list[PlannedCardio]:
        if self._planned_cardio is None:
            lifting_days = list(self._lifting_days)
            # The first session of a later week is the last that this week's cardio depends on.
            for session in self._get_sessions():
                lifting_days.append(self._create_lifting_day(session))
                if get_week_start(session.date) > self.state.today:
                    break
            self._planned_cardio = cardio.place_cardio(
                cardio.calculate_allowance(self.state),
                lifting_days,
                self._logged_cardio,
                self.state.overrides,
                today=self.state.today,
                start_date=self._start_date,
            )
        return self._planned_cardio

    def _create_lifting_day(self, session: ScheduledSession) -> LiftingDay:
        exercise_ids = (slot.exercise_id for slot in session.day.slots)
        usual_day = self.state.template.get_day(session.sequence)
        return cardio.create_lifting_day(session.date, exercise_ids, usual_day)

    def _perform_session(self, session: ResolvedSession) -> None:
        scheduled, *later_sessions = self._get_sessions()
        is_ill = self._events.circumstances.is_ill
        state = self._performer.perform_session(self.state, session, is_ill=is_ill)
        self.state, self._sessions = _close_sequence(state, session.sequence), later_sessions
        self._lifting_days.append(self._create_lifting_day(scheduled))
        for exercise_id, rirs in self._performer.true_rirs.items():
            self._set_counts[exercise_id] += len(rirs)
        if self._trace_file:
            self._trace_session(session)
        if self._events.restoration is None and not state.profile.injured_regions:
            self._accept_harder_variant(scheduled, session)

    def _accept_harder_variant(self, scheduled: ScheduledSession, session: ResolvedSession) -> None:
        """Approve the coach's proposal for one exercise that can progress no further."""
        upcoming = [item for item in self._get_sessions() if item.day.name == scheduled.day.name]
        for item in session.exercises:
            if upcoming and item.reason.rule == TargetRule.PROGRESSION_LIMIT:
                operation = find_harder_variant(upcoming[0], load_catalogue()[item.exercise_id])
                if operation:
                    self._write_trace(f"{operation.exercise_id} -> {operation.replacement_id}")
                    diff = Diff(DiffScope.TEMPLATE, upcoming[0].id, (operation,))
                    self._change_plan(apply_diff(self.state, diff))
                    return

    def _end_week(self) -> None:
        today = self.state.today
        result = apply_upkeep(
            self.state,
            self._set_counts.items(),
            week_start=today + ONE_DAY,
            program_start=self._start_date,
        )
        for change in result.report.changes if result.report else ():
            self._write_trace(
                f"upkeep {change.title}: {'; '.join(change.details)}. {change.reason}"
            )
            if change.kind == UpkeepChangeKind.ROTATED and self._events.restoration:
                self._events.restoration.has_rotated = True
        state = result.state
        started = tuple(
            item
            for item in state.started_sessions
            if item.date == today or item.sequence > state.first_unstarted_sequence
        )
        overrides = prune_overrides(state.overrides, today, set())
        self._change_plan(replace(state, started_sessions=started, overrides=overrides))
        self._lifting_days, self._logged_cardio, self._set_counts = [], [], Counter()

    def _record_violations(self, violations: Iterable[Violation]) -> None:
        for violation in violations:
            self.results.violation_counts[violation] += 1
            self._write_trace(f"VIOLATION {violation}")

    def _trace_session(self, session: ResolvedSession) -> None:
        parts = []
        for exercise_id, rirs in self._performer.true_rirs.items():
            sets = self.state.get_history(exercise_id).recent[0].sets
            targets = dict.fromkeys(f"{item.target_reps}@{item.kg:.4g}" for item in sets)
            parts.append(f"{exercise_id} {len(rirs)}x{'>'.join(targets)} r{rirs[-1]}")
        heading = " ".join((session.name, *session.adjustments))
        self._write_trace(f"{heading} {session.estimated_minutes} min: {', '.join(parts)}")

    def _write_trace(self, text: str) -> None:
        if self._trace_file:
            self._trace_file.write(f"{self.state.today:%m-%d %a} {text}\n")


def _close_sequence(state: PlanState, sequence: int) -> PlanState:
    """Advance the rotation past the performed or skipped `sequence`, as the stored rows do."""
    closed = {item.sequence for item in state.started_sessions} | state.skipped_sequences
    skipped = (
        state.skipped_sequences if sequence in closed else state.skipped_sequences | {sequence}
    )
    first = state.first_unstarted_sequence
    while first == sequence or first in closed:
        first += 1
    return replace(state, first_unstarted_sequence=first, skipped_sequences=skipped)
