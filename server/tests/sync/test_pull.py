import pytest

from tests.support.clients import get_error
from tests.support.factories import (
    ENTITIES,
    build_deletion,
    build_edit,
    build_upsert,
    create_samples,
)
from towline_server import database
from towline_server.auth import tokens
from towline_server.sync import pages
from towline_server.sync.schemas import PullResponse


def test_new_account_has_an_empty_page(coach):
    page = coach.pull_page()

    assert page.pop("serverTime").endswith("Z")
    assert page == {"changes": [], "cursor": 0, "hasMore": False, "dataEpoch": 0}


def test_page_conforms_exactly_to_the_response_model(coach):
    items = [build_upsert(entity, samples="") for entity in ENTITIES]
    coach.push_items(*items, build_deletion(build_upsert("rep")))

    page = coach.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_pull_returns_only_changes_after_the_cursor(coach):
    rep = build_upsert("rep")
    coach.push_items(build_upsert("rep"))
    cursor = coach.get_cursor()

    coach.push_items(rep)

    assert coach.pull_changes(cursor) == [rep]


def test_changes_of_all_entities_are_in_commit_order(coach):
    items = [build_upsert(entity) for entity in ("rep", "athlete", "rep", "tag")]
    items.insert(2, build_deletion(build_upsert("group")))
    for item in items:
        coach.push_items(item)

    assert coach.pull_changes() == items


def test_number_keeps_all_17_significant_digits(coach):
    rep = build_upsert("rep", peakSpeedMs=0.30000000000000004)
    coach.push_items(rep)

    assert coach.pull_changes() == [rep]


def test_page_holds_about_512_kb(coach):
    coach.push_items(*(build_upsert("rep", samples=create_samples(1665)) for _ in range(40)))

    response = coach.send_request("GET", "/sync/pull")

    assert len(response.content) == pytest.approx(512 * 1024, rel=0.04)


def test_pages_return_every_record_once(coach):
    reps = [build_upsert("rep", samples=create_samples(10_000)) for _ in range(12)]
    deletions = [build_deletion(build_upsert("tag")) for _ in range(500)]
    coach.push_items(*reps)
    coach.push_items(*deletions)

    pulled_ids = [change["entityId"] for change in coach.pull_changes()]

    assert sorted(pulled_ids) == sorted(item["entityId"] for item in reps + deletions)


def test_record_larger_than_a_page_has_its_own_page(coach):
    reps = [build_upsert("rep", samples=create_samples(count)) for count in (1, 200_000, 1)]
    coach.push_items(*reps)

    assert [page["changes"] for page in coach.pull_pages()] == [[rep] for rep in reps]


def test_page_skips_revisions_that_no_record_has(coach, execute_sql):
    rep = build_upsert("rep")
    execute_sql("UPDATE coaches SET revision = 2000")
    coach.push_items(rep)

    assert coach.pull_page()["changes"] == [rep]


def test_page_is_read_from_one_snapshot(coach, monkeypatch):
    rep = build_upsert("rep")
    coach.push_items(rep)

    def commit_after_first_statement(*arguments):
        monkeypatch.undo()
        cursor = database.execute_sql(*arguments)
        coach.push_items(build_edit(rep, 1, status="discarded"))
        return cursor

    for module in (tokens, pages):
        monkeypatch.setattr(module, "execute_sql", commit_after_first_statement)

    page = coach.pull_page()
    assert (page["changes"], page["cursor"]) == ([rep], 1)
    assert coach.get_cursor() == 2


def test_pull_that_loses_its_connection_answers_503(coach, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(pages, "SELECT_PAGE", "SELECT pg_terminate_backend(pg_backend_pid())")
        response = coach.send_request("GET", "/sync/pull")

    assert get_error(response) == (503, "database_unavailable")
    assert coach.pull_changes() == []


def test_cursor_beyond_the_last_revision_is_corrected(coach):
    coach.push_items(build_upsert("rep"))

    assert coach.pull_page(2**53 - 1)["cursor"] == 1


@pytest.mark.parametrize("since", ["", "-1", "1.5", "abc", "%00", "2026-01-01", 2**63])
def test_malformed_cursor_answers_422(coach, since):
    response = coach.send_request("GET", f"/sync/pull?since={since}")

    assert get_error(response) == (422, "invalid_request")
