from tests.support.api import assert_fields
from tests.support.tasks import assign_task, build_item, create_template, review_task, submit_task


def read_team_day(user):
    return user.get_json("/reports/team-day")


def submit_item(manager, employee, value, **item_fields):
    template = create_template(manager, items=[build_item(**item_fields)])
    return submit_task(employee, assign_task(manager, template, employee), [value])


def test_critical_failures_come_before_readings_out_of_range(manager, employee):
    submit_item(manager, employee, "14", kind="number", text="Milk fridge", max="5")
    submit_item(manager, employee, "no", text="Brakes work", critical=True)
    submit_item(manager, employee, "no", text="Floor is dry")

    urgent_tasks = read_team_day(manager)["urgentTasks"]

    assert [entry["findings"][0]["item"]["text"] for entry in urgent_tasks] == [
        "Brakes work",
        "Milk fridge",
    ]


def test_reviewed_task_is_no_longer_urgent(manager, employee):
    review_task(manager, submit_item(manager, employee, "no", critical=True), "accept")

    assert read_team_day(manager)["urgentTasks"] == []


def test_one_departments_day_is_grouped_by_template(manager, employee, coworker, template, task):
    submit_task(employee, task)
    assign_task(manager, template, coworker, dueAt="2027-01-08T07:00:00Z")

    [group] = read_team_day(manager)["groups"]

    assert_fields(group, id=template["id"], taskCount=2, doneCount=1, overdueCount=1)


def test_several_departments_day_is_grouped_by_department(admin, template, task):
    assign_task(admin, template, admin)

    assert {group["name"] for group in read_team_day(admin)["groups"]} == {"Kitchen", None}
