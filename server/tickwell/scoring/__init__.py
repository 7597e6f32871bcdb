"""Scoring and answer validation.

The phone applies the same rules offline in src/domain/. Both test suites run the cases in
server/tests/scoring_cases.json, so change the two implementations together.
"""
