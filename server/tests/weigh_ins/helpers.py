"""Outbox items for weigh-ins. The clock starts on 11 January 2027."""

import uuid


def create_weigh_in(phone, kg, date="2027-01-11", time="07:00", **fields):
    data = {
        "date": date,
        "logged_at": f"{date}T{time}:00Z",
        "kg": kg,
        "source": "manual",
        "is_deleted": False,
    }
    record = {"entity": "weigh_in", "id": str(uuid.uuid4()), "data": data}
    return phone.create_edit(record, **fields)


def create_sample(phone, kg, **fields):
    """One read of a health sample. Each read has a new record id."""
    return create_weigh_in(phone, kg, **{"source": "health", "health_sample_id": "A1"} | fields)


def list_weights(phone):
    return [weigh_in["kg"] for weigh_in in phone.get("/weigh-ins")]
