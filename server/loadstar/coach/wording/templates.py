"""Renders the templates in `data/` in a persona, rotating through their variants."""

import tomllib
from collections.abc import Mapping, MutableMapping
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from loadstar.profiles.models import CoachPersona

DATA_DIRECTORY = Path(__file__).parent / "data"

Variants = dict[CoachPersona, tuple[str, ...]]
_FILE_ADAPTER = TypeAdapter(dict[str, Variants])


@cache
def load_templates() -> Mapping[str, Variants]:
    """Return the variants of every template, keyed by `<file stem>.<table name>`."""
    return {
        f"{path.stem}.{name}": variants
        for path in sorted(DATA_DIRECTORY.glob("*.toml"))
        for name, variants in _FILE_ADAPTER.validate_python(
            tomllib.loads(path.read_text("utf-8"))
        ).items()
    }


@dataclass(frozen=True)
class Wording:
    persona: CoachPersona
    # How often each template has been rendered for the user.
    use_counts: MutableMapping[str, int] = field(default_factory=dict)

    def render(self, key: str, **facts: object) -> str:
        """Format the next variant of `key` with `facts`. No variant recurs before all are used."""
        variants = load_templates()[key][self.persona]
        use_count = self.use_counts.get(key, 0)
        self.use_counts[key] = use_count + 1
        return variants[use_count % len(variants)].format_map(facts)
