import json
from pathlib import Path

import pytest

from tests.support.api import assert_fields, get_ids, parse_error, parse_field_errors
from tests.support.tasks import (
    build_item,
    build_template,
    create_template,
    post_assignment,
    put_template,
    submit_task,
)


@pytest.fixture
def draft(manager):
    return create_template(manager, status="draft")


def test_saving_a_draft_creates_no_version(manager, draft):
    assert put_template(manager, draft, name="Renamed").json()["version"] == 0


def test_publishing_a_draft_creates_version_1(manager, draft):
    assert put_template(manager, draft, status="published").json()["version"] == 1


def test_repeated_publish_raises_the_version_once(manager, template):
    put_template(manager, template, name="Closing")

    assert put_template(manager, template, name="Closing").json()["version"] == 2


def test_repeated_create_returns_the_existing_template(manager, template):
    assert create_template(manager, id=template["id"]) == template


def test_edit_of_a_stale_revision_is_a_conflict(admin, manager, template):
    put_template(admin, template, name="Admin's edit")

    response = put_template(manager, template, name="Manager's edit")

    assert parse_error(response) == (409, "stale_revision")


def test_task_is_scored_by_the_items_of_its_version(manager, employee, template, task):
    put_template(manager, template, items=template["items"][:3])

    assert submit_task(employee, task, ["yes", "yes", "yes", "no"])["scorePct"] == "75.0"


def test_reordered_items_reach_another_phone_in_order(admin, manager):
    first, second, third = (build_item(text=text) for text in "ABC")
    template = create_template(manager, items=[first, second, third])

    put_template(manager, template, items=[third, first, second])

    items = admin.get_json("/sync")["templates"][0]["items"]
    assert [(item["order"], item["text"]) for item in items] == [(0, "C"), (1, "A"), (2, "B")]


def test_type_is_fixed_once_published(manager, template):
    response = put_template(manager, template, type="audit")

    assert parse_field_errors(response) == {"type": "type_fixed"}


def test_published_template_cannot_become_a_draft(manager, template):
    response = put_template(manager, template, status="draft")

    assert parse_error(response) == (409, "template_status_conflict")


def test_template_without_items_cannot_be_published(manager):
    response = manager.post("/templates", **build_template(items=[]))

    assert parse_field_errors(response) == {"items": "no_items"}


def test_item_ids_must_be_unique(manager):
    response = manager.post("/templates", **build_template(items=[build_item()] * 2))

    assert parse_field_errors(response) == {"items": "duplicate_id"}


def test_more_than_500_items_are_rejected(manager):
    items = [build_item() for _ in range(501)]

    response = manager.post("/templates", **build_template(items=items))

    assert parse_field_errors(response) == {"items": "too_long"}


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"text": "  "}, {"items.0.text": "string_too_short"}),
        ({"points": 1001}, {"items.0.points": "less_than_equal"}),
        ({"correctOption": 2}, {"items.0.correctOption": "unknown_option"}),
        ({"kind": "choice", "options": ["A"]}, {"items.0.options": "too_few_options"}),
        ({"kind": "number", "min": "5", "max": "1"}, {"items.0.max": "empty_range"}),
        ({"kind": "number", "min": "1e3"}, {"items.0.min": "string_pattern_mismatch"}),
    ],
)
def test_invalid_item_names_its_field(manager, fields, expected_errors):
    response = manager.post("/templates", **build_template(items=[build_item(**fields)]))

    assert parse_field_errors(response) == expected_errors


def test_archived_template_cannot_be_assigned(manager, employee, template):
    manager.post(f"/templates/{template['id']}/archive")

    response = post_assignment(manager, template, employee)

    assert parse_error(response) == (409, "template_status_conflict")


def test_task_of_an_archived_template_stays_fillable(manager, employee, template, task):
    manager.post(f"/templates/{template['id']}/archive")

    assert submit_task(employee, task)["status"] == "submitted"


def test_restore_publishes_the_same_version(manager, template):
    manager.post(f"/templates/{template['id']}/archive")

    restored = manager.post(f"/templates/{template['id']}/restore").json()

    assert_fields(restored, status="published", version=1)


def test_only_a_draft_can_be_deleted(manager, template, draft):
    manager.delete(f"/templates/{draft['id']}")
    manager.delete(f"/templates/{template['id']}")

    assert get_ids(manager.get_items("/templates")) == [template["id"]]


def test_draft_keeps_a_new_empty_section(manager):
    draft = create_template(manager, status="draft")

    assert put_template(manager, draft, sectionNames=["", "Yard"]).json()["sectionNames"] == [
        "",
        "Yard",
    ]


@pytest.mark.parametrize(
    "path", sorted(Path(__file__).parents[3].glob("src/config/examples/*.json"))
)
def test_example_can_be_published(manager, path):
    assert create_template(manager, **json.loads(path.read_text(encoding="utf-8")))["version"] == 1
