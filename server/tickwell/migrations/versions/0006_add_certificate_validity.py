"""Give tests a study text and a validity, and end archived surveys."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    for table_name in ("templates", "template_versions"):
        op.add_column(
            table_name, sa.Column("study_text", sa.Text(), server_default="", nullable=False)
        )
        op.add_column(table_name, sa.Column("valid_months", sa.Integer()))
    op.add_column(
        "tasks", sa.Column("survey_ended", sa.Boolean(), server_default="false", nullable=False)
    )
    op.execute("""
        UPDATE tasks SET survey_ended = true
        WHERE type = 'survey' AND parent_task_id IS NULL
            AND template_id IN (SELECT id FROM templates WHERE status = 'archived')
    """)
    op.drop_index("ix_tasks_unfinished")
    op.create_index(
        "ix_tasks_unfinished",
        "tasks",
        ["org_id", "status", "due_at"],
        postgresql_where="status <> 'accepted' AND cancelled_at IS NULL"
        " AND (parent_task_id IS NULL OR failed_count > 0)",
    )
