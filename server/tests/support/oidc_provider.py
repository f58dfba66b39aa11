"""A stand-in OIDC provider that can misbehave. Playwright tests against a real one."""

import json
import time
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from joserfc import jwt
from joserfc.jwk import ECKey


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        issuer = self.server.issuer
        documents = {
            "/.well-known/openid-configuration": {
                "issuer": issuer,
                "authorization_endpoint": f"{issuer}/authorize",
                "token_endpoint": f"{issuer}/token",
                "jwks_uri": f"{issuer}/jwks",
                "id_token_signing_alg_values_supported": ["ES256"],
            },
            "/jwks": {"keys": [self.server.key.as_dict(private=False)]},
        }
        self.send_json(200 if self.server.is_available else 503, documents[self.path])

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        challenge, id_token = self.server.grants.pop(form["code"], (None, None))
        if challenge == create_s256_code_challenge(form["code_verifier"]):
            self.send_json(200, {"access_token": "a", "token_type": "Bearer", "id_token": id_token})
        else:
            self.send_json(400, {"error": "invalid_grant"})

    def log_request(self, code="-", size="-"):
        """Print nothing, unlike the base class, which writes each request to stderr."""

    def send_json(self, status, body):
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class Provider(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ProviderHandler)
        self.issuer = f"http://127.0.0.1:{self.server_port}"
        self.key = ECKey.generate_key("P-256")
        self.grants = {}
        self.is_available = True

    def authorize(self, authorization_url, signing_key=None, **claims):
        """Sign a user in, and return the parameters of the redirect to the callback."""
        request = parse_query(authorization_url)
        now = int(time.time())
        default_claims = {
            "iss": self.issuer,
            "aud": request["client_id"],
            "sub": "subject",
            "iat": now,
            "exp": now + 60,
            "nonce": request["nonce"],
            "email_verified": True,
        }
        id_token = jwt.encode({"alg": "ES256"}, default_claims | claims, signing_key or self.key)
        code = uuid4().hex
        self.grants[code] = (request["code_challenge"], id_token)
        return {"code": code, "state": request["state"]}


@contextmanager
def run_provider():
    with Provider() as provider:
        Thread(target=provider.serve_forever, args=(0.01,)).start()
        try:
            yield provider
        finally:
            provider.shutdown()
