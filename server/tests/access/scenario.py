"""One room let in an agency's house, its parties, and the outsiders who must not reach it."""

from dataclasses import dataclass, field
from datetime import date

from fanlight.core.access import Role
from fanlight.core.clock import get_now
from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_agent, create_landlord, create_supplier, create_tenant
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import ApiClient, sign_in

ACCESS_CASES = {}


class Scenario:
    def __init__(self):
        self.admin = create_agent()
        self.landlord = create_landlord()
        self.tenant = create_tenant()
        self.property = create_property(self.admin, self.landlord, is_hmo=True, bedrooms=5)
        self.tenancy = create_tenancy(
            self.property, self.tenant, room_name="Room 1", allows_email_service=True
        )

        self.housemate = create_tenant()
        create_tenancy(self.property, self.housemate, room_name="Room 2")
        self.former_tenant = create_tenant()
        create_tenancy(
            self.property,
            self.former_tenant,
            room_name="Room 1",
            status=TenancyStatus.ENDED,
            start_date=date(2024, 1, 1),
            end_date=date(2024, 12, 31),
        )

    def sign_in_outsiders(self):
        other_landlord = create_landlord()
        create_property(self.admin, other_landlord)
        removed_staff = create_agent(self.admin.agency_id, Role.AGENT_ADMIN)
        removed_staff_client = sign_in(removed_staff)
        removed_staff.removed_at = get_now()
        return {
            "nobody": ApiClient(),
            "another agency": sign_in(create_agent()),
            "another landlord of the agency": sign_in(other_landlord),
            "removed staff": removed_staff_client,
            "housemate": sign_in(self.housemate),
            "former tenant": sign_in(self.former_tenant),
            "supplier without an order": sign_in(
                create_supplier(approved=True, coverage_areas=["LS"])
            ),
        }


@dataclass(kw_only=True)
class AccessCase:
    """A request that succeeds for `party`, a membership, and that each outsider also sends.

    By default each outsider must be refused. A route that answers anyone about their own records,
    such as a list, sets `private_values`: ids or text that no outsider's reply may contain.
    """

    party: object
    path: str
    json: object = None
    # Returns the multipart form, which is consumed by each request.
    build_form: object = None
    private_values: list | None = None
    # The outsiders who rightly have access, such as "housemate" for a whole-house record.
    permitted_outsiders: list = field(default_factory=list)


def register_case(operation):
    """Register `build_case(scenario)` for `operation`, such as "GET /contacts/{contact_id}".

    An operation may have several cases, for example one for each id in its body.
    """

    def register_builder(build_case):
        ACCESS_CASES.setdefault(operation, []).append(build_case)
        return build_case

    return register_builder
