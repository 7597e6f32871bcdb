"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "password_attempt_counters",
        sa.Column("login_hash", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "login_hash", "client_address", name=op.f("pk_password_attempt_counters")
        ),
    )
    op.create_index(
        op.f("ix_password_attempt_counters_expires_at"),
        "password_attempt_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_departments_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departments")),
    )
    op.create_index(
        "uq_departments_name",
        "departments",
        ["org_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "tombstones",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_tombstones_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "revision", "record_id", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("manager_id", sa.Uuid(), nullable=True),
        sa.Column("login", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("employee", "manager", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("password_change_required", sa.Boolean(), nullable=False),
        sa.CheckConstraint("manager_id <> id", name=op.f("ck_users_not_own_manager")),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_users_department_id")
        ),
        sa.ForeignKeyConstraint(["manager_id"], ["users.id"], name=op.f("fk_users_manager_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("login", name=op.f("uq_users_login")),
    )
    op.create_index(op.f("ix_users_department_id"), "users", ["department_id"], unique=False)
    op.create_index(op.f("ix_users_manager_id"), "users", ["manager_id"], unique=False)
    op.create_index(op.f("ix_users_org_id_revision"), "users", ["org_id", "revision"], unique=False)
    op.create_table(
        "applied_writes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("write_id", sa.Uuid(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_applied_writes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "write_id", name=op.f("pk_applied_writes")),
    )
    op.create_table(
        "digest_runs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_digest_runs_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_digest_runs")),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
        sa.UniqueConstraint(
            "previous_refresh_token_hash",
            name=op.f("uq_login_sessions_previous_refresh_token_hash"),
        ),
        sa.UniqueConstraint(
            "refresh_token_hash", name=op.f("uq_login_sessions_refresh_token_hash")
        ),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("break_minutes", sa.Integer(), nullable=False),
        sa.Column("break_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", postgresql.JSONB(), nullable=False),
        sa.Column("overlapping", sa.Boolean(), nullable=False),
        sa.Column("locked", sa.Boolean(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('"end" >= start', name=op.f("ck_shifts_end_after_start")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_shifts_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_shifts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_org_id_revision"), "shifts", ["org_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_shifts_org_id_start"), "shifts", ["org_id", "start"], unique=False)
    op.create_index(
        op.f("ix_shifts_user_id_revision"), "shifts", ["user_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_shifts_user_id_start"), "shifts", ["user_id", "start"], unique=False)
    op.create_index(
        "uq_shifts_open",
        "shifts",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text('"end" IS NULL AND NOT overlapping AND voided_at IS NULL'),
    )
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "archived",
                name="templatestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "checklist",
                "audit",
                "test",
                "survey",
                "inspection",
                "log",
                "financial",
                name="formtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pass_threshold", sa.Integer(), nullable=True),
        sa.Column("time_limit_min", sa.Integer(), nullable=True),
        sa.Column("counts_towards_quality", sa.Boolean(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_templates_author_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_templates_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_index(
        op.f("ix_templates_org_id_revision"), "templates", ["org_id", "revision"], unique=False
    )
    op.create_table(
        "recurrence_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column(
            "completion_mode",
            sa.Enum("all", "any", name="completionmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "freq",
            sa.Enum(
                "none", "daily", "weekly", "monthly", name="frequency", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("weekdays", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("due_time", sa.Time(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=False),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_recurrence_rules_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_recurrence_rules_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_recurrence_rules_owner_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_recurrence_rules_template_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recurrence_rules")),
    )
    op.create_index(
        op.f("ix_recurrence_rules_next_run_at"), "recurrence_rules", ["next_run_at"], unique=False
    )
    op.create_index(
        op.f("ix_recurrence_rules_org_id"), "recurrence_rules", ["org_id"], unique=False
    )
    op.create_table(
        "shift_corrections",
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "add", "correct", "void", name="correctionaction", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("corrector_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_break_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["corrector_id"], ["users.id"], name=op.f("fk_shift_corrections_corrector_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_shift_corrections_shift_id")
        ),
        sa.PrimaryKeyConstraint("shift_id", "revision", name=op.f("pk_shift_corrections")),
    )
    op.create_table(
        "template_versions",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "checklist",
                "audit",
                "test",
                "survey",
                "inspection",
                "log",
                "financial",
                name="formtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pass_threshold", sa.Integer(), nullable=True),
        sa.Column("time_limit_min", sa.Integer(), nullable=True),
        sa.Column("counts_towards_quality", sa.Boolean(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_template_versions_template_id")
        ),
        sa.PrimaryKeyConstraint("template_id", "version", name=op.f("pk_template_versions")),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "checklist",
                "audit",
                "test",
                "survey",
                "inspection",
                "log",
                "financial",
                name="formtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("assigned_by_id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=False),
        sa.Column("recurrence_rule_id", sa.Uuid(), nullable=True),
        sa.Column(
            "freq",
            sa.Enum(
                "none", "daily", "weekly", "monthly", name="frequency", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "completion_mode",
            sa.Enum("all", "any", name="completionmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "assigned",
                "draft",
                "submitted",
                "accepted",
                "returned",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("parent_task_id", sa.Uuid(), nullable=True),
        sa.Column("anonymous", sa.Boolean(), nullable=False),
        sa.Column("respondent_name", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("score_pct", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.Column("quality_pct", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.Column("passed", sa.Boolean(), nullable=True),
        sa.Column("critical_failure", sa.Boolean(), nullable=False),
        sa.Column("failed_count", sa.Integer(), nullable=False),
        sa.Column("ungraded_count", sa.Integer(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_cause",
            sa.Enum(
                "manager",
                "completed_by_other",
                "assignee_deactivated",
                "schedule_changed",
                name="cancellationcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("answers", postgresql.JSONB(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('assigned', 'draft') OR submitted_at IS NOT NULL",
            name=op.f("ck_tasks_submitted_at_set"),
        ),
        sa.CheckConstraint("score_pct BETWEEN 0 AND 100", name=op.f("ck_tasks_score_range")),
        sa.ForeignKeyConstraint(
            ["assigned_by_id"], ["users.id"], name=op.f("fk_tasks_assigned_by_id")
        ),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_tasks_org_id")),
        sa.ForeignKeyConstraint(
            ["parent_task_id"], ["tasks.id"], name=op.f("fk_tasks_parent_task_id")
        ),
        sa.ForeignKeyConstraint(
            ["recurrence_rule_id"],
            ["recurrence_rules.id"],
            name=op.f("fk_tasks_recurrence_rule_id"),
        ),
        sa.ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["template_versions.template_id", "template_versions.version"],
            name=op.f("fk_tasks_template_id_template_version"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint(
            "assignment_id",
            "occurrence_date",
            "assignee_id",
            name=op.f("uq_tasks_assignment_id_occurrence_date_assignee_id"),
        ),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_revision"), "tasks", ["assignee_id", "revision"], unique=False
    )
    op.create_index(
        "ix_tasks_efficiency",
        "tasks",
        ["assignee_id", "due_at"],
        unique=False,
        postgresql_include=["type", "status", "submitted_at", "quality_pct"],
        postgresql_where=sa.text("cancelled_at IS NULL AND parent_task_id IS NULL"),
    )
    op.create_index(
        op.f("ix_tasks_org_id_due_at_id"), "tasks", ["org_id", "due_at", "id"], unique=False
    )
    op.create_index(op.f("ix_tasks_org_id_revision"), "tasks", ["org_id", "revision"], unique=False)
    op.create_index(
        op.f("ix_tasks_template_id_due_at"), "tasks", ["template_id", "due_at"], unique=False
    )
    op.create_index(
        "ix_tasks_unfinished",
        "tasks",
        ["org_id", "status", "due_at"],
        unique=False,
        postgresql_where=sa.text(
            "status <> 'accepted' AND cancelled_at IS NULL AND parent_task_id IS NULL"
        ),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("submission_number", sa.Integer(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "decision",
            sa.Enum("accept", "return", name="decision", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"], name=op.f("fk_reviews_reviewer_id")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_reviews_task_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "task_id", "submission_number", name=op.f("uq_reviews_task_id_submission_number")
        ),
    )
    op.create_table(
        "submissions",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("submission_number", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("score_pct", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_submissions_task_id")),
        sa.PrimaryKeyConstraint("task_id", "submission_number", name=op.f("pk_submissions")),
    )
    op.create_table(
        "tech_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("former_assignee_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("low", "normal", "high", name="priority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "in_progress",
                "done",
                "rejected",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", postgresql.JSONB(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status IN ('done', 'rejected')) = (closed_at IS NOT NULL)",
            name=op.f("ck_tech_requests_closed_at_set"),
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_tech_requests_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_tech_requests_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_tech_requests_org_id")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_tech_requests_task_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tech_requests")),
    )
    op.create_index(
        op.f("ix_tech_requests_org_id_created_at"),
        "tech_requests",
        ["org_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tech_requests_org_id_revision"),
        "tech_requests",
        ["org_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_tech_requests_task_id"), "tech_requests", ["task_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("remote_key", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(task_id, request_id) = 1", name=op.f("ck_photos_one_record")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["tech_requests.id"], name=op.f("fk_photos_request_id")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_photos_task_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_task_id"), "photos", ["task_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photos_task_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_tech_requests_task_id"), table_name="tech_requests")
    op.drop_index(op.f("ix_tech_requests_org_id_revision"), table_name="tech_requests")
    op.drop_index(op.f("ix_tech_requests_org_id_created_at"), table_name="tech_requests")
    op.drop_table("tech_requests")
    op.drop_table("submissions")
    op.drop_table("reviews")
    op.drop_index(
        "ix_tasks_unfinished",
        table_name="tasks",
        postgresql_where=sa.text(
            "status <> 'accepted' AND cancelled_at IS NULL AND parent_task_id IS NULL"
        ),
    )
    op.drop_index(op.f("ix_tasks_template_id_due_at"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_org_id_revision"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_org_id_due_at_id"), table_name="tasks")
    op.drop_index(
        "ix_tasks_efficiency",
        table_name="tasks",
        postgresql_include=["type", "status", "submitted_at", "quality_pct"],
        postgresql_where=sa.text("cancelled_at IS NULL AND parent_task_id IS NULL"),
    )
    op.drop_index(op.f("ix_tasks_assignee_id_revision"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_table("template_versions")
    op.drop_table("shift_corrections")
    op.drop_index(op.f("ix_recurrence_rules_org_id"), table_name="recurrence_rules")
    op.drop_index(op.f("ix_recurrence_rules_next_run_at"), table_name="recurrence_rules")
    op.drop_table("recurrence_rules")
    op.drop_index(op.f("ix_templates_org_id_revision"), table_name="templates")
    op.drop_table("templates")
    op.drop_index(
        "uq_shifts_open",
        table_name="shifts",
        postgresql_where=sa.text('"end" IS NULL AND NOT overlapping AND voided_at IS NULL'),
    )
    op.drop_index(op.f("ix_shifts_user_id_start"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_user_id_revision"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_org_id_start"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_org_id_revision"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_table("digest_runs")
    op.drop_table("applied_writes")
    op.drop_index(op.f("ix_users_org_id_revision"), table_name="users")
    op.drop_index(op.f("ix_users_manager_id"), table_name="users")
    op.drop_index(op.f("ix_users_department_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("tombstones")
    op.drop_index("uq_departments_name", table_name="departments")
    op.drop_table("departments")
    op.drop_index(
        op.f("ix_password_attempt_counters_expires_at"), table_name="password_attempt_counters"
    )
    op.drop_table("password_attempt_counters")
    op.drop_table("organisations")
