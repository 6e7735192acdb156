"""Answers `ask_history` from the logged sets and weigh-ins."""

from loadstar.accounts.service import get_local_date
from loadstar.coach.answers.bodyweight import describe_bodyweight
from loadstar.coach.answers.cardio import CARDIO_PATTERN
from loadstar.coach.answers.cardio_log import describe_cardio_log
from loadstar.coach.answers.exercises import list_main_lifts, resolve_performed_exercise
from loadstar.coach.answers.formatting import (
    format_bullets,
    format_period,
    format_set,
    format_sets,
    format_short_date,
)
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.log_edits import answer_log_edit
from loadstar.coach.answers.own_exercises import answer_own_exercise
from loadstar.coach.answers.queries import (
    LoggedSession,
    find_heaviest_set,
    list_sessions,
    load_session_sets,
)
from loadstar.coach.answers.records import (
    describe_record,
    describe_records,
    describe_rep_records,
    describe_total,
    read_record_reps,
)
from loadstar.coach.answers.volume import describe_volume
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import HISTORY_LINK, Reply, Request
from loadstar.coach.wording.formatting import format_count, format_day
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.own import get_exercise_name
from loadstar.exercises.types import Exercise
from loadstar.streaks.service import get_streak
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.history import PerformedSet

RECORD_PATTERN = (
    r"prs?|pbs?|records?|best|heaviest|max|maxes|e?\d+ ?rm|most(?! recent)|top|strongest|highest"
    r"|weakest"
)
WEIGH_IN_PATTERN = (
    r"weigh|weighed|(?:my|current) (?:\w+ )?(?:body ?)?weight(?! (?:moved|lifted))|scales?"
    r"|how heavy (?:am|was) i|much (?:\w+ )?(?:did|have) i los[et]"
)
START_PATTERN = r"started|starting|began|at the (?:start|beginning)"
TOTAL_PATTERN = r"sbd|(?:powerlifting|three|3|deadlift|my|i) total(?=\W*$)"
VOLUME_PATTERN = r"volume|(?:many|total|weekly) (?:\w+ )?sets|neglect\w*|lagging|which muscles"
ATTENDANCE_PATTERN = r"how (?:many|often)|consisten\w+|attendance|miss\w*|skip\w*|shown up"
LIFT_ASSESSMENT = (
    "I only compare you with your own log. If the weight or the reps go up over the weeks, it’s "
    "working."
)
MAX_LISTED_SESSION_COUNT = 5
DEFAULT_ATTENDANCE_DAYS = 28


def answer_history(context: CoachContext, request: Request) -> Reply:
    if reply := answer_log_edit(request.text) or answer_own_exercise(context, request):
        return reply
    if contains_pattern(request.text, TOTAL_PATTERN):
        return Reply(describe_total(context), links=(HISTORY_LINK,))
    slots, period = request.slots, request.slots.date_range
    if contains_pattern(request.text, RECORD_PATTERN) and (reps := read_record_reps(request.text)):
        exercises = (
            [resolve_performed_exercise(context, slots.exercise, period)]
            if slots.exercise
            else list_main_lifts(context)
        )
        return Reply(describe_rep_records(context, exercises, period, reps), links=(HISTORY_LINK,))
    if slots.exercise:
        exercise = resolve_performed_exercise(context, slots.exercise, period)
        text = _describe_exercise(context, request, exercise)
        return Reply(
            text, links=(HISTORY_LINK,), exercise_id=exercise.id, assessment=LIFT_ASSESSMENT
        )

    if not slots.muscles and contains_pattern(request.text, WEIGH_IN_PATTERN):
        if period is None and contains_pattern(request.text, START_PATTERN):
            period = DateRange(get_local_date(context.user, context.user.created_at), context.today)
        return Reply(describe_bodyweight(context, period))

    text = _describe_log(context, request)
    return Reply(text, links=(HISTORY_LINK,), assessment=_get_log_assessment(request))


def _get_log_assessment(request: Request) -> str:
    if contains_pattern(request.text, CARDIO_PATTERN):
        return load_articles()["steps"].answer
    if request.slots.muscles or contains_pattern(request.text, VOLUME_PATTERN):
        return load_articles()["volume"].answer
    if contains_pattern(request.text, RECORD_PATTERN):
        return LIFT_ASSESSMENT
    return load_articles()["frequency"].answer


def _describe_log(context: CoachContext, request: Request) -> str:
    text, muscles, period = request.text, request.slots.muscles, request.slots.date_range
    if contains_pattern(text, CARDIO_PATTERN):
        return describe_cardio_log(context, period or _get_default_period(context))
    if contains_pattern(text, "streak"):
        day_count = get_streak(context.db, context.user, context.now).day_count
        return f"Your streak is at {format_count(day_count, 'day')}. Any day with a log adds one."
    if muscles or contains_pattern(text, VOLUME_PATTERN):
        return describe_volume(context, muscles, period)
    if contains_pattern(text, RECORD_PATTERN):
        return describe_records(context, period)
    is_one_day = period and period.start_date == period.end_date
    if not is_one_day and (period or contains_pattern(text, ATTENDANCE_PATTERN)):
        return _describe_attendance(context, period)
    return _describe_latest_session(context, period)


