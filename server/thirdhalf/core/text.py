"""Normalisation of text that users type."""

import unicodedata

import regex
from pydantic import BeforeValidator

# Joiners (U+200C, U+200D) stay: Persian words and emoji sequences need them.
INVISIBLE_CHARACTERS = regex.compile(r"(?!\s)[\p{Cc}\p{Cs}\p{Bidi_Control}\u200b\u2060\ufeff]")
VISIBLE_CHARACTER = regex.compile(r"[^\s\p{Default_Ignorable_Code_Point}]")
RIGHT_TO_LEFT_CHARACTER = regex.compile(r"[\p{Bidi_Class=R}\p{Bidi_Class=AL}]")
GRAPHEME = regex.compile(r"\X")


def normalise_line(text: str) -> str:
    """Return `text` as one trimmed NFC line, without control or direction characters."""
    words = INVISIBLE_CHARACTERS.sub("", text).split()
    line = unicodedata.normalize("NFC", " ".join(words))
    return line if VISIBLE_CHARACTER.search(line) else ""


def get_comparison_key(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold()


def get_initial(name: str) -> str:
    """Return the first grapheme of `name` in upper case."""
    match = GRAPHEME.match(name.upper())
    return match.group() if match else ""


def isolate_direction(text: str) -> str:
    """Wrap right-to-left `text` in Unicode isolates so that it cannot reorder a sentence."""
    return f"\u2068{text}\u2069" if RIGHT_TO_LEFT_CHARACTER.search(text) else text


# Goes last in `Annotated`, so that length constraints apply to the normalised value.
SingleLine = BeforeValidator(
    lambda value: normalise_line(value) if isinstance(value, str) else value
)
