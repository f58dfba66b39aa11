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
BASE_FONTS = {
    (TEXT_FAMILY, ""): "figo",
    (TEXT_FAMILY, "B"): "figbo",
    (MONOSPACE_FAMILY, ""): "cascadia",
}
LAYOUT_TABLE_TAGS = (b"GDEF", b"GPOS", b"GSUB")
COPYRIGHT_NAME_ID = 0
POSTSCRIPT_NAME_ID = 6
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


@cache
def create_unshaped_font(font_name: str) -> bytes:
    """Return the font without what only shaping uses, which fpdf2 would parse for each PDF."""
    face = uharfbuzz.Face(pymupdf_fonts.myfont(font_name))
    options = uharfbuzz.SubsetInput()
    options.unicode_set.update({point for point in face.unicodes if not needs_shaping(chr(point))})
    options.drop_table_tag_set.update({int.from_bytes(tag) for tag in LAYOUT_TABLE_TAGS})
    # Without its family name, which fpdf2 prefers, the font's name differs from the original's.
    options.name_id_set.clear()
    options.name_id_set.update({COPYRIGHT_NAME_ID, POSTSCRIPT_NAME_ID})
    return bytes(uharfbuzz.subset(face, options).blob.data)


def is_invisible(character: str) -> bool:
    return (
        unicodedata.category(character) in INVISIBLE_CATEGORIES
        or ord(character) in VARIATION_SELECTORS
    )


class FontSet:
    """Registers each font of one PDF when its text first needs it."""

    def __init__(self, pdf: FPDF, temporary_directory: Path) -> None:
        self.pdf = pdf
        self.temporary_directory = temporary_directory
        self.base_fonts: set[tuple[str, str]] = set()
        self.fallback_families: list[str] = []

    def load_base_font(self, family: str, emphasis: str, is_shaped: bool) -> str:
        """Return the family under which the font is registered."""
        registered_family = f"shaped_{family}" if is_shaped else family
        if (registered_family, emphasis) not in self.base_fonts:
            read_font = pymupdf_fonts.myfont if is_shaped else create_unshaped_font
            # The package holds its fonts as bytes, and fpdf2 reads only files.
            path = self.temporary_directory / f"{registered_family}{emphasis}.ttf"
            path.write_bytes(read_font(BASE_FONTS[family, emphasis]))
            self.pdf.add_font(registered_family, emphasis, path)
            self.base_fonts.add((registered_family, emphasis))
        return registered_family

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
