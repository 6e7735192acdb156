"""Warm-up ramps for compound exercises."""

from dataclasses import dataclass

from loadstar.exercises.types import Exercise
from loadstar.training.engine.loads import LoadScale, is_heavier
from loadstar.training.engine.targets import Target

# (fraction of the working weight, reps)
WARMUP_RAMP = ((0.4, 8), (0.6, 5), (0.8, 3))


@dataclass(frozen=True)
class Warmup:
    kg: float
    reps: int


def build_warmups(exercise: Exercise, target: Target, scale: LoadScale) -> tuple[Warmup, ...]:
    if not exercise.is_compound:
        return ()
    if not exercise.has_external_load:
        return (Warmup(target.kg, max(1, target.reps // 2)),)

    warmups: list[Warmup] = []
    for fraction, reps in WARMUP_RAMP:
        kg = scale.round_to_nearest(target.kg * fraction)
        is_repeated = bool(warmups) and not is_heavier(kg, warmups[-1].kg)
        if is_heavier(target.kg, kg) and not is_repeated:
            warmups.append(Warmup(kg, reps))
    return tuple(warmups)
