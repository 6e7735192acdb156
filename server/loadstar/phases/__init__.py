"""Cuts, bulks and maintenance phases."""
