"""Writes `openapi.json`: `python -m loadstar.openapi [--check]`. It needs no database."""

import argparse
import json
import sys
from pathlib import Path

from loadstar.app import create_api

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description="Write openapi.json from the API's routes.")
    parser.add_argument("--check", action="store_true", help="fail if the file is out of date")
    arguments = parser.parse_args()

    document = render_openapi_document()
    if not arguments.check:
        OUTPUT_PATH.write_text(document, encoding="utf-8")
    elif not OUTPUT_PATH.exists() or OUTPUT_PATH.read_text(encoding="utf-8") != document:
        sys.exit("server/openapi.json is out of date. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()
