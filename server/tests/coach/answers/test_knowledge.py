import pytest

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.wording.shaming import contains_shaming_term

ARTICLES = load_articles().values()
MAX_ANSWER_WORD_COUNT = 65


def test_every_listed_question_finds_its_own_article():
    unmatched = [
        question
        for article in ARTICLES
        for question in article.questions
        if search_articles(question).article != article
    ]

    assert unmatched == []


def test_answers_are_short():
    assert [item.id for item in ARTICLES if len(item.answer.split()) > MAX_ANSWER_WORD_COUNT] == []


def test_answers_have_no_shaming_term():
    assert [item.id for item in ARTICLES if contains_shaming_term(item.answer)] == []


def test_synonym_finds_the_article():
    assert search_articles("is booze bad for hypertrophy").article.id == "alcohol"


@pytest.mark.parametrize("question", ["what does 3 x 8 mean", "what is 5×5"])
def test_any_set_scheme_finds_the_article(question):
    assert search_articles(question).article.id == "working_sets"


def test_named_program_is_declined():
    assert search_articles("could I run 5/3/1 instead").article.id == "named_programs"


def test_misspelled_word_finds_the_article():
    assert search_articles("what is progresive overlaod").article.id == "overload"


@pytest.mark.parametrize("question", ["what is ashwagandha", "is it good?", "", "???"])
def test_unknown_topic_has_no_answer(question):
    assert search_articles(question).article is None


def test_uncertain_match_offers_the_nearest_topic(phone, ask):
    reply = ask(Intent.ASK_CONCEPT, "can my dog or my parrot have creatine")

    assert "Should I take creatine?" in [choice.label for choice in reply.quick_replies]


def test_loose_match_names_the_question_that_it_answers(phone, ask):
    reply = ask(Intent.ASK_CONCEPT, "does smoking hurt gains")

    assert reply.text.startswith("The closest thing I know is “")


def test_keyword_finds_the_article_of_a_rambling_question():
    assert search_articles("so sore that the bus steps were an ordeal").article.id == "soreness"


def test_number_does_not_hide_the_article():
    assert search_articles("is 35 minutes enough").article.id == "session_length"
