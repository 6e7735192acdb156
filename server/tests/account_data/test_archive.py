import csv
import io
import json
import tracemalloc
from tempfile import TemporaryFile
from zipfile import ZipFile

import pytest

from loadstar.account_data.export import append_photos
from loadstar.accounts.rate_limits import EXPORT_LIMIT
from loadstar.imports.export import export_workouts_csv
from tests.account_data.helpers import dump_tables, fill_tables, store_photo_file
from tests.nutrition.meals.helpers import create_entry, create_meal

SECRET_OR_SHARED_TABLE_NAMES = {
    "auth_tokens",
    "sign_in_challenges",
    "rate_limit_windows",
    "deleted_accounts",
    "foods",
}
MEGABYTE = 1_000_000


def download_archive(client):
    return ZipFile(io.BytesIO(client.get("/me/export").raise_for_status().content))


def read_rows(archive, name):
    return list(csv.DictReader(io.StringIO(archive.read(name).decode("utf-8-sig"), newline="")))


def test_archive_holds_only_the_users_row_of_every_table(db, user, user_client, create_user):
    fill_tables(db, user)
    fill_tables(db, create_user())

    archive = download_archive(user_client)

    row_counts = {
        name: len(read_rows(archive, name))
        for name in archive.namelist()
        if name.startswith("data/")
    }
    table_names = dump_tables(db).keys() - SECRET_OR_SHARED_TABLE_NAMES
    assert row_counts == {f"data/{name}.csv": 1 for name in table_names}


def test_archive_holds_only_the_users_photos(settings, user, user_client, create_user):
    path = store_photo_file(settings, user, b"own photo")
    store_photo_file(settings, create_user())

    archive = download_archive(user_client)

    photos = {name: archive.read(name) for name in archive.namelist() if name.endswith(".jpg")}
    assert photos == {f"photos/{path.name}": b"own photo"}


def test_workouts_are_in_the_import_format(db, user, phone):
    phone.perform_squats({})

    assert download_archive(phone.client).read("workouts.csv") == export_workouts_csv(db, user)


def test_meals_file_has_the_totals_of_each_saved_food(phone):
    phone.sync(
        create_meal(phone, entries=[create_entry(name="Crème brûlée"), {"name": "Unknown"}]),
        create_meal(phone, status="draft"),
    )

    rows = read_rows(download_archive(phone.client), "meals.csv")

    assert [(row["Food"], row["kcal"]) for row in rows] == [
        ("Crème brûlée", "200.0"),
        ("Unknown", ""),
    ]


@pytest.mark.parametrize("text", ["=1+1", "+1 egg", "-2", "@home", "007", "1/2", "May 5"])
def test_text_stays_text_in_a_spreadsheet(phone, text):
    phone.sync(create_meal(phone, text=text, entries=[create_entry(name=text)]))

    archive = download_archive(phone.client)

    assert read_rows(archive, "meals.csv")[0]["Food"] == f"'{text}"
    assert read_rows(archive, "data/meals.csv")[0]["text"] == f"'{text}"


def test_lists_are_json(phone):
    [profile] = read_rows(download_archive(phone.client), "data/profiles.csv")

    assert json.loads(profile["weekdays"]) == [0, 2, 4]


def test_photos_are_not_loaded_into_memory(settings, user):
    for _ in range(10):
        store_photo_file(settings, user, bytes(MEGABYTE))

    with TemporaryFile() as file:
        tracemalloc.start()
        append_photos(settings.media_directory, user.id, file)
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()

    assert peak_bytes < MEGABYTE


def test_export_needs_a_token(client):
    assert client.get("/me/export").status_code == 401


def test_exports_are_rate_limited(user_client):
    statuses = [user_client.get("/me/export").status_code for _ in range(EXPORT_LIMIT + 1)]

    assert statuses == [200] * EXPORT_LIMIT + [429]
