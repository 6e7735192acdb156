"""Answers general questions from the knowledge base."""

from collections.abc import Iterable
from dataclasses import replace

from loadstar.coach.answers.bodyweight import describe_bodyweight
from loadstar.coach.answers.cardio import answer_cardio
from loadstar.coach.answers.cautions import find_injured_region, format_article
from loadstar.coach.answers.glp1 import GLP1_MODE_PATTERN, describe_glp1_mode
from loadstar.coach.answers.health import answer_medical_question
from loadstar.coach.answers.knowledge.articles import Article, load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.log_edits import answer_log_edit
from loadstar.coach.answers.plan import PLAN_LINKS, describe_return
from loadstar.coach.answers.progress import MUSCLE_LOSS_PATTERN, answer_progress
from loadstar.coach.answers.reasons.plan_changes import explain_pause
from loadstar.coach.answers.technique import MUSCLE_PATTERN, answer_technique
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import QuickReply, Reply, Request, create_request
from loadstar.exercises.names import format_name

DEFAULT_ARTICLE_IDS = ("targets", "rir", "protein")
# While the user has an injury, "it" in these means the injury.
INJURY_PATTERN = (
    r"(?:walk\w*|weight|run\w*) on (?:it|my)|(?:ice|heat|rest|stretch|strap|massage) (?:it|my)"
    r"|looked at|(?:push|train|work) through"
)
HEALING_PATTERN = r"heal\w*|(?:long|when) .*(?:better|mend)"
OWN_CARDIO_PATTERN = (
    r"(?:can|should) i (?:still )?(?:go for a |go |do )?(?:walk|run|jog|cardio)\w*"
    r"(?=\W*$| today| tonight| tomorrow)"
)
OWN_WEIGHT_PATTERN = r"(?:what|how much) do i weigh"
OWN_MUSCLE_PATTERN = rf"am i {MUSCLE_LOSS_PATTERN}"
OWN_DELOAD_PATTERN = r"(?:when|how long) .*(?:my|this) (?:deload|lighter week)"


def answer_concept(context: CoachContext, request: Request) -> Reply:
    if reply := _answer_from_own_state(context, request):
        return reply
    if contains_pattern(request.text, OWN_MUSCLE_PATTERN):
        return answer_progress(context, request)
    result = search_articles(request.text)
    if result.article and result.is_close_match:
        return Reply(format_article(context, result.article))
    slots = extract_slots(Intent.ASK_TECHNIQUE, request.text, context.today)
    if slots.exercise and contains_pattern(request.text, MUSCLE_PATTERN):
        return answer_technique(context, replace(request, slots=slots))
    if result.article:
        heading = context.render("answers.closest_topic", title=result.article.title)
        return Reply(
            f"{heading}\n{format_article(context, result.article)}",
            create_topics(result.suggestions),
        )
    if result.suggestions:
        return Reply(context.render("answers.nearest_topics"), create_topics(result.suggestions))
    return Reply(context.render("answers.no_topic"), create_topics_by_id(*DEFAULT_ARTICLE_IDS))


def _answer_from_own_state(context: CoachContext, request: Request) -> Reply | None:
    """None for a question whose answer is the same for every user."""
    text = request.text
    if contains_pattern(text, GLP1_MODE_PATTERN):
        return describe_glp1_mode(context)
    if reply := answer_medical_question(context, text) or answer_log_edit(text):
        return reply
    if contains_pattern(text, OWN_DELOAD_PATTERN) and (end := describe_return(context)):
        return Reply(end, links=PLAN_LINKS)
    if contains_pattern(text, OWN_CARDIO_PATTERN):
        slots = extract_slots(Intent.ASK_PLAN, text, context.today)
        return answer_cardio(context, replace(request, slots=slots))
    if contains_pattern(text, OWN_WEIGHT_PATTERN):
        return Reply(describe_bodyweight(context, None))
    return _answer_about_injury(context, text)


def _answer_about_injury(context: CoachContext, text: str) -> Reply | None:
    if regions := context.state.profile.injured_regions:
        if contains_pattern(text, HEALING_PATTERN):
            return Reply(load_articles()["healing_time"].answer)
        slots = extract_slots(Intent.REPORT_INJURY, text, context.today)
        exercise = context.resolve_exercise(slots.exercise) if slots.exercise else None
        if exercise and (region := find_injured_region(context, exercise)):
            return Reply(explain_pause(format_name(exercise), region), exercise_id=exercise.id)
        if slots.body_region in regions or contains_pattern(text, INJURY_PATTERN):
            return Reply(load_articles()["injury_care"].answer)
    return None


def create_topics(articles: Iterable[Article]) -> tuple[QuickReply, ...]:
    return tuple(
        QuickReply(article.title, create_request(Intent.ASK_CONCEPT, text=article.title))
        for article in articles
    )


def create_topics_by_id(*article_ids: str) -> tuple[QuickReply, ...]:
    return create_topics(load_articles()[article_id] for article_id in article_ids)
