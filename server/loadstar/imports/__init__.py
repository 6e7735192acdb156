"""Imports workout history from Strong, Hevy and Loadstar CSV files, and exports it."""
