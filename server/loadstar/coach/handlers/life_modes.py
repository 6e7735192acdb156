"""Starts, changes and ends travel, illness and busy periods."""

import datetime as dt
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import draft_plan_change, join_sentences
from loadstar.coach.handlers.equipment import ask_for_equipment, read_equipment
from loadstar.coach.handlers.life_mode_cards import propose_life_mode
from loadstar.coach.handlers.life_mode_dates import (
    DURATION_OPTIONS,
    ask_for_end_date,
    describe_date_problem,
    read_end_date,
)
from loadstar.coach.handlers.lookup import describe_session
from loadstar.coach.interpretation.types import EquipmentChange, Intent, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Question,
    QuickReply,
    Reply,
    Request,
    create_request,
    update_slots,
)
from loadstar.coach.wording.formatting import PLAN_NAMES, format_day, format_equipment
from loadstar.exercises.types import Equipment
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.operations import EndLifeMode, StartLifeMode
from loadstar.training.engine.overrides import (
    LifeMode,
    list_unfinished_life_modes,
)

_MODE_LABELS = {
    LifeModeKind.TRAVEL: "I’m travelling",
    LifeModeKind.ILLNESS: "I’m ill",
    LifeModeKind.BUSY: "I’m busy",
}
_EXTENSION_PATTERN = (
    r"another|more (?:days?|weeks?)|extra|(?:days?|weeks?) longer|extend\w*(?: \w+){0,3} (?:by|for)"
)
_MOVE_PATTERN = r"moved?|postponed|pushed|delayed|rescheduled|instead"
_FURTHER_PERIOD_PATTERN = r"(?:another|second) (?:trip|holiday|vacation)"
_DUMBBELL_LIMIT_PATTERN = r"(?:dumbbells?|dbs) (?:\w+ ){0,3}(?:to|max) \d+\w*"
DUMBBELL_LIMIT_NOTE = (
    "I can’t cap the dumbbells for a trip. Where a target is too heavy for them, use the heaviest "
    "pair and add reps."
)


def start_life_mode(context: CoachContext, request: Request) -> Reply:
    mode = request.slots.mode or next((item.mode for item in _list_life_modes(context)), None)
    if mode is None and request.slots.equipment_change:
        mode = LifeModeKind.TRAVEL
    if mode is None:
        return _ask_for_mode(context, request)
    request = update_slots(request, mode=mode)
    if current := _find_changed_life_mode(context, request):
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
    operation = StartLifeMode(
        "start_life_mode", mode, start_date, end_date, equipment, is_full_rest
    )
    reply = propose_life_mode(context, operation)
    if contains_pattern(request.text, _DUMBBELL_LIMIT_PATTERN):
        return replace(reply, text=f"{reply.text} {DUMBBELL_LIMIT_NOTE}")
    return reply


def end_life_mode(context: CoachContext, request: Request) -> Reply:
    life_modes = _list_life_modes(context)
    if not life_modes:
        session = describe_session(context, context.sessions[0])
        return Reply(context.render("life_modes.already_normal", session=session))
    current = next((item for item in life_modes if item.mode == request.slots.mode), life_modes[0])
    return_date = request.slots.end_date or request.slots.session_date
    if return_date and return_date > context.today:
        return _change_life_mode(context, update_slots(request, end_date=return_date), current)

    proposal = draft_plan_change(context, EndLifeMode("end_life_mode", current.start_date))
    if current.start_date > context.today:
        text = context.render(
            "life_modes.cancel",
            plan=PLAN_NAMES[current.mode],
            start=format_day(current.start_date, context.today),
        )
        return Reply(text, proposal=proposal)
    has_begun = current.start_date < context.today
    is_eased = current.mode == LifeModeKind.ILLNESS and has_begun
    interrupted = next(
        (item for item in life_modes if _is_resumed(item, current, context.today)), None
    )
    if interrupted:
        ended_name, resumed_name = PLAN_NAMES[current.mode], PLAN_NAMES[interrupted.mode]
        text = f"This ends your {ended_name}, and your {resumed_name} carries on."
    else:
        text = context.render("life_modes.end", plan=PLAN_NAMES[current.mode])
    note = "Your first session back is 10% lighter." if is_eased else ""
    return Reply(join_sentences(text, note), proposal=proposal)


def _is_resumed(life_mode: LifeMode, ended: LifeMode, today: dt.date) -> bool:
    """Whether `life_mode` was interrupted by `ended`, and so takes over as soon as that ends."""
    original_start_date = life_mode.original_start_date or dt.date.max
    return life_mode.start_date == ended.end_date and original_start_date <= today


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
        replaced_start_date=current.start_date,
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
    if operation == unchanged and slots.equipment and not slots.missing_equipment:
        return Reply(
            f"Your {PLAN_NAMES[current.mode]} already allows {format_equipment(slots.equipment)}. "
            "Tell me which exercise to swap, and I’ll show you what you can do there."
        )
    if operation == unchanged:
        return _report_running(context, request, current)
    is_date_change = operation == replace(unchanged, end_date=end_date)
    return propose_life_mode(context, operation, is_date_change=is_date_change)


def _find_changed_life_mode(context: CoachContext, request: Request) -> LifeMode | None:
    """The life mode that `request` changes, or None if it describes a further one."""
    slots, life_modes = request.slots, _list_life_modes(context)
    if contains_pattern(request.text, _FURTHER_PERIOD_PATTERN):
        return None
    is_change = contains_pattern(request.text, f"{_EXTENSION_PATTERN}|{_MOVE_PATTERN}")
    for item in life_modes:
        is_later = slots.start_date is not None and slots.start_date >= item.end_date
        is_earlier = (
            slots.end_date is not None and context.today < slots.end_date <= item.start_date
        )
        if item.mode == slots.mode and (is_change or not (is_later or is_earlier)):
            return item
    return None


def _list_life_modes(context: CoachContext) -> list[LifeMode]:
    return list_unfinished_life_modes(context.state.overrides, context.today)


def _list_equipment(life_mode: LifeMode | None) -> list[Equipment] | None:
    """None if `life_mode` does not limit the equipment."""
    equipment = life_mode.restriction.equipment if life_mode and life_mode.restriction else None
    return None if equipment is None else sorted(equipment)


def _read_available_equipment(
    context: CoachContext, request: Request, known_equipment: list[Equipment] | None
) -> list[Equipment] | None:
    """Away from home, a list is all there is, unless it adds to `known_equipment`."""
    slots = request.slots
    is_addition = known_equipment is not None and slots.equipment_change != EquipmentChange.ONLY
    if set(slots.equipment) - set(slots.missing_equipment) and not is_addition:
        slots = replace(slots, equipment_change=EquipmentChange.ONLY)
    available = context.state.profile.equipment if known_equipment is None else known_equipment
    equipment = read_equipment(slots, frozenset(available))
    return None if equipment is None else sorted(equipment)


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
    chips.append(
        QuickReply("End it now", create_request(Intent.END_LIFE_MODE, Slots(mode=current.mode)))
    )
    text = context.render(
        "life_modes.running",
        plan=PLAN_NAMES[current.mode],
        end=format_day(current.end_date, context.today),
    )
    return Reply(text, tuple(chips))
