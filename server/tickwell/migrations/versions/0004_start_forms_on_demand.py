"""Start forms on demand, and keep a draft's empty sections."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    for table_name in ("templates", "template_versions"):
        op.add_column(
            table_name, sa.Column("on_demand", sa.String(32), server_default="off", nullable=False)
        )
    op.add_column(
        "tasks", sa.Column("origin", sa.String(32), server_default="assigned", nullable=False)
    )
    op.add_column(
        "templates",
        sa.Column("section_names", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.alter_column("tasks", "due_at", nullable=True)
    op.execute("""
        UPDATE tasks SET origin = 'response', created_at = due_at, due_at = NULL
        WHERE parent_task_id IS NOT NULL
    """)
    op.create_index(
        op.f("ix_tasks_template_id_submitted_at"), "tasks", ["template_id", "submitted_at"]
    )
    op.create_index(
        "ix_tasks_listed", "tasks", ["org_id", sa.text("coalesce(due_at, created_at)"), "id"]
    )
