from tests.support.api import generate_id, parse_success
from tests.support.tasks import post_assignment

EDITABLE_RULE_FIELDS = (
    "assigneeIds",
    "departmentId",
    "freq",
    "weekdays",
    "completionMode",
    "label",
)


def read_rule(manager, rule_id):
    return next(rule for rule in manager.get_items("/recurrence-rules") if rule["id"] == rule_id)


def create_rule(manager, template, *assignees, freq="daily", **fields):
    rule_id = generate_id()
    parse_success(post_assignment(manager, template, *assignees, id=rule_id, freq=freq, **fields))
    return read_rule(manager, rule_id)


def put_rule(manager, rule, **fields):
    current = read_rule(manager, rule["id"])
    body = {name: current[name] for name in EDITABLE_RULE_FIELDS} | {"dueAt": current["nextDueAt"]}
    return parse_success(manager.put(f"/recurrence-rules/{rule['id']}", **body | fields))


def set_rule_active(manager, rule, *, active):
    return manager.post(f"/recurrence-rules/{rule['id']}/{'resume' if active else 'pause'}")


def format_instant(instant):
    """Shorten an instant to its day and time in UTC, as in "08T17:00"."""
    return instant and instant[8:16]


def list_deadlines(user, **params):
    return sorted(format_instant(task["dueAt"]) for task in user.get_items("/tasks", **params))
