"""Lists and deletes what the coach remembers."""

from collections.abc import Sequence
from dataclasses import replace

from rapidfuzz import fuzz

from loadstar.coach import memory_flows
from loadstar.coach.answers.formatting import format_bullets
from loadstar.coach.answers.log_edits import answer_log_edit
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import discard_proposal, draft_plan_change, join_sentences
from loadstar.coach.handlers.injuries import clear_injury
from loadstar.coach.interpretation.slots import extract_all_slots
from loadstar.coach.keywords import contains_pattern, normalize_text
from loadstar.coach.replies import MEMORY_LINK, QuickReply, Reply, Request
from loadstar.coach.wording.formatting import format_count, format_date
from loadstar.coach.wording.shaming import contains_shaming_term
from loadstar.memory.models import MemoryItem
from loadstar.memory.service import list_items
from loadstar.training.engine.operations import Operation

MAX_LISTED_COUNT = 10
MAX_CHOICE_COUNT = 5
MAX_LABEL_LENGTH = 40
MIN_WORD_SIMILARITY = 80
_EVERYTHING_PATTERN = r"everything|all|(?:wipe|clear|reset|erase) (?:your |my |the )?memory"
# Words of a deletion request, or of a stored note's prefix, that identify no item.
_GENERIC_WORDS = frozenset(
    """
    about and any anymore can cant clear delete didnt dont enjoys erase for forget from have hurts
    ignore like memory more never not note now only please rather remember remove said that the
    thing told train what would you your
    """.split()  # noqa: SIM905 (a list literal would take a line per word)
)


def list_memory(context: CoachContext, _request: Request) -> Reply:
    items = list_items(context.db, context.user.id)
    if not items:
        return Reply(context.render("notes.empty"))
    lines = [_describe_item(context, item) for item in items[:MAX_LISTED_COUNT]]
    if len(items) > MAX_LISTED_COUNT:
        lines.append(f"And {len(items) - MAX_LISTED_COUNT} more in Memory")
    return Reply(format_bullets(context.render("notes.list"), lines), links=(MEMORY_LINK,))


def delete_memory(context: CoachContext, request: Request) -> Reply:
    if reply := answer_log_edit(request.text):
        return reply
    items = list_items(context.db, context.user.id)
    if request.memory_item_id:
        chosen = next((item for item in items if item.id == request.memory_item_id), None)
        return _delete_item(context, chosen) if chosen else Reply("That note is already gone.")
    if not items:
        return Reply(context.render("notes.empty"))
    if request.is_confirmed:
        return _delete_all(context, items)

    matches = _find_matches(context, request.text, items)
    if len(matches) == 1:
        return _delete_item(context, matches[0])
    if not matches and contains_pattern(request.text, _EVERYTHING_PATTERN):
        choice = QuickReply("Yes, forget everything", replace(request, is_confirmed=True))
        text = context.render("notes.confirm_delete_all", count=format_count(len(items), "note"))
        return Reply(text, (choice,), yes_reply=choice)
    if matches or not _list_keywords(request.text):
        return _ask_for_item(context, request, matches or items)
    chips = _list_item_choices(request, items)
    return Reply("I have no note like that. Did you mean one of these?", chips, (MEMORY_LINK,))


def _find_matches(
    context: CoachContext, text: str, items: Sequence[MemoryItem]
) -> list[MemoryItem]:
    """Return the items that match `text` best, by their effect on the plan and by their words."""
    slots = extract_all_slots(text, context.today)
    exercise_ids = set(slots.exercise.candidate_ids if slots.exercise else ())
    words = _list_keywords(text)

    def calculate_score(item: MemoryItem) -> int:
        item_words = _list_keywords(f"{item.text} {item.kind}")
        return (
            (item.body_region is not None and item.body_region == slots.body_region)
            + (not exercise_ids.isdisjoint(item.disliked_exercise_ids + item.liked_exercise_ids))
            + (not set(slots.weekdays).isdisjoint(item.blocked_weekdays))
            + sum(
                any(fuzz.ratio(word, other) >= MIN_WORD_SIMILARITY for other in item_words)
                for word in words
            )
        )

    # "Forget my shoulder injury" must not delete a knee injury for the word "injury".
    scores = [
        (calculate_score(item), item)
        for item in items
        if None in (item.body_region, slots.body_region) or item.body_region == slots.body_region
    ]
    best_score = max((score for score, _ in scores), default=0)
    return [item for score, item in scores if score == best_score > 0]


def _list_keywords(text: str) -> set[str]:
    return {word for word in normalize_text(text).split() if len(word) > 2} - _GENERIC_WORDS


def _delete_item(context: CoachContext, item: MemoryItem) -> Reply:
    if item.body_region:
        return clear_injury(context, item)
    text = context.render("notes.deleted", note=_get_quotable_text(item))
    had_effect = item.disliked_exercise_ids or item.blocked_weekdays
    change = memory_flows.remove_memory_item(context.db, context.user, item.id, context.now)
    context.discard_cached_plan()
    if change.proposal:
        offer = context.render("notes.closer_substitutes")
        return Reply(f"{text} {offer}", proposal=change.proposal)
    note = (
        "Your plan stays as it is, so tell me if you want anything back in." if had_effect else ""
    )
    return Reply(join_sentences(text, note))


def _delete_all(context: CoachContext, items: Sequence[MemoryItem]) -> Reply:
    """The changes that follow from all the deletions share one card."""
    operations: list[Operation] = []
    for item in items:
        change = memory_flows.remove_memory_item(context.db, context.user, item.id, context.now)
        if change.proposal:
            operations += change.proposal.diff.operations
            discard_proposal(context, change.proposal)
    context.discard_cached_plan()
    text = context.render("notes.deleted_all")
    if not operations:
        return Reply(text)
    proposal = draft_plan_change(context, *dict.fromkeys(operations))
    return Reply(f"{text} This brings your usual lifts back.", proposal=proposal)


def _list_item_choices(request: Request, items: Sequence[MemoryItem]) -> tuple[QuickReply, ...]:
    return tuple(
        QuickReply(_format_label(item), replace(request, memory_item_id=item.id))
        for item in items[:MAX_CHOICE_COUNT]
    )


def _ask_for_item(context: CoachContext, request: Request, items: Sequence[MemoryItem]) -> Reply:
    chips = _list_item_choices(request, items)
    if len(items) == 1:
        text = f"Shall I forget “{_get_quotable_text(items[0])}”?"
        return Reply(text, chips, (MEMORY_LINK,), yes_reply=chips[0])
    return Reply(context.render("notes.ask_which"), chips, (MEMORY_LINK,))


def _format_label(item: MemoryItem) -> str:
    text = _get_quotable_text(item)
    return text if len(text) <= MAX_LABEL_LENGTH else f"{text[: MAX_LABEL_LENGTH - 1]}…"


def _get_quotable_text(item: MemoryItem) -> str:
    """A note holds the user's words, which the coach repeats only if they pass the filter."""
    return "A note in your own words" if contains_shaming_term(item.text) else item.text


def _describe_item(context: CoachContext, item: MemoryItem) -> str:
    text = _get_quotable_text(item)
    if item.expires_on is None:
        return text
    if item.expires_on <= context.today:
        return f"{text} (tell me if it still does)"
    return f"{text} (I’ll check in on {format_date(item.expires_on, context.today)})"
