import pytest

from tests.support.api import generate_id, get_ids, parse_error, parse_field_errors
from tests.support.clock import START_TIME
from tests.support.photos import post_photo
from tests.support.tasks import apply_write, read_task
from tests.support.tech_requests import (
    build_note,
    build_tech_request_write,
    create_tech_request,
    patch_request,
)

EARLIER = "2027-01-08T06:00:00Z"


def push_earlier_change(user, request_id, **fields):
    return apply_write(user, build_tech_request_write(request_id, {"changedAt": EARLIER} | fields))


def test_request_created_offline_keeps_its_creation_time(employee):
    assert push_earlier_change(employee, generate_id(), title="Leak")["createdAt"] == EARLIER


def test_title_is_required(employee):
    assert parse_field_errors(employee.post("/requests", id=generate_id(), title=" ")) == {
        "title": "required"
    }


@pytest.mark.parametrize("status", ["done", "rejected"])
def test_closing_sets_closed_at(manager, tech_request, status):
    response = patch_request(manager, tech_request, status=status, notes=[build_note()])

    assert response.json()["closedAt"] == START_TIME


def test_reopening_clears_closed_at(manager, tech_request):
    patch_request(manager, tech_request, status="done")

    assert patch_request(manager, tech_request, status="new").json()["closedAt"] is None


def test_earlier_offline_status_loses(manager, coworker, tech_request):
    patch_request(manager, tech_request, status="rejected", notes=[build_note()])

    assert (
        push_earlier_change(coworker, tech_request["id"], status="in_progress")["status"]
        == "rejected"
    )


def test_author_edits_a_new_request(employee, tech_request):
    assert patch_request(employee, tech_request, title="Dripping tap").status_code == 200


def test_author_cannot_edit_a_started_request(employee, coworker, tech_request):
    patch_request(coworker, tech_request, status="in_progress")

    assert patch_request(employee, tech_request, title="Broken tap").status_code == 403


def test_manager_cannot_start_a_finished_request(manager, tech_request):
    patch_request(manager, tech_request, status="done")

    assert patch_request(manager, tech_request, status="in_progress").status_code == 403


def test_one_write_can_reopen_a_request_and_start_it(manager, tech_request):
    patch_request(manager, tech_request, status="done")
    changes = [{"status": "new"}, {"status": "in_progress"}]

    record = apply_write(manager, build_tech_request_write(tech_request["id"], *changes))

    assert record["status"] == "in_progress"


@pytest.mark.parametrize(
    "fields", [{"status": "rejected"}, {"title": "Mine"}, {"assigneeId": None}]
)
def test_assignee_can_only_start_and_finish(coworker, tech_request, fields):
    assert parse_error(patch_request(coworker, tech_request, **fields)) == (403, "forbidden")


def test_author_cannot_change_the_status(employee, tech_request):
    assert parse_error(patch_request(employee, tech_request, status="done")) == (403, "forbidden")


def test_unassigned_request_is_in_the_former_assignees_removed_ids(manager, coworker, tech_request):
    cursor = coworker.get_json("/sync")["cursor"]

    patch_request(manager, tech_request, assigneeId=None)

    assert coworker.get_json("/sync", since=cursor)["removedIds"] == [tech_request["id"]]


def test_every_manager_pulls_every_request(unrelated_manager, tech_request):
    assert get_ids(unrelated_manager.get_json("/sync")["requests"]) == [tech_request["id"]]


def test_task_lists_the_requests_raised_from_it(manager, employee, task):
    tech_request = create_tech_request(employee, taskId=task["id"], itemId=task["items"][0]["id"])

    assert read_task(manager, task)["requests"] == [tech_request]


def test_photo_is_visible_to_those_who_see_its_request(employee, coworker, unrelated_manager):
    photo_id = generate_id()
    post_photo(
        employee, id=photo_id, requestId=create_tech_request(employee, photoIds=[photo_id])["id"]
    )

    statuses = [
        user.get(f"/photos/{photo_id}").status_code for user in (unrelated_manager, coworker)
    ]

    assert statuses == [200, 404]


def test_request_of_others_is_not_in_an_employees_removed_ids(employee, coworker):
    cursor = coworker.get_json("/sync")["cursor"]

    create_tech_request(employee)

    assert coworker.get_json("/sync", since=cursor)["removedIds"] == []


def test_renaming_its_author_resends_an_open_request(manager, employee, coworker, tech_request):
    cursor = coworker.get_json("/sync")["cursor"]

    manager.patch(f"/users/{employee.id}", displayName="Eli Renamed")

    assert coworker.get_json("/sync", since=cursor)["requests"][0]["authorName"] == "Eli Renamed"
