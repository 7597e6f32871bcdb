from tests.support.cases import build_pair, parametrize_cases
from tickwell.forms.answer_validation import find_answer_error
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.item_validation import find_publishing_errors


@parametrize_cases("answer_validation")
def test_answer_validation_case(case):
    assert find_answer_error(*build_pair(case)) == case["expected"]


@parametrize_cases("publishing")
def test_publishing_case(case):
    item, _ = build_pair(case)

    codes = (code for _, code, _ in find_publishing_errors(item, FORM_RULES[case["type"]]))

    assert next(codes, None) == case["expected"]
