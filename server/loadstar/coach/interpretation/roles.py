"""Decides which of several exercises or dates is the old one and which is the new one."""

import datetime as dt
import re
from collections.abc import Sequence

from loadstar.coach.interpretation.dates import WEEKDAY_NAMES, DateSpan
from loadstar.coach.interpretation.exercise_mentions import ExerciseSpan
from loadstar.coach.interpretation.tokens import get_clause_range

# Each cue is a pattern for the clause before a span, one for the clause after it, and a score.
# A positive score marks the new value.
_Cue = tuple[str, str, int]

_ARTICLE = r"(?: (?:the|my|a|an|some|doing|those|these|this|regular|normal|usual))*"
_REPLACED = (
    rf"\b(?:instead of|rather than|than|in place of|in lieu of|where(?: \w+){{0,3}}|not|from|hate"
    rf"|(?:step|stand|fill|sub) in for|(?:spot|place|slot) of|until i can(?: actually)?(?: do)?)"
    rf"{_ARTICLE}$"
)
_SWITCH_TO_PATTERN = rf"\b(?:switch|swap|change|go|move)(?: me)?(?: back| over)? to{_ARTICLE}$"
_EXERCISE_CUES: tuple[_Cue, ...] = (
    (_REPLACED, "", -4),
    (rf"\b(?:over|replace|replacing|swap|switch|trade|change|out|ditch){_ARTICLE}$", "", -2),
    (
        rf"\b(?:alternatives?|substitute|sub|replacement|else|something) (?:for|to){_ARTICLE}$",
        "",
        -4,
    ),
    (rf"\b(?:in|rather do|prefer|give me){_ARTICLE}$", "", 2),
    (rf"\b(?:sub|substitute|use){_ARTICLE}$", r"^for\b", 2),
    (rf"\b(?:with|to|into){_ARTICLE}$", "", 1),
    ("", r"^(?:instead|in for|in place|replace|could replace|can replace|take the place)\b", 3),
    ("", r"^(?:out|s? ?(?:slot|spot|place))\b", -2),
)
_MOVE_CUES: tuple[_Cue, ...] = (
    (_REPLACED, "", -4),
    (rf"\b(?:to|until|onto|into){_ARTICLE}$", "", 4),
    (rf"\b(?:move|push|shift|bump|swap|postpone){_ARTICLE}$", "", -2),
    (rf"\b(?:reschedul\w+|rearrang\w+|moving|postponing|delay\w*){_ARTICLE}$", "", -2),
    (r"\b(?:not|no|busy|working|closed)\b", "", -2),
    ("", r"^(?:s|session|workout)\b", -2),
    ("", r"^(?:is|does|will) (?:not|no|out|packed|busy)\b", -3),
    ("", r"^instead\b(?! of)", 2),
    (r"\b(?:do|make) it(?: up)?(?: on)?$", "", 1),
)
_START_WORDS = frozenset({"from", "starting", "start", "starts", "leave", "leaving", "between"})
_EARLIER_WORDS = frozenset({"early", "earlier", "sooner", "forward", "pull"})
_ELAPSED_WORDS = frozenset({"been", "had", "last", "past"})
_END_WORDS = frozenset(
    {"until", "through", "back", "return", "returning", "home", "by", "ends", "extended"}
    | {"deadline", "due", "over", "finish", "done"}
)


def assign_swap_roles(
    words: Sequence[str], spans: Sequence[ExerciseSpan]
) -> tuple[ExerciseSpan | None, ExerciseSpan | None]:
    """Return the exercise that is replaced and its replacement."""
    if not spans:
        return None, None
    if len(spans) == 1:
        following_text = " ".join(words[spans[0].end : spans[0].end + 2])
        is_object = "for" in words[max(spans[0].start - 2, 0) : spans[0].start]
        is_target = re.search(_SWITCH_TO_PATTERN, " ".join(words[: spans[0].start]))
        is_replacement = is_target or (
            not is_object and re.match(r"instead\b(?! of)", following_text)
        )
        return (None, spans[0]) if is_replacement else (spans[0], None)
    ranked_spans = sorted(spans, key=lambda span: _score_span(words, span, _EXERCISE_CUES))
    old_span = ranked_spans[0]
    new_spans = [span for span in ranked_spans if span.candidate_ids != old_span.candidate_ids]
    return old_span, new_spans[-1] if new_spans else None


