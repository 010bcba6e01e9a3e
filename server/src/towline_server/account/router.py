from fastapi import APIRouter, BackgroundTasks, Response

from towline_server.account.service import purge_coach_data, request_purge
from towline_server.auth.dependencies import Claims
from towline_server.auth.tokens import load_coach
from towline_server.context import Context
from towline_server.errors import ErrorCode, document_errors

router = APIRouter(prefix="/account", tags=["account"])


@router.delete(
    "/data",
    operation_id="deleteAccountData",
    status_code=202,
    response_class=Response,
    responses=document_errors(ErrorCode.INVALID_TOKEN),
)
def delete_account_data(claims: Claims, context: Context, tasks: BackgroundTasks) -> None:
    """Increment `dataEpoch` and purge the coach's records. The account remains."""
    with context.session_factory.begin() as session:
        coach = load_coach(session.connection(), claims)
        request_purge(session, coach.id)
    tasks.add_task(purge_coach_data, context.session_factory, claims.coach_id)
