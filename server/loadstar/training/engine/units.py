"""Weight units. Every stored weight is in unrounded kilograms."""

from enum import StrEnum

KG_PER_LB = 0.45359237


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
    """With at most one decimal, for a calculated weight such as an e1RM."""
    return f"{round(kg / convert_to_kg(1, unit), 1):g} {unit}"
