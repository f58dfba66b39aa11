"""Member management and data deletion, as a device requests them."""

from datetime import UTC, datetime

from pydantic_core import to_jsonable_python
from sqlalchemy import Text, cast, select, update

from shiftproof.jobs.deletions import delete_due_accounts
from shiftproof.models.accounts import User
from shiftproof.models.base import Base
from shiftproof.models.organisation import Membership
from shiftproof.services.deletion.requests import DELETION_DELAY
from shiftproof.streams import write_stream
from tests.support.sync import pull_documents


def update_member(manager, member, role="worker", site_ids=None):
    body = {"role": role, "siteIds": [member.site_id] if site_ids is None else site_ids}
    return manager.request("PUT", f"/members/{member.user_id}", json=to_jsonable_python(body))


def rename_user(member, display_name):
    return member.request("PATCH", "/me", json={"displayName": display_name})


def remove_member(manager, member):
    return manager.request("DELETE", f"/members/{member.user_id}")


def pull_member(reader, user_id):
    members = pull_documents(reader, "members")
    return next((member for member in members if member["userId"] == str(user_id)), None)


def run_job(client, job):
    with client.app.state.session_factory() as session:
        job(session, client.app.state.settings)


def expire_deletion_delay(member, delay=DELETION_DELAY):
    requested_at = datetime.now(UTC) - delay
    with member.client.app.state.session_factory.begin() as session:
        session.execute(
            update(User).filter_by(id=member.user_id).values(deletion_requested_at=requested_at)
        )


def delete_account(member, delay=DELETION_DELAY):
    expire_deletion_delay(member, delay)
    run_job(member.client, delete_due_accounts)


def update_membership(session, member, **values):
    with write_stream(session, member.org_id, None) as writer:
        membership = session.scalar(select(Membership).filter_by(user_id=member.user_id))
        for name, value in values.items():
            setattr(membership, name, value)
        writer.save(membership)
    session.commit()


def find_tables_containing(session, search_text, org_id):
    """Search the text form of every row, apart from those of other tests' organisations."""
    table_names = []
    for table in Base.metadata.tables.values():
        query = select(table).where(cast(table.table_valued(), Text).icontains(search_text))
        if "org_id" in table.c:
            query = query.where(table.c.org_id == org_id)
        if session.execute(query).first():
            table_names.append(table.name)
    return table_names
