"""The invented owners, homes and tenants of the demo agency."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from fanlight.properties.models import PropertyType
from fanlight.tenancies.models import RentPeriod


@dataclass(frozen=True)
class DemoLet:
    key: str
    tenant_names: dict[str, str]
    # Negative for a tenancy that starts in the future.
    age_months: int
    rent_pence: int
    deposit_pence: int
    rent_period: RentPeriod = RentPeriod.MONTHLY
    room_name: str | None = None
    # False leaves a draft, which `agreements.py` takes through signing.
    is_already_signed: bool = True


@dataclass(frozen=True)
class DemoHome:
    key: str
    owner_key: str
    address: str
    type: PropertyType
    bedrooms: int
    # Days until the gas, EPC and EICR certificates expire. None for gas means no gas.
    expiry_days: tuple[int | None, int | None, int | None]
    lets: Sequence[DemoLet] = ()


DEMO_OWNERS: dict[str, dict[str, Any]] = {
    "margaret": {
        "name": "Margaret Okafor",
        "email": "margaret@example.test",
        "phone": "07700 900412",
        "address": {"address1": "2 The Grove", "town": "Ilkley", "postcode": "LS29 9EG"},
    },
    "harbour": {
        "name": "Harbour & Co Ltd",
        "email": "accounts@harbour.test",
        "address": {"address1": "19 Park Square", "town": "Leeds", "postcode": "LS1 2NE"},
    },
    "david": {
        "name": "David Pryce",
        "email": "david@example.test",
        "address": {"address1": "7 Mill Lane", "town": "Wetherby", "postcode": "LS22 6RS"},
    },
}

DEMO_HOMES = [
    DemoHome(
        "orchard",
        "david",
        "3 Orchard Close, Harrogate, HG2 8QP",
        PropertyType.BUNGALOW,
        2,
        (210, 2100, None),
    ),
    DemoHome(
        "bishop",
        "david",
        "61 Bishopthorpe Road, York, YO23 1NX",
        PropertyType.MAISONETTE,
        2,
        (150, 900, 1100),
        [DemoLet("bishop", {"hannah": "Hannah Brooks"}, 14, 115_000, 132_000)],
    ),
    DemoHome(
        "wharf",
        "harbour",
        "Flat 12, Brewery Wharf, Leeds, LS10 1NE",
        PropertyType.STUDIO,
        1,
        (None, 1800, 700),
        [DemoLet("wharf", {"owen": "Owen Hughes"}, 25, 82_500, 95_000)],
    ),
    DemoHome(
        "cardigan",
        "harbour",
        "27 Cardigan Road, Leeds, LS6 1LJ",
        PropertyType.HOUSE,
        5,
        (-6, 950, 260),
        [
            DemoLet(
                "cardigan_1",
                {"amir": "Amir Haddad"},
                4,
                13_500,
                67_500,
                RentPeriod.WEEKLY,
                "Room 1",
            ),
            DemoLet(
                "cardigan_2",
                {"chloe": "Chloé Martin"},
                3,
                14_250,
                70_000,
                RentPeriod.WEEKLY,
                "Room 2",
            ),
        ],
    ),
    DemoHome(
        "victoria",
        "margaret",
        "9 Victoria Gardens, Leeds, LS18 4PJ",
        PropertyType.HOUSE,
        3,
        (330, 2900, 1500),
        [
            DemoLet(
                "victoria",
                {"noor": "Noor Rahman", "ellis": "Ellis Grant"},
                -1,
                145_000,
                167_000,
                is_already_signed=False,
            )
        ],
    ),
    DemoHome(
        "queen",
        "margaret",
        "Flat 2, 8 Queen Square, Leeds, LS2 8AJ",
        PropertyType.FLAT,
        1,
        (None, 1400, 24),
        [DemoLet("queen", {"zoe": "Zoë O'Neill"}, 7, 102_410, 118_165, is_already_signed=False)],
    ),
    DemoHome(
        "albion",
        "margaret",
        "14 Albion Terrace, Leeds, LS6 2AB",
        PropertyType.HOUSE,
        3,
        (235, 1580, 750),
        [DemoLet("albion", {"lukasz": "Łukasz Żak", "sian": "Siân Evans"}, 21, 130_000, 150_000)],
    ),
]
