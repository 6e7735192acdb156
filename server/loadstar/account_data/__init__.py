"""Exports and deletes everything that a user has stored."""
