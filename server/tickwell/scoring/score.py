from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from tickwell.scoring.answers import Answer, has_valid_value, is_not_applicable
from tickwell.templates.items import ItemKind, TemplateItem

DEFAULT_PASS_THRESHOLD = 80
MAX_RATING = 5
MAX_FAILING_RATING = 2
GRADED_KINDS = (ItemKind.TEXT, ItemKind.PHOTO, ItemKind.DATETIME)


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
    return item.kind in GRADED_KINDS and item.points > 0 and not is_not_applicable(item, answer)


def is_correct(item: TemplateItem, value: str) -> bool:
    if item.kind is ItemKind.YESNO:
        return value == ("no" if item.correct_option == 1 else "yes")
    if item.kind is ItemKind.CHOICE:
        return int(value) == item.correct_option
    return item.is_in_range(Decimal(value))


def score_item(item: TemplateItem, answer: Answer) -> ItemScore:
    if is_gradable(item, answer) and answer.grade is not None:
        return ItemScore(Decimal(answer.grade), failed=answer.grade == 0)
    is_unscored_choice = item.kind is ItemKind.CHOICE and item.correct_option is None
    if is_not_applicable(item, answer) or item.kind in GRADED_KINDS or is_unscored_choice:
        return ItemScore(None)
    if answer.value is None or not has_valid_value(item, answer):
        return ItemScore(Decimal(0))
    if item.kind is ItemKind.SCORE5:
        rating = Decimal(answer.value)
        return ItemScore(item.points * rating / MAX_RATING, failed=rating <= MAX_FAILING_RATING)
    if is_correct(item, answer.value):
        return ItemScore(Decimal(item.points))
    return ItemScore(Decimal(0), failed=True)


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
