"""python -m evals.simulation --seed N --output PATH"""

import argparse
import json
import sys
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

from evals.simulation.results import Results
from evals.simulation.year import simulate_user

USER_COUNT = 1000
WEEK_COUNT = 52
USERS_PER_TASK = 5


def parse_count(text: str) -> int:
    if int(text) < 1:
        raise argparse.ArgumentTypeError(f"expected at least 1, got {text}")
    return int(text)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evals.simulation")
    parser.add_argument("--seed", type=int, required=True)
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--users", type=parse_count, default=USER_COUNT)
    parser.add_argument("--weeks", type=parse_count, default=WEEK_COUNT)
    parser.add_argument("--processes", type=parse_count, help="default: one for each core")
    parser.add_argument("--trace", type=int, metavar="INDEX", help="run and print only this user")
    arguments = parser.parse_args()

    simulate = partial(simulate_user, arguments.seed, arguments.weeks)
    total = Results()
    if arguments.trace is None:
        with ProcessPoolExecutor(arguments.processes) as executor:
            all_results = executor.map(simulate, range(arguments.users), chunksize=USERS_PER_TASK)
            for index, results in enumerate(all_results):
                total.add(results)
                for violation, count in results.violation_counts.items():
                    print(f"User {index}: {count} × {violation}", file=sys.stderr)
    else:
        total = simulate(arguments.trace, sys.stdout)

    summary = json.dumps(total.summarize())
    arguments.output.write_text(summary + "\n", "utf-8")
    print(summary)
    too_easy_rate = total.too_easy_count / max(1, total.settled_set_count)
    back_off_rate = total.back_off_count / max(1, total.set_count)
    print(
        f"{total.set_count} working sets; {too_easy_rate:.1%} leave over 4 reps; "
        f"{back_off_rate:.1%} are back-off sets",
        file=sys.stderr,
    )


if __name__ == "__main__":
    main()
