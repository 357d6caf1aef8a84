"""Emailed one-time codes."""

import hmac
import math
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, func, select, update

from fanlight.accounts.models import SignInCode
from fanlight.core.clock import get_now
from fanlight.core.config import get_config
from fanlight.core.database import acquire_transaction_lock, db
from fanlight.core.errors import InvalidInputError, RateLimitError
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import add_record

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


def request_code(email: str, ip_address: str) -> None:
    """Enqueue a code for `email`, whether or not an account has that address."""
    config = get_config()
    acquire_transaction_lock(f"sign-in:{email}")
    check_rate_limit(SignInCode.email == email, config.hourly_code_limit_per_email)
    check_rate_limit(SignInCode.ip_address == ip_address, config.hourly_code_limit_per_ip_address)
    code = add_record(
        SignInCode(email=email, ip_address=ip_address, expires_at=get_now() + CODE_LIFETIME)
    )
    enqueue_job("accounts.send_sign_in_code", code.id, retry_period=CODE_LIFETIME)


def check_rate_limit(condition: ColumnElement[bool], limit: int) -> None:
    window_start = get_now() - RATE_LIMIT_WINDOW
    statement = select(func.count(), func.min(SignInCode.created_at))
    code_count, oldest_created_at = db.session.execute(
        statement.where(condition, SignInCode.created_at > window_start)
    ).one()
    if code_count >= limit:
        retry_after_seconds = math.ceil((oldest_created_at - window_start).total_seconds())
        message = f"The limit of {limit} sign-in codes an hour has been reached"
        raise RateLimitError("tooManyCodes", message, {"retryAfterSeconds": retry_after_seconds})


def generate_code(sign_in_code: SignInCode) -> str:
    """Return six random digits, and store their keyed hash in `sign_in_code`.

    The address's other codes lose their hashes, so that the last one emailed is the valid one even
    if the clock has been set back.
    """
    db.session.execute(
        update(SignInCode)
        .where(SignInCode.email == sign_in_code.email, SignInCode.code_hash.is_not(None))
        .values(code_hash=None)
    )
    digits = f"{secrets.randbelow(1_000_000):06}"
    sign_in_code.code_hash = hash_code(sign_in_code, digits)
    return digits


def hash_code(sign_in_code: SignInCode, digits: str) -> str:
    key = get_config().secret_key.encode()
    return hmac.digest(key, f"{sign_in_code.id}:{digits}".encode(), "sha256").hex()


def consume_code(email: str, digits: str) -> None:
    """Mark the newest code of `email` as used, or raise 422 if `digits` cannot sign in."""
    code = db.session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash.is_not(None))
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if code is None or code.expires_at <= get_now():
        raise build_code_error("codeExpired", "No unexpired code exists for `email`")
    if code.used_at is not None:
        raise build_code_error("codeUsed", "The newest code for `email` has been used")
    if code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise build_code_error(
            "codeLocked", f"The code has had {MAX_FAILED_ATTEMPTS} failed attempts"
        )
    if not hmac.compare_digest(code.code_hash or "", hash_code(code, digits)):
        code.failed_attempt_count += 1
        error = build_code_error("codeIncorrect", "`code` differs from the newest code for `email`")
        error.details["remainingAttemptCount"] = MAX_FAILED_ATTEMPTS - code.failed_attempt_count
        raise error
    code.used_at = get_now()


def build_code_error(error_code: str, message: str) -> InvalidInputError:
    return InvalidInputError(error_code, message, {"field": "code"}, should_commit=True)
