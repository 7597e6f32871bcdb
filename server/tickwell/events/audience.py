"""Finds the users who can see what one revision changed."""

from functools import cache
from uuid import UUID

from sqlalchemy import BigInteger, CompoundSelect, Uuid, bindparam, union
from sqlalchemy.orm import Session

from tickwell.models.sync import Tombstone
from tickwell.sync import directory
from tickwell.sync.registry import RECORD_TYPES


@cache
def build_audience_query() -> CompoundSelect[UUID]:
    org_id, revision = bindparam("org_id", type_=Uuid), bindparam("revision", type_=BigInteger)
    has_deletion = (Tombstone.org_id == org_id) & (Tombstone.revision == revision)
    return union(
        directory.select_audience_ids(org_id, has_deletion),
        *(
            record_type.select_audience_ids(
                org_id,
                (record_type.model.org_id == org_id) & (record_type.model.revision == revision),
            )
            for record_type in RECORD_TYPES
        ),
    )


def get_audience_ids(session: Session, *, org_id: UUID, revision: int) -> set[UUID]:
    user_ids = session.scalars(build_audience_query(), {"org_id": org_id, "revision": revision})
    return {user_id for user_id in user_ids if user_id}
