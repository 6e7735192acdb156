"""Runs a quantised image classifier whose labels are zipped inside its file."""

import io
import zipfile

import numpy as np
from PIL import Image, ImageOps

from loadstar.vision.model_files import Model

LABELS_FILE_NAME = "probability-labels-en.txt"
OUTPUT_SCALE = 1 / 256


class Classifier:
    def __init__(self, content: bytes) -> None:
        self._model = Model(content)
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            self.labels = archive.read(LABELS_FILE_NAME).decode().splitlines()

    def classify(self, image: Image.Image) -> dict[str, float]:
        """Return the scores above 0 for the central square, which the viewfinder frames."""
        size = self._model.input_size
        (scores,) = self._model.run(np.asarray(ImageOps.fit(image, (size, size))))
        return {
            self.labels[index]: float(scores[index]) * OUTPUT_SCALE
            for index in np.flatnonzero(scores)
        }
