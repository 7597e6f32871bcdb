"""What must hold before a form can be submitted."""

from collections.abc import Sequence

from tickwell.core.errors import ApiError, ErrorCode, FieldError
from tickwell.forms.answers import Answer, has_text, is_not_applicable
from tickwell.forms.item_kinds import KIND_RULES, has_valid_value
from tickwell.forms.item_scoring import score_item
from tickwell.forms.items import Evidence, TemplateItem
from tickwell.forms.visibility import pair_visible_answers

MESSAGE_BY_CODE = {
    "required": "The item is required and has no answer",
    "invalid_value": "value is not in the canonical form of the item's kind",
    "comment_required": "The item has failed and requires a comment",
    "photo_required": "The item has failed and requires a photo, or else a comment",
}


def find_answer_error(item: TemplateItem, answer: Answer) -> str | None:
    """Return the code of the error that blocks submission, if there is one."""
    rules = KIND_RULES[item.kind]
    if is_not_applicable(item, answer):
        return None
    if not has_valid_value(item, answer):
        if rules.is_calculated:
            return None
        if rules.is_valid_value and has_text(answer.unparsed_text or answer.value):
            return "invalid_value"
        return "required" if item.required else None
    if item.evidence_on_fail is Evidence.NONE or rules.is_graded:
        return None
    # A comment also replaces a photo, because only the phone knows if camera access was denied.
    if has_text(answer.comment) or not score_item(item, answer).failed:
        return None
    if item.evidence_on_fail is Evidence.COMMENT:
        return "comment_required"
    return None if answer.photo_ids else "photo_required"


def list_answer_errors(
    items: Sequence[TemplateItem], answers: Sequence[Answer]
) -> list[FieldError]:
    return [
        FieldError(path=f"answers.{item.id}", code=code, message=MESSAGE_BY_CODE[code])
        for item, answer in pair_visible_answers(items, answers)
        if (code := find_answer_error(item, answer))
    ]


def validate_answers(items: Sequence[TemplateItem], answers: Sequence[Answer]) -> None:
    if fields := list_answer_errors(items, answers):
        message = f"{len(fields)} of {len(items)} answers are missing or invalid"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, fields)
