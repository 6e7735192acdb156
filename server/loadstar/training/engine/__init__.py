"""The training rules: pure functions on dataclasses, with no database and no clock."""
