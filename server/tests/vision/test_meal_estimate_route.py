import threading
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from dev.sample_estimator import SampleEstimator
from loadstar.foods.catalogue import get_food_by_name
from tests.media.helpers import upload_photo
from tests.nutrition.meals.helpers import create_entry, create_meal

TIMEOUT_SECONDS = 10


class BlockingEstimator(SampleEstimator):
    def __init__(self):
        self.started = threading.Event()
        self.released = threading.Event()

    def classify_meal(self, image):
        self.started.set()
        self.released.wait(TIMEOUT_SECONDS)
        return super().classify_meal(image)


@pytest.fixture
def set_estimator(app):
    def set_estimator(estimator):
        app.state.services = replace(app.state.services, photo_estimator=estimator)

    return set_estimator


@pytest.fixture
def estimate_path(user_client, set_estimator):
    """The estimate's path for a photo that `user` has uploaded."""
    set_estimator(SampleEstimator())
    return f"/media/{upload_photo(user_client)}/meal-estimate"


def test_estimate_gives_foods_from_the_table(user_client, estimate_path):
    candidates = user_client.get(estimate_path).json()["candidates"]

    pizza = get_food_by_name("Cheese pizza")
    assert (candidates[0]["id"], candidates[0]["kcal"]) == (pizza.id, pizza.kcal)


def test_dish_is_offered_by_the_plate(user_client, estimate_path):
    candidates = user_client.get(estimate_path).json()["candidates"]

    lasagna = next(food for food in candidates if food["name"] == "Lasagna")
    assert lasagna["portions"][0] == {"label": "plate", "grams": 350}


def test_stand_in_result_is_marked_as_a_sample(user_client, estimate_path):
    assert user_client.get(estimate_path).json()["is_sample"] is True


def test_logged_meals_raise_their_foods(user_client, phone, estimate_path):
    entry = create_entry(food_id=get_food_by_name("Quesadilla").id)
    phone.sync(*(create_meal(phone, entries=[entry]) for _ in range(8)))

    candidates = user_client.get(estimate_path).json()["candidates"]

    assert [food["name"] for food in candidates[:3]] == ["Cheese pizza", "Quesadilla", "Lasagna"]


def test_server_without_models_says_so(user_client, estimate_path, set_estimator):
    set_estimator(None)

    response = user_client.get(estimate_path)

    assert (response.status_code, response.json()["code"]) == (503, "photo_models_unavailable")


def test_photo_of_another_user_is_not_found(other_user_client, estimate_path):
    assert other_user_client.get(estimate_path).status_code == 404


def test_estimate_needs_a_token(client, estimate_path):
    assert client.get(estimate_path).status_code == 401


def test_inference_holds_no_connection_and_blocks_no_request(
    app, user_client, estimate_path, set_estimator
):
    estimator = BlockingEstimator()
    set_estimator(estimator)

    with ThreadPoolExecutor() as executor:
        estimate = executor.submit(user_client.get, estimate_path)
        assert estimator.started.wait(TIMEOUT_SECONDS)

        assert app.state.database.engine.pool.checkedout() == 0
        assert user_client.get("/meals/recent").status_code == 200
        assert not estimate.done()
        estimator.released.set()
