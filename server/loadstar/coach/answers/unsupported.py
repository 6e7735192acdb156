"""Answers requests for something that the coach does not do. Nothing is stored."""

from loadstar.coach.answers.concepts import create_topics, create_topics_by_id
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.medication import GLP1_PATTERN, MEDICATION_TEXT, find_drug_referral
from loadstar.coach.answers.text import contains_pattern
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.starters import STARTERS
from loadstar.coach.interpretation.types import Goal
from loadstar.coach.replies import Reply, Request

NUTRITION_CATEGORIES = ("nutrition", "supplements")
ARTICLE_IDS_BY_GOAL = {Goal.CUT: "fat_loss", Goal.BULK: "bulking", Goal.MAINTAIN: "calories"}


def answer_out_of_scope(context: CoachContext, request: Request) -> Reply:
    if referral := find_drug_referral(request.text):
        return Reply(referral)
    if contains_pattern(request.text, f"{GLP1_PATTERN}|dos(?:e|es|age)|mg|pills?|tablets?"):
        return Reply(MEDICATION_TEXT)
    result = search_articles(request.text)
    if result.article and result.is_close_match:
        return Reply(result.article.answer)
    return Reply(context.render("answers.out_of_scope"), STARTERS)


def answer_meal(context: CoachContext, _request: Request) -> Reply:
    topics = create_topics_by_id("protein", "calories")
    return Reply(context.render("answers.meal_untracked"), topics)


def answer_weigh_in(context: CoachContext, _request: Request) -> Reply:
    return Reply(context.render("answers.weight_untracked"), create_topics_by_id("scale_weight"))


def answer_phase(context: CoachContext, request: Request) -> Reply:
    goal, result = request.slots.goal, search_articles(request.text)
    if goal is None and result.article and result.is_close_match:
        return Reply(result.article.answer)
    is_undecided = goal is None or contains_pattern(request.text, "or")
    article_id = ARTICLE_IDS_BY_GOAL[goal] if goal and not is_undecided else "cut_or_bulk"
    note = context.render("answers.phase_untracked")
    return Reply(f"{note} {load_articles()[article_id].answer}")


def answer_nutrition(context: CoachContext, request: Request) -> Reply:
    if referral := find_drug_referral(request.text):
        return Reply(referral)
    note = context.render("answers.nutrition_untracked")
    result = search_articles(request.text)
    if result.article and result.article.category in NUTRITION_CATEGORIES:
        return Reply(f"{note} {result.article.answer}")
    topics = create_topics(
        article for article in result.suggestions if article.category in NUTRITION_CATEGORIES
    )
    return Reply(
        f"{note} I can give you general guidance, though.",
        topics or create_topics_by_id("protein", "calories", "protein_sources"),
    )
