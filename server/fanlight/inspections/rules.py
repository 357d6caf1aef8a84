"""Thresholds and labels for an item's recorded values."""

from fanlight.inspections.hazards import HazardBand, get_hazard_band
from fanlight.inspections.models import InspectionItem, InspectionType, ItemKind

TYPE_LABELS = {
    InspectionType.MID_TERM: "Mid-term inspection",
    InspectionType.HMO: "HMO inspection",
    InspectionType.HHSRS: "HHSRS inspection",
}
RATING_LABELS = {1: "Very poor", 2: "Poor", 3: "Fair", 4: "Good", 5: "Excellent"}
MAX_POOR_RATING = 2
NOT_INSPECTED = "Not inspected"


def is_poor(item: InspectionItem) -> bool:
    return item.rating is not None and item.rating <= MAX_POOR_RATING


def get_minimum_area(occupier_count: int | None) -> float:
    """Return the square metres that a licensed HMO's bedroom needs for `occupier_count` adults."""
    return 10.22 if (occupier_count or 1) > 1 else 6.51


def is_undersized(item: InspectionItem) -> bool:
    if item.area_square_metres is None or item.occupier_count == 0:
        return False
    return item.area_square_metres < get_minimum_area(item.occupier_count)


def needs_action(item: InspectionItem) -> bool:
    return is_poor(item) or is_undersized(item) or item.hazard is not None


def is_urgent(item: InspectionItem) -> bool:
    if item.hazard is not None:
        return get_hazard_band(item.hazard) == HazardBand.HIGH
    return item.kind == ItemKind.ALARM and is_poor(item)


def get_rating_label(kind: ItemKind, rating: int) -> str:
    if kind == ItemKind.ALARM:
        return "Not working" if rating <= MAX_POOR_RATING else "Working"
    return RATING_LABELS[rating]


def describe_result(item: InspectionItem) -> str | None:
    """Return the item's rating or measurement in words, or None if it was not inspected."""
    if item.kind == ItemKind.METER:
        return item.meter_reading or None
    if item.kind == ItemKind.OCCUPANCY:
        return None if item.occupier_count is None else str(item.occupier_count)
    if item.kind == ItemKind.BEDROOM_SIZE:
        return None if item.area_square_metres is None else f"{item.area_square_metres:g} m²"
    if item.rating is not None:
        return get_rating_label(item.kind, item.rating)
    return "Hazard found" if item.hazard else None


def describe_finding(item: InspectionItem) -> str:
    """Return the item's note, after any shortfall in size and before any action on a hazard."""
    lines = []
    if item.kind == ItemKind.BEDROOM_SIZE and item.occupier_count is not None:
        lines.append(f"Adults sleeping here: {item.occupier_count}.")
    if is_undersized(item):
        lines.append(f"Below the {get_minimum_area(item.occupier_count)} m² minimum.")
    if item.note:
        lines.append(item.note)
    if item.hazard:
        lines.append(f"Action: {item.hazard['action']}")
    return "\n".join(lines)
