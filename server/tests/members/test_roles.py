"""The roles table, cell by cell."""

from dataclasses import replace

import pytest

from shiftproof.domain.enums import Role
from tests.members.attempts import Attempt
from tests.support.tenants import create_member, create_tenant

NO, OWN_SITES, ALL_SITES = "no", "own sites", "all sites"
ROLES = ("worker", "supervisor", "admin")

# fmt: off
ROLES_TABLE = {
    #                                  Worker      Supervisor  Admin
    # Sites
    Attempt.open_site:                (OWN_SITES,  OWN_SITES,  ALL_SITES),
    # Clock, run checklists, comment, report incidents, hand over
    Attempt.clock_in_and_out:         (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.run_checklist:            (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.comment_on_task:          (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.report_incident:          (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.hand_over:                (OWN_SITES,  OWN_SITES,  ALL_SITES),
    # Read time entries and locations
    Attempt.read_own_time:            (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.read_colleagues_time:     (NO,         OWN_SITES,  ALL_SITES),
    # Change a task's status
    Attempt.start_own_task:           (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.cancel_own_task:          (NO,         OWN_SITES,  ALL_SITES),
    Attempt.start_colleagues_task:    (NO,         OWN_SITES,  ALL_SITES),
    # Create, edit, reassign tasks
    Attempt.create_handover_task:     (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.take_unassigned_task:     (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.take_carried_task:        (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.create_task:              (NO,         OWN_SITES,  ALL_SITES),
    Attempt.edit_task:                (NO,         OWN_SITES,  ALL_SITES),
    Attempt.reassign_task:            (NO,         OWN_SITES,  ALL_SITES),
    # Shifts, reviews, timesheets, reports, resolve incidents
    Attempt.read_own_shift:           (OWN_SITES,  OWN_SITES,  ALL_SITES),
    Attempt.read_own_hours:           (ALL_SITES,  ALL_SITES,  ALL_SITES),
    Attempt.read_colleagues_shift:    (NO,         OWN_SITES,  ALL_SITES),
    Attempt.read_colleagues_hours:    (NO,         OWN_SITES,  ALL_SITES),
    Attempt.plan_shift:               (NO,         OWN_SITES,  ALL_SITES),
    Attempt.read_review_queue:        (NO,         OWN_SITES,  ALL_SITES),
    Attempt.approve_time:             (NO,         OWN_SITES,  ALL_SITES),
    Attempt.correct_time:             (NO,         OWN_SITES,  ALL_SITES),
    Attempt.approve_own_time:         (NO,         NO,         ALL_SITES),
    Attempt.correct_own_time:         (NO,         NO,         ALL_SITES),
    Attempt.read_timesheet:           (NO,         OWN_SITES,  ALL_SITES),
    Attempt.export_timesheet:         (NO,         OWN_SITES,  ALL_SITES),
    Attempt.read_overview:            (NO,         OWN_SITES,  ALL_SITES),
    Attempt.read_report:              (NO,         OWN_SITES,  ALL_SITES),
    Attempt.request_inspection_pack:  (NO,         OWN_SITES,  ALL_SITES),
    Attempt.resolve_incident:         (NO,         OWN_SITES,  ALL_SITES),
    # Templates, teams, site details
    Attempt.create_template:          (NO,         OWN_SITES,  ALL_SITES),
    Attempt.edit_template:            (NO,         OWN_SITES,  ALL_SITES),
    Attempt.create_team:              (NO,         OWN_SITES,  ALL_SITES),
    Attempt.edit_site:                (NO,         OWN_SITES,  ALL_SITES),
    # Invites and members
    Attempt.invite_worker:            (NO,         OWN_SITES,  ALL_SITES),
    Attempt.add_worker_to_site:       (NO,         OWN_SITES,  ALL_SITES),
    Attempt.remove_worker:            (NO,         OWN_SITES,  ALL_SITES),
    Attempt.invite_supervisor:        (NO,         NO,         ALL_SITES),
    Attempt.remove_supervisor:        (NO,         NO,         ALL_SITES),
    # Create sites and regions, change roles
    Attempt.create_site:              (NO,         NO,         ALL_SITES),
    Attempt.archive_site:             (NO,         NO,         ALL_SITES),
    Attempt.create_region:            (NO,         NO,         ALL_SITES),
    Attempt.rename_organisation:      (NO,         NO,         ALL_SITES),
    Attempt.change_role:              (NO,         NO,         ALL_SITES),
}
# fmt: on

# Their set-up needs the actor at the site, which `open_site` shows to be refused elsewhere.
OWN_SITE_ACTIONS = {
    Attempt.start_own_task,
    Attempt.cancel_own_task,
    Attempt.read_own_shift,
    Attempt.approve_own_time,
    Attempt.correct_own_time,
}

# These read all of a site's records, record the actor's own time, or change the site's state.
# The other actions leave nothing that another cell can observe, so they share an organisation.
ISOLATED_ACTIONS = {
    Attempt.clock_in_and_out,
    Attempt.hand_over,
    Attempt.read_own_time,
    Attempt.read_colleagues_time,
    Attempt.read_own_shift,
    Attempt.read_colleagues_shift,
    Attempt.approve_own_time,
    Attempt.correct_own_time,
    Attempt.archive_site,
}


@pytest.fixture(scope="module")
def shared_tenant(client):
    return create_tenant(client)


def list_cells():
    """An admin has no site of their own, so one site is enough for that column."""
    for action, scopes in ROLES_TABLE.items():
        for role, scope in zip(ROLES, scopes, strict=True):
            name = f"{action.__name__}-{role}"
            if role != "admin":
                yield pytest.param(action, role, "site_id", scope != NO, id=f"{name}-own_site")
            if role == "admin" or (scope != NO and action not in OWN_SITE_ACTIONS):
                expected = scope == ALL_SITES
                yield pytest.param(action, role, "other_site_id", expected, id=f"{name}-other_site")


@pytest.mark.parametrize(("action", "role", "site_field", "expected"), list(list_cells()))
def test_roles_table(client, shared_tenant, action, role, site_field, expected):
    tenant = create_tenant(client) if action in ISOLATED_ACTIONS else shared_tenant
    site_id = getattr(tenant, site_field)
    attempt = Attempt(
        actor=replace(getattr(tenant, role), site_id=site_id),
        admin=replace(tenant.admin, site_id=site_id),
        colleague=create_member(client, tenant.org_id, [site_id], Role.WORKER),
    )

    assert action(attempt) is expected
