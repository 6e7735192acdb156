"""Fills the slots of a request."""

import datetime as dt
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, replace
from functools import partial

from loadstar.coach.interpretation import attributes, quantities, roles
from loadstar.coach.interpretation.dates import DateSpan, find_date_spans, find_weekdays
from loadstar.coach.interpretation.equipment import read_equipment
from loadstar.coach.interpretation.exercise_mentions import ExerciseSpan, find_exercise_spans
from loadstar.coach.interpretation.lexicon import get_word_set
from loadstar.coach.interpretation.quantities import Quantity
from loadstar.coach.interpretation.tokens import Token, tokenize_text
from loadstar.coach.interpretation.types import DateRange, Direction, ExerciseMention, Intent, Slots
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import UNWEIGHTED_LOAD_TYPES

MAX_PAST_DAY_COUNT = 365
_COMPARISON_WORDS = frozenset({"now", "vs", "versus", "compare", "compared", "than"})


@dataclass(frozen=True)
class _Request:
    text: str
    today: dt.date
    tokens: Sequence[Token]
    words: Sequence[str]
    exercise_spans: Sequence[ExerciseSpan]
    # `words` with each exercise replaced by "_exercise": a chest press names no muscle.
    masked_words: Sequence[str]


_Filler = Callable[[_Request, Slots], Slots]


def extract_slots(intent: Intent, text: str, today: dt.date) -> Slots:
    """Return the slots that `intent` uses."""
    return _apply_fillers(_FILLERS_BY_INTENT.get(intent, ()), text, today)


def extract_all_slots(text: str, today: dt.date) -> Slots:
    """Return every slot of a short answer to the coach's question, whatever the intent."""
    return _apply_fillers(_ANSWER_FILLERS, text, today)


def read_past_day(text: str, today: dt.date) -> dt.date:
    """Return the day within the past year that `text` names, or else `today`."""
    period = _apply_fillers((_fill_past_range,), text, today).date_range
    if period is None or period.start_date != period.end_date:
        return today
    is_in_past_year = 0 <= (today - period.start_date).days <= MAX_PAST_DAY_COUNT
    return period.start_date if is_in_past_year else today


def _apply_fillers(fillers: Sequence[_Filler], text: str, today: dt.date) -> Slots:
    tokens = tokenize_text(text)
    words = [token.word for token in tokens]
    spans = find_exercise_spans(words)
    masked_words = list(words)
    for span in reversed(spans):
        masked_words[span.start : span.end] = ["_exercise"]
    request = _Request(text, today, tokens, words, spans, masked_words)

    slots = Slots(scope=attributes.read_scope(words), weekdays=tuple(sorted(find_weekdays(words))))
    for fill_slots in fillers:
        slots = fill_slots(request, slots)
    return slots


def _create_mention(request: _Request, span: ExerciseSpan | None) -> ExerciseMention | None:
    if span is None or not span.candidate_ids:
        return None
    text = request.text[request.tokens[span.start].start : request.tokens[span.end - 1].end]
    return ExerciseMention(text, span.candidate_ids)


def _fill_exercises(request: _Request, slots: Slots) -> Slots:
    spans = [span for span in request.exercise_spans if not _is_equipment(request.words, span)]
    mentions = [_create_mention(request, span) for span in spans or request.exercise_spans]
    distinct = list({mention.candidate_ids: mention for mention in mentions if mention}.values())
    return replace(slots, exercise=next(iter(distinct), None), other_exercises=tuple(distinct[1:]))


def _is_equipment(words: Sequence[str], span: ExerciseSpan) -> bool:
    """Whether `span` is the bench in "I don't have a bench"."""
    is_bench = span.start > 0 and list(words[span.start : span.end]) == ["bench"]
    return is_bench and words[span.start - 1] in {"a", "without"}


def _fill_swap(request: _Request, slots: Slots) -> Slots:
    old_span, new_span = roles.assign_swap_roles(request.words, request.exercise_spans)
    exercise = _create_mention(request, old_span)
    replacement = _create_mention(request, new_span)
    if exercise is not None and new_span is None:
        replacement = _find_equipment_variants(request, exercise)
    return replace(slots, exercise=exercise, replacement=replacement)


def _find_equipment_variants(request: _Request, mention: ExerciseMention) -> ExerciseMention | None:
    """Resolve the replacement in "swap bench for dumbbells"."""
    report = read_equipment(request.masked_words)
    available = [item for item in report.named if item not in report.missing]
    catalogue = load_catalogue()
    replaced = catalogue[mention.candidate_ids[0]]
    if not available or available[-1] in replaced.required_equipment:
        return None
    candidate_ids = tuple(
        exercise.id
        for exercise in catalogue.values()
        if exercise.movement_pattern == replaced.movement_pattern
        and available[-1] in exercise.required_equipment
    )
    return ExerciseMention(available[-1], candidate_ids) if candidate_ids else None


