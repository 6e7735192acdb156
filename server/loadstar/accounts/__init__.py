"""Users, sign-in codes and bearer tokens."""
