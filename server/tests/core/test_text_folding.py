import pytest

from tests.support.accounts import create_department, create_user
from tests.support.api import get_ids
from tests.support.cases import parametrize_cases
from tests.support.tasks import create_template
from tickwell.core.text_folding import fold_text

NAMES = ["adam", "Émile", "Øystein", "Zoe"]


@parametrize_cases("text_folding")
def test_folding(case):
    assert fold_text(case["text"]) == case["expected"]


@pytest.mark.parametrize("search", ["jose", "O\u2019Brien"])
def test_search_finds_a_renamed_person(manager, employee, search):
    manager.patch(f"/users/{employee.id}", displayName="José O'Brien")

    assert get_ids(manager.get_items("/users", search=search)) == [employee.id]


@pytest.mark.parametrize(
    ("path", "field", "create_record"),
    [
        ("/users", "displayName", create_user),
        ("/shifts/hours", "displayName", create_user),
        ("/departments", "name", create_department),
        ("/templates", "name", create_template),
    ],
)
def test_list_ignores_accents_and_case(admin, path, field, create_record):
    for name in reversed(NAMES):
        create_record(admin, **{field: name})

    assert [item[field] for item in admin.get_items(path) if item["id"] != admin.id] == NAMES
