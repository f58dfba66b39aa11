"""Small files that expand to far more than the server's limits."""

import struct
import zlib
from io import BytesIO
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZipFile

from openpyxl import Workbook
from PIL import Image

SHEET_PATH = "xl/worksheets/sheet1.xml"
NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"'
STRINGS_OVERRIDE = (
    '<Override PartName="/xl/strings.xml" ContentType='
    '"application/vnd.openxmlformats-officedocument.spreadsheetml.sharedStrings+xml"/>'
)


def create_image(image_format, side_px):
    """Return an 8 px image whose header declares `side_px`."""
    buffer = BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, image_format)
    content = bytearray(buffer.getvalue())
    if image_format == "PNG":
        struct.pack_into(">II", content, 16, side_px, side_px)
        struct.pack_into(">I", content, 29, zlib.crc32(content[12:29]))
    else:
        struct.pack_into(">HH", content, content.index(b"\xff\xc0") + 5, side_px, side_px)
    return bytes(content)


def create_xlsx(rows_xml, shared_text="", doctype="", compression=ZIP_DEFLATED):
    """Return a workbook with one sheet and one shared string."""
    template, output = BytesIO(), BytesIO()
    Workbook().save(template)
    with ZipFile(template) as archive:
        parts = {name: archive.read(name).decode() for name in archive.namelist()}
    types = parts["[Content_Types].xml"]
    parts["[Content_Types].xml"] = types.replace("<Override", STRINGS_OVERRIDE + "<Override", 1)
    parts["xl/strings.xml"] = f"<sst {NAMESPACE}><si><t>{shared_text}</t></si></sst>"
    parts[SHEET_PATH] = (
        f"{doctype}<worksheet {NAMESPACE}><sheetData>{rows_xml}</sheetData></worksheet>"
    )
    with ZipFile(output, "w", compression) as archive:
        for name, text in parts.items():
            archive.writestr(name, text)
    return output.getvalue()


def create_repeated_string_xlsx():
    """Each of 50,000 cells refers to the same 1 MB string."""
    row = "<row>" + '<c t="s"><v>0</v></c>' * 50 + "</row>"
    return create_xlsx(row * 1000, shared_text="x" * 1_000_000)


def create_wide_blank_xlsx():
    """Each of 300,000 rows has one blank cell in Excel's last column."""
    return create_xlsx('<row><c r="XFD1"/></row>' * 300_000)


def create_entity_xlsx():
    """One cell repeats an XML entity 99 times, which is under expat's own amplification limit."""
    doctype = f'<!DOCTYPE worksheet [<!ENTITY a "{"x" * 9_000_000}">]>'
    return create_xlsx(f'<row><c t="str"><v>{"&a;" * 99}</v></c></row>', doctype=doctype)


def create_understated_zip():
    """Return an archive whose one member declares 100 bytes and holds 900 MB."""
    # A fully flushed block stands alone, so repeating it saves compressing 900 MB.
    compressor = zlib.compressobj(wbits=-zlib.MAX_WBITS)
    block = compressor.compress(bytes(1_000_000)) + compressor.flush(zlib.Z_FULL_FLUSH)
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("[Content_Types].xml", block * 900 + compressor.flush())
        [member] = archive.infolist()
        member.compress_type, member.file_size = ZIP_DEFLATED, 100
    return output.getvalue()


def create_bzip2_xlsx():
    """`zipfile` does not bound the output of bzip2, which spreadsheet programs never use."""
    return create_xlsx('<row><c t="s"><v>0</v></c></row>', "Label", compression=ZIP_BZIP2)
