from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from psycopg import Cursor

from tests.support.factories import (
    ENTITIES,
    build_edit,
    build_upsert,
    create_samples,
)


@pytest.mark.parametrize("entity", ENTITIES)
def test_pushed_record_is_pulled_unchanged(coach, entity):
    item = build_upsert(entity)

    assert coach.push_items(item) == ["applied"]
    assert coach.pull_changes() == [item]


def test_each_rep_of_a_batch_keeps_its_own_samples(coach):
    samples = [create_samples(5000), "", "AAECAwQFBgc=", create_samples(2), ""]
    reps = [build_upsert("rep", samples=value) for value in samples]

    coach.push_items(*reps)

    assert coach.pull_changes() == reps


def test_results_are_in_item_order(coach):
    items = [build_upsert(entity) for entity in ("rep", "tag", "rep", "athlete")]

    assert coach.send_push(items).json()["results"] == [
        {"entityId": item["entityId"], "status": 200, "outcome": "applied", "detail": None}
        for item in items
    ]


def test_empty_push_has_no_results(coach):
    assert coach.push_items() == []


def test_newer_edit_wins(coach):
    athlete = build_upsert("athlete")
    edit = build_edit(athlete, 1, name="Newer", bodyMassKg=None)
    coach.push_items(athlete)

    assert coach.push_items(edit) == ["applied"]
    assert coach.pull_changes() == [edit]


@pytest.mark.parametrize("offset_ms", [-1, 0], ids=["older", "tie"])
def test_stored_copy_wins_unless_the_edit_is_newer(coach, offset_ms):
    athlete = build_upsert("athlete")
    coach.push_items(athlete)

    assert coach.push_items(build_edit(athlete, offset_ms, name="Other")) == ["superseded"]
    assert coach.pull_changes() == [athlete]


@pytest.mark.parametrize("offset_ms", [-1, 0], ids=["older", "tie"])
def test_superseded_tablet_pulls_the_stored_copy_again(coach, offset_ms):
    rep = build_upsert("rep")
    coach.push_items(rep)
    cursor = coach.get_cursor()

    coach.push_items(build_edit(rep, offset_ms, status="discarded"))

    assert coach.pull_changes(cursor) == [rep]


def test_repeated_push_changes_nothing(coach):
    items = [build_upsert(entity) for entity in ENTITIES]
    items.append(build_edit(items[0], 1, name="Edited"))
    coach.push_items(*items)
    changes, cursor = coach.pull_changes(), coach.get_cursor()

    assert set(coach.push_items(*items)) == {"superseded"}
    assert (coach.pull_changes(), coach.get_cursor()) == (changes, cursor)


def test_newest_of_several_items_with_one_id_wins(coach):
    tag = build_upsert("tag")
    edits = [build_edit(tag, offset, label=str(index)) for index, offset in enumerate([1, 3, 2, 3])]

    assert coach.push_items(*edits) == ["applied", "applied", "superseded", "superseded"]
    assert coach.pull_changes() == [edits[1]]


def test_newest_of_concurrent_edits_wins(coach):
    tag = build_upsert("tag")
    edits = [build_edit(tag, -index, label=str(index)) for index in range(30)]

    with ThreadPoolExecutor(10) as executor:
        list(executor.map(coach.push_items, edits))

    assert coach.pull_changes() == [edits[0]]


def test_future_timestamp_is_not_rewritten(coach):
    tag = build_upsert("tag", updatedAt="2099-12-31T23:59:59.999Z")

    coach.push_items(tag)

    assert coach.pull_changes() == [tag]


def test_rep_is_accepted_before_its_athlete(coach):
    athlete = build_upsert("athlete")
    rep = build_upsert("rep", athleteId=athlete["entityId"])

    coach.push_items(rep)
    coach.push_items(athlete)

    assert coach.pull_changes() == [rep, athlete]


def count_insert_statements(coach, rep_count):
    with patch.object(Cursor, "execute", autospec=True, side_effect=Cursor.execute) as execute:
        coach.push_items(*(build_upsert("rep") for _ in range(rep_count)))
    return sum("INSERT INTO reps" in str(call.args[1]) for call in execute.call_args_list)


def test_500_reps_are_written_with_one_statement(coach):
    assert count_insert_statements(coach, 500) == 1
