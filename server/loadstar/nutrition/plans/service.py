"""Gathers a user's targets, log and preferences for the planner. Plans are not stored here."""

import datetime as dt
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.core.errors import ConflictError, InvalidInputError
from loadstar.memory.service import list_items
from loadstar.nutrition.meals.entries import Nutrients
from loadstar.nutrition.meals.models import MealMethod, MealStatus
from loadstar.nutrition.meals.queries import list_meals, list_past_foods
from loadstar.nutrition.plans.planner import MealPlan, plan_meals
from loadstar.nutrition.plans.preferences import (
    Preferences,
    find_disliked_ingredients,
    find_ingredients,
)
from loadstar.nutrition.plans.recipes import load_recipes
from loadstar.nutrition.plans.schemas import (
    MealPlanRequest,
    MealPlanResponse,
    MealSwapRequest,
    PlannedMealResponse,
)
from loadstar.nutrition.plans.slots import (
    NORMAL_APPETITE,
    SMALL_APPETITE,
    MealSlot,
    get_slot,
    list_open_slots,
    select_slots,
)
from loadstar.nutrition.targets.service import get_daily_targets
from loadstar.profiles.models import Profile
from loadstar.profiles.service import require_profile

FAMILIAR_FOOD_COUNT = 20


def create_plan(
    db: Session, user: User, request: MealPlanRequest, now: dt.datetime
) -> MealPlanResponse:
    _validate_date(request.date, get_local_date(user, now))
    profile = require_profile(db, user.id)
    targets = Nutrients.model_validate(get_daily_targets(db, profile, request.date))
    eaten, preferences = Nutrients.model_validate(request.eaten), load_preferences(db, profile)
    open_slots = set(list_remaining_slots(db, user, request.date, now)) - set(request.logged_slots)
    plan = plan_meals(
        select_slots(open_slots, targets.kcal - eaten.kcal, preferences.appetite),
        targets,
        eaten,
        preferences,
        seed=request.seed,
        excluded_names=request.kept_names,
    )
    return _build_response(plan, profile, request.date)


def swap_meal(
    db: Session, user: User, request: MealSwapRequest, now: dt.datetime
) -> MealPlanResponse:
    """Return a plan that holds only the replacement."""
    _validate_date(request.date, get_local_date(user, now))
    profile = require_profile(db, user.id)
    targets = Nutrients.model_validate(get_daily_targets(db, profile, request.date))
    eaten, preferences = Nutrients.model_validate(request.eaten), load_preferences(db, profile)
    plans = [
        plan_meals(
            [request.slot], targets, eaten, preferences, seed=request.seed, excluded_names=names
        )
        for names in (request.kept_names + request.rejected_names, request.kept_names)
    ]
    # A new recipe has priority, unless only a rejected one keeps the day on target.
    plan = min(plans, key=lambda plan: (not plan.meals, plan.shortfall is not None))
    if not plan.meals:
        raise ConflictError("No other meal suits your diet here.", code="no_alternative")
    return _build_response(plan, profile, request.date)


def load_preferences(db: Session, profile: Profile) -> Preferences:
    past_foods = list_past_foods(db, profile.user_id)[:FAMILIAR_FOOD_COUNT]
    return Preferences(
        diet=profile.diet_type,
        allergies=frozenset(profile.allergies),
        disliked=find_disliked_ingredients(item.text for item in list_items(db, profile.user_id)),
        familiar=find_ingredients(food.entry.name for food in past_foods),
        appetite=SMALL_APPETITE if profile.is_glp1_mode else NORMAL_APPETITE,
    )


def list_remaining_slots(
    db: Session, user: User, date: dt.date, now: dt.datetime
) -> list[MealSlot]:
    if date > get_local_date(user, now):
        return list(MealSlot)
    time_zone = ZoneInfo(user.time_zone)
    meals = [
        meal for meal in list_meals(db, user.id, date, date) if meal.status == MealStatus.SAVED
    ]
    eaten = [
        (meal.logged_at.astimezone(time_zone).hour, meal.kcal)
        for meal in meals
        if meal.method != MealMethod.PLAN
    ]
    # A planned meal fills the slot of its course, whenever it is logged.
    names = {meal.recipe_name for meal in meals}
    filled_slots = {get_slot(recipe.course) for recipe in load_recipes() if recipe.name in names}
    open_slots = list_open_slots(now.astimezone(time_zone).hour, eaten)
    return [slot for slot in open_slots if slot not in filled_slots]


def _validate_date(date: dt.date, today: dt.date) -> None:
    if date not in (today, today + dt.timedelta(days=1)):
        raise InvalidInputError("You can plan today or tomorrow.", code="invalid_date")


def _build_response(plan: MealPlan, profile: Profile, date: dt.date) -> MealPlanResponse:
    return MealPlanResponse(
        date=date,
        diet_type=profile.diet_type,
        allergies=profile.allergies,
        meals=[
            PlannedMealResponse(
                slot=meal.slot,
                name=meal.recipe.name,
                minutes=meal.recipe.minutes,
                method=meal.recipe.method,
                entries=meal.entries,
            )
            for meal in plan.meals
        ],
        shortfall=plan.shortfall,
    )
