import re

from anyascii import anyascii


def split_search_words(text: str) -> list[str]:
    """Return the words of `text` in lower-case ASCII, without accents or punctuation."""
    return re.findall(r"[a-z0-9]+", anyascii(text).lower())


def build_search_key(text: str) -> str:
    """Return the distinct words of `text` between spaces, so LIKE can match word boundaries."""
    return f" {' '.join(dict.fromkeys(split_search_words(text)))} "
