"""Bearer tokens: JWTs that name a coach and the coach's token version."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import jwt
from psycopg.rows import DictRow
from pydantic import SecretStr
from sqlalchemy import Connection

from towline_server.database import execute_sql
from towline_server.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
AUDIENCE = "towline"
TOKEN_LIFETIME = timedelta(days=60)


@dataclass(frozen=True)
class TokenClaims:
    coach_id: UUID
    token_version: int


class CoachState(NamedTuple):
    """What a request needs of its coach. A plain row loads faster than an ORM object."""

    id: UUID
    token_version: int
    subscription_active: bool
    revision: int
    data_epoch: int
    purge_pending: bool


SELECT_COACH = f"SELECT {', '.join(CoachState._fields)} FROM coaches WHERE id = %(coach_id)s"


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.INVALID_TOKEN,
            "The bearer token is missing, invalid, expired or revoked.",
            {"WWW-Authenticate": "Bearer"},
        )


def create_token(claims: TokenClaims, jwt_secret: SecretStr) -> str:
    payload = {
        "sub": str(claims.coach_id),
        "ver": claims.token_version,
        "aud": AUDIENCE,
        "exp": datetime.now(UTC) + TOKEN_LIFETIME,
    }
    return jwt.encode(payload, jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(token: str, jwt_secret: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "ver", "aud", "exp"]},
        )
        return TokenClaims(coach_id=UUID(payload["sub"]), token_version=payload["ver"])
    except (jwt.InvalidTokenError, ValueError):
        raise InvalidTokenError from None


def load_coach(
    connection: Connection, claims: TokenClaims, *, for_update: bool = False
) -> CoachState:
    """Return the coach that `claims` names, unless the token has been revoked."""
    sql = f"{SELECT_COACH} FOR UPDATE" if for_update else SELECT_COACH
    rows = execute_sql(connection, sql, {"coach_id": claims.coach_id}).fetchall()
    return authenticate_coach(rows, claims)


def authenticate_coach(rows: list[DictRow], claims: TokenClaims) -> CoachState:
    """Check `claims` against the first of `rows`, which have the columns of `SELECT_COACH`."""
    if not rows or rows[0]["token_version"] != claims.token_version:
        raise InvalidTokenError
    return CoachState._make(rows[0][name] for name in CoachState._fields)
