"""Answers `ask_plan` and `report_missed_session` from the open sessions."""

import datetime as dt

from loadstar.coach.answers.cardio import CARDIO_PATTERN, answer_cardio
from loadstar.coach.answers.cautions import ILLNESS_CAUTION, find_injured_region, is_ill
from loadstar.coach.answers.choices import EASIER_SESSION_CHOICES
from loadstar.coach.answers.exercises import count_remaining_sets, find_next_occurrence
from loadstar.coach.answers.formatting import (
    format_bullets,
    format_period,
    format_prescription,
    format_short_date,
)
from loadstar.coach.answers.history import answer_history
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.queries import list_sessions
from loadstar.coach.answers.reasons.plan_changes import explain_adjustments, explain_pause
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.lookup import list_named_sessions
from loadstar.coach.interpretation.types import DateRange, Intent, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Link,
    LinkKind,
    QuickReply,
    Reply,
    Request,
    create_mention,
    create_request,
)
from loadstar.coach.wording.formatting import (
    PLAN_NAMES,
    format_count,
    format_date,
    format_day,
    format_weekdays,
)
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise, Muscle
from loadstar.training.engine.dates import (
    HORIZON_DAYS,
    ONE_DAY,
    ONE_WEEK,
    WEEKS_PER_BLOCK,
    get_block_position,
)
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.overrides import get_life_mode_on, list_unfinished_life_modes
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession, SetKind
from loadstar.training.plans.loading import require_program

PLAN_LINKS = (Link(LinkKind.PLAN, "Open Plan"),)
UNFINISHED_PATTERN = r"(?:didnt|couldnt|not|never) finish\w*|half ?way|cut (?:it )?short"
SCHEDULE_PATTERN = r"split|schedule|routine|program\w*|my plan|(?:which|what|many|rest) days"
RETURN_PATTERN = (
    r"(?:normal|usual|regular) (?:plan|program\w*|workouts)|back to normal"
    r"|(?:travel|busy|recovery|reduced|sick|life) (?:plan|mode)|lighter week|deload"
)
BLOCK_PATTERN = r"(?:what|which) (?:week|block) (?:am|are|is)|(?:my|this|the) block (?:ends?|over)"
WARMUP_PATTERN = r"warm\w*"
MAX_DONE_SESSION_COUNT = 7


def answer_plan(context: CoachContext, request: Request) -> Reply:
    slots, today = request.slots, context.today
    if contains_pattern(request.text, CARDIO_PATTERN):
        return answer_cardio(context, request)
    if contains_pattern(request.text, RETURN_PATTERN) and (text := describe_return(context)):
        return Reply(text, links=PLAN_LINKS)
    if contains_pattern(request.text, "deload") and not any(
        session.is_scaled for session in context.sessions
    ):
        return Reply(f"You have no deload planned. {load_articles()['deload'].answer}")
    if contains_pattern(request.text, BLOCK_PATTERN):
        return Reply(_describe_block(context), links=PLAN_LINKS)
    if slots.exercise:
        return _describe_exercise(context, request, context.resolve_exercise(slots.exercise))
    period = DateRange(slots.session_date, slots.session_date) if slots.session_date else None
    period = period or slots.date_range
    if period and period.end_date < today:
        return answer_history(context, create_request(Intent.ASK_HISTORY, Slots(date_range=period)))
    return _describe_plan(context, request, period)


def _describe_plan(context: CoachContext, request: Request, period: DateRange | None) -> Reply:
    slots, today = request.slots, context.today
    if period and period.start_date > today + HORIZON_DAYS * ONE_DAY:
        text = f"I only plan {HORIZON_DAYS // 7} weeks ahead. {_describe_schedule(context)}"
    elif period and period.start_date == period.end_date:
        text = _describe_date(context, period.start_date)
    elif period:
        text = _describe_period(context, period)
    elif contains_pattern(request.text, "rest day|day off"):
        text = _describe_next_rest_day(context)
    elif named := _list_asked_sessions(context, request):
        text = _describe_session(context, named[0])
    elif slots.muscles:
        text = _describe_muscles(context, slots.muscles)
    elif contains_pattern(request.text, SCHEDULE_PATTERN):
        week = _describe_period(context, DateRange(today, today + 6 * ONE_DAY))
        text = f"{_describe_schedule(context)} {week}"
    elif context.sessions:
        text = _describe_session(context, context.sessions[0])
    else:
        text = _describe_next_session(context, today)
    return Reply(text, links=PLAN_LINKS, assessment=load_articles()["session_length"].answer)


