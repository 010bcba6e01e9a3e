"""Push and pull, each in one transaction."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import Connection

from towline_server.auth.tokens import CoachState, TokenClaims, load_coach
from towline_server.errors import ApiError, ErrorCode
from towline_server.schemas import format_timestamp
from towline_server.sync.changes import Change
from towline_server.sync.merge import get_athlete_key, merge_changes
from towline_server.sync.pages import read_page
from towline_server.sync.schemas import (
    AcceptedOutcome,
    PushRequest,
    PushResponse,
    PushResult,
)
from towline_server.sync.store import RecordStore
from towline_server.sync.validation import RejectedItem


def push_items(connection: Connection, claims: TokenClaims, request: PushRequest) -> PushResponse:
    coach = load_coach(connection, claims, for_update=True)
    check_no_purge_pending(coach)
    if request.data_epoch != coach.data_epoch:
        raise ApiError(ErrorCode.STALE_DATA_EPOCH, f"dataEpoch must be {coach.data_epoch}.")

    changes = [item for item in request.items if not isinstance(item, RejectedItem)]
    outcomes = iter(apply_changes(RecordStore(connection, coach.id), changes))

    results = [
        PushResult(entity_id=item.entity_id, status=422, outcome="rejected", detail=item.detail)
        if isinstance(item, RejectedItem)
        else PushResult(entity_id=str(item.entity_id), status=200, outcome=next(outcomes))
        for item in request.items
    ]
    return PushResponse(results=results, server_time=datetime.now(UTC))


def apply_changes(store: RecordStore, changes: Sequence[Change]) -> list[AcceptedOutcome]:
    keys = {change.key for change in changes}
    athlete_keys = {key for change in changes if (key := get_athlete_key(change.payload))}
    stored, tombstones = store.load_stored_state(keys, athlete_keys)
    result = merge_changes(changes, stored, tombstones)
    store.upsert_records(result.new_payloads)
    store.renew_revisions(result.conflicting_keys)
    # Deletion runs last, so that its cascade spares a rep that this push moved to another athlete.
    store.delete_records(result.new_tombstones)
    return result.outcomes


def pull_page(connection: Connection, claims: TokenClaims, since: int) -> dict[str, object]:
    """Return a `PullResponse` as JSON values."""
    coach, changes, cursor = read_page(connection, claims, since)
    check_no_purge_pending(coach)
    return {
        "changes": changes,
        "cursor": cursor,
        "hasMore": cursor < coach.revision,
        "dataEpoch": coach.data_epoch,
        "serverTime": format_timestamp(datetime.now(UTC)),
    }


def check_no_purge_pending(coach: CoachState) -> None:
    if coach.purge_pending:
        raise ApiError(ErrorCode.PURGE_PENDING, "The account's data is being deleted.")
