"""Evaluates conditions and calculations. Both refer only to earlier items."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from uuid import UUID

from tickwell.forms.answers import Answer, is_not_applicable, pair_answers
from tickwell.forms.item_kinds import KIND_RULES, has_valid_value
from tickwell.forms.item_scoring import score_item
from tickwell.forms.items import Condition, TemplateItem, Term

VisiblePairs = dict[UUID, tuple[TemplateItem, Answer]]


def is_condition_met(condition: Condition, pairs: VisiblePairs) -> bool:
    if condition.item_id not in pairs:
        return False
    source, answer = pairs[condition.item_id]
    if is_not_applicable(source, answer) or not has_valid_value(source, answer):
        return False
    if condition.failed:
        return score_item(source, answer).failed
    return any(value in condition.values for value in (answer.value or "").split(","))


def compute_sum(terms: Sequence[Term], pairs: VisiblePairs) -> str | None:
    """Return None while a visible term lacks a value and is required or is itself a calculation."""
    total = Decimal(0)
    for term in terms:
        if term.item_id not in pairs or is_not_applicable(*pairs[term.item_id]):
            continue
        item, answer = pairs[term.item_id]
        if answer.value and has_valid_value(item, answer):
            total += term.sign * Decimal(answer.value)
        elif item.required or KIND_RULES[item.kind].is_calculated:
            return None
    return f"{total:f}"


def pair_visible_answers(
    items: Sequence[TemplateItem], answers: Sequence[Answer]
) -> list[tuple[TemplateItem, Answer]]:
    """Pair each visible item with its answer. A calculation's answer holds its current value."""
    pairs: VisiblePairs = {}
    for item, answer in pair_answers(items, answers):
        if item.visible_if and not is_condition_met(item.visible_if, pairs):
            continue
        if KIND_RULES[item.kind].is_calculated:
            value = compute_sum(item.terms, pairs)
            pairs[item.id] = item, replace(answer, value=value, not_applicable=False)
        else:
            pairs[item.id] = item, answer
    return list(pairs.values())


def list_visible_items(
    items: Sequence[TemplateItem], answers: Sequence[Answer]
) -> list[TemplateItem]:
    return [item for item, _ in pair_visible_answers(items, answers)]


def add_calculations(items: Sequence[TemplateItem], answers: list[Answer]) -> list[Answer]:
    """Return `answers` in item order, with the values of the visible calculations."""
    if not any(item.terms for item in items):
        return answers
    visible_answers = [answer for _, answer in pair_visible_answers(items, answers)]
    answers_by_item_id = {answer.item_id: answer for answer in answers + visible_answers}
    return [answers_by_item_id[item.id] for item in items if item.id in answers_by_item_id]
