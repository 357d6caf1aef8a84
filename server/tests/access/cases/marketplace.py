from fanlight.core.clock import get_today
from fanlight.core.records import RecordType
from fanlight.files.attachments import attach_files
from fanlight.marketplace.models import OrderStatus
from tests.access.scenario import AccessCase, register_case
from tests.factories.files import create_file
from tests.factories.marketplace import (
    VISIT_DATE,
    build_order_body,
    create_approved_supplier,
    create_offering,
    create_order,
)

# An agency's approval covers each property that it manages.
AGENCY_CLIENTS = ["another landlord of the agency"]
NEW_DATE_BODY = {"proposedDate": "2027-02-01"}


def create_agency_offering(scenario):
    supplier = create_approved_supplier(scenario.admin)
    return supplier, create_offering(supplier)


def create_agency_order(scenario, **values):
    supplier, offering = create_agency_offering(scenario)
    return supplier, create_order(scenario.property, scenario.admin, offering, **values)


def build_own_supplier_case(scenario, path, json=None):
    supplier = create_approved_supplier(scenario.admin)
    return AccessCase(party=supplier, path=path, json=json, private_values=[supplier.supplier_id])


@register_case("GET /supplier")
def build_supplier_read(scenario):
    return build_own_supplier_case(scenario, "/supplier")


@register_case("PATCH /supplier")
def build_supplier_update(scenario):
    return build_own_supplier_case(scenario, "/supplier", {"coverageAreas": ["LS"]})


@register_case("POST /offerings")
def build_offering_create(scenario):
    return build_own_supplier_case(scenario, "/offerings", {"serviceType": "epc", "pricePence": 1})


@register_case("GET /suppliers")
def build_supplier_list(scenario):
    supplier_id = create_approved_supplier(scenario.admin).supplier_id
    return AccessCase(party=scenario.admin, path="/suppliers", private_values=[supplier_id])


@register_case("GET /suppliers/{supplier_id}")
def build_supplier_detail(scenario):
    path = f"/suppliers/{create_approved_supplier(scenario.admin).supplier_id}"
    return AccessCase(party=scenario.admin, path=path, permitted_outsiders=AGENCY_CLIENTS)


@register_case("DELETE /suppliers/{supplier_id}/approval")
def build_approval_withdrawal(scenario):
    supplier_id = create_approved_supplier(scenario.admin).supplier_id
    return AccessCase(party=scenario.admin, path=f"/suppliers/{supplier_id}/approval")


@register_case("GET /offerings")
def build_offering_list(scenario):
    offering = create_offering(create_approved_supplier(scenario.landlord))
    return AccessCase(party=scenario.landlord, path="/offerings", private_values=[offering.id])


@register_case("GET /offerings")
def build_property_offering_list(scenario):
    return AccessCase(party=scenario.admin, path=f"/offerings?propertyId={scenario.property.id}")


@register_case("GET /offerings/{offering_id}")
def build_offering_read(scenario):
    _, offering = create_agency_offering(scenario)
    path = f"/offerings/{offering.id}"
    return AccessCase(party=scenario.admin, path=path, permitted_outsiders=AGENCY_CLIENTS)


@register_case("PATCH /offerings/{offering_id}")
def build_offering_update(scenario):
    supplier, offering = create_agency_offering(scenario)
    return AccessCase(party=supplier, path=f"/offerings/{offering.id}", json={"pricePence": 9000})


@register_case("POST /orders")
def build_order_create(scenario):
    _, offering = create_agency_offering(scenario)
    body = build_order_body(scenario.property, offering)
    return AccessCase(party=scenario.landlord, path="/orders", json=body)


@register_case("GET /orders")
def build_order_list(scenario):
    supplier, order = create_agency_order(scenario)
    return AccessCase(party=supplier, path="/orders", private_values=[order.id])


@register_case("GET /visits")
def build_visit_list(scenario):
    _, order = create_agency_order(scenario, status=OrderStatus.ACCEPTED)
    return AccessCase(
        party=scenario.tenant,
        path="/visits",
        private_values=[order.id],
        permitted_outsiders=["housemate"],
    )


@register_case("GET /orders/{order_id}")
def build_order_read(scenario):
    supplier, order = create_agency_order(scenario)
    return AccessCase(party=supplier, path=f"/orders/{order.id}")


@register_case("GET /files/{file_id}")
def build_deliverable_read(scenario):
    supplier, order = create_agency_order(scenario)
    file = create_file(supplier)
    attach_files([file.id], RecordType.ORDER, order.id)
    return AccessCase(party=scenario.landlord, path=f"/files/{file.id}")


@register_case("POST /orders/{order_id}/complete")
def build_completion(scenario):
    supplier, order = create_agency_order(scenario, status=OrderStatus.ACCEPTED)
    body = {"deliverableFileIds": [str(create_file(supplier).id)]}
    return AccessCase(party=supplier, path=f"/orders/{order.id}/complete", json=body)


@register_case("POST /orders/{order_id}/no-access")
def build_no_access(scenario):
    supplier, order = create_agency_order(
        scenario, status=OrderStatus.ACCEPTED, requested_date=get_today()
    )
    return AccessCase(party=supplier, path=f"/orders/{order.id}/no-access")


def register_action_case(action, *, is_manager, json=None, **values):
    @register_case(f"POST /orders/{{order_id}}/{action}")
    def build_action(scenario):
        supplier, order = create_agency_order(scenario, **values)
        party = scenario.admin if is_manager else supplier
        return AccessCase(party=party, path=f"/orders/{order.id}/{action}", json=json)


register_action_case("accept", is_manager=False)
register_action_case("decline", is_manager=False)
register_action_case("propose-date", is_manager=False, json=NEW_DATE_BODY)
register_action_case("reschedule", is_manager=True, json=NEW_DATE_BODY)
register_action_case("cancel", is_manager=True)
register_action_case(
    "accept-proposal", is_manager=True, status=OrderStatus.DATE_PROPOSED, proposed_date=VISIT_DATE
)
