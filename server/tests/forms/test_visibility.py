from tests.support.cases import build_pair, parametrize_cases
from tickwell.forms.form_types import FORM_RULES, FormType
from tickwell.forms.item_validation import list_field_errors
from tickwell.forms.items import TemplateItem
from tickwell.forms.visibility import pair_visible_answers


@parametrize_cases("visibility")
def test_visibility_case(case):
    items, answers = zip(*map(build_pair, case["entries"]), strict=True)

    values = {item.id: answer.value for item, answer in pair_visible_answers(items, answers)}

    assert values.get(items[-1].id, "hidden") == case["expectedLastValue"]


@parametrize_cases("references")
def test_reference_case(case):
    items = [TemplateItem(text="Question", **fields) for fields in case["items"]]

    errors = list_field_errors(items, FORM_RULES[FormType.CHECKLIST], is_publishing=True)

    assert [error.code for error in errors] == case["expected"]
