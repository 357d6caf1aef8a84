"""The demo agency's logo, a staff invite, and a landlord's request to appoint it."""

from io import BytesIO

from PIL import Image, ImageDraw

from dev.demo_data.client import DemoClient
from dev.demo_data.portfolio import DemoPortfolio
from fanlight.accounts.memberships import get_or_create_user, join_as_landlord
from fanlight.core.database import commit_transaction

LOGO_SIZE = 400
LOGO_COLOR = "#1E3A8A"


def seed_feature(portfolio: DemoPortfolio) -> None:
    admin = portfolio.clients["priya"]
    admin.patch("/agency", logoFileId=admin.upload_file("northgate.png", draw_logo()))
    admin.post("/invites", email="jasmine@northgate.test", role="agentStaff")

    with portfolio.app.app_context():
        membership = join_as_landlord(get_or_create_user("ruth@example.test", "Ruth Ellery"))
        commit_transaction()
        membership_id = membership.id
    landlord = DemoClient(portfolio.app, membership_id)
    home = landlord.post(
        "/properties", address1="18 Weetwood Lane", town="Leeds", postcode="LS16 5LX"
    )
    landlord.patch(f"/properties/{home['id']}", type="house", bedrooms=4)
    landlord.post(f"/properties/{home['id']}/activate")
    landlord.post("/appointments", propertyId=home["id"], email=admin.get("/me")["email"])


def draw_logo() -> bytes:
    """Return a PNG of a gateway on a rounded square, with transparent corners."""
    image = Image.new("RGBA", (LOGO_SIZE, LOGO_SIZE))
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((0, 0, LOGO_SIZE - 1, LOGO_SIZE - 1), 80, fill=LOGO_COLOR)
    canvas.polygon([(200, 70), (320, 170), (320, 320), (80, 320), (80, 170)], fill="white")
    canvas.rounded_rectangle((155, 190, 245, 380), 45, fill=LOGO_COLOR)
    content = BytesIO()
    image.save(content, "PNG")
    return content.getvalue()
