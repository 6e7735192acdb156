"""Records an injury, and the recovery from one."""

import re
from dataclasses import replace

from loadstar.accounts.service import get_local_date
from loadstar.coach import memory_flows
from loadstar.coach.answers.choices import LIGHTER_SESSION_CHOICE
from loadstar.coach.answers.emergencies import WARNING_SIGNS
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.technique import answer_technique
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.state import MAX_REQUEST_AGE
from loadstar.coach.handlers.drafts import format_names, join_sentences
from loadstar.coach.handlers.life_modes import end_life_mode
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Intent, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.memory_flows import MemoryChange
from loadstar.coach.replies import (
    MEMORY_LINK,
    Question,
    QuickReply,
    Reply,
    Request,
    create_request,
    update_slots,
)
from loadstar.coach.wording.formatting import format_body_region, format_date
from loadstar.exercises.types import BodyRegion
from loadstar.memory import service as memory
from loadstar.memory.models import MemoryItem
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.overrides import get_life_mode_on

_COMMON_REGIONS = (
    BodyRegion.LOWER_BACK,
    BodyRegion.KNEE,
    BodyRegion.SHOULDER,
    BodyRegion.ELBOW,
    BodyRegion.WRIST,
    BodyRegion.HIP,
)
_MUSCLE_REGIONS = frozenset(
    {BodyRegion.CHEST, BodyRegion.UPPER_BACK, BodyRegion.ABDOMEN, BodyRegion.THIGH, BodyRegion.CALF}
)
_PAINLESS_PATTERN = (
    r"(?:no|not|without) (?:real |any |an )?(?:pain(?:ful)?|injur\w+)|doesnt hurt|painless"
)
_SORENESS_PATTERN = r"sore|doms|stiff|tight|wrecked|fried|destroyed|toast|smoked|cooked"
_DAMAGE_PATTERN = (
    r"pain\w*|hurt\w*|tweak\w*|pulled|injur\w+|strain\w*|twinge\w*|sharp|pop\w*|tor[en]|swollen"
    r"|worse|weeks?|left|right"
)
_PAIN_PATTERN = r"pain\w*|hurt\w*|sore|ach\w+|tweak\w*|pulled|injur\w+|strain\w*|twinge\w*"
_FORM_PATTERN = r"round(?:s|ing)|cav(?:es?|ing)|arch(?:es|ing)|flar(?:es?|ing) out"
WORSENING_ADVICE = "As it’s getting worse, please have a doctor or physio look at it soon."
SAFETY_ADVICE = "If it’s sharp, swollen or getting worse, have a doctor or physio look at it."


def report_injury(context: CoachContext, request: Request) -> Reply:
    region = request.slots.body_region
    if region is None:
        mention = request.slots.exercise
        regions = context.resolve_exercise(mention).body_regions if mention else _COMMON_REGIONS
        return _ask_for_region(request, regions, context.render("injuries.ask_region"))

    is_form_fault = contains_pattern(request.text, _FORM_PATTERN)
    if (
        request.slots.exercise
        and is_form_fault
        and not contains_pattern(request.text, _PAIN_PATTERN)
    ):
        return answer_technique(context, request)
    if not request.is_confirmed and (article_id := _find_harmless_cause(request.text, region)):
        return _ask_before_pausing(request, region, article_id)

    change = memory_flows.report_injury(context.db, context.user, region, context.now)
    context.discard_cached_plan()
    is_from_earlier_day = get_local_date(context.user, change.item.created_at) < context.today
    text = context.render(
        "injuries.renewed" if is_from_earlier_day else "injuries.noted",
        region=format_body_region(region),
        date=format_date(context.today + memory.INJURY_DURATION, context.today),
    )
    is_worse = contains_pattern(request.text, "worse|worsening")
    advice = WORSENING_ADVICE if is_worse else SAFETY_ADVICE
    return Reply(
        f"{join_sentences(text, advice)}\n\n{_describe_effect(change)}",
        _offer_corrections(context, request) or _offer_further_regions(context, request),
        (MEMORY_LINK,),
        proposal=change.proposal,
        explanation=(
            "Loading a sore area tends to keep it sore. Lifts that leave it alone let you carry "
            "on training while it settles."
        ),
    )


