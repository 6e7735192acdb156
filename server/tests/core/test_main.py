"""Tests of the production entry, each in a new interpreter."""

import subprocess
import sys
from pathlib import Path

import pytest

PRODUCTION_ENVIRONMENT = {
    "PYTHONPATH": str(Path(__file__).parents[2]),
    "DATABASE_URL": "postgresql:///loadstar",
    "SECRET_KEY": "x" * 32,
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "sign-in@example.com",
}


@pytest.fixture
def import_main(tmp_path):
    def run(**overrides):
        return subprocess.run(
            [sys.executable, "-c", "import sys, loadstar.main; print(*sys.modules)"],
            env=PRODUCTION_ENVIRONMENT | overrides,
            cwd=tmp_path,
            capture_output=True,
            text=True,
            check=False,
        )

    return run


def test_production_entry_imports_nothing_from_dev(import_main):
    module_names = import_main().stdout.split()

    assert "loadstar.main" in module_names
    assert "dev" not in module_names


def test_production_entry_fails_without_secret_key(import_main):
    result = import_main(SECRET_KEY="")

    assert result.returncode == 1
    assert "secret_key\n  Field required" in result.stderr
