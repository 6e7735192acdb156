"""The Loadstar server."""

import os

# OpenBLAS reads this when NumPy is first imported. The classifier's matrices are small, and idle
# worker threads would spin for several times the CPU time of the reply itself.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
