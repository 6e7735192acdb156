"""The endpoint for the streak."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.coach.proactive.streaks import build_reminder
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.streaks import service
from loadstar.streaks.schemas import StreakResponse

router = APIRouter(tags=["streak"])


@router.get("/streak")
def get_streak(user: CurrentUser, db: DatabaseSession, now: Now) -> StreakResponse:
    """Return the streak, and what the phone needs to schedule its reminder."""
    streak = service.get_streak(db, user, now)
    return StreakResponse(
        day_count=streak.day_count,
        last_active_date=streak.last_active_date,
        reminder=build_reminder(db, user, streak, now),
    )
