"""The counts that a simulation produces."""

from collections import Counter
from dataclasses import dataclass, field

from evals.simulation.checks import Violation


@dataclass
class Results:
    user_count: int = 0
    violation_counts: Counter[Violation] = field(default_factory=Counter)
    set_count: int = 0
    hit_count: int = 0
    back_off_count: int = 0
    # Working sets from an exercise's third session on.
    settled_set_count: int = 0
    in_range_count: int = 0
    too_easy_count: int = 0

    def add(self, other: "Results") -> None:
        for name, value in vars(other).items():
            setattr(self, name, getattr(self, name) + value)

    def summarize(self) -> dict[str, object]:
        settled_set_count = max(1, self.settled_set_count)
        return {
            "lifter_count": self.user_count,
            "violation_count": self.violation_counts.total(),
            "target_hit_rate": round(self.hit_count / max(1, self.set_count), 4),
            "rir_in_range_rate": round(self.in_range_count / settled_set_count, 4),
        }
