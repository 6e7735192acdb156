"""Runs the models away from the event loop and from the threads that serve requests."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import TypeVar

from PIL import Image

Result = TypeVar("Result")

# One thread, because an interpreter is not thread-safe. It also bounds a process to one decoded
# photo and one core, however many requests are waiting.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="inference")


async def run_inference(infer: Callable[[Image.Image], Result], photo_path: Path) -> Result:
    """Apply `infer` to a stored photo. The caller must not hold a database transaction."""

    def decode_and_infer() -> Result:
        with Image.open(photo_path) as image:
            return infer(image.convert("RGB"))

    return await asyncio.get_running_loop().run_in_executor(_executor, decode_and_infer)
