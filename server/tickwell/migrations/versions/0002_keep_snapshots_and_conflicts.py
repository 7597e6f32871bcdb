"""Keep snapshots, conflicts and times of receipt."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "snapshots",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "submission",
                "late_draft",
                "late_submission",
                "return",
                name="snapshotkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("submission_number", sa.Integer(), nullable=True),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("write_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answers", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_snapshots_author_id")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_snapshots_task_id")),
        sa.PrimaryKeyConstraint("task_id", "sequence", name=op.f("pk_snapshots")),
        sa.UniqueConstraint("author_id", "write_id", name=op.f("uq_snapshots_author_id_write_id")),
    )
    op.add_column("applied_writes", sa.Column("login_session_id", sa.Uuid(), nullable=True))
    op.add_column("applied_writes", sa.Column("record_id", sa.Uuid(), nullable=True))
    op.add_column("applied_writes", sa.Column("revision", sa.BigInteger(), nullable=True))
    op.create_index(
        op.f("ix_applied_writes_login_session_id_revision"),
        "applied_writes",
        ["login_session_id", "revision"],
        unique=False,
    )
    op.add_column(
        "shifts", sa.Column("start_received_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("shifts", sa.Column("end_received_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "shifts",
        sa.Column("needs_confirmation", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("tasks", sa.Column("created_at", sa.DateTime(timezone=True)))
    op.add_column(
        "tasks",
        sa.Column("received_after_limit", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "tasks", sa.Column("snapshot_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "tasks", sa.Column("answers_differ", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "tasks",
        sa.Column("has_critical_snapshot", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("tasks", sa.Column("draft_revision", sa.BigInteger(), nullable=True))
    op.add_column(
        "tasks",
        sa.Column("snapshot_photo_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
    )
    op.add_column(
        "tasks", sa.Column("was_returned", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("tech_requests", sa.Column("described_by", postgresql.JSONB(), nullable=True))
    op.add_column(
        "tech_requests",
        sa.Column("conflicts", postgresql.JSONB(), server_default="[]", nullable=False),
    )
    # The time of assignment was not stored. The version's publication is its lower bound.
    op.execute("""
        UPDATE tasks SET
            created_at = least(versions.published_at, submitted_at),
            was_returned = EXISTS (
                SELECT FROM reviews WHERE task_id = tasks.id AND decision = 'return'
            ),
            received_after_limit = coalesce(
                received_at > started_at + make_interval(mins => versions.time_limit_min + 5), false
            )
        FROM template_versions AS versions
        WHERE (versions.template_id, versions.version) = (tasks.template_id, template_version)
    """)
    op.alter_column("tasks", "created_at", nullable=False)
