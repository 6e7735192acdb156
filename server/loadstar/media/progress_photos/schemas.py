"""Request and response bodies for progress photos."""

import datetime as dt
import uuid

from pydantic import AwareDatetime, Field

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.phases.rules.body_fat import BodyFatBand


class CreateProgressPhotoRequest(RequestSchema):
    storage_key: uuid.UUID
    date: dt.date
    taken_at: AwareDatetime | None = Field(
        default=None, description="If it shows that the clock was wrong, the photo is dated today."
    )


class PhotoCheck(ResponseSchema):
    advice: str | None = Field(description="What to fix. Null if the pose is right.")
    body_fat_band: BodyFatBand | None = Field(
        description="From the silhouette alone. Null if there is `advice`."
    )
    is_sample: bool = Field(description="True if a stand-in made up the result.")


class ProgressPhotoResponse(ResponseSchema):
    id: uuid.UUID = Field(description="Also the photo's storage key.")
    date: dt.date
    check: PhotoCheck | None = Field(description="Null if the server had no models.")
