from collections import Counter, defaultdict
from collections.abc import Mapping
from decimal import Decimal

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tickwell.access.scope import Actor
from tickwell.core.text_folding import fold_text
from tickwell.efficiency.formula import Member, Totals, summarise_totals
from tickwell.efficiency.schemas import DepartmentEntry, MemberEntry, RankedEntry
from tickwell.models.departments import Department
from tickwell.models.users import User

TEAM_NAME = "Team tasks"


def get_rank_key(entry: RankedEntry) -> tuple[bool, Decimal | int, str]:
    """Order by efficiency, with the entries that have none last."""
    return entry.efficiency is None, -(entry.efficiency or 0), fold_text(entry.name or "")


def build_rankings(
    session: Session,
    actor: Actor,
    is_included: ColumnElement[bool],
    totals: Mapping[Member, Totals],
) -> tuple[list[MemberEntry], list[DepartmentEntry]]:
    """Rank the members with counted tasks, the included active employees, and their departments."""
    users = session.execute(
        select(
            User.id,
            User.display_name,
            User.active,
            User.role,
            User.department_id,
            is_included.label("is_included"),
        ).where(User.org_id == actor.org_id)
    ).all()
    users_by_id = {user.id: user for user in users}
    departments = session.execute(
        select(Department.id, Department.name).filter_by(org_id=actor.org_id)
    )
    department_names = {department.id: department.name for department in departments}
    active_users = [user for user in users if user.active]
    visible_users = [user for user in active_users if user.is_included]
    listed_totals = {
        Member(user.id, user.department_id): Totals()
        for user in visible_users
        if not user.role.is_manager
    } | dict(totals)

    members = []
    totals_by_department_id = defaultdict(list)
    for (user_id, department_id), member_totals in listed_totals.items():
        totals_by_department_id[department_id].append(member_totals)
        members.append(
            MemberEntry(
                id=user_id,
                name=users_by_id[user_id].display_name if user_id else TEAM_NAME,
                active=users_by_id[user_id].active if user_id else True,
                department_id=department_id,
                department_name=department_names.get(department_id),
                **dict(summarise_totals([member_totals])),
            )
        )
    people_counts = Counter(user.department_id for user in active_users)
    visible_counts = Counter(user.department_id for user in visible_users)
    department_entries = [
        DepartmentEntry(
            id=department_id,
            name=department_names.get(department_id),
            people_count=people_counts[department_id],
            visible_people_count=visible_counts[department_id],
            **dict(summarise_totals(parts)),
        )
        for department_id, parts in totals_by_department_id.items()
    ]
    return sorted(members, key=get_rank_key), sorted(department_entries, key=get_rank_key)
