"""Set-up that applies to a whole server process."""

import gc

# Python's default of 700 allocations would collect dozens of times within one request.
YOUNG_GENERATION_THRESHOLD = 20_000


def tune_garbage_collection() -> None:
    """Collect less often, and never what is loaded so far. Call it after `create_app`.

    A full collection otherwise scans every imported module, and pauses a request while it does.
    """
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
