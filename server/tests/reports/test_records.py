from tests.support.accounts import create_department
from tests.support.api import assert_fields, get_ids
from tests.support.recurrence import create_rule
from tests.support.reports import list_records, read_report
from tests.support.tasks import (
    assign_task,
    build_item,
    create_template,
    list_tasks,
    review_task,
    submit_task,
)

FEBRUARY = {"period": "month", "date": "2027-02-01"}


def test_month_of_three_readings_a_day_matches_the_figures_worked_by_hand(
    manager, employee, run_job_at
):
    """2, 3 and 4 °C each day, but 14 °C at noon on the 10th and none on the 20th's morning."""
    template = create_template(
        manager, type="log", items=[build_item(kind="number", min="1", max="5")]
    )
    run_job_at("2027-01-31T20:00:00Z")
    create_rule(
        manager,
        template,
        employee,
        dueAt="2027-02-01T08:00:00",
        dueTimes=["08:00", "12:00", "18:00"],
    )
    exceptions = {(10, "3"): "14", (20, "2"): None}
    for day in range(1, 29):
        run_job_at(f"2027-02-{day:02}T20:00:00Z")
        tasks = list_tasks(employee, template, dueDate=f"2027-02-{day:02}")
        for task, usual_value in zip(tasks, "234", strict=True):
            if value := exceptions.get((day, usual_value), usual_value):
                submit_task(employee, task, [value], at=task["dueAt"])

    report, records = (
        read_report(manager, template, **FEBRUARY),
        list_records(manager, template, **FEBRUARY),
    )

    assert_fields(
        report, taskCount=84, completedCount=83, missedCount=1, findingCount=1, onTimePct="98.8"
    )
    # 28 * 9 + 11 - 2 = 261, and 261 / 83 = 3.14.
    assert_fields(report["items"][0]["statistics"], min="2", mean="3.14", max="14")
    assert len(records) == 84
    assert sum(int(answer["value"]) for record in records for answer in record["keyAnswers"]) == 261
    assert [
        (record["dueAt"], record["missed"])
        for record in list_records(manager, template, problemsOnly=True, **FEBRUARY)
    ] == [("2027-02-20T07:00:00Z", True), ("2027-02-10T11:00:00Z", False)]


def test_open_task_is_no_record(manager, template, task):
    assert list_records(manager, template) == []


def test_returned_task_keeps_its_row(manager, employee, template, task):
    review_task(manager, submit_task(employee, task), "return")

    assert [record["status"] for record in list_records(manager, template)] == ["returned"]


def test_label_filter_ignores_case(manager, employee, template, task):
    submit_task(employee, task)
    labelled = submit_task(employee, assign_task(manager, template, employee, label="Truck 2"))

    assert get_ids(list_records(manager, template, label="truck 2")) == [labelled["id"]]


def test_item_filter_lists_the_records_in_which_it_failed(manager, employee, template, task):
    submit_task(employee, task, ["no", "yes", "yes", "yes"])
    submit_task(employee, assign_task(manager, template, employee), ["yes", "no", "yes", "yes"])

    assert get_ids(list_records(manager, template, failedItemId=task["items"][0]["id"])) == [
        task["id"]
    ]


def test_early_submission_is_in_the_period_in_which_it_was_sent(manager, employee, template):
    task = submit_task(
        employee, assign_task(manager, template, employee, dueAt="2027-02-01T12:00:00Z")
    )

    assert get_ids(list_records(manager, template, period="month")) == [task["id"]]


def test_record_stays_with_its_department_when_its_author_moves(
    admin, employee, department, template, task
):
    submit_task(employee, task)

    admin.patch(f"/users/{employee.id}", departmentId=create_department(admin, "Bar")["id"])

    assert get_ids(list_records(admin, template, departmentId=department["id"])) == [task["id"]]


def test_readings_at_one_time_keep_their_extremes(manager, employee):
    item = build_item(kind="number", max="5")
    template = create_template(manager, type="log", items=[item])
    for value in ("2", "3", "4", "14"):
        submit_task(employee, assign_task(manager, template, employee), [value])

    groups = manager.get_items(f"/reports/templates/{template['id']}/readings", itemId=item["id"])

    assert {(group["min"], group["max"], group["failed"]) for group in groups} == {
        ("2", "4", False),
        ("14", "14", True),
    }


def test_overview_has_each_forms_completion_and_findings(manager, employee, template, task):
    submit_task(employee, task, ["no", "yes", "yes", "yes"])

    [overview] = manager.get_items("/reports/templates")

    assert_fields(overview, templateId=template["id"], completedCount=1, findingCount=1)
