"""Rules that relate several fields of a template's items."""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from itertools import chain

from tickwell.errors import ApiError, ErrorCode, FieldError, InvalidFieldError
from tickwell.templates.form_types import FormRules
from tickwell.templates.items import Evidence, ItemKind, TemplateItem

MIN_OPTION_COUNT = 2


def find_item_errors(item: TemplateItem) -> Iterator[tuple[str, str, str]]:
    """Yield the field name, code and message of each error."""
    if item.kind is ItemKind.CHOICE:
        if len(item.options) < MIN_OPTION_COUNT or not all(item.options):
            yield "options", "too_few_options", "A choice needs two or more non-empty options"
        if item.correct_option is not None and item.correct_option >= len(item.options):
            yield "correctOption", "unknown_option", "correctOption is not an index into options"
    if item.kind is ItemKind.YESNO and item.correct_option not in (None, 0, 1):
        yield "correctOption", "unknown_option", "correctOption must be 0 (Yes) or 1 (No)"
    if item.min is not None and not item.is_in_range(Decimal(item.min)):
        yield "max", "empty_range", f"max {item.max} is less than min {item.min}"


def has_answer_key(item: TemplateItem) -> bool:
    if item.kind in (ItemKind.NUMBER, ItemKind.MONEY):
        return item.min is not None or item.max is not None
    return item.kind is not ItemKind.CHOICE or item.correct_option is not None


def find_publishing_errors(item: TemplateItem, rules: FormRules) -> Iterator[tuple[str, str, str]]:
    if item.kind in rules.excluded_kinds:
        yield "kind", "kind_not_allowed", f"This form type does not allow kind {item.kind}"
    if item.evidence_on_fail is not Evidence.NONE and not rules.allows_evidence:
        yield (
            "evidenceOnFail",
            "evidence_not_allowed",
            "This form type does not allow evidenceOnFail",
        )
    if rules.is_examination and not has_answer_key(item):
        yield "correctOption", "no_answer_key", "A test item needs correctOption, min or max"


def validate_items(items: Sequence[TemplateItem], rules: FormRules, *, is_publishing: bool) -> None:
    if is_publishing and not items:
        raise InvalidFieldError("items", "no_items", "A published template needs at least one item")
    if is_publishing and rules.is_examination and not any(item.points for item in items):
        raise InvalidFieldError("items", "no_points", "A test needs an item with points")
    if len({item.id for item in items}) < len(items):
        raise InvalidFieldError("items", "duplicate_id", "Item ids must be unique")
    fields = [
        FieldError(path=f"items.{index}.{field_name}", code=code, message=message)
        for index, item in enumerate(items)
        for field_name, code, message in chain(
            find_item_errors(item), find_publishing_errors(item, rules) if is_publishing else ()
        )
    ]
    if fields:
        message = f"{fields[0].path}: {fields[0].message}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, fields)
