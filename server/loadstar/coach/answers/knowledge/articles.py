"""Loads the knowledge base from the TOML files in `data/articles/`."""

import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from pydantic import ConfigDict, TypeAdapter

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class Article:
    id: str
    # The stem of the article's file.
    category: str
    # Ways of asking. The first is also the label of the article's chip.
    questions: tuple[str, ...]
    answer: str
    # Words that select this article for a question that matches no article confidently.
    keywords: tuple[str, ...] = ()
    # The answer encourages activity, so an injured user gets a caution with it.
    is_activity: bool = False

    @property
    def title(self) -> str:
        return self.questions[0]


_ARTICLE_ADAPTER = TypeAdapter(list[Article], config=ConfigDict(extra="forbid"))


@cache
def load_articles() -> Mapping[str, Article]:
    articles: dict[str, Article] = {}
    for path in sorted((DATA_DIRECTORY / "articles").glob("*.toml")):
        tables = tomllib.loads(path.read_text("utf-8"))
        rows = [{**fields, "id": id_, "category": path.stem} for id_, fields in tables.items()]
        for article in _ARTICLE_ADAPTER.validate_python(rows):
            if article.id in articles:
                raise ValueError(f"Duplicate article id {article.id!r} in {path.name}")
            articles[article.id] = article
    return articles
