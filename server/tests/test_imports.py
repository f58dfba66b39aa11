import re
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

EXPECTED_CELLS = [["Item", "Max"], ["Fridge, dairy", "5,5"]]


def upload_file(member, content):
    return member.post("/imports/workbook", files={"file": ("items", content)})


def read_sheet(tenant, content):
    [sheet] = upload_file(tenant.supervisor, content).json()["sheets"]
    return sheet


def read_cells(tenant, content):
    return [row["cells"] for row in read_sheet(tenant, content)["rows"]]


def read_error_code(tenant, content):
    return upload_file(tenant.supervisor, content).json()["code"]


def create_xlsx(rows, number_format=None):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    if number_format:
        workbook.active["A1"].number_format = number_format
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_zip(member_content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", member_content)
    return output.getvalue()


@pytest.mark.parametrize(
    "text",
    [
        pytest.param('Item,Max\n"Fridge, dairy","5,5"\n', id="commas"),
        pytest.param("Item;Max\nFridge, dairy;5,5\n", id="semicolons"),
        pytest.param("Item\tMax\nFridge, dairy\t5,5", id="tabs"),
        pytest.param("\ufeffItem;Max\r\nFridge, dairy;5,5\r\n", id="byte order mark and CRLF"),
        pytest.param("\nItem;Max;;\n;;;\n\nFridge, dairy ; 5,5;;\n", id="blank rows and cells"),
    ],
)
def test_csv_dialects_give_the_same_cells(tenant, text):
    assert read_cells(tenant, text.encode()) == EXPECTED_CELLS


def test_comma_in_a_one_column_file_stays_in_its_cell(tenant):
    cells = read_cells(tenant, b"Item\nSweep, then mop\nEmpty the bins\n")

    assert cells == [["Item"], ["Sweep, then mop"], ["Empty the bins"]]


def test_row_numbers_count_blank_rows(tenant):
    rows = read_sheet(tenant, b"Item\n\nEmpty the bins\n")["rows"]

    assert [row["number"] for row in rows] == [1, 3]


def test_unclosed_quotation_mark_names_its_row(tenant):
    sheet = read_sheet(tenant, b'Item,Max\nFridge,5\n"Freezer,-18\nOven,200\n')

    assert sheet["malformedRowNumber"] == 3


def test_xlsx_numbers_stay_numbers(tenant):
    assert read_cells(tenant, create_xlsx([["Fridge", 0, 1.125]])) == [["Fridge", 0, 1.125]]


def test_xlsx_formula_without_a_stored_result_names_its_row(tenant):
    sheet = read_sheet(tenant, create_xlsx([["Item", "Max"], [], ["Fridge", "=2+3"]]))

    assert sheet["uncalculatedRowNumber"] == 3


@pytest.mark.parametrize(
    "stored_cell", ['<c r="B1"><f>A2</f><v>5</v></c>', '<c r="B1" t="str"><f>A2</f><v></v></c>']
)
def test_xlsx_formula_with_a_stored_result_is_accepted(tenant, stored_cell):
    output = BytesIO()
    with ZipFile(BytesIO(create_xlsx([["Fridge", "=A2"]]))) as source, ZipFile(output, "w") as copy:
        for name in source.namelist():
            copy.writestr(name, re.sub('<c r="B1".*?</c>', stored_cell, source.read(name).decode()))

    assert read_sheet(tenant, output.getvalue())["uncalculatedRowNumber"] is None


@pytest.mark.parametrize(
    ("value", "number_format", "expected_text"),
    [(50000463916, "000000000000", "050000463916"), (0.5, "0%", "50%")],
)
def test_xlsx_formatted_number_reads_as_it_is_shown(tenant, value, number_format, expected_text):
    assert read_cells(tenant, create_xlsx([[value]], number_format)) == [[expected_text]]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param("Température".encode("cp1252"), "import_not_utf8", id="Windows-1252"),
        pytest.param(b"\n\n", "import_empty", id="empty"),
        pytest.param(create_zip("text"), "import_unreadable", id="another zip file"),
        pytest.param(b"a" * 1_000_001, "import_too_large", id="over 1 MB"),
        pytest.param(b"a\n" * 1001, "import_too_large", id="over 1,000 rows"),
        pytest.param(create_zip("a" * 11_000_000), "import_too_large", id="over 10 MB unzipped"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(tenant, content, expected_code):
    assert read_error_code(tenant, content) == expected_code


def test_worker_cannot_import(tenant):
    assert upload_file(tenant.worker, b"Item\n").status_code == 403
