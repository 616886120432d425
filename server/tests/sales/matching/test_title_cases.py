import csv
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

CASES_PATH = Path(__file__).parents[1] / "fixtures" / "title_test_cases.csv"
CASES = list(csv.DictReader(CASES_PATH.read_text(encoding="utf-8").splitlines()))
TITLE_WORDS = sorted({word for case in CASES for word in case["title"].split()})


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["title"])
def test_title_has_the_expected_classification(classifier, case):
    result = classifier.classify_title(case["title"], case["marketplace_condition"])

    assert (result.release.toy_number if result.release else "") == case["expected_toy_number"]
    assert (result.condition or "") == case["expected_condition"]
    assert (result.rejection_reason or "") == case["expected_rejection_reason"]


@settings(deadline=None)
@given(st.sampled_from(CASES), st.lists(st.sampled_from(TITLE_WORDS) | st.text(max_size=8)))
def test_any_title_has_a_rejection_reason_or_a_release_and_condition(classifier, case, words):
    result = classifier.classify_title(" ".join([case["title"], *words]), "New")

    assert bool(result.rejection_reason) != bool(result.release and result.condition)
