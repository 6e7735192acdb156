import pytest

from tests.foods.helpers import BARCODE, LABEL, create_product


def test_scan_returns_values_per_100_g_and_the_serving(user_client, db):
    create_product(db)

    product = user_client.get("/products/042563008123").json()

    assert product["barcode"] == BARCODE
    assert product["kcal"] == 400
    assert product["portions"] == [{"label": "serving", "grams": 40}]


def test_ambiguous_eight_digits_find_an_ean_8_product(user_client, db):
    product = create_product(db, barcode="00000001234565")

    assert user_client.get("/products/01234565").json()["id"] == product.id


def test_unknown_barcode_is_not_found(user_client):
    response = user_client.get(f"/products/{BARCODE}")

    assert (response.status_code, response.json()["code"]) == (404, "product_not_found")


def test_wrong_check_digit_gets_a_message(user_client):
    response = user_client.get("/products/042563008124")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_barcode")
    assert "wrong digit" in response.json()["message"]


def test_lookup_requires_a_token(client):
    assert client.get(f"/products/{BARCODE}").status_code == 401


def test_label_is_remembered_per_100_g(user_client):
    user_client.put("/products/042563008123", json=LABEL)

    label = user_client.get("/products/0042563008123").json()

    assert (label["kind"], label["kcal"], label["portions"][0]["grams"]) == ("label", 500, 30)


def test_second_label_replaces_the_first(user_client):
    user_client.put(f"/products/{BARCODE}", json=LABEL)

    label = user_client.put(f"/products/{BARCODE}", json={**LABEL, "serving_grams": 50}).json()

    assert (label["kcal"], label["portions"][0]["grams"]) == (300, 50)


def test_label_overrides_the_product(user_client, db):
    create_product(db)
    user_client.put(f"/products/{BARCODE}", json=LABEL)

    assert user_client.get(f"/products/{BARCODE}").json()["name"] == LABEL["name"]


def test_label_is_hidden_from_other_users(user_client, other_user_client):
    user_client.put(f"/products/{BARCODE}", json=LABEL)

    assert other_user_client.get(f"/products/{BARCODE}").status_code == 404


@pytest.mark.parametrize(
    "changes", [{"name": " "}, {"name": "a\0"}, {"serving_grams": 0}, {"kcal": 400}, {"fat_g": 20}]
)
def test_impossible_label_is_rejected(user_client, changes):
    assert user_client.put(f"/products/{BARCODE}", json={**LABEL, **changes}).status_code == 422


@pytest.mark.parametrize(("food_id", "expected_status"), [("sr-00000", 404), ("a%00", 422)])
def test_unknown_food_id_is_a_client_error(user_client, food_id, expected_status):
    assert user_client.get(f"/foods/{food_id}").status_code == expected_status
