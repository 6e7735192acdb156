"""Turns a message and the conversation before it into replies."""
