"""Changes the equipment, for good or for one session."""

from collections.abc import Collection

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import draft_plan_change, draft_session_change, join_sentences
from loadstar.coach.handlers.limits import MAX_DUMBBELL_KG, MIN_DUMBBELL_KG
from loadstar.coach.handlers.lookup import describe_session, find_session, get_scope
from loadstar.coach.interpretation.types import EquipmentChange, Scope, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import SETTINGS_LINK, Question, QuickReply, Reply, Request, update_slots
from loadstar.coach.wording.formatting import format_equipment
from loadstar.exercises.types import Equipment
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import ChangeEquipment, DiffScope, LimitEquipment
from loadstar.training.engine.units import convert_to_kg

# Label, equipment and the pattern of a typed answer that names no single item.
_PRESETS: tuple[tuple[str, tuple[Equipment, ...], str | None], ...] = (
    ("No equipment", (), "^(?:nothing|none)|no (?:equipment|gym)$"),
    ("Dumbbells only", (Equipment.DUMBBELLS,), None),
    ("Dumbbells and a bench", (Equipment.DUMBBELLS, Equipment.BENCH), "hotel gym$"),
    ("Bands only", (Equipment.BANDS,), None),
    ("A full gym", tuple(Equipment), "everything|(?:full|proper|normal|regular) gym"),
)
_TEMPORARY_PATTERN = "taken|busy|occupied|in use|packed|crowded|right now"


def change_equipment(context: CoachContext, request: Request) -> Reply:
    slots, profile = request.slots, context.state.profile
    equipment = read_equipment(slots, profile.equipment)
    if equipment is None:
        return ask_for_equipment(request, context.render("settings_changes.ask_equipment"))
    is_temporary = slots.scope is None and contains_pattern(request.text, _TEMPORARY_PATTERN)
    if is_temporary or get_scope(slots) == DiffScope.SESSION:
        return _limit_session(context, request, equipment)

    settings = profile.load_settings
    max_dumbbell_kg = _read_max_dumbbell_kg(context, slots) or settings.max_dumbbell_kg
    if (equipment, max_dumbbell_kg) == (profile.equipment, settings.max_dumbbell_kg):
        text = context.render(
            "settings_changes.same_equipment", equipment=format_equipment(equipment)
        )
        return Reply(text, links=(SETTINGS_LINK,))
    operation = ChangeEquipment(
        "change_equipment", sorted(equipment), settings.bar_kg, max_dumbbell_kg
    )
    proposal = draft_plan_change(context, operation)

    description = _describe_difference(profile.equipment, equipment)
    if max_dumbbell_kg and max_dumbbell_kg != settings.max_dumbbell_kg:
        description = f"with dumbbells up to {context.format_weight(max_dumbbell_kg)}"
    text = context.render("settings_changes.equipment", equipment=description)
    note = "" if proposal.comparison.changes else "Your exercises stay the same for now."
    once = QuickReply("Just for one session", update_slots(request, scope=Scope.TODAY_ONLY))
    return Reply(
        join_sentences(text, note),
        (once,) if profile.equipment - equipment else (),
        proposal=proposal,
    )


def read_equipment(slots: Slots, current: frozenset[Equipment]) -> frozenset[Equipment] | None:
    """Return everything that is available, or None if `slots` do not say."""
    missing = frozenset(slots.missing_equipment)
    if slots.equipment_change == EquipmentChange.LOST and not missing:
        missing = frozenset(slots.equipment)
    available = frozenset(slots.equipment) - missing
    if slots.equipment_change == EquipmentChange.ONLY:
        return available
    return (current | available) - missing if slots.equipment else None


def ask_for_equipment(request: Request, text: str) -> Reply:
    chips = tuple(
        QuickReply(
            label,
            update_slots(
                request,
                equipment=equipment,
                missing_equipment=(),
                equipment_change=EquipmentChange.ONLY,
            ),
            answer_pattern,
        )
        for label, equipment, answer_pattern in _PRESETS
    )
    return Reply(text, chips, question=Question(request, "equipment_change", chips[0]))


def _limit_session(
    context: CoachContext, request: Request, equipment: frozenset[Equipment]
) -> Reply:
    session = find_session(context.sessions, request) or context.sessions[0]
    operation = LimitEquipment("limit_equipment", sorted(equipment))
    proposal = draft_session_change(context, session, operation)
    facts = {
        "session": describe_session(context, session),
        "equipment": _describe_difference(context.state.profile.equipment, equipment),
    }
    if not proposal.comparison.changes:
        return Reply(context.render("settings_changes.session_unaffected", **facts))
    lasting = QuickReply("From now on instead", update_slots(request, scope=Scope.FROM_NOW_ON))
    text = context.render("settings_changes.session_equipment", **facts)
    return Reply(text, (lasting,), proposal=proposal)


def _read_max_dumbbell_kg(context: CoachContext, slots: Slots) -> float | None:
    if slots.weight is None or Equipment.DUMBBELLS not in slots.equipment:
        return None
    kg = convert_to_kg(slots.weight, slots.weight_unit or context.profile.weight_unit)
    if not MIN_DUMBBELL_KG <= kg <= MAX_DUMBBELL_KG:
        lightest, heaviest = map(context.format_weight, (MIN_DUMBBELL_KG, MAX_DUMBBELL_KG))
        raise PlanError(f"Your heaviest dumbbell can be from {lightest} to {heaviest}.")
    return kg


def _describe_difference(before: Collection[Equipment], after: frozenset[Equipment]) -> str:
    """For example "without a rack" or "with dumbbells and a bench"."""
    lost, gained = set(before) - after, after.difference(before)
    if gained and not lost:
        return f"with {format_equipment(gained)} added"
    if lost and not gained and len(lost) < len(after):
        return f"without {format_equipment(lost)}"
    return f"with {format_equipment(after)}"
