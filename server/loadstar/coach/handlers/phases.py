"""Handles `change_phase`. A phase starts only in Phase Setup, and ends here after a yes."""

from dataclasses import replace

from loadstar.coach.answers.medication import find_drug_referral
from loadstar.coach.answers.phases import (
    PHASE_LINK,
    PHASE_SETUP_LINK,
    TIMELINE_PATTERN,
    answer_timeline,
    answer_weight_progress,
    describe_advice,
    describe_end,
)
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import QuickReply, Reply, Request
from loadstar.coach.wording.formatting import format_count
from loadstar.exercises.types import Experience
from loadstar.phases import texts
from loadstar.phases.models import Phase
from loadstar.phases.queries import get_active_phase
from loadstar.phases.rules.goals import PhaseGoal
from loadstar.phases.schemas import SetupRequest
from loadstar.phases.service import end_phase
from loadstar.phases.setup import assess_user
from loadstar.phases.summaries import summarize_phase
from loadstar.training.engine.units import convert_to_kg
from loadstar.weigh_ins.schemas import MIN_WEIGH_IN_KG

GOAL_DEFINITIONS = {
    PhaseGoal.CUT: "Losing fat takes a spell of eating a little less, which I call a cut.",
    PhaseGoal.MAINTAIN: "Maintenance means eating to hold your weight while you get stronger.",
    PhaseGoal.BULK: "Gaining muscle takes a spell of eating a little more, which I call a bulk.",
}
END_PATTERN = (
    r"end|ends|ending|stop|stopping|quit|finish|finished|done|cancel|no more|break"
    r"|(?:sick|tired|out|enough) of|(?:had |thats |^)enough|(?:me|come|get|go) off"
)
CONTINUE_PATTERN = (
    r"(?:dont|not) (?:want to |wanna |ready to )?(?:end|stop|quit|finish|done)\w*|eat\w* enough"
)


def change_phase(context: CoachContext, request: Request) -> Reply:
    if referral := find_drug_referral(request.text):
        return Reply(referral)
    phase = get_active_phase(context.db, context.user.id)
    if request.is_confirmed:
        return _end_phase(context, phase) if phase else Reply("That phase has already ended.")

    goal = _read_goal(context, request)
    is_continuing = contains_pattern(request.text, CONTINUE_PATTERN)
    is_ending = contains_pattern(request.text, END_PATTERN) and not is_continuing
    if phase and goal in (None, phase.goal):
        if contains_pattern(request.text, TIMELINE_PATTERN):
            return answer_timeline(context, phase)
        if is_ending:
            return _offer_to_end(context, request, phase)
        if is_continuing:
            return answer_weight_progress(context)
    if phase and goal == phase.goal:
        reply = answer_weight_progress(context)
        return replace(reply, text=f"You’re already on a {texts.GOAL_NOUNS[goal]}. {reply.text}")
    if phase and goal == PhaseGoal.MAINTAIN:
        return _offer_to_end(context, request, phase)
    if is_ending and goal is None:
        text = "You have no phase running, so your targets are already at maintenance."
        return Reply(text, links=(PHASE_SETUP_LINK,))
    return _offer_goal(context, goal)


def _read_goal(context: CoachContext, request: Request) -> PhaseGoal | None:
    """The stated goal, or the one that leads to a stated bodyweight. None for "cut or bulk?"."""
    slots = request.slots
    if slots.goal:
        return None if contains_pattern(request.text, "or") else PhaseGoal(slots.goal)
    stated = extract_slots(Intent.LOG_WEIGHT, request.text, context.today)
    if stated.weight is None:
        return None
    kg = convert_to_kg(stated.weight, stated.weight_unit or context.profile.weight_unit)
    if kg < MIN_WEIGH_IN_KG:
        # It is the amount in "take 10 pounds off".
        return PhaseGoal.CUT if contains_pattern(request.text, "off") else None
    return PhaseGoal.CUT if kg < context.profile.bodyweight_kg else PhaseGoal.BULK


def _offer_goal(context: CoachContext, goal: PhaseGoal | None) -> Reply:
    """With no `goal`, offer the recommended one."""
    assessment = assess_user(context.db, context.profile, SetupRequest(), context.today)
    recommendation = assessment.recommend_goal()
    goal = goal or recommendation.goal
    if limit := assessment.limits.get(goal):
        return Reply(texts.LIMIT_TEXTS[limit])
    if assessment.missing_weigh_in_count:
        weigh_ins = format_count(assessment.missing_weigh_in_count, "more weigh-in")
        text = context.render("phases.weigh_ins_missing", weigh_ins=weigh_ins)
        return Reply(text, links=(PHASE_SETUP_LINK,))

    _, targets = assessment.plan_goal(goal)
    offer = context.render(
        "phases.offer",
        phase=texts.GOAL_NOUNS[goal],
        kcal=f"{targets.kcal:,}",
        protein=targets.protein_g,
    )
    reason = texts.describe_cause(recommendation.cause)
    suggestion = f"I’d suggest a {texts.GOAL_NOUNS[recommendation.goal]}. {reason}"
    text = f"{suggestion} {offer}" if goal == recommendation.goal else f"{offer} {suggestion}"
    if context.profile.experience == Experience.NEW:
        text = f"{GOAL_DEFINITIONS[goal]} {text}"
    return Reply(
        f"{text} Nothing changes until you accept it.",
        links=(replace(PHASE_SETUP_LINK, goal=goal),),
        explanation=reason,
    )


def _offer_to_end(context: CoachContext, request: Request, phase: Phase) -> Reply:
    noun = texts.GOAL_NOUNS[phase.goal]
    advice = summarize_phase(context.db, context.profile, phase, context.today).advice
    opinion = describe_advice(advice) if advice else "Nothing says you have to stop yet."
    choice = QuickReply(f"End my {noun}", replace(request, is_confirmed=True))
    return Reply(
        f"{opinion} Shall I end your {noun} today and set your food to maintenance?",
        (choice,),
        links=(PHASE_LINK,),
        yes_reply=choice,
    )


def _end_phase(context: CoachContext, phase: Phase) -> Reply:
    end_phase(context.db, context.user, phase.id, context.now)
    context.discard_cached_plan()
    return Reply(describe_end(context, phase), links=(PHASE_SETUP_LINK,))