def _list_asked_sessions(context: CoachContext, request: Request) -> list[ResolvedSession]:
    """A question about the split may name sessions too, as in "am I on push pull legs?"."""
    if contains_pattern(request.text, SCHEDULE_PATTERN):
        return []
    return list_named_sessions(context.sessions, request)


def answer_missed_session(context: CoachContext, request: Request) -> Reply:
    encouragement = context.render("answers.missed_session")
    if is_ill(context):
        return Reply(f"{encouragement} {ILLNESS_CAUTION}")
    if not context.sessions:
        return Reply(encouragement)
    session = context.sessions[0]
    if contains_pattern(request.text, UNFINISHED_PATTERN):
        if session.is_started:
            return Reply(f"{session.name} is still open, so you can carry on with it from Today.")
        encouragement = "Every set you logged counts, and there’s no need to make up the rest."
    next_step = context.render(
        "answers.next_step",
        session=session.name,
        day=format_day(session.date, context.today),
        minutes=session.estimated_minutes,
    )
    has_trained = any(item.date == context.today for item in context.state.started_sessions)
    if session.date > context.today and not has_trained:
        next_step += " If today suits you, tap Start now on Today."
    preview = QuickReply("What’s in it?", create_request(Intent.ASK_PLAN))
    return Reply(f"{encouragement} {next_step}", (preview, *EASIER_SESSION_CHOICES))


def _describe_exercise(context: CoachContext, request: Request, exercise: Exercise) -> Reply:
    if region := find_injured_region(context, exercise):
        return Reply(explain_pause(format_name(exercise), region), exercise_id=exercise.id)
    occurrence = find_next_occurrence(context, exercise)
    if occurrence is None:
        addition = create_request(Intent.ADD_EXERCISE, Slots(exercise=create_mention(exercise)))
        text = f"{exercise.name} isn’t in your coming sessions."
        return Reply(text, (QuickReply("Add it", addition),), exercise_id=exercise.id)

    session, planned = occurrence
    text = context.render(
        "answers.next_exercise",
        exercise=format_name(exercise),
        day=format_day(session.date, context.today),
        session=session.name,
        prescription=format_prescription(context, exercise, planned),
    )
    asked_date = request.slots.session_date
    if asked_date and asked_date < session.date:
        text = f"Not {format_day(asked_date, context.today)}. {text}"
    warmups = [item for item in planned.sets if item.kind == SetKind.WARMUP and item.target_kg]
    if warmups and contains_pattern(request.text, WARMUP_PATTERN):
        sets = (f"{context.format_weight(item.target_kg)} × {item.target_reps}" for item in warmups)
        text += f" Warm up with {format_list(sets)}."
    return Reply(text, links=PLAN_LINKS, exercise_id=exercise.id)


def describe_return(context: CoachContext) -> str | None:
    """When each life mode or the deload ends. None if there is neither."""
    sentences = [
        f"Your {PLAN_NAMES[item.mode]} ends {format_day(item.end_date, context.today)}."
        for item in list_unfinished_life_modes(context.state.overrides, context.today)
    ]
    usual = next((item for item in context.sessions if not item.is_scaled), None)
    if usual and usual is not context.sessions[0]:
        day = format_day(usual.date, context.today)
        sentences.append(f"Your next usual session is {usual.name} {day}.")
    return " ".join(sentences) or None


def _describe_block(context: CoachContext) -> str:
    start_date = require_program(context.db, context.user.id).start_date
    position = get_block_position(start_date, context.today)
    return (
        f"You’re in week {position.week_in_block} of {WEEKS_PER_BLOCK} in block "
        f"{position.block_number}. When it ends, I refresh some of your smaller exercises."
    )


