import pytest

from tests.support.api import assert_fields, generate_id, parse_field_errors
from tests.support.photos import post_photo
from tests.support.tasks import apply_write
from tests.support.tech_requests import build_note, build_tech_request_write, patch_request

LATER = "2027-01-08T09:00:00Z"


def push_notes(user, tech_request, *notes):
    return apply_write(user, build_tech_request_write(tech_request["id"], notes=notes))


def read_activity(user, tech_request):
    return user.get_json(f"/requests/{tech_request['id']}")["activity"]


def test_activity_lists_each_step_with_its_author(coworker, tech_request):
    patch_request(coworker, tech_request, status="done", notes=[build_note()])

    assert [
        (entry["kind"], entry["author"]["name"]) for entry in read_activity(coworker, tech_request)
    ] == [
        ("raised", "Eli Employee"),
        ("assigned", "Mara Manager"),
        ("status", "Cal Coworker"),
        ("note", "Cal Coworker"),
    ]


def test_notes_of_two_phones_are_both_kept_in_time_order(clock, employee, coworker, tech_request):
    clock.set_time(LATER)
    push_notes(employee, tech_request, build_note(text="Second", createdAt=LATER))

    activity = push_notes(coworker, tech_request, build_note(text="First"))["activity"]

    assert [entry["text"] for entry in activity[2:]] == ["First", "Second"]


def test_repeated_note_is_stored_once(coworker, tech_request):
    note = build_note()
    activity = push_notes(coworker, tech_request, note)["activity"]

    assert push_notes(coworker, tech_request, note)["activity"] == activity


@pytest.mark.parametrize("fields", [{"status": "rejected"}, {"notes": [build_note(text=" ")]}])
def test_note_with_content_is_required(manager, tech_request, fields):
    assert parse_field_errors(patch_request(manager, tech_request, **fields)) == {
        "notes": "required"
    }


def test_author_sees_the_photo_of_the_assignees_note(employee, coworker, tech_request):
    photo_id = generate_id()
    push_notes(coworker, tech_request, build_note(photoIds=[photo_id]))

    post_photo(coworker, id=photo_id, requestId=tech_request["id"])

    assert employee.get(f"/photos/{photo_id}").status_code == 200


def test_only_its_author_uploads_a_notes_photo(employee, coworker, tech_request):
    photo_id = generate_id()
    push_notes(coworker, tech_request, build_note(photoIds=[photo_id]))

    assert post_photo(employee, id=photo_id, requestId=tech_request["id"]).status_code == 422


@pytest.mark.parametrize("statuses", [["in_progress"], ["done", "new"]])
def test_stale_copy_does_not_reopen_a_finished_request(manager, coworker, tech_request, statuses):
    patch_request(coworker, tech_request, status="done")
    changes = [{"status": status} for status in statuses]
    write = build_tech_request_write(
        tech_request["id"], *changes, baseRevision=tech_request["revision"]
    )

    record = apply_write(manager, write)

    assert record["status"] == "done"
    assert_fields(record["activity"][-1], status=statuses[-1], isApplied=False)


def test_former_assignees_queued_work_is_kept_in_the_activity(manager, coworker, tech_request):
    patch_request(manager, tech_request, assigneeId=manager.id)

    apply_write(
        coworker,
        build_tech_request_write(tech_request["id"], {"status": "done"}, notes=[build_note()]),
    )

    status_entry, note = read_activity(manager, tech_request)[-2:]
    assert (status_entry["isApplied"], note["text"]) == (False, "Part ordered")


def test_deactivating_the_assignee_marks_the_request(manager, coworker, tech_request):
    cursor = manager.get_json("/sync")["cursor"]

    manager.patch(f"/users/{coworker.id}", active=False)

    assert manager.get_json("/sync", since=cursor)["requests"][0]["isAssigneeDeactivated"]
