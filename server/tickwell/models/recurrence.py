from datetime import date, datetime, time
from enum import StrEnum, auto
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, ForeignKey, Integer, Time, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.core.database import Base, JsonDocument
from tickwell.core.schemas import Schema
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


class RecurrencePattern(Schema):
    """The settings of a rule that decide its slots."""

    freq: Frequency
    completion_mode: CompletionMode
    # ISO weekdays (1 is Monday) to which a daily pattern is limited; empty means every day.
    weekdays: list[int]
    due_times: list[time]
    # It also gives a weekly pattern its weekday, and a monthly one its day.
    start_date: date
    # The first date of the pattern that replaces it.
    end_date: date = date.max


class RecurrenceRule(Base):
    __tablename__ = "recurrence_rules"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    # The rule assigns only users who are in its owner's current scope.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    template_id: Mapped[UUID] = mapped_column(ForeignKey("templates.id"))
    assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    subject_department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="SET NULL")
    )
    completion_mode: Mapped[CompletionMode]
    label: Mapped[str]

    freq: Mapped[Frequency]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    start_date: Mapped[date]
    due_times: Mapped[list[time]] = mapped_column(ARRAY(Time))
    # The tasks with this deadline open at once.
    first_due_at: Mapped[datetime | None]
    # Null selects the default window.
    opens_before_min: Mapped[int | None]
    closes_after_min: Mapped[int | None]
    # They apply, in order, until a change of frequency, mode or number of times takes effect.
    earlier_patterns: Mapped[list[RecurrencePattern]] = mapped_column(
        JsonDocument(TypeAdapter(list[RecurrencePattern])), server_default="[]"
    )

    active: Mapped[bool] = mapped_column(default=True)
    ended_at: Mapped[datetime | None]
    # When the job must reconcile the rule again.
    next_run_at: Mapped[datetime] = mapped_column(index=True)

    organisation: Mapped[Organisation] = relationship(lazy="raise", viewonly=True)
    owner: Mapped[User] = relationship(lazy="raise", viewonly=True)
    template: Mapped[Template] = relationship(lazy="raise", viewonly=True)
    department: Mapped[Department | None] = relationship(
        lazy="raise", viewonly=True, foreign_keys=department_id
    )
