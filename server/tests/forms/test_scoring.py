from fractions import Fraction

from hypothesis import given
from hypothesis import strategies as st

from tests.support.cases import build_pair, parametrize_cases
from tickwell.forms.item_kinds import KIND_RULES
from tickwell.forms.items import ItemKind
from tickwell.forms.scoring import score_form

rating_entries = st.lists(
    st.builds(
        lambda points, rating: {
            "item": {"kind": "score5", "points": points},
            "answer": {"value": str(rating)},
        },
        st.integers(1, 1000),
        st.integers(1, 5),
    ),
    min_size=1,
)


def score_entries(entries, pass_threshold=None, is_examination=False):
    pairs = [build_pair(entry) for entry in entries for _ in range(entry.get("count", 1))]
    items, answers = zip(*pairs, strict=True)
    return score_form(items, answers, pass_threshold, is_examination=is_examination)


@parametrize_cases("scoring")
def test_scoring_case(case):
    score = score_entries(
        case["entries"], case.get("passThreshold"), case.get("isExamination", False)
    )

    assert {
        "scorePct": None if score.score_pct is None else str(score.score_pct),
        "passed": score.passed,
        "failedCount": score.failed_count,
        "criticalFailure": score.critical_failure,
        "ungradedCount": score.ungraded_count,
    } == case["expected"]


def test_every_kind_has_rules():
    assert set(KIND_RULES) == set(ItemKind)


@given(rating_entries)
def test_score_is_the_exact_ratio_rounded_half_up(entries):
    earned = sum(
        Fraction(entry["item"]["points"] * int(entry["answer"]["value"]), 5) for entry in entries
    )
    exact_pct = earned * 100 / sum(entry["item"]["points"] for entry in entries)

    rounding_error = Fraction(score_entries(entries).score_pct) - exact_pct

    assert Fraction(-1, 20) < rounding_error <= Fraction(1, 20)


@given(rating_entries, st.integers(0, 1000))
def test_not_applicable_item_never_changes_the_score(entries, points):
    not_applicable_entry = {
        "item": {"kind": "yesno", "points": points, "allowNotApplicable": True},
        "answer": {"notApplicable": True},
    }

    score = score_entries([*entries, not_applicable_entry])

    assert score.score_pct == score_entries(entries).score_pct
