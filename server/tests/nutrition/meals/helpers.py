"""Outbox items and reads for meals. The clock starts on 11 January 2027."""

import uuid

TODAY = "2027-01-11"


def create_entry(**fields):
    """200 kcal and 20 g protein."""
    return {
        "name": "Test food",
        "food_id": "test-food",
        "grams": 200,
        "nutrients_per_100g": {"kcal": 100, "protein_g": 10, "carbs_g": 8, "fat_g": 3},
    } | fields


def create_quick_add(kcal):
    nutrients = {"kcal": kcal, "protein_g": 0, "carbs_g": 0, "fat_g": 0}
    return {"name": "Quick add", "fixed_nutrients": nutrients}


def create_meal(phone, **fields):
    data = {
        "date": TODAY,
        "logged_at": f"{TODAY}T08:00:00Z",
        "method": "search",
        "status": "saved",
        "entries": [create_entry()],
        "is_deleted": False,
    }
    record = {"entity": "meal", "id": str(uuid.uuid4()), "data": data}
    return phone.create_edit(record, **fields)


def create_text_meal(phone, text, **fields):
    """A meal as the phone queues it offline."""
    values = {"method": "text", "text": text, "is_parse_pending": True, "entries": []}
    return create_meal(phone, **values | fields)


def list_meals(phone, date=TODAY):
    return phone.get("/meals", start_date=date, end_date=date)


def list_entry_names(phone):
    return [entry["name"] for meal in list_meals(phone) for entry in meal["entries"]]
