"""Answers general questions from the knowledge base."""

from collections.abc import Iterable
from dataclasses import replace

from loadstar.coach.answers.knowledge.articles import Article, load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.medication import find_drug_referral
from loadstar.coach.answers.technique import MUSCLE_PATTERN, answer_technique
from loadstar.coach.answers.text import contains_pattern
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.replies import QuickReply, Reply, Request, create_request

DEFAULT_ARTICLE_IDS = ("targets", "rir", "protein")


def answer_concept(context: CoachContext, request: Request) -> Reply:
    if referral := find_drug_referral(request.text):
        return Reply(referral)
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
