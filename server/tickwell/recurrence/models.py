from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ForeignKey, Integer, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.database import Base
from tickwell.departments.models import Department
from tickwell.organisations.models import Organisation
from tickwell.recurrence.occurrences import Frequency, Schedule
from tickwell.tasks.models import CompletionMode
from tickwell.templates.models import Template
from tickwell.users.models import User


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

    @property
    def schedule(self) -> Schedule:
        time_zone = ZoneInfo(self.organisation.time_zone)
        return Schedule(self.freq, self.start_date, self.due_time, time_zone, self.weekdays)
