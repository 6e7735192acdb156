"""Explains swaps, pauses, trims and lighter sessions."""

from loadstar.coach.answers.formatting import format_bullets, format_prescription
from loadstar.coach.answers.reasons.decisions import Approval, list_approvals
from loadstar.coach.answers.reasons.upkeep import explain_exercise_upkeep
from loadstar.coach.context import CoachContext
from loadstar.coach.wording.formatting import format_body_region, format_count, format_day
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import BodyRegion, Exercise
from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import LIGHTENING_ADJUSTMENTS, Adjustment, EmphasisKind
from loadstar.training.engine.exercise_changes import ExerciseChange
from loadstar.training.engine.overrides import get_emphasis_on, list_unfinished_life_modes
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession

MAX_LISTED_CHANGE_COUNT = 4
# These name no body region, because the memory item behind an approval may have been deleted.
OPERATION_NAMES: dict[type, str] = {
    ops.AddExercise: "an extra exercise",
    ops.RemoveExercise: "dropping an exercise",
    ops.ReplaceExercise: "a swap",
    ops.ModifyExercise: "a change to sets, reps or weight",
    ops.ExcludeExercises: "taking exercises out of the plan",
    ops.ShortenSession: "a shorter session",
    ops.LightenSession: "a lighter session",
    ops.LimitEquipment: "a session with different equipment",
    ops.MoveSession: "moving a session",
    ops.ExchangeSessions: "swapping two days",
    ops.SkipSession: "skipping a session",
    ops.StartDeload: "a lighter week",
    ops.CoverInjury: "replacements for paused lifts",
    ops.EndInjuryCover: "bringing paused lifts back",
    ops.RefreshSubstitutes: "closer stand-ins",
    ops.StartLifeMode: "a temporary plan",
    ops.EndLifeMode: "going back to your usual plan",
    ops.ChangeEmphasis: "training to suit your phase",
    ops.ChangeGlp1Mode: "a change to GLP-1 mode",
    ops.ChangeSchedule: "a new schedule",
    ops.ChangeEquipment: "a change of equipment",
    ops.ChangeUnits: "a change of units",
    ops.ChangeLoadStep: "a new weight step",
}
# The operation that causes each adjustment, and a phrase that completes "The session is".
ADJUSTMENTS: dict[Adjustment, tuple[type, str]] = {
    Adjustment.TRAVEL: (ops.StartLifeMode, "scaled down for travel"),
    Adjustment.ILLNESS: (ops.StartLifeMode, "scaled down while you recover"),
    Adjustment.BUSY: (ops.StartLifeMode, "scaled down for a busy spell"),
    Adjustment.RETURN_FROM_ILLNESS: (ops.StartLifeMode, "a lighter first session after illness"),
    Adjustment.DELOAD: (ops.StartDeload, "part of a lighter week"),
    Adjustment.LOW_ENERGY: (ops.LightenSession, "lighter for a low-energy day"),
    Adjustment.SHORTENED: (ops.ShortenSession, "shortened"),
    Adjustment.LIMITED_EQUIPMENT: (ops.LimitEquipment, "adapted to different equipment"),
}
EMPHASIS_REASONS = {
    EmphasisKind.KEEP_STRENGTH: "Your cut takes a set from up to two exercises a session, so that "
    "you recover on less food while the rest stay just as hard.",
    EmphasisKind.BUILD_MUSCLE: "Your bulk adds a set to up to two exercises a session, to put the "
    "extra food to work.",
}


def explain_pause(subject: str, region: BodyRegion) -> str:
    return (
        f"I paused {subject} to protect your {format_body_region(region)}, which you told me "
        "about. Tell me when it’s better and I’ll ease you back in."
    )


def explain_adjustments(context: CoachContext, session: ResolvedSession) -> str | None:
    """Why `session` differs from its usual form, or None if it does not."""
    return _explain_scaling(context, session) or _explain_emphasis(context, session)


def _explain_scaling(context: CoachContext, session: ResolvedSession) -> str | None:
    subject = f"{session.name} {format_day(session.date, context.today)}"
    approvals = list_approvals(context.db, context.user.id) if session.adjustments else []
    sentences: list[str] = []
    for adjustment in session.adjustments:
        operation_type, phrase = ADJUSTMENTS[adjustment]
        approval = next((item for item in approvals if _has_operation(item, operation_type)), None)
        suffix = f", as you approved {format_day(approval.date, context.today)}" if approval else ""
        sentences.append(f"{'It' if sentences else subject} is {phrase}{suffix}.")
    if not LIGHTENING_ADJUSTMENTS.isdisjoint(session.adjustments):
        sentences.append("Targets are about 10% easier, and your usual ones will be waiting.")
    if session.trimmed_set_count and not sentences:
        sentences.append(
            f"I trimmed {format_count(session.trimmed_set_count, 'set')} from {subject} to fit "
            f"your {context.profile.session_minutes} minutes. Accessory sets go first."
        )
    return " ".join(sentences) or None


