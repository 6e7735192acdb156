"""Weight units. Every stored weight is in unrounded kilograms."""

import math
from enum import StrEnum

KG_PER_LB = 0.45359237
# From this weight, tenths of a pound in an estimate would be false precision.
MIN_WHOLE_ESTIMATE_LB = 100


class WeightUnit(StrEnum):
    KG = "kg"
    LB = "lb"


def convert_to_kg(weight: float, unit: WeightUnit) -> float:
    return weight * KG_PER_LB if unit == WeightUnit.LB else weight


def format_weight_number(kg: float, unit: WeightUnit) -> str:
    return f"{round(kg / KG_PER_LB, 1) if unit == WeightUnit.LB else round(kg, 2):g}"


def format_weight(kg: float, unit: WeightUnit) -> str:
    return f"{format_weight_number(kg, unit)} {unit}"


def format_estimated_weight(kg: float, unit: WeightUnit) -> str:
    """For a calculated weight such as an e1RM. Rounds as the client does, with halves up."""
    weight = round(kg / convert_to_kg(1, unit), 1)
    if unit == WeightUnit.LB and weight >= MIN_WHOLE_ESTIMATE_LB:
        weight = math.floor(weight + 0.5)
    return f"{weight:g} {unit}"
