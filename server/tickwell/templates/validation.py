"""Rules that relate several fields of a template's items."""

from collections.abc import Iterator, Sequence
from decimal import Decimal

from tickwell.errors import ApiError, ErrorCode, FieldError, InvalidFieldError
from tickwell.templates.items import ItemKind, TemplateItem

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


def validate_items(items: Sequence[TemplateItem], *, is_publishing: bool) -> None:
    if is_publishing and not items:
        raise InvalidFieldError("items", "no_items", "A published template needs at least one item")
    if len({item.id for item in items}) < len(items):
        raise InvalidFieldError("items", "duplicate_id", "Item ids must be unique")
    fields = [
        FieldError(path=f"items.{index}.{field_name}", code=code, message=message)
        for index, item in enumerate(items)
        for field_name, code, message in find_item_errors(item)
    ]
    if fields:
        message = f"{fields[0].path}: {fields[0].message}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, fields)
