"""Repairs at each stage, with photos that are drawn in code."""

import io
from datetime import timedelta

from PIL import Image, ImageDraw, ImageFilter

from dev.demo_data.backdating import backdate_records
from dev.demo_data.portfolio import DemoPortfolio
from fanlight.core.clock import get_today

PHOTO_SIZE = (900, 900)


def encode_photo(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.filter(ImageFilter.GaussianBlur(1.5)).save(output, "JPEG", quality=85)
    return output.getvalue()


def draw_leaking_pipe() -> bytes:
    image = Image.new("RGB", PHOTO_SIZE, "#b9a58a")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 700, 900, 900), fill="#d8c8ae")
    canvas.ellipse((170, 740, 720, 860), fill="#8fa3a8")
    canvas.rounded_rectangle((130, -80, 590, 130), 70, fill="#9aa1a8")
    pipe_points = [(360, 130), (360, 470), (450, 540), (540, 470), (540, 330), (900, 330)]
    canvas.line(pipe_points, fill="#f4f2ee", width=84, joint="curve")
    for top in (170, 380):
        canvas.rounded_rectangle((304, top, 416, top + 40), 8, fill="#d5d3cf")
    for top in (610, 680):
        canvas.ellipse((438, top, 462, top + 36), fill="#dff1f7")
    return encode_photo(image)


def draw_water_stain() -> bytes:
    image = Image.new("RGB", PHOTO_SIZE, "#ece8df")
    canvas = ImageDraw.Draw(image)
    for inset, color in enumerate(("#c3a878", "#ddcfae", "#b99c69", "#d3c096")):
        for left, top in ((150, 200), (300, 120), (270, 300)):
            margin = inset * 42
            box = (left + margin, top + margin, left + 440 - margin, top + 380 - margin)
            canvas.ellipse(box, fill=color)
    image = image.filter(ImageFilter.GaussianBlur(14))
    ImageDraw.Draw(image).polygon([(0, 800), (900, 720), (900, 900), (0, 900)], fill="#c9d1cb")
    return encode_photo(image)


def report_repair(
    portfolio: DemoPortfolio, reporter_key: str, home_key: str, *photos: bytes, **values: object
) -> str:
    """Report a repair and return its path."""
    client = portfolio.clients[reporter_key]
    repair = client.post(
        "/maintenance-requests",
        propertyId=portfolio.property_ids[home_key],
        photoFileIds=[client.upload_file("photo.jpg", photo) for photo in photos],
        **values,
    )
    return f"/maintenance-requests/{repair['id']}"


def seed_leak_in_progress(portfolio: DemoPortfolio) -> None:
    tom, tenant = portfolio.clients["tom"], portfolio.clients["lukasz"]
    with backdate_records(timedelta(days=2, hours=3)):
        path = report_repair(
            portfolio,
            "lukasz",
            "albion",
            draw_leaking_pipe(),
            draw_water_stain(),
            category="plumbing",
            urgency="urgent",
            description="The pipe under the bathroom basin drips and has stained the ceiling.",
            allowsKeyAccess=True,
            accessNotes="Please keep the kitchen door shut for the cat.",
        )
    with portfolio.app.app_context():
        visit_date = get_today() + timedelta(days=2)
    with backdate_records(timedelta(days=2, hours=1)):
        tom.post(f"{path}/acknowledge")
    with backdate_records(timedelta(days=1, hours=2)):
        tom.patch(
            path,
            assigneeId=tom.get("/me")["membershipId"],
            contractorName="Aire Valley Plumbing",
            contractorPhone="0113 496 0456",
            visitDate=visit_date.isoformat(),
        )
        tom.post(f"{path}/start")
        tom.post(f"{path}/comments", body="The plumber will come between 8 and 12.")
        tom.post(f"{path}/comments", body="Quoted £95. Margaret has approved it.", isInternal=True)
    with backdate_records(timedelta(hours=5)):
        tenant.post(f"{path}/comments", body="Thanks. We have put a bucket under it for now.")


def seed_feature(portfolio: DemoPortfolio) -> None:
    priya = portfolio.clients["priya"]
    with backdate_records(timedelta(days=6, hours=4)):
        window_path = report_repair(
            portfolio,
            "sian",
            "albion",
            category="doorsAndWindows",
            urgency="routine",
            description="The handle on the back bedroom window has come loose.",
        )
    with backdate_records(timedelta(hours=3)):
        priya.post(f"{window_path}/resolve", note="A new handle was fitted this morning.")
    with backdate_records(timedelta(days=19, hours=2)):
        oven_path = report_repair(
            portfolio,
            "zoe",
            "queen",
            category="appliances",
            urgency="routine",
            description="The oven fan runs but it does not heat up.",
        )
    with backdate_records(timedelta(days=16)):
        priya.post(f"{oven_path}/resolve", note="Element replaced.")
        portfolio.clients["zoe"].post(f"{oven_path}/confirm")
    seed_leak_in_progress(portfolio)
    with backdate_records(timedelta(hours=27)):
        report_repair(
            portfolio,
            "owen",
            "wharf",
            category="dampAndMould",
            urgency="routine",
            description="Black mould keeps coming back around the shower room window.",
        )
    with backdate_records(timedelta(minutes=40)):
        report_repair(
            portfolio,
            "hannah",
            "bishop",
            category="heating",
            urgency="emergency",
            description="No heating or hot water since last night. The boiler shows F22.",
        )
