"""Finds a person's landmarks and mask, as MediaPipe's pose graph does for a still image.

The steps and constants follow pose_detection_cpu.pbtxt, pose_detection_to_roi.pbtxt and
tensors_to_pose_landmarks_and_segmentation.pbtxt in google-ai-edge/mediapipe. The region is not
rotated, because only an upright person is measured, and landmarks are not refined by heatmap.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from loadstar.vision.model_files import Model

# The stride of each grid of anchors, and the number of anchors in each of its cells.
ANCHOR_GRIDS = ((8, 2), (16, 2), (32, 6))
# Detections below this logit, a probability of 0.5, are dropped.
MIN_DETECTION_LOGIT = 0
MIN_PRESENCE_SCORE = 0.5
REGION_SCALE = 1.25
LANDMARK_COUNT = 33
# After the body's landmarks come two that give its region, like the detector's first two points.
REGION_LANDMARKS = slice(33, 35)
# x, y, z, visibility and presence.
VALUES_PER_LANDMARK = 5

Points = NDArray[np.float64]


@dataclass(frozen=True)
class Pose:
    """Every coordinate is in pixels of `mask`, with y pointing down."""

    # The x and y of each landmark, including those that the model places outside the image.
    landmarks: Points
    # True where the person is.
    mask: NDArray[np.bool_]
    # The y of the image's top and bottom edges.
    image_top: float
    image_bottom: float


@dataclass(frozen=True)
class Square:
    """A region in pixels of the image. It can extend past the image's edges."""

    left: int
    top: int
    size: int

    def crop(self, image: Image.Image, output_size: int) -> NDArray[np.float32]:
        """Return values from 0 to 1, padded with black."""
        region = image.crop((self.left, self.top, self.left + self.size, self.top + self.size))
        resized = region.resize((output_size, output_size), Image.Resampling.BILINEAR)
        return np.asarray(resized, dtype=np.float32) / np.float32(255)

    def convert_to_image(self, points: Points, output_size: int) -> Points:
        origin = np.array([self.left, self.top], dtype=np.float64)
        return origin + points * (self.size / output_size)


class PoseFinder:
    def __init__(self, detector: Model, landmarker: Model) -> None:
        self._detector = detector
        self._landmarker = landmarker
        self._anchors = _create_anchors(detector.input_size)

    def find_pose(self, image: Image.Image) -> Pose | None:
        """Return the pose of the most prominent person, or None if there is no person."""
        region = self._detect_region(image)
        if region is None:
            return None
        size = self._landmarker.input_size
        # A second pass uses the region that the landmarks give, as MediaPipe does between frames.
        values, _, _, _, _ = self._landmarker.run(region.crop(image, size))
        points = values.reshape(-1, VALUES_PER_LANDMARK)[REGION_LANDMARKS, :2]
        region = _create_region(region.convert_to_image(points, size), image)

        values, presence, mask_logits, _, _ = self._landmarker.run(region.crop(image, size))
        if presence[0] < MIN_PRESENCE_SCORE:
            return None
        scale = size / region.size
        return Pose(
            landmarks=values.reshape(-1, VALUES_PER_LANDMARK)[:LANDMARK_COUNT, :2],
            mask=mask_logits[:, :, 0] > 0,
            image_top=-region.top * scale,
            image_bottom=(image.height - region.top) * scale,
        )

    def _detect_region(self, image: Image.Image) -> Square | None:
        side = max(image.size)
        letterbox = Square((image.width - side) // 2, (image.height - side) // 2, side)
        size = self._detector.input_size
        boxes, logits = self._detector.run(letterbox.crop(image, size) * 2 - 1)
        index = int(logits.argmax())
        if logits[index, 0] < MIN_DETECTION_LOGIT:
            return None
        # A row holds the face's box and then four points, as offsets from its anchor.
        points = boxes[index, 4:8].reshape(2, 2) + self._anchors[index]
        return _create_region(letterbox.convert_to_image(points, size), image)


def _create_anchors(input_size: int) -> Points:
    return np.array(
        [
            (x + stride / 2, y + stride / 2)
            for stride, anchor_count in ANCHOR_GRIDS
            for y in range(0, input_size, stride)
            for x in range(0, input_size, stride)
            for _ in range(anchor_count)
        ]
    )


def _create_region(points: Points, image: Image.Image) -> Square:
    """`points` are the centre of the hips and a point on the circle that encloses the body."""
    centre, edge = points
    # The limit bounds the crop's memory when a close-up implies a body far larger than `image`.
    radius = min(float(np.linalg.norm(edge - centre)) * REGION_SCALE, max(image.size))
    return Square(round(centre[0] - radius), round(centre[1] - radius), max(round(2 * radius), 1))
