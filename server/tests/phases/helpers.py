"""Factories and requests shared by the tests of phases."""

import datetime as dt
import uuid

from loadstar.profiles.body import Body
from loadstar.profiles.models import Sex
from tests.nutrition.meals.helpers import create_meal, create_quick_add
from tests.weigh_ins.helpers import create_weigh_in

SUNDAY = dt.date(2027, 1, 24)


def create_body(**fields):
    return Body(**{"sex": Sex.MALE, "age": 30, "height_cm": 180, "weight_kg": 80} | fields)


def index_by_date(values, last_date=SUNDAY):
    """One value a day up to `last_date`, oldest first. None leaves a day out."""
    return {
        last_date - dt.timedelta(days=days_ago): value
        for days_ago, value in enumerate(reversed(values))
        if value is not None
    }


class PhaseUser:
    """An onboarded user who logs and runs phases through the API."""

    def __init__(self, phone, clock, run_jobs):
        self.phone = phone
        self._clock = clock
        self._run_jobs = run_jobs

    def log_weights(self, *weights_kg):
        """One a day, the last of them today."""
        weights = index_by_date(weights_kg, self._clock.now().date())
        self.phone.sync(
            *(create_weigh_in(self.phone, kg, str(date)) for date, kg in weights.items())
        )

    def log_intakes(self, *intakes_kcal):
        """One meal a day, the last of them today."""
        intakes = index_by_date(intakes_kcal, self._clock.now().date())
        meals = [
            create_meal(self.phone, date=str(date), entries=[create_quick_add(kcal)])
            for date, kcal in intakes.items()
        ]
        self.phone.sync(*meals)

    def preview(self, **body):
        return self.phone.client.post("/phases/preview", json=body).raise_for_status().json()

    def request_start(self, goal, **fields):
        body = {"id": str(uuid.uuid4()), "goal": goal} | fields
        return self.phone.client.post("/phases", json=body)

    def start(self, goal, weight_kg=80):
        self.log_weights(*[weight_kg] * 3)
        return self.request_start(goal).raise_for_status().json()["active"]

    def end(self):
        path = f"/phases/{self.get_summary()['id']}/end"
        return self.phone.client.post(path).raise_for_status().json()

    def finish_week(self, weight_kg=None, intake_kcal=None):
        """Log the same values on each day to next Sunday, then run its check."""
        now = self._clock.now()
        self._clock.advance(days=6 - now.weekday() or 7, hours=20 - now.hour)
        if weight_kg:
            self.log_weights(*[weight_kg] * 7)
        if intake_kcal:
            self.log_intakes(*[intake_kcal] * 7)
        self._run_jobs()

    def get_summary(self):
        return self.phone.get("/nutrition/targets")["phase"]

    def get_targets(self):
        response = self.phone.get("/nutrition/targets")
        periods = response["periods"]
        return periods[-1]["targets"] if periods else response["maintenance"]

    def list_reports(self):
        return self.phone.get("/phases")["active"]["reports"]

    def list_coach_texts(self):
        return [item["body"] for item in self.phone.get("/coach/messages")["messages"]]
