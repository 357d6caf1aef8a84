"""A cover photo, a draft and an archived property."""

from PIL import Image, ImageDraw

from dev.demo_data.maintenance import encode_photo
from dev.demo_data.portfolio import DemoPortfolio

HOUSE_WIDTH = 400
# The brick and front door colours of each house.
HOUSE_COLOURS = [("#8f4f3a", "#1d3557"), ("#a65a40", "#0f766e"), ("#84483a", "#9b2226")]


def draw_terrace() -> bytes:
    image = Image.new("RGB", (len(HOUSE_COLOURS) * HOUSE_WIDTH, 800), "#a9cbe8")
    draw = ImageDraw.Draw(image)
    for index, (brick_colour, door_colour) in enumerate(HOUSE_COLOURS):
        left = index * HOUSE_WIDTH
        draw.rectangle((left + 20, 40, left + 80, 110), brick_colour)
        draw.rectangle((left, 100, left + HOUSE_WIDTH, 170), "#3f4754")
        draw.rectangle((left, 170, left + HOUSE_WIDTH, 680), brick_colour)
        for x, y in ((left + 60, 200), (left + 240, 200), (left + 240, 430)):
            for top in (y, y + 60):
                draw.rectangle((x, top, x + 100, top + 66), "#27384a", "#f4f1ea", 6)
        fanlight_box = (left + 50, 370, left + 170, 490)
        for angle in range(180, 360, 36):
            draw.pieslice(fanlight_box, angle, angle + 36, "#f2cc7b", "#f4f1ea", 4)
        draw.rectangle((left + 50, 430, left + 170, 680), door_colour, "#f4f1ea", 6)
    draw.rectangle((0, 680, image.width, image.height), "#7b8088")
    return encode_photo(image)


def seed_feature(portfolio: DemoPortfolio) -> None:
    agent = portfolio.clients["priya"]
    albion_path = f"/properties/{portfolio.property_ids['albion']}"
    agent.patch(albion_path, coverFileId=agent.upload_file("front.jpg", draw_terrace()))

    sold_home = agent.post("/properties", address1="5 Kirkgate", town="Otley", postcode="LS21 3HJ")
    sold_path = f"/properties/{sold_home['id']}"
    owner_id = agent.get(f"/properties/{portfolio.property_ids['orchard']}")["landlordId"]
    agent.patch(sold_path, type="house", bedrooms=2, landlordId=owner_id)
    agent.post(f"{sold_path}/activate")
    agent.post(f"{sold_path}/archive")

    agent.post("/properties", address1="42 Wood Lane", town="Leeds", postcode="LS6 2AY")
