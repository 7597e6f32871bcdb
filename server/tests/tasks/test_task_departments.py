import pytest

from tests.support.accounts import create_department
from tests.support.api import assert_fields
from tests.support.tasks import assign_task, read_task, submit_task


@pytest.fixture
def audit(admin, unrelated_manager, template, department):
    """An audit of `department` by someone outside it."""
    return assign_task(admin, template, unrelated_manager, subjectDepartmentId=department["id"])


def test_report_keeps_a_task_where_it_was_done(admin, employee, template, department, task):
    submit_task(employee, task)

    admin.patch(f"/users/{employee.id}", departmentId=create_department(admin, "Bar")["id"])

    report = admin.get_json(f"/reports/templates/{template['id']}", departmentId=department["id"])
    assert report["completedCount"] == 1


def test_subjects_manager_cannot_read_an_unsubmitted_audit(manager, audit):
    assert manager.get(f"/tasks/{audit['id']}").status_code == 404


def test_subjects_manager_only_reads_a_submitted_audit(manager, unrelated_manager, audit):
    submit_task(unrelated_manager, audit)

    assert_fields(read_task(manager, audit), canReview=False, canManage=False)


def test_audit_score_stays_out_of_the_auditors_quality(unrelated_manager, audit):
    submit_task(unrelated_manager, audit, ["no"] * 4)

    assert unrelated_manager.get_json("/efficiency")["summary"]["efficiency"] == "100.0"
