"""Answers `ask_technique` with the catalogue's cues."""

from loadstar.coach.answers.exercises import create_exercise_choice
from loadstar.coach.answers.formatting import format_bullets
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Link, LinkKind, Question, Reply, Request
from loadstar.coach.wording.formatting import format_list
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise

MAX_CHOICE_COUNT = 4
MUSCLE_PATTERN = r"muscles?|feel|feeling|targets?|what (?:does|do) (?!i\b).* (?:work|hit|train)"
# The articles that add to an exercise's cues.
TECHNIQUE_ARTICLE_IDS = frozenset(
    {"back_safety", "breathing", "grip", "knees_over_toes", "range_of_motion", "spotting", "tempo"}
)


def answer_technique(context: CoachContext, request: Request) -> Reply:
    article = search_articles(request.text).article
    if request.slots.exercise is None:
        return Reply(article.answer) if article else _ask_for_exercise(context, request)

    exercise = context.resolve_exercise(request.slots.exercise)
    heading = context.render("answers.cues", exercise=format_name(exercise))
    text = format_bullets(heading, exercise.cues)
    if article and article.id in TECHNIQUE_ARTICLE_IDS:
        text = f"{article.answer}\n\n{text}"
    elif contains_pattern(request.text, MUSCLE_PATTERN):
        text = f"{_describe_muscles(exercise)} {text}"
    link = Link(LinkKind.EXERCISE, "Watch the demonstration", exercise.id)
    return Reply(text, links=(link,), exercise_id=exercise.id)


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
