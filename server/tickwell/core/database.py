"""The engine, the declarative base and the column types that all models share."""

import enum
import operator
from collections.abc import Callable
from datetime import datetime
from functools import partial
from typing import Any, TypeVar, cast

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Dialect,
    Engine,
    Enum,
    MetaData,
    Text,
    TypeDecorator,
    create_engine,
    make_url,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, registry

POOL_SIZE = 10
MAX_CONNECTION_AGE_SECONDS = 240
LOCK_TIMEOUT_MS = 5_000
CONNECT_TIMEOUT_SECONDS = 5

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

DocumentT = TypeVar("DocumentT")


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class JsonDocument(TypeDecorator[DocumentT]):
    """A JSONB column that holds Pydantic models. Assign a new value to change it.

    Fields at their default value are not stored, so changing a default needs a migration.
    """

    impl = JSONB
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[DocumentT]) -> None:
        super().__init__()
        self.adapter = adapter

    def process_bind_param(self, value: DocumentT | None, dialect: Dialect) -> Callable[[], bytes]:
        """The driver calls the result, so it encodes a batch's row while the last one executes."""
        return partial(self.adapter.dump_json, cast(DocumentT, value), exclude_defaults=True)

    def column_expression(self, column: ColumnElement[DocumentT]) -> ColumnElement[DocumentT]:
        """Select the JSON as text, which Pydantic parses and validates in one pass."""
        return type_coerce(column.cast(Text), self)

    def process_result_value(self, value: str | None, dialect: Dialect) -> DocumentT:
        return self.adapter.validate_json(value or "null", by_alias=False, by_name=True)


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        # In place of a ping before each use. The event listener discards broken connections.
        pool_recycle=MAX_CONNECTION_AGE_SECONDS,
        hide_parameters=True,
        # JsonDocument binds a function that returns the JSON.
        json_serializer=operator.call,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # JIT compilation takes longer than the report queries that trigger it.
            "options": f"-c timezone=UTC -c jit=off -c lock_timeout={LOCK_TIMEOUT_MS}",
        },
    )


def assign_attributes(record: Base, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)
