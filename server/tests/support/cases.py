"""Loads the files in tests/cases/, which the app's tests run too."""

import json
from pathlib import Path

import pytest
from pydantic import TypeAdapter

from tickwell.forms.answers import Answer
from tickwell.forms.items import TemplateItem

CASE_DIRECTORY = Path(__file__).parents[1] / "cases"
ANSWER_ADAPTER = TypeAdapter(Answer)


def parametrize_cases(name):
    cases = json.loads((CASE_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])


def build_answer(item_id, fields):
    return ANSWER_ADAPTER.validate_python({"itemId": item_id} | fields)


def build_pair(entry):
    """Return the item and the answer that a case describes."""
    item = TemplateItem(text="Question", **entry["item"])
    return item, build_answer(item.id, entry.get("answer", {}))
