import pytest


def test_get_user_returns_token_owner(user_client, other_user_client, user):
    response = user_client.get("/me")

    assert response.json() == {"id": str(user.id), "email": user.email, "time_zone": "UTC"}


def test_update_user_stores_time_zone(user_client):
    user_client.patch("/me", json={"time_zone": "Asia/Tokyo"})

    assert user_client.get("/me").json()["time_zone"] == "Asia/Tokyo"


def test_update_user_leaves_other_users_unchanged(user_client, other_user_client):
    user_client.patch("/me", json={"time_zone": "Asia/Tokyo"})

    assert other_user_client.get("/me").json()["time_zone"] == "UTC"


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", "localtime", ""])
def test_update_user_rejects_unknown_time_zone(user_client, time_zone):
    response = user_client.patch("/me", json={"time_zone": time_zone})

    assert response.status_code == 422
    assert list(response.json()["field_errors"]) == ["time_zone"]
