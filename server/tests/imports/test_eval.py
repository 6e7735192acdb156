import json

from evals.imports import main
from tests.imports.helpers import DATA_DIRECTORY


def test_eval_writes_the_counts(tmp_path, monkeypatch):
    file, output = DATA_DIRECTORY / "strong_german.csv", tmp_path / "counts.json"
    monkeypatch.setattr("sys.argv", ["imports", str(file), "--unit", "kg", "--output", str(output)])

    main()

    expected = {"set_count": 3, "rejected_count": 0, "matched_set_count": 2}
    assert json.loads(output.read_text()) == expected
