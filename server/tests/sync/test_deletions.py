from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.factories import ENTITIES, build_deletion, build_edit, build_upsert, create_id

CHILD_ENTITIES = ["target", "rep", "profile"]


@pytest.fixture
def athlete(coach):
    item = build_upsert("athlete")
    coach.push_items(item)
    return item


@pytest.fixture
def rep(coach, athlete):
    item = build_upsert("rep", athleteId=athlete["entityId"])
    coach.push_items(item)
    return item


@pytest.mark.parametrize("entity", ENTITIES)
def test_deleted_record_is_pulled_without_content(coach, entity):
    item = build_upsert(entity)
    coach.push_items(item)

    assert coach.push_items(build_deletion(item)) == ["deleted"]
    assert coach.pull_changes() == [build_deletion(item)]


def test_deletion_outranks_a_newer_edit(coach, athlete):
    coach.push_items(build_deletion(athlete))

    assert coach.push_items(build_edit(athlete, 10**12, name="Renamed")) == ["deleted"]
    assert coach.pull_changes() == [build_deletion(athlete)]


def test_deletion_of_an_unknown_id_blocks_its_later_upload(coach):
    tag = build_upsert("tag")
    coach.push_items(build_deletion(tag))

    assert coach.push_items(tag) == ["deleted"]


def test_deletion_outranks_edits_around_it_in_the_batch(coach):
    tag = build_upsert("tag")

    assert coach.push_items(tag, build_deletion(tag), build_edit(tag, 1)) == ["deleted"] * 3
    assert coach.pull_changes() == [build_deletion(tag)]


def test_repeated_deletion_changes_nothing(coach, athlete, rep):
    deletions = [build_deletion(item) for item in (athlete, rep, athlete)]
    coach.push_items(*deletions)
    cursor = coach.get_cursor()

    assert coach.push_items(*deletions) == ["deleted"] * 3
    assert coach.get_cursor() == cursor


def test_deletion_does_not_affect_another_entity_with_the_same_id(coach):
    tag = build_upsert("tag")
    coach.push_items(build_deletion(tag))
    rep = build_upsert("rep", id=tag["entityId"], athleteId=tag["entityId"])

    assert coach.push_items(rep) == ["applied"]


@pytest.mark.parametrize("entity", CHILD_ENTITIES)
def test_deleting_an_athlete_deletes_only_their_children(coach, athlete, entity):
    child, unrelated = build_upsert(entity, athleteId=athlete["entityId"]), build_upsert(entity)
    coach.push_items(child, unrelated)

    coach.push_items(build_deletion(athlete))

    assert coach.pull_changes() == [unrelated, build_deletion(athlete), build_deletion(child)]


@pytest.mark.usefixtures("rep")
def test_deleting_an_athlete_leaves_no_content_in_the_database(coach, athlete, execute_sql):
    coach.push_items(build_deletion(athlete))

    assert execute_sql("SELECT id FROM athletes UNION SELECT id FROM reps") == []


@pytest.mark.parametrize("entity", CHILD_ENTITIES)
def test_late_child_of_a_deleted_athlete_is_deleted(coach, athlete, entity):
    child = build_upsert(entity, athleteId=athlete["entityId"])
    coach.push_items(build_deletion(athlete))

    assert coach.push_items(child) == ["deleted"]
    assert coach.pull_changes() == [build_deletion(athlete), build_deletion(child)]


@pytest.mark.parametrize("step", [1, -1], ids=["move first", "deletion first"])
def test_rep_moved_in_the_push_that_deletes_its_athlete_survives(coach, rep, step):
    deletion = build_deletion(build_upsert("athlete", id=rep["payload"]["athleteId"]))
    move = build_edit(rep, 1, athleteId=create_id())

    coach.push_items(*[move, deletion][::step])

    assert coach.pull_changes() == [move, deletion]


def test_rep_moved_to_a_deleted_athlete_is_deleted(coach, athlete):
    rep = build_upsert("rep")
    coach.push_items(rep, build_deletion(athlete))

    assert coach.push_items(build_edit(rep, 1, athleteId=athlete["entityId"])) == ["deleted"]
    assert coach.pull_changes() == [build_deletion(athlete), build_deletion(rep)]


def test_stale_copy_that_names_a_deleted_athlete_does_not_delete_a_moved_rep(coach, athlete, rep):
    move = build_edit(rep, 1, athleteId=create_id())
    coach.push_items(move, build_deletion(athlete))

    assert coach.push_items(rep) == ["superseded"]
    assert move in coach.pull_changes()


def test_late_rep_that_the_same_push_moves_to_another_athlete_survives(coach, athlete):
    coach.push_items(build_deletion(athlete))
    rep = build_upsert("rep", athleteId=athlete["entityId"])
    move = build_edit(rep, 1, athleteId=create_id())

    assert coach.push_items(rep, move) == ["applied", "applied"]
    assert move in coach.pull_changes()


def test_reps_pushed_concurrently_with_the_athlete_deletion_are_deleted(coach, athlete):
    items = [build_upsert("rep", athleteId=athlete["entityId"]) for _ in range(30)]
    items.insert(15, build_deletion(athlete))

    with ThreadPoolExecutor(10) as executor:
        list(executor.map(coach.push_items, items))

    assert [change["op"] for change in coach.pull_changes()] == ["delete"] * 31


def test_deleting_an_exercise_keeps_its_reps(coach, rep):
    coach.push_items(build_deletion(build_upsert("exercise", id=rep["payload"]["exerciseId"])))

    assert rep in coach.pull_changes()
