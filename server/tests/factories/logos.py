from io import BytesIO

from PIL import Image

from tests.support.client import sign_in


def create_logo(uploader):
    """Upload a transparent PNG as the membership `uploader`, and return its file id."""
    content = BytesIO()
    Image.new("RGBA", (40, 20), (16, 185, 129, 128)).save(content, "PNG")
    content.seek(0)
    return sign_in(uploader).post("/files", data={"file": (content, "logo.png")}).json["id"]
