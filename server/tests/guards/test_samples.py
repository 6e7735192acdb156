from dev.samples.registry import SAMPLES
from dev.samples.routes import load_routes


def test_every_route_has_a_sample_request():
    assert SAMPLES.keys() == load_routes().keys()


def test_every_sample_request_succeeds(account):
    names = sorted(SAMPLES, key=lambda name: name == "delete_account")

    responses = {name: account.send(name, SAMPLES[name](account)) for name in names}

    assert {name: item.text for name, item in responses.items() if not item.is_success} == {}


def test_sample_sync_applies_every_item(account):
    results = account.call("sync_items", SAMPLES["sync_items"](account))["results"]

    assert {result["status"] for result in results} == {"applied"}
