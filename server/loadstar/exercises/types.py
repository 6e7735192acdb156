"""The exercise record and its enumerations."""

from dataclasses import dataclass
from enum import StrEnum


class Experience(StrEnum):
    NEW = "new"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class Equipment(StrEnum):
    """A kind of equipment. An empty collection means bodyweight only."""

    BARBELL = "barbell"
    BENCH = "bench"
    RACK = "rack"
    DUMBBELLS = "dumbbells"
    CABLE = "cable"
    MACHINE = "machine"
    PULLUP_BAR = "pullup_bar"
    BANDS = "bands"
    KETTLEBELL = "kettlebell"


class Muscle(StrEnum):
    CHEST = "chest"
    BACK = "back"
    SHOULDERS = "shoulders"
    BICEPS = "biceps"
    TRICEPS = "triceps"
    QUADS = "quads"
    HAMSTRINGS = "hamstrings"
    GLUTES = "glutes"
    CALVES = "calves"
    CORE = "core"


LEG_MUSCLES = frozenset({Muscle.QUADS, Muscle.HAMSTRINGS, Muscle.GLUTES, Muscle.CALVES})


class BodyRegion(StrEnum):
    NECK = "neck"
    SHOULDER = "shoulder"
    ELBOW = "elbow"
    WRIST = "wrist"
    CHEST = "chest"
    UPPER_BACK = "upper_back"
    LOWER_BACK = "lower_back"
    ABDOMEN = "abdomen"
    HIP = "hip"
    THIGH = "thigh"
    KNEE = "knee"
    CALF = "calf"
    ANKLE = "ankle"


class MovementPattern(StrEnum):
    SQUAT = "squat"
    LUNGE = "lunge"
    DEADLIFT = "deadlift"
    HINGE = "hinge"
    HIP_THRUST = "hip_thrust"
    HORIZONTAL_PUSH = "horizontal_push"
    INCLINE_PUSH = "incline_push"
    VERTICAL_PUSH = "vertical_push"
    DIP = "dip"
    HORIZONTAL_PULL = "horizontal_pull"
    VERTICAL_PULL = "vertical_pull"
    OLYMPIC_LIFT = "olympic_lift"
    CHEST_FLY = "chest_fly"
    PULLOVER = "pullover"
    SHRUG = "shrug"
    BACK_EXTENSION = "back_extension"
    LATERAL_RAISE = "lateral_raise"
    FRONT_RAISE = "front_raise"
    REAR_DELT = "rear_delt"
    ELBOW_FLEXION = "elbow_flexion"
    ELBOW_EXTENSION = "elbow_extension"
    KNEE_EXTENSION = "knee_extension"
    KNEE_FLEXION = "knee_flexion"
    HIP_ISOLATION = "hip_isolation"
    CALF_RAISE = "calf_raise"
    TRUNK_FLEXION = "trunk_flexion"
    TRUNK_STABILITY = "trunk_stability"


class LoadType(StrEnum):
    BARBELL = "barbell"
    DUMBBELL = "dumbbell"
    KETTLEBELL = "kettlebell"
    CABLE = "cable"
    MACHINE = "machine"
    ASSISTED = "assisted"
    BODYWEIGHT = "bodyweight"
    BAND = "band"
    HOLD = "hold"


UNWEIGHTED_LOAD_TYPES = frozenset({LoadType.BODYWEIGHT, LoadType.BAND, LoadType.HOLD})


@dataclass(frozen=True)
class Exercise:
    id: str
    name: str
    aliases: tuple[str, ...]
    cues: tuple[str, str, str]
    demo_asset_key: str
    primary_muscle: Muscle
    secondary_muscles: tuple[Muscle, ...]
    body_regions: tuple[BodyRegion, ...]
    movement_pattern: MovementPattern
    load_type: LoadType
    required_equipment: tuple[Equipment, ...]
    is_compound: bool
    # 1 is the first choice within `movement_pattern` when everything is eligible.
    priority: int
    # Reps of a first session, by experience. Seconds when `load_type` is HOLD.
    starting_reps: dict[Experience, int]
    # Working weight over bodyweight, per implement. None for UNWEIGHTED_LOAD_TYPES.
    bodyweight_ratios: dict[Experience, float] | None = None
    # The generator programs the exercise only for this range of experience.
    min_experience: Experience = Experience.NEW
    max_experience: Experience = Experience.ADVANCED
    # Not generated for a novice with a high BMI, whose own weight makes it too hard.
    is_hard_at_high_bmi: bool = False
    # The logged weight is only what is added to the user's own, as in a weighted pull-up.
    is_added_to_bodyweight: bool = False
    # Reps are performed once per side.
    is_unilateral: bool = False
    # 2 when a dumbbell or kettlebell is held in each hand.
    implement_count: int = 1
    harder_variant_id: str | None = None

    @property
    def has_external_load(self) -> bool:
        """Whether the exercise lifts a weight, and so has a calibration and an e1RM."""
        return self.load_type not in UNWEIGHTED_LOAD_TYPES and self.load_type != LoadType.ASSISTED
