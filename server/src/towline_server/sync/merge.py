"""The conflict rules: what a batch of changes does to the stored records. No I/O."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass

from towline_server.sync.changes import Change, Deletion, RecordKey, Upsert
from towline_server.sync.payloads import AthleteChildPayload, Payload
from towline_server.sync.schemas import AcceptedOutcome


@dataclass(frozen=True)
class MergeResult:
    # One for each change, in order.
    outcomes: list[AcceptedOutcome]
    new_payloads: dict[RecordKey, Payload]
    new_tombstones: list[RecordKey]
    # Stored records that won against different content, which the tablet must pull again.
    conflicting_keys: list[RecordKey]


def get_athlete_key(payload: Payload | None) -> RecordKey | None:
    """Return the athlete with whom the record is deleted, if it has one."""
    if isinstance(payload, AthleteChildPayload):
        return RecordKey("athlete", payload.athlete_id)
    return None


def merge_changes(
    changes: Sequence[Change], stored: Mapping[RecordKey, Payload], tombstones: Set[RecordKey]
) -> MergeResult:
    """Apply `changes` in order. The newest `updated_at` wins, and a tie keeps the earlier copy."""
    newest = dict(stored)
    applied: dict[RecordKey, Payload] = {}
    outcomes: list[AcceptedOutcome] = []
    for change in changes:
        current = newest.get(change.key)
        if change.payload and (current is None or change.payload.updated_at > current.updated_at):
            newest[change.key] = applied[change.key] = change.payload
            outcomes.append("applied")
        else:
            outcomes.append("superseded")

    # Deletions come last. They outrank every edit, and a record that the batch moves away from a
    # deleted athlete survives, wherever the move is in the batch.
    deleted = {*tombstones, *(change.key for change in changes if isinstance(change, Deletion))}
    deleted |= {key for key, payload in newest.items() if get_athlete_key(payload) in deleted}

    unchanged = {key: stored[key] for key in stored.keys() - applied.keys() - deleted}
    return MergeResult(
        outcomes=[
            "deleted" if change.key in deleted else outcome
            for change, outcome in zip(changes, outcomes, strict=True)
        ],
        new_payloads={key: payload for key, payload in applied.items() if key not in deleted},
        new_tombstones=sorted(deleted - tombstones),
        conflicting_keys=find_conflicting_keys(changes, unchanged),
    )


def find_conflicting_keys(
    changes: Sequence[Change], unchanged: Mapping[RecordKey, Payload]
) -> list[RecordKey]:
    """Return the keys of the `unchanged` records whose stored content no change repeats."""
    repeated_keys = {
        change.key
        for change in changes
        if isinstance(change, Upsert)
        and change.key in unchanged
        and has_same_content(change.payload, unchanged[change.key])
    }
    return sorted(unchanged.keys() - repeated_keys)


def has_same_content(pushed: Payload, stored: Payload) -> bool:
    # A rep's samples never change, so a push does not load them.
    return pushed.model_dump(exclude={"samples"}) == stored.model_dump(exclude={"samples"})
