"""Maps each read-only intent to its handler."""

from loadstar.coach.answers.concepts import answer_concept
from loadstar.coach.answers.emergencies import answer_emergency
from loadstar.coach.answers.history import answer_history
from loadstar.coach.answers.nutrition import answer_nutrition
from loadstar.coach.answers.out_of_scope import answer_out_of_scope
from loadstar.coach.answers.plan import answer_missed_session, answer_plan
from loadstar.coach.answers.progress import answer_progress
from loadstar.coach.answers.reasons.handler import answer_reason
from loadstar.coach.answers.small_talk import answer_small_talk
from loadstar.coach.answers.technique import answer_technique
from loadstar.coach.context import Handler
from loadstar.coach.interpretation.types import Intent

ANSWER_HANDLERS: dict[Intent, Handler] = {
    Intent.ASK_CONCEPT: answer_concept,
    Intent.ASK_HISTORY: answer_history,
    Intent.ASK_NUTRITION: answer_nutrition,
    Intent.ASK_PLAN: answer_plan,
    Intent.ASK_PROGRESS: answer_progress,
    Intent.ASK_REASON: answer_reason,
    Intent.ASK_TECHNIQUE: answer_technique,
    Intent.OUT_OF_SCOPE: answer_out_of_scope,
    Intent.REPORT_EMERGENCY: answer_emergency,
    Intent.REPORT_MISSED_SESSION: answer_missed_session,
    Intent.SMALL_TALK: answer_small_talk,
}
