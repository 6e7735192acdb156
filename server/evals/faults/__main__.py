"""Syncs many users through two servers under faults. Exits with 1 if a check fails."""

import argparse
import datetime as dt
import json
import secrets
import signal
import sys
import time
from collections.abc import Sequence
from contextlib import ExitStack
from dataclasses import asdict
from http import HTTPStatus
from pathlib import Path
from typing import Any

from sqlalchemy import delete, select

from dev.databases import migrate_database
from evals.faults.checker import check_records
from evals.faults.clients import Writer, create_http_client
from evals.faults.probes import measure_event_seconds, measure_shutdown
from evals.faults.processes import start_cluster, start_server
from evals.faults.run import count_acknowledged_writes, list_faults, run_workloads
from evals.faults.workload import Workload, create_workload
from loadstar.core.database import Database
from loadstar.core.settings import Settings
from loadstar.training.logs.models import LoggedSet

WRITES_PER_USER = 220


def check_writers(database: Database, writers: Sequence[Writer]) -> dict[str, int]:
    with database.session_factory() as db:
        results = [
            check_records(db, writer.workload.user_id, writer.acknowledged_rounds)
            for writer in writers
        ]
    return {
        "record_count": sum(result.record_count for result in results),
        "lost_count": sum(len(result.lost_ids) for result in results),
        "duplicated_count": sum(len(result.duplicated_ids) for result in results),
    }


def is_planted_loss_detected(database: Database, writer: Writer) -> bool:
    """Delete one acknowledged set, check the user's records, and roll back."""
    user_id = writer.workload.user_id
    with database.session_factory() as db:
        set_id = db.scalars(select(LoggedSet.id).filter_by(user_id=user_id).limit(1)).one()
        db.execute(delete(LoggedSet).filter_by(id=set_id))
        return set_id in check_records(db, user_id, writer.acknowledged_rounds).lost_ids


def run_faults(seed: int, user_count: int) -> dict[str, Any]:
    with ExitStack() as exit_stack:
        cluster = exit_stack.enter_context(start_cluster())
        settings = Settings(
            _env_file=None, database_url=cluster.database_url, secret_key=secrets.token_hex(32)
        )
        migrate_database(settings.database_url)
        database = Database(settings)
        exit_stack.callback(database.engine.dispose)

        def create_user_workload(name: object, write_count: int = 1) -> Workload:
            with database.session_factory() as db:
                now = dt.datetime.now(dt.UTC)
                user_seed = f"{seed}-{name}"
                return create_workload(db, settings, now, seed=user_seed, write_count=write_count)

        workloads = [create_user_workload(index, WRITES_PER_USER) for index in range(user_count)]
        servers = [exit_stack.enter_context(start_server(settings)) for _ in range(2)]
        first, second = servers
        http = exit_stack.enter_context(create_http_client())

        event_seconds = [measure_event_seconds(http, first, second, create_user_workload("before"))]
        start = time.monotonic()
        result = run_workloads(http, servers, workloads, list_faults(cluster, servers))
        duration_seconds = round(time.monotonic() - start)
        # The restarts closed the connections in this pool.
        database.engine.dispose()
        event_seconds += [
            measure_event_seconds(http, first, second, create_user_workload("after")),
            measure_event_seconds(http, second, first, create_user_workload("reverse")),
        ]
        return {
            "seed": seed,
            "user_count": user_count,
            "duration_seconds": duration_seconds,
            "acknowledged_write_count": count_acknowledged_writes(result.writers),
            **check_writers(database, result.writers),
            "is_planted_loss_detected": is_planted_loss_detected(database, result.writers[0]),
            "write_count_by_fault": result.write_count_by_fault,
            "counts": dict(sorted(result.counts.items())),
            "event_seconds": event_seconds,
            "shutdown": asdict(
                measure_shutdown(http, database, first, create_user_workload("shutdown"))
            ),
            "uncaught_exceptions": [
                exception for server in servers for exception in server.list_uncaught_exceptions()
            ],
        }


def list_failures(report: dict[str, Any]) -> list[str]:
    last_fault_write_count = max(report["write_count_by_fault"].values())
    is_failed_by_description = {
        "Acknowledged writes were lost": report["lost_count"] > 0,
        "Writes were duplicated": report["duplicated_count"] > 0,
        "The checker missed the planted loss": not report["is_planted_loss_detected"],
        "A request failed with status 500": "status_500" in report["counts"],
        "A server logged an uncaught exception": bool(report["uncaught_exceptions"]),
        "No request was in flight at a kill": "interrupted_requests" not in report["counts"],
        "The writes ended before the last fault": (
            last_fault_write_count == report["acknowledged_write_count"]
        ),
        "SIGTERM failed a request": report["shutdown"]["response_status"] != HTTPStatus.OK,
    }
    return [description for description, is_failed in is_failed_by_description.items() if is_failed]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--users", type=int, default=50, dest="user_count")
    parser.add_argument("--output", type=Path, help="the JSON file to write the report to")
    arguments = parser.parse_args()

    # SIGTERM raises KeyboardInterrupt, so that the child processes are stopped too.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    report = run_faults(arguments.seed, arguments.user_count)
    report_text = json.dumps(report, indent=2)
    print(report_text)
    if arguments.output:
        arguments.output.write_text(report_text + "\n")
    if failures := list_failures(report):
        sys.exit("\n".join(failures))


if __name__ == "__main__":
    main()
