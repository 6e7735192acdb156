"""Resolves an ambiguous word by the other foods of the meal: "chips" in "fish and chips"."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.nutrition.parsing.lexicon import Link, load_lexicon
from loadstar.nutrition.parsing.phrases import Phrase


def resolve_senses(phrases: Sequence[Phrase]) -> list[Phrase]:
    return [_resolve_sense(phrase, phrases) for phrase in phrases]


def _resolve_sense(phrase: Phrase, phrases: Sequence[Phrase]) -> Phrase:
    """Replace the word of `phrase` if it has only one besides its size and container."""
    lexicon = load_lexicon()
    portion_words = lexicon.sizes | lexicon.containers
    words = [word for word in phrase.words if word not in portion_words]
    if len(words) != 1 or phrase.words[-1] != words[0]:
        return phrase

    neighbors = {phrase.amount.container} | {
        other.nouns[-1] for other in phrases if other.nouns and other.link != Link.NEGATED
    }
    for sense in lexicon.senses:
        if sense.word == words[0] and not sense.neighbors.isdisjoint(neighbors):
            *portion_tokens, token = phrase.tokens
            *qualifiers, noun = sense.name
            tokens = [replace(token, word=word, is_noun=False) for word in qualifiers]
            tokens.append(replace(token, word=noun, is_noun=True))
            return replace(phrase, tokens=(*portion_tokens, *tokens))
    return phrase
