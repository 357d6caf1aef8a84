from datetime import date

from fanlight.accounts.models import SupplierApproval
from fanlight.core.records import add_record
from fanlight.marketplace.models import ServiceOffering, ServiceOrder, ServiceType
from tests.factories.accounts import create_supplier
from tests.factories.base import ModelFactory

VISIT_DATE = date(2027, 1, 20)


class ServiceOfferingFactory(ModelFactory):
    class Meta:
        model = ServiceOffering

    service_type = ServiceType.GAS_SAFETY
    price_pence = 7500


class ServiceOrderFactory(ModelFactory):
    class Meta:
        model = ServiceOrder

    requested_date = VISIT_DATE


def create_approved_supplier(manager, coverage_areas=("LS",), **values):
    """Return the membership of a supplier that is approved for the portfolio of `manager`."""
    supplier = create_supplier(coverage_areas=list(coverage_areas), **values)
    approver = (
        {"agency_id": manager.agency_id}
        if manager.agency_id
        else {"landlord_user_id": manager.user_id}
    )
    add_record(SupplierApproval(supplier_id=supplier.supplier_id, **approver))
    return supplier


def create_offering(supplier, **values):
    return ServiceOfferingFactory(supplier_id=supplier.supplier_id, **values)


def create_order(home, orderer, offering, **values):
    return ServiceOrderFactory(
        property_id=home.id,
        ordered_by=orderer.user_id,
        agency_id=orderer.agency_id,
        offering_id=offering.id,
        supplier_id=offering.supplier_id,
        service_type=offering.service_type,
        price_pence=offering.price_pence,
        **values,
    )


def build_order_body(home, offering, **values):
    """Return a body for `POST /orders`."""
    return {
        "propertyId": str(home.id),
        "offeringId": str(offering.id),
        "requestedDate": str(VISIT_DATE),
        **values,
    }
