"""Prints photos and signatures, each with its author, time and SHA-256."""

from collections.abc import Sequence
from hashlib import sha256
from io import BytesIO

from PIL import Image, ImageOps

from shiftproof.domain.enums import MediaKind, UploadState
from shiftproof.exports import styles
from shiftproof.exports.document import CELL_PADDING, CONTENT_WIDTH, MARGIN, Document, Text
from shiftproof.exports.records import SiteRecords
from shiftproof.schemas.media import MediaDocument
from shiftproof.services.media_files import IMAGE_FORMATS, get_media_path
from shiftproof.settings import Settings

COLUMN_COUNT = 3
GAP = 3
TOP_GAP = 1
TILE_WIDTH = (CONTENT_WIDTH - 2 * CELL_PADDING - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT
TILE_HEIGHTS = {MediaKind.PHOTO: 42, MediaKind.SIGNATURE: 22}
CAPTION_HEIGHT = 20
# A photo's copy prints at up to 360 dpi. A signature needs fewer pixels, and has no count limit.
MAX_SIDES_PX = {MediaKind.PHOTO: 800, MediaKind.SIGNATURE: 400}
JPEG_QUALITY = 70
# Shared by a document's photos. The PDF is built in memory, which holds each image several times.
PHOTO_BUDGET_BYTES = 30_000_000
# Scales both sides of an image that is over its share of the budget.
REDUCTION_FACTOR = 0.85
MIN_SIDE_PX = 200


class UnavailableImageError(Exception):
    """The message is printed in place of the image."""


def get_evidence_height(media: Sequence[MediaDocument]) -> float:
    """Return the height of the first row of tiles, to keep it on the page of its answer."""
    return max((TILE_HEIGHTS[other.kind] + CAPTION_HEIGHT for other in media), default=0)


def read_verified_file(settings: Settings, media: MediaDocument) -> bytes:
    if media.upload_state is not UploadState.UPLOADED:
        raise UnavailableImageError("Not uploaded from the phone yet")
    try:
        content = get_media_path(settings, media).read_bytes()
    except FileNotFoundError as error:
        raise UnavailableImageError("No longer on the server") from error
    if sha256(content).hexdigest() != media.sha256:
        raise UnavailableImageError("The stored file does not match its SHA-256")
    return content


def encode_jpeg(image: Image.Image, max_bytes: int) -> BytesIO:
    """Scale `image` down until it fits `max_bytes`, or its long side is `MIN_SIDE_PX`."""
    side_px = max(image.size)
    while True:
        output = BytesIO()
        scaled = image.copy()
        scaled.thumbnail((side_px, side_px))
        scaled.save(output, "JPEG", quality=JPEG_QUALITY)
        if output.tell() <= max_bytes or side_px <= MIN_SIDE_PX:
            return output
        side_px = max(MIN_SIDE_PX, int(side_px * REDUCTION_FACTOR))


def reduce_image(content: bytes, max_side_px: int, max_bytes: int) -> BytesIO:
    """Return an upright JPEG on white, without the original's metadata, such as its position."""
    with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as original:
        # With this gap a JPEG is decoded at a reduced scale, which is several times faster.
        original.thumbnail((max_side_px, max_side_px), reducing_gap=1)
        image = ImageOps.exif_transpose(original).convert("RGBA")
    flattened = Image.new("RGB", image.size, styles.WHITE)
    flattened.paste(image, mask=image)
    return encode_jpeg(flattened, max_bytes)


def draw_tile(
    document: Document, settings: Settings, media: MediaDocument, x: float, max_bytes: int
) -> None:
    y, height = document.y, TILE_HEIGHTS[media.kind]
    document.fill_rectangle(styles.WHITE, x, y, TILE_WIDTH, height)
    try:
        content = read_verified_file(settings, media)
        image = reduce_image(content, MAX_SIDES_PX[media.kind], max_bytes)
        document.image(image, x, y, TILE_WIDTH, height, keep_aspect_ratio=True)
    except UnavailableImageError as error:
        lines = document.wrap_text(Text(str(error), styles.NOTICE), TILE_WIDTH - 8)
        document.draw_lines(
            lines, x + 4, y + (height - len(lines) * styles.NOTICE.line_height_mm) / 2
        )
    document.set_draw_color(styles.BORDER)
    document.rect(x, y, TILE_WIDTH, height)


def create_caption(records: SiteRecords, media: MediaDocument) -> list[Text]:
    captured_at = records.format_instant(media.captured_at)
    caption = [
        Text(f"{media.kind.capitalize()} by {records.get_name(media.author_id)}", styles.CAPTION),
        Text(captured_at, styles.CAPTION),
    ]
    if media.sha256:
        digest = f"SHA-256 {media.sha256[:32]}\n{'':8}{media.sha256[32:]}"
        caption.append(Text(digest, styles.DIGEST))
    return caption


def write_evidence(
    document: Document,
    settings: Settings,
    records: SiteRecords,
    media: Sequence[MediaDocument],
    fill: str | None = None,
) -> None:
    max_bytes = PHOTO_BUDGET_BYTES // max(records.photo_count, 1)
    for start_index in range(0, len(media), COLUMN_COUNT):
        row = media[start_index : start_index + COLUMN_COUNT]
        captions = [document.wrap_cell(create_caption(records, tile), TILE_WIDTH) for tile in row]
        height = GAP + max(
            TILE_HEIGHTS[tile.kind] + sum(line.style.line_height_mm for line in caption)
            for tile, caption in zip(row, captions, strict=True)
        )
        document.ensure_space(TOP_GAP + height)
        document.advance(TOP_GAP, fill)
        y = document.y
        if fill:
            document.fill_rectangle(fill, MARGIN, y, CONTENT_WIDTH, height)
        for index, (tile, caption) in enumerate(zip(row, captions, strict=True)):
            x = MARGIN + CELL_PADDING + index * (TILE_WIDTH + GAP)
            draw_tile(document, settings, tile, x, max_bytes)
            document.draw_lines(caption, x, y + TILE_HEIGHTS[tile.kind] + 1)
        document.set_y(y + height)
