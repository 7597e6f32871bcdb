"""Summarises the answers to each item across the versions of its template."""

from collections import Counter
from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from tickwell.reports.answer_queries import group_answers, list_recent_answers
from tickwell.reports.schemas import ItemReport, NumberStatistics, OptionCount
from tickwell.scoring.score import GRADED_KINDS, compute_percentage
from tickwell.templates.items import ItemKind, TemplateItem
from tickwell.templates.models import TemplateVersion

FIXED_VALUES = {ItemKind.YESNO: ("yes", "no"), ItemKind.SCORE5: ("5", "4", "3", "2", "1")}
NUMERIC_KINDS = (ItemKind.NUMBER, ItemKind.MONEY)

ReportKey = tuple[UUID, ItemKind, str]


def get_report_key(item: TemplateItem) -> ReportKey:
    """Answers are comparable only while an item keeps its kind and its unit."""
    return item.id, item.kind, item.unit


def compute_statistics(value_counts: Counter[str]) -> NumberStatistics:
    numbers = list(map(Decimal, value_counts))
    total = sum((Decimal(value) * count for value, count in value_counts.items()), Decimal("0.00"))
    mean = (total / value_counts.total()).quantize(total, ROUND_HALF_UP)
    return NumberStatistics(min=min(numbers), mean=mean, max=max(numbers), total=total)


def add_value_summary(report: ItemReport, value_counts: Counter[str]) -> None:
    if report.kind in NUMERIC_KINDS:
        report.statistics = compute_statistics(value_counts) if value_counts else None
    elif report.kind not in GRADED_KINDS:
        report.spread = [
            OptionCount(value=value, count=count) for value, count in value_counts.items()
        ]


def build_item_reports(
    session: Session,
    condition: ColumnElement[bool],
    *,
    versions: Sequence[TemplateVersion],
    includes_values: bool,
) -> list[ItemReport]:
    """`versions` is ordered latest first. A removed item is reported only if it has answers."""
    items = {(version.version, item.id): item for version in versions for item in version.items}
    reports: dict[ReportKey, ItemReport] = {}
    value_counts: dict[ReportKey, Counter[str]] = {}
    for item in items.values():
        if (key := get_report_key(item)) not in reports:
            reports[key] = ItemReport.model_validate(item)
            options = (
                item.options if item.kind is ItemKind.CHOICE else FIXED_VALUES.get(item.kind, ())
            )
            value_counts[key] = Counter(dict.fromkeys(options, 0))

    counted_ids = {item.id for item in items.values() if item.kind not in GRADED_KINDS}
    free_form_ids = {item.id for item in items.values()} - counted_ids
    for group in group_answers(session, condition, free_form_ids=free_form_ids):
        item = items[group.version, UUID(group.item_id)]
        key = get_report_key(item)
        reports[key].answer_count += group.answer_count
        reports[key].failed_count += group.answer_count if group.failed else 0
        if group.value is not None:
            value = item.options[int(group.value)] if item.kind is ItemKind.CHOICE else group.value
            value_counts[key][value] += group.answer_count

    text_keys = {key for key, item in items.items() if item.kind is ItemKind.TEXT}
    recent_answers = list_recent_answers(session, condition, item_keys=text_keys)
    latest_keys = {get_report_key(item) for version in versions[:1] for item in version.items}
    for key, report in reports.items():
        report.is_current = key in latest_keys
        report.failure_pct = compute_percentage(report.failed_count, report.answer_count)
        if report.kind is ItemKind.TEXT:
            report.recent_answers = recent_answers[report.id]
        if includes_values:
            add_value_summary(report, value_counts[key])

    listed_reports = [
        report for report in reports.values() if report.answer_count or report.is_current
    ]
    return sorted(listed_reports, key=lambda report: -(report.failure_pct or 0))
