from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.models.departments import Department
from tickwell.models.names import FoldedName
from tickwell.models.organisations import SyncedRecord


class Role(StrEnum):
    EMPLOYEE = auto()
    MANAGER = auto()
    ADMIN = auto()

    @property
    def is_manager(self) -> bool:
        """True for admins too: an admin is a manager of the whole organisation."""
        return self is not Role.EMPLOYEE


class User(FoldedName, SyncedRecord):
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

    @hybrid_property
    def is_manager(self) -> bool:
        return self.role != Role.EMPLOYEE

    @hybrid_property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def department_name(self) -> str | None:
        return self.department.name if self.department else None

    @property
    def manager_name(self) -> str | None:
        return self.manager.display_name if self.manager else None


NAME_SORT_KEY = (User.folded_name, User.id)
