from decimal import Decimal
from typing import NamedTuple

from tickwell.forms.answers import Answer, is_not_applicable
from tickwell.forms.item_kinds import KIND_RULES, has_valid_value
from tickwell.forms.items import TemplateItem


class ItemScore(NamedTuple):
    # None excludes the item from both the earned and the possible points.
    earned: Decimal | None
    answered: bool
    failed: bool = False


# That of a hidden item, and of N/A.
NO_SCORE = ItemScore(None, answered=False)


def is_gradable(item: TemplateItem, answer: Answer) -> bool:
    if not KIND_RULES[item.kind].is_graded or item.points == 0 or is_not_applicable(item, answer):
        return False
    return answer.grade is not None or has_valid_value(item, answer)


def score_item(item: TemplateItem, answer: Answer) -> ItemScore:
    if is_not_applicable(item, answer):
        return NO_SCORE
    rules, answered = KIND_RULES[item.kind], has_valid_value(item, answer)
    if answer.grade is not None and is_gradable(item, answer):
        return ItemScore(Decimal(answer.grade), answered, failed=answer.grade == 0)
    is_unscored = (
        item.points == 0
        if rules.is_graded
        else rules.needs_key_to_score and not rules.has_key(item)
    )
    if is_unscored:
        return ItemScore(None, answered)
    if not answered:
        return ItemScore(Decimal(0), answered)
    if rules.score_value is None or answer.value is None:
        return ItemScore(None, answered)
    outcome = rules.score_value(item, answer.value)
    return ItemScore(item.points * outcome.fraction, answered, outcome.failed)
