"""The isolation cases of every HTTP route. `$name` and `{name}` stand for the owner's values."""

import json
from dataclasses import dataclass, field
from string import Template
from uuid import uuid4

from tests.support.accounts import PASSWORD, create_email_address
from tests.support.media import encode_image


@dataclass
class Case:
    route: str
    query: dict = field(default_factory=dict)
    body: dict | None = None
    files: dict | None = None
    # Path parameters whose value is not the one of the same name.
    path: dict = field(default_factory=dict)
    # True if only the worker who owns the records may send it. By default, the admin does.
    is_workers: bool = False

    def send(self, caller, values):
        values = values | {
            "new_id": uuid4(),
            "new_email": create_email_address(),
            "caller_id": caller.user_id,
            "caller_org_id": caller.org_id,
            "caller_site_id": caller.site_id,
        }
        query, body, path_values = json.loads(
            Template(json.dumps([self.query, self.body, self.path])).substitute(values)
        )
        method, path = self.route.split()
        content = {"data": body, "files": self.files} if self.files else {"json": body}
        url = path.format(**values | path_values)
        return caller.request(method, url, query, follow_redirects=False, **content)


SITE = {"siteId": "$site_id"}
PERIOD = {"fromDate": "$from_date", "toDate": "$to_date"}
PAST_DAY = {"fromDate": "$from_date", "toDate": "$from_date"}
REPORT = PERIOD | {"siteIds": [], "templateId": None}
READINGS = REPORT | {"templateId": "$template_id", "itemId": "$item_id"}
BOTH_SITES = {"siteIds": ["$caller_site_id", "$site_id"]}
INVITE = {"id": "$new_id", "emails": ["$new_email"], "role": "worker"}
PUSH = {"userId": "$caller_id", "orgId": "$caller_org_id", "deviceTime": "2026-03-02T12:00:00Z"}
PHOTO = {"file": ("photo.jpg", encode_image())}

# Each names a record of the owner's site, so every outsider is refused.
SITE_CASES = [
    Case("GET /sync/pull", SITE),
    Case("POST /sync/push", body=PUSH | SITE | {"entries": []}),
    Case("GET /tasks/{task_id}"),
    Case("GET /tasks/{task_id}/record"),
    Case("GET /handovers", SITE),
    Case("GET /handovers/{handover_id}"),
    Case("GET /incidents", SITE),
    Case("GET /incidents/{incident_id}"),
    Case("GET /runs", SITE | PERIOD),
    Case("GET /runs/{run_id}"),
    Case("GET /runs/{run_id}/pdf"),
    Case("GET /media/{media_id}"),
    Case(
        "POST /media",
        body={"id": "$media_id", "orgId": "$caller_org_id"},
        files=PHOTO,
        is_workers=True,
    ),
    Case("POST /inspection-packs", body={"id": "$new_id"} | SITE | PAST_DAY),
    Case("POST /inspection-packs", body={"id": "$pack_id", "siteId": "$caller_site_id"} | PAST_DAY),
    Case("POST /inspection-packs/{pack_id}/retry"),
    Case("GET /inspection-packs/{pack_id}/pdf"),
    Case("GET /timesheets", SITE | PERIOD),
    Case("GET /timesheets/csv", SITE | PERIOD),
    Case("GET /timesheets/people/{user_id}", SITE | PERIOD),
    Case("GET /review-queue", SITE),
    Case("GET /overview/records", SITE),
    Case("POST /reports/trends", body=REPORT | BOTH_SITES),
    Case("POST /reports/failures", body=REPORT | BOTH_SITES),
    Case("POST /reports/readings", body=READINGS | BOTH_SITES),
    Case("POST /invites", body=INVITE | BOTH_SITES),
    Case("POST /invites", body=INVITE | {"siteIds": ["$caller_site_id"], "teamIds": ["$team_id"]}),
    Case("POST /invites/{invite_id}/resend"),
    Case("DELETE /invites/{invite_id}", path={"invite_id": "$spare_invite_id"}),
    Case(
        "PUT /members/{user_id}",
        path={"user_id": "$user_id"},
        body={"role": "worker", "siteIds": ["$caller_site_id"]},
    ),
    Case("DELETE /members/{user_id}", path={"user_id": "$spare_user_id"}),
]

