import pytest

from tests.phases.helpers import PhaseUser


@pytest.fixture
def create_lifter(new_phone, clock, run_jobs):
    """Onboards `user` with `answers`."""

    def create(**answers):
        new_phone.onboard(**answers)
        return PhaseUser(new_phone, clock, run_jobs)

    return create


@pytest.fixture
def lifter(create_lifter):
    """A man of 80 kg and 180 cm, whose formula TDEE is 2,530 kcal."""
    return create_lifter()
