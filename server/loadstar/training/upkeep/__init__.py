"""Runs the weekly upkeep on a stored plan."""
