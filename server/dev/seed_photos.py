"""Seeds progress photos of a drawn figure whose waist narrows."""

import datetime as dt
import io
import uuid
from collections.abc import Sequence
from itertools import pairwise
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.media.progress_photos.queries import list_photos
from loadstar.media.progress_photos.schemas import CreateProgressPhotoRequest
from loadstar.media.progress_photos.service import create_photo
from loadstar.media.service import store_photo
from loadstar.vision.body_photos import BodyAssessment

# The waist-to-height ratio of each photo, keyed by its age in days.
WAIST_RATIOS_BY_AGE = {43: 0.54, 29: 0.52, 15: 0.5, 1: 0.48}
WIDTH, HEIGHT = 600, 800
CENTER_X = WIDTH // 2
# Pillow does not antialias shapes, so the figure is drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 3
WAIST_HALF_WIDTH_PER_RATIO = 110
SKIN_COLOR = "peru"

# The horizontal offset from CENTER_X, and the distance from the top.
Point = tuple[float, float]
# A point, and the limb's radius there.
Joint = tuple[float, float, float]

CIRCLES_PER_SEGMENT = 80
NECK_JOINTS = ((0, 160, 18), (0, 205, 21))
ARM_JOINTS = ((58, 224, 24), (112, 300, 16), (128, 326, 17), (166, 392, 10), (176, 412, 13))
LEG_JOINTS = ((30, 440, 28), (42, 570, 20), (45, 615, 22), (48, 712, 12), (62, 728, 12))


def seed_progress_photos(db: Session, media_directory: Path, user: User, now: dt.datetime) -> None:
    if list_photos(db, user.id):
        return
    for age_days, waist_ratio in WAIST_RATIOS_BY_AGE.items():
        time, storage_key = now - dt.timedelta(days=age_days), uuid.uuid4()
        store_photo(db, media_directory, user.id, storage_key, _draw_photo(waist_ratio), time)
        request = CreateProgressPhotoRequest(
            storage_key=storage_key, date=get_local_date(user, time)
        )
        assessment = BodyAssessment(problem=None, waist_to_height_ratio=waist_ratio, is_sample=True)
        create_photo(db, user.id, request, assessment, time)


def _draw_photo(waist_ratio: float) -> bytes:
    """Draws the right half of the scene, and mirrors it."""
    size = (WIDTH * SUPERSAMPLING_FACTOR, HEIGHT * SUPERSAMPLING_FACTOR)
    image = Image.new("RGB", size, "gainsboro")
    canvas = ImageDraw.Draw(image)
    _draw_room(canvas)
    _draw_figure(canvas, waist_ratio * WAIST_HALF_WIDTH_PER_RATIO)
    mirrored = image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    image.paste(mirrored.crop((0, 0, image.width // 2, image.height)))

    output = io.BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "JPEG", quality=90)
    return output.getvalue()


def _draw_room(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rectangle(_scale_points((0, 644), (CENTER_X, 660)), "whitesmoke")
    canvas.rectangle(_scale_points((0, 660), (CENTER_X, HEIGHT)), "tan")
    canvas.ellipse(_scale_points((-120, 724), (120, 752)), "#b39977")


def _draw_figure(canvas: ImageDraw.ImageDraw, waist_half_width: float) -> None:
    for joints in (NECK_JOINTS, ARM_JOINTS, LEG_JOINTS):
        _draw_limb(canvas, joints)
    canvas.ellipse(_scale_points((-39, 76), (39, 150)), "saddlebrown")
    canvas.ellipse(_scale_points((-36, 94), (36, 172)), SKIN_COLOR)
    shorts = ((0, 390), (54, 390), (68, 506), (8, 506), (0, 456))
    canvas.polygon(_scale_points(*shorts), "darkslategray")
    neckline = ((0, 210), (15, 206), (26, 194), (50, 200))
    side = ((60, 262), (waist_half_width, 320), (waist_half_width, 355), (55, 396), (0, 396))
    canvas.polygon(_scale_points(*neckline, *side), "teal")


def _draw_limb(canvas: ImageDraw.ImageDraw, joints: Sequence[Joint]) -> None:
    """Overlapping circles, whose centre and radius are interpolated between the joints."""
    for start, end in pairwise(joints):
        for x, y, radius in np.linspace(start, end, CIRCLES_PER_SEGMENT):
            [center] = _scale_points((x, y))
            canvas.circle(center, radius * SUPERSAMPLING_FACTOR, SKIN_COLOR)


def _scale_points(*points: Point) -> list[tuple[float, float]]:
    return [((CENTER_X + x) * SUPERSAMPLING_FACTOR, y * SUPERSAMPLING_FACTOR) for x, y in points]
