from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from towline_server.auth.service import AuthService
from towline_server.auth.tokens import InvalidTokenError, TokenClaims, decode_token
from towline_server.context import Context

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_claims(credentials: Credentials, context: Context) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_token(credentials.credentials, context.jwt_secret)


async def create_auth_service(request: Request, context: Context) -> AuthService:
    return AuthService(context.session_factory, request.client.host if request.client else "")


Claims = Annotated[TokenClaims, Depends(get_token_claims)]
Auth = Annotated[AuthService, Depends(create_auth_service)]
