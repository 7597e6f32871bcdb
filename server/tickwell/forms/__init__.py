"""The rules of forms, as pure functions.

The phone applies the same rules offline in src/domain/. Both test suites run the files in
server/tests/cases/, so change the two implementations together.
"""
