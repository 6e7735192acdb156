"""The meals of a day, and which of them are still to come."""

import math
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from enum import StrEnum

from loadstar.nutrition.plans.recipes import Course

MIN_SNACK_KCAL = 100
MIN_MAIN_KCAL = 300


@dataclass(frozen=True)
class Appetite:
    # Snacks take the calories beyond `main_kcal` for each main meal.
    main_kcal: int
    snack_kcal: int
    # The solver avoids a meal whose ingredients weigh more.
    comfortable_grams: int


NORMAL_APPETITE = Appetite(main_kcal=600, snack_kcal=450, comfortable_grams=600)
SMALL_APPETITE = Appetite(main_kcal=360, snack_kcal=200, comfortable_grams=330)


class MealSlot(StrEnum):
    BREAKFAST = "breakfast"
    MORNING_SNACK = "morning_snack"
    LUNCH = "lunch"
    AFTERNOON_SNACK = "afternoon_snack"
    DINNER = "dinner"
    EVENING_SNACK = "evening_snack"


@dataclass(frozen=True)
class SlotRule:
    course: Course
    # The local hours in which it is eaten.
    hours: range
    # Its size relative to the other slots.
    weight: float


SLOT_RULES = {
    MealSlot.BREAKFAST: SlotRule(Course.BREAKFAST, range(4, 11), 2.4),
    MealSlot.MORNING_SNACK: SlotRule(Course.SNACK, range(9, 12), 1),
    MealSlot.LUNCH: SlotRule(Course.LUNCH, range(11, 16), 2.8),
    MealSlot.AFTERNOON_SNACK: SlotRule(Course.SNACK, range(14, 19), 1.1),
    MealSlot.DINNER: SlotRule(Course.DINNER, range(17, 23), 3.2),
    MealSlot.EVENING_SNACK: SlotRule(Course.SNACK, range(20, 24), 1.1),
}
MAIN_SLOTS = (MealSlot.BREAKFAST, MealSlot.LUNCH, MealSlot.DINNER)
SNACK_SLOTS_BY_PRIORITY = (MealSlot.AFTERNOON_SNACK, MealSlot.EVENING_SNACK, MealSlot.MORNING_SNACK)


def list_open_slots(hour: int, eaten: Iterable[tuple[int, float]] = ()) -> list[MealSlot]:
    """Return the slots that have not ended at `hour`, without the main meals already eaten.

    `eaten` holds the local hour and the kcal of each logged meal.
    """
    kcal_by_slot = dict.fromkeys(MAIN_SLOTS, 0.0)
    for eaten_hour, kcal in eaten:
        for slot in MAIN_SLOTS:
            if eaten_hour in SLOT_RULES[slot].hours:
                kcal_by_slot[slot] += kcal
    return [
        slot
        for slot, rule in SLOT_RULES.items()
        if hour < rule.hours.stop and kcal_by_slot.get(slot, 0) < MIN_MAIN_KCAL
    ]


def get_slot(course: Course) -> MealSlot:
    return MealSlot.AFTERNOON_SNACK if course == Course.SNACK else MealSlot(course.value)


def select_slots(
    open_slots: Collection[MealSlot], kcal: float, appetite: Appetite = NORMAL_APPETITE
) -> list[MealSlot]:
    """Return as many of `open_slots` as `kcal` fills, in order. Later main meals have priority."""
    if kcal < MIN_SNACK_KCAL:
        return []
    open_mains = [slot for slot in reversed(MAIN_SLOTS) if slot in open_slots]
    mains = open_mains[: int(kcal // MIN_MAIN_KCAL)]
    snack_count = max(0, math.ceil((kcal - len(mains) * appetite.main_kcal) / appetite.snack_kcal))
    snacks = [slot for slot in SNACK_SLOTS_BY_PRIORITY if slot in open_slots][:snack_count]
    return [slot for slot in MealSlot if slot in mains or slot in snacks]
