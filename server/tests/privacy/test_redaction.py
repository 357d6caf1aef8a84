import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanlight.privacy.redaction import Redactor

PSEUDONYM = "Former tenant 7F3A"
REDACTOR = Redactor(PSEUDONYM, ["Siân O'Reed", "May"], ["sam@example.test"], ["07700 900461"])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ask SIÂN O\N{RIGHT SINGLE QUOTATION MARK}REED.", f"Ask {PSEUDONYM}."),
        ("siân_o_reed_passport.pdf", f"{PSEUDONYM}_passport.pdf"),
        ("May", PSEUDONYM),
        ("Email Sam@Example.test.", "Email [erased]."),
        ("Ring +44 (0)7700 900 461 today", "Ring [erased] today"),
        ("Ring 07700-900461", "Ring [erased]"),
    ],
)
def test_each_spelling_is_redacted(text, expected):
    assert REDACTOR.redact_text(text) == expected


@pytest.mark.parametrize(
    "text",
    ["Siân O'Reedy", "Due on 3 May", "rosam@example.test", "sam@example.test.uk", "077009004612"],
)
def test_similar_text_is_kept(text):
    assert REDACTOR.redact_text(text) == text


@given(st.lists(st.text("abcé.(*", min_size=1).map(lambda word: f"x{word[:2]}x"), min_size=2))
def test_any_full_name_is_redacted(words):
    name = " ".join(words)

    assert Redactor(PSEUDONYM, [name], [], []).redact_text(f"Hi {name}!") == f"Hi {PSEUDONYM}!"
