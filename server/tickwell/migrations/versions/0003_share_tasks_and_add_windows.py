"""Share tasks, and add departments, windows, slots and absences."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def add_department_column(table_name: str, column_name: str) -> None:
    foreign_key = sa.ForeignKey(
        "departments.id", ondelete="SET NULL", name=op.f(f"fk_{table_name}_{column_name}")
    )
    op.add_column(table_name, sa.Column(column_name, sa.Uuid(), foreign_key))


def add_columns() -> None:
    for name in ("department_id", "subject_department_id", "member_department_id"):
        add_department_column("tasks", name)
    for name in ("named_member_ids", "member_ids", "former_member_ids"):
        op.add_column(
            "tasks", sa.Column(name, sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False)
        )
    for name in ("scheduled_at", "opens_at", "closes_at"):
        op.add_column("tasks", sa.Column(name, sa.DateTime(timezone=True)))
    submitter_key = sa.ForeignKey("users.id", name=op.f("fk_tasks_submitter_id"))
    op.add_column("tasks", sa.Column("submitter_id", sa.Uuid(), submitter_key))
    op.add_column("tasks", sa.Column("slot_owner_id", sa.Uuid()))
    op.add_column(
        "tasks", sa.Column("time_index", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "tasks",
        sa.Column("counts_towards_quality", sa.Boolean(), server_default="true", nullable=False),
    )
    op.alter_column("tasks", "assignee_id", nullable=True)

    add_department_column("recurrence_rules", "subject_department_id")
    op.add_column("recurrence_rules", sa.Column("first_due_at", sa.DateTime(timezone=True)))
    op.add_column("recurrence_rules", sa.Column("opens_before_min", sa.Integer()))
    op.add_column("recurrence_rules", sa.Column("closes_after_min", sa.Integer()))
    op.add_column(
        "recurrence_rules",
        sa.Column("earlier_patterns", postgresql.JSONB(), server_default="[]", nullable=False),
    )


def fill_personal_columns() -> None:
    op.execute("""
        UPDATE tasks SET
            department_id = users.department_id,
            slot_owner_id = assignee_id,
            submitter_id = CASE WHEN submitted_at IS NOT NULL THEN assignee_id END,
            counts_towards_quality = versions.counts_towards_quality,
            completion_mode = CASE tasks.type WHEN 'test' THEN 'all' ELSE completion_mode END,
            cancellation_cause = replace(cancellation_cause, 'completed_by_other', 'replaced')
        FROM users, template_versions AS versions
        WHERE users.id = assignee_id
            AND (versions.template_id, versions.version) = (tasks.template_id, template_version)
    """)
    op.execute("""
        UPDATE recurrence_rules SET completion_mode = 'all'
        WHERE template_id IN (SELECT id FROM templates WHERE type = 'test')
    """)


def merge_copies() -> None:
    """Keep one task of each "any" occurrence. Another copy stays writable by its assignee."""
    op.execute("""
        WITH copies AS (
            SELECT id, recurrence_rule_id,
                row_number() OVER (
                    occurrence ORDER BY submitted_at, cancelled_at IS NOT NULL,
                        status = 'assigned', revision DESC, id
                ) = 1 AS is_kept,
                coalesce(
                    array_agg(assignee_id) FILTER (
                        WHERE coalesce(cancellation_cause, 'replaced') = 'replaced'
                    ) OVER occurrence,
                    ARRAY[assignee_id]
                ) AS user_ids
            FROM tasks WHERE completion_mode = 'any'
            WINDOW occurrence AS (PARTITION BY assignment_id, occurrence_date)
        )
        UPDATE tasks SET
            slot_owner_id = NULL,
            assignee_id = submitter_id,
            member_ids = ARRAY(
                SELECT unnest(user_ids) WHERE is_kept UNION SELECT assignee_id ORDER BY 1
            ),
            named_member_ids = coalesce(rules.assignee_ids, user_ids),
            member_department_id = rules.department_id,
            cancelled_at = coalesce(cancelled_at, CASE WHEN NOT is_kept THEN updated_at END),
            cancellation_cause = CASE WHEN is_kept THEN cancellation_cause ELSE 'replaced' END
        FROM copies LEFT JOIN recurrence_rules AS rules ON rules.id = copies.recurrence_rule_id
        WHERE copies.id = tasks.id
    """)


def fill_windows() -> None:
    """Close each scheduled task one interval of its rule after its deadline."""
    op.execute("""
        UPDATE tasks SET
            scheduled_at = (tasks.occurrence_date + rules.due_time) AT TIME ZONE time_zone,
            closes_at = (due_at AT TIME ZONE time_zone + CASE tasks.freq
                WHEN 'weekly' THEN interval '7 days'
                WHEN 'monthly' THEN least(
                    date_trunc('month', tasks.occurrence_date::timestamp)
                        + make_interval(months => 1, days => extract(day FROM start_date)::int - 1),
                    date_trunc('month', tasks.occurrence_date::timestamp) + '2 months -1 day'
                ) - tasks.occurrence_date
                ELSE (
                    SELECT make_interval(days => min(day_count))
                    FROM generate_series(1, 7) AS day_count
                    WHERE weekdays = '{}'
                        OR extract(isodow FROM tasks.occurrence_date + day_count) = ANY(weekdays)
                )
            END) AT TIME ZONE time_zone
        FROM recurrence_rules AS rules JOIN organisations ON organisations.id = rules.org_id
        WHERE rules.id = recurrence_rule_id
    """)


def fill_slots() -> None:
    """An edit could give a week or month two occurrences. The current one gets time_index 0."""
    op.execute("""
        WITH periods AS (
            SELECT tasks.id, assignment_id, tasks.occurrence_date AS due_date,
                tasks.occurrence_date = rules.occurrence_date AS is_current,
                date_trunc(
                    CASE tasks.freq WHEN 'daily' THEN 'day' WHEN 'weekly' THEN 'week'
                        ELSE 'month' END,
                    tasks.occurrence_date::timestamp
                ) AS first_date
            FROM tasks JOIN recurrence_rules AS rules ON rules.id = recurrence_rule_id
        ), slots AS (
            SELECT id, first_date, dense_rank() OVER (
                PARTITION BY assignment_id, first_date ORDER BY is_current DESC, due_date DESC
            ) - 1 AS time_index
            FROM periods
        )
        UPDATE tasks SET occurrence_date = first_date, time_index = slots.time_index
        FROM slots WHERE slots.id = tasks.id
    """)


def create_indexes() -> None:
    op.create_index(
        "uq_tasks_slot",
        "tasks",
        ["assignment_id", "occurrence_date", "time_index", "slot_owner_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("cancelled_at IS NULL"),
    )
    op.create_index(
        op.f("ix_tasks_assignment_id_occurrence_date"),
        "tasks",
        ["assignment_id", "occurrence_date"],
    )
    op.create_index(
        "ix_tasks_members",
        "tasks",
        [sa.text("(member_ids || former_member_ids)")],
        postgresql_using="gin",
    )
    op.create_index(
        "ix_tasks_efficiency",
        "tasks",
        ["assignee_id", "due_at"],
        postgresql_include=["type", "status", "submitted_at", "quality_pct", "completion_mode"],
        postgresql_where=sa.text("cancelled_at IS NULL AND parent_task_id IS NULL"),
    )


def upgrade() -> None:
    op.create_table(
        "absences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_absences_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absences")),
    )
    op.create_index(op.f("ix_absences_user_id"), "absences", ["user_id"])
    op.drop_constraint(op.f("uq_tasks_assignment_id_occurrence_date_assignee_id"), "tasks")
    op.drop_index("ix_tasks_efficiency", "tasks")
    add_columns()
    fill_personal_columns()
    merge_copies()
    fill_windows()
    fill_slots()
    create_indexes()
    op.drop_column("recurrence_rules", "occurrence_date")
    op.alter_column(
        "recurrence_rules",
        "due_time",
        new_column_name="due_times",
        type_=sa.ARRAY(sa.Time()),
        postgresql_using="ARRAY[due_time]",
    )
    op.execute("UPDATE recurrence_rules SET next_run_at = 'epoch'")
