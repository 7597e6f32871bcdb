from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.core.changes import FieldTimestamps
from tickwell.core.database import Base, JsonDocument
from tickwell.core.schemas import Instant, Schema
from tickwell.models.organisations import ExpiringRecord, Organisation
from tickwell.models.users import User


class CorrectionAction(StrEnum):
    ADD = auto()
    CORRECT = auto()
    VOID = auto()


class Interval(Schema):
    start: Instant
    end: Instant


class PhoneReport(Schema):
    """The clock-out and the total of breaks that one login session has sent."""

    login_session_id: UUID | None
    end: datetime | None = None
    break_minutes: int | None = None


class ShiftCorrection(Base):
    __tablename__ = "shift_corrections"

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    action: Mapped[CorrectionAction]
    corrector_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str]
    at: Mapped[datetime]
    previous_start: Mapped[datetime | None]
    previous_end: Mapped[datetime | None]
    previous_break_minutes: Mapped[int]
    new_start: Mapped[datetime]
    new_end: Mapped[datetime | None]
    new_break_minutes: Mapped[int]

    corrector: Mapped[User] = relationship(lazy="raise", viewonly=True)

    @property
    def corrector_name(self) -> str:
        return self.corrector.display_name


class Shift(ExpiringRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        CheckConstraint('"end" >= start', name="end_after_start"),
        Index(
            "uq_shifts_open",
            "user_id",
            unique=True,
            postgresql_where=text('"end" IS NULL AND NOT overlapping AND voided_at IS NULL'),
        ),
        Index(
            "ix_shifts_unsettled",
            "org_id",
            "start",
            postgresql_where="NOT locked AND (overlapping OR needs_confirmation OR disputed"
            """ OR "end" IS NULL OR "end" - start > interval '16 hours')""",
        ),
        Index(None, "org_id", "start"),
        Index(None, "user_id", "start"),
        Index(None, "user_id", "revision"),
        Index(None, "org_id", "revision"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start: Mapped[datetime]
    end: Mapped[datetime | None]
    # When the server received the clock-in and the clock-out. Null for a time that a manager set.
    start_received_at: Mapped[datetime | None]
    end_received_at: Mapped[datetime | None]
    # One of them arrived over a day late, and no manager has confirmed the shift since.
    needs_confirmation: Mapped[bool] = mapped_column(default=False, server_default="false")
    break_minutes: Mapped[int]
    break_started_at: Mapped[datetime | None]
    # The disjoint times that break_minutes accounts for, so that no break counts twice.
    settled_intervals: Mapped[list[Interval]] = mapped_column(
        JsonDocument(TypeAdapter(list[Interval])), server_default="[]"
    )
    phone_reports: Mapped[list[PhoneReport]] = mapped_column(
        JsonDocument(TypeAdapter(list[PhoneReport])), server_default="[]"
    )
    # A report differs from the shift, and no manager has confirmed the shift since.
    disputed: Mapped[bool] = mapped_column(default=False, server_default="false")
    changed_at: Mapped[FieldTimestamps] = mapped_column(JsonDocument(TypeAdapter(FieldTimestamps)))
    # It overlaps a counted shift, and so is neither open nor counted.
    overlapping: Mapped[bool]
    # A manager has set its end or voided it, so phones can no longer change it.
    locked: Mapped[bool]
    voided_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise", viewonly=True)
    organisation: Mapped[Organisation] = relationship(lazy="raise", viewonly=True)
    corrections: Mapped[list[ShiftCorrection]] = relationship(
        lazy="raise", order_by=ShiftCorrection.revision
    )

    @property
    def start_date(self) -> date:
        return self.start.astimezone(ZoneInfo(self.organisation.time_zone)).date()

    @property
    def user_name(self) -> str:
        return self.user.display_name
