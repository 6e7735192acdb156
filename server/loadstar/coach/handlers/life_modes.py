"""Starts, changes and ends travel, illness and busy periods."""

import datetime as dt
from dataclasses import replace

from loadstar.coach.answers.text import contains_pattern
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import draft_plan_change, join_sentences
from loadstar.coach.handlers.equipment import ask_for_equipment, read_equipment
from loadstar.coach.handlers.life_mode_dates import (
    DURATION_OPTIONS,
    ask_for_end_date,
    describe_date_problem,
    read_end_date,
)
from loadstar.coach.handlers.lookup import describe_session
from loadstar.coach.interpretation.types import EquipmentChange, Intent
from loadstar.coach.replies import (
    Question,
    QuickReply,
    Reply,
    Request,
    create_request,
    update_slots,
)
from loadstar.coach.wording.formatting import format_day, format_equipment
from loadstar.exercises.types import Equipment
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.operations import EndLifeMode, StartLifeMode
from loadstar.training.engine.overrides import LifeMode, get_life_mode_on, get_unfinished_life_mode

_MODE_LABELS = {
    LifeModeKind.TRAVEL: "I’m travelling",
    LifeModeKind.ILLNESS: "I’m ill",
    LifeModeKind.BUSY: "I’m busy",
}
_PLAN_NAMES = {
    LifeModeKind.TRAVEL: "travel plan",
    LifeModeKind.ILLNESS: "recovery plan",
    LifeModeKind.BUSY: "busy plan",
}
_EXTENSION_PATTERN = (
    r"another|more (?:days?|weeks?)|extra|(?:days?|weeks?) longer|extend\w*(?: \w+){0,3} (?:by|for)"
)


def start_life_mode(context: CoachContext, request: Request) -> Reply:
    current = get_unfinished_life_mode(context.state.overrides, context.today)
    mode = request.slots.mode or (current.mode if current else None)
    if mode is None and request.slots.equipment_change:
        mode = LifeModeKind.TRAVEL
    if mode is None:
        return _ask_for_mode(context, request)
    request = update_slots(request, mode=mode)
    if current and _is_after_running_period(context, request, current):
        return _defer_next_period(context, current)
    if current and current.mode == mode:
        return _change_life_mode(context, request, current)
    if mode == LifeModeKind.ILLNESS and request.is_full_rest is None:
        return _offer_full_rest(context, request)

    start_date = max(request.slots.start_date or context.today, context.today)
    end_date = read_end_date(context, request)
    if end_date is None or describe_date_problem(context, start_date, end_date):
        return ask_for_end_date(context, request, start_date)
    equipment = _read_available_equipment(context, request, None)
    if mode == LifeModeKind.TRAVEL and equipment is None:
        return ask_for_equipment(request, context.render("life_modes.ask_equipment"))
    is_full_rest = mode == LifeModeKind.ILLNESS and bool(request.is_full_rest)
    if equipment is None and not is_full_rest:
        # A user who falls ill on a trip still has only the equipment that is there.
        equipment = _list_equipment(get_life_mode_on(context.state.overrides, start_date))
    operation = StartLifeMode(
        "start_life_mode", mode, start_date, end_date, equipment, is_full_rest
    )
    return _propose_life_mode(context, operation)


def end_life_mode(context: CoachContext, request: Request) -> Reply:
    current = get_unfinished_life_mode(context.state.overrides, context.today)
    if current is None:
        session = describe_session(context, context.sessions[0])
        return Reply(context.render("life_modes.already_normal", session=session))
    return_date = request.slots.end_date or request.slots.session_date
    if return_date and return_date > context.today:
        return _change_life_mode(context, update_slots(request, end_date=return_date), current)

    proposal = draft_plan_change(context, EndLifeMode("end_life_mode"))
    has_begun = current.start_date < context.today
    is_eased = current.mode == LifeModeKind.ILLNESS and has_begun
    text = context.render("life_modes.end", plan=_PLAN_NAMES[current.mode])
    note = "Your first session back is 10% lighter." if is_eased else ""
    return Reply(join_sentences(text, note), proposal=proposal)


def _change_life_mode(context: CoachContext, request: Request, current: LifeMode) -> Reply:
    """Whatever `request` leaves unsaid stays as it is in `current`."""
    slots, today = request.slots, context.today
    unchanged = StartLifeMode(
        "start_life_mode",
        current.mode,
        max(current.start_date, today),
        current.end_date,
        _list_equipment(current),
        current.is_full_rest,
    )
    end_date = slots.end_date or current.end_date
    if slots.end_date and contains_pattern(request.text, _EXTENSION_PATTERN):
        # The interpreter measures "3 more days" from today.
        end_date = current.end_date + (slots.end_date - today)
    equipment = _read_available_equipment(context, request, unchanged.equipment)
    operation = replace(
        unchanged,
        start_date=max(slots.start_date or current.start_date, today),
        end_date=end_date,
        equipment=unchanged.equipment if equipment is None else equipment,
        is_full_rest=current.is_full_rest if request.is_full_rest is None else request.is_full_rest,
    )
    if describe_date_problem(context, operation.start_date, end_date):
        return ask_for_end_date(context, update_slots(request, end_date=end_date), today)
    if operation == unchanged:
        return _report_running(context, request, current)
    return _propose_life_mode(context, operation)


