"""Keep what each phone reports of a shift and what each correction set, and fold names."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from tickwell.core.text_folding import fold_text

revision = "0007"
down_revision = "0006"

# A correction set the times that the next one found or, if it is the last, that the shift has now.
FILL_CORRECTIONS = """
    UPDATE shift_corrections AS correction
    SET (new_start, new_end, new_break_minutes) = (
        SELECT start, "end", break_minutes
        FROM (
            SELECT start, CASE WHEN locked THEN "end" END, break_minutes, NULL::bigint
            FROM shifts WHERE id = correction.shift_id
            UNION ALL
            SELECT previous_start, previous_end, previous_break_minutes, revision
            FROM shift_corrections
            WHERE shift_id = correction.shift_id AND revision > correction.revision
        ) AS later (start, "end", break_minutes, revision)
        ORDER BY revision NULLS LAST
        LIMIT 1
    )
"""


def add_folded_name(table_name: str, column_name: str) -> None:
    op.add_column(
        table_name,
        sa.Column("folded_name", sa.Text(collation="C"), server_default="", nullable=False),
    )
    connection = op.get_bind()
    statement = sa.text(f"UPDATE {table_name} SET folded_name = left(:name, 200) WHERE id = :id")
    for row_id, name in connection.execute(sa.text(f"SELECT id, {column_name} FROM {table_name}")):
        connection.execute(statement, {"id": row_id, "name": fold_text(name)})


def upgrade() -> None:
    for column in (
        sa.Column("settled_intervals", JSONB(), server_default="[]", nullable=False),
        sa.Column("phone_reports", JSONB(), server_default="[]", nullable=False),
        sa.Column("disputed", sa.Boolean(), server_default="false", nullable=False),
    ):
        op.add_column("shifts", column)
    op.add_column("shift_corrections", sa.Column("new_start", sa.DateTime(timezone=True)))
    op.add_column("shift_corrections", sa.Column("new_end", sa.DateTime(timezone=True)))
    op.add_column("shift_corrections", sa.Column("new_break_minutes", sa.Integer()))
    op.execute(FILL_CORRECTIONS)
    op.alter_column("shift_corrections", "new_start", nullable=False)
    op.alter_column("shift_corrections", "new_break_minutes", nullable=False)
    add_folded_name("users", "display_name")
    add_folded_name("departments", "name")
    add_folded_name("templates", "name")
