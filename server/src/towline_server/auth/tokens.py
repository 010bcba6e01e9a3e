"""Bearer tokens: JWTs that name a coach and the coach's token version."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy.orm import Session

from towline_server.errors import ApiError, ErrorCode
from towline_server.models import Coach

ALGORITHM = "HS256"
AUDIENCE = "towline"
TOKEN_LIFETIME = timedelta(days=60)


@dataclass(frozen=True)
class TokenClaims:
    coach_id: UUID
    token_version: int


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.INVALID_TOKEN,
            "The bearer token is missing, invalid, expired or revoked.",
            {"WWW-Authenticate": "Bearer"},
        )


def create_token(coach: Coach, jwt_secret: SecretStr) -> str:
    claims = {
        "sub": str(coach.id),
        "ver": coach.token_version,
        "aud": AUDIENCE,
        "exp": datetime.now(UTC) + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(token: str, jwt_secret: SecretStr) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "ver", "aud", "exp"]},
        )
        return TokenClaims(coach_id=UUID(claims["sub"]), token_version=claims["ver"])
    except (jwt.InvalidTokenError, ValueError):
        raise InvalidTokenError from None


def load_coach(session: Session, claims: TokenClaims, *, for_update: bool = False) -> Coach:
    """Return the coach that `claims` names, unless the token has been revoked."""
    coach = session.get(Coach, claims.coach_id, with_for_update=for_update)
    if coach is None or coach.token_version != claims.token_version:
        raise InvalidTokenError
    return coach
