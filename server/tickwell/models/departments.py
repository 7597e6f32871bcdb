from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from tickwell.models.names import FoldedName
from tickwell.models.organisations import SyncedRecord


class Department(FoldedName, SyncedRecord):
    __tablename__ = "departments"
    __table_args__ = (Index("uq_departments_name", "org_id", text("lower(name)"), unique=True),)

    name: Mapped[str]
