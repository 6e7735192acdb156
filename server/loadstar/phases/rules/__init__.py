"""The rules of a phase, as pure functions."""
