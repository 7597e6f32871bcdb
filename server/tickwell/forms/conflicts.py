"""What is kept when two login sessions give different content for one field."""

from datetime import datetime
from uuid import UUID

from tickwell.core import limits
from tickwell.core.schemas import Schema


class Author(Schema):
    id: UUID
    name: str
    login_session_id: UUID | None


class Conflict(Schema):
    """Content that lost to another login session's: a value, N/A, or a comment or description."""

    value: str | None = None
    not_applicable: bool = False
    comment: str | None = None
    author_name: str | None = None
    changed_at: datetime | None = None

    @property
    def content(self) -> tuple[str | None, bool, str | None]:
        return self.value, self.not_applicable, self.comment


def is_same_session(stored_author: Author | None, author: Author) -> bool:
    return stored_author is not None and stored_author.login_session_id == author.login_session_id


def add_conflict(conflicts: list[Conflict], conflict: Conflict) -> list[Conflict]:
    """Return the latest distinct conflicts, oldest first. Empty content is not kept."""
    if not any(conflict.content):
        return conflicts
    others = [other for other in conflicts if other.content != conflict.content]
    return [*others, conflict][-limits.MAX_CONFLICT_COUNT :]
