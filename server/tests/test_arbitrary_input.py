"""No input gives a 500, and whatever the server accepts, it returns unchanged."""

import base64
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.clients import EMAIL, PASSWORD
from tests.support.factories import (
    ENTITIES,
    build_deletion,
    build_edit,
    build_upsert,
    create_id,
)

# Examples share one coach. Each uses new record ids, so they do not affect each other.
SETTINGS = settings(
    max_examples=40,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

TEXT = st.text(st.characters() | st.sampled_from("\x00\ud800\udfff'\"\\%{}"))
TIMESTAMPS = st.builds(
    "{:%Y-%m-%dT%H:%M:%S.%f}{}".format,
    st.datetimes(),
    st.sampled_from(["", "Z", "+23:59", "-23:59"]),
)
SCALARS = st.none() | st.booleans() | st.integers() | st.floats() | TEXT | TIMESTAMPS
JSON_VALUES = st.recursive(
    SCALARS, lambda values: st.lists(values) | st.dictionaries(TEXT, values), max_leaves=4
)
FINITE_NUMBERS = st.floats(allow_nan=False, allow_infinity=False)
NAMES = st.text(st.characters(codec="utf-8", exclude_characters="\x00"), min_size=1, max_size=200)


def replace_one_value(data, mapping):
    return {**mapping, data.draw(st.sampled_from(list(mapping)) | TEXT): data.draw(JSON_VALUES)}


@pytest.mark.parametrize("entity", ENTITIES)
@SETTINGS
@given(data=st.data())
def test_any_field_value_is_applied_or_rejected(coach, entity, data):
    items = [build_upsert(entity) for _ in range(5)]
    items = [{**item, "payload": replace_one_value(data, item["payload"])} for item in items]

    assert set(coach.push_items(*items)) <= {"applied", "rejected"}


@SETTINGS
@given(value=JSON_VALUES)
def test_any_envelope_value_affects_only_its_item(coach, value):
    tag = build_upsert("tag")
    items = [{**item, field: value} for item in (tag, build_deletion(tag)) for field in item]

    assert coach.push_items(*items, value, build_upsert("rep"))[-1] == "applied"


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/login", {"email": EMAIL, "password": PASSWORD}),
        ("/auth/password-reset", {"email": EMAIL}),
        ("/auth/password-reset/confirm", {"email": EMAIL, "code": "1", "password": PASSWORD}),
        ("/sync/push", {"dataEpoch": 0, "items": []}),
    ],
)
def test_any_request_body_gives_no_server_error(coach, path, body):
    @SETTINGS
    @given(data=st.data())
    def check_request(data):
        assert coach.send_request("POST", path, replace_one_value(data, body)).status_code < 500

    check_request()


@SETTINGS
@given(since=st.text() | st.integers().map(str))
def test_any_cursor_gives_a_page_or_422(coach, since):
    assert coach.send_request("GET", f"/sync/pull?since={quote(since)}").status_code in {200, 422}


@SETTINGS
@given(data=st.data())
def test_any_valid_text_number_and_samples_are_pulled_unchanged(coach, data):
    name, number, samples = data.draw(st.tuples(NAMES, FINITE_NUMBERS, st.binary()))
    point = {"loadKg": number, "peakSpeedMs": number, "repId": create_id()}
    encoded_samples = base64.b64encode(samples * 8).decode()
    items = [
        build_upsert("rep", exerciseName=name, machineIds=[name], samples=encoded_samples),
        build_upsert("profile", slope=number, points=[point]),
    ]
    cursor = coach.get_cursor()

    coach.push_items(*items)

    assert coach.pull_changes(cursor) == items


@SETTINGS
@given(
    batches=st.lists(st.lists(st.none() | st.integers(0, 3), min_size=1), min_size=1, max_size=3)
)
def test_any_order_of_changes_ends_with_the_deletion_or_the_newest_edit(coach, batches):
    tag = build_upsert("tag")
    changes = {None: build_deletion(tag)} | {offset: build_edit(tag, offset) for offset in range(4)}
    offsets = {offset for batch in batches for offset in batch}
    cursor = coach.get_cursor()

    for batch in batches:
        coach.push_items(*(changes[offset] for offset in batch))

    assert coach.pull_changes(cursor) == [changes[None if None in offsets else max(offsets)]]