def _describe_muscles(context: CoachContext, muscles: tuple[Muscle, ...]) -> str:
    catalogue = load_catalogue()
    for session in context.sessions:
        lines = [
            _format_exercise(context, session, planned)
            for planned in session.exercises
            if catalogue[planned.exercise_id].primary_muscle in muscles
        ]
        if lines:
            day = format_day(session.date, context.today)
            return format_bullets(f"That’s next in {session.name} {day}:", lines)
    return f"Nothing in your coming sessions trains your {format_list(muscles, 'or')} directly."


def _describe_date(context: CoachContext, date: dt.date) -> str:
    if session := next((item for item in context.sessions if item.date == date), None):
        return _describe_session(context, session)
    done, _ = list_sessions(context.db, context.user.id, DateRange(date, date), limit=1)
    if done:
        text = context.render("answers.session_done", session=done[0].name)
    else:
        text = context.render("answers.rest_day", day=format_day(date, context.today))
    return f"{text} {_describe_next_session(context, date)}"


def _describe_next_rest_day(context: CoachContext) -> str:
    training_dates = {session.date for session in context.sessions}
    training_dates |= {session.date for session in context.state.started_sessions}
    date = context.today
    while date in training_dates:
        date += ONE_DAY
    return _describe_date(context, date)


def _describe_next_session(context: CoachContext, date: dt.date) -> str:
    if session := next((item for item in context.sessions if item.date >= date), None):
        return f"After that comes {session.name} {format_day(session.date, context.today)}."
    if life_mode := get_life_mode_on(context.state.overrides, date):
        return f"Your usual plan resumes on {format_date(life_mode.end_date, context.today)}."
    return f"Nothing else is planned within {HORIZON_DAYS // 7} weeks."


def _describe_session(context: CoachContext, session: ResolvedSession) -> str:
    heading = context.render(
        "answers.session_in_progress" if session.is_started else "answers.planned_session",
        session=session.name,
        day=format_day(session.date, context.today),
        minutes=session.estimated_minutes,
    )
    text = format_bullets(
        heading, (_format_exercise(context, session, item) for item in session.exercises)
    )
    return f"{text}\n{explain_adjustments(context, session)}" if session.adjustments else text


def _describe_period(context: CoachContext, period: DateRange) -> str:
    open_ids = {session.id for session in context.sessions}
    logged, _ = list_sessions(context.db, context.user.id, period, limit=MAX_DONE_SESSION_COUNT)
    lines = [
        f"{format_short_date(item.date)}: {item.name}, done"
        for item in reversed(logged)
        if item.id not in open_ids
    ]
    lines += [
        f"{format_short_date(item.date)}: {item.name}, about {item.estimated_minutes} min"
        for item in context.sessions
        if period.start_date <= item.date <= period.end_date
    ]
    when = format_period(period, context.today)
    next_week = DateRange(period.end_date + ONE_DAY, period.end_date + ONE_WEEK)
    next_date = context.sessions[0].date if context.sessions else dt.date.min
    if lines:
        text = format_bullets(context.render("answers.planned_period", period=when), lines)
    elif next_week.start_date <= next_date <= next_week.end_date:
        text = f"There’s no session left {when}."
    else:
        return f"Nothing is planned {when}. {_describe_next_session(context, period.end_date)}"
    if next_date > period.end_date:
        return f"{text}\n\n{_describe_period(context, next_week)}"
    return text


def _describe_schedule(context: CoachContext) -> str:
    return f"You usually train on {format_weekdays(context.profile.weekdays)}."


def _format_exercise(
    context: CoachContext, session: ResolvedSession, planned: PlannedExercise
) -> str:
    exercise = load_catalogue()[planned.exercise_id]
    if planned.is_paused:
        return f"{exercise.name}: paused"
    remaining_count = count_remaining_sets(context, session, planned)
    if remaining_count == 0:
        return f"{exercise.name}: done"
    line = f"{exercise.name}: {format_prescription(context, exercise, planned)}"
    if remaining_count < planned.working_set_count:
        return f"{line}, {format_count(remaining_count, 'set')} to go"
    return line
