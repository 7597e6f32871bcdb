"""Three sites share a fridge check three times a day, from 11 to 24 January.

Site A does all 42 at 100%. Site B does 38 at 100% and one late, and leaves the last three. Site C
does all at 75%. Its cook also has a daily task, does seven at 100%, and is then away for a week.
"""

from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from tests.support.accounts import create_absence, create_department, create_user
from tests.support.recurrence import create_rule
from tests.support.tasks import create_template, list_tasks, submit_task
from tickwell.access.scope import Actor
from tickwell.digest.content import build_sections
from tickwell.models.users import User

HOURS = ("08", "13", "18")
PERIOD = {"period": "month"}
EXPECTED_FIGURES = {
    "manage": (1, 2),
    "team_tasks": {"overdue": 1, "missed": 2, "done": 130},
    # B is (38 * 100 + 4 * 60) / 42, and C is (42 * 85 + 7 * 100) / 49.
    "departments": [("A", "100.0", 42), ("B", "96.2", 39), ("C", "87.1", 49)],
    "members": {"A": "100.0", "B": "100.0", "C": "85.0", "Cook": "100.0", "Team tasks": "60.0"},
    "headline": "94.1",
    "last_trend_point": "94.1",
    "form_report": (123, 126, "96.8"),
    "digest": [
        "Overdue tasks (1)",
        "Missed in the last 24 hours (2)",
        "Waiting for your review (130)",
    ],
}


def read_figures(admin, template, engine, now):
    team_day = admin.get_json("/reports/team-day")
    efficiency = admin.get_json("/efficiency", **PERIOD)
    report = admin.get_json(f"/reports/templates/{template['id']}", **PERIOD)
    with Session(engine) as session:
        actor = Actor.from_user(session.get(User, admin.id))
        sections = build_sections(session, actor=actor, time_zone=ZoneInfo("UTC"), now=now)
    return {
        "manage": (team_day["overdueCount"], team_day["missedCount"]),
        "team_tasks": {
            status: len(admin.get_items("/tasks", status=status, limit=250))
            for status in ("overdue", "missed", "done")
        },
        "departments": [
            (entry["name"], entry["efficiency"], entry["doneCount"])
            for entry in efficiency["departments"]
        ],
        "members": {entry["name"]: entry["efficiency"] for entry in efficiency["users"]},
        "headline": efficiency["summary"]["efficiency"],
        "last_trend_point": [
            point["efficiency"] for point in efficiency["trend"] if point["taskCount"]
        ][-1],
        "form_report": (report["completedCount"], report["taskCount"], report["onTimePct"]),
        "digest": [section.splitlines()[0] for section in sections],
    }


def test_figures_equal_those_worked_by_hand(run_job_at, clock, engine, admin):
    fridge_check, prep_list = create_template(admin), create_template(admin)
    start = {"dueAt": "2027-01-11T18:00:00"}
    users = {}
    for name in "ABC":
        site = {"departmentId": create_department(admin, name)["id"]}
        users[name] = create_user(admin, displayName=name, **site)
        create_rule(
            admin,
            fridge_check,
            completionMode="any",
            dueTimes=[f"{hour}:00" for hour in HOURS],
            **site,
            **start,
        )
    cook = create_user(admin, displayName="Cook", **site)
    create_rule(admin, prep_list, cook, **start)
    create_absence(admin, cook, "2027-01-18", "2027-01-24")

    def submit_next_task(user, template, values=None):
        task = list_tasks(user, template, status="assigned")[0]
        submit_task(user, task, values, at=clock.get_time().isoformat())

    for day in range(11, 25):
        for hour in HOURS:
            run_job_at(f"2027-01-{day}T{hour}:00:00+01:00")
            submit_next_task(users["A"], fridge_check)
            submit_next_task(users["C"], fridge_check, ["yes", "yes", "yes", "no"])
            if hour == "08" and day < 18:
                submit_next_task(cook, prep_list)
            clock.advance_time(minutes=30 if (day, hour) == (15, "13") else 0)
            if day < 24:
                submit_next_task(users["B"], fridge_check)
    run_job_at("2027-01-25T07:00:00+01:00")

    assert read_figures(admin, fridge_check, engine, clock.get_time()) == EXPECTED_FIGURES
