import os
import subprocess
import sys
from dataclasses import replace
from io import BytesIO
from pathlib import Path

import pytest
from pypdf import PdfReader
from reportlab.pdfgen.canvas import Canvas

from fanlight.core.config import ConfigError
from fanlight.core.pdf import Branding
from fanlight.core.signatures import render_signature_png
from fanlight.rent_notices.form import Party
from fanlight.rent_notices.form_schemas import FORM_SNAPSHOT_SCHEMA
from fanlight.rent_notices.pdf import official_fields, render_notice_pdf
from fanlight.rent_notices.pdf.template import load_template
from tests.factories.agreements import STROKES
from tests.support.pdf import extract_pdf_text

BRANDING = Branding(name="Northgate Lettings", footer="Registered in England")
PARTY_VALUES = [
    *("Łukasz Żak", "Siân Ŵyn", "Room 2, 14 Albion Terrace", "Headingley", "Leeds"),
    *("Ștefan Țiriac, Ирина Петрова", "2 The Grove", "Ben Rhydding", "Ilkley"),
    *("07700 900412", "stefan@example.test", "A & B <Lettings>", "41 Otley Road", "Unit **3**"),
    *("Harrogate", "0113 496 0100", "priya@example.test", "per month", "Priya Shah"),
]
AMOUNTS = [
    *("1,024.10", "1,100.50", "10.11", "12.12", "20.22", "24.24"),
    *("30.33", "36.36", "40.44", "48.48", "50.55", "60.60"),
]
POSTCODE_FIELDS = ("Text Field 1018", "Text Field 103", "Text Field 1010")


