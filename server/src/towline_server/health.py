from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from towline_server.context import Context
from towline_server.errors import document_errors
from towline_server.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


# Reachability probes, the app's included, send HEAD.
@router.head("/health", include_in_schema=False)
@router.get("/health", operation_id="getHealth", responses=document_errors())
def get_health(context: Context) -> HealthResponse:
    """Answer 200 if PostgreSQL answers."""
    with context.engine.begin() as connection:
        connection.execute(select(1))
    return HealthResponse(status="ok")
