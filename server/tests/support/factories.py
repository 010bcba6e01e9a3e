"""Valid payloads with every field set, and the push items that carry them."""

import base64
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from towline_server.schemas import format_timestamp


def create_id():
    return str(uuid4())


def create_timestamp(offset_ms=0):
    return format_timestamp(datetime(2026, 3, 1, tzinfo=UTC) + timedelta(milliseconds=offset_ms))


def create_samples(sample_count):
    # These bytes encode to both "+" and "/", which the URL-safe alphabet would replace.
    return base64.b64encode(b"\xfb\xef\xbe\xff\xff\xff\x00\x01" * sample_count).decode()


FIELDS = {
    "athlete": {
        "name": "Zoë O'Neill 🏃",
        "bodyMassKg": 65.5,
        "heightCm": 171,
        "birthYear": 2008,
        "tagIds": [create_id()],
        "groupIds": [],
        "createdAt": create_timestamp(),
    },
    "group": {"name": "Sprinters"},
    "tag": {"label": "U18"},
    "exercise": {
        "name": "Resisted sprint",
        "machineType": "sprint",
        "mode": "variable",
        "category": "sprint",
        "direction": "toward",
        "loadingMethod": "percentBW",
        "presetValue": 10,
        "distanceM": 30,
        "reps": 4,
        "synchro": False,
        "maxSpeedMs": 9.5,
        "eccentricLoadPct": 120,
        "variableGainKgPerMps": -1.5,
        "thresholdSpeedMs": 3,
    },
    "target": {
        "athleteId": create_id(),
        "exerciseId": create_id(),
        "isAssisted": True,
        "targetSpeedMs": 6.5,
        "targetLoadKg": 12,
        "targetDecrementPct": 25,
    },
    "session": {
        "name": "Tuesday",
        "kind": "profile",
        "status": "completed",
        "startedAt": create_timestamp(),
        "endedAt": create_timestamp(3_600_120),
        "athleteIds": [create_id(), create_id()],
        "exerciseIds": [create_id()],
    },
    "rep": {
        "sessionId": create_id(),
        "athleteId": create_id(),
        "exerciseId": create_id(),
        "exerciseName": "Resisted sprint",
        "exerciseDistanceM": 30,
        "category": "changeOfDirection",
        "direction": "toward",
        "mode": "resisted",
        "machineIds": ["AA:BB", 'a "quoted", {braced} \\ id'],
        "loadKg": 8,
        "bodyMassKg": 80,
        "bodySide": "left",
        "peakSpeedMs": 7.84,
        "peakForceN": 96.1,
        "peakPowerW": 702,
        "durationS": 5.02,
        "distanceM": 31.4,
        "finishTimeS": 4.811,
        "samples": create_samples(10),
        "status": "valid",
        "recordedAt": create_timestamp(7),
    },
    "profile": {
        "athleteId": create_id(),
        "createdAt": create_timestamp(),
        "points": [{"loadKg": 10, "peakSpeedMs": 8.01, "repId": create_id()}],
        "slope": 0.1,
        "v0": 9,
        "l0": 90,
        "r2": 0.998,
    },
}
ENTITIES = list(FIELDS)


def build_upsert(entity, **fields):
    payload = {"id": create_id(), "updatedAt": create_timestamp(), **FIELDS[entity], **fields}
    return {"entity": entity, "entityId": payload["id"], "op": "upsert", "payload": payload}


def build_edit(item, offset_ms, **fields):
    """Return `item` with `fields` changed, `offset_ms` after the default `updatedAt`."""
    payload = {**item["payload"], "updatedAt": create_timestamp(offset_ms), **fields}
    return {**item, "payload": payload}


def build_deletion(item):
    return {**item, "op": "delete", "payload": None}
