import re

import pytest

from tests.support.clients import EMAIL
from tests.support.factories import build_upsert


@pytest.mark.parametrize("is_subscribed", [True, False])
def test_subscription_reports_the_stored_state(create_coach, is_subscribed):
    coach = create_coach(EMAIL, is_subscribed=is_subscribed)

    assert coach.send_request("GET", "/subscription").json()["active"] is is_subscribed


def test_check_time_is_utc_with_milliseconds(coach):
    checked_at = coach.send_request("GET", "/subscription").json()["checkedAt"]

    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", checked_at)


def test_lapsed_coach_can_sync_and_request_deletion(create_coach):
    coach, rep = create_coach(EMAIL, is_subscribed=False), build_upsert("rep")

    assert coach.push_items(rep) == ["applied"]
    assert coach.pull_changes() == [rep]
    assert coach.delete_data().status_code == 202
