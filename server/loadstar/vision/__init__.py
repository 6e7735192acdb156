"""Estimates from meal and body photos, with models that run in the server."""
