from tests.factories.files import create_file
from tests.support.client import sign_in


def send_action(membership, order, action, **body):
    return sign_in(membership).post(f"/orders/{order.id}/{action}", body)


def send_completion(supplier, order, **body):
    file_ids = [str(create_file(supplier).id)]
    return send_action(supplier, order, "complete", **{"deliverableFileIds": file_ids, **body})
