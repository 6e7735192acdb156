"""Meal plans: recipes, the portion solver and their endpoints."""
