"""Drafts and describes the card that starts or changes a life mode."""

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import draft_plan_change, join_sentences
from loadstar.coach.replies import Reply
from loadstar.coach.wording.formatting import (
    PLAN_NAMES,
    format_bare_day,
    format_day,
    format_equipment,
)
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Equipment
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.comparison import Comparison
from loadstar.training.engine.operations import StartLifeMode
from loadstar.training.engine.overrides import LifeMode, list_unfinished_life_modes


def propose_life_mode(
    context: CoachContext, operation: StartLifeMode, *, is_date_change: bool = False
) -> Reply:
    """With `is_date_change`, `operation` only moves the end of an existing life mode."""
    proposal = draft_plan_change(context, operation)
    others = [
        item
        for item in list_unfinished_life_modes(context.state.overrides, context.today)
        if item.mode != operation.mode
        and item.start_date <= operation.end_date
        and operation.start_date < item.end_date
    ]
    successor = next((item for item in others if item.end_date > operation.end_date), None)
    if successor:
        text = _describe_succession(context, operation, successor)
    else:
        text = _describe_period(
            context, operation, proposal.comparison, is_date_change=is_date_change
        )
    replacements = (
        f"It replaces your {PLAN_NAMES[item.mode]}, which was to end "
        f"{format_day(item.end_date, context.today)}."
        for item in others
        if item is not successor
    )
    is_ill = operation.mode == LifeModeKind.ILLNESS
    advice = (
        "You can end it early. If it gets worse or lingers, please see a doctor." if is_ill else ""
    )
    equipment_hint = _describe_unused_equipment(context, operation, proposal.comparison)
    return Reply(
        join_sentences(text, *replacements, equipment_hint, advice),
        proposal=proposal,
        explanation=(
            "Strength holds for weeks on far less than it took to build. Nothing in this stretch "
            "counts as a stall, and your usual exercises come back afterwards."
        ),
    )


def _describe_period(
    context: CoachContext, operation: StartLifeMode, comparison: Comparison, *, is_date_change: bool
) -> str:
    dates = {
        "start": format_bare_day(operation.start_date, context.today),
        "end": format_day(operation.end_date, context.today),
    }
    if is_date_change:
        plan = PLAN_NAMES[operation.mode]
        return context.render("life_modes.new_end", plan=plan, end=dates["end"])
    if operation.is_full_rest:
        return context.render("life_modes.full_rest", **dates)
    equipment = operation.equipment
    is_limited = equipment is not None and set(equipment) != set(Equipment)
    return context.render(
        "life_modes.start",
        plan=PLAN_NAMES[operation.mode],
        equipment=f", with {format_equipment(equipment or ())}" if is_limited else "",
        before=comparison.before.working_set_count,
        after=comparison.after.working_set_count,
        **dates,
    )


def _describe_unused_equipment(
    context: CoachContext, operation: StartLifeMode, comparison: Comparison
) -> str:
    """Names the trip's equipment that neither the usual plan nor a substitute uses."""
    unused = set(operation.equipment or ()) - context.state.profile.equipment
    for change in comparison.changes:
        if change.after:
            unused -= set(load_catalogue()[change.after.exercise_id].required_equipment)
    if not unused:
        return ""
    return f"To use {format_equipment(unused)} while you’re there, swap an exercise."


def _describe_succession(
    context: CoachContext, operation: StartLifeMode, successor: LifeMode
) -> str:
    return context.render(
        "life_modes.start_before_another",
        plan="full rest" if operation.is_full_rest else f"a {PLAN_NAMES[operation.mode]}",
        start=format_bare_day(operation.start_date, context.today),
        end=format_day(operation.end_date, context.today),
        next_plan=PLAN_NAMES[successor.mode],
        next_end=format_day(successor.end_date, context.today),
    )
