"""A report of each type, and an inspection that is still in progress."""

from datetime import timedelta
from typing import Any

from dev.demo_data.maintenance import draw_leaking_pipe, draw_water_stain
from dev.demo_data.portfolio import DemoPortfolio
from fanlight.core.clock import get_today

Item = dict[str, Any]

ROOMS = {
    "Hall": ["Walls and ceiling", "Floor", "Front door and locks"],
    "Kitchen": ["Walls and ceiling", "Floor", "Units and worktops", "Oven and hob"],
    "Bathroom": ["Bath or shower", "Basin and toilet", "Extractor fan"],
    "Bedroom 1": ["Walls and ceiling", "Floor", "Windows and doors"],
}


def build_item(room: str, item: str, **values: Any) -> Item:
    return {"room": room, "item": item, **values}


def build_mid_term_items(findings: dict[str, Item]) -> list[Item]:
    """`findings` replaces the default rating of the items named "ROOM/ITEM"."""
    return [
        *(
            build_item(room, item, **findings.get(f"{room}/{item}", {"rating": 4}))
            for room, items in ROOMS.items()
            for item in items
        ),
        build_item("Alarms", "Smoke alarm, ground floor", kind="alarm", rating=4),
        build_item("Meter readings", "Electricity", kind="meter", meterReading="48213"),
    ]


def build_hmo_items() -> list[Item]:
    size = {"kind": "bedroomSize", "occupierCount": 1}
    return [
        build_item("Occupiers and sizes", "People living here", kind="occupancy", occupierCount=2),
        build_item("Occupiers and sizes", "Bedroom 1", **size, areaSquareMetres=11.4),
        build_item("Occupiers and sizes", "Bedroom 5", **size, areaSquareMetres=6.2),
        build_item("Manager’s details", "Name, address and phone displayed", rating=4),
        build_item("Fire safety", "Escape routes clear", rating=2, note="Two bikes in the hall."),
        build_item("Fire safety", "Fire alarm system", kind="alarm", rating=4),
        build_item("Waste", "Enough bins", rating=3, note="A second recycling bin would help."),
    ]


def build_hhsrs_items(stain_file_id: str) -> list[Item]:
    hazard = {
        "likelihoodDenominator": 200,
        "outcomePercentages": [2, 10, 20, 68],
        "action": "Clear the gutter and fit a humidistat fan within 28 days.",
    }
    return [
        build_item(
            "Physiological needs",
            "Damp and mould",
            kind="hazard",
            rating=2,
            note="Staining on the rear bedroom ceiling.",
            photoFileIds=[stain_file_id],
            hazard=hazard,
        ),
        build_item("Physiological needs", "Excess cold", kind="hazard", rating=4),
        build_item("Protection against accidents", "Falls on stairs", kind="hazard", rating=4),
        build_item("Protection against accidents", "Electrical hazards", kind="hazard"),
    ]


def seed_feature(portfolio: DemoPortfolio) -> None:
    tom = portfolio.clients["tom"]
    with portfolio.app.app_context():
        today = get_today()

    def start_inspection(home_key: str, type_name: str, age_days: int, items: list[Item]) -> str:
        inspection = tom.post(
            "/inspections",
            propertyId=portfolio.property_ids[home_key],
            type=type_name,
            inspectedDate=(today - timedelta(days=age_days)).isoformat(),
            items=items,
        )
        return f"/inspections/{inspection['id']}"

    tom.post(f"{start_inspection('albion', 'midTerm', 190, build_mid_term_items({}))}/finalise")
    tom.post(f"{start_inspection('cardigan', 'hmo', 30, build_hmo_items())}/finalise")
    hazards = build_hhsrs_items(tom.upload_file("ceiling.jpg", draw_water_stain()))
    tom.post(f"{start_inspection('bishop', 'hhsrs', 12, hazards)}/finalise")

    findings: dict[str, Item] = {
        "Hall/Floor": {"rating": 3, "note": "Fair wear and tear by the door."},
        "Kitchen/Walls and ceiling": {
            "rating": 2,
            "note": "Water stain below the bathroom, about 40 cm across.",
            "photoFileIds": [tom.upload_file("stain.jpg", draw_water_stain())],
        },
        "Bathroom/Basin and toilet": {
            "rating": 2,
            "note": "The trap under the basin drips.",
            "photoFileIds": [tom.upload_file("trap.jpg", draw_leaking_pipe())],
        },
    }
    path = start_inspection("albion", "midTerm", 5, build_mid_term_items(findings))
    tom.post(f"{path}/finalise", sharedWithTenant=True)
    portfolio.clients["lukasz"].post(f"{path}/comments", body="The stain appeared in December.")

    unrated_items: dict[str, Item] = {
        f"{room}/{item}": {} for room in list(ROOMS)[1:] for item in ROOMS[room][1:]
    }
    start_inspection("albion", "midTerm", 0, build_mid_term_items(unrated_items))
