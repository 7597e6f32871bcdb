from dataclasses import dataclass

from sqlalchemy import ColumnElement


@dataclass(frozen=True, kw_only=True)
class Visibility:
    """Which rows of a synced table belong on one user's phone."""

    is_held: ColumnElement[bool]
    # The rows that an earlier pull may have delivered. Those not held are sent as removedIds.
    was_held: ColumnElement[bool]
