"""Answers a request for something that the coach does not do."""

from loadstar.coach.answers.cautions import format_article
from loadstar.coach.answers.health import answer_medical_question
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.medication import DOSE_PATTERN, GLP1_PATTERN, MEDICATION_TEXT
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.starters import STARTERS
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Reply, Request


def answer_out_of_scope(context: CoachContext, request: Request) -> Reply:
    if reply := answer_medical_question(context, request.text):
        return reply
    if contains_pattern(request.text, f"{GLP1_PATTERN}|{DOSE_PATTERN}|pills?|tablets?"):
        return Reply(MEDICATION_TEXT)
    result = search_articles(request.text)
    if result.article and result.is_close_match:
        return Reply(format_article(context, result.article))
    return Reply(context.render("answers.out_of_scope"), STARTERS)
