from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.departments.models import Department
from tickwell.organisations.models import SyncedRecord


class Role(StrEnum):
    EMPLOYEE = auto()
    MANAGER = auto()
    ADMIN = auto()


class User(SyncedRecord):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "org_id", "revision"),
        CheckConstraint("manager_id <> id", name="not_own_manager"),
    )

    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"), index=True)
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    login: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    email: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str]
    password_change_required: Mapped[bool] = mapped_column(default=True)

    department: Mapped[Department | None] = relationship(lazy="raise", viewonly=True)
    manager: Mapped["User | None"] = relationship(
        lazy="raise", viewonly=True, remote_side="User.id"
    )

    @property
    def department_name(self) -> str | None:
        return self.department.name if self.department else None

    @property
    def manager_name(self) -> str | None:
        return self.manager.display_name if self.manager else None
