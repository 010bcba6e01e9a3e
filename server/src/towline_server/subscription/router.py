from datetime import UTC, datetime

from fastapi import APIRouter

from towline_server.auth.dependencies import Claims
from towline_server.auth.tokens import load_coach
from towline_server.context import Context
from towline_server.errors import ErrorCode, document_errors
from towline_server.subscription.schemas import SubscriptionResponse

router = APIRouter(tags=["subscription"])


@router.get(
    "/subscription",
    operation_id="getSubscription",
    responses=document_errors(ErrorCode.INVALID_TOKEN),
)
def get_subscription(claims: Claims, context: Context) -> SubscriptionResponse:
    with context.engine.begin() as connection:
        coach = load_coach(connection, claims)
    return SubscriptionResponse(active=coach.subscription_active, checked_at=datetime.now(UTC))
