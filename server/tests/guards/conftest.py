import anyio.from_thread
import pytest

from dev.sample_estimator import SampleEstimator
from dev.samples.account import Account, create_email
from loadstar.app import Services


@pytest.fixture
def create_account(create_phone, create_user, shared_app, database, settings, clock, mailer):
    """A factory of onboarded accounts."""
    shared_app.state.services = Services(clock, mailer, SampleEstimator())
    with anyio.from_thread.start_blocking_portal() as portal:

        def create():
            email = create_email()
            phone = create_phone(create_user(email))
            # Without a portal, the client starts an event loop and threads for each request.
            phone.client.portal = portal
            phone.onboard()
            return Account(phone.client, email, database, settings, clock)

        yield create


@pytest.fixture
def account(create_account):
    return create_account()
