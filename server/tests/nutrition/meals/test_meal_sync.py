import pytest

from tests.nutrition.meals.helpers import (
    create_entry,
    create_meal,
    create_quick_add,
    create_text_meal,
    list_entry_names,
    list_meals,
)
from tests.training.helpers import list_statuses


def test_resent_meal_is_stored_once(phone):
    item = create_meal(phone)

    phone.sync(item)
    phone.sync(item)

    assert [meal["revision"] for meal in list_meals(phone)] == [1]


def test_deleted_meal_is_restored_by_saving_it_again(phone):
    item = create_meal(phone)
    phone.sync(item, phone.create_edit(item, is_deleted=True))
    assert list_meals(phone) == []

    phone.sync(phone.create_edit(item))

    assert list_entry_names(phone) == ["Test food"]


def test_edit_of_an_outdated_revision_conflicts(phone, create_phone, user):
    item, tablet = create_meal(phone), create_phone(user)
    phone.sync(item)
    tablet.sync(tablet.create_edit(item, 1, entries=[create_entry(name="From tablet")]))

    results = phone.send(phone.create_edit(item, 1, entries=[create_entry(name="From phone")]))

    assert list_statuses(results) == ["conflict"]
    assert list_entry_names(phone) == ["From tablet"]


def test_two_deletions_do_not_conflict(phone, create_phone, user):
    item, tablet = create_meal(phone), create_phone(user)
    phone.sync(item)
    tablet.sync(tablet.create_edit(item, 1, is_deleted=True))

    assert list_statuses(phone.send(phone.create_edit(item, 1, is_deleted=True))) == ["applied"]


def test_id_of_another_account_is_rejected(phone, create_phone):
    item, other_phone = create_meal(phone), create_phone()
    phone.sync(item)

    results = other_phone.send(other_phone.create_edit(item, 1, is_deleted=True))

    assert list_statuses(results) == ["rejected"]
    assert (len(list_meals(phone)), list_meals(other_phone)) == (1, [])


def test_meal_keeps_its_date_in_another_time_zone(create_phone, create_user):
    phone = create_phone(create_user(time_zone="Asia/Tokyo"))

    phone.sync(create_meal(phone, date="2027-01-10", logged_at="2027-01-10T23:30:00-08:00"))

    assert len(list_meals(phone, "2027-01-10")) == 1


def test_time_from_a_wrong_clock_is_replaced(phone):
    phone.sync(create_meal(phone, logged_at="9999-12-31T23:59:59-12:00"))

    assert list_meals(phone)[0]["logged_at"] == "2027-01-11T09:00:00Z"


@pytest.mark.parametrize("date", ["1970-01-01", "2037-01-11"])
def test_meal_from_a_wrong_clock_is_dated_today(phone, date):
    phone.sync(create_meal(phone, date=date, logged_at=f"{date}T08:00:00Z"))

    assert len(list_meals(phone, "2027-01-11")) == 1


def test_edit_from_a_wrong_clock_keeps_the_corrected_date(phone, clock):
    item = create_meal(phone, date="1970-01-01", logged_at="1970-01-01T08:00:00Z")
    phone.sync(item)
    clock.advance(days=2)

    phone.sync(phone.create_edit(item, entries=[create_quick_add(100)]))

    assert len(list_meals(phone, "2027-01-11")) == 1


def test_entry_of_5000_kcal_is_accepted(phone):
    assert list_statuses(phone.send(create_meal(phone, entries=[create_quick_add(5000)]))) == [
        "applied"
    ]


@pytest.mark.parametrize("entry", [create_quick_add(5001), create_entry(grams=5001)])
def test_entry_over_5000_kcal_is_rejected_by_name(phone, entry):
    [result] = phone.send(create_meal(phone, entries=[entry]))

    assert result["message"].startswith(f"{entry['name']} is over the 5,000 kcal limit")


def test_draft_over_5000_kcal_is_kept_for_correction(phone):
    phone.sync(create_meal(phone, status="draft", entries=[create_quick_add(9000)]))

    assert list_entry_names(phone) == ["Quick add"]


@pytest.mark.parametrize(
    "fields",
    [
        {"date": "9999-12-31"},
        {"date": "0001-01-01"},
        {"text": "eggs\0"},
        {"entries": []},
        {"entries": [create_entry()] * 51},
        {"entries": [create_entry(name="\0")]},
        {"entries": [create_entry(grams=-1)]},
        {"entries": [create_entry(grams="NaN")]},
        {"entries": [create_entry(grams=None)]},
        {"entries": [create_entry(barcode="123")]},
        {"entries": [create_entry() | create_quick_add(100)]},
    ],
)
def test_invalid_meal_is_rejected_and_blocks_no_other(phone, fields):
    results = phone.send(create_meal(phone, **fields), create_meal(phone))

    assert list_statuses(results) == ["rejected", "applied"]


def test_late_parse_keeps_the_date(phone, clock):
    item = create_text_meal(phone, "a banana yesterday")
    clock.advance(days=3)

    phone.sync(item)

    assert list_entry_names(phone) == ["Banana"]


def test_late_parse_keeps_an_edited_entry(phone):
    edited_entry = create_entry(name="Plantain", source_text="a banana")

    phone.sync(create_text_meal(phone, "an apple", entries=[edited_entry]))

    assert list_entry_names(phone) == ["Plantain", "Apple"]


def test_late_parse_adds_a_food_that_the_meal_already_has(phone):
    first_entry = create_entry(name="Banana", source_text="a banana")

    phone.sync(create_text_meal(phone, "a banana", entries=[first_entry]))

    assert list_entry_names(phone) == ["Banana", "Banana"]


def test_retry_of_a_pending_meal_keeps_a_later_edit(phone, create_phone, user):
    item, tablet = create_text_meal(phone, "a banana"), create_phone(user)
    phone.sync(item)
    tablet.sync(tablet.create_edit(item, 1, is_parse_pending=False, entries=[create_entry()]))

    phone.sync(item)

    assert list_entry_names(phone) == ["Test food"]


def test_edit_made_before_the_parse_arrived_is_not_a_conflict(phone):
    item = create_text_meal(phone, "a banana")
    phone.sync(item)

    phone.sync(phone.create_edit(item, 0, text="an apple"))

    assert list_entry_names(phone) == ["Apple"]


def test_late_parse_keeps_an_unknown_food(phone):
    phone.sync(create_text_meal(phone, "zzqxv"))

    assert list_meals(phone)[0]["entries"][0]["nutrients_per_100g"] is None


def test_spoken_watch_meal_is_parsed_and_stays_a_draft(phone):
    phone.sync(create_text_meal(phone, "a banana", method="watch_voice", status="draft"))

    [meal] = list_meals(phone)
    assert (meal["status"], meal["entries"][0]["name"]) == ("draft", "Banana")
