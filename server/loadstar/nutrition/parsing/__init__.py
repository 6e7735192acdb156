"""Turns the description of a meal into entries: tokenise, segment, match, weigh."""
