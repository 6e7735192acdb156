"""The body details that the nutrition rules read."""

from dataclasses import dataclass

from loadstar.profiles.models import Sex

ADULT_AGE = 18


@dataclass(frozen=True)
class Body:
    sex: Sex
    age: int
    height_cm: float
    weight_kg: float

    @property
    def bmi(self) -> float:
        return self.weight_kg / (self.height_cm / 100) ** 2

    @property
    def is_adult(self) -> bool:
        return self.age >= ADULT_AGE
