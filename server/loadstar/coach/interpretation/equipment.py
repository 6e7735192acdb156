"""Reads the equipment that a message names, and whether it is available."""

from collections.abc import Sequence
from dataclasses import dataclass

from loadstar.coach.interpretation.lexicon import PhraseMatch, find_phrases
from loadstar.coach.interpretation.tokens import get_clause_range, is_negated
from loadstar.coach.interpretation.types import EquipmentChange
from loadstar.exercises.types import Equipment


@dataclass(frozen=True)
class EquipmentReport:
    named: tuple[Equipment, ...]
    missing: tuple[Equipment, ...]
    change: EquipmentChange | None


def read_equipment(words: Sequence[str]) -> EquipmentReport:
    items = find_phrases("equipment", words)
    cues = find_phrases("equipment_cues", words)
    named = tuple(dict.fromkeys(Equipment(item.key) for item in items))
    missing = tuple(
        dict.fromkeys(Equipment(item.key) for item in items if _is_missing(words, item, cues))
    )
    cue_keys = {cue.key for cue in cues}
    if not named and any(
        cue.key == "full_gym" and not is_negated(words, cue.start) for cue in cues
    ):
        return EquipmentReport(tuple(Equipment), (), EquipmentChange.GAINED)
    has_just = any("just" in words[max(item.start - 4, 0) : item.start] for item in items)
    is_purchase = any(
        cue.key == "gained" and words[cue.start] not in {"have", "has"} for cue in cues
    )
    is_limited = bool(cue_keys & {"only", "bodyweight"}) or (has_just and not is_purchase)

    change = None
    if missing and len(missing) == len(named):
        change = EquipmentChange.LOST
    elif is_limited and (named or "bodyweight" in cue_keys):
        change = EquipmentChange.ONLY
    elif named and "gained" in cue_keys:
        change = EquipmentChange.GAINED
    return EquipmentReport(named, missing, change)


def _is_missing(words: Sequence[str], item: PhraseMatch, cues: Sequence[PhraseMatch]) -> bool:
    """Decide by the nearest cues on either side of `item`, within its clause."""
    clause = get_clause_range(words, item.start)
    following_cues = [cue for cue in cues if item.end <= cue.start < clause.stop]
    if following_cues and following_cues[0].key == "lost_after":
        return True
    preceding_cues = [cue for cue in cues if clause.start <= cue.start < item.start]
    if not preceding_cues or "just" in words[preceding_cues[-1].end : item.start]:
        return False
    nearest_cue = preceding_cues[-1]
    is_adjacent = item.start - nearest_cue.end <= 2
    return nearest_cue.key == "lost_before" or (nearest_cue.key == "lost_after" and is_adjacent)
