"""One record of every kind, all belonging to `employee` and their `manager`."""

from tests.support.accounts import create_absence
from tests.support.api import generate_id, parse_success
from tests.support.photos import attach_photo_id, post_photo
from tests.support.shifts import build_shift_write
from tests.support.tasks import apply_write, assign_task, create_template, submit_task


def create_records(manager, employee, department):
    """Return the ids by the names that the API's paths use for them."""
    template = create_template(manager)
    task = assign_task(manager, template, employee, freq="daily")
    photo_id = attach_photo_id(employee, task)
    parse_success(post_photo(employee, id=photo_id, taskId=task["id"]))
    submit_task(employee, assign_task(manager, template, employee))
    tech_request = parse_success(employee.post("/requests", id=generate_id(), title="Leak"))
    return {
        "user_id": employee.id,
        "absence_id": create_absence(manager, employee, "2026-12-01")["id"],
        "manager_id": manager.id,
        "department_id": department["id"],
        "template_id": template["id"],
        "item_id": template["items"][0]["id"],
        "task_id": task["id"],
        "rule_id": task["recurrenceRuleId"],
        "photo_id": photo_id,
        "shift_id": apply_write(employee, build_shift_write(start="2027-01-07T06:00:00Z"))["id"],
        "request_id": tech_request["id"],
    }
