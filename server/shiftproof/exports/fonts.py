"""The fonts of an export. All are under the SIL Open Font License and come from packages."""

import unicodedata
from functools import cache
from importlib.resources import files
from pathlib import Path

import pymupdf_fonts
import uharfbuzz
from fpdf import FPDF

TEXT_FAMILY = "text"
MONOSPACE_FAMILY = "monospace"

# FiraGO covers Latin, Greek, Cyrillic, Arabic, Hebrew, Devanagari, Georgian and Thai.
BASE_FONTS = [
    (TEXT_FAMILY, "", "figo"),
    (TEXT_FAMILY, "B", "figbo"),
    (MONOSPACE_FAMILY, "", "cascadia"),
]
# Family to package and file. A document loads only those that its text needs.
FALLBACK_FONTS = {
    "bengali": ("fontpkg_hind_siliguri", "files/HindSiliguri-Regular.ttf"),
    "tamil": ("fontpkg_noto_sans_tamil", "files/NotoSansTamil[wdth,wght].ttf"),
    "telugu": ("fontpkg_noto_sans_telugu", "files/NotoSansTelugu[wdth,wght].ttf"),
    "khmer": ("fontpkg_noto_sans_khmer", "files/NotoSansKhmer[wdth,wght].ttf"),
    "cjk": ("noto_cjk_sans_jp_regular", "NotoSansCJKjp-Regular.otf"),
}
# Control, format and private-use characters have no glyph of their own.
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Co"}
# Persian and Indic spelling depends on the zero-width non-joiner and joiner.
JOINERS = "\u200c\u200d"
VARIATION_SELECTORS = range(0xFE00, 0xFE10)


def get_fallback_path(family: str) -> Path:
    package_name, file_name = FALLBACK_FONTS[family]
    return Path(str(files(package_name) / file_name))


@cache
def read_fallback_code_points(family: str) -> frozenset[int]:
    blob = uharfbuzz.Blob.from_file_path(get_fallback_path(family))
    return frozenset(uharfbuzz.Face(blob).unicodes)


@cache
def read_base_code_points() -> frozenset[int]:
    return frozenset(uharfbuzz.Face(pymupdf_fonts.myfont("figo")).unicodes)


def needs_shaping(text: str) -> bool:
    """Shaping is several times slower, and Latin, Greek, Cyrillic and CJK text does without it."""
    return not text.isascii() and any(
        unicodedata.category(character) in ("Lo", "Mn", "Mc")
        and unicodedata.east_asian_width(character) != "W"
        for character in text
    )


def is_invisible(character: str) -> bool:
    return (
        unicodedata.category(character) in INVISIBLE_CATEGORIES
        or ord(character) in VARIATION_SELECTORS
    )


class FontSet:
    """Registers the fonts of one PDF."""

    def __init__(self, pdf: FPDF, temporary_directory: Path) -> None:
        self.pdf = pdf
        self.fallback_families: list[str] = []
        for family, style, font_name in BASE_FONTS:
            # The package holds its fonts as bytes, and fpdf2 reads only files.
            path = temporary_directory / f"{font_name}.ttf"
            path.write_bytes(pymupdf_fonts.myfont(font_name))
            pdf.add_font(family, style, path)

    def load_fallback(self, character: str) -> bool:
        """Return whether a fallback font covers `character`."""
        for family in FALLBACK_FONTS:
            if ord(character) in read_fallback_code_points(family):
                if family not in self.fallback_families:
                    self.pdf.add_font(family, fname=get_fallback_path(family))
                    self.fallback_families.append(family)
                    self.pdf.set_fallback_fonts(self.fallback_families, exact_match=False)
                return True
        return False

    def prepare_character(self, character: str, is_shaped: bool) -> str:
        if character.isspace():
            return " "
        if is_invisible(character):
            return character if is_shaped and character in JOINERS else ""
        if ord(character) in read_base_code_points() or self.load_fallback(character):
            return character
        return f"[U+{ord(character):04X}]"

    def prepare_line(self, line: str) -> str:
        """Load the fonts that `line` needs. A character that none covers becomes its code point."""
        if line.isascii() and line.isprintable():
            return line
        line = unicodedata.normalize("NFC", line)
        is_shaped = needs_shaping(line)
        return "".join(self.prepare_character(character, is_shaped) for character in line)
