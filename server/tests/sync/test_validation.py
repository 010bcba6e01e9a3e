import math

import pytest

from tests.support.clients import get_error
from tests.support.factories import build_upsert, create_id, create_samples

INVALID_FIELDS = {
    "negative body mass": ("athlete", "bodyMassKg", -80),
    "number as text": ("athlete", "bodyMassKg", "65,5"),
    "fractional year": ("athlete", "birthYear", 2008.5),
    "empty name": ("athlete", "name", ""),
    "long name": ("athlete", "name", "a" * 201),
    "NUL": ("athlete", "name", "a\x00b"),
    "lone surrogate": ("athlete", "name", "a\ud83d"),
    "malformed id": ("athlete", "tagIds", ["1"]),
    "too many ids": ("athlete", "tagIds", [create_id()] * 1001),
    "no UTC offset": ("tag", "updatedAt", "2026-03-01T00:00:00"),
    "impossible date": ("tag", "updatedAt", "2026-02-30T00:00:00.000Z"),
    "year 1": ("tag", "updatedAt", "0001-01-01T00:00:00.000+14:00"),
    "year 9999": ("tag", "updatedAt", "9999-12-31T23:59:59.999-14:00"),
    "epoch number": ("tag", "updatedAt", 1772323200000),
    "unknown mode": ("exercise", "mode", "turbo"),
    "boolean as number": ("rep", "loadKg", True),
    "NaN": ("rep", "peakSpeedMs", math.nan),
    "infinity": ("profile", "l0", math.inf),
    "integer beyond a double": ("profile", "v0", 10**400),
    "no machine": ("rep", "machineIds", []),
    "invalid base64": ("rep", "samples", "not base64!"),
    "partial sample": ("rep", "samples", "AAAA"),
    "too many samples": ("rep", "samples", create_samples(200_001)),
}


def assert_rejected(coach, item, expected_detail):
    [result] = coach.send_push([item]).json()["results"]
    assert (result["status"], result["outcome"]) == (422, "rejected")
    assert result["detail"].startswith(expected_detail)


@pytest.mark.parametrize("case_name", INVALID_FIELDS)
def test_invalid_field_is_rejected_by_name(coach, case_name):
    entity, field, value = INVALID_FIELDS[case_name]

    assert_rejected(coach, build_upsert(entity, **{field: value}), f"payload.{field}")


@pytest.mark.parametrize(
    ("field", "value"),
    [("entity", "machine"), ("op", "merge"), ("entityId", "1"), ("payload", None)],
)
def test_invalid_envelope_is_rejected_by_name(coach, field, value):
    assert_rejected(coach, {**build_upsert("tag"), field: value}, f"{field}:")


def test_payload_id_must_equal_the_entity_id(coach):
    assert_rejected(coach, {**build_upsert("tag"), "entityId": create_id()}, "item: payload.id")


def test_rejected_result_names_its_record(coach):
    item = build_upsert("tag", label="")

    assert coach.send_push([item]).json()["results"][0]["entityId"] == item["entityId"]


def test_rejected_items_do_not_block_the_batch(coach):
    first, last = build_upsert("rep"), build_upsert("rep")

    outcomes = coach.push_items(first, build_upsert("rep", loadKg=math.nan), None, last)

    assert outcomes == ["applied", "rejected", "rejected", "applied"]
    assert coach.pull_changes() == [first, last]


def test_push_of_501_items_is_refused_and_stores_nothing(coach):
    response = coach.send_push([build_upsert("tag") for _ in range(501)])

    assert get_error(response) == (422, "invalid_request")
    assert coach.pull_changes() == []


def test_name_length_counts_code_points(coach):
    assert coach.push_items(build_upsert("athlete", name="🏃" * 200)) == ["applied"]


def test_absent_optional_fields_are_pulled_with_their_defaults(coach):
    session = build_upsert("session", name=None, kind="training", endedAt=None, exerciseIds=[])
    required_fields = ("id", "updatedAt", "status", "startedAt", "athleteIds")

    coach.push_items(
        {**session, "payload": {name: session["payload"][name] for name in required_fields}}
    )

    assert coach.pull_changes() == [session]


def test_timestamp_with_an_offset_is_pulled_in_utc(coach):
    coach.push_items(build_upsert("tag", updatedAt="2026-03-01T23:00:00.123999+23:00"))

    assert coach.pull_changes()[0]["payload"]["updatedAt"] == "2026-03-01T00:00:00.123Z"
