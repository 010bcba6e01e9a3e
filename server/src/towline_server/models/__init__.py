"""Importing this package registers every table in `Base.metadata`."""

from towline_server.models.accounts import Coach, RateLimitCounter, ResetCode
from towline_server.models.base import Base
from towline_server.models.records import (
    Athlete,
    Exercise,
    Group,
    Profile,
    Rep,
    SyncedRecord,
    Tag,
    Target,
    Tombstone,
    TrainingSession,
)

__all__ = [
    "Athlete",
    "Base",
    "Coach",
    "Exercise",
    "Group",
    "Profile",
    "RateLimitCounter",
    "Rep",
    "ResetCode",
    "SyncedRecord",
    "Tag",
    "Target",
    "Tombstone",
    "TrainingSession",
]
