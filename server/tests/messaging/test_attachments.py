from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_agent
from tests.factories.files import create_file
from tests.factories.messaging import create_message
from tests.support.client import sign_in


def send_attachment(sender, context):
    return create_message(sender, context, "", attachmentFileId=str(create_file(sender).id))


def get_download_status(membership, message):
    return sign_in(membership).get(f"/files/{message['attachmentFileId']}").status_code


def test_a_member_downloads_an_attachment(agent, tenant, tenancy):
    assert get_download_status(tenant, send_attachment(agent, tenancy)) == 200


def test_a_tenant_cannot_download_an_attachment_of_the_property_thread(
    agent, tenant, home, tenancy
):
    assert get_download_status(tenant, send_attachment(agent, home)) == 403


def test_a_former_tenant_cannot_download_a_later_attachment(agent, tenant, tenancy):
    tenancy.status = TenancyStatus.ENDED

    assert get_download_status(tenant, send_attachment(agent, tenancy)) == 403


def test_a_foreign_file_cannot_be_attached(tenant, tenancy):
    body = {"attachmentFileId": str(create_file(create_agent()).id)}

    assert sign_in(tenant).post(f"/threads/{tenancy.id}/messages", body).status_code == 403
