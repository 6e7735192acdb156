"""Applies a batch of logged sets and session starts and finishes."""

import datetime as dt
import uuid
from collections.abc import Collection

from sqlalchemy import or_, select
from sqlalchemy.orm import Session, defer

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.core.errors import ConflictError, NotFoundError
from loadstar.exercises.own import is_own_exercise_id
from loadstar.training.engine.overrides import list_period_adjustments
from loadstar.training.engine.plan import SetKind
from loadstar.training.logs.histories import rebuild_history
from loadstar.training.logs.models import LoggedSet, SetSource
from loadstar.training.logs.schemas import LoggedSetData, SessionLogData
from loadstar.training.logs.times import correct_date, correct_time
from loadstar.training.plans.loading import require_program
from loadstar.training.plans.models import PlannedSession, SessionStatus
from loadstar.training.plans.service import refresh_plan

MAX_SESSION_DURATION = dt.timedelta(days=1)


class LogWriter:
    """Holds the rows that a batch names. Requires the lock on the user; call `finish` last.

    A method that raises has changed nothing.
    """

    def __init__(
        self,
        db: Session,
        user: User,
        now: dt.datetime,
        *,
        session_ids: Collection[uuid.UUID],
        set_ids: Collection[uuid.UUID],
        discarded_set_ids: Collection[uuid.UUID],
    ) -> None:
        self._db = db
        self._user = user
        self._now = now
        self._discarded_set_ids = discarded_set_ids
        sessions = db.scalars(
            select(PlannedSession)
            .where(PlannedSession.user_id == user.id, PlannedSession.id.in_(session_ids))
            .options(defer(PlannedSession.exercises))
        )
        self._sessions = {session.id: session for session in sessions}
        # Not scoped to the user, so that an id of another account is refused and not inserted.
        logged_sets = db.scalars(
            select(LoggedSet).where(
                or_(LoggedSet.id.in_(set_ids), LoggedSet.session_id.in_(self._sessions))
            )
        )
        self._sets = {logged_set.id: logged_set for logged_set in logged_sets}
        self._changed_exercise_ids: set[str] = set()
        self._has_changed_session = False

    def get_session(self, session_id: uuid.UUID) -> PlannedSession:
        if session_id not in self._sessions:
            raise NotFoundError("This session isn’t part of your plan.")
        return self._sessions[session_id]

    def list_sessions(self) -> list[PlannedSession]:
        return list(self._sessions.values())

    def get_set(self, set_id: uuid.UUID) -> LoggedSet | None:
        logged_set = self._sets.get(set_id)
        if logged_set and logged_set.user_id != self._user.id:
            raise NotFoundError("This set can’t be saved to your account.")
        return logged_set

    def write_session(self, session_id: uuid.UUID, data: SessionLogData) -> PlannedSession:
        session = self.get_session(session_id)
        if session.status == SessionStatus.DONE and data.status != SessionStatus.DONE:
            raise ConflictError("This session has already been finished.")
        self._has_changed_session = True
        if data.status == SessionStatus.PLANNED:
            self._discard_session(session)
            return session

        self._delete_discarded_sets(session, data.discarded_set_ids)
        started_at = correct_time(self._user, data.started_at, session.started_at, self._now)
        date = correct_date(self._user, data.date, started_at)
        if date != session.date:
            for logged_set in self._list_live_sets(session):
                self._mark_changed(logged_set)
        self._start_session(session, started_at, date)
        if data.finished_at:
            session.status = SessionStatus.DONE
            session.finished_at = started_at + _get_duration(data.started_at, data.finished_at)
            session.template_day = None
        return session

    def write_set(self, set_id: uuid.UUID, data: LoggedSetData) -> LoggedSet:
        session = self.get_session(data.session_id)
        logged_set = self.get_set(set_id)
        is_correction = logged_set is not None and logged_set.exercise_id == data.exercise_id
        if is_own_exercise_id(data.exercise_id) and not (is_correction and session.import_id):
            raise NotFoundError("That exercise isn’t in the catalogue.")
        if logged_set is None:
            logged_set = LoggedSet(
                id=set_id, user_id=self._user.id, revision=0, device_sequences={}
            )
            self._sets[set_id] = logged_set
            self._db.add(logged_set)
        else:
            self._mark_changed(logged_set)
        self._update_set(logged_set, data)
        self._mark_changed(logged_set)

        if not logged_set.is_deleted:
            self._merge_duplicate(session, logged_set)
            # A set can arrive before the start of its session.
            if session.started_at is None:
                date = get_local_date(self._user, logged_set.logged_at)
                self._start_session(session, logged_set.logged_at, date)
                self._has_changed_session = True
        return logged_set

    def finish(self) -> None:
        """Update the targets and the schedule for everything that was written."""
        for exercise_id in sorted(self._changed_exercise_ids):
            rebuild_history(self._db, self._user.id, exercise_id)
        if self._has_changed_session:
            refresh_plan(self._db, self._user, self._now)
        elif self._changed_exercise_ids:
            refresh_plan(
                self._db, self._user, self._now, only_exercise_ids=self._changed_exercise_ids
            )

    def _update_set(self, logged_set: LoggedSet, data: LoggedSetData) -> None:
        values = dict(data)
        values["logged_at"] = correct_time(
            self._user, data.logged_at, logged_set.logged_at, self._now
        )
        # The sending phone may not have seen the watch's data that was merged into the set.
        if logged_set.source == SetSource.WATCH:
            values["source"] = SetSource.WATCH
            values["heart_rate_bpm"] = data.heart_rate_bpm or logged_set.heart_rate_bpm
        for name, value in values.items():
            setattr(logged_set, name, value)

    def _start_session(
        self, session: PlannedSession, started_at: dt.datetime, date: dt.date
    ) -> None:
        if session.started_at is None:
            program = require_program(self._db, self._user.id)
            session.template_day = program.template.get_day(session.sequence)
            # While the phone was offline, the row may have moved out of its deload or life mode.
            adjustments = [*list_period_adjustments(program.overrides, date), *session.adjustments]
            session.adjustments = list(dict.fromkeys(adjustments))
            session.status = SessionStatus.IN_PROGRESS
            session.is_deleted = False
        session.started_at = started_at
        session.date = date

    def _discard_session(self, session: PlannedSession) -> None:
        for logged_set in self._list_live_sets(session):
            self._delete_set(logged_set)
        session.status = SessionStatus.PLANNED
        session.started_at = None
        session.template_day = None

    def _delete_discarded_sets(
        self, session: PlannedSession, set_ids: Collection[uuid.UUID]
    ) -> None:
        """Like the discard itself, this deletes nothing from a finished session."""
        if session.status == SessionStatus.DONE:
            return
        for logged_set in self._list_live_sets(session):
            if logged_set.id in set_ids:
                self._delete_set(logged_set)

    def _merge_duplicate(self, session: PlannedSession, logged_set: LoggedSet) -> None:
        """Of two logs of one planned set, keep the later, with the watch's heart rate."""
        if logged_set.planned_set_id is None:
            return
        for other in self._list_live_sets(session):
            if other is logged_set or other.planned_set_id != logged_set.planned_set_id:
                continue
            if other.id in self._discarded_set_ids:
                # It never wins, although a clock that was set back can make it the later one.
                self._delete_set(other)
            else:
                earlier, later = sorted((other, logged_set), key=lambda item: item.logged_at)
                if earlier.source == SetSource.WATCH:
                    later.source = SetSource.WATCH
                    later.heart_rate_bpm = later.heart_rate_bpm or earlier.heart_rate_bpm
                self._delete_set(earlier)

    def _delete_set(self, logged_set: LoggedSet) -> None:
        logged_set.is_deleted = True
        logged_set.revision += 1
        logged_set.last_device_id = None
        self._mark_changed(logged_set)

    def _list_live_sets(self, session: PlannedSession) -> list[LoggedSet]:
        return [
            logged_set
            for logged_set in self._sets.values()
            if logged_set.session_id == session.id and not logged_set.is_deleted
        ]

    def _mark_changed(self, logged_set: LoggedSet) -> None:
        if logged_set.kind == SetKind.WORKING and not is_own_exercise_id(logged_set.exercise_id):
            self._changed_exercise_ids.add(logged_set.exercise_id)


def _get_duration(started_at: dt.datetime, finished_at: dt.datetime) -> dt.timedelta:
    return min(max(finished_at - started_at, dt.timedelta()), MAX_SESSION_DURATION)
