"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

import base64
import json
from collections.abc import Sequence
from typing import Annotated, Any, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, literal, select, tuple_
from sqlalchemy.orm import Session
from sqlalchemy.sql.elements import Tuple

from tickwell.core import limits
from tickwell.core.errors import InvalidFieldError
from tickwell.core.schemas import InputSchema, remove_unstorable_characters

MAX_CURSOR_LENGTH = 2_400

RecordT = TypeVar("RecordT")
SortKey = Sequence[SQLColumnExpression[Any]]


class PageQuery(InputSchema):
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: Annotated[int, Field(ge=1, le=limits.MAX_PAGE_SIZE)] = 50


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_key: SortKey) -> Tuple:
    column_types = [column.type for column in select(*sort_key).selected_columns]
    try:
        values = map(remove_unstorable_characters, json.loads(base64.urlsafe_b64decode(cursor)))
        literals = [
            literal(TypeAdapter(column_type.python_type).validate_python(value), column_type)
            for column_type, value in zip(column_types, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        message = "cursor is not a nextCursor of this route"
        raise InvalidFieldError("cursor", "invalid_cursor", message) from error
    return tuple_(*literals)


def fetch_page(
    session: Session,
    statement: Select[RecordT],
    *,
    query: PageQuery,
    sort_key: SortKey,
    descending: bool = False,
) -> tuple[list[RecordT], str | None]:
    """Return one page of `statement` and the next cursor. `sort_key` must be unique."""
    if query.cursor:
        position, boundary = tuple_(*sort_key), decode_cursor(query.cursor, sort_key)
        statement = statement.where(position < boundary if descending else position > boundary)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    key_columns: SortKey = [column.label(None) for column in sort_key]
    rows = session.execute(
        statement.add_columns(*key_columns).order_by(*ordering).limit(query.limit + 1)
    ).all()
    page_rows = rows[: query.limit]
    next_cursor = encode_cursor(page_rows[-1][1:]) if len(rows) > query.limit else None
    return [row[0] for row in page_rows], next_cursor
