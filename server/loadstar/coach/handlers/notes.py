"""Stores a note, and proposes the exercise changes that follow from it."""

from collections.abc import Collection

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import describe_replacements, draft_plan_change, format_names
from loadstar.coach.handlers.lookup import list_planned_ids
from loadstar.coach.interpretation.types import ExerciseMention
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import MEMORY_LINK, SETTINGS_LINK, Reply
from loadstar.exercises.catalogue import load_catalogue
from loadstar.memory.models import MemoryKind
from loadstar.memory.service import add_note
from loadstar.nutrition.plans.preferences import find_disliked_ingredients
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.operations import ExcludeExercises

MAX_NAMED_FOOD_COUNT = 3
_ALLERGY_PATTERN = r"allerg\w+|intoleran\w+|co?eliac"
_DIET_PATTERN = r"vegan|vegetarian|veggie|pesc[ae]tarian|plant.based"
ALLERGY_TEXT = (
    "I’ve noted that, but I can’t filter meals by it from here. If it’s listed in Settings, under "
    "Diet and allergies, add it there. Always read the label too."
)
DIET_TEXT = (
    "Meal plans and ideas follow the diet in Settings. Change it there, under Diet and allergies, "
    "and they’ll switch straight away."
)


def save_note(
    context: CoachContext,
    kind: MemoryKind,
    text: str,
    *,
    disliked_exercise_ids: Collection[str] = (),
    liked_exercise_ids: Collection[str] = (),
    blocked_weekdays: Collection[int] = (),
) -> None:
    """A note guides later changes and changes no planned set, so the plan needs no refresh."""
    add_note(
        context.db,
        context.user.id,
        kind,
        text[:1].upper() + text[1:],
        context.now,
        disliked_exercise_ids=disliked_exercise_ids,
        liked_exercise_ids=liked_exercise_ids,
        blocked_weekdays=blocked_weekdays,
    )
    context.discard_cached_plan()


def remember_statement(context: CoachContext, kind: MemoryKind, text: str) -> Reply:
    """Store `text`, which changes no training, and say what it does change."""
    save_note(context, kind, text)
    # A label may end in its state, as in "Pork tenderloin (raw)".
    labels = sorted(
        {item.label.split(" (")[0].lower() for item in find_disliked_ingredients([text])}
    )
    if labels:
        foods = format_list(labels) if len(labels) <= MAX_NAMED_FOOD_COUNT else "those foods"
        return Reply(
            context.render("notes.food_dislike", foods=foods), links=(MEMORY_LINK, SETTINGS_LINK)
        )
    if contains_pattern(text, _ALLERGY_PATTERN):
        return Reply(ALLERGY_TEXT, links=(SETTINGS_LINK,))
    if contains_pattern(text, _DIET_PATTERN):
        return Reply(DIET_TEXT, links=(SETTINGS_LINK,))
    return Reply(context.render("notes.not_actionable"), links=(MEMORY_LINK,))


def propose_exclusion(context: CoachContext, text: str, exercise_ids: Collection[str]) -> Reply:
    """Follow `text` with replacements for those of `exercise_ids` that are planned."""
    template_ids = [slot.exercise_id for day in context.state.template.days for slot in day.slots]
    planned_ids = [
        exercise_id
        for exercise_id in dict.fromkeys(list_planned_ids(context) + template_ids)
        if exercise_id in exercise_ids
    ]
    if not planned_ids:
        return Reply(f"{text} {context.render('notes.plan_unaffected')}", links=(MEMORY_LINK,))
    operation = ExcludeExercises("exclude_exercises", planned_ids, should_replace=True)
    try:
        proposal = draft_plan_change(context, operation)
    except PlanError as error:
        return Reply(f"{text} I can’t take it out yet. {error.message}", links=(MEMORY_LINK,))
    effect = context.render(
        "notes.plan_affected", changes=describe_replacements(proposal, planned_ids)
    )
    return Reply(f"{text} {effect}", links=(MEMORY_LINK,), proposal=proposal)


def list_family_ids(mention: ExerciseMention) -> list[str]:
    """The variants of the best candidate: "deadlifts" covers the dumbbell deadlift too."""
    best = load_catalogue()[mention.candidate_ids[0]]
    variant_ids = [
        exercise.id
        for exercise in load_catalogue().values()
        if exercise.movement_pattern == best.movement_pattern
        and (exercise.id in mention.candidate_ids or best.name.lower() in exercise.name.lower())
    ]
    return list(dict.fromkeys([best.id, *variant_ids]))


def format_family(mention: ExerciseMention) -> str:
    """The user's own word for a family of exercises, or the name of a single one."""
    exercise_ids = list_family_ids(mention)
    return mention.text.lower() if len(exercise_ids) > 1 else format_names(exercise_ids)
