"""Requested plan changes, which apply only on approval."""
