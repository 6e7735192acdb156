import pytest

from tests.coach.helpers import Chat


@pytest.fixture
def chat(phone):
    return Chat(phone)


@pytest.fixture
def create_chat(create_phone):
    """A factory of chats with a new user, onboarded with `answers`."""

    def create(**answers):
        phone = create_phone()
        phone.onboard(**answers)
        return Chat(phone)

    return create
