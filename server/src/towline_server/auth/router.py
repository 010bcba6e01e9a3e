from datetime import UTC, datetime

from fastapi import APIRouter, Response
from starlette.background import BackgroundTask

from towline_server.auth.dependencies import Auth, Claims
from towline_server.auth.schemas import (
    CoachResponse,
    LoginRequest,
    LoginResponse,
    PasswordResetConfirmation,
    PasswordResetRequest,
    TokenResponse,
)
from towline_server.auth.tokens import TokenClaims, create_token, load_coach
from towline_server.context import Context
from towline_server.errors import ErrorCode, document_errors
from towline_server.mail import send_mail_or_log_error

router = APIRouter(prefix="/auth", tags=["auth"])

FORM_ERRORS = (ErrorCode.REQUEST_TOO_LARGE, ErrorCode.INVALID_REQUEST, ErrorCode.RATE_LIMITED)


@router.post(
    "/login",
    operation_id="login",
    responses=document_errors(ErrorCode.INVALID_CREDENTIALS, *FORM_ERRORS),
)
def log_in(body: LoginRequest, auth: Auth, context: Context) -> LoginResponse:
    coach = auth.authenticate_coach(body)
    return LoginResponse(
        token=create_token(TokenClaims(coach.id, coach.token_version), context.jwt_secret),
        coach=CoachResponse(
            id=coach.id,
            email=coach.email,
            subscription_active=coach.subscription_active,
            subscription_checked_at=datetime.now(UTC),
            data_epoch=coach.data_epoch,
        ),
    )


@router.post(
    "/refresh", operation_id="refreshToken", responses=document_errors(ErrorCode.INVALID_TOKEN)
)
def refresh_token(claims: Claims, context: Context) -> TokenResponse:
    with context.engine.begin() as connection:
        load_coach(connection, claims)
    return TokenResponse(token=create_token(claims, context.jwt_secret))


@router.post(
    "/password-reset",
    operation_id="requestPasswordReset",
    status_code=202,
    response_class=Response,
    responses=document_errors(*FORM_ERRORS),
)
def request_password_reset(body: PasswordResetRequest, auth: Auth, context: Context) -> Response:
    """Mail a code to the coach. The response is identical for an unknown address."""
    mail = auth.request_password_reset(body.email)
    task = BackgroundTask(send_mail_or_log_error, context.mailer, mail) if mail else None
    return Response(status_code=202, background=task)


@router.post(
    "/password-reset/confirm",
    operation_id="confirmPasswordReset",
    status_code=204,
    responses=document_errors(ErrorCode.INVALID_RESET_CODE, *FORM_ERRORS),
)
def confirm_password_reset(body: PasswordResetConfirmation, auth: Auth) -> None:
    """Set the password with a reset or invitation code, and revoke all earlier tokens."""
    auth.confirm_password_reset(body)
