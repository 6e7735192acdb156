"""Answers `ask_technique` with the catalogue's cues."""

from loadstar.coach.answers.cautions import find_injured_region, format_article
from loadstar.coach.answers.exercises import create_exercise_choice, find_next_occurrence
from loadstar.coach.answers.formatting import format_bullets
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.plan import WARMUP_PATTERN, answer_plan
from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Link, LinkKind, Question, Reply, Request
from loadstar.coach.wording.formatting import format_body_region
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise
from loadstar.training.engine.formatting import format_list

MAX_CHOICE_COUNT = 4
MUSCLE_PATTERN = (
    r"muscles?|feel|feeling|targets?|what (?:does|do) (?!i\b).* (?:work|hit|train)|whats an?"
)
REST_PATTERN = r"(?:long|much) (?:\w+ ){0,3}rest|rests? (?:between|times?|timer|periods?)"
# The articles that add to an exercise's cues.
TECHNIQUE_ARTICLE_IDS = frozenset(
    {"back_safety", "breathing", "grip", "knees_over_toes", "range_of_motion", "spotting", "tempo"}
)


def answer_technique(context: CoachContext, request: Request) -> Reply:
    article = search_articles(request.text).article
    if request.slots.exercise is None:
        if article is None:
            return _ask_for_exercise(context, request)
        return Reply(format_article(context, article))

    exercise = context.resolve_exercise(request.slots.exercise)
    if contains_pattern(request.text, REST_PATTERN):
        return Reply(_describe_rest(context, exercise), exercise_id=exercise.id)
    if contains_pattern(request.text, WARMUP_PATTERN) and find_next_occurrence(context, exercise):
        return answer_plan(context, request)
    name = format_name(exercise)
    text = format_bullets(context.render("answers.cues", exercise=name), exercise.cues)
    if region := find_injured_region(context, exercise):
        caution = f"{exercise.name} loads your {format_body_region(region)}"
        text = f"{caution}, so save these for when it’s better. {text}"
    elif article and article.id in TECHNIQUE_ARTICLE_IDS:
        text = f"{article.answer}\n\n{text}"
    elif contains_pattern(request.text, MUSCLE_PATTERN):
        text = f"{_describe_muscles(exercise)} {text}"
    link = Link(LinkKind.EXERCISE, "Watch the demonstration", exercise.id)
    return Reply(text, links=(link,), exercise_id=exercise.id)


def _describe_rest(context: CoachContext, exercise: Exercise) -> str:
    occurrence = find_next_occurrence(context, exercise)
    if occurrence is None:
        return load_articles()["rest_between_sets"].answer
    minutes, seconds = divmod(occurrence[1].rest_seconds, 60)
    return (
        f"Your timer gives you {minutes}:{seconds:02} between sets of {format_name(exercise)}. "
        "Take a little extra if you’re still out of breath."
    )


def _describe_muscles(exercise: Exercise) -> str:
    text = f"The {format_name(exercise)} mainly works your {exercise.primary_muscle}"
    if exercise.secondary_muscles:
        return f"{text}, with help from your {format_list(exercise.secondary_muscles)}."
    return f"{text}."


def _ask_for_exercise(context: CoachContext, request: Request) -> Reply:
    planned = [item for session in context.sessions[:1] for item in session.exercises]
    choices = tuple(
        create_exercise_choice(request, load_catalogue()[item.exercise_id])
        for item in planned[:MAX_CHOICE_COUNT]
    )
    text = context.render("answers.which_exercise")
    return Reply(text, choices, question=Question(request, "exercise"))