def assign_move_roles(
    words: Sequence[str], spans: Sequence[DateSpan], today: dt.date
) -> tuple[dt.date | None, dt.date | None]:
    """Return the date that a session leaves and the date that it moves to."""
    # A day outranks a period: "Saturday instead of Friday this week".
    dated_spans = [span for span in spans if not span.is_length]
    days = [span for span in dated_spans if span.first_date == span.last_date]
    periods = [span for span in dated_spans if span not in days and span.first_date > today]
    candidates = days if len(days) > 1 else [*periods, *days]
    ranked_spans = sorted(candidates, key=lambda span: _score_span(words, span, _MOVE_CUES))
    dates = [span.first_date for span in ranked_spans]
    if dates and dates[0] != dates[-1]:
        return dates[0], dates[-1]

    date = next(iter(dates), None)
    score = _score_span(words, ranked_spans[-1], _MOVE_CUES) if ranked_spans else 0
    offset = next((span.last_date - span.first_date for span in spans if span.is_length), None)
    if offset is not None and score <= 0:
        if _EARLIER_WORDS.isdisjoint(words):
            return date, (date or today) + offset
        return date, date and date - offset
    return (date, None) if score < 0 else (None, date)


def assign_period_roles(
    words: Sequence[str], spans: Sequence[DateSpan], today: dt.date
) -> tuple[dt.date | None, dt.date | None]:
    """Return the start date of a life mode and its end date, which is the first normal day."""
    start_date: dt.date | None = None
    end_date: dt.date | None = None
    length: dt.timedelta | None = None
    for span in spans:
        clause_start = get_clause_range(words, span.start).start
        preceding_words = set(words[max(clause_start, span.start - 3) : span.start])
        is_period = span.first_date != span.last_date
        if span.is_length:
            is_elapsed = not _ELAPSED_WORDS.isdisjoint(words[clause_start : span.start])
            length = length if is_elapsed else span.last_date - span.first_date
        elif preceding_words & _END_WORDS or (start_date and preceding_words & {"to", "and"}):
            end_date = _resolve_end_date(words, span, today)
        elif is_period and not preceding_words & _START_WORDS:
            start_date = start_date or span.first_date
            end_date = end_date or span.last_date + dt.timedelta(days=1)
        elif start_date is None:
            start_date = span.first_date
        else:
            end_date = span.last_date

    if start_date is not None and (start_date < today or "since" in words):
        start_date = None
    has_explicit_end = end_date is not None and bool(_END_WORDS.intersection(words))
    if length is not None and not has_explicit_end:
        end_date = (start_date or today) + length
    if start_date and end_date and end_date <= start_date:
        # In "Monday to Friday", said on a Wednesday, the Friday follows that Monday.
        end_date += dt.timedelta(days=7)
    return start_date, end_date


def _resolve_end_date(words: Sequence[str], span: DateSpan, today: dt.date) -> dt.date:
    if list(words[span.start : span.end]) == [WEEKDAY_NAMES[today.weekday()]]:
        # "Until Wednesday", said on a Wednesday, is a week away.
        return today + dt.timedelta(days=7)
    return span.first_date if span.first_date > today else span.last_date


def _score_span(words: Sequence[str], span: ExerciseSpan | DateSpan, cues: Sequence[_Cue]) -> int:
    clause = get_clause_range(words, span.start)
    preceding_text = " ".join(words[clause.start : span.start])
    following_text = " ".join(words[span.end : clause.stop])
    return sum(
        score
        for preceding_pattern, following_pattern, score in cues
        if re.search(preceding_pattern, preceding_text)
        and re.search(following_pattern, following_text)
    )