def report_recovery(context: CoachContext, request: Request) -> Reply:
    items = memory.list_items(context.db, context.user.id)
    injuries = {item.body_region: item for item in items if item.body_region}
    region = request.slots.body_region
    if region and region in injuries:
        return clear_injury(context, injuries[region])

    life_mode = get_life_mode_on(context.state.overrides, context.today)
    if region is None and life_mode and life_mode.mode == LifeModeKind.ILLNESS:
        return end_life_mode(context, request)
    if not injuries:
        return Reply(context.render("injuries.none"))
    names = format_list(map(format_body_region, injuries), "or")
    text = context.render("injuries.ask_recovered", regions=names)
    if len(injuries) > 1:
        return _ask_for_region(request, tuple(injuries), text)
    slots = Slots(body_region=next(iter(injuries)))
    choice = QuickReply(f"Yes, my {names} is better", create_request(Intent.REPORT_RECOVERY, slots))
    return Reply(text, (choice,), yes_reply=choice)


def clear_injury(context: CoachContext, injury: MemoryItem) -> Reply:
    change = memory_flows.remove_memory_item(context.db, context.user, injury.id, context.now)
    context.discard_cached_plan()
    region = format_body_region(change.body_region) if change.body_region else "injury"
    key = "injuries.cleared_with_card" if change.proposal else "injuries.cleared"
    return Reply(
        context.render(key, region=region),
        proposal=change.proposal,
        explanation="After a break, starting a little lighter lets you test it before you push.",
    )


def _find_harmless_cause(text: str, region: BodyRegion) -> str | None:
    """Return the id of the article that explains `text`, or None if it may be an injury."""
    is_sore = contains_pattern(text, _SORENESS_PATTERN)
    if contains_pattern(text, _PAINLESS_PATTERN):
        return "training_sore" if is_sore else "clicking"
    is_muscle_soreness = is_sore and region in _MUSCLE_REGIONS
    if is_muscle_soreness and not contains_pattern(text, _DAMAGE_PATTERN):
        return "training_sore"
    return None


def _ask_before_pausing(request: Request, region: BodyRegion, article_id: str) -> Reply:
    name = format_body_region(region)
    pause = QuickReply(f"Rest my {name}", replace(request, is_confirmed=True))
    swap = create_request(Intent.SWAP_EXERCISE, Slots(exercise=request.slots.exercise))
    text = join_sentences(
        load_articles()[article_id].answer,
        WARNING_SIGNS if region == BodyRegion.CHEST else "",
        f"Shall I pause the lifts that load your {name}?",
    )
    alternative = (
        QuickReply("Just swap that exercise", swap)
        if article_id == "clicking"
        else LIGHTER_SESSION_CHOICE
    )
    return Reply(text, (alternative, pause), yes_reply=pause)


def _offer_corrections(context: CoachContext, request: Request) -> tuple[QuickReply, ...]:
    """After "actually it's my hip", another injury that was just reported may be a mistake."""
    if not contains_pattern(request.text, "actually|meant?|sorry|no|not"):
        return ()
    return tuple(
        QuickReply(
            f"My {format_body_region(item.body_region)} is fine",
            create_request(Intent.REPORT_RECOVERY, Slots(body_region=item.body_region)),
            is_alternative=False,
        )
        for item in memory.list_items(context.db, context.user.id)
        if item.body_region
        and item.body_region != request.slots.body_region
        and context.now - item.created_at <= MAX_REQUEST_AGE
    )


def _offer_further_regions(context: CoachContext, request: Request) -> tuple[QuickReply, ...]:
    """The request holds one region, also for "a sore elbow and a dodgy knee"."""
    regions = dict.fromkeys(
        extract_slots(Intent.REPORT_INJURY, clause, context.today).body_region
        for clause in re.split(r",|\band\b", request.text)
    )
    return tuple(
        QuickReply(
            f"My {format_body_region(region)} hurts too",
            create_request(Intent.REPORT_INJURY, Slots(body_region=region)),
            is_alternative=False,
        )
        for region in regions
        if region and region not in context.state.profile.injured_regions
    )


def _describe_effect(change: MemoryChange) -> str:
    if not change.paused_exercise_ids:
        return "Nothing in your plan loads it, and I won’t add anything that does."
    paused = f"Paused for now: {format_names(change.paused_exercise_ids)}."
    if change.proposal is None:
        return f"{paused} I have no safe stand-in, so carry on with the rest of the plan."
    return f"{paused} Here’s what you can do instead."


def _ask_for_region(request: Request, regions: tuple[BodyRegion, ...], text: str) -> Reply:
    chips = tuple(
        QuickReply(
            format_body_region(region).capitalize(), update_slots(request, body_region=region)
        )
        for region in regions
    )
    return Reply(text, chips, question=Question(request, "body_region"))
