"""Handles a reported walk or run, and switches planned runs on or off."""

from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import QuickReply, Reply, Request
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.training.plans.service import refresh_plan

_ENABLE_PATTERN = r"back (?:on|in)|again|turn on|(?<!dont )(?:love|like|enjoy) (?:running|jogging)"


def log_cardio(_context: CoachContext, _request: Request) -> Reply:
    return Reply(
        "Walks and runs count towards your streak. Log yours from Today, with its minutes."
    )


def switch_runs(context: CoachContext, request: Request) -> Reply:
    """The setting changes no planned set, so it takes a yes and no card."""
    should_enable = contains_pattern(request.text, _ENABLE_PATTERN) and not contains_pattern(
        request.text, "never|not|no|dont"
    )
    if should_enable == context.profile.is_running_enabled:
        if should_enable:
            return Reply("Runs are on. I plan up to two a week, away from your leg days.")
        return Reply("Runs are already off. The walks I suggest are optional too.")
    if not request.is_confirmed:
        choice = QuickReply(
            "Plan runs" if should_enable else "Walks only", replace(request, is_confirmed=True)
        )
        if should_enable:
            return Reply("Shall I plan runs for you again?", (choice,), yes_reply=choice)
        text = "Cardio is optional, and a walk counts just the same. Shall I stop planning runs?"
        return Reply(text, (choice,), yes_reply=choice)

    context.profile.is_running_enabled = should_enable
    refresh_plan(context.db, context.user, context.now)
    context.discard_cached_plan()
    for topic in (EventTopic.PLAN, EventTopic.PROFILE):
        publish_event(context.db, context.user.id, topic)
    return Reply(
        "Done. Runs are back on." if should_enable else "Done. It’s walks only from now on."
    )
