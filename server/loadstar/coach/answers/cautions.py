"""Qualifies an answer for a user who is injured or ill."""

from loadstar.coach.answers.knowledge.articles import Article
from loadstar.coach.context import CoachContext
from loadstar.coach.wording.formatting import format_body_region
from loadstar.exercises.types import BodyRegion, Exercise
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.overrides import get_life_mode_on

ILLNESS_CAUTION = "While you’re unwell, rest comes first. Train only if you feel up to it."


def is_ill(context: CoachContext) -> bool:
    life_mode = get_life_mode_on(context.state.overrides, context.today)
    return life_mode is not None and life_mode.mode == LifeModeKind.ILLNESS


def find_injured_region(context: CoachContext, exercise: Exercise) -> BodyRegion | None:
    return min(context.state.profile.injured_regions & set(exercise.body_regions), default=None)


def format_injured_regions(context: CoachContext) -> str:
    """For example "knee and lower back". Empty with no injury."""
    regions = sorted(context.state.profile.injured_regions)
    return format_list(map(format_body_region, regions)) if regions else ""


def format_article(context: CoachContext, article: Article) -> str:
    if not article.is_activity:
        return article.answer
    if regions := format_injured_regions(context):
        return f"{article.answer}\n\nFor now, leave out anything that hurts your {regions}."
    return f"{article.answer}\n\n{ILLNESS_CAUTION}" if is_ill(context) else article.answer