def _get_default_period(context: CoachContext) -> DateRange:
    return DateRange(context.today - (DEFAULT_ATTENDANCE_DAYS - 1) * ONE_DAY, context.today)


def _describe_exercise(context: CoachContext, request: Request, exercise: Exercise) -> str:
    period = request.slots.date_range
    recent = context.state.get_history(exercise.id).recent
    if not recent:
        return context.render("answers.never_logged", exercise=format_name(exercise))
    if contains_pattern(request.text, RECORD_PATTERN):
        return describe_record(context, exercise, period)
    if period or contains_pattern(request.text, ATTENDANCE_PATTERN):
        return _describe_exercise_sessions(context, exercise, period)
    return _describe_last_performance(context, exercise)


def _describe_last_performance(context: CoachContext, exercise: Exercise) -> str:
    """Mid-session, "last time" is the session before this one, if there is one."""
    history = context.state.get_history(exercise.id)
    earlier = history.exclude_sessions({item.id for item in context.sessions if item.is_started})
    performance = (earlier.recent or history.recent)[0]
    return context.render(
        "answers.last_performance",
        exercise=format_name(exercise),
        day=format_day(performance.date, context.today),
        sets=format_sets(context, exercise, performance.sets),
    )


def _describe_exercise_sessions(
    context: CoachContext, exercise: Exercise, period: DateRange | None
) -> str:
    db, user_id, name = context.db, context.user.id, format_name(exercise)
    when = format_period(period, context.today) if period else "so far"
    sessions, total_count = list_sessions(
        db, user_id, period, exercise_id=exercise.id, limit=MAX_LISTED_SESSION_COUNT
    )
    if not sessions:
        last_performance = _describe_last_performance(context, exercise)
        return f"I have no {name} sets logged {when}. {last_performance}"

    if period and total_count == 1:
        sets = load_session_sets(db, user_id, sessions[0].id)[exercise.id]
        day = format_day(sessions[0].date, context.today)
        return f"You did {name} {day}: {format_sets(context, exercise, sets)}."

    lines = [
        f"{format_short_date(session.date)}: "
        + format_sets(context, exercise, load_session_sets(db, user_id, session.id)[exercise.id])
        for session in reversed(sessions)
    ]
    heading = context.render(
        "answers.exercise_sessions",
        exercise=name,
        sessions=format_count(total_count, "session"),
        period=when,
    )
    if total_count > len(sessions):
        if best := find_heaviest_set(db, user_id, exercise, period):
            top_set = format_set(context, exercise, best.kg, best.reps)
            heading += f" Your top set was {top_set} {format_day(best.date, context.today)}."
        heading += f" The last {len(sessions)}:"
    return format_bullets(heading, lines)


def _describe_latest_session(context: CoachContext, period: DateRange | None) -> str:
    sessions, _ = list_sessions(context.db, context.user.id, period, limit=1)
    if not sessions:
        return _describe_empty_period(context, period)
    session = sessions[0]
    sets_by_exercise = load_session_sets(context.db, context.user.id, session.id)
    return format_bullets(
        context.render(
            "answers.logged_session",
            session=session.name,
            day=format_day(session.date, context.today),
        ),
        (_format_exercise_line(context, id_, sets) for id_, sets in sets_by_exercise.items()),
    )


def _format_exercise_line(context: CoachContext, exercise_id: str, sets: list[PerformedSet]) -> str:
    if exercise := load_catalogue().get(exercise_id):
        return f"{exercise.name}: {format_sets(context, exercise, sets)}"
    return f"{get_exercise_name(exercise_id)}: {format_count(len(sets), 'set')}"


def _describe_attendance(context: CoachContext, period: DateRange | None) -> str:
    """Reports the sessions that took place, and never those that did not."""
    today = context.today
    counted_period = period or _get_default_period(context)
    sessions, count = list_sessions(
        context.db, context.user.id, counted_period, limit=MAX_LISTED_SESSION_COUNT
    )
    if not sessions:
        return _describe_empty_period(context, counted_period)
    text = context.render(
        "answers.attendance",
        sessions=format_count(count, "session"),
        period=format_period(counted_period, today),
    )
    if period is None:
        _, total_count = list_sessions(context.db, context.user.id, None, limit=1)
        text += f" That makes {total_count:,} in all." if total_count > count else ""
    if count > len(sessions):
        return f"{text} The latest was {_format_session(context, sessions[0])}."
    return format_bullets(
        text, (f"{format_short_date(item.date)}: {item.name}" for item in reversed(sessions))
    )


def _describe_empty_period(context: CoachContext, period: DateRange | None) -> str:
    latest_sessions, _ = list_sessions(context.db, context.user.id, None, limit=1)
    if period is None or not latest_sessions:
        return context.render("answers.empty_log")
    return (
        f"I have no session logged {format_period(period, context.today)}. "
        f"Your latest was {_format_session(context, latest_sessions[0])}."
    )


def _format_session(context: CoachContext, session: LoggedSession) -> str:
    return f"{session.name} {format_day(session.date, context.today)}"
