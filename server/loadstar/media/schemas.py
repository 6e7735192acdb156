"""Request and response bodies for media."""

import uuid

from fastapi import UploadFile
from pydantic import Field

from loadstar.core.schemas import RequestSchema, ResponseSchema


class UploadMediaRequest(RequestSchema):
    id: uuid.UUID = Field(description="Chosen by the client, so that a retry stores one file.")
    file: UploadFile = Field(description="A JPEG or PNG of up to 10 MB and 40 megapixels.")


class MediaResponse(ResponseSchema):
    storage_key: uuid.UUID = Field(description="The `id` of the upload.")


class MediaUrlResponse(ResponseSchema):
    path: str = Field(description="Follows the API's base URL, and is valid for 10 minutes.")
