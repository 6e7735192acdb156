"""Answers a question about one of the user's own exercises, which the interpreter cannot name."""

import re

from sqlalchemy import select

from loadstar.coach.context import CoachContext
from loadstar.coach.replies import HISTORY_LINK, Reply, Request
from loadstar.coach.wording.formatting import format_count, format_day
from loadstar.exercises.own import OWN_ID_PREFIX, get_exercise_name
from loadstar.language.words import singularize_word, split_words
from loadstar.progress.conditions import REPS_OR_SECONDS, is_working_set
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession

PARENTHESES_PATTERN = r"\(.*?\)"


def answer_own_exercise(context: CoachContext, request: Request) -> Reply | None:
    """The heaviest set and the latest top set. None if `request` names no own exercise."""
    exercise_id = find_own_exercise_id(context, request)
    if exercise_id is None:
        return None
    query = (
        select(LoggedSet, PlannedSession.date)
        .join(PlannedSession)
        .where(is_working_set(context.user.id, exercise_id))
        .limit(1)
    )
    hardest_first = (LoggedSet.kg.desc(), REPS_OR_SECONDS.desc(), LoggedSet.logged_at)
    best, best_date = context.db.execute(query.order_by(*hardest_first)).one()
    latest, latest_date = context.db.execute(
        query.order_by(PlannedSession.date.desc(), *hardest_first)
    ).one()

    text = context.render(
        "answers.record",
        exercise=get_exercise_name(exercise_id),
        period="so far",
        set=f"{_format_set(context, best)} {format_day(best_date, context.today)}",
    )
    if latest_date != best_date:
        day = format_day(latest_date, context.today)
        text += f" You last did it {day}, with a top set of {_format_set(context, latest)}."
    return Reply(text, links=(HISTORY_LINK,))


def find_own_exercise_id(context: CoachContext, request: Request) -> str | None:
    """The own exercise with the longest name in the text."""
    own_ids = context.db.scalars(
        select(LoggedSet.exercise_id)
        .where(is_working_set(context.user.id), LoggedSet.exercise_id.startswith(OWN_ID_PREFIX))
        .distinct()
    )
    text = f" {' '.join(_list_singulars(request.text))} "
    matches = [
        (len(words), exercise_id)
        for exercise_id in own_ids
        for words in _list_name_forms(exercise_id)
        if len(words) > _count_recognised_words(request) and f" {' '.join(words)} " in text
    ]
    return max(matches)[1] if matches else None


def _list_name_forms(exercise_id: str) -> list[list[str]]:
    """The words of the name, with and without its parts in parentheses."""
    name = get_exercise_name(exercise_id)
    return [_list_singulars(name), _list_singulars(re.sub(PARENTHESES_PATTERN, "", name))]


def _count_recognised_words(request: Request) -> int:
    """An own name must be longer than the catalogue exercise or the muscle that the text names."""
    if request.slots.exercise:
        return len(split_words(request.slots.exercise.text))
    return 1 if request.slots.muscles else 0


def _list_singulars(text: str) -> list[str]:
    return [singularize_word(word) for word in split_words(text)]


def _format_set(context: CoachContext, item: LoggedSet) -> str:
    if item.duration_seconds and not item.reps:
        return f"{item.duration_seconds} s"
    if item.kg:
        return f"{context.format_weight(item.kg)} × {item.reps}"
    return format_count(item.reps or 0, "rep")
