import signal

import httpx
import pytest
from fastapi import status

from evals.faults.checker import check_records
from evals.faults.clients import build_sync_request
from evals.faults.probes import block_sync_request, measure_shutdown
from evals.faults.processes import start_server
from evals.faults.run import run_workloads


@pytest.fixture
def server(settings):
    with start_server(settings) as server:
        yield server


def test_sigterm_closes_sockets_and_finishes_the_request_in_flight(
    http, database, server, workload
):
    result = measure_shutdown(http, database, server, workload)

    assert (result.close_code, result.response_status) == (status.WS_1012_SERVICE_RESTART, 200)


def test_batch_interrupted_by_a_kill_is_applied_once_after_the_restart(
    http, db, database, server, workload
):
    with block_sync_request(http, database, server, workload) as response:
        server.stop(signal.SIGKILL)
    request = build_sync_request(http, server, workload, workload.items)
    server.start()

    http.send(request).raise_for_status()

    assert isinstance(response.exception(), httpx.TransportError)
    result = check_records(db, workload.user_id, [[item] for item in workload.items])
    assert (result.lost_ids, result.duplicated_ids) == ([], [])


def test_faulty_network_loses_and_duplicates_nothing(http, db, server, workload):
    [writer] = run_workloads(http, [server], [workload], faults=[]).writers

    result = check_records(db, workload.user_id, writer.acknowledged_rounds)

    assert writer.counts.keys() >= {"reordered_rounds", "resent_batches"}
    assert (result.lost_ids, result.duplicated_ids) == ([], [])
