"""File contents, and files in storage."""

from io import BytesIO

from PIL import Image
from pypdf import PdfWriter

from fanlight.files.images import register_heif_plugin
from fanlight.files.models import JPEG_MIME, PDF_MIME
from fanlight.files.services import store_generated_file


def encode_image(image, image_format="JPEG", **options):
    register_heif_plugin()
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image_content(size=(64, 48), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


def build_pdf_content(attachment_size=0, **encryption):
    writer = PdfWriter()
    writer.add_blank_page(595, 842)
    if attachment_size:
        writer.add_attachment("padding", bytes(attachment_size))
    if encryption:
        writer.encrypt(**encryption)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def create_file(uploader, mime=PDF_MIME):
    """Create an unattached PDF or JPEG that the membership `uploader` has uploaded."""
    content = build_image_content() if mime == JPEG_MIME else build_pdf_content()
    file = store_generated_file(content, name="Scan", mime=mime)
    file.owner_id = uploader.user_id
    return file


def upload_file(client, content, name="photo.jpg", **options):
    return client.post("/files", data={"file": (BytesIO(content), name)}, **options)
