"""One person with distinctive details, and the searches for them."""

import re
from io import BytesIO
from zipfile import ZipFile, is_zipfile

from pypdf import PdfReader
from sqlalchemy import ARRAY, JSON, Enum, LargeBinary, String, select

from fanlight.core import pdf
from fanlight.core.database import db
from fanlight.files.services import store_generated_file
from tests.support.client import run_jobs, sign_in

NAME = "Zenobia Quillfeather"
EMAIL = "zq1984@example.test"
PHONE = "07700 900461"
ADDRESS = {"address1": "9 Larkspur Mews", "town": "Ilkley", "postcode": "LS29 9EG"}
IP_ADDRESS = "203.0.113.77"
PERSON = {"name": NAME, "email": EMAIL, "phone": PHONE}
MENTION = f"Ask {NAME.upper()} on +44 7700 900 461 or {EMAIL}."
TRACE_PATTERN = re.compile(r"zenobia|quillfeather|zq1984|900 ?461|larkspur|203\.0\.113\.77", re.I)


def get_searchable_columns():
    return {
        (table.name, column.name): column
        for table in db.metadata.tables.values()
        for column in table.columns
        if isinstance(column.type, String | JSON | ARRAY | LargeBinary)
        and not isinstance(column.type, Enum)
    }


def extract_text(content):
    """Return the text of a PDF with its metadata, of a ZIP's members, or of other bytes."""
    if content.startswith(b"%PDF"):
        reader = PdfReader(BytesIO(content))
        text = " ".join([str(reader.metadata), *(page.extract_text() for page in reader.pages)])
        return " ".join(text.split())
    if is_zipfile(BytesIO(content)):
        with ZipFile(BytesIO(content)) as archive:
            return " ".join(name + extract_text(archive.read(name)) for name in archive.namelist())
    return content.decode(errors="replace")


def find_columns_with_trace():
    return {
        key
        for key, column in get_searchable_columns().items()
        for value in db.session.scalars(select(column))
        if TRACE_PATTERN.search(extract_text(value) if isinstance(value, bytes) else str(value))
    }


def find_files_with_trace(directory):
    """Return the texts that hold a trace, among the stored files outside the archive."""
    paths = [path for path in directory.glob("*/*") if path.parent.name != "archive"]
    assert paths
    texts = (extract_text(path.read_bytes()) for path in paths)
    return [text for text in texts if TRACE_PATTERN.search(text)]


def download_text(membership, file_id):
    response = sign_in(membership).get(f"/files/{file_id}")
    assert response.status_code == 200, response.text
    return extract_text(response.data)


def create_pdf_upload(uploader, text):
    content = pdf.render_pdf(title="Scan", branding=pdf.Branding(), blocks=[pdf.build_note(text)])
    file = store_generated_file(content, name="Scan")
    file.owner_id = uploader.user_id
    return file


def request_deletion(membership):
    response = sign_in(membership).post("/me/deletion-request")
    assert response.status_code == 201, response.text
    run_jobs()
    return response.json


def erase_account(membership, clock):
    clock.move_to_date(request_deletion(membership)["erasureDate"])
    run_erasure()


def run_erasure():
    """Run the due erasures, then the jobs with which they remove stored bytes."""
    run_jobs()
    run_jobs()
    db.session.expire_all()
