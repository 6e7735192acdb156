"""Performs a session as a simulated user would, and logs it into the engine's state."""

from collections import Counter
from dataclasses import replace
from random import Random

from evals.simulation.population import FakeUser
from evals.simulation.results import Results
from evals.simulation.strength import HARD_SET_MAX_RIR, SECONDS_PER_REP, HiddenStrength
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.adjustments import LIFE_MODE_ADJUSTMENTS, is_lightened
from loadstar.training.engine.back_off import calculate_back_off_target
from loadstar.training.engine.calibration import calibrate_target
from loadstar.training.engine.history import (
    OPEN_ENDED_RIR,
    RECENT_SESSION_COUNT,
    ExerciseHistory,
    Performance,
    PerformedSet,
)
from loadstar.training.engine.loads import get_load_scale
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession, SetKind
from loadstar.training.engine.state import PlanState, StartedSession
from loadstar.training.engine.targets import Target

# A calibration set stops this far from failure, and at this many reps.
CALIBRATION_RIR = 2
MAX_CALIBRATION_REPS = 20
BLANK_RIR_PROBABILITY = 0.15
RIR_ERRORS = (-1, 0, 0, 0, 1)
SETTLED_SESSION_COUNT = 3


class SessionPerformer:
    def __init__(self, user: FakeUser, random: Random, results: Results) -> None:
        self._load_settings = user.profile.load_settings
        self._random = random
        self._results = results
        self._strength = HiddenStrength(user, random)
        self._session_counts: Counter[str] = Counter()
        # The true reps in reserve of the latest session's sets, by exercise id. Negative is a miss.
        self.true_rirs: dict[str, list[int]] = {}

    def perform_session(
        self, state: PlanState, session: ResolvedSession, *, is_ill: bool
    ) -> PlanState:
        self._strength.start_session(is_ill=is_ill)
        self.true_rirs = {}
        histories = dict(state.histories)
        for item in session.exercises:
            if not item.is_paused:
                performance = Performance(
                    session.id,
                    session.date,
                    self._perform_exercise(session, item),
                    is_lightened=is_lightened(session.adjustments),
                    is_life_mode=not LIFE_MODE_ADJUSTMENTS.isdisjoint(session.adjustments),
                )
                history = state.get_history(item.exercise_id)
                histories[item.exercise_id] = _add_performance(history, performance)
        started = (*state.started_sessions, StartedSession(session.sequence, session.date, None))
        return replace(state, histories=histories, started_sessions=started)

    def _perform_exercise(
        self, session: ResolvedSession, item: PlannedExercise
    ) -> tuple[PerformedSet, ...]:
        exercise = load_catalogue()[item.exercise_id]
        self._strength.start_exercise(exercise, session.date)
        self._session_counts[exercise.id] += 1
        scale = get_load_scale(exercise, self._load_settings)
        sets: list[PerformedSet] = []
        for planned in (each for each in item.sets if each.kind == SetKind.WORKING):
            kg, reps = planned.target_kg, planned.target_duration_seconds or planned.target_reps
            target = Target(kg, reps, item.reason.rule)
            if item.is_calibration and sets:
                target = calibrate_target(sets[0], reps, scale)
            elif back_off := calculate_back_off_target(exercise, target, sets, scale):
                target = back_off
                self._results.back_off_count += 1
            is_open_ended = item.is_calibration and not sets
            sets.append(
                self._perform_set(exercise, planned.order, target.kg, target.reps, is_open_ended)
            )
        return tuple(sets)

    def _perform_set(
        self, exercise: Exercise, order: int, kg: float, target_reps: int, is_open_ended: bool
    ) -> PerformedSet:
        max_reps = self._strength.get_max_reps(exercise, kg)
        reps = min(target_reps, max_reps)
        if is_open_ended:
            reps = max(reps, min(max_reps - CALIBRATION_RIR, MAX_CALIBRATION_REPS))
        rep_size = SECONDS_PER_REP if exercise.load_type == LoadType.HOLD else 1
        rir, is_hit = (max_reps - reps) // rep_size, reps >= target_reps
        self._strength.finish_set(exercise, rir)
        self.true_rirs.setdefault(exercise.id, []).append(rir if is_hit else reps - target_reps)

        results = self._results
        results.set_count += 1
        results.hit_count += is_hit
        if self._session_counts[exercise.id] >= SETTLED_SESSION_COUNT:
            results.settled_set_count += 1
            # A missed set asked for more reps than the user had, so it is out of range.
            results.in_range_count += is_hit and rir <= HARD_SET_MAX_RIR
            results.too_easy_count += rir > HARD_SET_MAX_RIR
        return PerformedSet(
            order, kg, reps, self._report_rir(rir) if is_hit else 0, kg, target_reps
        )

    def _report_rir(self, rir: int) -> int | None:
        if self._random.random() < BLANK_RIR_PROBABILITY:
            return None
        return max(0, min(OPEN_ENDED_RIR, rir + self._random.choice(RIR_ERRORS)))


def _add_performance(history: ExerciseHistory, performance: Performance) -> ExerciseHistory:
    """Keep the sessions that the server keeps: the last full ones and the lightened among them."""
    recent = [performance]
    for earlier in history.recent:
        if sum(not item.is_lightened for item in recent) == RECENT_SESSION_COUNT:
            break
        recent.append(earlier)
    older = ExerciseHistory(history.recent[len(recent) - 1 :], history.older_bests)
    return ExerciseHistory(tuple(recent), older.calculate_bests())
