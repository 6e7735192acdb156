"""Routes a "why" question by its subject."""

from dataclasses import replace

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.nutrition import answer_nutrition
from loadstar.coach.answers.plan import answer_plan
from loadstar.coach.answers.reasons.latest_change import explain_latest_change
from loadstar.coach.answers.reasons.named_exercise import explain_exercise
from loadstar.coach.answers.reasons.questions import (
    ABSENCE_PATTERN,
    LENGTH_PATTERN,
    NUTRITION_PATTERN,
    ORDER_PATTERN,
    PAUSE_PATTERN,
    PLAN_PATTERN,
    UNCHANGED_PATTERN,
    read_trend,
    remove_comparison,
)
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Reply,
    Request,
    update_slots,
)


def answer_reason(context: CoachContext, request: Request) -> Reply:
    if contains_pattern(request.text, NUTRITION_PATTERN):
        return answer_nutrition(context, request)
    if read_trend(request.text) is None and contains_pattern(request.text, ORDER_PATTERN):
        return Reply(load_articles()["exercise_order"].answer)
    if (question := remove_comparison(request.text)) != request.text:
        period = extract_slots(request.intent, question, context.today).date_range
        request = update_slots(replace(request, text=question), date_range=period)
    if request.slots.exercise:
        return explain_exercise(context, request, request.slots.exercise)
    if contains_pattern(request.text, LENGTH_PATTERN):
        return Reply(load_articles()["time_limit"].answer)
    if request.slots.muscles and contains_pattern(request.text, ABSENCE_PATTERN):
        return answer_plan(context, request)
    return _find_general_reason(request) or explain_latest_change(context, request)


def _find_general_reason(request: Request) -> Reply | None:
    """The article for a question about no change, such as "why so much rest?"."""
    pattern = f"{PLAN_PATTERN}|{PAUSE_PATTERN}|{UNCHANGED_PATTERN}"
    if read_trend(request.text) or contains_pattern(request.text, pattern):
        return None
    result = search_articles(request.text)
    return Reply(result.article.answer) if result.article and result.is_close_match else None
