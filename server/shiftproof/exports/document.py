"""An A4 document, and the rows of wrapped text that every page is made of. Lengths are in mm."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from itertools import zip_longest
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import cast

from fpdf import FPDF

from shiftproof.exports import styles
from shiftproof.exports.fonts import FontSet, needs_shaping
from shiftproof.exports.styles import Style

MARGIN = 16
CONTENT_WIDTH = 210 - 2 * MARGIN
CONTENT_BOTTOM = 277
CELL_PADDING = 2
# A taller row is split over pages, instead of leaving a gap at the end of one.
MAX_UNBROKEN_HEIGHT = 70
# fpdf2 replaces this in any text. `FontSet` removes private-use characters from users' text.
# Its length reserves the digits of the largest pack.
PAGE_COUNT_ALIAS = "\ue000" * 4


@dataclass(frozen=True)
class Text:
    """Always printed literally: no markup is interpreted."""

    content: str
    style: Style = styles.BODY
    link_id: int | None = None


Cell = Sequence[Text]


@dataclass(frozen=True)
class Table:
    widths: Sequence[float]
    titles: Sequence[str]


class Document(FPDF):
    def __init__(self, footer_text: str, temporary_directory: Path) -> None:
        super().__init__(format="A4")
        self.font_set = FontSet(self, temporary_directory)
        self.footer_text = footer_text
        # What a continuation page repeats at its top.
        self.running_title: str | None = None
        self.open_table: Table | None = None
        self.c_margin = 0
        self.set_margin(MARGIN)
        self.set_auto_page_break(False)
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.set_creator("Shiftproof")
        self.set_lang("en")

    def footer(self) -> None:
        self.draw_rule(CONTENT_BOTTOM + 4)
        text_width = CONTENT_WIDTH - 28
        lines = self.wrap_text(Text(self.footer_text, styles.CAPTION), text_width)
        self.draw_lines(lines[:2], MARGIN, CONTENT_BOTTOM + 6)
        page_label = Text(f"Page {self.page_no()} of {PAGE_COUNT_ALIAS}", styles.CAPTION)
        self.draw_lines([page_label], MARGIN + text_width + 8, CONTENT_BOTTOM + 6)

    def apply_style(self, text: Text) -> None:
        emphasis = "B" if text.style.is_bold else ""
        is_shaped = needs_shaping(text.content)
        family = self.font_set.load_base_font(text.style.family, emphasis, is_shaped)
        self.set_font(family, emphasis, text.style.size_pt)
        self.set_text_color(text.style.color)
        self.set_text_shaping(is_shaped)

    def wrap_text(self, text: Text, width: float) -> list[Text]:
        """Return `text` as lines that fit `width`, ready for `draw_lines`."""
        lines: list[str] = []
        for paragraph in map(self.font_set.prepare_line, text.content.splitlines()):
            self.apply_style(Text(paragraph, text.style))
            if self.get_string_width(paragraph) <= width:
                lines.append(paragraph)
            else:
                wrapped = self.multi_cell(
                    width, text=paragraph, align="L", dry_run=True, output="LINES"
                )
                lines += cast(list[str], wrapped)
        return [Text(line, text.style, text.link_id) for line in lines]

    def wrap_cell(self, cell: Cell, width: float) -> list[Text]:
        return [line for text in cell for line in self.wrap_text(text, width)]

    def draw_lines(self, lines: Sequence[Text], x: float, y: float) -> float:
        """Return the y below the last line. The cursor does not move."""
        cursor_y = self.y
        for line in lines:
            self.apply_style(line)
            self.set_xy(x, y)
            if line.content:
                self.cell(h=line.style.line_height_mm, text=line.content, link=line.link_id)
            y += line.style.line_height_mm
        self.set_y(cursor_y)
        return y

    def draw_rule(self, y: float) -> None:
        self.set_draw_color(styles.BORDER)
        self.set_line_width(0.2)
        self.line(MARGIN, y, MARGIN + CONTENT_WIDTH, y)

    def fill_rectangle(self, color: str, x: float, y: float, width: float, height: float) -> None:
        self.set_fill_color(color)
        self.rect(x, y, width, height, style="F")

    def start_page(self, running_title: str | None = None) -> None:
        self.running_title = running_title
        self.open_table = None
        self.add_page()

    def ensure_space(self, height: float) -> None:
        if self.y + height <= CONTENT_BOTTOM:
            return
        self.add_page()
        if self.running_title:
            self.write_text(Text(self.running_title, styles.CAPTION))
            self.ln(2)
        if self.open_table:
            self.write_table_header(self.open_table)

    def write_text(self, text: Text) -> None:
        for line in self.wrap_text(text, CONTENT_WIDTH):
            self.ensure_space(line.style.line_height_mm)
            self.set_y(self.draw_lines([line], MARGIN, self.y))

    def write_heading(self, title: str) -> None:
        self.open_table = None
        self.ln(6)
        self.ensure_space(32)
        self.write_text(Text(title, styles.HEADING))
        self.ln(2)

    def write_row(
        self,
        widths: Sequence[float],
        cells: Sequence[Cell],
        *,
        fill: str | None = None,
        padding: float = 1.6,
        keep_with_next: float = 0,
    ) -> None:
        """Write cells side by side, continuing on the next page when they do not fit."""
        columns = [
            self.wrap_cell(cell, width - 2 * CELL_PADDING)
            for cell, width in zip(cells, widths, strict=True)
        ]
        line_groups = list(zip_longest(*columns))
        heights = [
            max(line.style.line_height_mm for line in lines if line) for lines in line_groups
        ]
        self.ensure_space(min(sum(heights), MAX_UNBROKEN_HEIGHT) + 2 * padding + keep_with_next)
        self.advance(padding, fill)
        for lines, height in zip(line_groups, heights, strict=True):
            self.ensure_space(height)
            y = self.y
            self.advance(height, fill)
            for index, line in enumerate(lines):
                if line:
                    x = MARGIN + sum(widths[:index]) + CELL_PADDING
                    self.draw_lines([line], x, y + (height - line.style.line_height_mm) / 2)
        self.advance(padding, fill)

    def advance(self, height: float, fill: str | None) -> None:
        if fill:
            # The overlap hides the seams that viewers draw between adjacent rectangles.
            self.fill_rectangle(fill, MARGIN, self.y, CONTENT_WIDTH, height + 0.1)
        self.set_y(self.y + height)

    def write_table_header(self, table: Table) -> None:
        style = styles.LABEL.with_color(styles.WHITE)
        cells = [[Text(title, style)] for title in table.titles]
        self.write_row(table.widths, cells, fill=styles.PRIMARY, keep_with_next=20)

    def start_table(self, table: Table) -> None:
        self.write_table_header(table)
        self.open_table = table

    def write_facts(self, facts: Sequence[tuple[str, Cell]]) -> None:
        for label, cell in facts:
            label_cell = [Text(label, styles.BODY.with_color(styles.MUTED))]
            self.write_row([36, CONTENT_WIDTH - 36], [label_cell, cell], padding=1.2)
            self.draw_rule(self.y)


@contextmanager
def open_document(footer_text: str) -> Iterator[Document]:
    with TemporaryDirectory(prefix="shiftproof-fonts-") as directory:
        yield Document(footer_text, Path(directory))
