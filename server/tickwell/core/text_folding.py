"""The form in which names are searched and sorted. The app's tests run the same cases."""

import re
import unicodedata

ACCENTS = re.compile("[\u0300-\u036f]")
# Quotes, and the letters that Unicode does not decompose.
REPLACEMENTS = str.maketrans(
    dict.fromkeys("\u2018\u2019\u02bc`", "'")
    | dict.fromkeys("“”", '"')
    | {"ß": "ss", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "\u0131": "i", "ς": "\u03c3"}
)


def fold_text(text: str) -> str:
    letters = ACCENTS.sub("", unicodedata.normalize("NFKD", text)).lower()
    return " ".join(letters.translate(REPLACEMENTS).split())
