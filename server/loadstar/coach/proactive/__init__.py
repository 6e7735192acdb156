"""The messages that the coach sends unprompted."""
