"""What past upkeeps did to a template. Every field has a bounded set of keys."""

from dataclasses import dataclass, field

from loadstar.exercises.types import Muscle


@dataclass(frozen=True)
class UpkeepRecord:
    # The block that the accessories were chosen for.
    block_number: int = 1
    # The id of each rotated accessory, keyed by the id of the generated one that it stands for.
    rotations: dict[str, str] = field(default_factory=dict)
    # Working sets a week that were added and not displaced since.
    added_set_counts: dict[Muscle, int] = field(default_factory=dict)
    # The most trimmed sets that a report has listed, keyed by template day name.
    reported_trim_counts: dict[str, int] = field(default_factory=dict)
