"""Formats calories and macros for a sentence."""

from loadstar.nutrition.meals.entries import Nutrients


def format_kcal(kcal: float) -> str:
    return f"{round(kcal):,} kcal"


def format_kcal_and_protein(nutrients: Nutrients) -> str:
    """For example "520 kcal and 41 g protein"."""
    return f"{format_kcal(nutrients.kcal)} and {round(nutrients.protein_g)} g protein"


def format_macros(nutrients: Nutrients) -> str:
    return (
        f"{format_kcal(nutrients.kcal)}, {round(nutrients.protein_g)} g protein,"
        f" {round(nutrients.carbs_g)} g carbs and {round(nutrients.fat_g)} g fat"
    )
