from datetime import datetime
from uuid import uuid4

from tests.support.cases import ANSWER_ADAPTER, build_answer, parametrize_cases
from tests.support.clock import START_TIME
from tickwell.forms.conflicts import Author
from tickwell.forms.merging import AnswerChange, merge_answer


@parametrize_cases("merging")
def test_merging_case(case):
    item_id = uuid4()
    answer = build_answer(item_id, case["answer"])
    change = AnswerChange(item_id=item_id, **case["change"])

    author = Author(id=uuid4(), name="Eli Employee", login_session_id=uuid4())

    merged = merge_answer(answer, [change], author, datetime.fromisoformat(START_TIME))

    fields = ANSWER_ADAPTER.dump_python(merged, mode="json", by_alias=True)
    assert {name: fields[name] for name in case["expected"]} == case["expected"]
