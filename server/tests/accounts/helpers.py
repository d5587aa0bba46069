import re

from django.core import mail

from plenum.accounts.models import SignInChallenge
from plenum.accounts.sign_in import hash_code
from tests.api import ApiClient


def create_challenge(email, code):
    challenge = SignInChallenge(email=email)
    challenge.code_hash = hash_code(challenge.id, code)
    challenge.save()
    return challenge


def start_sign_in(email="meera@plenum.test", **extra):
    return ApiClient().post("/auth/start", {"email": email}, **extra)


def request_code(email="meera@plenum.test"):
    challenge_id = start_sign_in(email).json()["challengeId"]
    return challenge_id, re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(challenge_id, code):
    return ApiClient().post("/auth/verify", {"challengeId": challenge_id, "code": code})