def _fill_muscles(request: _Request, slots: Slots) -> Slots:
    muscles = attributes.read_muscles(request.masked_words)
    return replace(slots, muscle=next(iter(muscles), None), muscles=muscles)


def _fill_body_region(request: _Request, slots: Slots) -> Slots:
    return replace(slots, body_region=attributes.read_body_region(request.masked_words))


def _fill_direction(request: _Request, slots: Slots) -> Slots:
    direction = quantities.compare_old_and_new_values(request.masked_words)
    return replace(slots, direction=direction or attributes.read_direction(request.masked_words))


def _fill_load_direction(request: _Request, slots: Slots) -> Slots:
    """A complaint of "weak" asks for more volume, but here for less weight or fewer days."""
    if attributes.reports_failure(request.words) and "easy" not in request.words:
        return replace(slots, direction=Direction.DECREASE)
    slots = _fill_direction(request, slots)
    if slots.direction is None and slots.is_weight_difference and "on" in request.words:
        return replace(slots, direction=Direction.INCREASE)
    return slots


def _fill_volume_direction(request: _Request, slots: Slots) -> Slots:
    """A remark on a muscle that has no cue for less, such as "my calves are sad", asks for more."""
    slots = _fill_direction(request, slots)
    is_remark = len(request.words) > 2 and get_word_set("neutral_changes").isdisjoint(request.words)
    if slots.direction is None and slots.muscle and is_remark:
        return replace(slots, direction=Direction.INCREASE)
    return slots


def _fill_sentiment(request: _Request, slots: Slots) -> Slots:
    return replace(slots, sentiment=attributes.read_sentiment(request.masked_words))


def _fill_mode(request: _Request, slots: Slots) -> Slots:
    return replace(slots, mode=attributes.read_mode(request.words))


def _fill_goal(request: _Request, slots: Slots) -> Slots:
    return replace(slots, goal=attributes.read_goal(request.masked_words))


def _fill_equipment(request: _Request, slots: Slots) -> Slots:
    report = read_equipment(request.words)
    return replace(
        slots,
        equipment=report.named,
        missing_equipment=report.missing,
        equipment_change=report.change,
    )


def _fill_prescription(request: _Request, slots: Slots, *, is_report: bool = False) -> Slots:
    is_unweighted = slots.exercise is not None and (
        load_catalogue()[slots.exercise.candidate_ids[0]].load_type in UNWEIGHTED_LOAD_TYPES
    )
    prescription = quantities.read_prescription(
        request.masked_words, is_unweighted=is_unweighted, is_report=is_report
    )
    if set_count := prescription.set_count:
        slots = replace(
            slots, set_count=round(set_count.value), is_set_count_difference=set_count.is_difference
        )
    if rep_count := prescription.rep_count:
        slots = replace(
            slots, rep_count=round(rep_count.value), is_rep_count_difference=rep_count.is_difference
        )
    return _set_weight(slots, prescription.weight)


def _fill_body_weight(request: _Request, slots: Slots) -> Slots:
    return _set_weight(slots, quantities.read_body_weight(request.words))


def _set_weight(slots: Slots, weight: Quantity | None) -> Slots:
    if weight is None:
        return replace(slots, weight=None, weight_unit=None, is_weight_difference=False)
    return replace(
        slots,
        weight=weight.value,
        weight_unit=weight.unit,
        is_weight_difference=weight.is_difference,
    )


def _fill_duration(request: _Request, slots: Slots) -> Slots:
    minutes = quantities.read_duration_minutes(request.masked_words, should_accept_bare=True)
    return replace(slots, duration_minutes=minutes)


def _fill_days_per_week(request: _Request, slots: Slots) -> Slots:
    day_count = quantities.read_days_per_week(request.masked_words, should_accept_bare=True)
    if day_count is None and len(slots.weekdays) > 1 and "not" not in request.words:
        day_count = len(slots.weekdays)
    return replace(slots, days_per_week=day_count)


def _fill_answer_quantities(request: _Request, slots: Slots) -> Slots:
    """Fill the quantities that have a unit, and leave a bare number for the dialogue to assign."""
    words = request.masked_words
    slots = _fill_prescription(request, slots)
    if slots.weight_unit is None and slots.rep_count is None:
        slots = _set_weight(slots, None)
    return replace(
        slots,
        number=quantities.read_number(words),
        duration_minutes=quantities.read_duration_minutes(words, should_accept_bare=False),
        days_per_week=quantities.read_days_per_week(words, should_accept_bare=False),
    )


