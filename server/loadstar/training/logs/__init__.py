"""What the user has performed: logged sets and finished sessions."""