def _explain_emphasis(context: CoachContext, session: ResolvedSession) -> str | None:
    emphasis = get_emphasis_on(context.state.overrides, session.date)
    return EMPHASIS_REASONS[emphasis.emphasis] if emphasis else None


def explain_set_count(
    context: CoachContext, exercise: Exercise, session: ResolvedSession, planned: PlannedExercise
) -> str:
    slots = context.state.template.get_day(session.sequence).slots
    usual_count = next((item.set_count for item in slots if item.exercise_id == exercise.id), 0)
    is_reduced = planned.working_set_count < usual_count
    is_increased = planned.working_set_count > usual_count > 0
    cause = (
        (_explain_scaling(context, session) if is_reduced else None)
        or (_explain_emphasis(context, session) if is_reduced or is_increased else None)
        or explain_exercise_change(context, exercise, is_about_sets=True)
        or f"That’s what fits your {context.profile.session_minutes} minutes and a sensible weekly "
        f"total for your {exercise.primary_muscle}."
    )
    set_count = format_count(planned.working_set_count, "set")
    return f"{exercise.name} has {set_count} {format_day(session.date, context.today)}. {cause}"


def explain_exercise_change(
    context: CoachContext, exercise: Exercise, *, is_about_sets: bool = False
) -> str | None:
    """The latest approval or upkeep that moved `exercise` in or out, or that changed its sets."""
    found = _find_approval(context, exercise, is_modification=is_about_sets)
    after_id = found[0].decision_id if found else 0
    upkeep = explain_exercise_upkeep(context, exercise, after_id, is_about_sets=is_about_sets)
    return upkeep or (_describe_approved_change(context, *found) if found else None)


def explain_exercise_approval(context: CoachContext, exercise: Exercise) -> str | None:
    """The latest approval that edited the sets, reps or weight of `exercise`."""
    found = _find_approval(context, exercise, is_modification=True)
    return _describe_approved_change(context, *found) if found else None


def _find_approval(
    context: CoachContext, exercise: Exercise, *, is_modification: bool
) -> tuple[Approval, ExerciseChange] | None:
    for approval in list_approvals(context.db, context.user.id):
        if is_modification and not _has_operation(approval, ops.ModifyExercise):
            continue
        if _is_past_life_mode(context, approval):
            continue
        for change in approval.proposal.comparison.changes:
            was_present, is_present = (
                item is not None and item.exercise_id == exercise.id
                for item in (change.before, change.after)
            )
            if (was_present and is_present) if is_modification else was_present != is_present:
                return approval, change
    return None


def _is_past_life_mode(context: CoachContext, approval: Approval) -> bool:
    """A life mode that has ended leaves the usual plan as it was."""
    has_life_mode = bool(list_unfinished_life_modes(context.state.overrides, context.today))
    return _has_operation(approval, ops.EndLifeMode) or (
        _has_operation(approval, ops.StartLifeMode) and not has_life_mode
    )


def _describe_approved_change(
    context: CoachContext, approval: Approval, change: ExerciseChange
) -> str:
    return f"{_describe_approval(context, approval)}. {_describe_change(context, change)}."


def explain_approval(context: CoachContext, approval: Approval) -> str:
    comparison, today = approval.proposal.comparison, context.today
    lines = [
        f"{item.session_name} moved, and is now {format_day(item.after, today)}"
        if item.after
        else f"{item.session_name} {format_day(item.before, today)} was taken off"
        for item in comparison.date_changes
    ]
    lines += [_describe_change(context, change) for change in comparison.changes]
    if len(lines) > MAX_LISTED_CHANGE_COUNT + 1:
        lines[MAX_LISTED_CHANGE_COUNT:] = [f"{len(lines) - MAX_LISTED_CHANGE_COUNT} more changes"]
    return format_bullets(f"{_describe_approval(context, approval)}.", lines)


def _has_operation(approval: Approval, operation_type: type) -> bool:
    return any(isinstance(item, operation_type) for item in approval.proposal.diff.operations)


def _describe_approval(context: CoachContext, approval: Approval) -> str:
    name = OPERATION_NAMES.get(type(approval.proposal.diff.operations[0]), "a plan change")
    proposal = approval.proposal
    is_once = proposal.scope == ops.DiffScope.SESSION and proposal.can_change_scope
    suffix = ", for one session only" if is_once else ""
    return f"You approved {name} {format_day(approval.date, context.today)}{suffix}"


def _describe_change(context: CoachContext, change: ExerciseChange) -> str:
    catalogue = load_catalogue()
    if change.before and change.after:
        old, new = catalogue[change.before.exercise_id], catalogue[change.after.exercise_id]
        if old.id != new.id:
            return f"{new.name} replaced {format_name(old)}"
        before = format_prescription(context, old, change.before)
        return f"{old.name} went from {before} to {format_prescription(context, new, change.after)}"
    (item,) = filter(None, (change.before, change.after))
    return f"{catalogue[item.exercise_id].name} was {'added' if change.after else 'taken out'}"
