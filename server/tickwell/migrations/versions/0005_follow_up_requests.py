"""Give requests a source, a deadline and an activity, and add urgent mails."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"

FILL_ACTIVITY = """
    UPDATE tech_requests AS request
    SET activity = (
        SELECT jsonb_agg(entry || jsonb_build_object('id', gen_random_uuid(), 'created_at', at)
                         ORDER BY at, position)
        FROM (VALUES
            (1, true, request.created_at, jsonb_build_object(
                'kind', 'raised',
                'author', jsonb_build_object(
                    'id', author.id, 'name', author.display_name, 'login_session_id', NULL))),
            (2, request.assignee_id IS NOT NULL,
             greatest((request.changed_at ->> 'assigneeId')::timestamptz, request.created_at),
             jsonb_build_object(
                'kind', 'assigned',
                'assignee_name', (SELECT display_name FROM users WHERE id = request.assignee_id))),
            (3, request.status <> 'new',
             greatest((request.changed_at ->> 'status')::timestamptz, request.created_at),
             jsonb_build_object('kind', 'status', 'status', request.status))
        ) AS entries (position, has_happened, at, entry)
        WHERE has_happened
    )
    FROM users AS author
    WHERE author.id = request.author_id
"""
FILL_SOURCES = """
    UPDATE tech_requests AS request
    SET department_id = coalesce(task.subject_department_id, task.department_id),
        source = jsonb_build_object(
            'template_id', task.template_id, 'template_name', version.name, 'type', task.type,
            'label', task.label, 'item', item,
            'answer', jsonb_build_object('item_id', request.item_id, 'value', (
                SELECT answer -> 'value' FROM jsonb_array_elements(task.answers) AS answer
                WHERE answer ->> 'item_id' = item ->> 'id')))
    FROM tasks AS task
    JOIN template_versions AS version
        ON (version.template_id, version.version) = (task.template_id, task.template_version),
    jsonb_array_elements(version.items) AS item
    WHERE task.id = request.task_id AND task.type <> 'test'
        AND item ->> 'id' = request.item_id::text
"""
COUNT_READINGS = """
    UPDATE tasks AS task
    SET out_of_range_count = (
        SELECT count(*)
        FROM jsonb_array_elements(task.answers) AS answer
        JOIN jsonb_array_elements(version.items) AS item ON item ->> 'id' = answer ->> 'item_id'
        WHERE answer -> 'failed' = 'true' AND item ->> 'kind' IN ('number', 'money', 'calculation')
    )
    FROM template_versions AS version
    WHERE (version.template_id, version.version) = (task.template_id, task.template_version)
        AND task.failed_count > 0
"""


def upgrade() -> None:
    op.create_table(
        "alerts",
        sa.Column("record_id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("mailed_user_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("is_finished", sa.Boolean(), server_default="false", nullable=False),
    )
    op.alter_column("tech_requests", "former_assignee_ids", new_column_name="former_reader_ids")
    for column in (
        sa.Column("source", JSONB()),
        sa.Column("department_id", sa.Uuid(), sa.ForeignKey("departments.id", ondelete="SET NULL")),
        sa.Column("activity", JSONB(), server_default="[]", nullable=False),
        sa.Column("note_photo_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True)),
    ):
        op.add_column("tech_requests", column)
    op.add_column(
        "tasks", sa.Column("out_of_range_count", sa.Integer(), server_default="0", nullable=False)
    )
    for statement in (FILL_ACTIVITY, FILL_SOURCES, COUNT_READINGS):
        op.execute(statement)
