"""The text and the recipients of an urgent mail."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, literal, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.core.mailer import join_details
from tickwell.models.organisations import Organisation
from tickwell.models.tasks import Task
from tickwell.models.tech_requests import TechRequest
from tickwell.models.users import User
from tickwell.tasks.findings import list_urgent_findings
from tickwell.tasks.queries import FULL_LOAD_OPTIONS
from tickwell.tech_requests.queries import TECH_REQUEST_LOAD_OPTIONS


@dataclass(frozen=True)
class AlertContent:
    subject: str
    lines: list[str]
    addresses_by_user_id: dict[UUID, str]


def find_manager_addresses(
    session: Session, *, org_id: UUID, author_id: UUID | None, department_id: UUID | None
) -> dict[UUID, str]:
    """The managers whose scope includes the author, and those of the department concerned."""
    observer_ids = scope.select_observer_ids(literal(org_id), select(literal(author_id, Uuid)))
    is_responsible = User.id.in_(observer_ids) | User.department_id.in_([department_id])
    managers = session.scalars(
        select(User)
        .join(Organisation)
        .where(is_responsible, User.is_manager, User.active, Organisation.active)
    )
    return {user.id: user.email for user in managers if user.email and user.id != author_id}


def describe_task(session: Session, task: Task) -> AlertContent:
    title = join_details(
        task.template_name, task.label, task.subject_department_name or task.department_name
    )
    lines = [
        f"- Failed: {join_details(finding.item.text, finding.answer.comment)}"
        for finding in list_urgent_findings(task)
    ]
    return AlertContent(
        f"Critical failure: {title}",
        [join_details(title, task.assignee_name), *lines],
        find_manager_addresses(
            session,
            org_id=task.org_id,
            author_id=task.submitter_id,
            department_id=task.reporting_department_id,
        ),
    )


def describe_tech_request(session: Session, request: TechRequest) -> AlertContent:
    return AlertContent(
        f"High-priority request: {join_details(request.title)}",
        [
            join_details(request.title, request.location, f"raised by {request.author_name}"),
            join_details(request.description),
        ],
        find_manager_addresses(
            session,
            org_id=request.org_id,
            author_id=request.author_id,
            department_id=request.department_id,
        ),
    )


def build_alert_content(session: Session, record_id: UUID) -> AlertContent:
    if task := session.get(Task, record_id, options=FULL_LOAD_OPTIONS):
        return describe_task(session, task)
    request = session.get_one(TechRequest, record_id, options=TECH_REQUEST_LOAD_OPTIONS)
    return describe_tech_request(session, request)
