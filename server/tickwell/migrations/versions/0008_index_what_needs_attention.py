"""Index the few tasks and shifts that need attention, among a long history."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        "ix_tasks_open",
        "tasks",
        [
            "org_id",
            sa.text("coalesce(CASE WHEN submitted_at IS NULL THEN closes_at END, 'infinity')"),
            "due_at",
        ],
        postgresql_where="status IN ('assigned', 'draft', 'returned') AND cancelled_at IS NULL",
    )
    op.create_index(
        "ix_tasks_team",
        "tasks",
        ["org_id", "due_at"],
        postgresql_where="completion_mode = 'any' AND (submitted_at <= due_at) IS NOT true",
    )
    op.create_index(
        "ix_shifts_unsettled",
        "shifts",
        ["org_id", "start"],
        postgresql_where="NOT locked AND (overlapping OR needs_confirmation OR disputed"
        """ OR "end" IS NULL OR "end" - start > interval '16 hours')""",
    )
    # Every search would otherwise scan the list of pending entries.
    op.execute("ALTER INDEX ix_tasks_members SET (fastupdate = off)")
