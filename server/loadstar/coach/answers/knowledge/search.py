"""Ranks the articles for a question, by term overlap weighted by inverse document frequency."""

import math
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from loadstar.coach.answers.knowledge.articles import Article, load_articles
from loadstar.coach.answers.knowledge.terms import (
    extract_terms,
    list_search_words,
    load_vocabulary,
    stem_word,
)
from loadstar.language.vectors import load_word_vectors

MIN_ANSWER_SCORE = 0.55
MIN_CLOSE_MATCH_SCORE = 0.65
# The lead over the second article without which a question is ambiguous.
MIN_ANSWER_MARGIN = 0.03
MIN_SUGGESTION_SCORE = 0.25
MAX_SUGGESTION_COUNT = 3
# The credit for a term that an article has in its answer but in none of its questions.
ANSWER_TERM_CREDIT = 0.6
GENERIC_TERM_WEIGHT = 1.0
UNKNOWN_TERM_WEIGHT = 3.5
MIN_CORRECTED_WORD_LENGTH = 4
MIN_SPELLING_SIMILARITY = 0.75


@dataclass(frozen=True)
class SearchResult:
    # None when no article is a confident match.
    article: Article | None
    # The nearest articles other than `article`, best first.
    suggestions: tuple[Article, ...]
    # False when a notable part of the question is not in `article`.
    is_close_match: bool


@dataclass(frozen=True)
class _Entry:
    article: Article
    terms_by_question: tuple[frozenset[str], ...]
    question_terms: frozenset[str]
    answer_terms: frozenset[str]
    keyword_terms: frozenset[str]


class SearchIndex:
    def __init__(self, articles: Iterable[Article]) -> None:
        vocabulary = load_vocabulary()
        self._entries = [_create_entry(article) for article in articles]
        article_counts: Counter[str] = Counter()
        words = set(vocabulary.stop_words | vocabulary.synonym_words)
        for entry in self._entries:
            article_counts.update(entry.question_terms | entry.answer_terms)
            words.update(
                list_search_words(" ".join((*entry.article.questions, entry.article.answer)))
            )
        self._weights = {
            term: math.log(1 + len(self._entries) / count) for term, count in article_counts.items()
        } | dict.fromkeys(vocabulary.generic_terms, GENERIC_TERM_WEIGHT)
        self._words = sorted(words)
        self._stems = {stem_word(word) for word in words}

    def rank_articles(self, question: str) -> list[tuple[float, Article]]:
        """Return (score from 0 to 1, article) pairs, best first."""
        terms = self._extract_question_terms(question)
        topic_terms = terms - load_vocabulary().generic_terms
        ranking = [
            (self._calculate_score(terms, entry), entry.article)
            for entry in self._entries
            if topic_terms & (entry.question_terms | entry.answer_terms)
        ]
        return sorted(ranking, key=lambda item: item[0], reverse=True)

    def find_by_keyword(self, question: str) -> Article | None:
        terms = self._extract_question_terms(question)
        return next((item.article for item in self._entries if terms & item.keyword_terms), None)

    def _extract_question_terms(self, question: str) -> frozenset[str]:
        """A number that no article has says nothing about the topic."""
        terms = extract_terms([self._correct_spelling(w) for w in list_search_words(question)])
        return frozenset(term for term in terms if term in self._weights or not term.isdigit())

    def _correct_spelling(self, word: str) -> str:
        """Leave a real word as it is, even if no article has it."""
        if len(word) < MIN_CORRECTED_WORD_LENGTH or stem_word(word) in self._stems:
            return word
        if word in load_word_vectors().row_by_word:
            return word
        match = process.extractOne(
            word,
            self._words,
            scorer=OSA.normalized_similarity,
            score_cutoff=MIN_SPELLING_SIMILARITY,
        )
        return match[0] if match else word

    def _calculate_score(self, terms: frozenset[str], entry: _Entry) -> float:
        """The mean of the article's coverage of `terms` and their best cosine with a question."""
        total_weight = self._sum_weights(terms)
        covered_weight = self._sum_weights(terms & entry.question_terms)
        covered_weight += ANSWER_TERM_CREDIT * self._sum_weights(terms & entry.answer_terms)
        similarity = max(
            self._sum_weights(terms & question)
            / math.sqrt(total_weight * self._sum_weights(question))
            for question in entry.terms_by_question
        )
        return (covered_weight / total_weight + similarity) / 2

    def _sum_weights(self, terms: frozenset[str]) -> float:
        return math.fsum(self._weights.get(term, UNKNOWN_TERM_WEIGHT) for term in terms)


def _create_entry(article: Article) -> _Entry:
    terms_by_question = tuple(extract_terms(list_search_words(text)) for text in article.questions)
    question_terms = frozenset[str]().union(*terms_by_question)
    answer_terms = extract_terms(list_search_words(article.answer)) - question_terms
    keyword_terms = extract_terms(list(article.keywords))
    return _Entry(article, terms_by_question, question_terms, answer_terms, keyword_terms)


@cache
def load_search_index() -> SearchIndex:
    return SearchIndex(load_articles().values())


def has_topic(question: str) -> bool:
    """False for a question of stop words and generic terms alone, such as "how much?"."""
    return not extract_terms(list_search_words(question)) <= load_vocabulary().generic_terms


def search_articles(question: str) -> SearchResult:
    ranking = load_search_index().rank_articles(question)
    best_score, second_score, *_ = [*(score for score, _ in ranking), 0.0, 0.0]
    nearest = [article for score, article in ranking if score >= MIN_SUGGESTION_SCORE]
    is_confident = best_score >= MIN_ANSWER_SCORE and best_score - second_score >= MIN_ANSWER_MARGIN
    article = nearest[0] if is_confident else load_search_index().find_by_keyword(question)
    suggestions = [item for item in nearest if item != article][:MAX_SUGGESTION_COUNT]
    is_close_match = is_confident and best_score >= MIN_CLOSE_MATCH_SCORE
    return SearchResult(article, tuple(suggestions), is_close_match)
