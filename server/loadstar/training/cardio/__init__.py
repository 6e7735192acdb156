"""Logged walks and runs."""
