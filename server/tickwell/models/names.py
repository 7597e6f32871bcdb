from typing import Any

from sqlalchemy import Text, select
from sqlalchemy.orm import InstrumentedAttribute, Mapped, column_property, mapped_column, validates

from tickwell.core import limits
from tickwell.core.text_folding import fold_text

NAME_GROUP = "names"


class FoldedName:
    """Makes searching and sorting by name independent of the database's collation."""

    folded_name: Mapped[str] = mapped_column(Text(collation="C"), server_default="")

    @validates("name", "display_name")
    def update_folded_name(self, attribute_name: str, name: str) -> str:
        # Folding can lengthen a name, which must still fit into a page's cursor.
        self.folded_name = fold_text(name)[: limits.MAX_NAME_LENGTH]
        return name


def map_name(name: InstrumentedAttribute[str], foreign_key: Mapped[Any]) -> Mapped[Any]:
    """Map the `name` of the row that `foreign_key` refers to. Load it by undeferring NAME_GROUP."""
    named_row = name.class_.__table__.alias()
    statement = select(named_row.c[name.key]).where(named_row.c.id == foreign_key)
    return column_property(
        statement.correlate_except(named_row).scalar_subquery(),
        deferred=True,
        group=NAME_GROUP,
        expire_on_flush=False,
    )
