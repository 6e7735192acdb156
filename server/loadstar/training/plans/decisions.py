"""Writes the PlanDecision records of one change to a plan."""

import datetime as dt
import uuid
from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.comparison import Comparison
from loadstar.training.engine.operations import Diff
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.reasons import explain_target
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.targets import Target
from loadstar.training.engine.upkeep.report import UpkeepReport
from loadstar.training.plans.models import PlanDecision

TIME_LIMIT_RULE = "time_limit"
APPROVAL_RULE = "approved_proposal"
UNDO_RULE = "undone_proposal"
UPKEEP_RULE = "weekly_upkeep"


class DecisionLog:
    def __init__(self, db: Session, user_id: uuid.UUID, state: PlanState, now: dt.datetime) -> None:
        self._db = db
        self._user_id = user_id
        self._state = state
        self._now = now
        self._trimmed_session_names: set[str] = set()

    def record_target(self, exercise_id: str, before: Target | None, after: Target) -> None:
        """Writes nothing if the user would see the same target for the same reason."""
        exercise = load_catalogue()[exercise_id]
        profile = self._state.profile
        unit = profile.load_settings.weight_unit
        reason = explain_target(exercise, after, unit)
        if (
            before is not None
            and (before.kg, before.reps) == (after.kg, after.reps)
            and explain_target(exercise, before, unit) == reason
        ):
            return

        recent = self._state.get_history(exercise_id).recent
        inputs: dict[str, object]
        if recent:
            inputs = {
                "session_id": recent[0].session_id,
                "session_date": recent[0].date,
                "set": after.source_set,
            }
        else:
            inputs = {"bodyweight_kg": profile.bodyweight_kg, "experience": profile.experience}
        self._add_decision(
            after.rule,
            reason.text,
            inputs=inputs,
            before=before and {"kg": before.kg, "reps": before.reps},
            after={"kg": after.kg, "reps": after.reps},
            exercise_id=exercise_id,
        )

    def record_trim(self, session: ResolvedSession, previous_trimmed_set_count: int) -> None:
        """Writes one record for all the sessions that share a name."""
        if session.name in self._trimmed_session_names:
            return
        self._trimmed_session_names.add(session.name)
        minutes = self._state.profile.session_minutes
        self._add_decision(
            TIME_LIMIT_RULE,
            f"{session.name} was adjusted to fit your {minutes} minutes",
            inputs={"session_id": session.id, "session_minutes": minutes},
            before={"trimmed_set_count": previous_trimmed_set_count},
            after={"trimmed_set_count": session.trimmed_set_count},
        )

    def record_approval(self, proposal_id: uuid.UUID, diff: Diff, comparison: Comparison) -> None:
        self._add_decision(
            APPROVAL_RULE,
            "You approved this change",
            inputs={"proposal_id": proposal_id, "diff": diff},
            before=comparison.before,
            after=comparison.after,
        )

    def record_undo(self, proposal_id: uuid.UUID, comparison: Comparison) -> None:
        self._add_decision(
            UNDO_RULE,
            "You undid this change",
            inputs={"proposal_id": proposal_id},
            before=comparison.after,
            after=comparison.before,
        )

    def record_upkeep(self, report: UpkeepReport) -> None:
        for change in report.changes:
            self._add_decision(
                UPKEEP_RULE,
                change.reason,
                inputs={"week_start": report.week_start, "block_number": report.block_number},
                before=None,
                after=change,
            )

    def _add_decision(
        self,
        rule: str,
        reason: str,
        *,
        inputs: dict[str, Any],
        before: object,
        after: object,
        exercise_id: str | None = None,
    ) -> None:
        self._db.add(
            PlanDecision(
                user_id=self._user_id,
                exercise_id=exercise_id,
                rule=rule,
                reason=reason,
                inputs=to_jsonable_python(inputs),
                before=to_jsonable_python(before),
                after=to_jsonable_python(after),
                date=self._state.today,
                created_at=self._now,
            )
        )
