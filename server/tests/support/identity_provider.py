"""A local provider: real RSA keys, and Apple's token endpoints as Apple documents them."""

import hashlib
import time

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from fastapi import FastAPI, Request, Response
from jwt.algorithms import RSAAlgorithm

NONCE = "0123456789abcdef"
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
CLIENT_IDS = {"apple": "app.glowbug", "google": "android.apps.googleusercontent.com"}

SIGNING_KEY = rsa.generate_private_key(65537, 2048)
FOREIGN_KEY = rsa.generate_private_key(65537, 2048)
APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_CLIENT_KEY_PEM = APPLE_CLIENT_KEY.private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
).decode()


def build_claims(provider, **overrides):
    """An override of None removes the claim."""
    now = int(time.time())
    claims = {
        "iss": ISSUERS[provider],
        "aud": CLIENT_IDS[provider],
        "sub": "subject-1",
        "iat": now,
        "exp": now + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "Grace@example.com",
        "email_verified": True,
    }
    return {name: value for name, value in (claims | overrides).items() if value is not None}


def sign_token(provider, *, key=SIGNING_KEY, algorithm="RS256", key_id="key-1", **overrides):
    signing_key = key and jwt.Key.load(key, algorithm)
    return jwt.encode(build_claims(provider, **overrides), signing_key, algorithm, {"kid": key_id})


async def sign_in_with_token(client, provider, token, **overrides):
    body = {"provider": provider, "identityToken": token, "nonce": NONCE, "timezone": "UTC"}
    return await client.post("/v1/identity-sessions", json=body | overrides)


class LocalIdentityProvider:
    def __init__(self):
        self.failing_endpoints = set()
        self.key_request_count = 0
        self.revoked_tokens = []
        self.app = FastAPI()
        self.app.add_api_route("/auth/{endpoint}", self.handle_request, methods=["GET", "POST"])

    async def handle_request(self, endpoint: str, request: Request):
        if endpoint in self.failing_endpoints:
            return Response(status_code=503)
        if endpoint == "keys":
            self.key_request_count += 1
            key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
            return {"keys": [key | {"kid": "key-1", "use": "sig", "alg": "RS256"}]}

        form = await request.form()
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=ISSUERS["apple"],
            issuer="TEAM",
            subject=form["client_id"],
        )
        if endpoint == "token":
            return {"refresh_token": f"refresh-{form['code']}"}
        self.revoked_tokens.append(form["token"])
        return Response()
