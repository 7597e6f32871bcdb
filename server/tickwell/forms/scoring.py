from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from tickwell.forms.answers import Answer, is_not_applicable
from tickwell.forms.item_kinds import KIND_RULES, has_valid_value
from tickwell.forms.items import TemplateItem

DEFAULT_PASS_THRESHOLD = 80


@dataclass(frozen=True)
class ItemScore:
    # None excludes the item from both the earned and the possible points.
    earned: Decimal | None
    failed: bool = False


@dataclass(frozen=True)
class FormScore:
    score_pct: Decimal | None
    passed: bool | None
    critical_failure: bool
    failed_count: int
    ungraded_count: int
    item_scores: dict[UUID, ItemScore]


def compute_percentage(part: Decimal | int, whole: int) -> Decimal | None:
    if whole == 0:
        return None
    return (Decimal(part) * 100 / whole).quantize(Decimal("0.1"), ROUND_HALF_UP)


def pair_answers(
    items: Sequence[TemplateItem], answers: Sequence[Answer]
) -> list[tuple[TemplateItem, Answer]]:
    """Pair each item with its answer, or with an empty one."""
    answers_by_item_id = {answer.item_id: answer for answer in answers}
    return [(item, answers_by_item_id.get(item.id) or Answer(item_id=item.id)) for item in items]


def is_gradable(item: TemplateItem, answer: Answer) -> bool:
    return (
        KIND_RULES[item.kind].is_graded and item.points > 0 and not is_not_applicable(item, answer)
    )


def score_item(item: TemplateItem, answer: Answer) -> ItemScore:
    if is_gradable(item, answer) and answer.grade is not None:
        return ItemScore(Decimal(answer.grade), failed=answer.grade == 0)
    rules = KIND_RULES[item.kind]
    lacks_key = rules.needs_key_to_score and not rules.has_key(item)
    if rules.score_value is None or lacks_key or is_not_applicable(item, answer):
        return ItemScore(None)
    if answer.value is None or not has_valid_value(item, answer):
        return ItemScore(Decimal(0))
    outcome = rules.score_value(item, answer.value)
    return ItemScore(item.points * outcome.fraction, failed=outcome.failed)


def score_form(
    items: Sequence[TemplateItem],
    answers: Sequence[Answer],
    pass_threshold: int | None,
    *,
    is_examination: bool = False,
) -> FormScore:
    """In an examination, a missing answer fails like a wrong one, so skipping gains nothing."""
    item_scores = {}
    earned_points = Decimal(0)
    possible_points = ungraded_count = 0
    for item, answer in pair_answers(items, answers):
        item_score = score_item(item, answer)
        if is_examination and item_score.earned == 0 and not has_valid_value(item, answer):
            item_score = ItemScore(item_score.earned, failed=True)
        item_scores[item.id] = item_score
        if item_score.earned is not None:
            earned_points += item_score.earned
            possible_points += item.points
        elif is_gradable(item, answer):
            ungraded_count += 1

    score_pct = compute_percentage(earned_points, possible_points)
    threshold = DEFAULT_PASS_THRESHOLD if pass_threshold is None else pass_threshold
    meets_threshold = None if score_pct is None else score_pct >= threshold

    failed_items = [item for item in items if item_scores[item.id].failed]
    critical_failure = any(item.critical for item in failed_items)
    passed = False if critical_failure else meets_threshold
    return FormScore(
        score_pct=score_pct,
        passed=None if is_examination and ungraded_count > 0 else passed,
        critical_failure=critical_failure,
        failed_count=len(failed_items),
        ungraded_count=ungraded_count,
        item_scores=item_scores,
    )
