"""The handlers that answer without changing anything."""