def _find_future_spans(request: _Request) -> list[DateSpan]:
    return find_date_spans(request.words, request.today, is_past=False)


def _fill_session_date(request: _Request, slots: Slots) -> Slots:
    spans = _find_future_spans(request)
    days = [span.first_date for span in spans if span.first_date == span.last_date]
    periods = [DateRange(span.first_date, span.last_date) for span in spans]
    return replace(
        slots,
        session_date=next((day for day in days if day >= request.today), None),
        date_range=None if days else next(iter(periods), None),
    )


def _fill_past_range(request: _Request, slots: Slots) -> Slots:
    spans = find_date_spans(request.words, request.today, is_past=True)
    if not spans:
        return slots
    span = spans[0]
    is_open_ended = "since" in request.words[max(span.start - 2, 0) : span.start]
    is_comparison = "ago" in request.words and not _COMPARISON_WORDS.isdisjoint(request.words)
    end_date = request.today if is_open_ended or is_comparison else span.last_date
    return replace(slots, date_range=DateRange(span.first_date, end_date))


def _fill_move(request: _Request, slots: Slots) -> Slots:
    spans = _find_future_spans(request)
    source_date, target_date = roles.assign_move_roles(request.words, spans, request.today)
    return replace(slots, source_date=source_date, session_date=target_date)


def _fill_period(request: _Request, slots: Slots) -> Slots:
    spans = _find_future_spans(request)
    start_date, end_date = roles.assign_period_roles(request.words, spans, request.today)
    return replace(slots, start_date=start_date, end_date=end_date)


def _fill_answer_dates(request: _Request, slots: Slots) -> Slots:
    slots = _fill_period(request, _fill_session_date(request, slots))
    if slots.end_date is None:
        return replace(slots, start_date=None, end_date=slots.session_date)
    return slots


_FILLERS_BY_INTENT: Mapping[Intent, tuple[_Filler, ...]] = {
    Intent.REMOVE_EXERCISE: (_fill_exercises, _fill_session_date),
    Intent.SWAP_EXERCISE: (_fill_swap, _fill_session_date),
    Intent.ADD_EXERCISE: (_fill_exercises, _fill_muscles, _fill_session_date),
    Intent.CHANGE_PRESCRIPTION: (
        _fill_exercises,
        _fill_prescription,
        _fill_load_direction,
        _fill_session_date,
    ),
    Intent.CHANGE_VOLUME: (_fill_muscles, _fill_volume_direction),
    Intent.SHORTEN_SESSION: (_fill_duration, _fill_session_date),
    Intent.MOVE_SESSION: (_fill_move,),
    Intent.SKIP_SESSION: (_fill_session_date,),
    Intent.CHANGE_SCHEDULE: (_fill_days_per_week, _fill_duration, _fill_load_direction),
    Intent.CHANGE_EQUIPMENT: (_fill_equipment, _fill_session_date),
    Intent.START_LIFE_MODE: (_fill_mode, _fill_period, _fill_equipment),
    Intent.CHANGE_PHASE: (_fill_goal,),
    Intent.REPORT_INJURY: (_fill_body_region, _fill_exercises),
    Intent.REPORT_RECOVERY: (_fill_body_region,),
    Intent.STATE_PREFERENCE: (_fill_exercises, _fill_sentiment),
    Intent.STATE_CONSTRAINT: (_fill_exercises, _fill_equipment),
    Intent.DELETE_MEMORY: (_fill_exercises, _fill_body_region),
    Intent.ASK_REASON: (_fill_exercises, _fill_muscles, _fill_direction, _fill_past_range),
    Intent.ASK_HISTORY: (_fill_exercises, _fill_muscles, _fill_past_range),
    Intent.ASK_PLAN: (_fill_session_date, _fill_exercises, _fill_muscles),
    Intent.ASK_PROGRESS: (_fill_exercises, _fill_past_range),
    Intent.ASK_TECHNIQUE: (_fill_exercises,),
    Intent.LOG_WEIGHT: (_fill_body_weight, _fill_past_range),
    Intent.LOG_SETS: (
        _fill_exercises,
        partial(_fill_prescription, is_report=True),
        _fill_past_range,
    ),
    Intent.REPORT_MISSED_SESSION: (_fill_past_range,),
}
_ANSWER_FILLERS = (
    _fill_exercises,
    _fill_muscles,
    _fill_body_region,
    _fill_direction,
    _fill_sentiment,
    _fill_mode,
    _fill_goal,
    _fill_equipment,
    _fill_answer_quantities,
    _fill_answer_dates,
)
