"""Requests and records for the tests of the overview and the reports."""

from datetime import UTC, datetime, timedelta

from tests.support.runs import prepare_run
from tests.support.sync import apply_entries
from tests.support.templates import create_item, create_template

# 13:00 in London.
NOW = datetime(2026, 6, 15, 12, tzinfo=UTC)
CREATED_AT = NOW - timedelta(days=3, hours=10)


def publish_template(tenant, items=None, **overrides):
    """Publish a daily template that has been due on three days before today."""
    return create_template(
        tenant.admin, items or [create_item()], **({"updatedAt": CREATED_AT} | overrides)
    )


def complete_run(member, template, *values, days_ago=0):
    run = prepare_run(member, template, NOW - timedelta(days=days_ago))
    apply_entries(member, run.create_completed_run(*values))
    return run


def get_sites(member):
    response = member.get("/overview")
    assert response.status_code == 200, response.text
    return {site["id"]: site for site in response.json()["sites"]}


def get_figures(member, site_id=None):
    """Return the site's figures that are not zero."""
    figures = get_sites(member)[str(site_id or member.site_id)]["figures"]
    return {name: value for name, value in figures.items() if value}


def request_report(member, name, **overrides):
    body = {"siteIds": [], "templateId": None, "fromDate": "2026-06-09", "toDate": "2026-06-15"}
    return member.post(f"/reports/{name}", json=body | overrides)


def get_report(member, name, **overrides):
    response = request_report(member, name, **overrides)
    assert response.status_code == 200, response.text
    return response.json()
