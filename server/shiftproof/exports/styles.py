"""The colours and type of an export, which follow the app's light theme."""

from dataclasses import dataclass, replace

from shiftproof.exports.fonts import MONOSPACE_FAMILY, TEXT_FAMILY

PRIMARY = "#1C6CA9"
PRIMARY_CONTAINER = "#ACD3F1"
PRIMARY_TINT = "#E8F4FD"
WHITE = "#FFFFFF"
BACKGROUND = "#F6F8FA"
BORDER = "#DFE4EA"
TEXT = "#111B24"
MUTED = "#56626E"
SUCCESS = "#1B7A3D"
WARNING = "#8F5200"
DANGER = "#C0271D"

MM_PER_POINT = 25.4 / 72


@dataclass(frozen=True)
class Style:
    size_pt: float
    color: str = TEXT
    is_bold: bool = False
    family: str = TEXT_FAMILY

    @property
    def line_height_mm(self) -> float:
        return self.size_pt * MM_PER_POINT * 1.4

    def with_color(self, color: str) -> "Style":
        return replace(self, color=color)


DISPLAY = Style(26, is_bold=True)
TITLE = Style(17, is_bold=True)
HEADING = Style(12, is_bold=True)
BODY = Style(9)
STRONG = Style(9, is_bold=True)
CAPTION = Style(8, MUTED)
LABEL = Style(8, MUTED, is_bold=True)
NOTICE = Style(8, WARNING)
DIGEST = Style(6.5, MUTED, family=MONOSPACE_FAMILY)
