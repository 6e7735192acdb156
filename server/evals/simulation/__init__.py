"""Simulates a year of training on the production engine. See docs/simulation.md."""
