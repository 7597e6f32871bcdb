"""Who holds a test's certificate."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_template
from tickwell.access.scope import Actor
from tickwell.access.task_scope import EXAMINATION_TYPES
from tickwell.core import limits
from tickwell.models.tasks import Task
from tickwell.models.users import NAME_SORT_KEY, User
from tickwell.reports.schemas import (
    Certification,
    CertificationList,
    CertificationQuery,
    CertificationStatus,
)
from tickwell.tasks.conditions import IS_CURRENT, IS_DONE, build_fillable_condition
from tickwell.tasks.examination_access import can_see_key
from tickwell.tasks.queries import select_summaries
from tickwell.tasks.schemas import TaskSummary


def compute_status(certificate: Task | None, now: datetime) -> CertificationStatus:
    if certificate is None:
        return CertificationStatus.NONE
    end = certificate.valid_until
    if end is None or end > now + timedelta(days=limits.CERTIFICATE_EXPIRING_DAYS):
        return CertificationStatus.VALID
    return CertificationStatus.EXPIRING if end > now else CertificationStatus.EXPIRED


def list_certifications(
    session: Session, *, actor: Actor, template_id: UUID, query: CertificationQuery, now: datetime
) -> CertificationList:
    template = get_template(session, actor=actor, template_id=template_id)
    attempts = select_summaries(actor).where(
        Task.template_id == template_id, Task.type.in_(EXAMINATION_TYPES)
    )
    passed_attempts = attempts.where(IS_CURRENT, Task.passed.is_(True)).order_by(Task.submitted_at)
    certificates = {task.assignee_id: task for task in session.scalars(passed_attempts)}
    is_pending = build_fillable_condition(now) | (IS_CURRENT & IS_DONE & Task.passed.is_(None))
    pending_attempts = {
        task.assignee_id: TaskSummary.from_record(task)
        for task in session.scalars(attempts.where(is_pending).order_by(Task.due_at.desc()))
    }

    def build_certification(user: User) -> Certification:
        certificate = certificates.get(user.id)
        status = compute_status(certificate, now)
        is_assignable = user.id not in pending_attempts and (
            user.id != actor.id or can_see_key(actor, template)
        )
        return Certification(
            id=user.id,
            display_name=user.display_name,
            status=status,
            certificate=TaskSummary.from_record(certificate) if certificate else None,
            pending_attempt=pending_attempts.get(user.id),
            needs_assignment=is_assignable and status is not CertificationStatus.VALID,
        )

    users = select(User).where(User.active, User.id.in_(scope.select_scope_ids(actor)))
    if query.department_id:
        users = users.where(User.department_id == query.department_id)
    return CertificationList(
        items=list(map(build_certification, session.scalars(users.order_by(*NAME_SORT_KEY))))
    )