def build_blank_template(field_names=official_fields.FIELD_NAMES, title="Form 4A (05.26)"):
    """Return a PDF with the official form's field names, in boxes of the test's own layout."""
    output = BytesIO()
    canvas = Canvas(output)
    canvas.drawString(30, 820, title)
    for index, name in enumerate(sorted(field_names - {official_fields.EXTRA_SHEET_FIELD})):
        is_date = name in {*official_fields.DATE_FIELDS, official_fields.EXTRA_SHEET_DATE_FIELD}
        cell_count = 8 if is_date else 7 if name in POSTCODE_FIELDS else None
        position = {"x": 30 + index % 2 * 280, "y": 780 - index // 2 * 30}
        canvas.acroForm.textfield(name=name, width=260, height=28, maxlen=cell_count, **position)
    canvas.showPage()
    canvas.acroForm.textfield(
        name=official_fields.EXTRA_SHEET_FIELD, x=30, y=200, width=530, height=580, maxlen=None
    )
    canvas.showPage()
    canvas.save()
    return output.getvalue()


def render_form(form, template=None):
    signature = render_signature_png(STROKES)
    return render_notice_pdf(form, signature=signature, branding=BRANDING, template=template)


def find_missing_values(text, expected_values):
    return [value for value in expected_values if value not in text]


def test_equivalent_form_prints_every_value(form):
    expected_values = [
        *PARTY_VALUES,
        *(f"£{amount}" for amount in AMOUNTS),
        *("LS6 2AB", "LS29 9EG", "HG2 8QP", "Landlord’s agent", "Date 10 January 2027"),
        "The tenancy started on 1 April 2023",
        "(if applicable) was on 1 April 2026",
        "after 11 February 2003 1 April 2024",
        "The new rent will start on 1 April 2027",
    ]
    assert find_missing_values(extract_pdf_text(render_form(form), 1), expected_values) == []


def test_equivalent_form_has_the_official_parts_in_order(form):
    text = extract_pdf_text(render_form(form), 1)
    headings = [
        *("Form 4A", "Housing Act 1988 section 13(2), as amended", "Information for the tenant"),
        *("1. The tenant(s) details", "1.1 Name(s)", "1.2 Address", "2. Details of the landlord"),
        *("2.1 Name", "2.2 Contact", "2.3 Contact", "3. Details of the agent", "3.1 Name"),
        *("3.2 Contact", "3.3 Contact", "4. The rent", "4.1 Current", "4.2 The", "4.3 The"),
        *("4.4 The", "4.5 The", "4.6 The", "4.7 Your", "Signed", "Additional signatures"),
        *("5. What you (the tenant) should do next", "5.1 If", "5.2 If", "5.3 If"),
        *("Note A: When", "A1.", "A2.", "A3. Second", "A4.", "Note B: Guidance", "B1."),
        "Extra sheets",
    ]
    positions = [text.index(heading) for heading in headings]
    assert positions == sorted(positions)


def test_missing_charges_print_as_nil(form):
    assert "Council tax nil nil" in extract_pdf_text(render_form(replace(form, charges=[])))


@pytest.mark.parametrize("template", [None, build_blank_template()], ids=["equivalent", "official"])
def test_signature_is_embedded(form, template):
    pages = PdfReader(BytesIO(render_form(form, template))).pages
    assert sum(len(page.images) for page in pages) == 1


@pytest.mark.parametrize("template", [None, build_blank_template()], ids=["equivalent", "official"])
def test_longest_names_are_printed_in_full(form, template):
    names = [f"Tenant{index:02} {'Wolfeschlegel ' * 8}".strip() for index in range(12)]
    content = render_form(replace(form, tenants=[Party(name=name) for name in names]), template)
    assert find_missing_values(extract_pdf_text(content, 1), names) == []


def test_stored_snapshot_renders_the_same_bytes(form):
    stored_form = FORM_SNAPSHOT_SCHEMA.load(FORM_SNAPSHOT_SCHEMA.dump(form))
    assert render_form(stored_form) == render_form(form)


def test_official_form_prints_every_value(form):
    text = extract_pdf_text(render_form(form, build_blank_template()), 1)
    cell_values = [
        *("LS62AB", "LS299EG", "HG28QP"),
        *("01042023", "01042024", "01042026", "01042027", "10012027"),
    ]
    assert find_missing_values(text, [*PARTY_VALUES, *AMOUNTS]) == []
    assert find_missing_values(text.replace(" ", ""), cell_values) == []


def test_official_form_is_flattened(form):
    reader = PdfReader(BytesIO(render_form(form, build_blank_template())))
    assert not reader.get_fields()
    assert not any(page.annotations for page in reader.pages)


def test_official_form_follows_a_branded_cover(form):
    cover = PdfReader(BytesIO(render_form(form, build_blank_template()))).pages[0].extract_text()
    assert find_missing_values(cover, [BRANDING.name, BRANDING.footer]) == []


def test_official_blank_is_recognised(tmp_path):
    path = tmp_path / "form.pdf"
    path.write_bytes(build_blank_template())
    assert load_template(path) == path.read_bytes()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(None, id="missing"),
        pytest.param(b"not a PDF", id="text"),
        pytest.param(build_blank_template(title="Form 4A (01.28)"), id="other version"),
        pytest.param(build_blank_template(frozenset({"Name"})), id="other fields"),
    ],
)
def test_unrecognised_template_is_refused(tmp_path, content):
    path = tmp_path / "form.pdf"
    if content is not None:
        path.write_bytes(content)
    with pytest.raises(ConfigError, match="FORM_4A_TEMPLATE_PATH"):
        load_template(path)


def test_server_does_not_start_with_an_unrecognised_template(tmp_path):
    path = tmp_path / "form.pdf"
    path.write_bytes(b"not a PDF")
    result = subprocess.run(
        [sys.executable, "-c", "import dev.wsgi"],
        env={**os.environ, "FORM_4A_TEMPLATE_PATH": str(path)},
        cwd=Path(__file__).parents[2],
        capture_output=True,
        text=True,
        check=False,
    )
    assert "ConfigError: FORM_4A_TEMPLATE_PATH" in result.stderr


def test_concurrent_renders_finish_in_a_gevent_process():
    script = """
from gevent import monkey; monkey.patch_all()
import gevent
from fanlight.core import pdf
from fanlight.files.thread_pool import run_cpu_bound

def render_document():
    blocks = [pdf.build_paragraph("Rent " * 400)]
    return pdf.render_pdf(title="Notice", branding=pdf.Branding(), blocks=blocks)

greenlets = [gevent.spawn(run_cpu_bound, render_document) for _ in range(12)]
print(len(gevent.joinall(greenlets, timeout=60, raise_error=True)))
"""
    output = subprocess.check_output([sys.executable, "-c", script], cwd=Path(__file__).parents[2])
    assert int(output) == 12
