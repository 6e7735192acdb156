"""Response bodies for account deletion."""

from loadstar.core.schemas import ResponseSchema


class DeletionStatusResponse(ResponseSchema):
    is_deleted: bool
