"""The stored plan: the program, its dated sessions and the reasons for their targets."""