# Each names the owner's organisation or an organisation-wide record, so a foreigner is refused.
ORG_CASES = [
    Case("GET /sync/pull", {"orgId": "$org_id"}),
    Case("POST /sync/push", body=PUSH | {"orgId": "$org_id", "entries": []}),
    Case("POST /orgs", body={"id": "$org_id", "name": "Mine"}),
    Case("POST /imports/workbook", {"orgId": "$org_id"}, files={"file": ("a.csv", b"Label")}),
    Case("GET /timesheets/people/{user_id}", PERIOD),
    Case("POST /reports/trends", body=REPORT | {"templateId": "$template_id"}),
    Case("POST /reports/failures", body=REPORT | {"templateId": "$template_id"}),
    Case("POST /reports/readings", body=READINGS),
    Case(
        "PUT /members/{user_id}",
        path={"user_id": "$own_worker_id"},
        body={"role": "worker"} | BOTH_SITES,
    ),
]

# Each covers all that the caller may read, so an outsider is refused or gets none of the records.
LIST_CASES = [
    Case("GET /overview"),
    Case("GET /overview/records"),
    Case("GET /timesheets", PERIOD),
    Case("GET /timesheets/csv", PERIOD),
    Case("GET /timesheets/people/{user_id}", PERIOD),
    Case("GET /review-queue"),
    Case("GET /inspection-packs"),
    Case("GET /invites"),
    Case("POST /reports/failures", body=REPORT),
    Case("POST /reports/readings", body=READINGS),
    Case("GET /notifications", is_workers=True),
]

# Each acts on the caller's own account, whichever ids the request holds.
ACCOUNT_CASES = [
    Case("GET /me"),
    Case("PATCH /me", body={"id": "$user_id", "displayName": "Mine"}),
    Case("GET /me/deletion"),
    Case("POST /me/deletion"),
    Case("DELETE /me/deletion"),
    Case("POST /auth/logout"),
    Case("POST /auth/password/change", body={"currentPassword": "", "newPassword": PASSWORD}),
    Case(
        "POST /notifications/receipts",
        body={"seenIds": ["$notification_id"], "readIds": ["$notification_id"]},
    ),
    Case("POST /notifications/preferences", body={"mute": ["task_assigned"], "unmute": []}),
    Case("PUT /notifications/push-token", body={"token": "$new_id"}),
]

# Each is authorised by a secret in its body, and another account's secret is refused.
CREDENTIAL_CASES = [
    Case("POST /auth/login", body={"email": "$email", "password": "$password"}),
    Case("POST /auth/refresh", body={"refreshToken": "$refresh_token"}),
    Case(
        "POST /auth/password/reset",
        body={"email": "$email", "code": "$reset_code", "password": "a new password"},
    ),
    Case("POST /invites/lookup", body={"email": "$email", "code": "$invite_code"}),
    Case("POST /invites/accept", body={"code": "$invite_code"}),
    Case(
        "POST /auth/register",
        body={
            "displayName": "Maya Osei",
            "email": "$unregistered_email",
            "password": PASSWORD,
            "inviteCode": "$registration_code",
        },
    ),
]

OIDC_START = {"codeChallenge": "c" * 43, "returnUrl": "shiftproof://sso"}

# Each needs no token and returns no record. Single sign-on has no provider here, and
# tests/access/test_single_sign_on.py covers it with one.
PUBLIC_CASES = [
    (Case("GET /health"), 204),
    (Case("HEAD /health"), 204),
    (Case("GET /ready"), 204),
    (Case("GET /openapi.json"), 200),
    (Case("GET /join"), 200),
    (Case("GET /auth/options"), 200),
    (Case("POST /auth/password/forgot", body={"email": "$new_email"}), 204),
    (Case("POST /auth/oidc/start", body=OIDC_START), 404),
    (Case("GET /auth/oidc/callback", {"state": "$new_id", "code": "$new_id"}), 303),
    (Case("POST /auth/oidc/token", body={"code": "$new_id", "codeVerifier": "v" * 43}), 400),
]

# test_socket.py covers these.
SOCKET_ROUTES = ["WEBSOCKET /ws"]
