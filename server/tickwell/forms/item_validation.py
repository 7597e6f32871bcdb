"""Rules that relate several fields of a template's items."""

from collections.abc import Iterator, Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from tickwell.core.errors import ApiError, ErrorCode, FieldError, InvalidFieldError
from tickwell.forms.form_types import FormRules
from tickwell.forms.item_kinds import KIND_RULES, list_possible_values
from tickwell.forms.items import Condition, Evidence, TemplateItem

MIN_OPTION_COUNT = 2


def find_item_errors(item: TemplateItem) -> Iterator[tuple[str, str, str]]:
    """Yield the field name, code and message of each error."""
    kind_rules = KIND_RULES[item.kind]
    if kind_rules.uses_options and (len(item.options) < MIN_OPTION_COUNT or not all(item.options)):
        yield "options", "too_few_options", "A choice needs two or more non-empty options"
    option_count = len(item.options if kind_rules.uses_options else kind_rules.fixed_values)
    if option_count and (item.correct_option or 0) >= option_count:
        yield "correctOption", "unknown_option", f"correctOption must be below {option_count}"
    if any(index >= len(item.options) for index in item.correct_options or []):
        yield "correctOptions", "unknown_option", "correctOptions must be indexes into options"
    if item.points and (item.neutral or not kind_rules.can_have_points):
        yield "points", "points_not_allowed", "points must be 0 for a signature or a neutral item"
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
    if item.visible_if and rules.is_examination:
        yield "visibleIf", "condition_not_allowed", "A test cannot have visibleIf"
    if len({option.lower() for option in item.options}) < len(item.options):
        yield "options", "duplicate_options", "options must differ by more than their case"
    kind_rules = KIND_RULES[item.kind]
    if rules.is_examination and not kind_rules.is_graded and not kind_rules.has_key(item):
        yield "correctOption", "no_answer_key", "A test item needs correctOption, min or max"


def is_condition_valid(condition: Condition, source: TemplateItem) -> bool:
    if condition.failed:
        return not condition.values and KIND_RULES[source.kind].has_key(source)
    return bool(condition.values) and set(condition.values) <= set(list_possible_values(source))


def find_reference_errors(
    item: TemplateItem, earlier_items: Mapping[UUID, TemplateItem]
) -> Iterator[tuple[str, str, str]]:
    if condition := item.visible_if:
        if condition.item_id not in earlier_items:
            yield "visibleIf", "invalid_condition", "visibleIf.itemId must name an earlier item"
        elif not is_condition_valid(condition, earlier_items[condition.item_id]):
            yield "visibleIf", "invalid_condition", "visibleIf names no possible answer of its item"
    if KIND_RULES[item.kind].is_calculated != bool(item.terms):
        yield "terms", "invalid_terms", "A calculation needs terms, and no other kind has any"
    term_ids = {term.item_id for term in item.terms} & earlier_items.keys()
    if sum(KIND_RULES[earlier_items[term_id].kind].is_numeric for term_id in term_ids) < len(
        item.terms
    ):
        yield "terms", "invalid_terms", "terms must name distinct earlier numeric items"


def list_field_errors(
    items: Sequence[TemplateItem], rules: FormRules, *, is_publishing: bool
) -> list[FieldError]:
    fields = []
    earlier_items: dict[UUID, TemplateItem] = {}
    for index, item in enumerate(items):
        errors = list(find_item_errors(item))
        if is_publishing:
            errors += [
                *find_publishing_errors(item, rules),
                *find_reference_errors(item, earlier_items),
            ]
        fields += [
            FieldError(path=f"items.{index}.{name}", code=code, message=message)
            for name, code, message in errors
        ]
        earlier_items[item.id] = item
    return fields


def validate_items(items: Sequence[TemplateItem], rules: FormRules, *, is_publishing: bool) -> None:
    if is_publishing and not items:
        raise InvalidFieldError("items", "no_items", "A published template needs at least one item")
    if is_publishing and rules.is_examination and not any(item.points for item in items):
        raise InvalidFieldError("items", "no_points", "A test needs an item with points")
    if len({item.id for item in items}) < len(items):
        raise InvalidFieldError("items", "duplicate_id", "Item ids must be unique")
    if fields := list_field_errors(items, rules, is_publishing=is_publishing):
        message = f"{fields[0].path}: {fields[0].message}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, fields)
