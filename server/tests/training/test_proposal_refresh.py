import uuid

from sqlalchemy import text

from loadstar.accounts.service import lock_user
from loadstar.training.proposals.models import ChangeProposal
from loadstar.training.proposals.service import refresh_proposals
from tests.training.helpers import create_life_mode


def test_refresh_of_a_current_proposal_does_not_wait_for_the_user_lock(
    phone, db, database, user, clock
):
    response = phone.propose(create_life_mode())
    phone.approve(response)
    proposal = db.get_one(ChangeProposal, uuid.UUID(response["id"]))
    db.execute(text("SET LOCAL lock_timeout = '100ms'"))

    with database.session_factory() as concurrent_db:
        lock_user(concurrent_db, user.id)
        refresh_proposals(db, user, [proposal], clock.now())

    assert proposal.can_undo
