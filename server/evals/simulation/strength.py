"""A simulated user's true strength, which the engine never sees."""

import datetime as dt
import math
from random import Random

from evals.simulation.population import FakeUser
from loadstar.exercises.types import Exercise, Experience, LoadType, Muscle

# The strength that years of training would add, as a share of the first day's.
POTENTIAL_GAINS = {Experience.NEW: 0.6, Experience.INTERMEDIATE: 0.22, Experience.ADVANCED: 0.08}
# The share of the remaining potential that one hard set adds: 87% in a year of 12 sets a week.
GAIN_PER_SET = 1 / (26 * 12)
HARD_SET_MAX_RIR = 4
EASY_SET_STIMULUS = 0.4
DETRAINING_DELAY_DAYS = 14
DETRAINING_PER_DAY = 0.002
# An unfamiliar exercise starts this much lower, and the deficit halves with each session.
UNFAMILIARITY = 0.05
FATIGUE_PER_HARD_SET = 0.02
FATIGUE_PER_EASY_SET = 0.005
DAY_NOISE = 0.03
EXERCISE_NOISE = 0.015
ILLNESS_FACTOR = 0.92
MAX_REPS = 60
# Hold times are compared with reps at this rate.
SECONDS_PER_REP = 4


def estimate_max_fraction(reps: float) -> float:
    """The share of a one-rep max that allows `reps`. Wathen's curve; the engine uses Epley's."""
    return 0.488 + 0.538 * math.exp(-0.075 * reps)


def estimate_max_reps(fraction: float) -> float:
    if fraction <= estimate_max_fraction(MAX_REPS):
        return MAX_REPS
    return max(0, math.log(0.538 / (fraction - 0.488)) / 0.075)


class HiddenStrength:
    def __init__(self, user: FakeUser, random: Random) -> None:
        self._profile = profile = user.profile
        self._random = random
        self._talent = (0.8 if user.is_female else 1.15) * random.lognormvariate(0, 0.15)
        self._max_level = 1 + POTENTIAL_GAINS[profile.experience] * random.lognormvariate(0, 0.3)
        # Weight above a BMI of 27 adds little strength.
        excess_kg = max(0, profile.bodyweight_kg - 27 * (profile.height_cm / 100) ** 2)
        self._effective_kg = profile.bodyweight_kg - 0.7 * excess_kg
        self._levels = dict.fromkeys(Muscle, 1.0)
        self._trained_dates: dict[Muscle, dt.date] = {}
        self._aptitudes: dict[str, float] = {}
        self._session_counts: dict[str, int] = {}
        self._day_factor = 1.0
        # The strength for the exercise under way, relative to a typical user's.
        self._factor = 1.0

    def start_session(self, *, is_ill: bool) -> None:
        self._day_factor = self._random.gauss(1, DAY_NOISE) * (ILLNESS_FACTOR if is_ill else 1)

    def start_exercise(self, exercise: Exercise, date: dt.date) -> None:
        for muscle in (exercise.primary_muscle, *exercise.secondary_muscles):
            idle_days = (date - self._trained_dates.get(muscle, date)).days - DETRAINING_DELAY_DAYS
            self._levels[muscle] *= (1 - DETRAINING_PER_DAY) ** max(0, idle_days)
            self._trained_dates[muscle] = date
        if exercise.id not in self._aptitudes:
            self._aptitudes[exercise.id] = self._random.lognormvariate(0, 0.1)
        session_count = self._session_counts.get(exercise.id, 0)
        self._session_counts[exercise.id] = session_count + 1
        self._factor = (
            self._talent
            * self._aptitudes[exercise.id]
            * self._levels[exercise.primary_muscle]
            * (1 - UNFAMILIARITY / 2**session_count)
            * self._day_factor
            * self._random.gauss(1, EXERCISE_NOISE)
        )

    def get_max_reps(self, exercise: Exercise, kg: float) -> int:
        """The reps, or the seconds of a hold, that the user could complete now at `kg`.

        A typical user has 2 reps in reserve at the catalogue's ratio and starting reps, and 3 on
        an exercise without weights.
        """
        experience, bodyweight_kg = self._profile.experience, self._profile.bodyweight_kg
        starting_reps = exercise.starting_reps[experience]
        if exercise.bodyweight_ratios is None:
            reserve = 3 * SECONDS_PER_REP if exercise.load_type == LoadType.HOLD else 3
            return int((starting_reps + reserve) * self._factor**2)
        ratio = exercise.bodyweight_ratios[experience]
        if exercise.load_type == LoadType.ASSISTED:
            ratio, kg = 1 - ratio, bodyweight_kg - kg
        max_kg = (
            self._effective_kg * ratio * self._factor / estimate_max_fraction(starting_reps + 2)
        )
        return int(estimate_max_reps(kg / max_kg))

    def finish_set(self, exercise: Exercise, rir: int) -> None:
        is_hard = rir <= HARD_SET_MAX_RIR
        self._factor *= 1 - (FATIGUE_PER_HARD_SET if is_hard else FATIGUE_PER_EASY_SET)
        gain = GAIN_PER_SET * (1 if is_hard else EASY_SET_STIMULUS)
        self._add_gain(exercise.primary_muscle, gain)
        for muscle in exercise.secondary_muscles:
            self._add_gain(muscle, gain / 2)

    def _add_gain(self, muscle: Muscle, gain: float) -> None:
        self._levels[muscle] += (self._max_level - self._levels[muscle]) * gain
