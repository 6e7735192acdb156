"""Every scheduled job."""

import calendar
import datetime as dt

from loadstar.coach.proactive import streaks
from loadstar.coach.proactive.injury_checks import send_injury_check
from loadstar.coach.proactive.phases import run_phase_check
from loadstar.coach.proactive.returns import send_life_mode_return
from loadstar.coach.proactive.stalls import send_stall_prompt
from loadstar.coach.proactive.upkeep import run_weekly_upkeep
from loadstar.jobs.queue import Job

JOBS = (
    Job(
        name="phase_check", local_time=dt.time(19, 45), weekday=calendar.SUNDAY, run=run_phase_check
    ),
    Job(
        name="weekly_upkeep", local_time=dt.time(20), weekday=calendar.SUNDAY, run=run_weekly_upkeep
    ),
    Job(name="life_mode_return", local_time=dt.time(8), run=send_life_mode_return),
    Job(name="memory_expiry", local_time=dt.time(9), run=send_injury_check),
    # Sync prompts for a stall at once. This sends those that the daily limit held back.
    Job(name="stall_prompt", local_time=dt.time(10), run=send_stall_prompt),
    Job(name="streak_prompt", local_time=streaks.START_TIME, run=streaks.send_streak_prompt),
)
