"""Push and pull, each in one transaction."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy.orm import Session

from towline_server.auth.tokens import TokenClaims, load_coach
from towline_server.errors import ApiError, ErrorCode
from towline_server.models import Coach
from towline_server.sync.changes import Change
from towline_server.sync.merge import get_athlete_key, merge_changes
from towline_server.sync.notifications import notify_change
from towline_server.sync.pages import read_page
from towline_server.sync.schemas import (
    AcceptedOutcome,
    PullResponse,
    PushRequest,
    PushResponse,
    PushResult,
)
from towline_server.sync.store import RecordStore
from towline_server.sync.validation import RejectedItem


def push_items(session: Session, claims: TokenClaims, request: PushRequest) -> PushResponse:
    coach = load_coach(session, claims, for_update=True)
    check_no_purge_pending(coach)
    if request.data_epoch != coach.data_epoch:
        raise ApiError(ErrorCode.STALE_DATA_EPOCH, f"dataEpoch must be {coach.data_epoch}.")

    previous_revision = coach.revision
    changes = [item for item in request.items if not isinstance(item, RejectedItem)]
    outcomes = iter(apply_changes(RecordStore(session, coach), changes))
    if coach.revision != previous_revision:
        notify_change(session, coach.id)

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
    result = merge_changes(
        changes,
        stored=store.load_payloads_without_samples(keys),
        tombstones=store.find_tombstones(keys | athlete_keys),
    )
    store.upsert_records(result.new_payloads)
    store.renew_revisions(result.conflicting_keys)
    store.replace_with_tombstones(result.new_tombstones)
    # The cascade runs last, so that it spares a rep that this push moved to another athlete.
    if athlete_ids := [key.id for key in result.new_tombstones if key.entity == "athlete"]:
        store.replace_with_tombstones(store.find_athlete_children(athlete_ids))
    return result.outcomes


def pull_page(session: Session, claims: TokenClaims, since: int) -> PullResponse:
    # One snapshot for the coach's row and all tables, so that the cursor describes what was read.
    connection = session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    coach = load_coach(session, claims)
    check_no_purge_pending(coach)
    changes_by_revision = read_page(connection, coach.id, since) if since < coach.revision else {}
    cursor = max(changes_by_revision, default=coach.revision)
    return PullResponse(
        changes=[changes_by_revision[revision] for revision in sorted(changes_by_revision)],
        cursor=cursor,
        has_more=cursor < coach.revision,
        data_epoch=coach.data_epoch,
        server_time=datetime.now(UTC),
    )


def check_no_purge_pending(coach: Coach) -> None:
    if coach.purge_pending:
        raise ApiError(ErrorCode.PURGE_PENDING, "The account's data is being deleted.")