def _is_after_running_period(context: CoachContext, request: Request, current: LifeMode) -> bool:
    """A plan holds one life mode, so approving such a request would end `current` today."""
    start_date = request.slots.start_date
    return start_date is not None and current.start_date <= context.today < start_date


def _defer_next_period(context: CoachContext, current: LifeMode) -> Reply:
    return Reply(
        f"I can hold one temporary plan at a time, and your {_PLAN_NAMES[current.mode]} ends "
        f"{format_day(current.end_date, context.today)}. Tell me again then, and I’ll set it up."
    )


def _list_equipment(life_mode: LifeMode | None) -> list[Equipment] | None:
    """None if `life_mode` does not limit the equipment."""
    equipment = life_mode.restriction.equipment if life_mode and life_mode.restriction else None
    return None if equipment is None else sorted(equipment)


def _read_available_equipment(
    context: CoachContext, request: Request, known_equipment: list[Equipment] | None
) -> list[Equipment] | None:
    """Away from home, a list is all there is, unless it adds to `known_equipment`."""
    slots = request.slots
    is_addition = known_equipment is not None and slots.equipment_change == EquipmentChange.GAINED
    if set(slots.equipment) - set(slots.missing_equipment) and not is_addition:
        slots = replace(slots, equipment_change=EquipmentChange.ONLY)
    available = context.state.profile.equipment if known_equipment is None else known_equipment
    equipment = read_equipment(slots, frozenset(available))
    return None if equipment is None else sorted(equipment)


def _propose_life_mode(context: CoachContext, operation: StartLifeMode) -> Reply:
    proposal = draft_plan_change(context, operation)
    today, comparison = context.today, proposal.comparison
    dates = {
        "start": format_day(operation.start_date, today).removeprefix("on "),
        "end": format_day(operation.end_date, today),
    }
    if operation.is_full_rest:
        text = context.render("life_modes.full_rest", **dates)
    else:
        equipment = operation.equipment
        is_limited = equipment is not None and set(equipment) != set(Equipment)
        text = context.render(
            "life_modes.start",
            plan=_PLAN_NAMES[operation.mode],
            equipment=f", with {format_equipment(equipment or ())}" if is_limited else "",
            before=comparison.before.working_set_count,
            after=comparison.after.working_set_count,
            **dates,
        )
    is_ill = operation.mode == LifeModeKind.ILLNESS
    advice = "If it gets worse or lingers, please see a doctor." if is_ill else ""
    replacement = _describe_replacement(context, operation)
    return Reply(
        join_sentences(text, replacement, *comparison.notices, advice),
        proposal=proposal,
        explanation=(
            "Strength holds for weeks on far less than it took to build. Nothing in this stretch "
            "counts as a stall, and your usual exercises come back afterwards."
        ),
    )


def _describe_replacement(context: CoachContext, operation: StartLifeMode) -> str:
    """An empty string unless `operation` takes the place of another life mode."""
    current = get_unfinished_life_mode(context.state.overrides, context.today)
    if current is None or current.mode == operation.mode:
        return ""
    end = format_day(current.end_date, context.today)
    return f"It replaces your {_PLAN_NAMES[current.mode]}, which was to end {end}."


def _ask_for_mode(context: CoachContext, request: Request) -> Reply:
    chips = tuple(
        QuickReply(label, update_slots(request, mode=mode)) for mode, label in _MODE_LABELS.items()
    )
    return Reply(context.render("life_modes.ask_mode"), chips, question=Question(request, "mode"))


def _offer_full_rest(context: CoachContext, request: Request) -> Reply:
    rest = QuickReply("Full rest", replace(request, is_full_rest=True), "rest|resting|bed")
    light = QuickReply(
        "Keep training lightly",
        replace(request, is_full_rest=False),
        r"light\w*|easy|(?:keep|still|rather|to|can) (?:train|lift|go)\w*",
    )
    return Reply(
        context.render("life_modes.offer_rest"),
        (rest, light),
        yes_reply=rest,
        no_reply=light,
        explanation="Hard training draws on the same reserves as getting well, so rest is quicker.",
    )


def _report_running(context: CoachContext, request: Request, current: LifeMode) -> Reply:
    request = replace(request, intent=Intent.START_LIFE_MODE, text="")
    chips = [
        QuickReply(
            f"Add {label.lower()}",
            update_slots(request, end_date=current.end_date + dt.timedelta(days=day_count)),
        )
        for label, day_count in DURATION_OPTIONS.items()
    ]
    if current.mode == LifeModeKind.ILLNESS:
        label = "Train lightly" if current.is_full_rest else "Full rest"
        chips.append(QuickReply(label, replace(request, is_full_rest=not current.is_full_rest)))
    chips.append(QuickReply("End it now", create_request(Intent.END_LIFE_MODE)))
    text = context.render(
        "life_modes.running",
        plan=_PLAN_NAMES[current.mode],
        end=format_day(current.end_date, context.today),
    )
    return Reply(text, tuple(chips))
