"""The failed answers that a manager is told about before opening the task."""

from tickwell.forms.answers import Finding, pair_answers
from tickwell.forms.item_kinds import KIND_RULES
from tickwell.models.tasks import Task


def list_urgent_findings(task: Task) -> list[Finding]:
    """Return the critical failures, and then the readings that are out of range."""
    findings = [
        Finding(item=item, answer=answer)
        for item, answer in pair_answers(task.template.items, task.answers)
        if answer.failed and (item.critical or KIND_RULES[item.kind].is_numeric)
    ]
    return sorted(findings, key=lambda finding: not finding.item.critical)
