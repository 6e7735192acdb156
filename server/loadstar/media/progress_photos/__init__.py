"""Dated photos of the user's body, with their pose checks."""
