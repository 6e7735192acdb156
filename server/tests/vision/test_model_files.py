import subprocess
import sys

import pytest

from loadstar.vision.litert_estimator import load_estimator
from loadstar.vision.model_files import DISH_CLASSIFIER


def test_missing_file_is_named(tmp_path):
    with pytest.raises(FileNotFoundError, match=DISH_CLASSIFIER.name):
        load_estimator(tmp_path)


def test_file_with_another_sha256_is_refused(tmp_path):
    (tmp_path / DISH_CLASSIFIER.name).write_bytes(b"not a model")

    with pytest.raises(ValueError, match=f"expected {DISH_CLASSIFIER.sha256}"):
        load_estimator(tmp_path)


def test_litert_is_not_imported_without_a_model_directory(pytestconfig):
    script = (
        "import sys; from loadstar.vision.litert_estimator import load_estimator;"
        "print(load_estimator(None), 'ai_edge_litert' in sys.modules)"
    )

    output = subprocess.check_output([sys.executable, "-c", script], cwd=pytestconfig.rootpath)

    assert output.split() == [b"None", b"False"]
