from io import BytesIO

from pypdf import PdfReader


def extract_pdf_pages(content):
    """Return the text of each page of the PDF in `content`, with its whitespace collapsed."""
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(content)).pages]


def extract_pdf_text(content, first_page_index=0):
    return " ".join(extract_pdf_pages(content)[first_page_index:])
