"""Runs the writers and followers, and stops a process at fixed fractions of the workload."""

import signal
import threading
import time
from collections import Counter
from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import dataclass

import httpx

from evals.faults.clients import Follower, Writer
from evals.faults.processes import ChildProcess, Cluster, Server, wait_until
from evals.faults.workload import Workload

DOWNTIME_SECONDS = 2


@dataclass(frozen=True)
class Fault:
    name: str
    process: ChildProcess
    signal_number: signal.Signals


@dataclass(frozen=True)
class RunResult:
    writers: list[Writer]
    counts: Counter[str]
    # The number of writes that had been acknowledged when each fault was injected.
    write_count_by_fault: dict[str, int]


def list_faults(cluster: Cluster, servers: Sequence[Server]) -> list[Fault]:
    return [
        Fault("kill_first_server", servers[0], signal.SIGKILL),
        Fault("crash_database", cluster, signal.SIGQUIT),
        Fault("kill_second_server", servers[1], signal.SIGKILL),
        Fault("terminate_first_server", servers[0], signal.SIGTERM),
        Fault("restart_database", cluster, signal.SIGINT),
    ]


def count_acknowledged_writes(writers: Sequence[Writer]) -> int:
    return sum(len(items) for writer in writers for items in writer.acknowledged_rounds)


def run_workloads(
    http: httpx.Client,
    servers: Sequence[Server],
    workloads: Sequence[Workload],
    faults: Sequence[Fault],
) -> RunResult:
    """Raises TimeoutError if the writers stall, or if a follower never catches up."""
    stop_event = threading.Event()
    writers = [Writer(http, servers, workload, stop_event) for workload in workloads]
    followers = [
        Follower(http, servers[index % len(servers)], workload, stop_event)
        for index, workload in enumerate(workloads)
    ]
    total_count = sum(len(workload.items) for workload in workloads)
    write_count_by_fault = {}
    with ThreadPoolExecutor(len(writers) + len(followers)) as executor:
        try:
            futures = [executor.submit(follower.follow_events) for follower in followers]
            futures += [executor.submit(writer.send_workload) for writer in writers]
            for index, fault in enumerate(faults, start=1):
                _wait_for_writes(writers, futures, total_count * index // (len(faults) + 2))
                write_count_by_fault[fault.name] = count_acknowledged_writes(writers)
                _inject_fault(fault)
            _wait_for_writes(writers, futures, total_count)
            for follower in followers:
                wait_until(follower.is_up_to_date, "a follower to catch up")
        finally:
            stop_event.set()

    counts = sum((writer.counts for writer in writers), Counter[str]())
    counts["socket_connections"] = sum(follower.connection_count for follower in followers)
    return RunResult(writers, counts, write_count_by_fault)


def _wait_for_writes(
    writers: Sequence[Writer], futures: Sequence[Future[None]], write_count: int
) -> None:
    def is_count_reached() -> bool:
        for future in futures:
            if future.done():
                future.result()  # Raises the exception of a client that failed.
        return count_acknowledged_writes(writers) >= write_count

    wait_until(is_count_reached, f"{write_count} acknowledged writes")


def _inject_fault(fault: Fault) -> None:
    print(f"Injecting {fault.name}", flush=True)
    fault.process.stop(fault.signal_number)
    time.sleep(DOWNTIME_SECONDS)
    fault.process.start()
