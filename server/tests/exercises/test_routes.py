from loadstar.exercises.catalogue import load_catalogue


def test_list_exercises_returns_whole_catalogue(user_client):
    response = user_client.get("/exercises")

    assert [exercise["id"] for exercise in response.json()] == list(load_catalogue())


def test_list_exercises_returns_display_fields(user_client):
    expected = load_catalogue()["dumbbell_bench_press"]

    response = user_client.get("/exercises")

    exercises = {exercise["id"]: exercise for exercise in response.json()}
    assert exercises["dumbbell_bench_press"] == {
        "id": "dumbbell_bench_press",
        "name": "Dumbbell bench press",
        "aliases": list(expected.aliases),
        "cues": list(expected.cues),
        "demo_asset_key": "dumbbell_bench_press",
        "primary_muscle": "chest",
        "secondary_muscles": ["triceps", "shoulders"],
        "movement_pattern": "horizontal_push",
        "load_type": "dumbbell",
        "required_equipment": ["dumbbells", "bench"],
        "is_compound": True,
        "is_unilateral": False,
        "implement_count": 2,
    }


def test_list_exercises_requires_token(client):
    assert client.get("/exercises").status_code == 401
