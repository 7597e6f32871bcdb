from uuid import uuid4

from tests.support.cases import parametrize_cases
from tickwell.access.scope import Actor
from tickwell.models.tech_requests import TechRequest, TechRequestStatus
from tickwell.models.users import Role
from tickwell.tech_requests.permissions import can_edit_content, list_next_statuses


def build_actor_and_request(case):
    actor = Actor(uuid4(), uuid4(), Role(case["role"]), None)
    user_ids = {f"{relation}_id": actor.id for relation in case["relations"]}
    return actor, TechRequest(status=TechRequestStatus(case["status"]), **user_ids)


@parametrize_cases("tech_request_permissions")
def test_next_statuses(case):
    assert list_next_statuses(*build_actor_and_request(case)) == case["nextStatuses"]


@parametrize_cases("tech_request_permissions")
def test_content_editing(case):
    assert can_edit_content(*build_actor_and_request(case)) == case["canEdit"]
