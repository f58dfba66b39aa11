"""The title band, the origin and the reading notes that every export has."""

from collections.abc import Sequence

from shiftproof.exports import styles
from shiftproof.exports.document import CONTENT_WIDTH, MARGIN, Cell, Document, Text
from shiftproof.exports.records import SiteRecords

READING_NOTES = (
    "Times are the site's, as the phone recorded them. Work can be done offline, so anything that "
    "reached the server over 15 minutes later is marked as synced late.",
    "A location is recorded once per checklist, not per answer. A changed answer shows what it was "
    "before. The score is passes over passes plus fails. Only a failed critical check creates a "
    "corrective task.",
    "Images are reduced copies. The SHA-256 under each one identifies the original on the server, "
    "and was checked against it when this document was made.",
)


def write_title_band(document: Document, kind: str, title: Text, subtitles: Sequence[str]) -> None:
    cell = [
        Text(title.content, title.style.with_color(styles.WHITE)),
        *(Text(subtitle, styles.Style(11, styles.WHITE)) for subtitle in subtitles),
    ]
    lines = document.wrap_cell(cell, CONTENT_WIDTH)
    bottom = 36 + sum(line.style.line_height_mm for line in lines)
    document.fill_rectangle(styles.PRIMARY, 0, 0, document.w, bottom)
    with document.local_context(
        line_width=0.8, stroke_cap_style="round", stroke_join_style="round"
    ):
        document.set_draw_color(styles.PRIMARY_CONTAINER)
        document.arc(MARGIN, 13, a=7, start_angle=-10, end_angle=285)
        document.set_draw_color(styles.WHITE)
        document.polyline([(MARGIN + 2, 16.3), (MARGIN + 3.4, 17.7), (MARGIN + 7, 13.6)])
    brand = Text(f"Shiftproof  ·  {kind}", styles.Style(10, styles.WHITE, is_bold=True))
    document.draw_lines([brand], MARGIN + 10, 14)
    document.draw_lines(lines, MARGIN, 27)
    document.set_y(bottom + 5)


def describe_origin(records: SiteRecords) -> tuple[str, Cell]:
    read_at = records.format_instant(records.read_at)
    return (
        "Exported",
        [
            Text(f"{read_at} by {records.get_name(records.reader.user_id)}"),
            Text("It holds what had reached the server by then.", styles.CAPTION),
        ],
    )


def write_reading_notes(document: Document) -> None:
    document.write_heading("How to read this document")
    for note in READING_NOTES:
        document.write_text(Text(note, styles.CAPTION))
        document.ln(1.5)
