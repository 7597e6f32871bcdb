import pytest

from tests.support.api import generate_id, parse_success
from tests.support.photos import post_photo
from tests.support.tasks import assign_task, build_item, create_template, read_task, submit_task


def accept_clean_submissions(manager, queue=None):
    queue = queue or manager.get_json("/reviews/queue")
    response = manager.post("/reviews/accept-clean", queueRevision=queue["revision"])
    return parse_success(response)["acceptedCount"]


def test_clean_submission_is_accepted_with_a_review(manager, employee, task):
    submit_task(employee, task)

    accept_clean_submissions(manager)

    record = read_task(manager, task)
    assert record["status"] == "accepted"
    assert record["reviews"][0]["submissionNumber"] == 1


@pytest.mark.parametrize(
    ("kind", "answer"),
    [
        ("yesno", "no"),
        ("text", "To be graded"),
        ("yesno", {"value": "yes", "photoIds": [generate_id()]}),
        ("yesno", None),
    ],
    ids=["failed item", "ungraded item", "pending photo", "below the pass mark"],
)
def test_submission_that_needs_attention_is_skipped(manager, employee, kind, answer):
    template = create_template(manager, items=[build_item(kind=kind, required=False)])
    submit_task(employee, assign_task(manager, template, employee), [answer])

    assert accept_clean_submissions(manager) == 0


def test_submission_is_clean_once_its_photos_are_uploaded(manager, employee, task):
    photo_id = generate_id()
    submit_task(employee, task, [{"value": "yes", "photoIds": [photo_id]}, "yes", "yes", "yes"])
    post_photo(employee, id=photo_id, taskId=task["id"])

    assert manager.get_json("/reviews/queue")["cleanCount"] == 1


def test_submission_that_arrives_after_the_confirmation_is_skipped(
    manager, employee, template, task
):
    submit_task(employee, task)
    confirmed_queue = manager.get_json("/reviews/queue")
    submit_task(employee, assign_task(manager, template, employee))

    assert accept_clean_submissions(manager, confirmed_queue) == 1


def test_submission_outside_the_staff_is_skipped(manager, unrelated_manager, employee, task):
    submit_task(employee, task)

    assert accept_clean_submissions(unrelated_manager, manager.get_json("/reviews/queue")) == 0
