"""Summarises the answers to each item across the versions of its template."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from tickwell.forms.item_kinds import KIND_RULES, Aggregation
from tickwell.forms.items import ItemKind, TemplateItem
from tickwell.forms.scoring import compute_percentage
from tickwell.models.templates import TemplateVersion
from tickwell.reports.answer_queries import group_answers, list_recent_answers
from tickwell.reports.schemas import ItemReport, NumberStatistics, OptionCount, TextAnswer

# Answers are comparable only while an item keeps its id, its kind and its unit.
ReportKey = tuple[UUID, ItemKind, str]
ItemsByVersionAndId = dict[tuple[int, UUID], TemplateItem]


@dataclass
class ItemTally:
    # As the latest version that has it defines it.
    item: TemplateItem
    value_counts: Counter[str]
    answer_count: int = 0
    failed_count: int = 0


def get_report_key(item: TemplateItem) -> ReportKey:
    return item.id, item.kind, item.unit


def create_tallies(items: ItemsByVersionAndId) -> dict[ReportKey, ItemTally]:
    """Start each option at 0, so that one that nobody chose is reported too."""
    tallies: dict[ReportKey, ItemTally] = {}
    for item in items.values():
        rules = KIND_RULES[item.kind]
        options = item.options if rules.uses_options else rules.fixed_values
        tallies.setdefault(
            get_report_key(item), ItemTally(item, Counter(dict.fromkeys(options, 0)))
        )
    return tallies


def tally_answers(
    session: Session, condition: ColumnElement[bool], items: ItemsByVersionAndId
) -> dict[ReportKey, ItemTally]:
    tallies = create_tallies(items)
    counted_ids = {item.id for item in items.values() if not KIND_RULES[item.kind].is_graded}
    free_form_ids = {item.id for item in items.values()} - counted_ids
    for group in group_answers(session, condition, free_form_ids=free_form_ids):
        item = items[group.version, UUID(group.item_id)]
        tally = tallies[get_report_key(item)]
        tally.answer_count += group.answer_count
        tally.failed_count += group.answer_count if group.failed else 0
        for value in group.value.split(",") if group.value else []:
            label = item.options[int(value)] if KIND_RULES[item.kind].uses_options else value
            tally.value_counts[label] += group.answer_count
    return tallies


def compute_statistics(value_counts: Counter[str], *, is_totalled: bool) -> NumberStatistics:
    numbers = list(map(Decimal, value_counts))
    total = sum((Decimal(value) * count for value, count in value_counts.items()), Decimal("0.00"))
    # Adding 0 removes the sign of a negative zero.
    mean = (total / value_counts.total()).quantize(total, ROUND_HALF_UP) + 0
    return NumberStatistics(
        min=min(numbers), mean=mean, max=max(numbers), total=total if is_totalled else None
    )


def build_item_report(
    tally: ItemTally, *, recent_answers: list[TextAnswer], is_current: bool, includes_key: bool
) -> ItemReport:
    field_names = {"id", "order", "kind", "text", "unit", "section", "critical"}
    report = ItemReport(
        **tally.item.model_dump(
            include=field_names | {"min", "max"} if includes_key else field_names
        ),
        is_current=is_current,
        answer_count=tally.answer_count,
        failed_count=tally.failed_count,
        failure_pct=compute_percentage(tally.failed_count, tally.answer_count),
    )
    match KIND_RULES[report.kind].aggregation:
        case Aggregation.RECENT_TEXTS:
            report.recent_answers = recent_answers
        case Aggregation.STATISTICS if includes_key and tally.value_counts:
            report.statistics = compute_statistics(
                tally.value_counts, is_totalled=tally.item.is_totalled
            )
        case Aggregation.SPREAD if includes_key:
            report.spread = [
                OptionCount(value=value, count=count) for value, count in tally.value_counts.items()
            ]
    return report


def build_item_reports(
    session: Session,
    condition: ColumnElement[bool],
    *,
    versions: Sequence[TemplateVersion],
    includes_key: bool,
) -> list[ItemReport]:
    """`versions` is ordered latest first. A removed item is reported only if it has answers.

    Without `includes_key`, so is every item, and no values are: beside the failure rate, they would
    reveal an examination's key.
    """
    items = {(version.version, item.id): item for version in versions for item in version.items}
    latest_keys = {get_report_key(item) for version in versions[:1] for item in version.items}
    text_keys = {
        key
        for key, item in items.items()
        if KIND_RULES[item.kind].aggregation is Aggregation.RECENT_TEXTS
    }
    recent_answers = list_recent_answers(session, condition, item_keys=text_keys)
    reports = [
        build_item_report(
            tally,
            recent_answers=recent_answers[tally.item.id],
            is_current=key in latest_keys,
            includes_key=includes_key,
        )
        for key, tally in tally_answers(session, condition, items).items()
        if tally.answer_count or (includes_key and key in latest_keys)
    ]
    return sorted(reports, key=lambda report: -(report.failure_pct or 0))
