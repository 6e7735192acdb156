"""The weekly upkeep: volume, time limits and accessory rotation."""
