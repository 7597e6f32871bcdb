from datetime import date, datetime, time
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Integer, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.core.database import Base
from tickwell.models.departments import Department
from tickwell.models.organisations import Organisation
from tickwell.models.templates import Template
from tickwell.models.users import User


class Frequency(StrEnum):
    NONE = auto()
    DAILY = auto()
    WEEKLY = auto()
    MONTHLY = auto()


class CompletionMode(StrEnum):
    ALL = auto()
    ANY = auto()


class RecurrenceRule(Base):
    __tablename__ = "recurrence_rules"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    # The rule assigns only users who are in its owner's current scope.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    template_id: Mapped[UUID] = mapped_column(ForeignKey("templates.id"))
    assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    completion_mode: Mapped[CompletionMode]
    label: Mapped[str]

    freq: Mapped[Frequency]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    start_date: Mapped[date]
    due_time: Mapped[time]

    active: Mapped[bool] = mapped_column(default=True)
    ended_at: Mapped[datetime | None]
    # The latest occurrence that has tasks, and when the job must look at the rule again.
    occurrence_date: Mapped[date]
    next_run_at: Mapped[datetime] = mapped_column(index=True)

    organisation: Mapped[Organisation] = relationship(lazy="raise", viewonly=True)
    owner: Mapped[User] = relationship(lazy="raise", viewonly=True)
    template: Mapped[Template] = relationship(lazy="raise", viewonly=True)
    department: Mapped[Department | None] = relationship(lazy="raise", viewonly=True)
