"""One function per intent, from a command to a reply."""
