from uuid import uuid4

from fanlight.messaging.threads import create_order_thread
from tests.support.client import sign_in


def create_message(sender, context, body="The boiler is fixed.", **values):
    """Send a message as the membership `sender` in the thread of `context`, and return its JSON."""
    response = sign_in(sender).post(f"/threads/{context.id}/messages", {"body": body, **values})
    assert response.status_code == 201, response.text
    return response.json


def create_supplier_thread(home, supplier):
    """Create the thread of an order with the membership `supplier`, and return its id."""
    order_id = uuid4()
    create_order_thread(
        order_id, property_id=home.id, supplier_id=supplier.supplier_id, subject="Gas safety check"
    )
    return order_id
