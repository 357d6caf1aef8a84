from fanlight.core.records import RecordType
from fanlight.documents.models import Document, DocumentCategory
from fanlight.documents.sharing import share_document
from fanlight.files.attachments import attach_files
from tests.factories.base import ModelFactory
from tests.factories.files import create_file


class DocumentFactory(ModelFactory):
    class Meta:
        model = Document

    title = "Gas safety record"
    category = DocumentCategory.GAS_SAFETY


def create_document(manager, home, *tenancies, **values):
    """Create a document that `manager` uploaded and shared with `tenancies`."""
    document = DocumentFactory(
        property_id=home.id,
        file_id=create_file(manager).id,
        uploaded_by=manager.user_id,
        agency_id=manager.agency_id,
        **values,
    )
    attach_files([document.file_id], RecordType.DOCUMENT, document.id)
    share_document(None, document, [tenancy.id for tenancy in tenancies], should_notify=False)
    return document
