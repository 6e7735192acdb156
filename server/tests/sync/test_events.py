from unittest import mock

import pytest

from loadstar.events.publishing import EventTopic
from tests.nutrition.meals.helpers import create_meal
from tests.weigh_ins.helpers import create_weigh_in


@pytest.fixture
def list_topics():
    with mock.patch("loadstar.sync.writers.publish_event") as publish_event:
        yield lambda: [call.args[2] for call in publish_event.call_args_list]


def test_batch_publishes_one_event_for_each_entity(phone, list_topics):
    phone.sync(create_meal(phone), create_weigh_in(phone, 80), create_meal(phone))

    assert list_topics() == [EventTopic.MEALS, EventTopic.WEIGH_INS]


def test_rejected_item_publishes_nothing(phone, list_topics):
    phone.send(create_meal(phone, entries=[]))

    assert list_topics() == []
