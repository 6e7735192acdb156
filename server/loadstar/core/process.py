"""Set-up that applies to a whole server process."""

import gc


def freeze_startup_objects() -> None:
    """Exclude everything loaded so far from garbage collection. Call it after `create_app`.

    A full collection otherwise scans every imported module, and pauses a request while it does.
    """
    gc.collect()
    gc.freeze()
