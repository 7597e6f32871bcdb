"""Everything that differs between form types on the server."""

from dataclasses import dataclass
from enum import StrEnum, auto

from tickwell.forms.items import ItemKind


class FormType(StrEnum):
    CHECKLIST = auto()
    AUDIT = auto()
    TEST = auto()
    SURVEY = auto()
    INSPECTION = auto()
    LOG = auto()
    FINANCIAL = auto()


@dataclass(frozen=True)
class FormRules:
    # The key is required and hidden, the attempt is timed, and a submission is final.
    is_examination: bool = False
    # Customers answer it, and every submission is a response of its own.
    collects_responses: bool = False
    is_returnable: bool = True
    allows_evidence: bool = True
    allows_not_applicable: bool = True
    excluded_kinds: tuple[ItemKind, ...] = ()


FORM_RULES = dict.fromkeys(FormType, FormRules()) | {
    FormType.TEST: FormRules(
        is_examination=True,
        is_returnable=False,
        allows_evidence=False,
        allows_not_applicable=False,
        excluded_kinds=(ItemKind.SCORE5, ItemKind.CALCULATION),
    ),
    FormType.SURVEY: FormRules(
        collects_responses=True,
        is_returnable=False,
        allows_evidence=False,
        excluded_kinds=(ItemKind.PHOTO, ItemKind.CALCULATION),
    ),
}
