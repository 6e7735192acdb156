import datetime as dt
import signal

import pytest
from sqlalchemy import func, select

from dev.databases import migrate_database
from evals.faults.checker import check_records
from evals.faults.clients import build_sync_request, open_socket
from evals.faults.probes import wait_for_frame
from evals.faults.processes import (
    find_postgresql_directory,
    start_cluster,
    start_server,
    wait_until,
)
from evals.faults.workload import create_workload
from loadstar.coach.proactive import sessions
from loadstar.core.database import Database
from loadstar.core.settings import Settings
from loadstar.events.publishing import EventTopic, publish_event


@pytest.mark.skipif(find_postgresql_directory() is None, reason="A private cluster needs initdb")
def test_server_keeps_its_writes_and_receives_events_after_a_database_crash(http):
    with start_cluster() as cluster:
        settings = Settings(_env_file=None, database_url=cluster.database_url, secret_key="0" * 32)
        migrate_database(settings.database_url)
        database = Database(settings)
        with database.session_factory() as db:
            now = dt.datetime.now(dt.UTC)
            workload = create_workload(db, settings, now, seed="test", write_count=10)
        database.engine.dispose()

        with start_server(settings) as server:
            with open_socket(server, workload) as websocket:
                wait_for_frame(websocket, type="ready")
            http.send(build_sync_request(http, server, workload, workload.items)).raise_for_status()

            cluster.stop(signal.SIGQUIT)
            cluster.start()

            wait_until(lambda: http.get(f"{server.base_url}/ready").is_success, "GET /ready")
            with open_socket(server, workload) as websocket, database.session_factory() as db:
                wait_for_frame(websocket, type="ready")
                publish_event(db, workload.user_id, EventTopic.MEMORY)
                db.commit()
                wait_for_frame(websocket, type="change", topic="memory")
                assert check_records(db, workload.user_id, [workload.items]).lost_ids == []
            database.engine.dispose()


@pytest.mark.parametrize("function_name", ["send_welcome_back", "send_stall_prompt"])
def test_connection_lost_during_a_prompt_answers_503(
    monkeypatch, phone, first_session, function_name
):
    def end_own_connection(db, *_arguments):
        db.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))

    monkeypatch.setattr(sessions, function_name, end_own_connection)
    batch = phone.create_batch(*phone.create_workout(first_session, {}))

    assert phone.client.post("/sync", json=batch).status_code == 503
