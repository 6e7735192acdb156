import pytest

from loadstar.language.words import singularize_word, split_words


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("Crème Brûlée", ["creme", "brulee"]),
        ("Reese’s shepherd's", ["reeses", "shepherds"]),
        ("low-fat, 2% (raw)", ["low", "fat", "2", "raw"]),
        ("🍕", []),
    ],
)
def test_words_have_no_case_accent_or_punctuation(text, expected_words):
    assert split_words(text) == expected_words


@pytest.mark.parametrize(
    ("plural", "expected_singular"),
    [
        ("eggs", "egg"),
        ("berries", "berry"),
        ("toasties", "toastie"),
        ("tomatoes", "tomato"),
        ("peaches", "peach"),
        ("quiches", "quiche"),
        ("loaves", "loaf"),
    ],
)
def test_plural_becomes_its_singular(plural, expected_singular):
    assert singularize_word(plural) == expected_singular


@pytest.mark.parametrize("word", ["hummus", "bass", "gas", "crisps"])
def test_word_that_has_no_singular_is_unchanged(word):
    assert singularize_word(word) == word
