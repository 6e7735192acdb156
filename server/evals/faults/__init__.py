"""Syncs many users at once while servers and their database fail. See docs/faults.md."""
