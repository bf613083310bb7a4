import pytest
from hypothesis import given
from hypothesis import strategies as st

from thirdhalf.core.text import get_initial, isolate_direction, normalise_line


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Ana \t María\n", "Ana María"),
        ("Le\u0301a", "Léa"),
        ("\u202eSam\x00", "Sam"),
        ("Sam\u00a0B", "Sam B"),
        ("\u200d\u3164", ""),
        ("👩\u200d🦰", "👩\u200d🦰"),
    ],
)
def test_normalise_line(text, expected):
    assert normalise_line(text) == expected


@given(st.text())
def test_normalise_line_is_idempotent(text):
    assert normalise_line(normalise_line(text)) == normalise_line(text)


@pytest.mark.parametrize(
    ("name", "expected"),
    [("🎾Ana", "🎾"), ("سارة", "س"), ("émile", "É"), ("🇫🇮 Aino", "🇫🇮"), ("👍🏽Bo", "👍🏽")],
)
def test_initial_is_the_whole_first_character(name, expected):
    assert get_initial(name) == expected


def test_right_to_left_text_is_isolated():
    assert isolate_direction("سارة") == "\u2068سارة\u2069"
