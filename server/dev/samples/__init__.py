"""A valid request for every HTTP route, shared by the guard tests and the benchmark."""
