"""Google's model files, and a runner that loads one after verifying it."""

import hashlib
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray


@dataclass(frozen=True)
class ModelFile:
    name: str
    sha256: str

    def read_verified(self, directory: Path) -> bytes:
        """The thresholds and tensor layouts hold only for these exact files."""
        path = directory / self.name
        content = path.read_bytes()
        sha256 = hashlib.sha256(content).hexdigest()
        if sha256 != self.sha256:
            raise ValueError(f"{path} has SHA-256 {sha256}, expected {self.sha256}")
        return content


DISH_CLASSIFIER = ModelFile(
    "aiy_food_v1.tflite", "03dd6d9129501f97be00775d9e17b5d9ad13be730149352adb8f4ca953b7a650"
)
OBJECT_LABELER = ModelFile(
    "object_labeler.tflite", "9400671e04685f5277edd3052a311cc51533de9da94255c52ebde1e18484c77c"
)
POSE_DETECTOR = ModelFile(
    "pose_detection.tflite", "a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85"
)
POSE_LANDMARKER = ModelFile(
    "pose_landmark_full.tflite", "e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f"
)


class Model:
    """A TFLite model with one square image as its input. It is not thread-safe."""

    def __init__(self, content: bytes) -> None:
        # Imported here, so that a server without models does not pay for LiteRT's memory.
        from ai_edge_litert.interpreter import Interpreter  # noqa: PLC0415

        self._interpreter = Interpreter(model_content=content, num_threads=1)
        self._interpreter.allocate_tensors()
        (input_details,) = self._interpreter.get_input_details()
        self._input_index = input_details["index"]
        self.input_size = int(input_details["shape"][1])

    def run(self, pixels: NDArray[Any]) -> list[NDArray[Any]]:
        """Return each output for one image, without the batch dimension."""
        self._interpreter.set_tensor(self._input_index, pixels[np.newaxis])
        self._interpreter.invoke()
        outputs = self._interpreter.get_output_details()
        return [self._interpreter.get_tensor(output["index"])[0] for output in outputs]
