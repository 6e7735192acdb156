"""The count of active days since the last missed session."""
