import pytest
from sqlalchemy import select

from loadstar.exercises.catalogue import load_catalogue
from loadstar.memory import service
from loadstar.memory.models import MemoryItem, MemoryKind
from loadstar.memory.plan_memory import PlanMemory, load_plan_memory
from tests.memory.helpers import delete_item, list_items, report_injury, request_check


@pytest.fixture
def add_note(db, user, clock):
    def add(text="Never on Saturdays", **effects):
        note = service.add_note(db, user.id, MemoryKind.CONSTRAINT, text, clock.now(), **effects)
        db.commit()
        return {"id": str(note.id), "text": note.text}

    return add


def test_onboarding_dislike_is_listed(new_phone):
    new_phone.onboard(disliked_exercise_ids=["back_squat"])

    assert [item["kind"] for item in list_items(new_phone)] == ["preference"]


def test_deleted_note_has_no_effect_on_plan(phone, add_note, db, user):
    delete_item(phone, add_note(blocked_weekdays=[5], disliked_exercise_ids=["back_squat"]))

    assert load_plan_memory(db, user.id) == PlanMemory()


def test_deletion_erases_details(phone, db):
    delete_item(phone, report_injury(phone)["item"])

    row = db.scalars(select(MemoryItem)).one()
    assert (row.text, row.body_region, row.expires_on) == ("", None, None)


def test_second_deletion_succeeds(phone, add_note):
    note = add_note()
    delete_item(phone, note)

    assert delete_item(phone, note)["item"] is None


def test_other_user_cannot_delete_item(phone, create_phone, add_note):
    assert create_phone().client.delete(f"/memory/{add_note()['id']}").status_code == 404


def test_other_user_sees_no_items(phone, create_phone, add_note):
    add_note()

    assert list_items(create_phone()) == []


def test_note_cannot_be_checked(phone, add_note):
    assert request_check(phone, add_note(), False).status_code == 409


def test_same_text_is_stored_once(add_note):
    assert add_note("No jumping") == add_note(" no  jumping ")


def test_dislike_is_stored_once(db, user, clock):
    squat = load_catalogue()["back_squat"]

    items = [service.add_dislike(db, user.id, squat, clock.now()) for _ in range(2)]

    assert items[0] is items[1]


def test_long_text_is_truncated(add_note):
    assert len(add_note("a" * 2000)["text"]) == service.MAX_TEXT_LENGTH


def test_note_beyond_limit_is_refused(add_note, monkeypatch):
    monkeypatch.setattr(service, "MAX_NOTE_COUNT", 1)
    add_note()

    with pytest.raises(service.MemoryFullError, match="up to 1 notes"):
        add_note("No jumping")


def test_injury_is_stored_when_memory_is_full(phone, add_note, monkeypatch):
    monkeypatch.setattr(service, "MAX_NOTE_COUNT", 1)
    add_note()

    assert report_injury(phone)["item"]["status"] == "active"
