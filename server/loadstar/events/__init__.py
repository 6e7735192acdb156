"""Live updates: tells the connected phones of a user what to refetch."""
