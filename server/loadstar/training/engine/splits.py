"""Which movements each day of a split asks for, most important first."""

from dataclasses import dataclass, replace

from loadstar.exercises.types import MovementPattern as Pattern


@dataclass(frozen=True)
class Role:
    # In order of preference; later patterns serve users whose equipment lacks the earlier ones.
    patterns: tuple[Pattern, ...]
    # Prefer an exercise that the rest of the week does not use.
    is_variation: bool = False


@dataclass(frozen=True)
class SplitDay:
    name: str
    roles: tuple[Role, ...]


def _vary_role(role: Role) -> Role:
    return replace(role, is_variation=True)


SQUAT = Role((Pattern.SQUAT, Pattern.LUNGE))
LUNGE = Role((Pattern.LUNGE, Pattern.SQUAT))
DEADLIFT = Role((Pattern.DEADLIFT, Pattern.HINGE, Pattern.HIP_THRUST))
HINGE = Role((Pattern.HINGE, Pattern.HIP_THRUST))
HIP_THRUST = Role((Pattern.HIP_THRUST, Pattern.HIP_ISOLATION))
CHEST_PRESS = Role((Pattern.HORIZONTAL_PUSH, Pattern.INCLINE_PUSH))
INCLINE_PRESS = Role((Pattern.INCLINE_PUSH, Pattern.HORIZONTAL_PUSH))
SHOULDER_PRESS = Role((Pattern.VERTICAL_PUSH, Pattern.HORIZONTAL_PUSH))
ROW = Role(
    (Pattern.HORIZONTAL_PULL, Pattern.VERTICAL_PULL, Pattern.REAR_DELT, Pattern.BACK_EXTENSION)
)
PULLDOWN = Role((Pattern.VERTICAL_PULL, Pattern.HORIZONTAL_PULL, Pattern.BACK_EXTENSION))
CHEST_FLY = Role((Pattern.CHEST_FLY,))
LATERAL_RAISE = Role((Pattern.LATERAL_RAISE,))
REAR_DELT = Role((Pattern.REAR_DELT,))
BICEPS = Role((Pattern.ELBOW_FLEXION,))
TRICEPS = Role((Pattern.ELBOW_EXTENSION,))
LEG_EXTENSION = Role((Pattern.KNEE_EXTENSION,))
LEG_CURL = Role((Pattern.KNEE_FLEXION,))
CALVES = Role((Pattern.CALF_RAISE,))
CRUNCH = Role((Pattern.TRUNK_FLEXION, Pattern.TRUNK_STABILITY))
PLANK = Role((Pattern.TRUNK_STABILITY, Pattern.TRUNK_FLEXION))

FULL_BODY_A = (SQUAT, CHEST_PRESS, ROW, HINGE, LATERAL_RAISE, PLANK, TRICEPS, CALVES)
FULL_BODY_B = (DEADLIFT, SHOULDER_PRESS, PULLDOWN, LUNGE, BICEPS, CRUNCH, CHEST_FLY, LEG_CURL)
# With no third day, the chest needs a press on both days.
TWO_DAY_FULL_BODY_B = (
    DEADLIFT, _vary_role(INCLINE_PRESS), PULLDOWN, LUNGE, SHOULDER_PRESS, BICEPS, LEG_CURL, CRUNCH,
)  # fmt: skip
FULL_BODY_C = (
    _vary_role(SQUAT), _vary_role(INCLINE_PRESS), _vary_role(ROW), HIP_THRUST, LEG_CURL, REAR_DELT,
    _vary_role(TRICEPS), _vary_role(BICEPS), CALVES,
)  # fmt: skip
UPPER_A = (CHEST_PRESS, ROW, SHOULDER_PRESS, PULLDOWN, LATERAL_RAISE, TRICEPS, BICEPS, CHEST_FLY)
UPPER_B = (
    INCLINE_PRESS, PULLDOWN, _vary_role(ROW), _vary_role(CHEST_PRESS), LATERAL_RAISE,
    _vary_role(BICEPS), _vary_role(TRICEPS), REAR_DELT,
)  # fmt: skip
LOWER_A = (SQUAT, HINGE, LUNGE, LEG_CURL, CALVES, PLANK, LEG_EXTENSION)
LOWER_B = (
    DEADLIFT,
    _vary_role(SQUAT),
    HIP_THRUST,
    _vary_role(LEG_CURL),
    _vary_role(CALVES),
    CRUNCH,
)
PUSH_A = (CHEST_PRESS, SHOULDER_PRESS, INCLINE_PRESS, LATERAL_RAISE, TRICEPS, CHEST_FLY)
PUSH_B = (
    INCLINE_PRESS, _vary_role(SHOULDER_PRESS), _vary_role(CHEST_PRESS), _vary_role(LATERAL_RAISE),
    _vary_role(TRICEPS), CHEST_FLY,
)  # fmt: skip
PULL_A = (ROW, PULLDOWN, REAR_DELT, BICEPS, _vary_role(ROW), _vary_role(BICEPS))
PULL_B = (
    _vary_role(PULLDOWN),
    _vary_role(ROW),
    REAR_DELT,
    _vary_role(BICEPS),
    ROW,
    _vary_role(BICEPS),
    _vary_role(CRUNCH),
)

# Tried when a day's own roles give too few exercises.
FALLBACK_ROLES = tuple(Role((pattern,)) for pattern in Pattern if pattern != Pattern.OLYMPIC_LIFT)

_FULL_BODY = (
    SplitDay("Full body A", FULL_BODY_A),
    SplitDay("Full body B", FULL_BODY_B),
    SplitDay("Full body C", FULL_BODY_C),
)
_UPPER_LOWER = (
    SplitDay("Upper A", UPPER_A),
    SplitDay("Lower A", LOWER_A),
    SplitDay("Upper B", UPPER_B),
    SplitDay("Lower B", LOWER_B),
)
_SPLITS = {
    2: (_FULL_BODY[0], SplitDay("Full body B", TWO_DAY_FULL_BODY_B)),
    3: _FULL_BODY,
    4: _UPPER_LOWER,
    5: (
        SplitDay("Upper", UPPER_A),
        SplitDay("Lower", LOWER_A),
        SplitDay("Push", PUSH_B),
        SplitDay("Pull", PULL_B),
        SplitDay("Legs", LOWER_B),
    ),
    6: (
        SplitDay("Push A", PUSH_A),
        SplitDay("Pull A", PULL_A),
        SplitDay("Legs A", LOWER_A),
        SplitDay("Push B", PUSH_B),
        SplitDay("Pull B", PULL_B),
        SplitDay("Legs B", LOWER_B),
    ),
}
_SPLITS_WITHOUT_PULL_DAY = {
    **_SPLITS,
    5: (*_UPPER_LOWER, SplitDay("Full body", FULL_BODY_C)),
    6: (*_UPPER_LOWER, SplitDay("Upper C", UPPER_A), SplitDay("Lower C", LOWER_A)),
}


def get_split(day_count: int, *, can_fill_pull_day: bool) -> tuple[SplitDay, ...]:
    return (_SPLITS if can_fill_pull_day else _SPLITS_WITHOUT_PULL_DAY)[day_count]
