import pytest

from tests.support.factories import ENTITIES, build_deletion, build_edit, build_upsert


def test_coach_cannot_pull_the_records_of_another(coach, other_coach):
    own_items = [build_upsert(entity) for entity in ENTITIES]
    other_coach.push_items(*map(build_upsert, ENTITIES))
    coach.push_items(*own_items)

    assert coach.pull_changes() == own_items


@pytest.mark.parametrize("offset_ms", [-1, 1])
def test_two_coaches_can_use_the_same_id(coach, other_coach, offset_ms):
    athlete = build_upsert("athlete")
    edit = build_edit(athlete, offset_ms, name="Other")

    coach.push_items(athlete)
    other_coach.push_items(edit)

    assert (coach.pull_changes(), other_coach.pull_changes()) == ([athlete], [edit])


def test_deletion_and_its_cascade_do_not_affect_another_coach(coach, other_coach):
    athlete = build_upsert("athlete")
    earlier_rep, later_rep = (build_upsert("rep", athleteId=athlete["entityId"]) for _ in range(2))
    coach.push_items(athlete, earlier_rep)

    other_coach.push_items(build_deletion(athlete))
    coach.push_items(later_rep)

    assert coach.pull_changes() == [athlete, earlier_rep, later_rep]


def test_coach_id_in_a_payload_is_ignored(coach, other_coach):
    tag = build_upsert("tag")

    coach.push_items(build_edit(tag, 0, coachId=other_coach.id, coach_id=other_coach.id))

    assert (coach.pull_changes(), other_coach.pull_changes()) == ([tag], [])
