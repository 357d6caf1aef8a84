from fanlight.core.schemas import ApiSchema, Choice
from fanlight.files.models import ImageSize


class DownloadQuerySchema(ApiSchema):
    size = Choice(ImageSize, load_default=ImageSize.FULL)
