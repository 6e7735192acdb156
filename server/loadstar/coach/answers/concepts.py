"""Answers general questions from the knowledge base."""

from collections.abc import Iterable
from dataclasses import replace

from loadstar.coach.answers.glp1 import GLP1_MODE_PATTERN, describe_glp1_mode
from loadstar.coach.answers.knowledge.articles import Article, load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.medication import find_drug_referral
from loadstar.coach.answers.small_talk import EASIER_SESSION_CHOICES
from loadstar.coach.answers.technique import MUSCLE_PATTERN, answer_technique
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import QuickReply, Reply, Request, create_request

DEFAULT_ARTICLE_IDS = ("targets", "rir", "protein")
# While the user has an injury, "it" in these means the injury.
INJURY_PATTERN = (
    r"(?:walk\w*|weight|run\w*) on (?:it|my)|(?:ice|rest|stretch|strap) it|heal|looked at"
)


def answer_concept(context: CoachContext, request: Request) -> Reply:
    if contains_pattern(request.text, GLP1_MODE_PATTERN):
        return describe_glp1_mode(context)
    if referral := find_drug_referral(request.text):
        is_nausea = referral == load_articles()["glp1_nausea"].answer
        return Reply(referral, EASIER_SESSION_CHOICES if is_nausea else ())
    if context.state.profile.injured_regions and contains_pattern(request.text, INJURY_PATTERN):
        return Reply(load_articles()["injury_care"].answer)
    result = search_articles(request.text)
    if result.article and result.is_close_match:
        return Reply(result.article.answer)
    slots = extract_slots(Intent.ASK_TECHNIQUE, request.text, context.today)
    if slots.exercise and contains_pattern(request.text, MUSCLE_PATTERN):
        return answer_technique(context, replace(request, slots=slots))
    if result.article:
        heading = context.render("answers.closest_topic", title=result.article.title)
        return Reply(f"{heading}\n{result.article.answer}", create_topics(result.suggestions))
    if result.suggestions:
        return Reply(context.render("answers.nearest_topics"), create_topics(result.suggestions))
    return Reply(context.render("answers.no_topic"), create_topics_by_id(*DEFAULT_ARTICLE_IDS))


def create_topics(articles: Iterable[Article]) -> tuple[QuickReply, ...]:
    return tuple(
        QuickReply(article.title, create_request(Intent.ASK_CONCEPT, text=article.title))
        for article in articles
    )


def create_topics_by_id(*article_ids: str) -> tuple[QuickReply, ...]:
    return create_topics(load_articles()[article_id] for article_id in article_ids)
