"""Work that runs for each user at a local time."""
