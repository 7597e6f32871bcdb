from uuid import UUID

from pydantic import Field

from tickwell.core import limits
from tickwell.core.schemas import InputSchema, LongText, Page, Schema
from tickwell.forms.items import Points
from tickwell.models.reviews import Decision
from tickwell.tasks.schemas import TaskSummary


class Grade(InputSchema):
    item_id: UUID
    earned: Points


class ReviewCreate(InputSchema):
    id: UUID
    task_id: UUID
    task_revision: int = Field(description="The revision of the task that the reviewer saw.")
    decision: Decision
    comment: LongText = ""
    grades: list[Grade] = Field(default=[], max_length=limits.MAX_ITEM_COUNT)


class ReviewQueuePage(Page[TaskSummary]):
    total_count: int
    clean_count: int = Field(
        description="The submissions that POST /reviews/accept-clean would accept."
    )
    revision: int


class BulkAcceptCreate(InputSchema):
    queue_revision: int = Field(ge=0, description="Submissions that changed later are left alone.")


class BulkAcceptRead(Schema):
    accepted_count: int
