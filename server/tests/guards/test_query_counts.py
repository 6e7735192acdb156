"""Pins the number of SQL statements of the hot endpoints, including authentication."""

import pytest
from sqlalchemy import event

from dev.samples.account import create_id
from dev.seed import seed_user_with_history
from dev.seed_meals import seed_meals
from tests.foods.helpers import BARCODE, create_product


@pytest.fixture
def trained_phone(create_phone, db, clock):
    user = seed_user_with_history(db, "user@example.com", clock.now(), day_count=7)
    seed_meals(db, user, clock.now())
    phone = create_phone(user)
    phone.get("/plan")
    return phone


@pytest.fixture
def count_queries(shared_app):
    def count(send_request):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        engine = shared_app.state.database.engine
        event.listen(engine, "before_cursor_execute", record_statement, named=True)
        try:
            send_request()
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count


def test_plan_query_count(trained_phone, count_queries):
    assert count_queries(lambda: trained_phone.get("/plan")) == 6


def test_progress_query_count(trained_phone, count_queries):
    assert count_queries(lambda: trained_phone.get("/progress")) == 7


def test_set_sync_query_count(trained_phone, count_queries):
    session = trained_phone.get_next_session()
    trained_phone.sync(trained_phone.create_start(session))
    item = trained_phone.create_set(session, session["exercises"][0]["exercise_id"], reps=1)

    assert count_queries(lambda: trained_phone.sync(item)) == 16


def test_coach_proposal_query_count(trained_phone, count_queries):
    def send_message():
        body = {"id": create_id(), "body": "Swap squats for something else"}
        response = trained_phone.client.post("/coach/messages", json=body)
        assert response.json()["replies"][0]["proposal"]

    assert count_queries(send_message) == 14


def test_meal_parse_query_count(trained_phone, count_queries):
    def parse_meal():
        body = {"text": "2 eggs, a kirkland protein bar and an orange"}
        trained_phone.client.post("/meals/parse", json=body).raise_for_status()

    assert count_queries(parse_meal) == 6


def test_barcode_query_count(phone, db, count_queries):
    create_product(db)

    assert count_queries(lambda: phone.get(f"/products/{BARCODE}")) == 2
