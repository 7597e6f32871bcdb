import pytest

from tests.support.accounts import create_department
from tests.support.api import assert_fields
from tests.support.reports import read_report
from tests.support.shifts import build_shift_write
from tests.support.tasks import (
    apply_write,
    assign_task,
    build_item,
    create_template,
    put_template,
    review_task,
    submit_task,
)

THURSDAY = "2027-01-07T17:00:00Z"


def get_spread(item_report):
    return {entry["value"]: entry["count"] for entry in item_report["spread"]}


@pytest.fixture
def report_answers(manager, employee):
    """Submit one task for each answer to a single item, and return that item's report."""

    def build_item_report(answers, **item_fields):
        template = create_template(manager, items=[build_item(required=False, **item_fields)])
        for answer in answers:
            submit_task(employee, assign_task(manager, template, employee), [answer])
        return read_report(manager, template)["items"][0]

    return build_item_report


def test_summary_covers_on_time_late_and_missed_tasks(manager, employee, template, task):
    submit_task(employee, task)
    submit_task(employee, assign_task(manager, template, employee, dueAt=THURSDAY), ["no"] * 4)
    assign_task(manager, template, employee, dueAt=THURSDAY)

    report = read_report(manager, template)

    assert_fields(report, completionPct="66.7", onTimePct="33.3", averageScorePct="50.0")


def test_worst_item_comes_first(manager, employee, template, task):
    submit_task(employee, task, ["yes", "yes", "no", "yes"])

    assert read_report(manager, template)["items"][0]["id"] == template["items"][2]["id"]


def test_failure_rate_excludes_empty_and_not_applicable_answers(report_answers):
    answers = ["yes", "no", None, {"value": "no", "notApplicable": True}]

    assert report_answers(answers, allowNotApplicable=True)["failurePct"] == "50.0"


def test_ratings_are_spread_over_all_five_values(report_answers):
    assert get_spread(report_answers("554", kind="score5")) == {
        "5": 2,
        "4": 1,
        "3": 0,
        "2": 0,
        "1": 0,
    }


def test_readings_have_minimum_mean_and_maximum(report_answers):
    statistics = report_answers(["-19.5", "-9", "10"], kind="number")["statistics"]

    assert_fields(statistics, min="-19.5", mean="-6.17", max="10")


def test_money_total_is_exact(report_answers):
    statistics = report_answers(["0.10", "0.20", "999999999999.99"], kind="money")["statistics"]

    assert statistics["total"] == "1000000000000.29"


def test_choice_is_followed_by_its_text_across_versions(manager, employee):
    item = build_item(kind="choice", options=["Red", "Blue"])
    template = create_template(manager, items=[item])
    submit_task(employee, assign_task(manager, template, employee), ["0"])
    put_template(manager, template, items=[item | {"options": ["Blue", "Red"]}])
    submit_task(employee, assign_task(manager, template, employee), ["1"])

    assert get_spread(read_report(manager, template)["items"][0]) == {"Blue": 0, "Red": 2}


def test_removed_items_are_marked_as_not_current(manager, employee, template, task):
    submit_task(employee, task)
    put_template(manager, template, items=template["items"][:3])

    items = read_report(manager, template)["items"]

    assert [item["isCurrent"] for item in items] == [True, True, True, False]


def test_item_whose_kind_changed_is_reported_once_per_kind(manager, employee, template, task):
    submit_task(employee, task)
    put_template(manager, template, items=[template["items"][0] | {"kind": "number"}])

    items = read_report(manager, template)["items"]

    assert [item["kind"] for item in items if item["id"] == template["items"][0]["id"]] == [
        "number",
        "yesno",
    ]


def test_returned_task_is_excluded(manager, employee, template, task):
    review_task(manager, submit_task(employee, task), "return")

    assert read_report(manager, template)["items"][0]["answerCount"] == 0


def test_tasks_outside_the_scope_are_excluded(unrelated_manager, employee, template, task):
    submit_task(employee, task)

    assert read_report(unrelated_manager, template)["responseCount"] == 0


def test_unparsed_number_in_an_examination_is_a_failure_without_a_value(manager, employee):
    template = create_template(manager, type="test", items=[build_item(kind="number", min="20")])
    submit_task(employee, assign_task(manager, template, employee), ["20 s"])

    [item_report] = read_report(manager, template)["items"]

    assert_fields(item_report, failedCount=1, statistics=None)


def test_department_filter_excludes_other_departments(admin, employee, template, task):
    submit_task(employee, task)
    department = create_department(admin, "Bar")

    assert read_report(admin, template, departmentId=department["id"])["responseCount"] == 0


def test_team_day_counts_the_scopes_work(manager, employee, template, task):
    submit_task(employee, assign_task(manager, template, employee))
    assign_task(manager, template, employee, dueAt=THURSDAY)
    apply_write(employee, build_shift_write(start=THURSDAY))

    assert_fields(
        manager.get_json("/reports/team-day"),
        doneCount=1,
        openCount=1,
        todayCount=2,
        missedCount=0,
        overdueCount=1,
        reviewCount=1,
        onShiftCount=1,
        flaggedShiftCount=0,
        peopleCount=2,
    )


@pytest.mark.parametrize(
    ("fields", "expected_total"),
    [
        ({"kind": "number"}, None),
        ({"kind": "number", "totalled": True}, "3.00"),
        ({"kind": "money", "totalled": False}, None),
    ],
)
def test_item_says_whether_it_is_totalled(report_answers, fields, expected_total):
    assert report_answers(["1.00", "2.00"], **fields)["statistics"]["total"] == expected_total


def test_mean_is_never_negative_zero(report_answers):
    assert report_answers(["-0.01", "0", "0"], kind="number")["statistics"]["mean"] == "0.00"


def test_item_has_its_section_and_says_if_it_is_critical(report_answers):
    assert_fields(
        report_answers(["no"], section="Cold room", critical=True),
        section="Cold room",
        critical=True,
    )


def test_summary_counts_the_failed_forms(manager, employee, template, task):
    submit_task(employee, task, ["no"] * 4)

    assert_fields(read_report(manager, template), failedCount=1, findingCount=4)
