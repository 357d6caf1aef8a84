import csv
import re
from datetime import date, datetime
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import Workbook

from fanlight.core.errors import ApiError
from fanlight.imports.cells import CellError, parse_cell
from fanlight.imports.columns import Column
from fanlight.imports.problems import EXPLANATIONS
from fanlight.imports.reading import MAX_INFLATED_BYTES, MAX_ROW_COUNT, check_upload
from tests.factories.imports import CLEAN_CSV, SAMPLE_DIRECTORY, build_csv, plan_sheet

CLEAN_TEXT = CLEAN_CSV.decode()
HEADER, *ROWS = csv.reader(StringIO(CLEAN_TEXT))
SYNONYMS = (
    "Property Address,Address 2,Town/City,Post Code,Type,No. of beds,HMO?,CP12 due,EPC expires,"
    "Electrical cert expiry,Owner,Landlord's e-mail,Room no,Tenant,Tenant Email Address,"
    "Start date,Rent (£),Frequency,Deposit held,Last increase"
)


def write_csv(rows, **options):
    stream = StringIO()
    csv.writer(stream, **options).writerows(rows)
    return stream.getvalue().encode()


def convert_cell(text):
    if re.fullmatch(r"\d{4}-\d\d-\d\d", text):
        return datetime.fromisoformat(text)
    return (
        float(text) if re.fullmatch(r"[\d.]+", text) else {"Yes": True, "No": False}.get(text, text)
    )


def write_workbook(**rows_by_sheet):
    workbook = Workbook()
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append([convert_cell(text) for text in row])
    workbook.save(stream := BytesIO())
    return stream.getvalue()


def write_archive(sheet_xml):
    with ZipFile(stream := BytesIO(), "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/workbook.xml", "")
        archive.writestr("xl/worksheets/sheet1.xml", sheet_xml)
    return stream.getvalue()


def describe_plan(content):
    plan = plan_sheet(content)
    return plan.problems, [
        (home.values, [(item.values, item.tenants) for item in home.tenancies])
        for home in plan.homes
    ]


VARIANTS = {
    "excel export": (SAMPLE_DIRECTORY / "excel_export.csv").read_bytes(),
    "semicolons": write_csv([HEADER, *ROWS], delimiter=";"),
    "unicode text": CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
    "old line ends": CLEAN_CSV.replace(b"\n", b"\r"),
    "stray spaces": CLEAN_CSV.replace(b",", b" , "),
    "reversed columns": write_csv(row[::-1] for row in [HEADER, *ROWS]),
    "separator line": b"sep=,\n" + CLEAN_CSV,
    "total row": write_csv([HEADER, *ROWS, ["Total", *[""] * 15, "3901.60"]]),
    "synonyms": write_csv([SYNONYMS.split(","), *ROWS]),
    "decimal commas": re.sub(rb"(\d)\.(\d)", rb"\1,\2", CLEAN_CSV.replace(b",", b";")),
    "workbook": write_workbook(Notes=[["Read me"]], Homes=[["Portfolio"], [], HEADER, *ROWS]),
}


@pytest.mark.parametrize("name", VARIANTS)
def test_variant_gives_the_result_of_the_clean_file(name):
    assert describe_plan(VARIANTS[name]) == describe_plan(CLEAN_CSV)


@pytest.mark.parametrize(
    ("name", "encoding"),
    [("Hélène Núñez", "cp1252"), ("Zoë O’Neill", "cp1252"), ("哗船垮夸哗船垮夸哗船", "utf-8")],
)
def test_name_survives_its_encoding(name, encoding):
    content = build_csv({"Tenant name": name, "Rent": "£1,300"}).decode().encode(encoding)

    assert plan_sheet(content).homes[0].tenancies[0].tenants[0][Column.TENANT_NAME] == name


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "noRows"),
        (lambda: b"%PDF-1.7 a,b,c", "notSpreadsheet"),
        (lambda: write_workbook(Homes=ROWS)[:500], "notSpreadsheet"),
        (lambda: CLEAN_CSV.replace(b"Flat 2", b'"Flat 2'), "unclosedQuote"),
        (lambda: CLEAN_CSV + b"a,b\n" * MAX_ROW_COUNT, "tooManyRows"),
        (lambda: write_archive("<row><v>1</v></row>" * 2 * MAX_ROW_COUNT), "tooManyRows"),
        (lambda: write_archive(bytes(MAX_INFLATED_BYTES + 1)), "workbookTooLarge"),
    ],
)
def test_unusable_file_is_refused_at_upload(build_content, expected_code):
    with pytest.raises(ApiError) as exception_info:
        check_upload(build_content())

    assert exception_info.value.code == expected_code


def test_workbook_with_two_portfolios_is_not_guessed():
    with pytest.raises(ApiError) as exception_info:
        plan_sheet(write_workbook(North=[HEADER, *ROWS], South=[HEADER, *ROWS]))

    assert exception_info.value.details == {"sheetNames": ["North", "South"]}


@given(
    st.dates(date(1970, 1, 1), date(2068, 12, 31)),
    st.sampled_from(
        ["%d/%m/%Y", "%d.%m.%y", "%d %B %Y", "%d-%b-%y", "%Y-%m-%d 00:00:00", "%A, %B %d, %Y"]
    ),
)
def test_date_is_parsed_in_each_format(expected_date, date_format):
    assert parse_cell(Column.START_DATE, expected_date.strftime(date_format)) == expected_date


@given(st.integers(0, 100_000_000), st.sampled_from(["£{:,.2f}", "{:.2f}", "GBP {:,.2f}"]))
def test_amount_is_parsed_to_the_penny(expected_pence, amount_format):
    assert parse_cell(Column.DEPOSIT, amount_format.format(expected_pence / 100)) == expected_pence


@given(st.sampled_from(Column), st.text() | st.text("0123456789/.,-e£ "))
def test_any_text_gives_a_value_or_an_explained_error(column, text):
    try:
        parse_cell(column, text)
    except CellError as error:
        assert error.code in EXPLANATIONS  # noqa: PT017
