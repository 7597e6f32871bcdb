"""Rules that relate several fields of a template's items."""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from itertools import chain

from tickwell.core.errors import ApiError, ErrorCode, FieldError, InvalidFieldError
from tickwell.forms.form_types import FormRules
from tickwell.forms.item_kinds import KIND_RULES
from tickwell.forms.items import Evidence, TemplateItem

MIN_OPTION_COUNT = 2


def find_item_errors(item: TemplateItem) -> Iterator[tuple[str, str, str]]:
    """Yield the field name, code and message of each error."""
    kind_rules = KIND_RULES[item.kind]
    if kind_rules.uses_options and (len(item.options) < MIN_OPTION_COUNT or not all(item.options)):
        yield "options", "too_few_options", "A choice needs two or more non-empty options"
    option_count = len(item.options if kind_rules.uses_options else kind_rules.fixed_values)
    if option_count and (item.correct_option or 0) >= option_count:
        yield "correctOption", "unknown_option", f"correctOption must be below {option_count}"
    if item.min is not None and not item.is_in_range(Decimal(item.min)):
        yield "max", "empty_range", f"max {item.max} is less than min {item.min}"


def find_publishing_errors(item: TemplateItem, rules: FormRules) -> Iterator[tuple[str, str, str]]:
    if item.kind in rules.excluded_kinds:
        yield "kind", "kind_not_allowed", f"This form type does not allow kind {item.kind}"
    if item.evidence_on_fail is not Evidence.NONE and not rules.allows_evidence:
        yield (
            "evidenceOnFail",
            "evidence_not_allowed",
            "This form type does not allow evidenceOnFail",
        )
    if item.allow_not_applicable and not rules.allows_not_applicable:
        yield (
            "allowNotApplicable",
            "not_applicable_not_allowed",
            "This form type does not allow N/A",
        )
    kind_rules = KIND_RULES[item.kind]
    if rules.is_examination and not kind_rules.is_graded and not kind_rules.has_key(item):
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
