"""How the coach phrases its facts."""
