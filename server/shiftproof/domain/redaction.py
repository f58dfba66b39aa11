"""Replaces a deleted user's id, name and email address in stored values."""

import re
from collections.abc import Iterable
from uuid import UUID

from pydantic.alias_generators import to_snake

from shiftproof.schemas.base import MAX_NAME_LENGTH, MAX_PARAGRAPH_LENGTH, MAX_TITLE_LENGTH

FORMER_MEMBER_NAME = "Former member"
MIN_NAME_LETTER_COUNT = 4
# The columns and JSON keys that hold typed text, with the length that their schemas allow.
FREE_TEXT_LIMITS = {
    "name": MAX_NAME_LENGTH,
    "section": MAX_NAME_LENGTH,
    "unit": MAX_NAME_LENGTH,
    "title": MAX_TITLE_LENGTH,
    "label": MAX_TITLE_LENGTH,
    "abandon_reason": MAX_PARAGRAPH_LENGTH,
    "body": MAX_PARAGRAPH_LENGTH,
    "description": MAX_PARAGRAPH_LENGTH,
    "expected_code": MAX_PARAGRAPH_LENGTH,
    "guidance": MAX_PARAGRAPH_LENGTH,
    "note": MAX_PARAGRAPH_LENGTH,
    "reason": MAX_PARAGRAPH_LENGTH,
    "resolution_note": MAX_PARAGRAPH_LENGTH,
    "value": MAX_PARAGRAPH_LENGTH,
}


def normalize_name(name: str) -> str:
    return " ".join(name.casefold().split())


def is_distinctive_name(name: str, other_names: Iterable[str]) -> bool:
    """Return whether a mention of `name` in typed text can only mean its owner.

    A single word cannot: Will, Mark and May are also ordinary words.
    """
    letter_count = sum(character.isalpha() for character in name)
    if len(name.split()) < 2 or letter_count < MIN_NAME_LETTER_COUNT:
        return False
    return normalize_name(name) not in map(normalize_name, other_names)


def create_term_pattern(term: str) -> str:
    """Match `term`, but not inside a longer email address or a hyphenated name."""
    pattern = r"\s+".join(map(re.escape, term.split()))
    if "@" in term:
        return rf"(?<!\w[.+-]){pattern}(?![.-]\w)"
    return rf"(?<!\w-){pattern}(?!-\w)"


class Redactor:
    def __init__(self, user_id: UUID, former_member_id: UUID, terms: Iterable[str]) -> None:
        """`terms` are the user's names and email address."""
        self.user_id = user_id
        self.former_member_id = former_member_id
        # Longest first, so that an address is matched before a name inside it.
        self.terms = sorted(set(terms), key=len, reverse=True)
        alternatives = "|".join(map(create_term_pattern, self.terms))
        self.pattern = re.compile(rf"(?<!\w)(?:{alternatives})(?!\w)", re.IGNORECASE)

    def list_search_words(self) -> list[str]:
        """Return words of which the text form of any affected row contains at least one."""
        words = [max(re.findall(r"\w+", term), key=len, default=term) for term in self.terms]
        # A database's locale may not fold the case of letters outside ASCII.
        cased_words = [cased for word in words for cased in (word, word.lower(), word.upper())]
        return [str(self.user_id), *cased_words]

    def redact_text(self, text: str) -> str:
        return self.pattern.sub(FORMER_MEMBER_NAME, text) if self.terms else text

    def redact_value(self, field_name: str, value: object) -> object:
        """Return a column's or a JSON key's value without the user, at any depth."""
        if value == self.user_id:
            return self.former_member_id
        if value == str(self.user_id):
            return str(self.former_member_id)
        if isinstance(value, str) and field_name in FREE_TEXT_LIMITS:
            return self.redact_text(value)[: max(len(value), FREE_TEXT_LIMITS[field_name])]
        if isinstance(value, dict):
            return {key: self.redact_value(to_snake(key), item) for key, item in value.items()}
        if isinstance(value, list):
            items = [self.redact_value(field_name, item) for item in value]
            return list(dict.fromkeys(items)) if self.user_id in value else items
        return value
