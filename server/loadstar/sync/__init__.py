"""Applies the writes that phones queue offline."""
