from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from tickwell.forms.answers import Answer
from tickwell.forms.item_kinds import KIND_RULES
from tickwell.forms.item_scoring import ItemScore, is_gradable, score_item
from tickwell.forms.items import TemplateItem
from tickwell.forms.visibility import pair_visible_answers

DEFAULT_PASS_THRESHOLD = 80


@dataclass(frozen=True)
class FormScore:
    score_pct: Decimal | None
    passed: bool | None
    critical_failure: bool
    failed_count: int
    out_of_range_count: int
    ungraded_count: int
    # Of the visible items only.
    item_scores: dict[UUID, ItemScore]


def compute_percentage(part: Decimal | int, whole: int) -> Decimal | None:
    if whole == 0:
        return None
    return (Decimal(part) * 100 / whole).quantize(Decimal("0.1"), ROUND_HALF_UP)


def score_form(
    items: Sequence[TemplateItem],
    answers: Sequence[Answer],
    pass_threshold: int | None,
    *,
    is_examination: bool = False,
) -> FormScore:
    """In an examination, a missing answer fails like a wrong one, so skipping gains nothing."""
    item_scores, failed_items = {}, []
    earned_points = Decimal(0)
    possible_points = ungraded_count = 0
    for item, answer in pair_visible_answers(items, answers):
        item_score = score_item(item, answer)
        if is_examination and item_score.earned == 0 and not item_score.answered:
            item_score = item_score._replace(failed=True)
        item_scores[item.id] = item_score
        if item_score.failed:
            failed_items.append(item)
        if item_score.earned is not None:
            earned_points += item_score.earned
            possible_points += item.points
        elif is_gradable(item, answer):
            ungraded_count += 1

    score_pct = compute_percentage(earned_points, possible_points)
    threshold = DEFAULT_PASS_THRESHOLD if pass_threshold is None else pass_threshold
    meets_threshold = None if score_pct is None else score_pct >= threshold

    critical_failure = any(item.critical for item in failed_items)
    passed = False if critical_failure else meets_threshold
    return FormScore(
        score_pct=score_pct,
        passed=None if is_examination and ungraded_count > 0 else passed,
        critical_failure=critical_failure,
        failed_count=len(failed_items),
        out_of_range_count=sum(KIND_RULES[item.kind].is_numeric for item in failed_items),
        ungraded_count=ungraded_count,
        item_scores=item_scores,
    )
