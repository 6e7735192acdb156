"""Answers `ask_reason` from the stored decisions."""
